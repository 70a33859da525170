import { isOverdue, londonDate, MINUTE_MS, OVERDUE_AFTER_MS } from "@cwc/domain"
import { and, desc, eq, gte, isNotNull, isNull, or, sql } from "drizzle-orm"
import { isoTime } from "../attendance/clock"
import type { AttendanceRow } from "../attendance/records"
import { startOfUkDay } from "../attendance/uk-days"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { siteNameOf } from "../sites/records"
import type { RollCall } from "./schema"

const JUST_LEFT_MS = 15 * MINUTE_MS

const byName = new Intl.Collator("en-GB").compare

interface Sighting extends Pick<AttendanceRow, "endedAt" | "endGuess" | "checkOutMethod"> {
  workerId: string
  fullName: string
  trade: string
  deactivated: boolean
  attendanceId: string | null
  startedAt: string | null
}

/** One statement, so that somebody who checks in or out meanwhile can't fall between the lists. */
function readSightings(db: Db, siteId: string, now: number): Promise<Sighting[]> {
  const latest = db
    .selectDistinctOn([attendance.workerId], {
      workerId: attendance.workerId,
      id: attendance.id,
      startedAt: attendance.startedAt,
      endedAt: attendance.endedAt,
      endGuess: attendance.endGuess,
      checkOutMethod: attendance.checkOutMethod,
    })
    .from(attendance)
    .where(
      and(
        eq(attendance.siteId, siteId),
        or(
          isNull(attendance.endedAt),
          gte(attendance.endedAt, isoTime(now - JUST_LEFT_MS)),
          and(
            eq(attendance.checkOutMethod, "auto_geofence"),
            gte(attendance.endedAt, startOfUkDay(londonDate(now))),
          ),
          // Only its time says that this check-in was old, and that phone's clock may be wrong.
          and(
            eq(attendance.endGuess, "arrived_late"),
            gte(attendance.syncedAt, isoTime(now - OVERDUE_AFTER_MS)),
          ),
        ),
      ),
    )
    // Nulls come first, so an open record outranks any closed one.
    .orderBy(attendance.workerId, desc(attendance.endedAt))
    .as("latest")

  return db
    .select({
      workerId: workers.id,
      fullName: workers.fullName,
      trade: workers.trade,
      deactivated: sql<boolean>`${workers.deactivatedAt} is not null`,
      attendanceId: latest.id,
      startedAt: latest.startedAt,
      endedAt: latest.endedAt,
      endGuess: latest.endGuess,
      checkOutMethod: latest.checkOutMethod,
    })
    .from(siteWorkers)
    .innerJoin(workers, eq(workers.id, siteWorkers.workerId))
    .leftJoin(latest, eq(latest.workerId, siteWorkers.workerId))
    .where(
      and(
        eq(siteWorkers.siteId, siteId),
        or(
          isNotNull(latest.id),
          and(isNull(siteWorkers.withdrawnAt), isNull(workers.deactivatedAt)),
        ),
      ),
    )
}

function reasonFor({ endGuess, checkOutMethod }: Sighting): RollCall["justLeft"][number]["reason"] {
  if (endGuess) return "unconfirmed"
  return checkOutMethod === "auto_geofence" ? "signed_out_automatically" : "checked_out"
}

export async function readRollCall(db: Db, siteId: string): Promise<RollCall> {
  const now = Date.now()
  const siteName = await siteNameOf(db, siteId)
  const sightings = await readSightings(db, siteId, now)
  sightings.sort((a, b) => byName(a.fullName, b.fullName) || byName(a.workerId, b.workerId))

  const lists: Pick<RollCall, "onSite" | "justLeft" | "notSeen"> = {
    onSite: [],
    justLeft: [],
    notSeen: [],
  }
  for (const person of sightings) {
    const { attendanceId, startedAt: since, endedAt: leftAt } = person
    if (leftAt) lists.justLeft.push({ ...person, leftAt, reason: reasonFor(person) })
    else if (!attendanceId || !since) lists.notSeen.push(person)
    else lists.onSite.push({ ...person, attendanceId, since, overdue: isOverdue(since, now) })
  }
  return { siteName, generatedAt: isoTime(now), ...lists }
}
