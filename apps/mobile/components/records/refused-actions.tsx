import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import { retell, t } from "@/lib/words"
import { type Action, type ActionKind, ofKind } from "@/services/queue/action"
import { labelOf } from "@/services/queue/action-kinds"

interface RefusedActionsProps<Kind extends ActionKind> {
  kind: Kind
  only?: (action: Action<Kind>) => boolean
  onCorrect?: (clientId: string) => void
}

/** Explains, where it was made, why something that looked done has been undone. */
export function RefusedActions<Kind extends ActionKind>({
  kind,
  only,
  onCorrect,
}: RefusedActionsProps<Kind>): ReactElement[] {
  const { queue } = useAccount()
  const dismissing = useTask()
  return ofKind(useActions(), kind)
    .filter((action) => action.refused && (only?.(action) ?? true))
    .map((action) => (
      <Notice
        key={action.clientId}
        tone="danger"
        title={t("Not accepted: {{action}}", { action: labelOf(action) })}
        detail={retell(action.lastError)}
      >
        {onCorrect && (
          <ActionButton
            label={t("Correct and resend")}
            onPress={() => onCorrect(action.clientId)}
          />
        )}
        <ActionButton
          label={t("Dismiss")}
          weight="quiet"
          onPress={() => dismissing.run(() => queue.dismiss(action.clientId))}
        />
      </Notice>
    ))
}
