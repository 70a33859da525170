import {
  draftHours,
  heldVisitSchema,
  idSchema,
  payPeriodSchema,
  TIME_ZONE,
  totalHours,
  type VisitToPay,
} from "@cwc/domain"
import { and, gte, isNull, lt, sql } from "drizzle-orm"
import * as z from "zod"
import { startOfUkDay } from "../attendance/uk-days"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { jsonRows } from "../db/json-rows"
import { attendance } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { groupBy } from "../group-by"
import { workerNameFields } from "../workers/named-records"
import { type Dates, readOverlapping } from "./new-periods"

/** Few enough that working on their visits keeps no other request waiting. */
const WORKERS_AT_ONCE = 125

export const hoursDraftSchema = payPeriodSchema
  .pick({ entries: true, totalHours: true })
  .extend({
    workerId: idSchema,
    ...workerNameFields,
    held: z.array(heldVisitSchema).describe("Not in the hours, and waiting for a decision."),
    periods: z
      .array(
        payPeriodSchema.pick({ id: true, start: true, end: true, state: true, totalHours: true }),
      )
      .describe("Already sent, for some of these dates, and not yet deleted by retention."),
    status: z.enum(["ready", "held", "already_sent", "no_hours"]),
  })
  .meta({ id: "HoursDraft" })
export type HoursDraft = z.infer<typeof hoursDraftSchema> & { visits: VisitToPay[] }

/**
 * Each worker's visits on these dates and the day before. Found once, by date: a search by worker
 * reads all their years of visits.
 */
async function findVisitIds(
  db: Db,
  workerIds: string[] | undefined,
  { start, end }: Dates,
): Promise<Map<string, string[]>> {
  const { id, workerId, startedAt } = attendance
  const rows = await db
    .select({ workerId, ids: sql<string[]>`json_agg(${id})` })
    .from(attendance)
    .where(
      and(
        workerIds && isAnyOf(workerId, workerIds),
        gte(startedAt, startOfUkDay(start, -1)),
        lt(startedAt, startOfUkDay(end, 1)),
      ),
    )
    .groupBy(workerId)
  return new Map(rows.map((row) => [row.workerId, row.ids]))
}

async function readVisits(db: Db, ids: string[]): Promise<(VisitToPay & { workerId: string })[]> {
  const { workerId, siteId, siteName, startedAt, endedAt } = attendance
  const visits = jsonRows({
    attendanceId: attendance.id,
    workerId,
    siteId,
    siteName,
    startedAt,
    endedAt,
    date: sql<string>`(${startedAt} at time zone ${TIME_ZONE}::text)::date`,
    flags: attendance.reviewFlags,
    endGuessed: sql<boolean>`${attendance.checkOutSource} is not distinct from 'guessed'`,
    reviewed: sql<boolean>`${attendance.reviewedAt} is not null`,
  })
  const rows = await db.select({ visits }).from(attendance).where(isAnyOf(attendance.id, ids))
  return rows.flatMap((row) => row.visits).sort((a, b) => (a.startedAt < b.startedAt ? -1 : 1))
}

function unsentStatus({
  held,
  entries,
}: Pick<HoursDraft, "held" | "entries">): HoursDraft["status"] {
  if (held.length > 0) return "held"
  return entries.length > 0 ? "ready" : "no_hours"
}

/** The drafts of these workers, or of everyone with a visit, in batches and in order of name. */
export async function* readDrafts(
  db: Db,
  { workerIds, ...dates }: Dates & { workerIds?: string[] },
  decidedHours: ReadonlyMap<string, number> = new Map(),
): AsyncGenerator<HoursDraft[]> {
  const people = await db
    .select({ workerId: workers.id, fullName: workers.fullName, trade: workers.trade })
    .from(workers)
    .where(and(isNull(workers.erasedAt), workerIds && isAnyOf(workers.id, workerIds)))
    .orderBy(sql`lower(${workers.fullName})`, workers.id)
  const visitIds = await findVisitIds(db, workerIds, dates)
  for (let from = 0; from < people.length; from += WORKERS_AT_ONCE) {
    const batch = people.slice(from, from + WORKERS_AT_ONCE)
    const ids = batch.map((person) => person.workerId)
    const theirs = ids.flatMap((id) => visitIds.get(id) ?? [])
    const visitsOf = groupBy(await readVisits(db, theirs), (visit) => visit.workerId)
    const periodsOf = groupBy(await readOverlapping(db, ids, dates), (period) => period.workerId)
    yield batch.flatMap((person) => {
      const visits = visitsOf(person.workerId).filter(({ date }) => date >= dates.start)
      const earlier = visitsOf(person.workerId).filter(({ date }) => date < dates.start)
      if (visits.length === 0 && !workerIds) return []
      const draft = draftHours(visits, decidedHours, earlier)
      const sent = periodsOf(person.workerId)
      return {
        ...person,
        ...draft,
        visits,
        totalHours: totalHours(draft.entries),
        periods: sent.filter((period) => period.state !== null),
        status: sent.length > 0 ? "already_sent" : unsentStatus(draft),
      }
    })
  }
}
