import type { SiteSummary, StaffRole } from "@cwc/domain"
import { and, count, eq, gt, isNull, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { rollCallLinks, visitors } from "../db/schema/roll-call"
import { sites } from "../db/schema/sites"
import { awaitingReview, isOpen, isOverdueNow } from "./record-filters"

type Counts = Pick<SiteSummary, "onSite" | "overdue" | "flagged">

/** Every site that the caller can see, by name, with how many visits are open or need attention. */
export async function readSiteSummaries(db: Db, role: StaffRole): Promise<SiteSummary[]> {
  const rows = await db
    .select({
      id: sites.id,
      name: sites.name,
      active: sql<boolean>`${sites.deactivatedAt} is null`,
      ...(role !== "payroll" && {
        visitors: db.$count(visitors, and(eq(visitors.siteId, sites.id), isNull(visitors.leftAt))),
        wardenLinks: db.$count(
          rollCallLinks,
          and(eq(rollCallLinks.siteId, sites.id), gt(rollCallLinks.expiresAt, sql`now()`)),
        ),
      }),
    })
    .from(sites)
    .orderBy(sites.name, sites.id)
  const summaries = new Map(
    rows.map((site) => [site.id, { ...site, onSite: 0, overdue: 0, flagged: 0 }]),
  )

  async function tally(field: keyof Counts, where: SQL | undefined): Promise<void> {
    const counts = await db
      .select({ siteId: attendance.siteId, visits: count() })
      .from(attendance)
      .where(where)
      .groupBy(attendance.siteId)
    for (const { siteId, visits } of counts) {
      const summary = summaries.get(siteId)
      if (summary) summary[field] += visits
    }
  }
  await tally("onSite", isOpen)
  await tally("overdue", isOverdueNow())
  for (const kind of awaitingReview(role)) await tally("flagged", kind)
  return [...summaries.values()]
}
