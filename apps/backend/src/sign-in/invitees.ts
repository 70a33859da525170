import { type InviteLookup, inviteLookupSchema } from "@cwc/domain"
import { and, eq, isNull, type SQL } from "drizzle-orm"
import type { Db } from "../db/database"
import { companies } from "../db/schema/companies"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { sha256Hex } from "../secrets"
import type { SignIn } from "./context"

export interface Employment {
  workerId: string
  companyId: string
  employerName: string
  email: string
}

/** Whoever an address or an invite link stands for. An address may have several employers. */
export interface Invitee {
  /** A link is counted apart from its address, so a stranger who knows that can't block it. */
  account: string
  holdsLink: boolean
  employments: [Employment, ...Employment[]]
}

export function activeEmployments(system: Db, ...filters: SQL[]): Promise<Employment[]> {
  return system
    .select({
      workerId: workers.id,
      companyId: workers.companyId,
      employerName: companies.name,
      email: workers.email,
    })
    .from(workers)
    .innerJoin(companies, eq(companies.id, workers.companyId))
    .where(and(isNull(workers.deactivatedAt), ...filters))
    .orderBy(workers.createdAt, workers.id)
}

async function findByAddress(
  { system, limiter }: SignIn,
  email: string,
  network: string,
): Promise<Invitee> {
  // Taken first, or a caller past the limit could still tell a match from a miss.
  await limiter.take("missesByNetwork", network)
  const [first, ...others] = await activeEmployments(system, eq(workers.email, email))
  if (!first) throw new Refusal("no_invitation")
  await limiter.giveBack("missesByNetwork", network)
  return { account: `address:${email}`, holdsLink: false, employments: [first, ...others] }
}

/** A link can't be guessed, so misses need no limit, and none can block a real link. */
async function findByLink({ system }: SignIn, inviteToken: string): Promise<Invitee> {
  const [invited] = await activeEmployments(
    system,
    eq(workers.inviteTokenHash, sha256Hex(inviteToken)),
  )
  if (!invited) throw new Refusal("no_invitation")
  return {
    account: `link:${invited.workerId}:${invited.email}`,
    holdsLink: true,
    employments: [invited],
  }
}

export function findInvitee(
  signIn: SignIn,
  { email, inviteToken = "" }: InviteLookup,
  network: string,
): Promise<Invitee> {
  return email ? findByAddress(signIn, email, network) : findByLink(signIn, inviteToken)
}

/** Reads a hint of ours, or else an address, as typed or as an outside client gave it. */
export async function readHint({ hints }: SignIn, hint: string): Promise<InviteLookup> {
  const { data, error } = inviteLookupSchema.safeParse((await hints.open(hint)) ?? { email: hint })
  if (error) throw new Refusal("invalid", error.issues[0]?.message)
  return data
}

/** Enough for its owner to know which inbox to open. */
export function maskAddress(email: string): string {
  const at = email.lastIndexOf("@")
  return `${at > 2 ? email.charAt(0) : ""}•••${email.slice(at)}`
}
