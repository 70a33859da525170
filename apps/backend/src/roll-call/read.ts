import { isOverdue, londonDate, MINUTE_MS, OVERDUE_AFTER_MS } from "@cwc/domain"
import { and, eq, gte, isNull, or, sql } from "drizzle-orm"
import type { AttendanceRow } from "../attendance/records"
import { startOfUkDay } from "../attendance/uk-days"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { jsonRows } from "../db/json-rows"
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

/** Records that put someone on site, or may. */
async function readSightings(db: Db, siteId: string, now: number): Promise<Sighting[]> {
  const sightings = jsonRows({
    workerId: attendance.workerId,
    attendanceId: attendance.id,
    since: attendance.startedAt,
    leftAt: attendance.endedAt,
    endGuess: attendance.endGuess,
    checkOutMethod: attendance.checkOutMethod,
  })
  const result = await db
    .select({ sightings })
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
  return onlyRow(result).sightings
}

/** By worker: their open record, or else the one that ended last. */
function latestOfEach(sightings: Sighting[]): Map<string, Sighting> {
  const latest = new Map<string, Sighting>()
  for (const sighting of sightings) {
    const { leftAt } = latest.get(sighting.workerId) ?? sighting
    if (!sighting.leftAt || (leftAt && sighting.leftAt >= leftAt)) {
      latest.set(sighting.workerId, sighting)
    }
  }
  return latest
}

async function readAssignedIds(db: Db, siteId: string): Promise<string[]> {
  const result = await db
    .select({ crew: sql<string[]>`coalesce(json_agg(${siteWorkers.workerId}), '[]')` })
    .from(siteWorkers)
    .where(and(eq(siteWorkers.siteId, siteId), isNull(siteWorkers.withdrawnAt)))
  return onlyRow(result).crew
}

async function readPeopleByName(db: Db, ids: Set<string>): Promise<Person[]> {
  const people = jsonRows({
    workerId: workers.id,
    fullName: workers.fullName,
    trade: workers.trade,
    deactivated: sql<boolean>`${workers.deactivatedAt} is not null`,
  })
  const result = await db
    .select({ people })
    .from(workers)
    .where(isAnyOf(workers.id, [...ids]))
  return onlyRow(result).people.sort(
    (a, b) => compare(a.fullName, b.fullName) || compare(a.workerId, b.workerId),
  )
}

function reasonFor({ endGuess, checkOutMethod }: Sighting): RollCall["justLeft"][number]["reason"] {
  if (endGuess) return "unconfirmed"
  return checkOutMethod === "auto_geofence" ? "signed_out_automatically" : "checked_out"
}

/** Joined here: in SQL it takes seconds for a company too new to be in the planner's statistics. */
export async function readRollCall(db: Db, siteId: string): Promise<RollCall> {
  const now = Date.now()
  const siteName = await siteNameOf(db, siteId)
  const latest = latestOfEach(await readSightings(db, siteId, now))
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
      roll.justLeft.push({ leftAt: seen.leftAt, reason: reasonFor(seen), ...person })
    } else if (seen) {
      const { attendanceId, since } = seen
      roll.onSite.push({ attendanceId, since, overdue: isOverdue(since, now), ...person })
    } else if (!person.deactivated) {
      roll.notSeen.push(person)
    }
  }
  return roll
}
