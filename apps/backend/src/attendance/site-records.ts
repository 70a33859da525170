import { isOverdue, type SiteRecord, type StaffRole } from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { jsonRow } from "../db/json-rows"
import { oneRow, type PageWindow } from "../db/paging"
import { attendance } from "../db/schema/attendance"
import { workers } from "../db/schema/workers"
import { found } from "../http/refusals"
import { correctionsColumn } from "./corrections"
import { declarationIdColumn, flagsOf, stateOf } from "./records"

const timesAndFlags = jsonRow({
  id: attendance.id,
  clientId: attendance.clientId,
  workerId: attendance.workerId,
  siteId: attendance.siteId,
  siteName: attendance.siteName,
  startedAt: attendance.startedAt,
  endedAt: attendance.endedAt,
  enteredAt: attendance.enteredAt,
  checkInAt: attendance.checkInAt,
  checkInSource: attendance.checkInSource,
  checkInBy: attendance.checkInBy,
  checkOutAt: attendance.checkOutAt,
  checkOutSource: attendance.checkOutSource,
  checkOutBy: attendance.checkOutBy,
  checkOutMethod: attendance.checkOutMethod,
  reviewFlags: attendance.reviewFlags,
  reviewedAt: attendance.reviewedAt,
  reviewedBy: attendance.reviewedBy,
  syncedAt: attendance.syncedAt,
  corrections: correctionsColumn,
})

const positionsAndDeclaration = jsonRow({
  checkInLat: attendance.checkInLat,
  checkInLng: attendance.checkInLng,
  checkInAccuracyM: attendance.checkInAccuracyM,
  checkOutLat: attendance.checkOutLat,
  checkOutLng: attendance.checkOutLng,
  declarationId: declarationIdColumn,
})

/** Visits as the office reads them. Payroll gets no positions and nothing of the declaration. */
export async function readSiteRecords(
  db: Db,
  role: StaffRole,
  window: PageWindow,
): Promise<SiteRecord[]> {
  const rows = await db
    .select({
      visit: timesAndFlags,
      detail: role === "payroll" ? sql<null>`null` : positionsAndDeclaration,
    })
    .from(attendance)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  // Not a join, which would have the planner sort every visit in place of walking one index.
  const people = await db
    .select({ id: workers.id, fullName: workers.fullName, trade: workers.trade })
    .from(workers)
    .where(
      isAnyOf(
        workers.id,
        rows.map(({ visit }) => visit.workerId),
      ),
    )
  const peopleById = new Map(people.map(({ id, ...person }) => [id, person]))

  const now = Date.now()
  return rows.flatMap(({ visit, detail }) => {
    const person = peopleById.get(visit.workerId)
    // Erased between the two queries.
    if (!person) return []
    return {
      state: stateOf(visit.endedAt),
      overdue: !visit.endedAt && isOverdue(visit.startedAt, now),
      ...person,
      ...visit,
      ...detail,
      // Where the gate saw them before their phone did, the start is the gate's.
      checkInSource: visit.enteredAt === visit.startedAt ? "entered" : visit.checkInSource,
      reviewFlags: detail ? flagsOf(visit.reviewFlags, detail.declarationId) : visit.reviewFlags,
    }
  })
}

export async function readSiteRecord(db: Db, role: StaffRole, id: string): Promise<SiteRecord> {
  return found(await readSiteRecords(db, role, oneRow(eq(attendance.id, id))))
}
