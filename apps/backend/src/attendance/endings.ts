import { type CheckOutMethod, type CheckOutRequest, isOverdue, type ReviewFlag } from "@cwc/domain"
import { and, eq, isNotNull, isNull, or, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { attendance, type EndGuess } from "../db/schema/attendance"
import { placeholders } from "./placeholders"
import type { AttendanceRow } from "./records"

/** The fields that closing an attendance sets, as they stand while it is open. */
export const STILL_OPEN = {
  endedAt: null,
  endGuess: null,
  checkOutClientId: null,
  checkOutAt: null,
  checkOutLat: null,
  checkOutLng: null,
  checkOutMethod: null,
  checkOutSource: null,
  checkOutBy: null,
}
export type Ending = Pick<AttendanceRow, keyof typeof STILL_OPEN | "reviewFlags">
const ENDING_FIELDS = [...Object.keys(STILL_OPEN), "reviewFlags"] as (keyof Ending)[]

type Start = Pick<AttendanceRow, "checkInAt" | "startedAt" | "reviewFlags">

interface Departure {
  at: number
  method: CheckOutMethod
  flags?: ReviewFlag[]
  fromPhone?: CheckOutRequest
}

const notBefore = (start: string, at: number): string => isoTime(Math.max(Date.parse(start), at))

/** Every way of leaving goes through here, so no shift is negative on either clock. */
export function ending(start: Start, { at, method, flags = [], fromPhone }: Departure): Ending {
  const kept = start.reviewFlags.filter((flag) => flag !== "missed_check_out")
  return {
    endedAt: notBefore(start.startedAt, at),
    endGuess: null,
    checkOutClientId: fromPhone?.clientId ?? null,
    checkOutAt: notBefore(start.checkInAt, fromPhone ? Date.parse(fromPhone.checkOutAt) : at),
    checkOutLat: fromPhone?.fix?.lat ?? null,
    checkOutLng: fromPhone?.fix?.lng ?? null,
    checkOutMethod: method,
    checkOutSource: fromPhone ? (fromPhone.source ?? "phone") : "entered",
    checkOutBy: null,
    reviewFlags: [...new Set([...kept, ...flags])],
  }
}

export function missedIfOverdue(start: Start, at: number): ReviewFlag[] {
  return isOverdue(start.startedAt, at) ? ["missed_check_out"] : []
}

/** With no word from the worker, a shift is taken to end when their next one starts. */
export function guessedEnding(start: Start, nextStart: number, endGuess: EndGuess): Ending {
  const flags = missedIfOverdue(start, nextStart)
  return {
    ...ending(start, { at: nextStart, method: "manual", flags }),
    endGuess,
    checkOutSource: "guessed",
  }
}

const updateEnding = prepared((db) =>
  db
    .update(attendance)
    .set(placeholders(...ENDING_FIELDS))
    .where(
      and(
        eq(attendance.id, sql.placeholder("id")),
        or(isNull(attendance.checkOutAt), isNotNull(attendance.endGuess)),
      ),
    ),
)

/** Closes an open record or replaces a guess. A real check-out is never overwritten. */
export async function storeEnding(db: Db, id: string, end: Ending): Promise<void> {
  await updateEnding(db).execute({ id, ...end })
}
