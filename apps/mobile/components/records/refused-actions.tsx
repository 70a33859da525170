import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import { type ActionKind, ofKind } from "@/services/queue/action"
import { labelOf } from "@/services/queue/action-kinds"

/** Explains, where it was made, why something that looked done has been undone. */
export function RefusedActions({ kind }: { kind: ActionKind }): ReactElement[] {
  const { queue } = useAccount()
  const dismissing = useTask()
  return ofKind(useActions(), kind)
    .filter((action) => action.refused)
    .map((action) => (
      <Notice
        key={action.clientId}
        tone="danger"
        title={`Not accepted: ${labelOf(action)}`}
        detail={action.lastError}
      >
        <ActionButton
          label="Dismiss"
          weight="quiet"
          onPress={() => dismissing.run(() => queue.dismiss(action.clientId))}
        />
      </Notice>
    ))
}
