import { type Attendance, type CheckOutRequest, formatInstant } from "@cwc/domain"
import { and, eq, or, sql } from "drizzle-orm"
import { CLOCK_TOLERANCE_MS, type PhoneClock, unknownTime } from "../clock"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { found, Refusal } from "../http/refusals"
import { trueTimeAfter } from "./after-check-in"
import { ending, missedIfOverdue, storeEnding } from "./endings"
import { type AttendanceRow, hasIdOrClientId, recordColumns, toAttendance } from "./records"

const namedOrRepeated = prepared((db) =>
  db
    .select(recordColumns)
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

/** A guess gives way to the worker's word, but a shift doesn't run on into the one that closed it. */
function acceptsCheckOut({ endedAt, endGuess }: AttendanceRow, at: number): boolean {
  if (!endedAt || endGuess === "arrived_late") return true
  return endGuess === "superseded" && at <= Date.parse(endedAt)
}

export async function checkOut(
  db: Db,
  target: { workerId: string; id: string },
  request: CheckOutRequest,
  clock: PhoneClock,
): Promise<Attendance> {
  const rows = await namedOrRepeated(db).execute({ ...target, clientId: request.clientId })
  const original = rows.find((row) => row.checkOutClientId === request.clientId)
  if (original) return toAttendance(original)

  const record = found(rows)
  const earlyByMs = Date.parse(record.checkInAt) - Date.parse(request.checkOutAt)
  const setBack = earlyByMs > CLOCK_TOLERANCE_MS
  // A clock nudged back means a shift of no length. One set back leaves only the time of arrival.
  const fallback = setBack
    ? unknownTime(clock)
    : { at: Date.parse(record.startedAt), doubtful: false }
  const { at, doubtful } = trueTimeAfter(record, request.checkOutAt, clock) ?? fallback
  if (!acceptsCheckOut(record, at)) return toAttendance(record)

  // Made next day at home or at another gate, so it is not when they really left.
  const flags = request.fix ? [] : missedIfOverdue(record, at)
  if (doubtful || setBack) flags.push("clock_skew")
  const end = ending(record, { at, method: request.method, flags, fromPhone: request })
  await storeEnding(db, record.id, end)
  return toAttendance({ ...record, ...end })
}

/** An admin's time is typed, so one that can't be right is refused. */
export async function checkOutByAdmin(db: Db, id: string, checkOutAt?: string): Promise<void> {
  const record = found(
    await db.select().from(attendance).where(eq(attendance.id, id)).for("no key update"),
  )
  const now = Date.now()
  const at = checkOutAt ? Date.parse(checkOutAt) : now
  if (record.endedAt && !record.endGuess) return

  if (at < Date.parse(record.startedAt)) {
    const start = formatInstant(record.startedAt)
    throw new Refusal("invalid", `The check-out can't be before the check-in, at ${start}.`)
  }
  if (at > now + CLOCK_TOLERANCE_MS) {
    throw new Refusal("invalid", "The check-out can't be in the future.")
  }
  if (acceptsCheckOut(record, at)) {
    const flags = missedIfOverdue(record, record.endedAt ? Date.parse(record.endedAt) : now)
    await storeEnding(db, record.id, ending(record, { at, method: "admin", flags }))
  }
}
