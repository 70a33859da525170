import { type InviteLookup, inviteLookupSchema } from "@cwc/domain"
import { symmetricDecrypt, symmetricEncrypt } from "better-auth/crypto"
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
  key: string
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

export async function findInvitee(
  { system, limiter, keyedHash }: SignIn,
  { email, inviteToken = "" }: InviteLookup,
  network: string,
): Promise<Invitee> {
  // Taken first, or a caller past the limit could still tell a match from a miss.
  await limiter.take("missesByNetwork", network)
  const [first, ...others] = await activeEmployments(
    system,
    email ? eq(workers.email, email) : eq(workers.inviteTokenHash, sha256Hex(inviteToken)),
  )
  if (!first) throw new Refusal("no_invitation")
  await limiter.giveBack("missesByNetwork", network)
  return { key: keyedHash("invitee", email ?? first.workerId), employments: [first, ...others] }
}

/** A login hint travels in URLs, so ours is encrypted: no address lands in a history or a log. */
export function sealHint({ secret }: SignIn, lookup: InviteLookup): Promise<string> {
  return symmetricEncrypt({ key: secret, data: JSON.stringify(lookup) })
}

/** Reads a hint of ours, or else an address, as typed or as an outside client gave it. */
export async function readHint({ secret }: SignIn, hint: string): Promise<InviteLookup> {
  const { data, error } = inviteLookupSchema.safeParse(
    await symmetricDecrypt({ key: secret, data: hint }).then(JSON.parse, () => ({ email: hint })),
  )
  if (error) throw new Refusal("invalid", error.issues[0]?.message)
  return data
}

/** Enough for its owner to know which inbox to open. */
export function maskAddress(email: string): string {
  const at = email.lastIndexOf("@")
  return `${at > 2 ? email.charAt(0) : ""}•••${email.slice(at)}`
}
