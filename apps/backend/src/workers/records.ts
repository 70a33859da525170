import { assessCompliance, instantSchema, londonDate, workerSchema } from "@cwc/domain"
import { and, eq, getTableColumns, inArray, isNull, min, notExists, sql } from "drizzle-orm"
import * as z from "zod"
import { notRemoved } from "../certifications/records"
import type { Db } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import { certifications } from "../db/schema/certifications"
import { companies } from "../db/schema/companies"
import {
  assignments,
  documents,
  documentSignatures,
  documentVersions,
} from "../db/schema/documents"
import { siteRams, sites, siteWorkers } from "../db/schema/sites"
import { deletionRequests, workers } from "../db/schema/workers"
import { currentVersion } from "../documents/records"
import { found } from "../http/refusals"

export const workerRecordSchema = workerSchema.extend({
  active: z.boolean(),
  createdAt: instantSchema,
})
export type WorkerRecord = z.infer<typeof workerRecordSchema>

/** For a query on `workers`: the deletion requests of that worker which still stand. */
export const openDeletionRequest = and(
  eq(deletionRequests.workerId, workers.id),
  isNull(deletionRequests.cancelledAt),
)

function unsignedSiteRams(
  db: Db,
  workerIds: string[],
): Promise<{ workerId: string; title: string }[]> {
  const currentSignature = db
    .select({ id: documentSignatures.id })
    .from(documentSignatures)
    .innerJoin(assignments, eq(assignments.id, documentSignatures.assignmentId))
    .where(
      and(
        eq(assignments.workerId, siteWorkers.workerId),
        eq(assignments.documentId, documents.id),
        eq(documentSignatures.documentVersion, documents.version),
      ),
    )
  return db
    .selectDistinct({ workerId: siteWorkers.workerId, title: documentVersions.title })
    .from(siteWorkers)
    .innerJoin(sites, and(eq(sites.id, siteWorkers.siteId), isNull(sites.deactivatedAt)))
    .innerJoin(siteRams, eq(siteRams.siteId, sites.id))
    .innerJoin(documents, eq(documents.id, siteRams.documentId))
    .innerJoin(documentVersions, currentVersion)
    .where(
      and(
        inArray(siteWorkers.workerId, workerIds),
        isNull(siteWorkers.withdrawnAt),
        notExists(currentSignature),
      ),
    )
    .orderBy(documentVersions.title)
}

/** Workers as the API shows them, with their compliance worked out as of today. */
export async function readWorkers(db: Db, window: PageWindow): Promise<WorkerRecord[]> {
  const firstOpenRequest = db
    .select({ at: min(deletionRequests.requestedAt) })
    .from(deletionRequests)
    .where(openDeletionRequest)
  const rows = await db
    .select({
      ...getTableColumns(workers),
      employerName: companies.name,
      deletionRequestedAt: sql`(${firstOpenRequest})`.mapWith(deletionRequests.requestedAt),
    })
    .from(workers)
    .innerJoin(companies, eq(companies.id, workers.companyId))
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)

  const ids = rows.map((row) => row.id)
  const cards = await db
    .select()
    .from(certifications)
    .where(and(inArray(certifications.workerId, ids), notRemoved))
  const unsigned = await unsignedSiteRams(db, ids)
  const today = londonDate(Date.now())
  return rows.map((row) => {
    const { status, reasons } = assessCompliance({
      certifications: cards.filter((card) => card.workerId === row.id),
      requiredCertTypes: row.requiredCertTypes,
      unsignedRamsTitles: unsigned
        .filter((rams) => rams.workerId === row.id)
        .map((rams) => rams.title),
      today,
    })
    return {
      ...row,
      active: !row.deactivatedAt,
      complianceStatus: status,
      complianceReasons: reasons,
    }
  })
}

export async function readWorker(db: Db, id: string): Promise<WorkerRecord> {
  return found(await readWorkers(db, oneRow(eq(workers.id, id))))
}
