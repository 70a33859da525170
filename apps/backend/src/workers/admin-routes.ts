import {
  certificationTypeSchema,
  emailSchema,
  instantSchema,
  lineSchema,
  workerSchema,
} from "@cwc/domain"
import * as z from "zod"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { defineRoute } from "../http/route"
import { newSecret, sha256Hex } from "../secrets"
import { sendInvitation } from "./invitation"
import { readWorker } from "./records"

const adminWorkerSchema = workerSchema.extend({ active: z.boolean(), createdAt: instantSchema })

const workerDetailsSchema = z.object({
  fullName: lineSchema("the worker's name", 120),
  trade: lineSchema("the trade", 80),
  requiredCertTypes: z.array(certificationTypeSchema).max(30).optional(),
  phoneVerified: z.boolean().optional(),
})

const inviteWorker = defineRoute({
  method: "POST",
  url: "/admin/workers",
  callers: ["admin"],
  summary: "Add a worker and mail their invitation",
  body: workerDetailsSchema.extend({ email: emailSchema }),
  response: adminWorkerSchema.extend({ inviteUrl: z.string(), inviteMailed: z.boolean() }),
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

export const adminWorkerRoutes = [inviteWorker]
