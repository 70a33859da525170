import type { StaffRole } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { companyColumns, instant, ownedReference } from "../columns"
import { allow, ownerMay, policies } from "../policies"
import { companies } from "./companies"

const accessColumns = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  role: text().$type<StaffRole>().notNull(),
  siteIds: uuid().array().notNull().default([]),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
}

/** The defaults describe the key that a company is created with. */
export const adminKeys = pgTable(
  "admin_keys",
  {
    keyHash: text().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull().default("Company key"),
    issuedBy: text(),
    ...accessColumns,
    role: text().$type<StaffRole>().notNull().default("owner"),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    ...policies(
      ownerMay("select", "insert", "update", "delete"),
      allow("operator", sql`true`, "insert"),
    ),
  ],
)

export const staff = pgTable(
  "staff",
  {
    id: uuid().primaryKey().defaultRandom(),
    fullName: text().notNull(),
    email: text().notNull(),
    ...accessColumns,
    lastSignedInAt: instant(),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    unique().on(t.email, t.companyId),
    ...policies(
      ownerMay("select", "insert", "update", "delete"),
      allow("operator", sql`true`, "insert"),
    ),
  ],
)

/** One for each signed-in browser. Only sign-in, as the system, can make or read one. */
export const staffTokens = pgTable(
  "staff_tokens",
  {
    tokenHash: text().primaryKey(),
    ...companyColumns,
    staffId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    ownedReference([t.companyId, t.staffId], [staff.companyId, staff.id]).onDelete("cascade"),
    index().on(t.staffId),
    ...policies(),
  ],
)
