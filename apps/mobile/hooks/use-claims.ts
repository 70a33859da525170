import type { Claim } from "@cwc/domain"
import { type HeldClaim, withQueuedClaims } from "@/services/pay/claims"
import { useAccount } from "./use-account"
import { type History, useHistory } from "./use-history"
import { useActions } from "./use-queue"

export function useClaims(
  refetchInterval?: number,
): Omit<History<Claim>, "items"> & { claims: HeldClaim[] } {
  const { queue } = useAccount()
  const actions = useActions()
  const { items = [], ...history } = useHistory("claims", refetchInterval)
  return { ...history, claims: withQueuedClaims(items, actions, queue.fileName) }
}
