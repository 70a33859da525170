import { DAY_MS, HOUR_MS } from "@cwc/domain"
import { and, eq, getTableColumns, gt, isNull, sql } from "drizzle-orm"
import { batched } from "../db/batched"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { adminKeys } from "../db/schema/companies"
import { rollCallLinks } from "../db/schema/sites"
import { workers, workerTokens } from "../db/schema/workers"
import type { Scope } from "../db/scope"
import { sha256Hex } from "../secrets"

export const TOKEN_IDLE_LIMIT_MS = 30 * DAY_MS

/** Who a bearer credential belongs to, which is also the scope that their queries run in. */
export type Caller = Exclude<Scope, { role: "system" }>
export type CallerRole = Caller["role"]

const tokensByHash = prepared((db) => {
  // One index look-up for each. The inner select hides the list's length, or each call is replanned.
  const asked = sql`unnest((select ${sql.placeholder("hashes")}::text[])) as asked_hash`
  const token = db
    .select(getTableColumns(workerTokens))
    .from(workerTokens)
    .innerJoin(workers, eq(workers.id, workerTokens.workerId))
    .where(and(eq(workerTokens.tokenHash, sql`asked_hash`), isNull(workers.deactivatedAt)))
    .limit(1)
    .as("token")
  const { tokenHash, companyId, workerId, lastUsedAt } = token
  return db
    .select({ tokenHash, companyId, workerId, lastUsedAt })
    .from(asked)
    .crossJoinLateral(token)
})

async function workerHolding(
  system: Db,
  token: typeof workerTokens.$inferSelect | undefined,
): Promise<Caller | undefined> {
  if (!token) return undefined
  const idleMs = Date.now() - Date.parse(token.lastUsedAt)
  if (idleMs > TOKEN_IDLE_LIMIT_MS) return undefined
  // Hourly is exact enough for a 30-day limit, and spares most requests a write.
  if (idleMs > HOUR_MS) {
    await system
      .update(workerTokens)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(workerTokens.tokenHash, token.tokenHash))
  }
  return { role: "worker", companyId: token.companyId, workerId: token.workerId }
}

async function findAdmin(system: Db, hash: string): Promise<Caller | undefined> {
  const [key] = await system.select().from(adminKeys).where(eq(adminKeys.keyHash, hash))
  return key && { role: "admin", companyId: key.companyId }
}

async function findWarden(system: Db, hash: string): Promise<Caller | undefined> {
  const [link] = await system
    .select()
    .from(rollCallLinks)
    .where(and(eq(rollCallLinks.secretHash, hash), gt(rollCallLinks.expiresAt, sql`now()`)))
  return link && { role: "warden", companyId: link.companyId, siteId: link.siteId }
}

export type FindCaller = (
  roles: readonly CallerRole[],
  authorization: string | undefined,
) => Promise<Caller | undefined>

/** Looks every credential up afresh, so that revoking one takes effect on the next request. */
export function callerFinder(system: Db, operatorKey: string): FindCaller {
  const operatorHash = sha256Hex(operatorKey)
  const findToken = batched(async (hashes) => {
    const tokens = await tokensByHash(system).execute({ hashes })
    return new Map(tokens.map((token) => [token.tokenHash, token]))
  })
  const finders: Record<CallerRole, (hash: string) => Promise<Caller | undefined>> = {
    worker: async (hash) => workerHolding(system, await findToken(hash)),
    admin: (hash) => findAdmin(system, hash),
    warden: (hash) => findWarden(system, hash),
    operator: async (hash) => (hash === operatorHash ? { role: "operator" } : undefined),
  }
  return async (roles, authorization) => {
    const bearer = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1]
    if (!bearer) return undefined
    const hash = sha256Hex(bearer)
    for (const role of roles) {
      const caller = await finders[role](hash)
      if (caller) return caller
    }
    return undefined
  }
}
