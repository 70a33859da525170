import {
  type ChangedDay,
  type ClaimCategory,
  type ClaimState,
  formatHours,
  formatPence,
  MAX_CLAIM_PENCE,
  type PayPeriodState,
  readTypedAmount,
} from "@cwc/domain"
import { WAITING_TO_SEND } from "@/components/sync/wording"
import type { StatusTagProps } from "@/components/ui/status-tag"
import { countOf } from "@/lib/words"

export type PayState = ClaimState | PayPeriodState

export const STATE_TAGS: Record<PayState, StatusTagProps> = {
  draft: { label: "Draft", tone: "neutral" },
  submitted: { label: "Submitted", tone: "info" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  awaiting: { label: "Awaiting", tone: "warning" },
  confirmed: { label: "Confirmed", tone: "success" },
  disputed: { label: "Disputed", tone: "danger" },
  resolved: { label: "Resolved", tone: "info" },
  paid: { label: "Paid", tone: "success" },
  void: { label: "Withdrawn", tone: "neutral" },
}

export function tagOf({ state, queued }: { state: PayState; queued: boolean }): StatusTagProps {
  return queued ? WAITING_TO_SEND : STATE_TAGS[state]
}

/** "8 hours" or "7 h 20 min" */
export function hoursWorked(hours: number): string {
  return Number.isInteger(hours) ? countOf(hours, "hour") : formatHours(hours)
}

export function beforeAndAfter({ before, after }: ChangedDay): string {
  return `Was ${formatHours(before)}, now ${formatHours(after)}`
}

export const CATEGORY_LABELS: Record<ClaimCategory, string> = {
  travel: "Travel",
  tools: "Tools",
  materials: "Materials",
  accommodation: "Accommodation",
  other: "Other",
}

export const SAVING_WORDS = {
  untouched: "Saves as you type",
  saving: "Saving…",
  saved: "Draft saved on this phone",
  failed: "Draft not saved",
}

/** Null until what was typed reads as an amount. */
export function amountOf(typed: string): string | null {
  const reading = readTypedAmount(typed)
  return reading.ok && reading.value <= MAX_CLAIM_PENCE ? formatPence(reading.value) : null
}

export function amountHint(typed: string): string {
  return amountOf(typed) ?? `Up to ${formatPence(MAX_CLAIM_PENCE)}`
}
