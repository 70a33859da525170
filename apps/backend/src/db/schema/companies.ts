import { sql } from "drizzle-orm"
import { pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { ownerMay, allow, policies, scopedCompany } from "../policies"

export const companies = pgTable(
  "companies",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  () =>
    policies(
      allow("worker", sql`id = ${scopedCompany}`, "select"),
      allow("owner", sql`id = ${scopedCompany}`, "select"),
      allow("operator", sql`true`, "insert"),
    ),
)

export const adminKeys = pgTable(
  "admin_keys",
  {
    keyHash: text().primaryKey(),
    companyId: uuid()
      .notNull()
      .unique()
      .references(() => companies.id),
  },
  () => policies(ownerMay("select", "update"), allow("operator", sql`true`, "insert")),
)
