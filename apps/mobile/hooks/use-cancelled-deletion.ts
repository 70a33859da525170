import { useQuery } from "@tanstack/react-query"
import { keyValue } from "@/services/device/key-value"
import { useAccount } from "./use-account"
import { useMe } from "./use-me"

interface CancelledDeletion {
  cancelledAt: string
  acknowledge(): void
}

/** The employer's cancelling of a deletion request, until the worker has acknowledged it. */
export function useCancelledDeletion(): CancelledDeletion | null {
  const { workerId, records } = useAccount()
  const me = useMe()
  const key = `deletion-cancellation-seen/${workerId}`
  const cancelledAt = me?.deletionRequestedAt ? null : me?.deletionCancelledAt
  const seen = useQuery({
    queryKey: [key],
    queryFn: () => keyValue.get(key),
    staleTime: "static",
    enabled: Boolean(cancelledAt),
  })
  if (!cancelledAt || seen.isPending || seen.data === cancelledAt) return null
  return {
    cancelledAt,
    acknowledge() {
      records.client.setQueryData([key], cancelledAt)
      // If this can't be kept, the notice only shows once more.
      keyValue.set(key, cancelledAt).catch(() => {})
    },
  }
}
