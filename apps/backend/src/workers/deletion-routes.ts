import { deletionRequestSchema, idSchema, workerSchema } from "@cwc/domain"
import { and, eq, isNull, sql } from "drizzle-orm"
import * as z from "zod"
import { actedAt } from "../clock"
import { attendance } from "../db/schema/attendance"
import { deletionRequests, workers } from "../db/schema/workers"
import { found, Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { readWorker, workerRecordSchema } from "./records"

const requestDeletion = defineRoute({
  method: "POST",
  url: "/me/deletion",
  callers: ["worker"],
  operationId: "requestDeletion",
  summary: "Ask the employer to delete my data; this stops further check-ins",
  body: deletionRequestSchema,
  response: workerSchema,
  handle({ caller, body: { clientId, requestedAt }, request, transact }) {
    // Corrected as a check-in's time is, since the two are compared.
    const askedAt = actedAt(requestedAt, request)
    return transact(async (db) => {
      await db
        .insert(deletionRequests)
        .values({ ...caller, clientId, requestedAt: askedAt })
        .onConflictDoNothing()
      return readWorker(db, caller.workerId)
    })
  },
})

const cancelDeletion = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/cancel-deletion",
  callers: ["owner"],
  operationId: "cancelDeletion",
  summary: "Cancel a worker's deletion request, so that they can check in again",
  params: idParams,
  response: workerRecordSchema,
  handle: ({ params, transact }) =>
    transact(async (db) => {
      await db
        .update(deletionRequests)
        .set({ cancelledAt: sql`now()` })
        .where(and(eq(deletionRequests.workerId, params.id), isNull(deletionRequests.cancelledAt)))
      return readWorker(db, params.id)
    }),
})

const eraseWorker = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/erase",
  callers: ["owner"],
  operationId: "eraseWorker",
  summary: "Remove a worker with every record and file of theirs. This can't be undone",
  params: idParams,
  response: z.object({ id: idSchema, erased: z.literal(true) }),
  handle: ({ params: { id }, transact }) =>
    transact(async (db) => {
      // The lock waits for a check-in that is being written, so the next query sees it.
      found(
        await db.select({ id: workers.id }).from(workers).where(eq(workers.id, id)).for("update"),
      )
      const onSite = and(eq(attendance.workerId, id), isNull(attendance.checkOutAt))
      if (await db.$count(attendance, onSite)) {
        throw new Refusal(
          "wrong_state",
          "This worker is on a fire roll call. Check them out first.",
        )
      }
      await db.delete(workers).where(eq(workers.id, id))
      return { id, erased: true as const }
    }),
})

export const deletionRoutes = [requestDeletion, cancelDeletion, eraseWorker]
