import type { AccessAction, StaffRole } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { allow, companyRows, policies, staffMay } from "../policies"
import { companies } from "./companies"

export const accessLog = pgTable(
  "access_log",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    at: instant()
      .notNull()
      .default(sql`now()`),
    actorName: text().notNull(),
    role: text().$type<StaffRole | "warden">().notNull(),
    action: text().$type<AccessAction>().notNull(),
    workerIds: uuid().array().notNull(),
  },
  () => policies(staffMay("insert"), allow("warden", companyRows, "insert")),
)
