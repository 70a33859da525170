import { setImmediate } from "node:timers/promises"

/** Lets everything run that is not waiting for a timer, the disk or the network. */
export const quiet = () => setImmediate()

export function manualClock(start = Date.UTC(2026, 2, 2, 7, 42)) {
  const timers = new Set<{ at: number; run: () => void }>()
  let elapsed = 0
  let offset = start
  const earliest = () => [...timers].sort((a, b) => a.at - b.at)[0]

  /** Moves to the next timer and runs it. False if there is none. */
  function fireNext() {
    const timer = earliest()
    if (!timer) return false
    timers.delete(timer)
    elapsed = timer.at
    timer.run()
    return true
  }

  return {
    now: () => Math.floor(offset + elapsed),
    after(ms: number, run: () => void) {
      const timer = { at: elapsed + ms, run }
      timers.add(timer)
      return () => void timers.delete(timer)
    },
    fireNext,
    async pass(ms: number) {
      const until = elapsed + ms
      for (await quiet(); (earliest()?.at ?? Infinity) <= until; await quiet()) fireNext()
      elapsed = until
    },
    /** Sets the phone's clock forward or back, which moves no timer. */
    jump: (ms: number) => void (offset += ms),
    dropTimers: () => timers.clear(),
  }
}
