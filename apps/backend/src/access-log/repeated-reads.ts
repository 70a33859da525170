import { type AccessAction, HOUR_MS } from "@cwc/domain"
import type { NamedCaller } from "../http/callers"

let memory = { hour: 0, reads: new Map<string, Set<string>>() }

/**
 * The workers whom this process has already logged this caller as reading, in this clock hour.
 * A page that refreshes then writes nothing. Forgetting is safe: it only logs a read again.
 */
export function readsLoggedThisHour(
  { actor, role }: NamedCaller,
  action: AccessAction,
): Set<string> {
  const hour = Math.floor(Date.now() / HOUR_MS)
  if (memory.hour !== hour) memory = { hour, reads: new Map() }
  const key = [actor.id, role, action, actor.name].join(" ")
  const workerIds = memory.reads.get(key) ?? new Set()
  memory.reads.set(key, workerIds)
  return workerIds
}
