import { verifyOAuthQueryParams } from "@better-auth/oauth-provider"
import { and, desc, eq, gt, like, lt, ne, notLike, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { signInAttempts, signInCodes } from "../db/schema/sign-in"
import { Refusal } from "../http/refusals"
import type { SignIn } from "./context"
import type { Invitee } from "./invitees"
import { aliasOf, ATTEMPT_MINUTES, MAILED_CODE_PREFIX, TRIES_PER_CODE } from "./provider"

/** The PKCE challenge of an authorization request that better-auth accepted and signed. */
export async function challengeIn({ secret }: SignIn, oauthQuery: string): Promise<string> {
  const challenge = new URLSearchParams(oauthQuery).get("code_challenge")
  if (challenge && (await verifyOAuthQueryParams(oauthQuery, secret))) return challenge
  throw new Refusal("sign_in_expired")
}

/** Each device has its own attempt and code, which nobody else can replace or use up. */
export function attemptIdOf({ keyedHash }: SignIn, invitee: Invitee, challenge: string): string {
  return keyedHash("attempt", invitee.key, challenge)
}

export async function openAttempt(system: Db, id: string, invitee: Invitee): Promise<void> {
  const [{ workerId, companyId }] = invitee.employments
  const fresh = { workerId, companyId, updatedAt: new Date() }
  await system
    .insert(signInAttempts)
    .values({ id, email: aliasOf(id), inviteeKey: invitee.key, ...fresh })
    .onConflictDoUpdate({ target: signInAttempts.id, set: fresh })
}

/** Ends an attempt, with its codes and session, and says which worker it was for. */
export async function closeAttempt(system: Db, id: string): Promise<string | undefined> {
  const [closed] = await system.delete(signInAttempts).where(eq(signInAttempts.id, id)).returning()
  return closed?.workerId
}

interface LiveCode {
  attemptId: string
  /** The code's hash, a colon, and the count of wrong tries. */
  value: string
}

async function newestLiveCode(system: Db, ...filters: SQL[]): Promise<LiveCode | undefined> {
  const [code] = await system
    .select({ attemptId: signInCodes.userId, value: signInCodes.value })
    .from(signInCodes)
    .innerJoin(signInAttempts, eq(signInAttempts.id, signInCodes.userId))
    .where(
      and(
        like(signInCodes.identifier, `${MAILED_CODE_PREFIX}%`),
        notLike(signInCodes.value, `%:${TRIES_PER_CODE}`),
        gt(signInCodes.expiresAt, new Date()),
        ...filters,
      ),
    )
    .orderBy(desc(signInCodes.createdAt))
    .limit(1)
  return code
}

export async function hasLiveCode(system: Db, attemptId: string): Promise<boolean> {
  return (await newestLiveCode(system, eq(signInAttempts.id, attemptId))) !== undefined
}

/**
 * Android can close the page while the worker reads their mail. They then start again holding the
 * code of the attempt before, so that one code is honoured too.
 */
export async function attemptForCode(
  { system, provider }: SignIn,
  invitee: Invitee,
  attemptId: string,
  code: string,
): Promise<string> {
  const before = await newestLiveCode(
    system,
    eq(signInAttempts.inviteeKey, invitee.key),
    ne(signInAttempts.id, attemptId),
  )
  return before?.value.startsWith(provider.hashCode(code)) ? before.attemptId : attemptId
}

export async function sweepAttempts(system: Db): Promise<void> {
  const cutOff = sql`now() - make_interval(mins => ${ATTEMPT_MINUTES})`
  await system.delete(signInAttempts).where(lt(signInAttempts.updatedAt, cutOff))
}
