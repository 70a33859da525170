import { MINUTE_MS } from "@cwc/domain"
import { lt } from "drizzle-orm"
import type { Db } from "../db/database"
import { workerTokens } from "../db/schema/workers"
import { TOKEN_IDLE_LIMIT_MS } from "../http/worker-tokens"
import type { Sweep } from "../jobs/sweeps"
import { sweepRateLimits } from "../rate-limits/limiter"
import { sweepAuthorizationCodes } from "./authorization-codes"
import { sweepMailedCodes } from "./mailed-codes"

/** Removes what has already stopped working: abandoned sign-ins, old counts and lapsed tokens. */
export async function sweepSignIn(system: Db): Promise<void> {
  await sweepMailedCodes(system)
  await sweepAuthorizationCodes(system)
  await sweepRateLimits(system)
  const lapsedBefore = new Date(Date.now() - TOKEN_IDLE_LIMIT_MS).toISOString()
  await system.delete(workerTokens).where(lt(workerTokens.lastUsedAt, lapsedBefore))
}

export const signInSweep: Sweep = {
  name: "sign-in",
  everyMs: 10 * MINUTE_MS,
  run: (transact) => transact(sweepSignIn),
}
