import { isSameShift } from "@cwc/domain"
import { and, eq, gt, isNull, or, sql } from "drizzle-orm"
import { isoTime, type TrueTime } from "../clock"
import { type Database, type Db, onlyRow } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { sites, siteWorkers } from "../db/schema/sites"
import { found } from "../http/refusals"
import {
  awaitsDeparture,
  checkedInAt,
  type Departure,
  ending,
  guessedEnding,
  lastSeenArriving,
} from "./endings"
import { untilStored } from "./until-stored"
import {
  addVisit,
  changeVisit,
  newVisit,
  outlinesWhere,
  type Visit,
  type VisitOutline,
  type WorkerKey,
} from "./visits"

/** Someone on the gate saw this worker arrive or leave. */
export interface GateEntry extends WorkerKey {
  siteId: string
  clientId: string
  at: TrueTime
  enteredBy: string
}

/** Each is safe to repeat, and is a 404 for a worker who was never in the site's crew. */
export interface EnteredVisits {
  arrive(entry: GateEntry): Promise<void>
  depart(entry: GateEntry): Promise<void>
}

async function readCrewSite(db: Db, entry: GateEntry): Promise<Pick<Visit, "siteId" | "siteName">> {
  return found(
    await db
      .select({ siteId: sites.id, siteName: sites.name })
      .from(siteWorkers)
      .innerJoin(sites, eq(sites.id, siteWorkers.siteId))
      .where(and(eq(siteWorkers.workerId, entry.workerId), eq(siteWorkers.siteId, entry.siteId))),
  )
}

/** The visits that had not ended by the entry's time, at any site, earliest first. */
async function readVisitsSince(db: Db, { workerId, at }: GateEntry): Promise<VisitOutline[]> {
  const notEnded = or(isNull(attendance.endedAt), gt(attendance.endedAt, isoTime(at.at)))
  const { visits } = onlyRow(
    await db
      .select({ visits: outlinesWhere(and(eq(attendance.workerId, workerId), notEnded)) })
      .from(sql`(select) as one_row`),
  )
  return visits
}

/** An arrival belongs to a visit here that it falls within, or that is the very next and of the same shift. */
function isPartOf(
  visit: VisitOutline,
  { siteId, at: { at } }: GateEntry,
  isNext: boolean,
): boolean {
  if (visit.siteId !== siteId) return false
  if (at < Date.parse(visit.startedAt)) return isNext && isSameShift(visit.startedAt, at)
  const hasKnownEnd = visit.endedAt !== null && visit.endGuess === null
  return hasKnownEnd || isSameShift(visit.startedAt, at)
}

async function arrive(db: Db, entry: GateEntry): Promise<boolean> {
  const { at } = entry.at
  const site = await readCrewSite(db, entry)
  const repeated = and(
    eq(attendance.workerId, entry.workerId),
    eq(attendance.entryClientId, entry.clientId),
  )
  if ((await db.$count(attendance, repeated)) > 0) return true

  const visits = await readVisitsSince(db, entry)
  const sighting = {
    entryClientId: entry.clientId,
    enteredAt: isoTime(at),
    checkInBy: entry.enteredBy,
  }

  const sameShift = visits.find((visit, index) => isPartOf(visit, entry, index === 0))
  if (sameShift) {
    // The latest sighting is kept, so that no check-out from before it takes them off the list.
    const isLatest = !sameShift.enteredAt || at > Date.parse(sameShift.enteredAt)
    const startedAt = isoTime(Math.min(at, Date.parse(sameShift.startedAt)))
    return changeVisit(db, sameShift, { startedAt, ...(isLatest && sighting) })
  }

  const visit: Visit = {
    ...newVisit(entry, site, entry.at),
    ...sighting,
    checkInSource: "entered",
    reviewFlags: entry.at.doubtful ? ["no_declaration", "clock_skew"] : ["no_declaration"],
    // The gate's clock says nothing about the worker's, which their own requests are read by.
    clockCorrectionMs: entry.at.correctionMs === null ? null : 0,
  }
  const later = visits.find((other) => lastSeenArriving(other) > at)
  if (later) {
    return addVisit(db, {
      ...visit,
      ...guessedEnding(visit, lastSeenArriving(later), "arrived_late"),
    })
  }
  const open = visits.find((other) => !other.endedAt)
  return addVisit(db, visit, open && { visit: open, end: guessedEnding(open, at, "superseded") })
}

/** They were signed out, came back and checked in. The first stay becomes its own visit. */
async function splitBeforeCheckIn(
  db: Db,
  visit: VisitOutline,
  blank: Visit,
  departure: Departure,
): Promise<boolean> {
  const { entryClientId, enteredAt, checkInBy, endedAt } = visit
  const wasSeenAgain = enteredAt !== null && Date.parse(enteredAt) > departure.at
  const returnedAt = Math.min(
    checkedInAt(visit),
    wasSeenAgain ? Date.parse(enteredAt) : Infinity,
    endedAt ? Date.parse(endedAt) : Infinity,
  )
  const first: Visit = {
    ...blank,
    entryClientId: wasSeenAgain ? blank.id : entryClientId,
    enteredAt: wasSeenAgain ? blank.startedAt : enteredAt,
    checkInBy,
    checkInSource: "entered",
    reviewFlags: ["no_declaration"],
  }
  const isShortened = await changeVisit(db, visit, {
    startedAt: isoTime(returnedAt),
    ...(!wasSeenAgain && { entryClientId: null, enteredAt: null, checkInBy: null }),
  })
  return isShortened && addVisit(db, { ...first, ...ending(first, departure) })
}

async function depart(db: Db, entry: GateEntry): Promise<boolean> {
  const { at, doubtful } = entry.at
  const site = await readCrewSite(db, entry)
  const departure: Departure = {
    at,
    method: "admin",
    source: "entered",
    by: entry.enteredBy,
    flags: doubtful ? ["clock_skew"] : [],
  }
  const begun = (await readVisitsSince(db, entry)).filter(
    (visit) => visit.siteId === entry.siteId && Date.parse(visit.startedAt) <= at,
  )
  const ended = begun.findLast(
    (visit) => lastSeenArriving(visit) <= at && awaitsDeparture(visit, at),
  )
  if (ended) return changeVisit(db, ended, ending(ended, departure))

  const resumed = begun.findLast((visit) => checkedInAt(visit) > at)
  if (!resumed) return true
  const blank = newVisit(entry, site, { at: Date.parse(resumed.startedAt), correctionMs: 0 })
  return splitBeforeCheckIn(db, resumed, blank, departure)
}

/**
 * These run in that one worker's scope, because an arrival may have to close a visit at a site that
 * the caller can't see. They give nothing back. The caller must first check that the site is theirs.
 */
export function enteredVisitsIn(database: Database): EnteredVisits {
  const forWorker =
    (attempt: typeof arrive) =>
    async (entry: GateEntry): Promise<void> => {
      const { companyId, workerId } = entry
      await untilStored(
        (work) => database.transact({ role: "worker", companyId, workerId }, work),
        (db) => attempt(db, entry),
      )
    }
  return { arrive: forWorker(arrive), depart: forWorker(depart) }
}
