import { type Attendance, type Declaration, isPhoneFlag, type RamsShown } from "@cwc/domain"
import { eq, getTableColumns, isNotNull, isNull, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import type { PageWindow } from "../db/paging"
import { attendance, declarations } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { fileUrl } from "../files/urls"

export type AttendanceRow = typeof attendance.$inferSelect

// Plain SQL, because Drizzle leaves table names off the columns of a one-table select.
export const recordColumns = {
  ...getTableColumns(attendance),
  declarationId: sql<string | null>`(
    select d.id from ${declarations} d where d.attendance_id = attendance.id)`,
}
export type StoredAttendance = AttendanceRow & { siteName: string; declarationId: string | null }
export type AttendanceRecord = StoredAttendance & Attendance

export function toAttendance<Row extends StoredAttendance>(row: Row): Row & Attendance {
  return {
    state: row.checkOutAt ? "off_site" : "on_site",
    ...row,
    reviewFlags: (row.declarationId
      ? row.reviewFlags
      : [...row.reviewFlags, "signature_pending" as const]
    ).filter(isPhoneFlag),
  }
}

/** A phone that is offline knows its check-in only by the clientId that it gave it. */
export function hasIdOrClientId(id: unknown): SQL {
  return sql`(${attendance.id} = ${id} or ${attendance.clientId} = ${id})`
}

export function inState(state: Attendance["state"] | undefined): SQL | undefined {
  return state && (state === "on_site" ? isNull : isNotNull)(attendance.endedAt)
}

export type NamedAttendance = AttendanceRecord & { fullName: string; trade: string }

export async function readAttendance(db: Db, window: PageWindow): Promise<NamedAttendance[]> {
  const rows = await db
    .select({ ...recordColumns, fullName: workers.fullName, trade: workers.trade })
    .from(attendance)
    .innerJoin(workers, eq(workers.id, attendance.workerId))
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(toAttendance)
}

export const answerColumns = {
  ppe: sql<boolean>`${attendance.ppe}`,
  ramsAck: sql<boolean>`${attendance.ramsAck}`,
  fitForWork: sql<boolean>`${attendance.fitForWork}`,
  masterAgreementAccepted: sql<boolean>`${attendance.masterAgreementAccepted}`,
  agreementVersion: sql<number>`${attendance.agreementVersion}`,
  rams: sql<RamsShown>`${attendance.rams}`,
}

export async function readDeclarations(db: Db, window: PageWindow): Promise<Declaration[]> {
  const rows = await db
    .select({ answers: answerColumns, signature: declarations })
    .from(declarations)
    .innerJoin(attendance, eq(attendance.id, declarations.attendanceId))
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(({ answers, signature }) => ({
    signatureUrl: fileUrl(signature.signatureFileId),
    ...answers,
    ...signature,
  }))
}
