import { and, eq, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { idArray, isAnyOf } from "../db/filters"
import { lockRecord } from "../db/locks"
import { assignments } from "../db/schema/documents"
import { Refusal } from "../http/refusals"
import { isSiteRams } from "./records"

/**
 * Gives every document to every worker, leaving alone what is already assigned. Unless given by
 * hand, an assignment lapses by itself once no site of the worker's has the document as a RAMS.
 */
export async function assignDocuments(
  db: Db,
  companyId: string,
  documentIds: readonly string[],
  workerIds: readonly string[],
  { byHand = false } = {},
): Promise<void> {
  // The order stops overlapping calls deadlocking.
  await db.execute(sql`
    insert into ${assignments} (company_id, worker_id, document_id, by_hand)
    select ${companyId}::uuid, worker_id, document_id, ${byHand}::boolean
    from unnest(${idArray(workerIds)}) as worker_id,
      unnest(${idArray(documentIds)}) as document_id
    order by worker_id, document_id
    on conflict do nothing`)
}

function heldBy(documentId: string, workerIds: readonly string[] | undefined): SQL | undefined {
  return and(
    eq(assignments.documentId, documentId),
    workerIds && isAnyOf(assignments.workerId, workerIds),
  )
}

export async function assignByHand(
  db: Db,
  companyId: string,
  documentId: string,
  workerIds: readonly string[],
): Promise<void> {
  await lockRecord(db, documentId)
  await assignDocuments(db, companyId, [documentId], workerIds, { byHand: true })
  const theirs = heldBy(documentId, workerIds)
  await db
    .update(assignments)
    .set({ byHand: true, withdrawnAt: null })
    .where(and(theirs, sql`(not by_hand or withdrawn_at is not null)`))
  // Row policies keep a site manager from an assignment that another site made.
  if ((await db.$count(assignments, theirs)) < workerIds.length) {
    throw new Refusal(
      "forbidden",
      "Add that document to your site's RAMS, or ask an owner to assign it.",
    )
  }
}

/** Takes back what was given by hand, from these workers or from all. Signatures stay. */
export async function withdrawByHand(
  db: Db,
  documentId: string,
  workerIds: readonly string[] | undefined,
): Promise<{ withdrawn: string[]; stillSiteRams: string[] }> {
  await lockRecord(db, documentId)
  const theirs = heldBy(documentId, workerIds)
  await db
    .update(assignments)
    .set({ withdrawnAt: sql`now()` })
    .where(and(theirs, sql`by_hand and withdrawn_at is null`))
  const rows = await db
    .select({ workerId: assignments.workerId, required: isSiteRams() })
    .from(assignments)
    .where(theirs)
  return {
    withdrawn: rows.filter((row) => !row.required).map((row) => row.workerId),
    stillSiteRams: rows.filter((row) => row.required).map((row) => row.workerId),
  }
}
