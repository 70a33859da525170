import { type Fix, FIX_MAX_AGE_MS, SECOND_MS } from "@cwc/domain"
import { AppState, type NativeEventSubscription } from "react-native"
import { withinTime } from "@/lib/time-limit"
import { readOneFix, type TimedFix } from "@/services/device/location"

/** The longest that a worker is kept waiting for a position. */
const FIX_WAIT_MS = 2 * SECOND_MS
/** Leaves a slow fix 20 s to arrive before the one that it replaces is too old. */
const RENEW_EVERY_MS = 40 * SECOND_MS
/** Half an hour's worth, so that a form left open doesn't go on reading the position. */
const MOST_RENEWALS = 45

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

export interface CheckInFix {
  take(): Promise<Fix | null>
  stop(): void
}

/** Reads a fix now, and replaces it as it ages, so that one is ready however long the worker reads. */
export function startCheckInFix(): CheckInFix {
  let latest: TimedFix | null = null
  async function read(): Promise<TimedFix | null> {
    latest = (await readOneFix(FIX_MAX_AGE_MS)) ?? latest
    return latest
  }

  let reading = read()
  let renewals = 0
  const timer = setInterval(() => {
    if (AppState.currentState === "active" && ++renewals <= MOST_RENEWALS) reading = read()
  }, RENEW_EVERY_MS)
  const stop = (): void => clearInterval(timer)

  return {
    stop,
    async take() {
      stop()
      let isWanted = true
      // Once Submit has stopped waiting the worker is checked in, and no new read may start.
      const freshest = async (): Promise<TimedFix | null> =>
        ifFresh(latest) ?? ifFresh(await reading) ?? (isWanted ? readFreshFix(FIX_WAIT_MS) : null)
      const fix = await whileWorkerWaits(freshest())
      isWanted = false
      return fix
    },
  }
}
