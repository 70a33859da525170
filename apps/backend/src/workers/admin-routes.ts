import {
  certificationTypeSchema,
  emailSchema,
  inviteeEmailSchema,
  lineSchema,
  pageSchema,
} from "@cwc/domain"
import { eq, exists, notExists } from "drizzle-orm"
import * as z from "zod"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { deletionRequests, workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { newSecret, sha256Hex } from "../secrets"
import { sendInvitation } from "./invitation"
import { openDeletionRequest, readWorker, readWorkers, workerRecordSchema } from "./records"

const workerDetailsSchema = z.object({
  fullName: lineSchema("the worker's name", 120),
  trade: lineSchema("the trade", 80),
  requiredCertTypes: z.array(certificationTypeSchema).max(30).optional(),
  phoneVerified: z.boolean().optional(),
})

const invitedWorkerSchema = workerRecordSchema.extend({
  inviteUrl: z.string(),
  inviteMailed: z.boolean(),
})

const inviteWorker = defineRoute({
  method: "POST",
  url: "/admin/workers",
  callers: ["owner"],
  operationId: "inviteWorker",
  summary: "Add a worker and mail their invitation",
  body: workerDetailsSchema.extend({ email: inviteeEmailSchema }),
  response: invitedWorkerSchema,
  async handle({ caller, body, transact, services, request }) {
    const inviteToken = newSecret()
    const worker = await transact(async (db) => {
      const [added] = await db
        .insert(workers)
        .values({ ...body, companyId: caller.companyId, inviteTokenHash: sha256Hex(inviteToken) })
        .onConflictDoNothing()
        .returning({ id: workers.id })
      if (!added) throw new Refusal("already_exists", "You have already invited that address.")
      return readWorker(db, added.id)
    })
    return { ...worker, ...(await sendInvitation(worker, inviteToken, services, request.log)) }
  },
})

const resendInvitation = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/resend-invitation",
  callers: ["owner"],
  operationId: "resendInvitation",
  summary: "Mail a new invite link; the earlier link stops working",
  params: idParams,
  response: invitedWorkerSchema,
  async handle({ params, transact, services, request }) {
    const inviteToken = newSecret()
    const worker = await transact(async (db) => {
      const invited = await readWorker(db, params.id)
      if (!invited.active) throw new Refusal("wrong_state", "Reactivate this worker first.")
      await db
        .update(workers)
        .set({ inviteTokenHash: sha256Hex(inviteToken) })
        .where(eq(workers.id, params.id))
      return invited
    })
    return { ...worker, ...(await sendInvitation(worker, inviteToken, services, request.log)) }
  },
})

const listWorkers = defineRoute({
  method: "GET",
  url: "/admin/workers",
  callers: ["owner"],
  operationId: "listWorkers",
  summary: "The company's workers, newest first",
  query: pageQuerySchema.extend({
    deletionRequested: z
      .stringbool("Give true or false.")
      .optional()
      .describe("true lists only those with a deletion request pending."),
  }),
  response: pageSchema(workerRecordSchema),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const requests = db.select().from(deletionRequests).where(openDeletionRequest)
      const byRequest = query.deletionRequested ? exists(requests) : notExists(requests)
      const window = newestFirst(
        query,
        [workers.createdAt, workers.id],
        eq(workers.companyId, caller.companyId),
        query.deletionRequested === undefined ? undefined : byRequest,
      )
      return toPage(await readWorkers(db, window), query, (worker) => worker.createdAt)
    }),
})

const showWorker = defineRoute({
  method: "GET",
  url: "/admin/workers/:id",
  callers: ["owner"],
  operationId: "getWorker",
  summary: "One worker",
  params: idParams,
  response: workerRecordSchema,
  handle: ({ params, transact }) => transact((db) => readWorker(db, params.id)),
})

const editWorker = defineRoute({
  method: "PATCH",
  url: "/admin/workers/:id",
  callers: ["owner"],
  operationId: "editWorker",
  summary: "Change a worker's details",
  params: idParams,
  body: workerDetailsSchema.partial().extend({
    email: emailSchema.optional().describe("Can't be changed: sign-in codes go to it."),
    active: z.boolean().optional().describe("Changed by /deactivate and /reactivate only."),
  }),
  response: workerRecordSchema,
  handle: ({ params, body: { email, active, ...changes }, transact }) =>
    transact(async (db) => {
      const worker = await readWorker(db, params.id)
      // An admin who could redirect the codes could sign as the worker.
      if (email && email !== worker.email) {
        throw new Refusal("invalid", "A worker's address can't be changed. Invite the new one.")
      }
      if (active !== undefined && active !== worker.active) {
        throw new Refusal("invalid", "Use /deactivate or /reactivate to change a worker's access.")
      }
      if (Object.keys(changes).length === 0) return worker
      await db.update(workers).set(changes).where(eq(workers.id, params.id))
      return readWorker(db, params.id)
    }),
})

export const adminWorkerRoutes = [
  inviteWorker,
  resendInvitation,
  listWorkers,
  showWorker,
  editWorker,
]
