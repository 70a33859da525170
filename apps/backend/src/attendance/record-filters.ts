import {
  attendanceSchema,
  calendarDateSchema,
  DAY_MS,
  HOUR_MS,
  idSchema,
  OVERDUE_AFTER_MS,
  type StaffRole,
} from "@cwc/domain"
import { and, eq, gte, isNull, lt, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { attendance, LASTED_OVER_A_DAY, UNREVIEWED } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { found } from "../http/refusals"
import { siteNameOf } from "../sites/records"
import { declarationIdColumn, inState } from "./records"
import { startOfUkDay, stayTouches } from "./uk-days"

/** A signature follows its check-in within seconds, so one this late is worth asking about. */
const SIGNATURE_LATE_MS = HOUR_MS
const SIGNATURE_CHASED_FOR_MS = 7 * DAY_MS

export const recordFiltersSchema = z.object({
  siteId: idSchema.optional(),
  workerId: idSchema.optional(),
  state: attendanceSchema.shape.state.optional(),
  from: calendarDateSchema.optional().describe("The first UK date of check-in."),
  to: calendarDateSchema.optional().describe("The last UK date of check-in."),
  presentOn: calendarDateSchema.optional().describe("Every visit that touches this UK date."),
  attention: z
    .enum(["flagged", "overdue"], "attention must be flagged or overdue.")
    .optional()
    .describe("flagged: doubts that nobody has reviewed. overdue: open for more than 14 hours."),
})

/**
 * Visits that meet any of these rare conditions, each found through an index of its own. Given them
 * as a plain filter, the planner walks back through years of visits in the hope of filling a page.
 */
function amongTheFew(...conditions: (SQL | undefined)[]): SQL {
  const selects = conditions.map(
    (condition) => sql`select id from ${attendance} where ${condition}`,
  )
  return sql`${attendance.id} = any(array(${sql.join(selects, sql` union all `)}))`
}

export const isOpen = isNull(attendance.checkOutAt)

export function isOverdueNow(): SQL | undefined {
  return and(isOpen, lt(attendance.startedAt, isoTime(Date.now() - OVERDUE_AFTER_MS)))
}

/** The kinds of visit that wait for review. No visit is of both kinds. */
export function awaitingReview(role: StaffRole): (SQL | undefined)[] {
  const unsigned = and(
    gte(attendance.startedAt, isoTime(Date.now() - SIGNATURE_CHASED_FOR_MS)),
    lt(attendance.syncedAt, isoTime(Date.now() - SIGNATURE_LATE_MS)),
    isNull(attendance.reviewedAt),
    sql`${attendance.reviewFlags} = '{}'`,
    isNull(declarationIdColumn),
  )
  return role === "payroll" ? [UNREVIEWED] : [UNREVIEWED, unsigned]
}

export function touchesUkDay(date: string, within: SQL | undefined): SQL | undefined {
  const startedLately = and(
    gte(attendance.startedAt, sql`${startOfUkDay(date)} - interval '24 hours'`),
    lt(attendance.startedAt, startOfUkDay(date, 1)),
  )
  return and(
    amongTheFew(and(within, startedLately), LASTED_OVER_A_DAY, isOpen),
    within,
    stayTouches(date, attendance.startedAt, attendance.endedAt),
  )
}

/** A mistyped id is refused, or it would read as a site where nobody had been. */
export async function filterFor(
  db: Db,
  role: StaffRole,
  filters: z.infer<typeof recordFiltersSchema>,
): Promise<SQL | undefined> {
  const { siteId, workerId, state, from, to, presentOn, attention } = filters
  if (siteId) await siteNameOf(db, siteId)
  if (workerId)
    found(await db.select({ id: workers.id }).from(workers).where(eq(workers.id, workerId)))

  const within = and(
    eqIfGiven(attendance.siteId, siteId),
    eqIfGiven(attendance.workerId, workerId),
    from ? gte(attendance.startedAt, startOfUkDay(from)) : undefined,
    to ? lt(attendance.startedAt, startOfUkDay(to, 1)) : undefined,
  )
  const flagged = awaitingReview(role).map((kind) => and(within, kind))
  return and(
    presentOn ? touchesUkDay(presentOn, within) : within,
    state === "on_site" ? amongTheFew(isOpen) : inState(state),
    attention === "overdue" ? and(amongTheFew(isOpen), isOverdueNow()) : undefined,
    attention === "flagged" ? amongTheFew(...flagged) : undefined,
  )
}
