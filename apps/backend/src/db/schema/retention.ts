import type { RetentionKind } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { check, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { ownerMay, policies, workersMayRead } from "../policies"
import { companies } from "./companies"

/** A kind of record with no row here is kept without limit. */
export const retentionPeriods = pgTable(
  "retention_periods",
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    kind: text().$type<RetentionKind>().notNull(),
    days: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.kind] }),
    check("retention_periods_are_positive", sql`days > 0`),
    ...policies(workersMayRead(), ownerMay("select", "insert", "update", "delete")),
  ],
)
