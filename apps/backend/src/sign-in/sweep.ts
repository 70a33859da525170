import { lt } from "drizzle-orm"
import type { Db } from "../db/database"
import { workerTokens } from "../db/schema/workers"
import { TOKEN_IDLE_LIMIT_MS } from "../http/worker-tokens"
import { sweepRateLimits } from "../rate-limits/limiter"
import { sweepAttempts } from "./attempts"

/** Removes what has already stopped working: abandoned sign-ins, old counts and lapsed tokens. */
export async function sweepSignIn(system: Db): Promise<void> {
  await sweepAttempts(system)
  await sweepRateLimits(system)
  const lapsedBefore = new Date(Date.now() - TOKEN_IDLE_LIMIT_MS).toISOString()
  await system.delete(workerTokens).where(lt(workerTokens.lastUsedAt, lapsedBefore))
}
