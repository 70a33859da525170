import { type ReactElement, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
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
  return (
    <>
      <ActionButton
        label="Delete draft"
        glyph="trash-2"
        weight="quiet"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete this draft?"
          message="What you typed and its receipts will be removed from this app."
          cancelLabel="Keep draft"
          onCancel={() => setIsAsking(false)}
          answers={[
            {
              label: "Delete",
              weight: "danger",
              run: () => deleteDraft(account, id).then(onDeleted),
            },
          ]}
        />
      )}
    </>
  )
}
