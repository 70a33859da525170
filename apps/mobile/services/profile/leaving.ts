import { SECOND_MS } from "@cwc/domain"
import { withinTime } from "@/lib/time-limit"
import { labelOf } from "@/services/queue/action-kinds"
import type { Queue } from "@/services/queue/queue"

const LAST_SYNC_MS = 5 * SECOND_MS

/** Sends what it can in a few seconds, and names each action still to send. */
export async function syncBeforeLeaving(queue: Queue): Promise<string[]> {
  await withinTime(LAST_SYNC_MS, queue.sync())
  return queue.state
    .getState()
    .actions.flatMap((action) => (action.refused ? [] : [labelOf(action)]))
}
