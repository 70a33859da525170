import { hash } from "node:crypto"
import { DAY_MS, MINUTE_MS } from "@cwc/domain"
import { and, eq, isNull, lt, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { authorizationCodes as codes } from "../db/schema/sign-in"
import { workers, workerTokens } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { fromNow } from "../jobs/from-now"
import { newSecret, sha256Hex } from "../secrets"
import { issueWorkerToken } from "../workers/tokens"
import type { AuthorizationRequest } from "./authorization-request"
import type { Identity } from "./id-tokens"
import { activeEmployments, type Employment } from "./invitees"

const USABLE_MS = 10 * MINUTE_MS
/** For this long a replay is recognised, and revokes the token. */
const KEPT_MS = DAY_MS

const isUsable = sql<boolean>`${codes.tokenHash} is null and ${codes.issuedAt} > ${fromNow(-USABLE_MS)}`

export async function issueAuthorizationCode(
  system: Db,
  { workerId, companyId, email }: Employment,
  { redirectUri, codeChallenge, nonce }: AuthorizationRequest,
): Promise<{ code: string; ticket: string }> {
  const [code, ticket] = [newSecret(), newSecret()]
  const hashes = {
    codeHash: sha256Hex(code),
    ticketHash: sha256Hex(ticket),
    addressHash: sha256Hex(email),
  }
  await system
    .insert(codes)
    .values({ ...hashes, workerId, companyId, redirectUri, codeChallenge, nonce })
  return { code, ticket }
}

/** Moves an unused code to the worker that another employer has under the same address. */
export async function switchEmployer(system: Db, ticket: string, companyId: string): Promise<void> {
  const isTheirs = and(eq(codes.ticketHash, sha256Hex(ticket)), isUsable)
  const [proven] = await system
    .select({ email: workers.email, addressHash: codes.addressHash })
    .from(codes)
    .innerJoin(workers, eq(workers.id, codes.workerId))
    .where(isTheirs)
  if (!proven || sha256Hex(proven.email) !== proven.addressHash) {
    throw new Refusal("sign_in_expired")
  }
  const [chosen] = await activeEmployments(
    system,
    eq(workers.email, proven.email),
    eq(workers.companyId, companyId),
  )
  if (!chosen) throw new Refusal("no_invitation")
  await system.update(codes).set({ workerId: chosen.workerId, companyId }).where(isTheirs)
}

interface Exchange {
  code: string
  codeVerifier: string
  redirectUri: string
  userAgent: string | undefined
}

/** Gives a token once. A refusal is returned, not thrown, so that a replay's revocation commits. */
export async function exchangeAuthorizationCode(
  db: Db,
  exchange: Exchange,
): Promise<{ token: string; identity: Identity } | undefined> {
  // Someone who has only overheard the code matches nothing, so can't sign the worker out.
  const isGiven = and(
    eq(codes.codeHash, sha256Hex(exchange.code)),
    eq(codes.codeChallenge, hash("sha256", exchange.codeVerifier, "base64url")),
    eq(codes.redirectUri, exchange.redirectUri),
  )
  const { workerId, addressHash, tokenHash, nonce, issuedAt } = codes
  const [code] = await db
    .select({ workerId, addressHash, tokenHash, nonce, issuedAt, isUsable })
    .from(codes)
    .where(isGiven)
    .for("update")
  if (code?.tokenHash) await revokeToken(db, code.tokenHash)
  if (!code?.isUsable) return undefined

  const [worker] = await db
    .select()
    .from(workers)
    .where(and(eq(workers.id, code.workerId), isNull(workers.deactivatedAt)))
    .for("no key update")
  if (!worker || sha256Hex(worker.email) !== code.addressHash) return undefined
  const token = await issueWorkerToken(db, worker, exchange.userAgent)
  await db
    .update(codes)
    .set({ tokenHash: sha256Hex(token) })
    .where(isGiven)
  return {
    token,
    identity: { subject: worker.authSubject, nonce: code.nonce, provenAt: code.issuedAt },
  }
}

export async function revokeToken(db: Db, tokenHash: string): Promise<void> {
  await db.delete(workerTokens).where(eq(workerTokens.tokenHash, tokenHash))
}

export async function sweepAuthorizationCodes(db: Db): Promise<void> {
  await db.delete(codes).where(lt(codes.issuedAt, fromNow(-KEPT_MS)))
}
