import { MINUTE_MS } from "@cwc/domain"
import { latestVisit, type Visit } from "@/services/attendance/visit"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

/** Undefined where the phone has never heard from the server, and so can't tell. */
export function useVisit(): Visit | null | undefined {
  // Polled, because an admin can check a worker out.
  const { data } = useRecords("attendance", MINUTE_MS)
  return latestVisit(data?.items ?? [], useActions()) ?? (data ? null : undefined)
}
