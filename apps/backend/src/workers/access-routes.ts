import { and, eq, isNull, sql } from "drizzle-orm"
import { logAccess } from "../access-log/log-access"
import { workers, workerTokens } from "../db/schema/workers"
import { defineRoute, idParams } from "../http/route"
import { lockWorker, readWorker, workerRecordSchema } from "./records"

const deactivateWorker = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/deactivate",
  callers: ["owner"],
  operationId: "deactivateWorker",
  summary: "End a worker's access on every device, and keep their records",
  params: idParams,
  response: workerRecordSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const { active } = await lockWorker(db, params.id)
      await db
        .update(workers)
        .set({ deactivatedAt: sql`now()` })
        .where(and(eq(workers.id, params.id), isNull(workers.deactivatedAt)))
      await db.delete(workerTokens).where(eq(workerTokens.workerId, params.id))
      await logAccess(db, caller, active ? "profile.change" : "profile.read", [params.id])
      return readWorker(db, params.id)
    }),
})

const reactivateWorker = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/reactivate",
  callers: ["owner"],
  operationId: "reactivateWorker",
  summary: "Let a deactivated worker sign in again",
  params: idParams,
  response: workerRecordSchema,
  handle: ({ caller, params, transact }) =>
    transact(async (db) => {
      const { active } = await lockWorker(db, params.id)
      await db.update(workers).set({ deactivatedAt: null }).where(eq(workers.id, params.id))
      await logAccess(db, caller, active ? "profile.read" : "profile.change", [params.id])
      return readWorker(db, params.id)
    }),
})

export const workerAccessRoutes = [deactivateWorker, reactivateWorker]
