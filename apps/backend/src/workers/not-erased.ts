import { and, isNotNull } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"

/** An erased worker's row only names the records that were kept, so nothing may be added to it. */
export async function requireNotErased(db: Db, ids: readonly string[]): Promise<void> {
  const [erased] = await db
    .select({ fullName: workers.fullName })
    .from(workers)
    .where(and(isAnyOf(workers.id, ids), isNotNull(workers.erasedAt)))
    .limit(1)
  if (!erased) return
  throw new Refusal(
    "wrong_state",
    `${erased.fullName} has been erased. Invite them as a new worker.`,
  )
}
