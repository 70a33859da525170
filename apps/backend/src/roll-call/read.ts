import { isOverdue, londonDate, MINUTE_MS, OVERDUE_AFTER_MS } from "@cwc/domain"
import { and, eq, gte, isNull, or, sql } from "drizzle-orm"
import type { AttendanceRow } from "../attendance/records"
import { startOfUkDay } from "../attendance/uk-days"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { siteNameOf } from "../sites/records"
import type { RollCall } from "./schema"

const JUST_LEFT_MS = 15 * MINUTE_MS

type Person = RollCall["notSeen"][number] & { deactivated: boolean }

interface Sighting extends Pick<AttendanceRow, "workerId" | "endGuess" | "checkOutMethod"> {
  attendanceId: string
  since: string
  leftAt: string | null
}

const { compare } = new Intl.Collator("en-GB")

/** Records that put someone on site, or may. An open one comes last, after any that are closed. */
function readSightings(db: Db, siteId: string, now: number): Promise<Sighting[]> {
  return db
    .select({
      workerId: attendance.workerId,
      attendanceId: attendance.id,
      since: attendance.startedAt,
      leftAt: attendance.endedAt,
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
    .orderBy(sql`${attendance.endedAt} nulls last`)
}

async function readAssignedIds(db: Db, siteId: string): Promise<string[]> {
  const rows = await db
    .select({ id: siteWorkers.workerId })
    .from(siteWorkers)
    .where(and(eq(siteWorkers.siteId, siteId), isNull(siteWorkers.withdrawnAt)))
  return rows.map(({ id }) => id)
}

async function readPeopleByName(db: Db, ids: Set<string>): Promise<Person[]> {
  const people = await db
    .select({
      workerId: workers.id,
      fullName: workers.fullName,
      trade: workers.trade,
      deactivated: sql<boolean>`${workers.deactivatedAt} is not null`,
    })
    .from(workers)
    .where(sql`${workers.id} = any(${sql.param([...ids])}::uuid[])`)
  return people.sort((a, b) => compare(a.fullName, b.fullName) || compare(a.workerId, b.workerId))
}

function reasonFor({ endGuess, checkOutMethod }: Sighting): RollCall["justLeft"][number]["reason"] {
  if (endGuess) return "unconfirmed"
  return checkOutMethod === "auto_geofence" ? "signed_out_automatically" : "checked_out"
}

/** Joined here: in SQL it takes seconds for a company too new to be in the planner's statistics. */
export async function readRollCall(db: Db, siteId: string): Promise<RollCall> {
  const now = Date.now()
  const siteName = await siteNameOf(db, siteId)
  const sightings = await readSightings(db, siteId, now)
  const latest = new Map(sightings.map((sighting) => [sighting.workerId, sighting]))
  const everyone = new Set([...latest.keys(), ...(await readAssignedIds(db, siteId))])

  const roll: RollCall = {
    siteName,
    generatedAt: isoTime(now),
    onSite: [],
    justLeft: [],
    notSeen: [],
  }
  for (const person of await readPeopleByName(db, everyone)) {
    const seen = latest.get(person.workerId)
    if (seen?.leftAt) {
      roll.justLeft.push({ ...person, leftAt: seen.leftAt, reason: reasonFor(seen) })
    } else if (seen) {
      const { attendanceId, since } = seen
      roll.onSite.push({ ...person, attendanceId, since, overdue: isOverdue(since, now) })
    } else if (!person.deactivated) {
      roll.notSeen.push(person)
    }
  }
  return roll
}
