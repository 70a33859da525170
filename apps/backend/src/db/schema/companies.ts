import { STAFF_ROLES } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { allow, policies, scopedCompany } from "../policies"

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
      ...STAFF_ROLES.map((role) => allow(role, sql`id = ${scopedCompany}`, "select")),
      allow("operator", sql`true`, "insert"),
    ),
)
