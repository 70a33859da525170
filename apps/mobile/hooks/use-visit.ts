import { MINUTE_MS } from "@cwc/domain"
import type { UseQueryResult } from "@tanstack/react-query"
import { latestVisit, type Visit } from "@/services/attendance/visit"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

/** `visit` is undefined where the phone has never heard from the server, and so can't tell. */
export function useVisit(): { visit: Visit | null | undefined; query: UseQueryResult } {
  // Polled, because an admin can check a worker out.
  const query = useRecords("attendance", MINUTE_MS)
  const visit = latestVisit(query.data?.items ?? [], useActions())
  return { visit: visit ?? (query.data ? null : undefined), query }
}
