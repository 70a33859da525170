import { isOverdue, londonDate, MINUTE_MS, OVERDUE_AFTER_MS } from "@cwc/domain"
import { and, eq, gte, isNull, or, type SQL, sql } from "drizzle-orm"
import { startOfUkDay } from "../attendance/uk-days"
import type { Visit } from "../attendance/visits"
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

interface Sighting extends Pick<Visit, "workerId" | "endGuess" | "checkOutMethod"> {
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

const byName = (a: Person, b: Person): number =>
  compare(a.fullName, b.fullName) || compare(a.workerId, b.workerId)

async function readPeople(db: Db, wanted: SQL): Promise<Person[]> {
  const people = jsonRows({
    workerId: workers.id,
    fullName: workers.fullName,
    trade: workers.trade,
    deactivated: sql<boolean>`${workers.deactivatedAt} is not null`,
  })
  const result = await db.select({ people }).from(workers).where(wanted)
  return onlyRow(result).people.sort(byName)
}

function assignedTo(db: Db, siteId: string): SQL {
  const assigned = and(eq(siteWorkers.siteId, siteId), isNull(siteWorkers.withdrawnAt))
  const ids = db.select({ id: siteWorkers.workerId }).from(siteWorkers).where(assigned)
  // "is true" keeps this from being planned as a join.
  return sql`(${workers.id} in ${ids}) is true`
}

/** The crew, and anyone sighted who has since been unassigned. */
async function withFormerCrew(db: Db, crew: Person[], sighted: string[]): Promise<Person[]> {
  const known = new Set(crew.map(({ workerId }) => workerId))
  const others = sighted.filter((id) => !known.has(id))
  if (others.length === 0) return crew
  return [...crew, ...(await readPeople(db, isAnyOf(workers.id, others)))].sort(byName)
}

function reasonFor({ endGuess, checkOutMethod }: Sighting): RollCall["justLeft"][number]["reason"] {
  if (endGuess) return "unconfirmed"
  return checkOutMethod === "auto_geofence" ? "signed_out_automatically" : "checked_out"
}

/** Joined here: in SQL it takes seconds for a company too new to be in the planner's statistics. */
export async function readRollCall(db: Db, siteId: string): Promise<RollCall> {
  const now = Date.now()
  // Asked together, so that the crew is sorted here while the database finds the sightings.
  const [siteName, crew, sightings] = await Promise.all([
    siteNameOf(db, siteId),
    readPeople(db, assignedTo(db, siteId)),
    readSightings(db, siteId, now),
  ])
  const latest = latestOfEach(sightings)

  const roll: RollCall = {
    siteName,
    generatedAt: isoTime(now),
    onSite: [],
    justLeft: [],
    notSeen: [],
  }
  for (const person of await withFormerCrew(db, crew, [...latest.keys()])) {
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
