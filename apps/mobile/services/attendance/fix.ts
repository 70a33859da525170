import { type Fix, FIX_MAX_AGE_MS, SECOND_MS } from "@cwc/domain"
import { AppState, type NativeEventSubscription } from "react-native"
import { withinTime } from "@/lib/time-limit"
import { readOneFix, type TimedFix } from "@/services/device/location"

/** The longest that a worker is kept waiting for a position. */
const FIX_WAIT_MS = 2 * SECOND_MS

function ifFresh(timed: TimedFix | null): TimedFix | null {
  return timed && Math.abs(Date.now() - timed.takenAt) <= FIX_MAX_AGE_MS ? timed : null
}

export async function readFreshFix(timeoutMs: number): Promise<TimedFix | null> {
  return ifFresh(await readOneFix(timeoutMs))
}

/** Timers stop when the phone goes into a pocket, so that ends the wait too, and the action is saved. */
async function whileWorkerWaits(reading: Promise<TimedFix | null>): Promise<Fix | null> {
  let listener: NativeEventSubscription | undefined
  const putAway = new Promise<null>((resolve) => {
    listener = AppState.addEventListener("change", (state) => state === "active" || resolve(null))
  })
  const timed = await withinTime(FIX_WAIT_MS, Promise.race([reading, putAway]))
  listener?.remove()
  return timed?.fix ?? null
}

export function readCheckOutFix(): Promise<Fix | null> {
  return whileWorkerWaits(readFreshFix(FIX_WAIT_MS))
}

/** Starts the check-in's one fix now, so that it is ready when the returned function asks for it. */
export function startCheckInFix(): () => Promise<Fix | null> {
  const first = readOneFix(FIX_MAX_AGE_MS)
  return async () => {
    let isWanted = true
    // Once Submit has stopped waiting the worker is checked in, and no new read may start.
    const firstOrReplacement = async (): Promise<TimedFix | null> =>
      ifFresh(await first) ?? (isWanted ? readFreshFix(FIX_WAIT_MS) : null)
    const fix = await whileWorkerWaits(firstOrReplacement())
    isWanted = false
    return fix
  }
}
