import type { AccessAction } from "@cwc/domain"
import type { Db } from "../db/database"
import { accessLog } from "../db/schema/access-log"
import type { NamedCaller } from "../http/callers"

/** Records that a caller read or changed these workers' data. Call it in the same transaction. */
export async function logAccess(
  db: Db,
  { companyId, role, actor }: NamedCaller,
  action: AccessAction,
  workerIds: readonly string[],
): Promise<void> {
  if (workerIds.length === 0) return
  await db
    .insert(accessLog)
    .values({ companyId, role, actorName: actor.name, action, workerIds: [...new Set(workerIds)] })
}
