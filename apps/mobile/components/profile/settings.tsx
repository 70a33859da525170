import { formatInstant } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { RefusedActions } from "@/components/records/refused-actions"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { Row, RowGroup } from "@/components/ui/row"
import { useAccount } from "@/hooks/use-account"
import { useMe } from "@/hooks/use-me"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import { requestDeletion } from "@/services/profile/own-data"
import { ofKind } from "@/services/queue/action"
import { SignOutDialog } from "./sign-out-dialog"

const CONSEQUENCES =
  "This stops you checking in to any site. Your employer carries out the deletion, and may have to keep some records by law."

function DeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { queue } = useAccount()
  const task = useTask()
  return (
    <ConfirmDialog
      title="Ask for your data to be deleted?"
      message={CONSEQUENCES}
      onCancel={() => task.busy || onClose()}
    >
      {task.error && <Notice tone="danger" title={task.error} />}
      <ActionButton
        label="Request deletion"
        weight="danger"
        busyLabel={task.busy && "Requesting…"}
        onPress={() => task.run(() => requestDeletion(queue).then(onClose))}
      />
    </ConfirmDialog>
  )
}

function DeletionPending({ requestedAt }: { requestedAt: string }): ReactElement {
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

export function Settings({ onOpenYourData }: { onOpenYourData: () => void }): ReactElement {
  const me = useMe()
  const [asking, setAsking] = useState<"sign-out" | "deletion" | null>(null)
  const close = (): void => setAsking(null)
  return (
    <View className="gap-6">
      <RefusedActions kind="requestDeletion" />
      {me?.deletionRequestedAt && <DeletionPending requestedAt={me.deletionRequestedAt} />}
      <RowGroup caption="Settings">
        <Row
          glyph="lock"
          title="Your data"
          detail="What is held, and who sees it"
          onPress={onOpenYourData}
        />
        <Row
          glyph="log-out"
          title="Sign out"
          detail={me?.email}
          onPress={() => setAsking("sign-out")}
        />
        {!me?.deletionRequestedAt && (
          <Row
            danger
            glyph="trash-2"
            title="Request data deletion"
            onPress={() => setAsking("deletion")}
          />
        )}
      </RowGroup>
      {asking === "sign-out" && <SignOutDialog onClose={close} />}
      {asking === "deletion" && <DeletionDialog onClose={close} />}
    </View>
  )
}
