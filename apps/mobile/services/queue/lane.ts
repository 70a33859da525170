import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import type { Clock } from "@/lib/clock"

const FIRST_WAITS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS]
const LONGEST_WAIT_MS = 10 * MINUTE_MS

/** After `failed`, the count of failures in a row sets the wait. */
export type Outcome = "sent" | "idle" | { failed: number }

export type LaneState = { is: "idle" } | { is: "sending" } | { is: "waiting"; until: number }

export interface Lane {
  /** Sends now, cutting short any wait. */
  wake(): void
  /** Sends now, unless it is waiting after a failure. */
  nudge(): void
  /** The run under way, if any. It never rejects. */
  running(): Promise<void> | undefined
  stop(): void
}

export interface LaneSurroundings {
  clock: Clock
  /** Keeps a pocketed app running until the work ends. */
  keepAwake(work: () => Promise<void>): Promise<void>
}

/** Resolves at a moment when none of these lanes is sending. */
export async function settled(lanes: readonly Lane[]): Promise<void> {
  while (lanes.some((lane) => lane.running()))
    await Promise.all(lanes.map((lane) => lane.running()))
}

/** Sends one request at a time until none is left, backing off after each failure. */
export function createLane(
  sendNext: () => Promise<Outcome>,
  { clock, keepAwake }: LaneSurroundings,
  onState: (state: LaneState) => void,
): Lane {
  let run: Promise<void> | undefined
  let cancelWait: (() => void) | undefined
  // A call that arrives mid-request may know something newer, such as a new signal.
  let calledMidSend: "wake" | "nudge" | undefined
  let stopped = false

  async function drain(): Promise<void> {
    onState({ is: "sending" })
    let outcome: Outcome
    do {
      calledMidSend = undefined
      outcome = await sendNext()
    } while (
      !stopped &&
      (outcome === "sent" || calledMidSend === "wake" || (outcome === "idle" && calledMidSend))
    )

    run = undefined
    if (stopped || typeof outcome === "string") return onState({ is: "idle" })
    const waitMs = FIRST_WAITS_MS[outcome.failed - 1] ?? LONGEST_WAIT_MS
    cancelWait = clock.after(waitMs, wake)
    onState({ is: "waiting", until: clock.now() + waitMs })
  }

  function endWait(): void {
    cancelWait?.()
    cancelWait = undefined
  }

  function wake(): void {
    endWait()
    if (run) calledMidSend = "wake"
    else if (!stopped) run = keepAwake(() => Promise.resolve().then(drain))
  }

  return {
    wake,
    nudge() {
      if (run) calledMidSend ??= "nudge"
      else if (!cancelWait) wake()
    },
    running: () => run,
    stop() {
      stopped = true
      endWait()
    },
  }
}
