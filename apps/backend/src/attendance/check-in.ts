import { randomUUID } from "node:crypto"
import { type Attendance, type CheckInRequest, DECLARATION_STATEMENTS } from "@cwc/domain"
import { and, eq, getTableColumns, isNull, or, sql } from "drizzle-orm"
import { isoTime, type PhoneClock, type TrueTime, trueTime } from "../clock"
import type { Db } from "../db/database"
import { jsonRow } from "../db/json-rows"
import { oneRow } from "../db/paging"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { found, Refusal } from "../http/refusals"
import { trueTimeAfter } from "./after-check-in"
import { guessedEnding, STILL_OPEN, storeEnding } from "./endings"
import { doubtsAt, enterGate, type Gate, refusalAt } from "./gate"
import { placeholders } from "./placeholders"
import { type AttendanceRow, readAttendance, type StoredAttendance, toAttendance } from "./records"

export interface WorkerKey {
  companyId: string
  workerId: string
}

const insertRow = prepared((db) =>
  db
    .insert(attendance)
    .values(placeholders(...(Object.keys(getTableColumns(attendance)) as (keyof AttendanceRow)[]))),
)

const { id, clientId, checkInAt, startedAt, clockCorrectionMs, reviewFlags } = attendance

const openOrRepeated = prepared((db) =>
  db
    .select({
      start: jsonRow({ id, clientId, checkInAt, startedAt, clockCorrectionMs, reviewFlags }),
    })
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
    checkInSource: "phone",
    checkInBy: null,
    entryClientId: null,
    enteredAt: null,
    reviewedAt: null,
    reviewedBy: null,
    ...request.declaration,
    shown: {
      language: "en",
      statements: DECLARATION_STATEMENTS,
      requiredPpe: [],
      fullName: gate.fullName,
      ...request.declaration.shown,
    },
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
  // They run in this order, so the second sees what any check-in that held the gate's lock wrote.
  const [gate, rows] = await Promise.all([
    enterGate(db, worker.workerId, request),
    openOrRepeated(db).execute({ clientId: request.clientId, ...worker }),
  ])
  const original = rows.find(({ start }) => start.clientId === request.clientId)?.start
  if (original) return found(await readAttendance(db, oneRow(eq(attendance.id, original.id))))
  if (!gate) throw new Refusal("wrong_site")

  const open = rows[0]?.start
  const afterOpen = open && trueTimeAfter(open, request.checkInAt, clock)
  const made = afterOpen ?? trueTime(request.checkInAt, clock)
  const refusal = refusalAt(gate, request, made, now)
  if (refusal) throw refusal

  const record = openRecord(worker, gate, request, made, now)
  if (open && !afterOpen) {
    Object.assign(record, guessedEnding(record, Date.parse(open.startedAt), "arrived_late"))
  }
  await Promise.all([
    afterOpen && storeEnding(db, open.id, guessedEnding(open, made.at, "superseded")),
    insertRow(db).execute({ ...record, rams: JSON.stringify(record.rams) }),
  ])
  return toAttendance(record)
}
