import type { Records } from "@/services/records/records"
import { LANES } from "./action-kinds"
import type { Queue } from "./queue"

/**
 * No event says that a server is back, so a small read stands in for one. It is tried as a lane
 * starts to back off, and the queue is woken only when it succeeds after having failed.
 */
export function sendWhenServerReturns(queue: Queue, records: Records): void {
  let wasDown = false
  records.onRead("attendance", (page) => {
    if (page && wasDown) void queue.sync()
    wasDown = !page
  })
  queue.state.subscribe(({ lanes }, before) => {
    const hasJustFailed = LANES.some(
      (name) => lanes[name]?.is === "waiting" && lanes[name] !== before.lanes[name],
    )
    if (hasJustFailed) void records.refresh("attendance")
  })
}
