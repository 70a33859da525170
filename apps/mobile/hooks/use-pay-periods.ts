import type { PayPeriod } from "@cwc/domain"
import { type HeldPeriod, withQueuedAnswer } from "@/services/pay/hours"
import { type History, useHistory } from "./use-history"
import { useActions } from "./use-queue"

export function usePayPeriods(
  refetchInterval?: number,
): Omit<History<PayPeriod>, "items"> & { periods: HeldPeriod[] } {
  const actions = useActions()
  const { items = [], ...history } = useHistory("payPeriods", refetchInterval)
  return { ...history, periods: items.map((period) => withQueuedAnswer(period, actions)) }
}
