import { adminNoteSchema, idSchema } from "@cwc/domain"
import * as z from "zod"

const MAX_PAID_AT_ONCE = 2500

export const markPaidSchema = z.object({
  ids: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .min(1, "Choose at least one to mark paid.")
    .max(
      MAX_PAID_AT_ONCE,
      `Mark at most ${MAX_PAID_AT_ONCE.toLocaleString("en-GB")} paid at a time.`,
    ),
  adminNote: adminNoteSchema.nullish(),
})

export const markPaidAnswerSchema = z.object({ paid: z.int(), alreadyPaid: z.int() })
