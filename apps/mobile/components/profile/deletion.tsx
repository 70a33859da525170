import { formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useCancelledDeletion } from "@/hooks/use-cancelled-deletion"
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

export function DeletionCancelled(): ReactElement | null {
  const cancellation = useCancelledDeletion()
  if (!cancellation) return null
  return (
    <Notice
      tone="info"
      title="Your deletion request was cancelled"
      detail={`Your employer cancelled it on ${formatInstant(cancellation.cancelledAt)}, and has kept your records. If you didn't agree to this, speak to them or ask again in Profile.`}
    >
      <ActionButton label="OK" weight="quiet" onPress={cancellation.acknowledge} />
    </Notice>
  )
}
