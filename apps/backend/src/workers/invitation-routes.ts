import { idSchema, newWorkerSchema } from "@cwc/domain"
import { and, eq, getTableColumns, inArray, isNull } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import { type Db, onlyRow } from "../db/database"
import { isAnyOf } from "../db/filters"
import { companies } from "../db/schema/companies"
import { workers } from "../db/schema/workers"
import type { NamedCaller } from "../http/callers"
import { Provisional } from "../http/provisional"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute, idParams } from "../http/route"
import type { Services } from "../services"
import { refuseTakenAddress } from "./address"
import {
  type Invitation,
  invitationState,
  invite,
  lockInvitations,
  NO_INVITE_LINK,
} from "./invitation"
import { lockWorker, readWorker, type WorkerRecord, workerRecordSchema } from "./records"

const MOST_AT_ONCE = 10_000

const invitedWorkerSchema = workerRecordSchema
  .extend({
    inviteUrl: z.string(),
    inviteMailed: z
      .boolean()
      .describe("Whether the mail server took it within 3 seconds. If not, see invitationState."),
  })
  .meta({ id: "InvitedWorker" })

async function inviteOne(
  db: Db,
  caller: NamedCaller,
  services: Services,
  id: string,
): Promise<WorkerRecord & Invitation> {
  const worker = await lockWorker(db, id)
  if (!worker.active) throw new Refusal("wrong_state", "Reactivate this worker first.")
  const invitation = onlyRow(await invite(db, services, [worker]))
  await logAccess(db, caller, "profile.change", [id])
  return { ...(await readWorker(db, id)), ...invitation }
}

function afterFirstTry(
  { outbox }: Services,
  worker: WorkerRecord & Invitation,
): Provisional<z.infer<typeof invitedWorkerSchema>> {
  const unsent = { ...worker, inviteMailed: false }
  return new Provisional(unsent, async () => {
    if ((await outbox.firstTry(worker.mailId)) !== "sent") return unsent
    return {
      ...worker,
      inviteMailed: true,
      invitationState: worker.firstSignedInAt ? "signed_in" : "invited",
    }
  })
}

const inviteWorker = defineRoute({
  method: "POST",
  url: "/admin/workers",
  callers: ["owner"],
  operationId: "inviteWorker",
  summary: "Add a worker and mail their invitation",
  body: newWorkerSchema,
  response: invitedWorkerSchema,
  async handle({ caller, body, transact, services }) {
    const invited = await transact(async (db) => {
      const added = await db
        .insert(workers)
        .values({ ...body, companyId: caller.companyId, inviteTokenHash: NO_INVITE_LINK })
        .onConflictDoNothing()
        .returning({ id: workers.id })
      if (added.length === 0) await refuseTakenAddress(db, body.email)
      return inviteOne(db, caller, services, onlyRow(added).id)
    })
    return afterFirstTry(services, invited)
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
  async handle({ caller, params, transact, services }) {
    const invited = await transact(async (db) => {
      await lockInvitations(db, caller.companyId)
      return inviteOne(db, caller, services, params.id)
    })
    return afterFirstTry(services, invited)
  },
})

const inviteWorkers = defineRoute({
  method: "POST",
  url: "/admin/workers/invitations",
  callers: ["owner"],
  operationId: "inviteWorkers",
  summary: "Invite those of these workers who have had no invitation, or whose mail failed",
  body: z.object({ workerIds: z.array(idSchema).max(MOST_AT_ONCE) }),
  bodyLimit: 512 * 1024,
  response: z.object({ invited: z.int(), skipped: z.int() }),
  handle: ({ caller, body: { workerIds }, transact, services }) =>
    transact(async (db) => {
      await lockInvitations(db, caller.companyId)
      await requireIds(db, "worker", workers.id, workerIds)
      const invitees = await db
        .select({ ...getTableColumns(workers), employerName: companies.name })
        .from(workers)
        .innerJoin(companies, eq(companies.id, workers.companyId))
        .where(
          and(
            isAnyOf(workers.id, workerIds),
            isNull(workers.deactivatedAt),
            inArray(invitationState, ["not_invited", "mail_failed"]),
          ),
        )
      await invite(db, services, invitees)
      await logAccess(
        db,
        caller,
        "profile.change",
        invitees.map(({ id }) => id),
      )
      return { invited: invitees.length, skipped: new Set(workerIds).size - invitees.length }
    }),
})

export const invitationRoutes = [inviteWorker, resendInvitation, inviteWorkers]
