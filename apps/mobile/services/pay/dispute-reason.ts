import type { PayPeriod } from "@cwc/domain"
import { keyValue } from "@/services/device/key-value"

const keyOf = (workerId: string, periodId: string): string =>
  `dispute-reason/${workerId}/${periodId}`

/** Kept from the first letter until the server has it, so no kill or refusal can lose it. */
export function keepReason(workerId: string, periodId: string, typed: string): Promise<void> {
  return keyValue.set(keyOf(workerId, periodId), typed)
}

export function keptReason({ workerId, id }: PayPeriod): Promise<string | null> {
  return keyValue.get(keyOf(workerId, id)).catch(() => null)
}

/** `period` is as the server gave it. */
export async function forgetReasonIfDone(period: PayPeriod): Promise<void> {
  if (period.state === "awaiting") {
    const kept = (await keptReason(period))?.trim()
    if (!period.history.some((step) => kept && step.disputeReason === kept)) return
  }
  await keyValue.remove(keyOf(period.workerId, period.id))
}
