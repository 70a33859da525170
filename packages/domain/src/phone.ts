import * as z from "zod"
import { idSchema, instantSchema } from "./fields"

/** Enough to tell a worker's phones apart. No name, model or version is held. */
export const phoneKindSchema = z.enum([
  "android_app",
  "iphone_app",
  "android_browser",
  "iphone_browser",
  "other_browser",
  "unknown",
])
export type PhoneKind = z.infer<typeof phoneKindSchema>

export const phoneSchema = z
  .object({
    id: idSchema,
    kind: phoneKindSchema,
    signedInAt: instantSchema.nullable().describe("Null if it signed in before this was recorded."),
    lastUsedAt: instantSchema.describe("To within an hour."),
    current: z.boolean().describe("Whether this request came from it."),
  })
  .meta({ id: "Phone" })
export type Phone = z.infer<typeof phoneSchema>
