import { shiftDate } from "../support/shift-date"
import { state } from "./state"

/** Gives the phone a clock that can be wrong, and timers that can be hurried and die with the app. */
export function installClock() {
  shiftDate(() => state.clockOffsetMs)

  for (const [startName, stopName] of [
    ["setTimeout", "clearTimeout"],
    ["setInterval", "clearInterval"],
  ] as const) {
    const start = globalThis[startName] as (run: () => void, ms: number) => unknown
    const stop = globalThis[stopName] as (timer: unknown) => void
    const cancel = (timer: unknown) => {
      state.process.timers.delete(timer)
      stop(timer)
    }
    const schedule = (run: (...details: unknown[]) => void, ms = 0, ...details: unknown[]) => {
      const noted = {
        dueAt: performance.now() + ms,
        fire() {
          if (startName === "setTimeout") cancel(timer)
          noted.dueAt = performance.now() + ms
          run(...details)
        },
      }
      const timer = start(noted.fire, ms)
      state.process.timers.set(timer, noted)
      return timer
    }
    Object.assign(globalThis, { [startName]: schedule, [stopName]: cancel })
  }
}

export function skipTime(ms: number) {
  const { timers } = state.process
  state.clockOffsetMs += ms
  for (const [id, timer] of Array.from(timers)) {
    timer.dueAt -= ms
    if (timers.has(id) && timer.dueAt <= performance.now()) timer.fire()
  }
}
