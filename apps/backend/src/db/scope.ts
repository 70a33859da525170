/** Whose rows a transaction may touch. Each kind runs as its own database role. */
export type Scope =
  | { role: "worker"; companyId: string; workerId: string }
  | { role: "admin"; companyId: string }
  | { role: "warden"; companyId: string; siteId: string }
  | { role: "operator" }
  | { role: "system" }

export const DATABASE_ROLES = {
  worker: "cwc_worker",
  admin: "cwc_admin",
  warden: "cwc_warden",
  operator: "cwc_operator",
  system: "cwc_system",
} as const satisfies Record<Scope["role"], string>

export const SCOPE_SETTINGS = {
  companyId: "cwc.company_id",
  workerId: "cwc.worker_id",
  siteId: "cwc.site_id",
} as const

const ID = /^[0-9a-f-]{36}$/

/** SQL that confines the current transaction. SET takes no parameters, so ids are checked here. */
export function enterScopeSql({ role, ...ids }: Scope): string[] {
  const settings = Object.entries<string>(ids).map(([name, id]) => {
    if (!ID.test(id)) throw new Error(`A scope's ${name} must be a UUID`)
    return `set local ${SCOPE_SETTINGS[name as keyof typeof SCOPE_SETTINGS]} = '${id}'`
  })
  return [`set local role ${DATABASE_ROLES[role]}`, ...settings]
}
