import { SECOND_MS } from "@cwc/domain"
import { useRecords } from "./use-records"

const STAMP_POLL_MS = 2 * SECOND_MS

/** Asks again while a stamped copy is awaited and its screen is in view. */
export function useStampWatch(name: "assignments" | "signingHistory", isAwaited: boolean): void {
  useRecords(name, isAwaited ? STAMP_POLL_MS : undefined)
}
