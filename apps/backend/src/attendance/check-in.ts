import { randomUUID } from "node:crypto"
import type { Attendance, CheckInRequest } from "@cwc/domain"
import { and, eq, getTableColumns, isNull, or, sql } from "drizzle-orm"
import { isoTime, type PhoneClock, type TrueTime, trueTime } from "../clock"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { Refusal } from "../http/refusals"
import { trueTimeAfter } from "./after-check-in"
import { guessedEnding, STILL_OPEN, storeEnding } from "./endings"
import { doubtsAt, enterGate, type Gate, refusalAt } from "./gate"
import { placeholders } from "./placeholders"
import { type AttendanceRow, recordColumns, type StoredAttendance, toAttendance } from "./records"

export interface WorkerKey {
  companyId: string
  workerId: string
}

const insertRow = prepared((db) =>
  db
    .insert(attendance)
    .values(placeholders(...(Object.keys(getTableColumns(attendance)) as (keyof AttendanceRow)[])))
    .onConflictDoNothing()
    .returning({ id: attendance.id }),
)

/** False if the record is a repeat, or would be the worker's second open one. */
async function tryInsert(db: Db, record: AttendanceRow): Promise<boolean> {
  const rows = await insertRow(db).execute({ ...record, rams: JSON.stringify(record.rams) })
  return rows.length > 0
}

const openOrRepeated = prepared((db) =>
  db
    .select(recordColumns)
    .from(attendance)
    .where(
      and(
        eq(attendance.workerId, sql.placeholder("workerId")),
        or(isNull(attendance.checkOutAt), eq(attendance.clientId, sql.placeholder("clientId"))),
      ),
    ),
)

function openRecord(
  { companyId, workerId }: WorkerKey,
  gate: Gate,
  request: CheckInRequest,
  made: TrueTime,
  now: number,
): StoredAttendance {
  // Node 20 takes 50 times as long over an object that opens with a spread and then adds fields.
  return {
    id: randomUUID(),
    companyId,
    workerId,
    clientId: request.clientId,
    siteId: gate.siteId,
    siteName: gate.siteName,
    startedAt: isoTime(made.at),
    clockCorrectionMs: made.correctionMs,
    checkInAt: isoTime(Date.parse(request.checkInAt)),
    checkInLat: request.fix?.lat ?? null,
    checkInLng: request.fix?.lng ?? null,
    checkInAccuracyM: request.fix?.accuracyM ?? null,
    reviewFlags: doubtsAt(gate, request, made),
    declarationId: null,
    syncedAt: isoTime(now),
    ...request.declaration,
    ...STILL_OPEN,
  }
}

export async function checkIn(
  db: Db,
  worker: WorkerKey,
  request: CheckInRequest,
  clock: PhoneClock,
): Promise<Attendance> {
  const { now } = clock
  const gate = await enterGate(db, worker.workerId, request)
  const asSent = trueTime(request.checkInAt, clock)

  // Nearly every check-in ends here, in two statements.
  if (gate && !gate.seemsOnSite && !refusalAt(gate, request, asSent, now)) {
    const record = openRecord(worker, gate, request, asSent, now)
    if (await tryInsert(db, record)) return toAttendance(record)
  }

  const rows = await openOrRepeated(db).execute({ clientId: request.clientId, ...worker })
  const original = rows.find((row) => row.clientId === request.clientId)
  if (original) return toAttendance(original)
  if (!gate) throw new Refusal("wrong_site")

  const [open] = rows
  const afterOpen = open && trueTimeAfter(open, request.checkInAt, clock)
  const made = afterOpen ?? asSent
  const refusal = refusalAt(gate, request, made, now)
  if (refusal) throw refusal

  const record = openRecord(worker, gate, request, made, now)
  if (open && afterOpen) {
    await storeEnding(db, open.id, guessedEnding(open, made.at, "superseded"))
  } else if (open) {
    Object.assign(record, guessedEnding(record, Date.parse(open.startedAt), "arrived_late"))
  }
  if (!(await tryInsert(db, record))) throw new Error("A check-in was stored without its lock")
  return toAttendance(record)
}
