import type { Assignment, SafetyDocument, SignedCopy } from "@cwc/domain"
import { and, desc, eq, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { oneRow, type PageWindow } from "../db/paging"
import {
  assignments,
  documents,
  documentSignatures,
  documentVersions,
} from "../db/schema/documents"
import { fileUrl } from "../files/urls"
import { groupBy } from "../group-by"
import { found } from "../http/refusals"

export type DocumentRecord = SafetyDocument & { siteId: string | null; createdAt: string }
export type AssignmentRecord = Assignment & { createdAt: string }

export const currentVersion = and(
  eq(documentVersions.documentId, documents.id),
  eq(documentVersions.version, documents.version),
)

/** For a query on assignments: an open site of the worker's, or this one, has it as a RAMS. */
export function isSiteRams(siteId?: string): SQL<boolean> {
  return sql`exists (select from site_workers crew
    join site_rams rams on rams.site_id = crew.site_id
    join sites site on site.id = crew.site_id and site.deactivated_at is null
    where crew.worker_id = assignments.worker_id and crew.withdrawn_at is null
      and rams.document_id = assignments.document_id ${siteId ? sql`and site.id = ${siteId}` : sql``})`
}

export const stands = sql<boolean>`(assignments.by_hand and assignments.withdrawn_at is null or ${isSiteRams()})`

const lastVersionSigned = sql`(select max(signature.document_version) from document_signatures signature
  where signature.assignment_id = assignments.id)`

// A withdrawn assignment stays at the version signed, so a revision does not make it pending again.
const versionShown = sql`case when ${stands} then documents.version
  else coalesce(${lastVersionSigned}, documents.version) end`

/** An assignment withdrawn before it was ever signed is in no list. */
export const isListed = sql`(${stands} or ${lastVersionSigned} is not null)`

export const isPending = sql`(${stands} and not exists (select from document_signatures signature
  where signature.assignment_id = assignments.id and signature.document_version = documents.version))`

const documentColumns = {
  id: documents.id,
  companyId: documents.companyId,
  type: documents.type,
  version: documentVersions.version,
  title: documentVersions.title,
  fileId: documentVersions.fileId,
}

/** Documents as they stand now, each at its latest version. */
export async function readDocuments(db: Db, window: PageWindow): Promise<DocumentRecord[]> {
  const rows = await db
    .select({ ...documentColumns, siteId: documents.siteId, createdAt: documents.createdAt })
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
    .select({
      assignment: assignments,
      type: documents.type,
      stands,
      version: versionShown.mapWith(Number),
    })
    .from(assignments)
    .innerJoin(documents, eq(documents.id, assignments.documentId))
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const versions = await db
    .select()
    .from(documentVersions)
    .where(
      isAnyOf(documentVersions.documentId, [
        ...new Set(rows.map((row) => row.assignment.documentId)),
      ]),
    )
  const signatures = await db
    .select()
    .from(documentSignatures)
    .where(
      isAnyOf(
        documentSignatures.assignmentId,
        rows.map((row) => row.assignment.id),
      ),
    )
    .orderBy(desc(documentSignatures.documentVersion), documentSignatures.signedAt)
  const versionsOf = groupBy(versions, (version) => version.documentId)
  const signaturesOf = groupBy(signatures, (signature) => signature.assignmentId)

  return rows.map(({ assignment, type, version, ...row }) => {
    const { documentId: id, companyId } = assignment
    const { title, fileId } = found(versionsOf(id).filter((issued) => issued.version === version))
    const signedCopies = signaturesOf(assignment.id).map(asSignedCopy)
    const current = signedCopies.find((copy) => copy.documentVersion === version)
    return {
      ...assignment,
      state: current ? "signed" : "pending",
      signedAt: current?.signedAt ?? null,
      signatureUrl: current?.signatureUrl ?? null,
      stampedCopyUrl: current?.stampedCopyUrl ?? null,
      document: { id, companyId, type, version, title, fileUrl: fileUrl(fileId) },
      signedCopies,
      withdrawn: !row.stands,
    }
  })
}

export async function readAssignment(db: Db, id: string): Promise<AssignmentRecord> {
  return found(await readAssignments(db, oneRow(eq(assignments.id, id))))
}
