import { phrase } from "@cwc/domain"
import { and, eq, gt, lte, sql } from "drizzle-orm"
import type { FastifyInstance } from "fastify"
import { type Db, onlyRow } from "../db/database"
import { rateLimitCounts as counts } from "../db/schema/sign-in"
import { Refusal } from "../http/refusals"
import type { KeyedHash } from "../secrets"
import { LIMITS, type LimitName } from "./limits"

export class TooManyTries extends Refusal {
  readonly retryAfterSeconds: number

  constructor(retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60)
    super(
      "rate_limited",
      minutes === 1
        ? phrase("Too many tries. Try again in a minute.")
        : phrase("Too many tries. Try again in {{count}} minutes.", { count: minutes }),
    )
    this.retryAfterSeconds = retryAfterSeconds
  }
}

export function sendRetryAfter(app: FastifyInstance): void {
  app.addHook("onError", async (_request, reply, error) => {
    if (error instanceof TooManyTries) reply.header("retry-after", error.retryAfterSeconds)
  })
}

export interface Limiter {
  /** Counts one try against a limit, and refuses it if that is one too many. */
  take(name: LimitName, ...who: string[]): Promise<void>
  giveBack(name: LimitName, ...who: string[]): Promise<void>
}

export const NO_LIMITS: Limiter = { take: async () => {}, giveBack: async () => {} }

const hasLapsed = lte(counts.resetsAt, sql`now()`)

/** Counts in the database, in one statement, so that a limit holds across servers and races. */
export function databaseLimiter(system: Db, keyedHash: KeyedHash): Limiter {
  return {
    async take(name, ...who) {
      const { tries, minutes } = LIMITS[name]
      const resetsAt = sql`now() + make_interval(mins => ${minutes})`
      const { used, secondsLeft } = onlyRow(
        await system
          .insert(counts)
          .values({ keyHash: keyedHash(name, ...who), used: 1, resetsAt })
          .onConflictDoUpdate({
            target: counts.keyHash,
            set: {
              used: sql`case when ${hasLapsed} then 1 else least(${counts.used}, ${tries}) + 1 end`,
              resetsAt: sql`case when ${hasLapsed} then ${resetsAt} else ${counts.resetsAt} end`,
            },
          })
          .returning({
            used: counts.used,
            secondsLeft: sql`extract(epoch from ${counts.resetsAt} - now())`.mapWith(Number),
          }),
      )
      if (used > tries) throw new TooManyTries(Math.min(Math.ceil(secondsLeft), minutes * 60))
    },

    async giveBack(name, ...who) {
      await system
        .update(counts)
        .set({ used: sql`${counts.used} - 1` })
        .where(and(eq(counts.keyHash, keyedHash(name, ...who)), gt(counts.used, 0)))
    },
  }
}

export async function sweepRateLimits(system: Db): Promise<void> {
  await system.delete(counts).where(hasLapsed)
}
