import { and, eq, gt, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { rollCallLinks } from "../db/schema/roll-call"
import type { NamedCaller } from "./callers"

export async function findWarden(system: Db, hash: string): Promise<NamedCaller | undefined> {
  const [link] = await system
    .select()
    .from(rollCallLinks)
    .where(and(eq(rollCallLinks.secretHash, hash), gt(rollCallLinks.expiresAt, sql`now()`)))
  if (!link) return undefined
  const { id, companyId, siteId } = link
  return { role: "warden", companyId, siteId, actor: { id, name: "Fire warden" } }
}
