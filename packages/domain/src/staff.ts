import * as z from "zod"

export const STAFF_ROLES = ["owner", "site_manager", "payroll"] as const
export const staffRoleSchema = z.enum(STAFF_ROLES)
export type StaffRole = z.infer<typeof staffRoleSchema>
