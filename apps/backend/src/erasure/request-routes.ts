import { deletionRequestSchema, workerSchema } from "@cwc/domain"
import { and, eq, isNull, type SQL, sql } from "drizzle-orm"
import { logAccess } from "../access-log/log-access"
import { actedAt } from "../clock"
import { asSystem } from "../db/as-system"
import { lockRecord } from "../db/locks"
import { deletionRequests } from "../db/schema/workers"
import { defineRoute, idParams } from "../http/route"
import { ownerAddresses } from "../staff/owners"
import { languagesReadBy } from "../workers/languages-read"
import { lockWorker, readWorker, workerRecordSchema } from "../workers/records"
import { deletionCancelledMail, deletionRequestedMail } from "./mail"

const openRequestsOf = (workerId: string): SQL | undefined =>
  and(eq(deletionRequests.workerId, workerId), isNull(deletionRequests.cancelledAt))

const requestDeletion = defineRoute({
  method: "POST",
  url: "/me/deletion",
  callers: ["worker"],
  operationId: "requestDeletion",
  summary: "Ask the employer to delete my data; this stops further check-ins",
  body: deletionRequestSchema,
  response: workerSchema,
  handle({ caller, body: { clientId, requestedAt }, request, transact, services }) {
    // Corrected as a check-in's time is, since the two are compared.
    const askedAt = actedAt(requestedAt, request)
    return transact(async (db) => {
      await lockRecord(db, caller.workerId)
      const hadAsked = (await db.$count(deletionRequests, openRequestsOf(caller.workerId))) > 0
      await db
        .insert(deletionRequests)
        .values({ ...caller, clientId, requestedAt: askedAt })
        .onConflictDoNothing()
      const worker = await readWorker(db, caller.workerId)
      if (worker.deletionRequestedAt && !hadAsked) {
        for (const owner of await asSystem(db, caller, () =>
          ownerAddresses(db, caller.companyId),
        )) {
          await services.outbox.queue(db, deletionRequestedMail(worker, owner, services.publicUrl))
        }
      }
      return worker
    })
  },
})

const cancelDeletion = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/cancel-deletion",
  callers: ["owner"],
  operationId: "cancelDeletion",
  summary: "Cancel a worker's deletion request, so that they can check in again, and tell them",
  params: idParams,
  response: workerRecordSchema,
  handle: ({ caller, params: { id }, transact, services }) =>
    transact(async (db) => {
      const worker = await lockWorker(db, id)
      if (worker.deletionRequestedAt) {
        await db
          .update(deletionRequests)
          .set({ cancelledAt: sql`now()` })
          .where(openRequestsOf(id))
        await services.outbox.queue(
          db,
          deletionCancelledMail(worker, await languagesReadBy(db, id)),
        )
      }
      await logAccess(db, caller, worker.deletionRequestedAt ? "erasure.change" : "profile.read", [
        id,
      ])
      return readWorker(db, id)
    }),
})

export const deletionRequestRoutes = [requestDeletion, cancelDeletion]
