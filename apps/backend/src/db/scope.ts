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

const IDS = /^[0-9a-f,-]*$/

/** SQL that confines the current transaction. SET takes no parameters, so ids are checked here. */
export function enterScopeSql(scope: Scope): string[] {
  const settings = Object.entries(SCOPE_SETTINGS).flatMap(([name, setting]) => {
    if (!(name in scope)) return []
    const ids = String(scope[name as keyof Scope])
    if (!IDS.test(ids)) throw new Error(`A scope's ${name} must hold only UUIDs`)
    return `set local ${setting} = '${ids}'`
  })
  return [`set local role ${DATABASE_ROLES[scope.role]}`, ...settings]
}
