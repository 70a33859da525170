/** Whose rows a transaction may touch. Each kind runs as its own database role. */
export type Scope =
  | { role: "worker"; companyId: string; workerId: string }
  | { role: "owner"; companyId: string }
  | { role: "site_manager"; companyId: string; siteIds: readonly string[] }
  | { role: "payroll"; companyId: string }
  | { role: "warden"; companyId: string; siteId: string }
  | { role: "operator" }
  | { role: "system" }

export const DATABASE_ROLES = {
  worker: "cwc_worker",
  // Backups name this role, so it keeps its name.
  owner: "cwc_admin",
  site_manager: "cwc_site_manager",
  payroll: "cwc_payroll",
  warden: "cwc_warden",
  operator: "cwc_operator",
  system: "cwc_system",
} as const satisfies Record<Scope["role"], string>

export const SCOPE_SETTINGS = {
  companyId: "cwc.company_id",
  workerId: "cwc.worker_id",
  siteId: "cwc.site_id",
  siteIds: "cwc.site_ids",
} as const

/** The settings that confine a transaction, in the order of `scopeValues`. */
const SCOPE_NAMES = ["role", ...Object.values(SCOPE_SETTINGS)]
const SCOPE_FIELDS = Object.keys(SCOPE_SETTINGS)

export function scopeValues(scope: Scope): string[] {
  const ids = SCOPE_FIELDS.map((field) => String(scope[field as keyof Scope] ?? ""))
  return [DATABASE_ROLES[scope.role], ...ids]
}

/** A statement that takes `scopeValues`, confines the current transaction, and returns no row. */
export function enterScopeSql(...otherSettings: string[]): string {
  const settings = SCOPE_NAMES.map((name, index) => `set_config('${name}', $${index + 1}, true)`)
  return `select where num_nulls(${[...settings, ...otherSettings].join(", ")}) > 0`
}
