import { DAY_MS, HOUR_MS } from "@cwc/domain"
import { and, eq, gt, isNull, sql } from "drizzle-orm"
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

const workerByToken = prepared((db) =>
  db
    .select({
      companyId: workerTokens.companyId,
      workerId: workerTokens.workerId,
      lastUsedAt: workerTokens.lastUsedAt,
    })
    .from(workerTokens)
    .innerJoin(workers, eq(workers.id, workerTokens.workerId))
    .where(and(eq(workerTokens.tokenHash, sql.placeholder("hash")), isNull(workers.deactivatedAt))),
)

async function findWorker(system: Db, hash: string): Promise<Caller | undefined> {
  const [token] = await workerByToken(system).execute({ hash })
  if (!token) return undefined
  const idleMs = Date.now() - Date.parse(token.lastUsedAt)
  if (idleMs > TOKEN_IDLE_LIMIT_MS) return undefined
  // Hourly is exact enough for a 30-day limit, and spares most requests a write.
  if (idleMs > HOUR_MS) {
    await system
      .update(workerTokens)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(workerTokens.tokenHash, hash))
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
  const finders: Record<CallerRole, typeof findWorker> = {
    worker: findWorker,
    admin: findAdmin,
    warden: findWarden,
    operator: async (_, hash) => (hash === operatorHash ? { role: "operator" } : undefined),
  }
  return async (roles, authorization) => {
    const bearer = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1]
    if (!bearer) return undefined
    const hash = sha256Hex(bearer)
    for (const role of roles) {
      const caller = await finders[role](system, hash)
      if (caller) return caller
    }
    return undefined
  }
}
