import { STAFF_ROLES } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { allow, companyRows, policies } from "../policies"
import { SCOPE_SETTINGS } from "../scope"
import { companies } from "./companies"

const currentScope = sql.raw(
  `concat(current_user, ' ', current_setting('${SCOPE_SETTINGS.siteIds}', true))`,
)
const madeInThisScope = sql`${companyRows} and scope = ${currentScope}`

/** A request that was carried out under an `Idempotency-Key`, and how to answer a repeat of it. */
export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Of the caller and their key together, so that no caller can use another's. */
    keyHash: text().notNull(),
    /** The role and sites that the answer was fit for. */
    scope: text().notNull().default(currentScope),
    /** This and the answer are emptied when a worker is erased. */
    requestHash: text(),
    answer: text(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.keyHash] }),
    ...policies(
      ...STAFF_ROLES.map((role) =>
        allow(role, role === "owner" ? companyRows : madeInThisScope, "select", "insert", "update"),
      ),
    ),
  ],
)
