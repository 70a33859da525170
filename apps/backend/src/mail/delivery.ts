import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import { and, eq, getTableColumns, gt, isNull, lt, lte, ne, type SQL, sql } from "drizzle-orm"
import type { PgUpdateSetSource } from "drizzle-orm/pg-core"
import type { Db } from "../db/database"
import { mailOutbox } from "../db/schema/jobs"
import { fromNow } from "../jobs/from-now"
import type { MailFailure } from "./failures"

/** How long other servers leave a claimed mail alone, unless the claim is renewed. */
const CLAIM_MS = 30 * SECOND_MS
const BACKLOG_AFTER_MS = 3 * SECOND_MS
const FIRST_RETRY_MS = 5 * SECOND_MS
const LONGEST_RETRY_MS = 5 * MINUTE_MS

const { id, workerId, kind, status, cause, dueAt, queuedAt, attempts, expiresAt } = mailOutbox
const isWaiting = sql`${status} = 'waiting'`

export type ClaimedMail = typeof mailOutbox.$inferSelect & { expired: boolean }

export async function claimMail(system: Db, kinds: SQL): Promise<ClaimedMail | undefined> {
  const next = system
    .select({ id })
    .from(mailOutbox)
    .where(and(isWaiting, kinds, lte(dueAt, sql`now()`)))
    .orderBy(dueAt, queuedAt)
    .limit(1)
    .for("update", { skipLocked: true })
  const [mail] = await system
    .update(mailOutbox)
    .set({ attempts: sql`${attempts} + 1`, dueAt: fromNow(CLAIM_MS) })
    .where(eq(id, next))
    .returning({ ...getTableColumns(mailOutbox), expired: sql<boolean>`${expiresAt} < now()` })
  return mail
}

async function change(
  system: Db,
  mail: ClaimedMail,
  changes: PgUpdateSetSource<typeof mailOutbox>,
): Promise<void> {
  await system
    .update(mailOutbox)
    .set(changes)
    .where(and(eq(id, mail.id), isWaiting))
}

/** Renews the claim for as long as a slow mail server takes, so that nobody sends a second copy. */
export function keepingClaim<T>(system: Db, mail: ClaimedMail, sending: Promise<T>): Promise<T> {
  const renewal = setInterval(() => {
    // A missed renewal risks only that second copy.
    change(system, mail, { dueAt: fromNow(CLAIM_MS) }).catch(() => {})
  }, CLAIM_MS / 3).unref()
  return sending.finally(() => clearInterval(renewal))
}

/** A newer invitation has ended this one's link, so there is no use in sending it. */
export async function dropIfReplaced(system: Db, mail: ClaimedMail): Promise<boolean> {
  if (mail.kind !== "invitation" || !mail.workerId) return false
  const newer = and(eq(workerId, mail.workerId), eq(kind, mail.kind), gt(queuedAt, mail.queuedAt))
  if (!(await system.$count(mailOutbox, newer))) return false
  await system.delete(mailOutbox).where(eq(id, mail.id))
  return true
}

export function recordSent(system: Db, mail: ClaimedMail): Promise<void> {
  const forgotten = { sealedMail: null, recipient: null, cause: null }
  return change(system, mail, { ...forgotten, status: "sent", sentAt: sql`now()` })
}

export function recordFailure(system: Db, mail: ClaimedMail, failure: MailFailure): Promise<void> {
  if (failure.final) {
    return change(system, mail, { cause: failure.cause, status: "failed", sealedMail: null })
  }
  const delayMs = Math.min(FIRST_RETRY_MS * 2 ** (mail.attempts - 1), LONGEST_RETRY_MS)
  return change(system, mail, { cause: failure.cause, dueAt: fromNow(delayMs) })
}

/** `failed` is said of the last try, and another may follow. */
export type MailProgress = "sent" | "failed" | "unfinished" | "behind_backlog"

export async function progressOf(system: Db, mailId: string): Promise<MailProgress> {
  const [mail] = await system.select({ kind, status, cause }).from(mailOutbox).where(eq(id, mailId))
  if (!mail || mail.cause) return "failed"
  if (mail.status === "sent") return "sent"
  if (mail.kind === "sign_in_code") return "unfinished"
  const untried = and(isWaiting, isNull(cause), ne(kind, "sign_in_code"))
  const backlog = await system.$count(
    mailOutbox,
    and(untried, lt(queuedAt, fromNow(-BACKLOG_AFTER_MS))),
  )
  return backlog > 0 ? "behind_backlog" : "unfinished"
}
