import { APP_NAME, INVITE_PATH, LANGUAGES, type Worker } from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { idArray, isAnyOf } from "../db/filters"
import { lockRecord } from "../db/locks"
import { workers } from "../db/schema/workers"
import { inLanguages } from "../mail/in-languages"
import type { OutgoingMail } from "../mail/outbox"
import { newSecret, sha256Hex } from "../secrets"
import type { Services } from "../services"

/** Few enough that writing them keeps no other request waiting. */
const MAILS_AT_ONCE = 20

/** Stands where an invite link's hash would. It is unique, and no link hashes to it. */
export const NO_INVITE_LINK = sql`gen_random_uuid()`

export const invitationStateSchema = z.enum([
  "not_invited",
  "mail_waiting",
  "mail_failed",
  "invited",
  "signed_in",
])
export type InvitationState = z.infer<typeof invitationStateSchema>

/** For a query on `workers`: how far each has got towards signing in. */
export const invitationState = sql<InvitationState>`case
  when workers.first_signed_in_at is not null then 'signed_in'
  when workers.invited_at is null then 'not_invited'
  else case (select mail.status from mail_outbox mail
      where mail.worker_id = workers.id and mail.kind = 'invitation'
      order by mail.queued_at desc limit 1)
    when 'waiting' then 'mail_waiting' when 'failed' then 'mail_failed' else 'invited' end
  end`

/** Asks nothing for no ids, since a worker reading their own record may not read the outbox. */
export async function readInvitationStates(
  db: Db,
  ids: string[],
): Promise<Map<string, InvitationState>> {
  if (ids.length === 0) return new Map()
  const rows = await db
    .select({ id: workers.id, invitationState })
    .from(workers)
    .where(isAnyOf(workers.id, ids))
  return new Map(rows.map((row) => [row.id, row.invitationState]))
}

type Invitee = Pick<Worker, "id" | "companyId" | "email" | "fullName" | "employerName">

export interface Invitation {
  inviteUrl: string
  mailId: string
}

function invitationMail(worker: Invitee, inviteUrl: string): OutgoingMail {
  const { fullName: name, employerName: employer } = worker
  return {
    kind: "invitation",
    companyId: worker.companyId,
    workerId: worker.id,
    to: worker.email,
    ...inLanguages(LANGUAGES, ({ t }) => ({
      subject: t("{{employer}} has invited you to {{app}}", { employer, app: APP_NAME }),
      paragraphs: [
        t("Hello {{name}},", { name }),
        t(
          "{{employer}} uses {{app}} for site check-in and the fire roll call. Open this link on your phone to sign in:",
          { employer, app: APP_NAME },
        ),
        inviteUrl,
        t("Or open the app and enter this e-mail address."),
      ],
    })),
  }
}

/** Mails each worker a new link, which ends their earlier one. */
export async function invite(
  db: Db,
  { publicUrl, outbox }: Services,
  invitees: readonly Invitee[],
): Promise<Invitation[]> {
  const invitations: Invitation[] = []
  const hashes: string[] = []
  for (let from = 0; from < invitees.length; from += MAILS_AT_ONCE) {
    const links = invitees.slice(from, from + MAILS_AT_ONCE).map((worker) => {
      const token = newSecret()
      return { worker, hash: sha256Hex(token), inviteUrl: `${publicUrl}/${INVITE_PATH}/${token}` }
    })
    const mails = links.map(({ worker, inviteUrl }) => invitationMail(worker, inviteUrl))
    const mailIds = await outbox.queueAll(db, mails)
    invitations.push(
      ...links.map(({ inviteUrl }, at) => ({ inviteUrl, mailId: String(mailIds[at]) })),
    )
    hashes.push(...links.map(({ hash }) => hash))
  }
  // Last, because a roll call that lists these workers has to wait for this lock.
  const ids = idArray(invitees.map(({ id }) => id))
  await db
    .update(workers)
    .set({ inviteTokenHash: sql`link.hash`, invitedAt: sql`now()` })
    .from(sql`unnest(${ids}, ${sql.param(hashes)}::text[]) as link (worker_id, hash)`)
    .where(eq(workers.id, sql`link.worker_id`))
  return invitations
}

/** Runs a company's re-invitations one at a time, so that a worker's newest mail holds the live link. */
export function lockInvitations(db: Db, companyId: string): Promise<void> {
  return lockRecord(db, companyId)
}
