import { type Attendance, type CheckOutRequest, looksForgotten } from "@cwc/domain"
import { and, eq, or, sql } from "drizzle-orm"
import { CLOCK_TOLERANCE_MS, type PhoneClock, unknownTime } from "../clock"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { found } from "../http/refusals"
import { trueTimeAfter } from "./after-check-in"
import { keepEarlierTimes, nextStartAfter } from "./corrections"
import { awaitsDeparture, type Departure, ending } from "./endings"
import { declarationIdColumn, hasIdOrClientId, toAttendance } from "./records"
import { addVisit, newVisit, type Visit } from "./visits"

const lockNamedOrRepeated = prepared((db) =>
  db
    .select({ visit: attendance, declarationId: declarationIdColumn })
    .from(attendance)
    .where(
      and(
        eq(attendance.workerId, sql.placeholder("workerId")),
        or(
          hasIdOrClientId(sql.placeholder("id")),
          eq(attendance.checkOutClientId, sql.placeholder("clientId")),
        ),
      ),
    )
    .for("no key update"),
)

function departureIn(visit: Visit, request: CheckOutRequest, clock: PhoneClock): Departure {
  const setBack = Date.parse(visit.checkInAt) - Date.parse(request.checkOutAt) > CLOCK_TOLERANCE_MS
  // A clock nudged back means a shift of no length. One set back leaves only the time of arrival.
  const fallback = setBack
    ? unknownTime(clock)
    : { at: Date.parse(visit.startedAt), correctionMs: 0, doubtful: false }
  const { at, correctionMs, doubtful } = trueTimeAfter(visit, request.checkOutAt, clock) ?? fallback
  return {
    at,
    method: request.method,
    source: correctionMs === null ? "guessed" : (request.source ?? "phone"),
    flags: doubtful || setBack ? ["clock_skew"] : [],
    fromPhone: request,
  }
}

async function store(db: Db, visit: Visit, changes: Partial<Visit>): Promise<Visit> {
  await db.update(attendance).set(changes).where(eq(attendance.id, visit.id))
  return { ...visit, ...changes }
}

/** They left, came back and were signed in on the gate. That second stay becomes its own visit. */
async function splitAtReturn(
  db: Db,
  visit: Visit,
  departure: Departure,
  enteredAt: string,
): Promise<Visit> {
  const {
    entryClientId,
    checkInBy,
    endedAt,
    endGuess,
    checkOutMethod,
    checkOutSource,
    checkOutBy,
  } = visit
  const first = await store(db, visit, {
    ...ending(visit, departure),
    entryClientId: null,
    enteredAt: null,
    checkInBy: visit.checkInSource === "entered" ? checkInBy : null,
  })
  await addVisit(db, {
    ...newVisit(visit, visit, { at: Date.parse(enteredAt), correctionMs: 0 }),
    entryClientId,
    enteredAt,
    checkInBy,
    checkInSource: "entered",
    endedAt,
    endGuess,
    checkOutAt: endedAt,
    checkOutMethod,
    checkOutSource,
    checkOutBy,
    reviewFlags: endGuess ? ["no_declaration", "missed_check_out"] : ["no_declaration"],
  })
  return first
}

/** Both times are kept. The phone's counts, unless it is the more doubtful of the two. */
async function settleWithEnteredEnd(db: Db, visit: Visit, departure: Departure): Promise<Visit> {
  const end = ending(visit, departure)
  const nextStart = await nextStartAfter(db, visit)
  const isDoubtful =
    departure.source === "guessed" ||
    looksForgotten(visit.startedAt, departure.at) ||
    (nextStart !== undefined && departure.at > Date.parse(nextStart))
  if (isDoubtful) {
    const reason = "The phone's check-out was a guess or came too late, so the time entered stands."
    await keepEarlierTimes(db, { ...visit, ...end }, { by: null, reason })
    return store(db, visit, { checkOutClientId: end.checkOutClientId })
  }
  await keepEarlierTimes(db, visit, { by: null, reason: "The worker's own check-out arrived." })
  return store(db, visit, end)
}

async function close(db: Db, visit: Visit, departure: Departure): Promise<Visit> {
  const { enteredAt, endedAt } = visit
  const cameBack =
    enteredAt && departure.at < Date.parse(enteredAt) && (!endedAt || enteredAt <= endedAt)
  if (visit.checkOutClientId) return visit
  if (cameBack) return splitAtReturn(db, visit, departure, enteredAt)
  if (visit.checkOutSource === "entered") return settleWithEnteredEnd(db, visit, departure)
  return awaitsDeparture(visit, departure.at) ? store(db, visit, ending(visit, departure)) : visit
}

export async function checkOut(
  db: Db,
  target: { workerId: string; id: string },
  request: CheckOutRequest,
  clock: PhoneClock,
): Promise<Attendance> {
  const rows = await lockNamedOrRepeated(db).execute({ ...target, clientId: request.clientId })
  const original = rows.find(({ visit }) => visit.checkOutClientId === request.clientId)
  const { visit, declarationId } = original ?? found(rows)
  return toAttendance(await close(db, visit, departureIn(visit, request, clock)), declarationId)
}
