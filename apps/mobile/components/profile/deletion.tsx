import { formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useActions } from "@/hooks/use-queue"
import { requestDeletion } from "@/services/profile/own-data"
import { ofKind } from "@/services/queue/action"

const CONSEQUENCES =
  "This stops you checking in to any site. Your employer carries out the deletion, and may have to keep some records by law."

export function DeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { queue } = useAccount()
  return (
    <ConfirmDialog
      title="Ask for your data to be deleted?"
      message={CONSEQUENCES}
      answers={[
        {
          label: "Request deletion",
          weight: "danger",
          busyLabel: "Requesting…",
          run: () => requestDeletion(queue).then(onClose),
        },
      ]}
      onCancel={onClose}
    />
  )
}

export function DeletionPending({ requestedAt }: { requestedAt: string }): ReactElement {
  const isQueued = ofKind(useActions(), "requestDeletion").some((action) => !action.refused)
  const progress = isQueued ? "Waiting to send." : `Requested ${formatInstant(requestedAt)}.`
  return (
    <Notice
      tone="warning"
      title="Deletion request pending"
      detail={`${progress} ${CONSEQUENCES} Speak to them if you change your mind.`}
    />
  )
}
