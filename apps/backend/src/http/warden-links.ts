import { MINUTE_MS, UNLABELLED_WARDEN } from "@cwc/domain"
import { and, eq, gt, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { rollCallLinks } from "../db/schema/roll-call"
import { writeAside } from "../db/write-aside"
import type { NamedCaller } from "./callers"
import { found } from "./refusals"

export type Warden = NamedCaller & { role: "warden" }

export async function findWarden(system: Db, hash: string): Promise<Warden | undefined> {
  const [link] = await system
    .select()
    .from(rollCallLinks)
    .where(and(eq(rollCallLinks.secretHash, hash), gt(rollCallLinks.expiresAt, sql`now()`)))
  if (!link) return undefined
  const { id, companyId, siteId, label, issuedBy, lastOpenedAt } = link
  const now = Date.now()
  // An open page asks every second, which is too often to write.
  if (!lastOpenedAt || now - Date.parse(lastOpenedAt) > MINUTE_MS) {
    const opened = { lastOpenedAt: isoTime(now) }
    // If it fails, the next request tries again.
    await writeAside(
      () => system.update(rollCallLinks).set(opened).where(eq(rollCallLinks.id, id)).execute(),
      () => {},
    )
  }
  return {
    role: "warden",
    companyId,
    siteId,
    actor: { id, name: label ?? UNLABELLED_WARDEN, issuedBy },
  }
}

export async function readOwnLink(
  db: Db,
  { actor }: Warden,
): Promise<typeof rollCallLinks.$inferSelect> {
  return found(await db.select().from(rollCallLinks).where(eq(rollCallLinks.id, actor.id)))
}
