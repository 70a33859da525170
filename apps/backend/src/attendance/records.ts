import {
  type Attendance,
  type Declaration,
  isPhoneFlag,
  type RamsShown,
  type ReviewFlag,
} from "@cwc/domain"
import { eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import { attendance, declarations } from "../db/schema/attendance"
import { fileUrl } from "../files/urls"
import { found } from "../http/refusals"
import type { Visit } from "./visits"

// Plain SQL, because Drizzle leaves table names off the columns of a one-table select.
export const declarationIdColumn = sql<string | null>`(
  select d.id from ${declarations} d where d.attendance_id = attendance.id)`

/** The stored flags, and `signature_pending` while answers are waiting for their signature. */
export function flagsOf(stored: ReviewFlag[], declarationId: string | null): ReviewFlag[] {
  return declarationId || stored.includes("no_declaration")
    ? stored
    : [...stored, "signature_pending"]
}

export const stateOf = (endedAt: string | null): Attendance["state"] =>
  endedAt ? "off_site" : "on_site"

type OwnVisit = Attendance & Pick<Visit, "startedAt">

/** A visit as its worker's phone reads it. */
export function toAttendance(visit: Visit, declarationId: string | null): OwnVisit {
  return {
    state: stateOf(visit.endedAt),
    ...visit,
    reviewFlags: flagsOf(visit.reviewFlags, declarationId).filter(isPhoneFlag),
  }
}

/** A phone that is offline knows its check-in only by the clientId that it gave it. */
export function hasIdOrClientId(id: unknown): SQL {
  return sql`(${attendance.id} = ${id} or ${attendance.clientId} = ${id})`
}

export function inState(state: Attendance["state"] | undefined): SQL | undefined {
  return state && (state === "on_site" ? isNull : isNotNull)(attendance.checkOutAt)
}

export async function readOwnVisits(db: Db, window: PageWindow): Promise<OwnVisit[]> {
  const rows = await db
    .select({ visit: attendance, declarationId: declarationIdColumn })
    .from(attendance)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(({ visit, declarationId }) => toAttendance(visit, declarationId))
}

export async function readOwnVisit(db: Db, id: string): Promise<OwnVisit> {
  return found(await readOwnVisits(db, oneRow(eq(attendance.id, id))))
}

/** For visits that have answers. One that was only entered by someone else has nulls here. */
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
