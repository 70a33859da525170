import {
  type CheckOutMethod,
  type CheckOutRequest,
  looksForgotten,
  type ReviewFlag,
  type TimeSource,
} from "@cwc/domain"
import { isoTime } from "../clock"
import type { EndGuess } from "../db/schema/attendance"
import type { Visit } from "./visits"

type Start = Pick<Visit, "checkInAt" | "startedAt" | "reviewFlags">

/** The fields that closing a visit sets. */
export type Ending = Pick<Visit, "endedAt" | "checkOutAt" | "reviewFlags"> & Partial<Visit>

export interface Departure {
  at: number
  method: CheckOutMethod
  source: TimeSource
  by?: string
  flags?: ReviewFlag[]
  fromPhone?: CheckOutRequest
}

export const notBefore = (start: string, at: number): string =>
  isoTime(Math.max(Date.parse(start), at))

/** Every way of leaving goes through here, so no shift is negative and every doubtful end is flagged. */
export function ending(start: Start, departure: Departure): Ending {
  const { at, source, fromPhone } = departure
  const raised = [...(departure.flags ?? [])]
  if (source === "stated" || source === "guessed" || looksForgotten(start.startedAt, at)) {
    raised.push("missed_check_out")
  }
  const kept = start.reviewFlags.filter((flag) => flag !== "missed_check_out")
  return {
    endedAt: notBefore(start.startedAt, at),
    endGuess: null,
    checkOutAt: notBefore(start.checkInAt, fromPhone ? Date.parse(fromPhone.checkOutAt) : at),
    checkOutMethod: departure.method,
    checkOutSource: source,
    checkOutBy: departure.by ?? null,
    reviewFlags: [...new Set([...kept, ...raised])],
    ...(raised.length > 0 && { reviewedAt: null, reviewedBy: null }),
    ...(fromPhone && {
      checkOutClientId: fromPhone.clientId,
      checkOutLat: fromPhone.fix?.lat ?? null,
      checkOutLng: fromPhone.fix?.lng ?? null,
    }),
  }
}

/** With no word from the worker, a shift is taken to end when their next one starts. */
export function guessedEnding(start: Start, nextStart: number, endGuess: EndGuess): Ending {
  const end = ending(start, { at: nextStart, method: "manual", source: "guessed" })
  return Object.assign(end, { endGuess })
}

/** The server's guess gives way to a departure, but a shift doesn't run on into the one that closed it. */
export function awaitsDeparture(
  { endedAt, endGuess }: Pick<Visit, "endedAt" | "endGuess">,
  at: number,
): boolean {
  if (!endedAt || endGuess === "arrived_late") return true
  return endGuess === "superseded" && at <= Date.parse(endedAt)
}

type Arrivals = Pick<
  Visit,
  "startedAt" | "enteredAt" | "checkInAt" | "clockCorrectionMs" | "syncedAt"
>

/** The check-in in true time. A visit starts before it only where the gate saw the worker first. */
export function checkedInAt(visit: Arrivals): number {
  if (!visit.enteredAt) return Date.parse(visit.startedAt)
  const corrected = Date.parse(visit.checkInAt) + (visit.clockCorrectionMs ?? Infinity)
  return Math.min(corrected, Date.parse(visit.syncedAt))
}

/** The last moment at which the worker is known to have been at the gate, going in. */
export function lastSeenArriving(visit: Arrivals): number {
  const { startedAt, enteredAt } = visit
  return Math.max(Date.parse(startedAt), Date.parse(enteredAt ?? startedAt), checkedInAt(visit))
}
