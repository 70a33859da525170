import * as z from "zod"
import { complianceStatusSchema } from "./compliance"
import { idSchema, instantSchema } from "./fields"

export const workerSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  employerName: z.string(),
  authSubject: z.string(),
  fullName: z.string(),
  email: z.string(),
  trade: z.string(),
  phoneVerified: z.boolean(),
  requiredCertTypes: z.array(z.string()),
  complianceStatus: complianceStatusSchema,
  complianceReasons: z.array(z.string()),
  deletionRequestedAt: instantSchema.nullable(),
})
export type Worker = z.infer<typeof workerSchema>

export const deletionRequestSchema = z.object({
  clientId: idSchema,
  requestedAt: instantSchema.optional().describe("When it was asked for; by default, now."),
})
export type DeletionRequest = z.infer<typeof deletionRequestSchema>
