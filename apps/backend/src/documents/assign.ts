import { sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { idArray } from "../db/filters"
import { assignments } from "../db/schema/documents"

/** Gives every document to every worker, leaving alone what is already assigned. */
export async function assignDocuments(
  db: Db,
  companyId: string,
  documentIds: readonly string[],
  workerIds: readonly string[],
): Promise<void> {
  // The order stops overlapping calls deadlocking.
  await db.execute(sql`
    insert into ${assignments} (company_id, worker_id, document_id)
    select ${companyId}::uuid, worker_id, document_id
    from unnest(${idArray(workerIds)}) as worker_id,
      unnest(${idArray(documentIds)}) as document_id
    order by worker_id, document_id
    on conflict (worker_id, document_id) do nothing`)
}
