import type { StaffRole } from "@cwc/domain"
import type { Db } from "../db/database"
import type { Scope } from "../db/scope"
import { sha256Hex } from "../secrets"
import { Refusal } from "./refusals"
import { findStaff } from "./staff-credentials"
import { findWarden } from "./warden-links"
import { tokenHolderFinder } from "./worker-tokens"

/** The person, key or warden's link behind a request, for records that say who did something. */
export interface Actor {
  id: string
  name: string
  /** Who made the key or link. Its name is theirs to choose, so the name alone proves nothing. */
  issuedBy: string | null
}

/** Whom a new key or link is put down to. One made with a key leads back to that key's issuer. */
export const issuerOf = (actor: Actor): string => actor.issuedBy ?? actor.name

export type NamedCaller = Extract<Scope, { role: StaffRole | "warden" }> & { actor: Actor }

/** Who a bearer credential belongs to, which is also the scope that their queries run in. */
export type Caller = NamedCaller | Extract<Scope, { role: "worker" | "operator" }>
export type CallerRole = Caller["role"]

export type FindCaller = (
  roles: readonly CallerRole[],
  authorization: string | undefined,
) => Promise<Caller | undefined>

/** The kind of credential that each role holds. These name the OpenAPI security schemes. */
const CREDENTIALS = {
  worker: "worker",
  owner: "admin",
  site_manager: "admin",
  payroll: "admin",
  warden: "warden",
  operator: "operator",
} as const satisfies Record<CallerRole, string>
type Credential = (typeof CREDENTIALS)[CallerRole]

export function credentialsFor(roles: readonly CallerRole[]): Credential[] {
  return [...new Set(roles.map((role) => CREDENTIALS[role]))]
}

export function bearerHash(authorization: string | undefined): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1]
  return bearer && sha256Hex(bearer)
}

/** Looks every credential up afresh, so that revoking one takes effect on the next request. */
export function callerFinder(system: Db, operatorKey: string): FindCaller {
  const operatorHash = sha256Hex(operatorKey)
  const finders: Record<Credential, (hash: string) => Promise<Caller | undefined>> = {
    worker: tokenHolderFinder(system),
    admin: (hash) => findStaff(system, hash),
    warden: (hash) => findWarden(system, hash),
    operator: async (hash) => (hash === operatorHash ? { role: "operator" } : undefined),
  }
  return async (roles, authorization) => {
    const hash = bearerHash(authorization)
    if (!hash) return undefined
    for (const credential of credentialsFor(roles)) {
      const caller = await finders[credential](hash)
      if (caller && !roles.includes(caller.role)) throw new Refusal("forbidden")
      if (caller) return caller
    }
    return undefined
  }
}
