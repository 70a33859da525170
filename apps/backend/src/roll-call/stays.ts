import {
  isOverdue,
  JUST_LEFT_MS,
  londonDate,
  OVERDUE_AFTER_MS,
  type Stay,
  stayKeyOf,
  TIME_ZONE,
} from "@cwc/domain"
import { and, eq, gt, gte, isNull, lt, lte, or, type SQL, sql } from "drizzle-orm"
import { startOfUkDay } from "../attendance/uk-days"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { isoText, jsonRows } from "../db/json-rows"
import { attendance } from "../db/schema/attendance"
import { sha256Hex } from "../secrets"

/** The time that a list covers: from an alarm, or from now if there is none. */
export interface ListPeriod {
  from: number
  until?: number
  /** Leaves out visits that began before this. */
  begunAfter?: number
}

export type RecordedStay = Stay & { attendanceId?: string }

const { startedAt, endedAt, endGuess, checkOutMethod, syncedAt, enteredAt } = attendance
const millis = (count: unknown): SQL => sql`${count}::float8 * interval '1 millisecond'`

const wasAutomatic = eq(checkOutMethod, "auto_geofence")
// Only its time says that this check-in was old, and that phone's clock may be wrong.
const arrivedLate = eq(endGuess, "arrived_late")

const nextMidnight = sql`((${endedAt} at time zone ${TIME_ZONE}::text)::date + 1)::timestamp
  at time zone ${TIME_ZONE}::text`
const scannedAt = sql`coalesce(${attendance.checkInAt} + ${millis(attendance.clockCorrectionMs)}, ${syncedAt})`

const visitRows = jsonRows({
  id: attendance.id,
  workerId: attendance.workerId,
  clientId: sql<string>`coalesce(${attendance.entryClientId}, ${attendance.clientId})`,
  startedAt,
  endedAt,
  endGuess,
  checkOutMethod,
  enteredBy: attendance.checkInBy,
  // A scan and an entry at the gate are merged into one record, which starts at the earlier.
  lastInAt: isoText(
    sql`(case when ${enteredAt} is not null then greatest(${enteredAt}, ${scannedAt}) end)`,
  ),
  inDoubtUntil: isoText(sql`greatest(${endedAt} + ${millis(JUST_LEFT_MS)},
    case when ${wasAutomatic} then ${nextMidnight} end,
    case when ${arrivedLate} then ${syncedAt} + ${millis(OVERDUE_AFTER_MS)} end)`),
})
type Visit = (typeof visitRows)["_"]["type"][number]

function reasonFor(visit: Visit): NonNullable<Stay["left"]>["reason"] {
  if (visit.endGuess) return "unconfirmed"
  return visit.checkOutMethod === "auto_geofence" ? "signed_out_automatically" : "checked_out"
}

function toStay(visit: Visit, now: number): RecordedStay {
  const { startedAt: since, endedAt: at, inDoubtUntil } = visit
  const lastInAt = visit.lastInAt && visit.lastInAt > since ? visit.lastInAt : undefined
  return {
    attendanceId: visit.id,
    // A later sighting changes the key, so that earlier ticks no longer cite it.
    key: stayKeyOf(lastInAt ? sha256Hex(visit.clientId + lastInAt) : visit.clientId),
    since,
    lastInAt,
    enteredBy: visit.enteredBy ?? undefined,
    overdue: (!at && isOverdue(since, now)) || undefined,
    left: at ? { at, reason: reasonFor(visit), inDoubtUntil: inDoubtUntil ?? at } : undefined,
  }
}

/** A doubtful sign-out no longer counts once the worker has been back and left again. */
async function withoutOvertaken(
  db: Db,
  siteId: string,
  visits: Visit[],
  recently: string,
): Promise<Visit[]> {
  const older = visits.filter((visit) => visit.endedAt && visit.endedAt < recently)
  const [earliest] = older.map((visit) => visit.endedAt ?? recently).sort()
  if (!earliest) return visits
  const workerIds = older.map((visit) => visit.workerId)
  const endings = await db
    .select({ workerId: attendance.workerId, at: sql`max(${endedAt})`.mapWith(endedAt) })
    .from(attendance)
    .where(
      and(
        eq(attendance.siteId, siteId),
        gt(endedAt, earliest),
        lt(endedAt, recently),
        isNull(endGuess),
        isAnyOf(attendance.workerId, workerIds),
      ),
    )
    .groupBy(attendance.workerId)
  const lastLeftAt = new Map(endings.map(({ workerId, at }) => [workerId, at]))
  return visits.filter(
    (visit) => !visit.endedAt || visit.endedAt >= (lastLeftAt.get(visit.workerId) ?? ""),
  )
}

/** The visits that put someone on site during the period, or may. */
export function visitsDuring(
  siteId: string,
  { from, until, begunAfter }: ListPeriod,
): SQL | undefined {
  return and(
    eq(attendance.siteId, siteId),
    until === undefined ? undefined : lte(startedAt, isoTime(until)),
    begunAfter === undefined ? undefined : gt(startedAt, isoTime(begunAfter)),
    or(
      isNull(endedAt),
      gte(endedAt, isoTime(from - JUST_LEFT_MS)),
      and(wasAutomatic, gte(endedAt, startOfUkDay(londonDate(from)))),
      and(arrivedLate, gte(syncedAt, isoTime(from - OVERDUE_AFTER_MS))),
    ),
  )
}

/** Those visits, by worker. */
export async function readStays(
  db: Db,
  siteId: string,
  period: ListPeriod,
): Promise<Map<string, RecordedStay[]>> {
  const recently = isoTime(period.from - JUST_LEFT_MS)
  const result = await db.select({ visitRows }).from(attendance).where(visitsDuring(siteId, period))
  const now = Date.now()
  const byWorker = new Map<string, RecordedStay[]>()
  for (const visit of await withoutOvertaken(db, siteId, onlyRow(result).visitRows, recently)) {
    const stay = toStay(visit, now)
    const others = byWorker.get(visit.workerId)
    byWorker.set(
      visit.workerId,
      others ? [...others, stay].sort((a, b) => (a.key < b.key ? -1 : 1)) : [stay],
    )
  }
  return byWorker
}
