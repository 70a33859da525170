import type { Worker } from "@cwc/domain"
import { ofKind } from "@/services/queue/action"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

/** The signed-in worker, with a deletion request counted from the moment that it is queued. */
export function useMe(): Worker | undefined {
  const me = useRecords("me").data?.items[0]
  const request = ofKind(useActions(), "requestDeletion").find((action) => !action.refused)
  return me && { ...me, deletionRequestedAt: me.deletionRequestedAt ?? request?.createdAt ?? null }
}
