import { eq } from "drizzle-orm"
import { asSystem } from "../db/as-system"
import type { Db } from "../db/database"
import { mailOutbox } from "../db/schema/jobs"
import { staff } from "../db/schema/staff"
import { workers } from "../db/schema/workers"
import type { NamedCaller } from "../http/callers"
import { Refusal } from "../http/refusals"
import type { Services } from "../services"
import { invite, NO_INVITE_LINK } from "./invitation"
import type { WorkerRecord } from "./records"

export async function refuseTakenAddress(db: Db, email: string): Promise<void> {
  const [holder] = await db.select().from(workers).where(eq(workers.email, email))
  if (!holder) return
  throw new Refusal(
    "already_exists",
    holder.deactivatedAt
      ? `That address belongs to a deactivated worker, ${holder.id}. Reactivate them instead.`
      : "You have already invited that address.",
    holder.id,
  )
}

/** Ends every link and code sent to the old address. Whoever had been invited is invited again. */
export async function correctAddress(
  db: Db,
  caller: NamedCaller,
  services: Services,
  worker: WorkerRecord,
  email: string,
): Promise<void> {
  // Whoever could redirect the codes could sign as the worker.
  if (worker.invitationState === "signed_in") {
    throw new Refusal(
      "invalid",
      "A worker's address can't be changed once they have signed in. Invite the new one.",
    )
  }
  if (await db.$count(staff, eq(staff.email, email))) {
    throw new Refusal(
      "invalid",
      "That address is for someone on the staff. If they also work on site, invite them as a new worker.",
    )
  }
  await refuseTakenAddress(db, email)
  await db
    .update(workers)
    .set({ email, inviteTokenHash: NO_INVITE_LINK, invitedAt: null })
    .where(eq(workers.id, worker.id))
  await asSystem(db, caller, () => db.delete(mailOutbox).where(eq(mailOutbox.workerId, worker.id)))
  if (worker.active && worker.invitedAt) await invite(db, services, [{ ...worker, email }])
}
