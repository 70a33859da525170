import type { Action } from "./action"
import { type LaneName, nextStepOf } from "./action-kinds"
import type { StoredActions } from "./action-store"
import type { LaneState } from "./lane"

export interface QueueState extends StoredActions {
  lanes: Partial<Record<LaneName, LaneState>>
}

/** The action that a lane is sending, or will send next. */
export function firstIn(lane: LaneName, actions: readonly Action[]): Action | undefined {
  return actions.find((action) => !action.refused && nextStepOf(action)?.lane === lane)
}
