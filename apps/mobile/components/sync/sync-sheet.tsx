import { SECOND_MS } from "@cwc/domain"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Row, RowGroup } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { useAccount } from "@/hooks/use-account"
import { useNow } from "@/hooks/use-now"
import { useTask } from "@/hooks/use-task"
import { formatRecent, retell, t } from "@/lib/words"
import type { Action } from "@/services/queue/action"
import { labelOf, nextStepOf } from "@/services/queue/action-kinds"
import { firstIn, type QueueState } from "@/services/queue/queue-state"

function progressOf(action: Action, { actions, lanes }: QueueState, now: number): string {
  const laneName = nextStepOf(action)?.lane
  const lane = laneName && firstIn(laneName, actions) === action ? lanes[laneName] : undefined
  const arrived = laneName === "gate-signature" ? `${t("Only your signature is left.")} ` : ""
  if (lane?.is === "sending") return `${arrived}${t("Sending…")}`
  if (lane?.is !== "waiting") return `${arrived}${t("Waiting to be sent.")}`
  const seconds = Math.max(1, Math.round((lane.until - now) / SECOND_MS))
  const wait =
    seconds < 60
      ? t("{{seconds}} s", { seconds })
      : t("{{minutes}} min", { minutes: Math.round(seconds / 60) })
  return `${arrived}${retell(action.lastError)} ${t("Next try in {{wait}}.", { wait })}`
}

export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { queue } = useAccount()
  const state = useStore(queue.state)
  const now = useNow(SECOND_MS)
  const syncing = useTask()
  const dismissing = useTask()
  const queued = state.actions.filter((action) => !action.refused)
  const refused = state.actions.filter((action) => action.refused)
  const savedAt = (action: Action): string =>
    t("Saved {{time}}.", { time: formatRecent(action.createdAt, now) })

  return (
    <Sheet
      title={t("Sync")}
      onClose={onClose}
      footer={
        queued.length > 0 && (
          <ActionButton
            label={t("Sync now")}
            glyph="refresh-cw"
            busyLabel={syncing.busy && t("Syncing…")}
            onPress={() => syncing.run(queue.sync)}
          />
        )
      }
    >
      {refused.length > 0 && (
        <RowGroup caption={t("Not accepted")}>
          {refused.map((action) => (
            <Row
              key={action.clientId}
              danger
              title={labelOf(action)}
              detail={`${savedAt(action)} ${retell(action.lastError)}`}
              trailing={
                <ActionButton
                  label={t("Dismiss")}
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
          title={t("{{count}} saved actions can't be read", { count: state.unreadableCount })}
          detail={t(
            "Nothing has been deleted. Update the app, and tell your site manager in case it was a check-in.",
          )}
        />
      )}
      {queued.length > 0 && (
        <RowGroup caption={t("Saved on this phone")}>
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
          title={t("Nothing is waiting to be sent")}
          detail={t("With no signal, what you do is saved here and sent by itself later.")}
        />
      )}
    </Sheet>
  )
}
