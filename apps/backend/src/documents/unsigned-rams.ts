import { unsignedRamsTitles } from "@cwc/domain"
import { and, eq, isNull } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import {
  assignments,
  documents,
  documentSignatures,
  documentVersions,
} from "../db/schema/documents"
import { siteRams, sites, siteWorkers } from "../db/schema/sites"
import { groupBy } from "../group-by"
import { currentVersion } from "./records"

/** For each worker, the titles of their open sites' RAMS that they have yet to sign. */
export async function readUnsignedRams(
  db: Db,
  workerIds: readonly string[],
): Promise<Map<string, string[]>> {
  const required = await db
    .select({
      workerId: siteWorkers.workerId,
      id: documents.id,
      version: documents.version,
      title: documentVersions.title,
    })
    .from(siteWorkers)
    .innerJoin(sites, and(eq(sites.id, siteWorkers.siteId), isNull(sites.deactivatedAt)))
    .innerJoin(siteRams, eq(siteRams.siteId, sites.id))
    .innerJoin(documents, eq(documents.id, siteRams.documentId))
    .innerJoin(documentVersions, currentVersion)
    .where(and(isAnyOf(siteWorkers.workerId, workerIds), isNull(siteWorkers.withdrawnAt)))
  const documentIds = [...new Set(required.map((rams) => rams.id))]
  const signed = await db
    .select({
      workerId: assignments.workerId,
      id: assignments.documentId,
      version: documentSignatures.documentVersion,
    })
    .from(documentSignatures)
    .innerJoin(assignments, eq(assignments.id, documentSignatures.assignmentId))
    .where(
      and(isAnyOf(assignments.workerId, workerIds), isAnyOf(assignments.documentId, documentIds)),
    )
  const requiredOf = groupBy(required, (rams) => rams.workerId)
  const signedBy = groupBy(signed, (signature) => signature.workerId)
  return new Map(workerIds.map((id) => [id, unsignedRamsTitles(requiredOf(id), signedBy(id))]))
}
