import { type Fix, FIX_MAX_AGE_MS, SECOND_MS } from "@cwc/domain"
import { readOneFix, type TimedFix } from "@/services/device/location"
import { withinTime } from "@/services/device/time-limit"

/** The longest that a worker is kept waiting for a position. */
export const FIX_WAIT_MS = 2 * SECOND_MS

function ifFresh(timed: TimedFix | null): TimedFix | null {
  return timed && Math.abs(Date.now() - timed.takenAt) <= FIX_MAX_AGE_MS ? timed : null
}

export async function readFreshFix(timeoutMs: number): Promise<TimedFix | null> {
  return ifFresh(await readOneFix(timeoutMs))
}

/** Starts the check-in's one fix now, so that it is ready when the returned function asks for it. */
export function startCheckInFix(): () => Promise<Fix | null> {
  const first = readOneFix(FIX_MAX_AGE_MS)
  return async () => {
    let isWanted = true
    // Once Submit has stopped waiting the worker is checked in, and no new read may start.
    const firstOrReplacement = async (): Promise<TimedFix | null> =>
      ifFresh(await first) ?? (isWanted ? readFreshFix(FIX_WAIT_MS) : null)
    const timed = await withinTime(FIX_WAIT_MS, firstOrReplacement())
    isWanted = false
    return timed?.fix ?? null
  }
}
