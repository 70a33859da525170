import type { StoreApi } from "zustand/vanilla"
import type { LaneName } from "./action-kinds"
import { firstIn, type QueueState } from "./queue-state"

const GATE_LANES: LaneName[] = ["attendance", "gate-signature"]

function isSendingFromGate({ lanes, actions }: QueueState): boolean {
  return GATE_LANES.some((name) => lanes[name]?.is === "sending" && firstIn(name, actions))
}

function nextChange(state: StoreApi<QueueState>): Promise<void> {
  return new Promise((resolve) => {
    const stop = state.subscribe(() => {
      stop()
      resolve()
    })
  })
}

/** Runs a read only while no check-in, check-out or gate signature needs the link. */
export async function givingWay<T>(
  state: StoreApi<QueueState>,
  cancelled: AbortSignal,
  request: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  for (;;) {
    while (isSendingFromGate(state.getState())) await nextChange(state)
    const attempt = new AbortController()
    const abort = (): void => attempt.abort()
    const stop = state.subscribe((now) => isSendingFromGate(now) && abort())
    // AbortSignal.any needs Safari 17.4 or Chrome 116.
    cancelled.addEventListener("abort", abort)
    if (cancelled.aborted) abort()
    try {
      return await request(attempt.signal)
    } catch (error) {
      if (cancelled.aborted || !attempt.signal.aborted) throw error
    } finally {
      stop()
      cancelled.removeEventListener("abort", abort)
    }
  }
}
