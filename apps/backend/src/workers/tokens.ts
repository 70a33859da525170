import type { Db } from "../db/database"
import { workerTokens } from "../db/schema/workers"
import { newSecret, sha256Hex } from "../secrets"

/** Signs one device in as one worker. Only the system's role may do this, never an admin's. */
export async function issueWorkerToken(
  system: Db,
  worker: { id: string; companyId: string },
): Promise<string> {
  const token = newSecret()
  await system
    .insert(workerTokens)
    .values({ tokenHash: sha256Hex(token), companyId: worker.companyId, workerId: worker.id })
  return token
}
