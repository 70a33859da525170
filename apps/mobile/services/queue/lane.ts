import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import type { Clock } from "@/lib/clock"

const FIRST_WAITS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS]
const LONGEST_WAIT_MS = 10 * MINUTE_MS

/** After `failed`, the count of failures in a row sets the wait. */
export type Turn = "sent" | "idle" | { failed: number }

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

/** Resolves at a moment when none of these lanes is sending. */
export async function settled(lanes: readonly Lane[]): Promise<void> {
  while (lanes.some((lane) => lane.running()))
    await Promise.all(lanes.map((lane) => lane.running()))
}

/** Takes turns one at a time until there is nothing to send, backing off after each failure. */
export function createLane(
  takeTurn: () => Promise<Turn>,
  clock: Clock,
  onState: (state: LaneState) => void,
): Lane {
  let run: Promise<void> | undefined
  let cancelWait: (() => void) | undefined
  // A call that arrives mid-turn may know something that the turn did not, such as a new signal.
  let calledMidTurn: "wake" | "nudge" | undefined
  let stopped = false

  async function takeTurns(): Promise<void> {
    onState({ is: "sending" })
    let turn: Turn
    do {
      calledMidTurn = undefined
      turn = await takeTurn()
    } while (
      !stopped &&
      (turn === "sent" || calledMidTurn === "wake" || (turn === "idle" && calledMidTurn))
    )

    run = undefined
    if (stopped || typeof turn === "string") return onState({ is: "idle" })
    const waitMs = FIRST_WAITS_MS[turn.failed - 1] ?? LONGEST_WAIT_MS
    cancelWait = clock.after(waitMs, wake)
    onState({ is: "waiting", until: clock.now() + waitMs })
  }

  function endWait(): void {
    cancelWait?.()
    cancelWait = undefined
  }

  function wake(): void {
    endWait()
    if (run) calledMidTurn = "wake"
    else if (!stopped) run = Promise.resolve().then(takeTurns)
  }

  return {
    wake,
    nudge() {
      if (run) calledMidTurn ??= "nudge"
      else if (!cancelWait) wake()
    },
    running: () => run,
    stop() {
      stopped = true
      endWait()
    },
  }
}
