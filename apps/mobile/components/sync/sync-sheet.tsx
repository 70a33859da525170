import { formatRecent, SECOND_MS } from "@cwc/domain"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Row, RowGroup } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { useAccount } from "@/hooks/use-account"
import { useNow } from "@/hooks/use-now"
import { useTask } from "@/hooks/use-task"
import { countOf } from "@/lib/words"
import type { Action } from "@/services/queue/action"
import { labelOf, nextStepOf } from "@/services/queue/action-kinds"
import { firstIn, type QueueState } from "@/services/queue/queue-state"

function progressOf(action: Action, { actions, lanes }: QueueState, now: number): string {
  const laneName = nextStepOf(action)?.lane
  const lane = laneName && firstIn(laneName, actions) === action ? lanes[laneName] : undefined
  const arrived = laneName === "gate-signature" ? "Only your signature is left. " : ""
  if (lane?.is === "sending") return `${arrived}Sending…`
  if (lane?.is !== "waiting") return `${arrived}Waiting to be sent.`
  const seconds = Math.max(1, Math.round((lane.until - now) / SECOND_MS))
  const wait = seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`
  return `${arrived}${action.lastError ?? ""} Next try in ${wait}.`
}

export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { queue } = useAccount()
  const state = useStore(queue.state)
  const now = useNow(SECOND_MS)
  const syncing = useTask()
  const dismissing = useTask()
  const queued = state.actions.filter((action) => !action.refused)
  const refused = state.actions.filter((action) => action.refused)
  const savedAt = (action: Action): string => `Saved ${formatRecent(action.createdAt, now)}.`

  return (
    <Sheet
      title="Sync"
      onClose={onClose}
      footer={
        queued.length > 0 && (
          <ActionButton
            label="Sync now"
            glyph="refresh-cw"
            busyLabel={syncing.busy && "Syncing…"}
            onPress={() => syncing.run(queue.sync)}
          />
        )
      }
    >
      {refused.length > 0 && (
        <RowGroup caption="Not accepted">
          {refused.map((action) => (
            <Row
              key={action.clientId}
              danger
              title={labelOf(action)}
              detail={`${savedAt(action)} ${action.lastError}`}
              trailing={
                <ActionButton
                  label="Dismiss"
                  weight="secondary"
                  onPress={() => dismissing.run(() => queue.dismiss(action.clientId))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {dismissing.error && <Notice tone="danger" title={dismissing.error} />}
      {state.unreadableCount > 0 && (
        <Notice
          tone="danger"
          title={`${countOf(state.unreadableCount, "saved action")} can't be read`}
          detail="Nothing has been deleted. Update the app, and tell your site manager in case it was a check-in."
        />
      )}
      {queued.length > 0 && (
        <RowGroup caption="Saved on this phone">
          {queued.map((action) => (
            <Row
              key={action.clientId}
              glyph="clock"
              title={labelOf(action)}
              detail={`${savedAt(action)} ${progressOf(action, state, now)}`}
            />
          ))}
        </RowGroup>
      )}
      {state.actions.length + state.unreadableCount === 0 && (
        <Notice
          tone="success"
          title="Nothing is waiting to be sent"
          detail="With no signal, what you do is saved here and sent by itself later."
        />
      )}
    </Sheet>
  )
}
