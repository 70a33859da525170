import * as z from "zod"
import { daysBetween, londonDate } from "./dates"
import { calendarDateSchema, idSchema, instantSchema, paragraphSchema } from "./fields"
import { fileTypeSchema, fileUrlSchema } from "./files"
import { formatPence } from "./money"
import { phrase } from "./phrase"

export const MAX_CLAIM_PENCE = 1_000_000
export const MAX_RECEIPTS = 5
const OLDEST_CLAIM_YEARS = 6

export const claimCategorySchema = z.enum(
  ["travel", "tools", "materials", "accommodation", "other"],
  phrase("Choose a category: travel, tools, materials, accommodation or other."),
)
export type ClaimCategory = z.infer<typeof claimCategorySchema>

/** A draft lives only on the phone. */
export const claimStateSchema = z.enum(["draft", "submitted", "approved", "rejected", "paid"])
export type ClaimState = z.infer<typeof claimStateSchema>

// Paying a submitted claim approves it on the way; the timeline shows both steps.
const ADMIN_STEPS: Partial<Record<`${ClaimState}>${ClaimState}`, ClaimState[]>> = {
  "submitted>approved": ["approved"],
  "submitted>rejected": ["rejected"],
  "submitted>paid": ["approved", "paid"],
  "approved>paid": ["paid"],
}

/** The states that an admin's change passes through, or null where it is not allowed. */
export function claimSteps(from: ClaimState, to: ClaimState): ClaimState[] | null {
  return ADMIN_STEPS[`${from}>${to}`] ?? null
}

export const claimSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    workerId: idSchema,
    date: calendarDateSchema,
    category: claimCategorySchema,
    amountPence: z.int(),
    currency: z.literal("GBP"),
    description: z.string(),
    receiptUrls: z.array(fileUrlSchema),
    receipts: z.array(z.object({ url: fileUrlSchema, type: fileTypeSchema })),
    state: claimStateSchema,
    adminNote: z.string().nullable(),
    history: z.array(
      z.object({
        state: claimStateSchema,
        at: instantSchema,
        by: z.string().optional().describe("The member of staff or key that made the change."),
        adminNote: z.string().optional(),
      }),
    ),
  })
  .meta({ id: "Claim" })
export type Claim = z.infer<typeof claimSchema>

const AMOUNT_HINT = phrase(`The amount must be from £0.01 to ${formatPence(MAX_CLAIM_PENCE)}.`)

/** The count rule, for receipts in any form: files on the phone, urls on the server. */
export function receiptListSchema<Receipt extends z.ZodType>(
  receipt: Receipt,
): z.ZodArray<Receipt> {
  return z
    .array(receipt, phrase("Add at least one receipt."))
    .min(1, phrase("Add at least one receipt."))
    .max(MAX_RECEIPTS, phrase("A claim can have at most {{max}} receipts.", { max: MAX_RECEIPTS }))
}

export const claimRequestSchema = z.object({
  clientId: idSchema,
  date: calendarDateSchema
    .refine((date) => date <= londonDate(Date.now()), phrase("The date can't be in the future."))
    .refine(
      (date) => daysBetween(date, londonDate(Date.now())) <= OLDEST_CLAIM_YEARS * 366,
      phrase("That date is more than {{years}} years ago. Check the year.", {
        years: OLDEST_CLAIM_YEARS,
      }),
    ),
  category: claimCategorySchema,
  amountPence: z.int(AMOUNT_HINT).min(1, AMOUNT_HINT).max(MAX_CLAIM_PENCE, AMOUNT_HINT),
  currency: z.literal("GBP", "Claims are in pounds sterling (GBP).").optional(),
  description: paragraphSchema("a description", 500),
  receiptUrls: receiptListSchema(fileUrlSchema),
  submittedAt: instantSchema.optional().describe("When the worker submitted it; by default, now."),
})
export type ClaimRequest = z.infer<typeof claimRequestSchema>
