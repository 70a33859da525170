import * as z from "zod"
import { certificationTypeSchema } from "./certification"
import { complianceStatusSchema } from "./compliance"
import { inviteeEmailSchema } from "./email"
import { idSchema, instantSchema, lineSchema } from "./fields"

export const workerSchema = z
  .object({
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
    // The default lets a phone open a record that it saved before this field existed.
    deletionCancelledAt: instantSchema
      .nullable()
      .default(null)
      .describe("When their last deletion request was cancelled, unless they have asked again."),
  })
  .meta({ id: "Worker" })
export type Worker = z.infer<typeof workerSchema>

export const newWorkerSchema = z.object({
  fullName: lineSchema("the worker's name", 120),
  email: inviteeEmailSchema,
  trade: lineSchema("the trade", 80),
  requiredCertTypes: z.array(certificationTypeSchema).max(30, "List at most 30 cards.").optional(),
  phoneVerified: z.boolean().optional(),
})
export type NewWorker = z.infer<typeof newWorkerSchema>

/** The records that an employer may keep when the rest of a worker's data is erased. */
export const KEEPABLE_RECORDS = ["safety", "pay"] as const
export type KeepableRecords = (typeof KEEPABLE_RECORDS)[number]

export const deletionRequestSchema = z.object({
  clientId: idSchema,
  requestedAt: instantSchema.optional().describe("When it was asked for; by default, now."),
})
export type DeletionRequest = z.infer<typeof deletionRequestSchema>
