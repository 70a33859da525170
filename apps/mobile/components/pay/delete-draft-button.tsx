import { type ReactElement, useState } from "react"
import { Keyboard } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { deleteDraft } from "@/services/drafts/hand-over"

export function DeleteDraftButton({
  id,
  onDeleted,
}: {
  id: string
  onDeleted: () => void
}): ReactElement {
  const account = useAccount()
  const [isAsking, setIsAsking] = useState(false)
  const deleting = useTask()
  return (
    <>
      <ActionButton
        label="Delete draft"
        glyph="trash-2"
        weight="quiet"
        onPress={() => {
          Keyboard.dismiss()
          setIsAsking(true)
        }}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete this draft?"
          message="What you typed and its receipts will be removed from this app."
          cancelLabel="Keep draft"
          onCancel={() => setIsAsking(false)}
        >
          {deleting.error && <Notice tone="danger" title={deleting.error} />}
          <ActionButton
            label="Delete"
            weight="danger"
            onPress={() => deleting.run(() => deleteDraft(account, id).then(onDeleted))}
          />
        </ConfirmDialog>
      )}
    </>
  )
}
