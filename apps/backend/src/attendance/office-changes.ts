import { formatInstant, isOverdue, looksForgotten, type TimesCorrection } from "@cwc/domain"
import { and, eq, gt, lt } from "drizzle-orm"
import { CLOCK_TOLERANCE_MS, isoTime } from "../clock"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { found, Refusal } from "../http/refusals"
import { keepEarlierTimes, nextStartAfter } from "./corrections"
import { ending, notBefore } from "./endings"
import type { Visit } from "./visits"

/** Workers choose their clientIds, so one that fits several visits names none of them. */
export async function visitIdFor(db: Db, id: string): Promise<string> {
  const idsBy = (
    column: typeof attendance.id | typeof attendance.clientId,
  ): Promise<{ id: string }[]> =>
    db.select({ id: attendance.id }).from(attendance).where(eq(column, id)).limit(2)
  const [exact] = await idsBy(attendance.id)
  if (exact) return exact.id
  const byClientId = await idsBy(attendance.clientId)
  return found(byClientId.length === 1 ? byClientId : []).id
}

async function lockVisit(db: Db, id: string): Promise<Visit> {
  return found(await db.select().from(attendance).where(eq(attendance.id, id)).for("no key update"))
}

/** These times are typed, so any that can't be right are refused. */
async function requirePossible(db: Db, visit: Visit, start: number, end: number): Promise<void> {
  const refuse = (message: string): Refusal => new Refusal("invalid", message)
  if (end < start) {
    throw refuse(`The check-out can't be before the check-in, at ${formatInstant(start)}.`)
  }
  if (end > Date.now() + CLOCK_TOLERANCE_MS) throw refuse("The check-out can't be in the future.")

  // A site manager may not see the visit that superseded this one, but it began when this ended.
  const supersededAt = visit.endGuess === "superseded" ? visit.endedAt : null
  const nextStart = (await nextStartAfter(db, visit)) ?? supersededAt
  if (
    nextStart &&
    end > Date.parse(nextStart) &&
    visit.endedAt &&
    end > Date.parse(visit.endedAt)
  ) {
    throw refuse(
      `The check-out can't be after their next check-in, at ${formatInstant(nextStart)}.`,
    )
  }

  if (start >= Date.parse(visit.startedAt)) return
  const overlapping = and(
    eq(attendance.workerId, visit.workerId),
    lt(attendance.startedAt, visit.startedAt),
    gt(attendance.endedAt, isoTime(start)),
  )
  if ((await db.$count(attendance, overlapping)) > 0) {
    throw refuse(
      "The check-in can't be before the end of their previous visit. Correct that one first.",
    )
  }
}

/** Someone who types the time of leaving has dealt with a missed check-out, but with no other doubt. */
function withTypedEnd(visit: Visit, at: number, by: string): Visit {
  const wasMissed = visit.endedAt
    ? visit.reviewFlags.includes("missed_check_out")
    : isOverdue(visit.startedAt, Date.now())
  const flags = wasMissed ? ["missed_check_out" as const] : []
  const end = ending(visit, { at, method: "admin", source: "entered", by, flags })
  const isSettled =
    end.reviewFlags.length > 0 &&
    !looksForgotten(visit.startedAt, at) &&
    (visit.reviewedAt !== null || end.reviewFlags.every((flag) => flag === "missed_check_out"))
  return { ...visit, ...end, ...(isSettled && { reviewedAt: isoTime(Date.now()), reviewedBy: by }) }
}

function withTypedStart(visit: Visit, start: number, end: number, by: string): Visit {
  const startedAt = isoTime(start)
  const checkOutAt = notBefore(startedAt, end)
  return {
    ...visit,
    startedAt,
    checkInAt: startedAt,
    checkOutAt,
    checkInSource: "entered",
    checkInBy: by,
  }
}

async function store(db: Db, { id, ...fields }: Visit): Promise<void> {
  await db.update(attendance).set(fields).where(eq(attendance.id, id))
}

async function correct(
  db: Db,
  visit: Visit,
  { startedAt, endedAt, reason }: Partial<TimesCorrection>,
  by: string,
): Promise<void> {
  if (!visit.endedAt) {
    throw new Refusal("wrong_state", "This visit is still open. Check the worker out first.")
  }
  const start = Date.parse(startedAt ?? visit.startedAt)
  const end = Date.parse(endedAt ?? visit.endedAt)
  const movesStart = start !== Date.parse(visit.startedAt)
  const movesEnd = end !== Date.parse(visit.endedAt)
  if (!movesStart && !movesEnd) return
  await requirePossible(db, visit, start, end)
  if (!reason) {
    const closed = formatInstant(visit.endedAt)
    throw new Refusal(
      "invalid",
      `This visit was closed at ${closed}. Give a reason to change that.`,
    )
  }

  await keepEarlierTimes(db, visit, { by, reason })
  const started = movesStart ? withTypedStart(visit, start, end, by) : visit
  await store(db, movesEnd ? withTypedEnd(started, end, by) : started)
}

/** Changes the times of a closed visit, and keeps the earlier ones. A repeat changes nothing. */
export async function correctTimes(
  db: Db,
  id: string,
  times: TimesCorrection,
  by: string,
): Promise<void> {
  await correct(db, await lockVisit(db, id), times, by)
}

/** Closes an open visit. A time given for a closed one is a correction. */
export async function closeVisit(
  db: Db,
  id: string,
  { checkOutAt, reason }: { checkOutAt?: string; reason?: string },
  by: string,
): Promise<void> {
  const visit = await lockVisit(db, id)
  if (visit.endedAt) {
    const obvious = visit.checkOutSource === "guessed" ? "The earlier time was a guess." : undefined
    return correct(db, visit, { endedAt: checkOutAt, reason: reason ?? obvious }, by)
  }
  if (!checkOutAt) {
    const end = ending(visit, { at: Date.now(), method: "admin", source: "entered", by })
    return store(db, { ...visit, ...end })
  }
  await requirePossible(db, visit, Date.parse(visit.startedAt), Date.parse(checkOutAt))
  return store(db, withTypedEnd(visit, Date.parse(checkOutAt), by))
}
