import { isDeepStrictEqual } from "node:util"
import { newWorkerSchema, pageSchema, STAFF_ROLES } from "@cwc/domain"
import { and, asc, count, eq, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import {
  newestFirst,
  oneRow,
  type PageQuery,
  pageQuerySchema,
  type PageWindow,
  toPage,
} from "../db/paging"
import { workers } from "../db/schema/workers"
import { found, Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { correctAddress } from "./address"
import { listedWorkers, workerFiltersSchema } from "./filters"
import { invitationState, invitationStateSchema, lockInvitations } from "./invitation"
import { lockWorker, readWorker, workerRecordSchema } from "./records"
import { readWorkersAs, workerViewSchema } from "./views"

/** The cursor holds the last worker's id and not their name, since it travels in a URL. */
async function byName(db: Db, query: PageQuery, filter: SQL | undefined): Promise<PageWindow> {
  const name = sql<string>`lower(${workers.fullName})`
  const window = { where: filter, orderBy: [asc(name), asc(workers.id)], limit: query.limit + 1 }
  if (!query.cursor) return window
  const [, id] = query.cursor
  const [last] = await db.select({ name }).from(workers).where(eq(workers.id, id))
  if (!last) throw new Refusal("invalid", "The list has changed. Start again from its first page.")
  return { ...window, where: and(filter, sql`(${name}, ${workers.id}) > (${last.name}, ${id})`) }
}

const listWorkers = defineRoute({
  method: "GET",
  url: "/admin/workers",
  callers: STAFF_ROLES,
  operationId: "listWorkers",
  summary: "The company's workers, or a site manager's crews",
  query: pageQuerySchema.extend({
    ...workerFiltersSchema.shape,
    order: z.enum(["newest", "name"]).default("newest"),
  }),
  response: pageSchema(workerViewSchema),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const filter = listedWorkers(caller, query)
      const window =
        query.order === "name"
          ? await byName(db, query, filter)
          : newestFirst(query, [workers.createdAt, workers.id], filter)
      const page = toPage(await readWorkersAs(db, caller, window), query, (row) => row.createdAt)
      await logAccess(
        db,
        caller,
        "profile.read",
        page.items.map(({ id }) => id),
      )
      return page
    }),
})

const countWorkers = defineRoute({
  method: "GET",
  url: "/admin/workers/counts",
  callers: ["owner", "site_manager"],
  operationId: "countWorkers",
  summary: "How many workers are in each invitation state, under the same filters as the list",
  query: workerFiltersSchema,
  response: z
    .object({ total: z.int(), byInvitationState: z.record(invitationStateSchema, z.int()) })
    .meta({ id: "WorkerCounts" }),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const rows = await db
        .select({ invitationState, workers: count() })
        .from(workers)
        .where(listedWorkers(caller, query))
        .groupBy(sql`1`)
      const byInvitationState = {
        not_invited: 0,
        mail_waiting: 0,
        mail_failed: 0,
        invited: 0,
        signed_in: 0,
      }
      for (const row of rows) byInvitationState[row.invitationState] = row.workers
      return { total: rows.reduce((sum, row) => sum + row.workers, 0), byInvitationState }
    }),
})

const showWorker = defineRoute({
  method: "GET",
  url: "/admin/workers/:id",
  callers: STAFF_ROLES,
  operationId: "getWorker",
  summary: "One worker",
  params: idParams,
  response: workerViewSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const worker = found(await readWorkersAs(db, caller, oneRow(eq(workers.id, params.id))))
      await logAccess(db, caller, "profile.read", [worker.id])
      return worker
    }),
})

const editWorker = defineRoute({
  method: "PATCH",
  url: "/admin/workers/:id",
  callers: ["owner"],
  operationId: "editWorker",
  summary: "Change a worker's details, or correct their address until they first sign in",
  params: idParams,
  body: newWorkerSchema.partial().extend({
    active: z.boolean().optional().describe("Changed by /deactivate and /reactivate only."),
  }),
  response: workerRecordSchema,
  handle: ({ caller, params: { id }, body: { email, active, ...changes }, transact, services }) =>
    transact(async (db) => {
      if (email) await lockInvitations(db, caller.companyId)
      const worker = await lockWorker(db, id)
      if (active !== undefined && active !== worker.active) {
        throw new Refusal("invalid", "Use /deactivate or /reactivate to change a worker's access.")
      }
      const edited = { ...worker, ...changes }
      const hasNewAddress = email && email !== worker.email
      const hasNewDetails = !isDeepStrictEqual(edited, worker)
      if (hasNewAddress) await correctAddress(db, caller, services, edited, email)
      if (hasNewDetails) await db.update(workers).set(changes).where(eq(workers.id, id))
      const action = hasNewAddress || hasNewDetails ? "profile.change" : "profile.read"
      await logAccess(db, caller, action, [id])
      return readWorker(db, id)
    }),
})

export const adminWorkerRoutes = [listWorkers, countWorkers, showWorker, editWorker]
