import { sql } from "drizzle-orm"
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { allow, ownerMay, policies, wardenSiteRows } from "../policies"
import { belongsToSite, siteColumns } from "./sites"

export const rollCallLinks = pgTable(
  "roll_call_links",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...siteColumns,
    secretHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    index().on(t.siteId),
    belongsToSite(t),
    ...policies(ownerMay("select", "insert", "delete"), allow("warden", wardenSiteRows, "select")),
  ],
)
