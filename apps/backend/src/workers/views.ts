import type { StaffRole } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type * as z from "zod"
import type { Db } from "../db/database"
import type { PageWindow } from "../db/paging"
import { workers } from "../db/schema/workers"
import type { Caller } from "../http/callers"
import { withCompliance } from "./compliance"
import { invitationState } from "./invitation"
import { crewSiteIds, readWorkers, workerRecordSchema } from "./records"

export type StaffCaller = Caller & { role: StaffRole }

// Without its default, which would otherwise be sent to every role.
const deletionCancelledAt = workerRecordSchema.shape.deletionCancelledAt.unwrap()

export const workerViewSchema = workerRecordSchema
  .extend({ deletionCancelledAt })
  .partial()
  .required({ id: true, fullName: true, trade: true, active: true, createdAt: true })
  .meta({
    id: "WorkerView",
    description:
      "An owner gets every field, and payroll only the required ones. For their own crews, a site manager also gets siteIds, requiredCertTypes, compliance and invitationState.",
  })
type WorkerView = z.infer<typeof workerViewSchema>

const { id, fullName, trade, createdAt, requiredCertTypes, deactivatedAt } = workers
const nameColumns = {
  id,
  fullName,
  trade,
  createdAt,
  active: sql<boolean>`${deactivatedAt} is null`,
}

function readNames(db: Db, window: PageWindow): Promise<WorkerView[]> {
  return db
    .select(nameColumns)
    .from(workers)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
}

/** Someone who has left the manager's crews is only a name on past visits. */
async function readCrews(
  db: Db,
  managed: readonly string[],
  window: PageWindow,
): Promise<WorkerView[]> {
  const rows = await db
    .select({ id, name: nameColumns, requiredCertTypes, siteIds: crewSiteIds, invitationState })
    .from(workers)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return (await withCompliance(db, rows)).map(({ name, ...standing }) => {
    const siteIds = standing.siteIds.filter((siteId) => managed.includes(siteId))
    return siteIds.length > 0 ? { ...name, ...standing, siteIds } : name
  })
}

/** As much of each worker as the caller's role needs. */
export function readWorkersAs(
  db: Db,
  caller: StaffCaller,
  window: PageWindow,
): Promise<WorkerView[]> {
  if (caller.role === "site_manager") return readCrews(db, caller.siteIds, window)
  return caller.role === "owner" ? readWorkers(db, window) : readNames(db, window)
}
