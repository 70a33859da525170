import * as z from "zod"
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  paragraphSchema,
  versionSchema,
} from "./fields"

export const payPeriodStateSchema = z.enum([
  "awaiting",
  "confirmed",
  "disputed",
  "resolved",
  "paid",
])
export type PayPeriodState = z.infer<typeof payPeriodStateSchema>

const ADMIN_MOVES: Partial<Record<PayPeriodState, PayPeriodState>> = {
  disputed: "resolved",
  confirmed: "paid",
}

export function adminCanMovePayPeriod(from: PayPeriodState, to: PayPeriodState): boolean {
  return ADMIN_MOVES[from] === to
}

export function canAnswerPayPeriod(state: PayPeriodState): boolean {
  return state === "awaiting"
}

const HOURS_HINT = "Hours must be a number from 0 to 24."

export const hoursEntrySchema = z.object({
  date: calendarDateSchema,
  hours: z.number(HOURS_HINT).min(0, HOURS_HINT).max(24, HOURS_HINT),
  siteId: idSchema,
})
export type HoursEntry = z.infer<typeof hoursEntrySchema>

/** To the hundredth of an hour, so that 7.1 + 7.2 is not 14.299999999999999. */
export function totalHours(entries: readonly Pick<HoursEntry, "hours">[]): number {
  return Math.round(entries.reduce((sum, { hours }) => sum + hours, 0) * 100) / 100
}

export const payPeriodSchema = z.object({
  id: idSchema,
  workerId: idSchema,
  start: calendarDateSchema,
  end: calendarDateSchema,
  entries: z.array(hoursEntrySchema.extend({ siteName: z.string() })),
  totalHours: z.number(),
  state: payPeriodStateSchema,
  revision: versionSchema.describe("Rises when the hours change or a dispute is resolved."),
  disputeReason: z.string().nullable(),
  adminNote: z.string().nullable(),
  history: z.array(z.object({ state: payPeriodStateSchema, at: instantSchema })),
})
export type PayPeriod = z.infer<typeof payPeriodSchema>

export const DISPUTE_REASON_LENGTH = { min: 10, max: 500 } as const

export const disputeReasonSchema = paragraphSchema("the reason", DISPUTE_REASON_LENGTH.max).min(
  DISPUTE_REASON_LENGTH.min,
  `Say what is wrong in at least ${DISPUTE_REASON_LENGTH.min} characters.`,
)

export const confirmHoursRequestSchema = z.object({
  clientId: idSchema,
  revision: versionSchema,
  answeredAt: instantSchema.optional().describe("When the worker answered; by default, now."),
})
export type ConfirmHoursRequest = z.infer<typeof confirmHoursRequestSchema>

export const disputeHoursRequestSchema = confirmHoursRequestSchema.extend({
  reason: disputeReasonSchema,
})
export type DisputeHoursRequest = z.infer<typeof disputeHoursRequestSchema>
