import { type SQL, sql } from "drizzle-orm"
import { type PgPolicy, pgPolicy } from "drizzle-orm/pg-core"
import { DATABASE_ROLES, SCOPE_SETTINGS } from "./scope"

type Command = "select" | "insert" | "update" | "delete"
export type RequestRole = Exclude<keyof typeof DATABASE_ROLES, "system">

// A setting that was used and has lapsed reads as '', not null.
const scoped = (setting: string): SQL =>
  sql.raw(`nullif(current_setting('${setting}', true), '')::uuid`)

export const scopedCompany = scoped(SCOPE_SETTINGS.companyId)
export const scopedWorker = scoped(SCOPE_SETTINGS.workerId)
export const scopedSite = scoped(SCOPE_SETTINGS.siteId)

export const companyRows = sql`company_id = ${scopedCompany}`
export const ownRows = sql`worker_id = ${scopedWorker}`
export const wardenSiteRows = sql`site_id = ${scopedSite}`

/** Lets one role run these commands on these rows. What no policy allows is refused. */
export function allow(role: RequestRole, rows: SQL, ...commands: Command[]): PgPolicy[] {
  return commands.map((command) =>
    pgPolicy(`${role}_${command}`, {
      to: DATABASE_ROLES[role],
      for: command,
      ...(command === "insert" ? { withCheck: rows } : { using: rows }),
    }),
  )
}

export const workerMay = (...commands: Command[]): PgPolicy[] =>
  allow("worker", ownRows, ...commands)
export const adminMay = (...commands: Command[]): PgPolicy[] =>
  allow("admin", companyRows, ...commands)
export const staffMayRead = (): PgPolicy[] => allow("worker", companyRows, "select")

/** Every table lists its policies through this, which adds the system's own. */
export function policies(...granted: PgPolicy[][]): PgPolicy[] {
  return [
    pgPolicy("system_all", { to: DATABASE_ROLES.system, using: sql`true` }),
    ...granted.flat(),
  ]
}
