import * as z from "zod"
import { idSchema, instantSchema } from "./fields"

export const STAFF_ROLES = ["owner", "site_manager", "payroll"] as const
export const staffRoleSchema = z.enum(STAFF_ROLES, "Choose owner, site_manager or payroll.")
export type StaffRole = z.infer<typeof staffRoleSchema>

/** What a person or a key may see. */
export const staffAccessSchema = z.object({
  role: staffRoleSchema,
  siteIds: z.array(idSchema).max(500).describe("A site manager's sites. Empty for other roles."),
})
export type StaffAccess = z.infer<typeof staffAccessSchema>

export const staffMemberSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    email: z.string(),
    ...staffAccessSchema.shape,
    createdAt: instantSchema,
    lastSignedInAt: instantSchema.nullable(),
  })
  .meta({ id: "StaffMember" })
export type StaffMember = z.infer<typeof staffMemberSchema>

export const issuedBySchema = z
  .string()
  .nullable()
  .describe("Who made the key or link, where that is known.")

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    issuedBy: issuedBySchema,
    ...staffAccessSchema.shape,
    createdAt: instantSchema,
  })
  .meta({ id: "ApiKey" })
export type ApiKey = z.infer<typeof apiKeySchema>
