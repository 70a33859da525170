import { useEffect } from "react"
import { prepareForOffline } from "@/services/device/offline-readiness"
import { useAccount } from "./use-account"
import { useRecords } from "./use-records"

/** Downloads site RAMS and pending documents ahead, so that they open with no signal. */
export function useOfflineCopies(): void {
  const { downloads } = useAccount()
  const sites = useRecords("sites")
  const assignments = useRecords("assignments")
  const refreshedAt = Math.max(sites.dataUpdatedAt, assignments.dataUpdatedAt)

  useEffect(() => {
    if (!sites.data || !assignments.data || !refreshedAt) return
    const rams = sites.data.items.flatMap((site) => site.rams)
    const pending = assignments.data.items.flatMap(({ state, document }) =>
      state === "pending" ? [document] : [],
    )
    // What fails now is tried again after the next refresh.
    downloads.keepOffline([...rams, ...pending].map((document) => document.fileUrl)).catch(() => {})
    void prepareForOffline()
  }, [downloads, sites.data, assignments.data, refreshedAt])
}
