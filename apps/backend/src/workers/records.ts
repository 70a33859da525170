import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  KEEPABLE_RECORDS,
  type Translator,
  workerSchema,
} from "@cwc/domain"
import { and, eq, getTableColumns, isNull, max, min, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import { companies } from "../db/schema/companies"
import { deletionRequests, workers } from "../db/schema/workers"
import { found, Refusal } from "../http/refusals"
import { withCompliance } from "./compliance"
import { invitationStateSchema, readInvitationStates } from "./invitation"

export const keptSchema = z
  .object({
    records: z.array(z.enum(KEEPABLE_RECORDS)),
    reason: z.string(),
    until: calendarDateSchema.describe("The last day that they are kept."),
  })
  .meta({ id: "KeptRecords" })
export type Kept = z.infer<typeof keptSchema>

export const workerRecordSchema = workerSchema
  .extend({
    active: z.boolean(),
    createdAt: instantSchema,
    siteIds: z.array(idSchema).describe("The sites whose crews they are in."),
    invitationState: invitationStateSchema,
    invitedAt: instantSchema.nullable(),
    firstSignedInAt: instantSchema.nullable(),
    erasedAt: instantSchema.nullable(),
    kept: keptSchema.nullable().describe("What was kept when the rest of their data was erased."),
  })
  .meta({ id: "WorkerRecord" })
export type WorkerRecord = z.infer<typeof workerRecordSchema>

const theirRequests = eq(deletionRequests.workerId, workers.id)

/** For a query on `workers`: the deletion requests of that worker which still stand. */
export const openDeletionRequest = and(theirRequests, isNull(deletionRequests.cancelledAt))

/** For a query on `workers`: the sites whose crews they are in. */
export const crewSiteIds = sql<string[]>`to_json(array(select crew.site_id from site_workers crew
  where crew.worker_id = workers.id and crew.withdrawn_at is null order by crew.site_id))`

/** Workers as they and an owner see them. */
export async function readWorkers(
  db: Db,
  window: PageWindow,
  translator?: Translator,
): Promise<WorkerRecord[]> {
  const firstOpenRequest = db
    .select({ at: min(deletionRequests.requestedAt) })
    .from(deletionRequests)
    .where(openDeletionRequest)
  const lastCancellation = db
    .select({ at: max(deletionRequests.cancelledAt) })
    .from(deletionRequests)
    .where(theirRequests)
  const rows = await db
    .select({
      ...getTableColumns(workers),
      employerName: companies.name,
      siteIds: crewSiteIds,
      deletionRequestedAt: sql`(${firstOpenRequest})`.mapWith(deletionRequests.requestedAt),
      deletionCancelledAt: sql`(${lastCancellation})`.mapWith(deletionRequests.cancelledAt),
    })
    .from(workers)
    .innerJoin(companies, eq(companies.id, workers.companyId))
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const states = await readInvitationStates(
    db,
    rows.flatMap((row) => (row.firstSignedInAt ? [] : row.id)),
  )

  return (await withCompliance(db, rows, translator)).map((row) => {
    const { keptRecords: records, keptReason: reason, keptUntil: until } = row
    return {
      ...row,
      active: !row.deactivatedAt,
      invitationState: states.get(row.id) ?? "signed_in",
      deletionCancelledAt: row.deletionRequestedAt ? null : row.deletionCancelledAt,
      kept: records && reason && until ? { records, reason, until } : null,
    }
  })
}

export async function readWorker(
  db: Db,
  id: string,
  translator?: Translator,
): Promise<WorkerRecord> {
  return found(await readWorkers(db, oneRow(eq(workers.id, id)), translator))
}

/** Reads a worker in order to change them. Other changes wait, but their check-ins don't. */
export async function lockWorker(db: Db, id: string): Promise<WorkerRecord> {
  await db.select({ id: workers.id }).from(workers).where(eq(workers.id, id)).for("no key update")
  const worker = await readWorker(db, id)
  if (worker.erasedAt) {
    throw new Refusal("wrong_state", "This worker has been erased. Invite them as a new worker.")
  }
  return worker
}
