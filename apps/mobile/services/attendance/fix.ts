import { type Fix, FIX_MAX_AGE_MS, SECOND_MS } from "@cwc/domain"
import { readOneFix, type TimedFix } from "@/services/device/location"
import { withinTime } from "@/services/device/time-limit"

/** The longest that a worker is kept waiting for a position. */
export const FIX_WAIT_MS = 2 * SECOND_MS

function ifFresh(timed: TimedFix | null): Fix | null {
  return timed && Math.abs(Date.now() - timed.takenAt) <= FIX_MAX_AGE_MS ? timed.fix : null
}

export async function readFreshFix(timeoutMs: number): Promise<Fix | null> {
  return ifFresh(await readOneFix(timeoutMs))
}

/** Starts the check-in's one fix now, so that it is ready when the returned function asks for it. */
export function startCheckInFix(): () => Promise<Fix | null> {
  const first = readOneFix(FIX_MAX_AGE_MS)
  const firstOrReplacement = async (): Promise<Fix | null> =>
    ifFresh(await first) ?? readFreshFix(FIX_WAIT_MS)
  return () => withinTime(FIX_WAIT_MS, firstOrReplacement())
}
