import {
  DAY_MS,
  LINK_EXPIRED,
  LINK_OVERRUN_MS,
  mergeMarks,
  MINUTE_MS,
  outlastsLink,
  UNLABELLED_WARDEN,
} from "@cwc/domain"
import { and, eq, gt } from "drizzle-orm"
import { isoTime } from "../clock"
import type { Db } from "../db/database"
import { rollCallLinks, rollCallMarks } from "../db/schema/roll-call"
import { writeAside } from "../db/write-aside"
import type { NamedCaller } from "./callers"
import { found, Refusal } from "./refusals"

export type Warden = NamedCaller & { role: "warden" }
type Link = typeof rollCallLinks.$inferSelect

async function hasRollCallToFinish(system: Db, link: Link, now: number): Promise<boolean> {
  const { id, siteId, startClientId: startId, at, by, content, position } = rollCallMarks
  const marks = await system
    .select({ id, startId, at, by, content })
    .from(rollCallMarks)
    .where(and(eq(siteId, link.siteId), gt(at, isoTime(now - DAY_MS))))
    .orderBy(position)
  return mergeMarks(marks).some((rollCall) => outlastsLink(rollCall, link.expiresAt, now))
}

export async function findWarden(system: Db, hash: string): Promise<Warden | undefined> {
  const now = Date.now()
  const [link] = await system
    .select()
    .from(rollCallLinks)
    .where(
      and(
        eq(rollCallLinks.secretHash, hash),
        gt(rollCallLinks.expiresAt, isoTime(now - LINK_OVERRUN_MS)),
      ),
    )
  if (!link) return undefined
  const { id, companyId, siteId, label, issuedBy, lastOpenedAt, expiresAt } = link
  if (now >= Date.parse(expiresAt) && !(await hasRollCallToFinish(system, link, now)))
    throw new Refusal("unauthorized", LINK_EXPIRED)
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

export async function readOwnLink(db: Db, { actor }: Warden): Promise<Link> {
  return found(await db.select().from(rollCallLinks).where(eq(rollCallLinks.id, actor.id)))
}
