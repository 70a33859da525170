import type { PhoneKind } from "@cwc/domain"
import { and, eq, isNull, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { workers, workerTokens } from "../db/schema/workers"
import { newSecret, sha256Hex } from "../secrets"

// The installed app's requests carry the name of its platform's HTTP client.
const USER_AGENTS: [RegExp, PhoneKind][] = [
  [/^okhttp\//, "android_app"],
  [/ CFNetwork\//, "iphone_app"],
  [/Android/, "android_browser"],
  [/iPhone/, "iphone_browser"],
  [/^Mozilla\//, "other_browser"],
]

/** Signs one device in as one worker. Only the system's role may do this, never an admin's. */
export async function issueWorkerToken(
  system: Db,
  worker: { id: string; companyId: string },
  userAgent = "",
): Promise<string> {
  const token = newSecret()
  // First, so that the address is fixed before any token exists.
  await system
    .update(workers)
    .set({ firstSignedInAt: sql`now()` })
    .where(and(eq(workers.id, worker.id), isNull(workers.firstSignedInAt)))
  await system.insert(workerTokens).values({
    tokenHash: sha256Hex(token),
    companyId: worker.companyId,
    workerId: worker.id,
    kind: USER_AGENTS.find(([pattern]) => pattern.test(userAgent))?.[1],
    signedInAt: sql`now()`,
  })
  return token
}
