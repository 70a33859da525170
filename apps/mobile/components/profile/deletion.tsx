import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useCancelledDeletion } from "@/hooks/use-cancelled-deletion"
import { useActions } from "@/hooks/use-queue"
import { formatInstant, t } from "@/lib/words"
import { requestDeletion } from "@/services/profile/own-data"
import { ofKind } from "@/services/queue/action"

const consequences = (): string =>
  t(
    "This stops you checking in to any site. Your employer carries out the deletion, and may have to keep some records by law.",
  )

export function DeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { queue } = useAccount()
  return (
    <ConfirmDialog
      title={t("Ask for your data to be deleted?")}
      message={consequences()}
      answers={[
        {
          label: t("Request deletion"),
          weight: "danger",
          busyLabel: t("Requesting…"),
          run: () => requestDeletion(queue).then(onClose),
        },
      ]}
      onCancel={onClose}
    />
  )
}

export function DeletionPending({ requestedAt }: { requestedAt: string }): ReactElement {
  const isQueued = ofKind(useActions(), "requestDeletion").some((action) => !action.refused)
  const progress = isQueued
    ? t("Waiting to send.")
    : t("Requested {{date}}.", { date: formatInstant(requestedAt) })
  return (
    <Notice
      tone="warning"
      title={t("Deletion request pending")}
      detail={`${progress} ${consequences()} ${t("Speak to them if you change your mind.")}`}
    />
  )
}

export function DeletionCancelled(): ReactElement | null {
  const cancellation = useCancelledDeletion()
  if (!cancellation) return null
  return (
    <Notice
      tone="info"
      title={t("Your deletion request was cancelled")}
      detail={t(
        "Your employer cancelled it on {{date}}, and has kept your records. If you didn't agree to this, speak to them or ask again in Profile.",
        { date: formatInstant(cancellation.cancelledAt) },
      )}
    >
      <ActionButton label={t("OK")} weight="quiet" onPress={cancellation.acknowledge} />
    </Notice>
  )
}
