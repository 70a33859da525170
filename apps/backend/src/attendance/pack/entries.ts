import type { SiteRecord, StaffRole } from "@cwc/domain"
import { and, asc, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { isAnyOf } from "../../db/filters"
import { attendance, declarations } from "../../db/schema/attendance"
import { files } from "../../db/schema/files"
import type { CitedTerms } from "../declaration-record"
import { answerColumns } from "../records"
import { readSiteRecords } from "../site-records"

/** One line of a printed register. */
export interface Entry {
  visit: SiteRecord
  /** The name signed under, where there is a declaration. */
  fullName: string
  terms: CitedTerms | null
  /** A data: address. Null until the signature arrives. */
  signature: string | null
}

export async function readEntries(db: Db, role: StaffRole, visitIds: string[]): Promise<Entry[]> {
  const wanted = isAnyOf(attendance.id, visitIds)
  const visits = await readSiteRecords(db, role, {
    where: wanted,
    orderBy: [asc(attendance.startedAt), asc(attendance.id)],
    limit: visitIds.length,
  })
  const signature = db
    .select({
      uri: sql`'data:' || ${files.type} || ';base64,' || encode(${files.content}, 'base64')`,
    })
    .from(files)
    .where(
      and(eq(files.workerId, declarations.workerId), eq(files.id, declarations.signatureFileId)),
    )
  const declared = await db
    .select({
      id: attendance.id,
      shown: attendance.shown,
      agreementVersion: answerColumns.agreementVersion,
      rams: answerColumns.rams,
      signature: sql<string | null>`${signature}`,
    })
    .from(attendance)
    .leftJoin(declarations, eq(declarations.attendanceId, attendance.id))
    .where(wanted)

  return visits.map((visit) => {
    const row = declared.find(({ id }) => id === visit.id)
    if (!row?.shown) return { visit, fullName: visit.fullName, terms: null, signature: null }
    const { siteId, siteName } = visit
    const { agreementVersion, rams } = row
    const { fullName, ...words } = row.shown
    const terms = { siteId, siteName, agreementVersion, rams, ...words }
    return { visit, fullName, terms, signature: row.signature }
  })
}
