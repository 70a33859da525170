import {
  type Attendance,
  type CheckInRequest,
  DECLARATION_STATEMENTS,
  isSameShift,
} from "@cwc/domain"
import { isoTime, type PhoneClock, type TrueTime, trueTime } from "../clock"
import type { Db } from "../db/database"
import { Refusal } from "../http/refusals"
import { doubtsAt, requireAccess, requireRealVersions } from "./admission"
import { trueTimeAfter } from "./after-check-in"
import { guessedEnding, lastSeenArriving, notBefore } from "./endings"
import { type Gate, readGate } from "./gate"
import { readOwnVisit, toAttendance } from "./records"
import {
  addVisit,
  changeVisit,
  newVisit,
  type Visit,
  type VisitOutline,
  type WorkerKey,
} from "./visits"

/** What the worker's own phone adds to a visit. */
function declaredFields(
  gate: Gate,
  request: CheckInRequest,
  made: TrueTime,
): Partial<Visit> & Pick<Visit, "checkInAt" | "reviewFlags"> {
  const { fix, declaration } = request
  const { shown, ...answers } = declaration
  return {
    clientId: request.clientId,
    // Only a name that the employer gave the site, so that a phone can't write its own.
    siteName: gate.formerNames.find((name) => name === shown?.siteName) ?? gate.siteName,
    clockCorrectionMs: made.correctionMs,
    checkInAt: isoTime(Date.parse(request.checkInAt)),
    checkInSource: "phone",
    checkInLat: fix?.lat ?? null,
    checkInLng: fix?.lng ?? null,
    checkInAccuracyM: fix?.accuracyM ?? null,
    reviewFlags: doubtsAt(gate, request, made),
    shown: {
      language: shown?.language ?? "en",
      statements: shown?.statements ?? DECLARATION_STATEMENTS,
      english: shown && shown.language !== "en" ? DECLARATION_STATEMENTS : undefined,
      requiredPpe: shown?.requiredPpe ?? [],
      ppeNames: shown?.ppeNames,
      fullName: gate.fullName,
    },
    ...answers,
  }
}

/** Someone on the gate has already signed the worker in for this shift. */
function awaitsDeclaration(visit: VisitOutline, gate: Gate, made: TrueTime): boolean {
  if (visit.siteId !== gate.siteId || !visit.reviewFlags.includes("no_declaration")) return false
  if (visit.endedAt && made.at > Date.parse(visit.endedAt)) return false
  return isSameShift(visit.startedAt, made.at)
}

function joinedFields(
  entered: VisitOutline,
  declared: ReturnType<typeof declaredFields>,
  made: TrueTime,
): Partial<Visit> {
  const kept = entered.reviewFlags.filter((flag) => flag !== "no_declaration")
  return {
    ...declared,
    startedAt: isoTime(Math.min(Date.parse(entered.startedAt), made.at)),
    checkOutAt: entered.endedAt && notBefore(declared.checkInAt, Date.parse(entered.endedAt)),
    reviewFlags: [...new Set([...kept, ...declared.reviewFlags])],
    reviewedAt: null,
    reviewedBy: null,
    syncedAt: isoTime(Date.now()),
  }
}

/** One read and one write. Run it through `untilStored`. */
export async function checkIn(
  db: Db,
  worker: WorkerKey,
  request: CheckInRequest,
  clock: PhoneClock,
): Promise<Attendance | false> {
  const byClockNow = trueTime(request.checkInAt, clock)
  const { gate, visits } = await readGate(db, worker.workerId, request, byClockNow.at)
  const original = visits.find((visit) => visit.clientId === request.clientId)
  if (original) return readOwnVisit(db, original.id)
  if (!gate) throw new Refusal("wrong_site")

  const open = visits.find((visit) => !visit.endedAt)
  const afterOpen = open && trueTimeAfter(open, request.checkInAt, clock)
  const made = afterOpen ?? byClockNow
  requireAccess(gate, made, clock.now)
  await requireRealVersions(db, gate, request)
  const declared = declaredFields(gate, request, made)

  const entered = visits.find((visit) => awaitsDeclaration(visit, gate, made))
  if (entered) {
    const isStored = await changeVisit(db, entered, joinedFields(entered, declared, made))
    return isStored && readOwnVisit(db, entered.id)
  }

  const visit = Object.assign(newVisit(worker, gate, made), declared)
  // An arrival that is only when we heard of it proves nothing about the order.
  const isOlder = open && open.clockCorrectionMs !== null && made.at < lastSeenArriving(open)
  if (isOlder) Object.assign(visit, guessedEnding(visit, lastSeenArriving(open), "arrived_late"))
  const superseded =
    open && !isOlder ? { visit: open, end: guessedEnding(open, made.at, "superseded") } : undefined
  return (await addVisit(db, visit, superseded)) && toAttendance(visit, null)
}
