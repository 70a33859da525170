import { DAY_MS, type FilePurpose, type RetentionKind, TIME_ZONE } from "@cwc/domain"
import { and, eq, lt, or, type SQL, sql } from "drizzle-orm"
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { accessLog } from "../db/schema/access-log"
import { attendance } from "../db/schema/attendance"
import { files } from "../db/schema/files"
import { claims, payPeriods } from "../db/schema/pay"
import { rollCallMarks, rollCallPhones, visitors } from "../db/schema/roll-call"
import { emptiedPeriod, periodHasVisits } from "../pay/emptied"
import { periodState } from "../pay/lists"
import { unsettledClaim, unsettledPeriod } from "../pay/unsettled"
import {
  emptyPayPeriods,
  hasPosition,
  removeClaims,
  removePayPeriods,
  removePositions,
  removeUncitedFiles,
  removeVisits,
} from "./removals"

/** The expired records that share one value of their rule's `batchedBy`. */
interface Batch {
  key: string
  which: SQL
  cutOff: string
}

export const EXPIRING_RECORDS = [
  "positions",
  "visits",
  "rollCallMarks",
  "visitors",
  "payPeriods",
  "claims",
  "logEntries",
] as const

export interface RetentionRule {
  /** What a preview counts them as. */
  records?: (typeof EXPIRING_RECORDS)[number]
  table: PgTable & { companyId: AnyPgColumn }
  /** Each value gets a transaction of its own, so that none holds its locks for long. */
  batchedBy: AnyPgColumn<{ data: string; notNull: true }>
  isExpired(cutOff: string): SQL
  remove(db: Db, batch: Batch): Promise<unknown>
}

/** Also takes old uploads that never came to be cited, because their phone went silent. */
function removeFiles(
  db: Db,
  { key, cutOff }: Batch,
  purpose: FilePurpose,
  ids: string[],
): Promise<void> {
  const isOld = and(eq(files.purpose, purpose), lt(files.createdAt, cutOff))
  return removeUncitedFiles(db, key, or(isAnyOf(files.id, ids), isOld))
}

// An open visit has no end, so it never matches. The start is tested for the sake of its index.
const endedBefore = (cutOff: string): SQL =>
  sql`${lt(attendance.startedAt, cutOff)} and ${lt(attendance.endedAt, cutOff)}`

/** Counts from the arrival if nobody ever signed them out, or the record would stay for ever. */
const lastSeenBefore = (arrived: AnyPgColumn, left: AnyPgColumn, cutOff: string): SQL =>
  sql`${lt(arrived, cutOff)} and (${left} is null or ${lt(left, cutOff)})`

const isEvidenceForUnsettledPay = sql`exists (select from pay_periods
  where pay_periods.worker_id = attendance.worker_id and ${unsettledPeriod}
    and pay_periods.start <= (attendance.ended_at at time zone ${TIME_ZONE})::date
    and pay_periods.end >= (attendance.started_at at time zone ${TIME_ZONE})::date)`

function rowsOlderThan(
  table: RetentionRule["table"],
  time: AnyPgColumn,
  batchedBy: RetentionRule["batchedBy"],
): RetentionRule {
  return {
    table,
    batchedBy,
    isExpired: (cutOff) => lt(time, cutOff),
    remove: (db, { which }) => db.delete(table).where(which),
  }
}

export const RETENTION_RULES: Record<RetentionKind, RetentionRule[]> = {
  positions: [
    {
      records: "positions",
      table: attendance,
      batchedBy: attendance.workerId,
      isExpired: (cutOff) =>
        sql`${lastSeenBefore(attendance.startedAt, attendance.endedAt, cutOff)} and ${hasPosition}`,
      remove: (db, { which }) => removePositions(db, which),
    },
  ],
  attendance: [
    {
      records: "visits",
      table: attendance,
      batchedBy: attendance.workerId,
      isExpired: (cutOff) => sql`${endedBefore(cutOff)} and not ${isEvidenceForUnsettledPay}`,
      async remove(db, batch) {
        await removeFiles(db, batch, "signature", await removeVisits(db, batch.which))
        const theirs = eq(payPeriods.workerId, batch.key)
        await removePayPeriods(db, sql`${theirs} and ${emptiedPeriod} and not ${periodHasVisits}`)
      },
    },
    {
      records: "rollCallMarks",
      ...rowsOlderThan(rollCallMarks, rollCallMarks.at, rollCallMarks.siteId),
    },
    rowsOlderThan(rollCallPhones, rollCallPhones.lastHeardAt, rollCallPhones.siteId),
  ],
  visitors: [
    {
      records: "visitors",
      table: visitors,
      batchedBy: visitors.siteId,
      isExpired: (cutOff) => lastSeenBefore(visitors.arrivedAt, visitors.leftAt, cutOff),
      remove: (db, { which }) => db.delete(visitors).where(which),
    },
  ],
  pay: [
    {
      records: "payPeriods",
      table: payPeriods,
      batchedBy: payPeriods.workerId,
      isExpired: (cutOff) => sql`not (${unsettledPeriod}) and (select max(step.at)
        from period_steps step where step.period_id = pay_periods.id) < ${cutOff}`,
      async remove(db, { which }) {
        await emptyPayPeriods(db, sql`${which} and ${periodState} = 'paid' and ${periodHasVisits}`)
        await removePayPeriods(db, which)
      },
    },
    {
      records: "claims",
      table: claims,
      batchedBy: claims.workerId,
      isExpired: (
        cutOff,
      ) => sql`not (${unsettledClaim}) and not exists (select from claim_decisions later
        where later.claim_id = claims.id and later.at >= ${cutOff})`,
      remove: async (db, batch) =>
        removeFiles(db, batch, "receipt", await removeClaims(db, batch.which)),
    },
  ],
  accessLog: [{ records: "logEntries", ...rowsOlderThan(accessLog, accessLog.at, accessLog.day) }],
}

export function cutOffFor(days: number): string {
  return new Date(Date.now() - days * DAY_MS).toISOString()
}

/** The one condition behind both the preview and the sweep. */
export function expiredRecords(rule: RetentionRule, companyId: string, cutOff: string): SQL {
  return sql`(${eq(rule.table.companyId, companyId)} and ${rule.isExpired(cutOff)})`
}
