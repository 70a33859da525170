import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { latestVisit, type Visit } from "@/services/attendance/visit"
import { useAccount } from "./use-account"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

const WHILE_SERVER_IS_DOWN_MS = 5 * SECOND_MS

/** `visit` is undefined where the phone has never heard from the server, and so can't tell. */
export function useVisit(): { visit: Visit | null | undefined; query: UseQueryResult } {
  const query = useRecords("attendance")
  const visit = latestVisit(query.data?.items ?? [], useActions())
  return { visit: visit ?? (query.data ? null : undefined), query }
}

/** For the app's root. Polling is how it hears of an office's check-out, and of a server's return. */
export function usePolledVisit(): Visit | null {
  const actions = useActions()
  const hasUnsent = actions.some((action) => !action.refused)
  const { data } = useQuery({
    ...useAccount().records.query("attendance"),
    refetchInterval: ({ state }) =>
      hasUnsent && state.error ? WHILE_SERVER_IS_DOWN_MS : MINUTE_MS,
  })
  return latestVisit(data?.items ?? [], actions)
}
