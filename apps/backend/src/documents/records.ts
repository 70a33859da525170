import type { Assignment, SafetyDocument, SignedCopy } from "@cwc/domain"
import { and, desc, eq, inArray } from "drizzle-orm"
import type { Db } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import {
  assignments,
  documents,
  documentSignatures,
  documentVersions,
} from "../db/schema/documents"
import { fileUrl } from "../files/urls"
import { found } from "../http/refusals"

export type DocumentRecord = SafetyDocument & { createdAt: string }
export type AssignmentRecord = Assignment & { createdAt: string }

export const currentVersion = and(
  eq(documentVersions.documentId, documents.id),
  eq(documentVersions.version, documents.version),
)

const documentColumns = {
  id: documents.id,
  companyId: documents.companyId,
  type: documents.type,
  version: documents.version,
  title: documentVersions.title,
  fileId: documentVersions.fileId,
}

/** Documents as they stand now, each at its latest version. */
export async function readDocuments(db: Db, window: PageWindow): Promise<DocumentRecord[]> {
  const rows = await db
    .select({ ...documentColumns, createdAt: documents.createdAt })
    .from(documents)
    .innerJoin(documentVersions, currentVersion)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(({ fileId, ...document }) => ({ ...document, fileUrl: fileUrl(fileId) }))
}

export async function readDocument(db: Db, id: string): Promise<DocumentRecord> {
  return found(await readDocuments(db, oneRow(eq(documents.id, id))))
}

function asSignedCopy(signature: typeof documentSignatures.$inferSelect): SignedCopy {
  return {
    documentVersion: signature.documentVersion,
    signedAt: signature.signedAt,
    signatureUrl: fileUrl(signature.signatureFileId),
    stampedCopyUrl: signature.stampedFileId && fileUrl(signature.stampedFileId),
  }
}

export async function readAssignments(db: Db, window: PageWindow): Promise<AssignmentRecord[]> {
  const rows = await db
    .select({ assignment: assignments, document: documentColumns })
    .from(assignments)
    .innerJoin(documents, eq(documents.id, assignments.documentId))
    .innerJoin(documentVersions, currentVersion)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const ids = rows.map(({ assignment }) => assignment.id)
  const signatures = await db
    .select()
    .from(documentSignatures)
    .where(inArray(documentSignatures.assignmentId, ids))
    .orderBy(desc(documentSignatures.documentVersion), documentSignatures.signedAt)

  return rows.map(({ assignment, document: { fileId, ...document } }) => {
    const signedCopies = signatures
      .filter((signature) => signature.assignmentId === assignment.id)
      .map(asSignedCopy)
    const current = signedCopies.find((copy) => copy.documentVersion === document.version)
    return {
      ...assignment,
      state: current ? "signed" : "pending",
      signedAt: current?.signedAt ?? null,
      signatureUrl: current?.signatureUrl ?? null,
      stampedCopyUrl: current?.stampedCopyUrl ?? null,
      document: { ...document, fileUrl: fileUrl(fileId) },
      signedCopies,
    }
  })
}

export async function readAssignment(db: Db, id: string): Promise<AssignmentRecord> {
  return found(await readAssignments(db, oneRow(eq(assignments.id, id))))
}
