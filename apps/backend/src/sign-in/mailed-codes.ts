import { randomInt } from "node:crypto"
import { MINUTE_MS, phrase } from "@cwc/domain"
import { and, eq, exists, inArray, isNull, lt, not, or, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db, Transact } from "../db/database"
import { mailOutbox } from "../db/schema/jobs"
import { mailedCodes } from "../db/schema/sign-in"
import { Refusal } from "../http/refusals"
import { fromNow } from "../jobs/from-now"
import type { Mail } from "../mail/mailer"
import type { Outbox } from "../mail/outbox"
import type { Limiter } from "../rate-limits/limiter"
import type { KeyedHash } from "../secrets"

export const CODE_MINUTES = 15
const CODE_DIGITS = 6
const TRIES = 5
const TRIES_ELSEWHERE = 3
const STOP_SENDING_AFTER_MS = 10 * MINUTE_MS
const CODE_HINT = phrase("Enter the 6-digit code from the e-mail.")

export const typedCodeSchema = z
  .string(CODE_HINT)
  .overwrite((typed) => typed.normalize("NFKC").replace(/\D/g, ""))
  .length(CODE_DIGITS, CODE_HINT)

export interface CodeUser {
  /** Names whoever is signing in. Only a keyed hash of it is stored. */
  account: string
  /** Names one device's try at signing in. */
  attempt: string
  network: string
  /** They hold a secret link, so what others on their network have done is not held against them. */
  holdsLink?: boolean
}

interface CodeOrder extends CodeUser {
  /** Mails another code even though this attempt has one. The earlier ones still work. */
  replace?: boolean
  companyId: string
  workerId?: string
  mail(code: string): Mail
}

/** Proves that someone can read an address's mail. Neither call may be made inside a transaction. */
export interface MailedCodes {
  send(order: CodeOrder): Promise<void>
  /** Uses the code up, or throws a refusal. */
  check(entry: CodeUser & { code: string }): Promise<void>
}

interface CodeOptions {
  transact: Transact
  outbox: Outbox
  limiter: Limiter
  keyedHash: KeyedHash
}

type Hashes = Record<"account" | "attempt" | "code", string>

const { mailId, accountHash, attemptHash, codeHash, wrongTries, wrongTriesElsewhere } = mailedCodes

/** A code's time runs from when the mail server took it, so slow mail costs the worker none. */
function isFresh(db: Db, ...mailFilters: SQL[]): SQL {
  const { id, sentAt, queuedAt } = mailOutbox
  const recent = sql`coalesce(${sentAt}, ${queuedAt}) > ${fromNow(-CODE_MINUTES * MINUTE_MS)}`
  return exists(
    db
      .select({ id })
      .from(mailOutbox)
      .where(and(eq(id, mailId), recent, ...mailFilters)),
  )
}

async function hasCodeOnItsWay(db: Db, attempt: string): Promise<boolean> {
  const hasTries = lt(wrongTries, TRIES)
  const notFailed = isFresh(db, isNull(mailOutbox.cause))
  return (await db.$count(mailedCodes, and(eq(attemptHash, attempt), hasTries, notFailed))) > 0
}

/**
 * Android can close the page while the worker reads their mail. They then start again holding an
 * earlier attempt's code, so the account's other codes are honoured too.
 */
async function redeem(db: Db, hashes: Hashes): Promise<"accepted" | "wrong_code" | "code_expired"> {
  const isOwn = sql<boolean>`(${attemptHash} = ${hashes.attempt})`
  const triesLeft = sql<number>`case when ${isOwn} then ${TRIES} - ${wrongTries}
    else ${TRIES_ELSEWHERE} - ${wrongTriesElsewhere} end`
  const hasTries = sql`${triesLeft} > 0 and ${wrongTries} < ${TRIES}`
  const live = await db
    .select({ mailId, codeHash, isOwn, triesLeft })
    .from(mailedCodes)
    .where(and(eq(accountHash, hashes.account), hasTries, isFresh(db)))
    .orderBy(mailId)
    .for("update")

  const match = live.find((code) => code.codeHash === hashes.code)
  if (match) {
    await db.delete(mailedCodes).where(or(eq(mailId, match.mailId), isOwn))
    return "accepted"
  }
  const triedIds = live.map((code) => code.mailId)
  await db
    .update(mailedCodes)
    .set({
      wrongTries: sql`${wrongTries} + ${isOwn}::int`,
      wrongTriesElsewhere: sql`${wrongTriesElsewhere} + (not ${isOwn})::int`,
    })
    .where(inArray(mailId, triedIds))
  return live.some((code) => code.isOwn && code.triesLeft > 1) ? "wrong_code" : "code_expired"
}

export function createMailedCodes({
  transact,
  outbox,
  limiter,
  keyedHash,
}: CodeOptions): MailedCodes {
  // Narrowest first, so that a caller who is already refused uses up nobody else's tries.
  async function spend(kind: "mails" | "guesses", user: CodeUser): Promise<void> {
    await limiter.take(`${kind}ByAccountOnNetwork`, user.account, user.network)
    if (!user.holdsLink) await limiter.take(`${kind}ByNetwork`, user.network)
    await limiter.take(`${kind}ByAccount`, user.account)
  }

  const hashesOf = ({ account, attempt }: CodeUser, code: string): Hashes => ({
    account: keyedHash("account", account),
    attempt: keyedHash("attempt", account, attempt),
    code: keyedHash("code", account, code),
  })

  return {
    async send(order) {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0")
      const hashes = hashesOf(order, code)
      if (!order.replace && (await transact((db) => hasCodeOnItsWay(db, hashes.attempt)))) return

      await spend("mails", order)
      const queuedId = await transact(async (db) => {
        const id = await outbox.queue(db, {
          ...order.mail(code),
          kind: "sign_in_code",
          companyId: order.companyId,
          workerId: order.workerId,
          giveUpAfterMs: STOP_SENDING_AFTER_MS,
        })
        await db.insert(mailedCodes).values({
          mailId: id,
          accountHash: hashes.account,
          attemptHash: hashes.attempt,
          codeHash: hashes.code,
        })
        return id
      })
      // The code stays good: a mail that seemed to fail may have arrived, or may on a retry.
      if ((await outbox.firstTry(queuedId)) === "failed") throw new Refusal("mail_failed")
    },

    async check(entry) {
      await spend("guesses", entry)
      const outcome = await transact((db) => redeem(db, hashesOf(entry, entry.code)))
      if (outcome !== "accepted") throw new Refusal(outcome)
    },
  }
}

export async function sweepMailedCodes(db: Db): Promise<void> {
  await db.delete(mailedCodes).where(not(isFresh(db)))
}
