import * as z from "zod"
import { calendarDateSchema, idSchema, instantSchema, lineSchema } from "./fields"
import { fileUrlSchema } from "./files"

export const certificationTypeSchema = lineSchema("the type of card", 80)

export const certificationSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    workerId: idSchema,
    type: z.string(),
    number: z.string(),
    expiresOn: calendarDateSchema,
    photoUrl: fileUrlSchema,
    verified: z.boolean(),
    replaces: z
      .array(idSchema)
      .optional()
      .describe("The cards that it corrected or replaced, as its request named them."),
    removedAt: instantSchema.nullable().default(null).describe("Lists leave out removed cards."),
  })
  .meta({ id: "Certification" })
export type Certification = z.infer<typeof certificationSchema>

const MAX_CARDS_REPLACED = 50

export const certificationRequestSchema = z.object({
  clientId: idSchema,
  type: certificationTypeSchema,
  number: lineSchema("the card number", 60),
  expiresOn: calendarDateSchema,
  photoUrl: fileUrlSchema,
  replaces: z
    .array(idSchema)
    .max(MAX_CARDS_REPLACED)
    .optional()
    .describe("The ids or clientIds of the worker's cards that this one corrects or replaces."),
})
export type CertificationRequest = z.infer<typeof certificationRequestSchema>
