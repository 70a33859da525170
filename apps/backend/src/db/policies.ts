import { STAFF_ROLES } from "@cwc/domain"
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
export const scopedSites = sql.raw(
  `(select string_to_array(current_setting('${SCOPE_SETTINGS.siteIds}', true), ',')::uuid[])::uuid[]`,
)

export const companyRows = sql`company_id = ${scopedCompany}`
export const ownRows = sql`worker_id = ${scopedWorker}`
export const wardenSiteRows = sql`site_id = ${scopedSite}`
export const managedSiteRows = sql`${companyRows} and site_id = any(${scopedSites})`
/** Rows about anyone in the crew of a site manager's sites. */
export const managedWorkerRows = sql`${companyRows} and worker_id in
  (select s.worker_id from site_workers s where s.site_id = any(${scopedSites}) and s.withdrawn_at is null)`

/** Lets one role run these commands on these rows. What no policy allows is refused. */
export function allow(role: RequestRole, rows: SQL, ...commands: Command[]): PgPolicy[] {
  return commands.map((command) =>
    pgPolicy(`${DATABASE_ROLES[role].replace("cwc_", "")}_${command}`, {
      to: DATABASE_ROLES[role],
      for: command,
      ...(command === "insert" ? { withCheck: rows } : { using: rows }),
    }),
  )
}

export const workerMay = (...commands: Command[]): PgPolicy[] =>
  allow("worker", ownRows, ...commands)
export const ownerMay = (...commands: Command[]): PgPolicy[] =>
  allow("owner", companyRows, ...commands)
export const payrollMay = (...commands: Command[]): PgPolicy[] =>
  allow("payroll", companyRows, ...commands)
export const staffMay = (...commands: Command[]): PgPolicy[] =>
  STAFF_ROLES.flatMap((role) => allow(role, companyRows, ...commands))
export const workersMayRead = (): PgPolicy[] => allow("worker", companyRows, "select")

/** Every table lists its policies through this, which adds the system's own. */
export function policies(...granted: PgPolicy[][]): PgPolicy[] {
  return [
    pgPolicy("system_all", { to: DATABASE_ROLES.system, using: sql`true` }),
    ...granted.flat(),
  ]
}
