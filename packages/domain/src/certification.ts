import * as z from "zod"
import { calendarDateSchema, idSchema, lineSchema } from "./fields"
import { fileUrlSchema } from "./files"

export const certificationTypeSchema = lineSchema("the type of card", 80)

export const certificationSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  workerId: idSchema,
  type: z.string(),
  number: z.string(),
  expiresOn: calendarDateSchema,
  photoUrl: fileUrlSchema,
  verified: z.boolean(),
})
export type Certification = z.infer<typeof certificationSchema>

export const certificationRequestSchema = z.object({
  clientId: idSchema,
  type: certificationTypeSchema,
  number: lineSchema("the card number", 60),
  expiresOn: calendarDateSchema,
  photoUrl: fileUrlSchema,
})
export type CertificationRequest = z.infer<typeof certificationRequestSchema>
