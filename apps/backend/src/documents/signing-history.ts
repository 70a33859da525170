import type { Page, SigningHistoryEntry } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"
import type { Db } from "../db/database"
import { newestFirst, type PageQuery, toPage } from "../db/paging"
import { attendance, declarations } from "../db/schema/attendance"
import { assignments, documentSignatures, documentVersions } from "../db/schema/documents"
import { fileUrl } from "../files/urls"

type Kind = SigningHistoryEntry["kind"]

export const signedVersion = and(
  eq(documentVersions.documentId, assignments.documentId),
  eq(documentVersions.version, documentSignatures.documentVersion),
)

export async function readSigningHistory(
  db: Db,
  workerId: string,
  query: PageQuery,
): Promise<Page<SigningHistoryEntry>> {
  const ofDocuments = db
    .select({
      id: documentSignatures.id,
      clientId: documentSignatures.clientId,
      kind: sql<Kind>`'document'`.as("kind"),
      title: documentVersions.title,
      version: documentSignatures.documentVersion,
      signedAt: documentSignatures.signedAt,
      stampedFileId: documentSignatures.stampedFileId,
    })
    .from(documentSignatures)
    .innerJoin(assignments, eq(assignments.id, documentSignatures.assignmentId))
    .innerJoin(documentVersions, signedVersion)
    .where(eq(documentSignatures.workerId, workerId))
  const ofDeclarations = db
    .select({
      id: declarations.id,
      clientId: declarations.clientId,
      kind: sql<Kind>`'declaration'`.as("kind"),
      title: attendance.siteName,
      version: sql<number>`${attendance.agreementVersion}`,
      signedAt: declarations.signedAt,
      stampedFileId: sql<string | null>`null`,
    })
    .from(declarations)
    .innerJoin(attendance, eq(attendance.id, declarations.attendanceId))
    .where(eq(declarations.workerId, workerId))

  const history = unionAll(ofDocuments, ofDeclarations).as("history")
  const window = newestFirst(query, [history.signedAt, history.id])
  const rows = await db
    .select()
    .from(history)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const entries = rows.map(({ stampedFileId, ...entry }) => ({
    ...entry,
    stampedCopyUrl: stampedFileId && fileUrl(stampedFileId),
  }))
  return toPage(entries, query, (entry) => entry.signedAt)
}
