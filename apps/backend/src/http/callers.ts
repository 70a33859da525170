import { and, eq, gt, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { adminKeys } from "../db/schema/companies"
import { rollCallLinks } from "../db/schema/sites"
import type { Scope } from "../db/scope"
import { sha256Hex } from "../secrets"
import { tokenHolderFinder } from "./worker-tokens"

/** Who a bearer credential belongs to, which is also the scope that their queries run in. */
export type Caller = Exclude<Scope, { role: "system" }>
export type CallerRole = Caller["role"]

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
  const finders: Record<CallerRole, (hash: string) => Promise<Caller | undefined>> = {
    worker: tokenHolderFinder(system),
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
