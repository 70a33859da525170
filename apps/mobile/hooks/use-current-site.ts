import { SECOND_MS, type Site } from "@cwc/domain"
import { useEffect } from "react"
import { siteWithCode } from "@/services/attendance/gate-code"
import { useRecords } from "./use-records"

const REFRESH_MS = 5 * SECOND_MS

/** A scanned site, kept up to date while there is signal. Undefined once its code is withdrawn. */
export function useCurrentSite(scanned: Site): Site | undefined {
  const { data, refetch } = useRecords("sites", REFRESH_MS)
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch])
  return siteWithCode(data?.items ?? [], scanned.qrTokenSha256)
}
