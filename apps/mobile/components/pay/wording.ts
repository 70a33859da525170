import {
  type ClaimCategory,
  type ClaimState,
  formatPence,
  MAX_CLAIM_PENCE,
  type PayPeriodState,
  readTypedAmount,
} from "@cwc/domain"
import { WAITING_TO_SEND } from "@/components/sync/wording"
import type { StatusTagProps } from "@/components/ui/status-tag"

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
