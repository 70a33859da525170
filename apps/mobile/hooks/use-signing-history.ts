import { useEffect } from "react"
import {
  mergeSignings,
  queuedSignings,
  type Signing,
  signingsIn,
} from "@/services/documents/signing"
import { useAccount } from "./use-account"
import { type History, useHistory } from "./use-history"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"
import { useStampWatch } from "./use-stamp-watch"

type SigningHistory = Omit<History<unknown>, "items"> & { signings: Signing[] }

export function useSigningHistory(): SigningHistory {
  const { records } = useAccount()
  const { items = [], query, older } = useHistory("signingHistory")
  const queued = queuedSignings(useActions())
  const assignments = useRecords("assignments").data?.items ?? []
  const visits = useRecords("attendance").data?.items ?? []
  useStampWatch(
    "signingHistory",
    items.some((entry) => entry.kind === "document" && !entry.stampedCopyUrl),
  )

  // No write answers with an entry of this list, so it is read again whenever one is sent.
  const queuedCount = queued.length
  useEffect(() => {
    void records.client.invalidateQueries({ queryKey: ["signingHistory"], exact: true })
  }, [records, queuedCount])

  const history = { items, hasOlder: older !== null }
  return { signings: mergeSignings(history, signingsIn(assignments, visits), queued), query, older }
}
