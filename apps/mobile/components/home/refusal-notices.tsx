import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import type { Visit } from "@/services/attendance/visit"
import { type Action, ofKind } from "@/services/queue/action"

function wordsFor(
  action: Action<"checkIn" | "checkOut">,
  openVisit: Visit | null,
): { title: string; advice: string } {
  const { siteName } = action.payload
  if (action.kind === "checkOut") {
    return {
      title: `Your check-out from ${siteName} was not accepted`,
      advice: "Tell the site manager that you have left.",
    }
  }
  if (action.stepsDone > 0) {
    const isStillThere = openVisit?.clientId === action.clientId
    return {
      title: `Your signature for ${siteName} was not accepted`,
      advice: isStillThere
        ? "You are on the fire roll call. Scan the code and check in again."
        : "That check-in is on record without it.",
    }
  }
  return {
    title: `Your check-in at ${siteName} was not accepted`,
    advice: openVisit
      ? "That check-in is not on record."
      : "You are not on the fire roll call. Tell the site manager now.",
  }
}

/** A refused check-in leaves someone inside and off the fire list, so it stays until it is seen. */
export function RefusalNotices({ openVisit }: { openVisit: Visit | null }): ReactElement {
  const { queue } = useAccount()
  const dismissing = useTask()
  const refused = ofKind(useActions(), "checkIn", "checkOut").filter((action) => action.refused)
  return (
    <>
      {refused.map((action) => {
        const { title, advice } = wordsFor(action, openVisit)
        return (
          <Notice
            key={action.clientId}
            tone="danger"
            title={title}
            detail={`${action.lastError} ${advice}`}
          >
            <ActionButton
              label="I understand"
              weight="main"
              onPress={() => dismissing.run(() => queue.dismiss(action.clientId))}
            />
          </Notice>
        )
      })}
    </>
  )
}
