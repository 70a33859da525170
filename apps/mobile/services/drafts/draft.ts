import {
  claimCategorySchema,
  claimRequestSchema,
  fileTypeSchema,
  londonDate,
  type Reading,
  readTypedAmount,
  readTypedDate,
  receiptListSchema,
} from "@cwc/domain"
import * as z from "zod"
import { asTypedDate } from "@/lib/typed-date"
import type { PayloadOf } from "@/services/queue/action"

const DRAFT_FORMAT = 1

/** Far past any rule's limit, which has its own message. Android can't read back a huge draft. */
export const LONGEST_PASTE = 5000

const receiptSchema = z.object({ id: z.string(), type: fileTypeSchema, name: z.string() })
export type DraftReceipt = z.infer<typeof receiptSchema>

/** The stored format. It checks shape alone: a draft holds whatever has been typed so far. */
export const draftSchema = z.object({
  format: z.literal(DRAFT_FORMAT),
  /** Also the claim's clientId. */
  id: z.string(),
  startedAt: z.string(),
  date: z.string(),
  category: claimCategorySchema.nullable(),
  amount: z.string(),
  description: z.string(),
  receipts: z.array(receiptSchema),
  /** Why the server sent it back. */
  refusal: z.string().nullable(),
})
export type Draft = z.infer<typeof draftSchema>

export function blankDraft(id: string): Draft {
  return {
    format: DRAFT_FORMAT,
    id,
    startedAt: new Date().toISOString(),
    date: asTypedDate(londonDate(Date.now())),
    category: null,
    amount: "",
    description: "",
    receipts: [],
    refusal: null,
  }
}

export const draftReceiptsSchema = receiptListSchema(z.unknown())

/** Reads typed text, then holds its value to the rule. */
function typed<T>(read: (text: string) => Reading<T>, rule: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((text: string, context) => {
    const reading = read(text)
    if (!reading.ok) context.addIssue(reading.message)
    return reading.ok ? reading.value : z.NEVER
  }, rule)
}

const rules = claimRequestSchema.shape

const formSchema = z.object({
  date: typed(readTypedDate, rules.date),
  category: rules.category,
  amount: typed(readTypedAmount, rules.amountPence),
  description: rules.description,
  receipts: draftReceiptsSchema,
})

export type DraftErrors = Partial<Record<keyof typeof formSchema.shape, string[]>>

/** The claim that a draft makes, or what is wrong with each field. */
export function readDraft(draft: Draft): {
  claim: PayloadOf<"submitClaim"> | null
  errors: DraftErrors
} {
  const { data, error } = formSchema.safeParse(draft)
  if (error) return { claim: null, errors: z.flattenError(error).fieldErrors }
  const { date, category, amount, description } = data
  return { claim: { date, category, amountPence: amount, description }, errors: {} }
}
