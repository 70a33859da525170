import {
  type ChangedDay,
  type ClaimCategory,
  type ClaimState,
  MAX_CLAIM_PENCE,
  type PayPeriodState,
  readTypedAmount,
} from "@cwc/domain"
import { waitingToSend } from "@/components/sync/wording"
import type { StatusTagProps } from "@/components/ui/status-tag"
import { formatHours, formatPence, t } from "@/lib/words"
import type { Saving } from "@/services/drafts/drafts"

export type PayState = ClaimState | PayPeriodState

export const stateTags = (): Record<PayState, StatusTagProps> => ({
  draft: { label: t("Draft"), tone: "neutral" },
  submitted: { label: t("Submitted"), tone: "info" },
  approved: { label: t("Approved"), tone: "success" },
  rejected: { label: t("Rejected"), tone: "danger" },
  awaiting: { label: t("Awaiting"), tone: "warning" },
  confirmed: { label: t("Confirmed"), tone: "success" },
  disputed: { label: t("Disputed"), tone: "danger" },
  resolved: { label: t("Resolved"), tone: "info" },
  paid: { label: t("Paid"), tone: "success" },
  void: { label: t("Withdrawn"), tone: "neutral" },
})

export function tagOf({ state, queued }: { state: PayState; queued: boolean }): StatusTagProps {
  return queued ? waitingToSend() : stateTags()[state]
}

/** "8 hours" or "7 h 20 min" */
export function hoursWorked(hours: number): string {
  return Number.isInteger(hours) ? t("{{count}} hours", { count: hours }) : formatHours(hours)
}

export function beforeAndAfter({ before, after }: ChangedDay): string {
  return t("Was {{before}}, now {{after}}", {
    before: formatHours(before),
    after: formatHours(after),
  })
}

export const categoryLabels = (): Record<ClaimCategory, string> => ({
  travel: t("Travel"),
  tools: t("Tools"),
  materials: t("Materials"),
  accommodation: t("Accommodation"),
  other: t("Other"),
})

export const savingWords = (): Record<Saving["is"] | "untouched", string> => ({
  untouched: t("Saves as you type"),
  saving: t("Saving…"),
  saved: t("Draft saved on this phone"),
  failed: t("Draft not saved"),
})

/** Null until what was typed reads as an amount. */
export function amountOf(typed: string): string | null {
  const reading = readTypedAmount(typed)
  return reading.ok && reading.value <= MAX_CLAIM_PENCE ? formatPence(reading.value) : null
}

export function amountHint(typed: string): string {
  return amountOf(typed) ?? t("Up to {{amount}}", { amount: formatPence(MAX_CLAIM_PENCE) })
}
