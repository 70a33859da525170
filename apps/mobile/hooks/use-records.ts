import type { Page } from "@cwc/domain"
import { useIsFocused } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useDeferredValue } from "react"
import type { RecordOf, ResourceName } from "@/services/records/resources"
import { useAccount } from "./use-account"

/** The cached records at once, refreshed when stale each time their screen comes into view. */
export function useRecords<Name extends ResourceName>(
  name: Name,
  refetchInterval?: number,
): UseQueryResult<Page<RecordOf<Name>>> {
  const { records } = useAccount()
  // Deferred, so that the screen is drawn before its requests are made.
  const enabled = useDeferredValue(useIsFocused(), false)
  return useQuery({ ...records.query(name), enabled, refetchInterval })
}
