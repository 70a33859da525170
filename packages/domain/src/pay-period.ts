import * as z from "zod"
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  paragraphSchema,
  versionSchema,
} from "./fields"
import { phrase, type Translate } from "./phrase"

export const payPeriodStateSchema = z.enum([
  "awaiting",
  "confirmed",
  "disputed",
  "resolved",
  "paid",
  "void",
])
export type PayPeriodState = z.infer<typeof payPeriodStateSchema>

const ADMIN_MOVES: Partial<Record<PayPeriodState, PayPeriodState[]>> = {
  awaiting: ["void"],
  disputed: ["resolved", "void"],
  confirmed: ["paid", "void"],
}

export function adminCanMovePayPeriod(from: PayPeriodState, to: PayPeriodState): boolean {
  return ADMIN_MOVES[from]?.includes(to) ?? false
}

export function canAnswerPayPeriod(state: PayPeriodState): boolean {
  return state === "awaiting"
}

export const HOURS_IN_A_DAY = 24

const HOURS_HINT = `Hours must be a number from 0 to ${HOURS_IN_A_DAY}.`

export const hoursEntrySchema = z.object({
  date: calendarDateSchema,
  hours: z.number(HOURS_HINT).min(0, HOURS_HINT).max(HOURS_IN_A_DAY, HOURS_HINT),
  siteId: idSchema,
})
export type HoursEntry = z.infer<typeof hoursEntrySchema>

/** To the hundredth of an hour, so that 7.1 + 7.2 is not 14.299999999999999. */
export function totalHours(entries: readonly Pick<HoursEntry, "hours">[]): number {
  return Math.round(entries.reduce((sum, { hours }) => sum + hours, 0) * 100) / 100
}

/** "7 h 20 min", "8 h" or "45 min" */
export function formatHours(hours: number, t: Translate = phrase): string {
  const total = Math.round(hours * 60)
  const [whole, minutes] = [Math.floor(total / 60), total % 60]
  if (minutes === 0) return t("{{hours}} h", { hours: whole })
  return whole === 0
    ? t("{{minutes}} min", { minutes })
    : t("{{hours}} h {{minutes}} min", { hours: whole, minutes })
}

const changedDaySchema = z.object({
  date: calendarDateSchema,
  before: z.number(),
  after: z.number(),
})
export type ChangedDay = z.infer<typeof changedDaySchema>

/** The days whose total differs, in date order. A day with no entry has 0 hours. */
export function changedDays(
  before: readonly HoursEntry[],
  after: readonly HoursEntry[],
): ChangedDay[] {
  return [...new Set([...before, ...after].map((entry) => entry.date))]
    .sort()
    .map((date) => ({ date, before: hoursOn(date, before), after: hoursOn(date, after) }))
    .filter((day) => day.before !== day.after)
}

export function hoursOn(date: string, entries: readonly HoursEntry[]): number {
  return totalHours(entries.filter((entry) => entry.date === date))
}

const officeActSchema = z.object({
  at: instantSchema,
  by: z.string().optional().describe("The member of staff or key that made the change."),
  adminNote: z.string().optional(),
})

const correctionSchema = officeActSchema.extend({ days: z.array(changedDaySchema) })
export type HoursCorrection = z.infer<typeof correctionSchema>

const periodStepSchema = officeActSchema.extend({
  state: payPeriodStateSchema,
  disputeReason: z.string().optional(),
  corrections: z.array(correctionSchema).optional().describe("Made while in this state."),
})

export const payPeriodSchema = z
  .object({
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
    history: z.array(periodStepSchema),
  })
  .meta({ id: "PayPeriod" })
export type PayPeriod = z.infer<typeof payPeriodSchema>

export const DISPUTE_REASON_LENGTH = { min: 10, max: 500 } as const

export const disputeReasonSchema = paragraphSchema("the reason", DISPUTE_REASON_LENGTH.max).min(
  DISPUTE_REASON_LENGTH.min,
  phrase("Say what is wrong in at least {{min}} characters.", DISPUTE_REASON_LENGTH),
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
