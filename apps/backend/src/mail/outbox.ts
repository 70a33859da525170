import { randomUUID } from "node:crypto"
import { EventEmitter, once } from "node:events"
import { DAY_MS, SECOND_MS } from "@cwc/domain"
import { eq, ne, type SQL, sql } from "drizzle-orm"
import type { FastifyBaseLogger } from "fastify"
import { type Db, onlyRow } from "../db/database"
import type { MailKind } from "../db/mail-states"
import { mailOutbox } from "../db/schema/jobs"
import { afterCommit } from "../db/transactions"
import type { JobRunner, Queue } from "../jobs/runner"
import { loggableError } from "../logging"
import { createSealer } from "../sealing"
import {
  type ClaimedMail,
  claimMail,
  dropIfReplaced,
  keepingClaim,
  type MailProgress,
  progressOf,
  recordFailure,
  recordSent,
} from "./delivery"
import { failureOf, type MailFailure } from "./failures"
import { MAIL_CONNECTIONS, type Mail, type Mailer } from "./mailer"

const GIVE_UP_AFTER_MS = 3 * DAY_MS
const FIRST_TRY_WAIT_MS = 3 * SECOND_MS

export interface OutgoingMail extends Mail {
  kind: MailKind
  companyId: string
  /** The worker that it is to or about. Erasing them removes it, sent or not. */
  workerId?: string
  giveUpAfterMs?: number
}

export interface Outbox {
  /** Stores mail in the caller's transaction, to be sent once that commits. Gives its id. */
  queue(db: Db, mail: OutgoingMail): Promise<string>
  /** The same for several, in one statement. */
  queueAll(db: Db, mails: readonly OutgoingMail[]): Promise<string[]>
  /** Waits up to three seconds to learn how the first try went. Call it after the commit. */
  firstTry(mailId: string): Promise<MailProgress>
  /** Waits until every mail that is due has been tried. */
  drain(): Promise<void>
}

interface OutboxOptions {
  jobs: JobRunner
  system: Db
  mailer: Mailer
  secret: string
  log: FastifyBaseLogger
}

export function startOutbox({ jobs, system, mailer, secret, log }: OutboxOptions): Outbox {
  // Waiting mail holds codes and invite links.
  const sealer = createSealer<Mail>(secret, "mail")
  const tries = new EventEmitter().setMaxListeners(0)

  async function send(claimed: ClaimedMail): Promise<MailFailure | undefined> {
    if (claimed.expired) return { cause: claimed.cause ?? "expired", final: true }
    const mail = claimed.sealedMail && (await sealer.open(claimed.sealedMail))
    if (!mail) return { cause: "secret_changed", final: true }
    try {
      await keepingClaim(system, claimed, mailer.send(mail))
      return undefined
    } catch (error) {
      log.error({ failure: loggableError(error), jobId: claimed.id }, "mail not sent")
      return failureOf(error)
    }
  }

  async function run(claimed: ClaimedMail): Promise<void> {
    if (await dropIfReplaced(system, claimed)) return
    const failure = await send(claimed)
    await (failure ? recordFailure(system, claimed, failure) : recordSent(system, claimed))
    tries.emit(claimed.id)
  }

  const addQueue = (kinds: SQL, concurrency: number): Queue =>
    jobs.addQueue({ name: "mail", concurrency, claim: () => claimMail(system, kinds), run })
  // Other mail never has every connection, so a code doesn't wait behind it.
  const codes = addQueue(eq(mailOutbox.kind, "sign_in_code"), MAIL_CONNECTIONS)
  const others = addQueue(ne(mailOutbox.kind, "sign_in_code"), MAIL_CONNECTIONS - 1)

  async function toRow(mail: OutgoingMail): Promise<{ id: string } & Record<string, unknown>> {
    const { to, subject, text, kind, companyId, workerId, giveUpAfterMs = GIVE_UP_AFTER_MS } = mail
    return {
      // Made here because most roles may not read the row back.
      id: randomUUID(),
      kind,
      companyId,
      workerId,
      recipient: kind === "erasure_notice" ? null : to,
      sealed: await sealer.seal({ to, subject, text }),
      giveUpAfterMs,
    }
  }

  async function queueAll(db: Db, mails: readonly OutgoingMail[]): Promise<string[]> {
    const rows = await Promise.all(mails.map(toRow))
    await db.execute(sql`
      insert into ${mailOutbox} (id, kind, company_id, worker_id, recipient, sealed_mail, expires_at)
      select id, kind, "companyId", "workerId", recipient, sealed, now() + "giveUpAfterMs" * interval '1 ms'
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as mail (id uuid, kind text,
        "companyId" uuid, "workerId" uuid, recipient text, sealed text, "giveUpAfterMs" float8)`)
    for (const queue of new Set(
      mails.map(({ kind }) => (kind === "sign_in_code" ? codes : others)),
    )) {
      afterCommit(db, () => queue.wake())
    }
    return rows.map(({ id }) => id)
  }

  return {
    queueAll,
    queue: async (db, mail) => onlyRow(await queueAll(db, [mail])),

    async firstTry(mailId) {
      const signal = AbortSignal.timeout(FIRST_TRY_WAIT_MS)
      const triedOrTimedOut = once(tries, mailId, { signal }).catch(() => {})
      const progress = await progressOf(system, mailId)
      if (progress !== "unfinished") return progress
      await triedOrTimedOut
      return progressOf(system, mailId)
    },

    async drain() {
      await Promise.all([codes.drain(), others.drain()])
    },
  }
}
