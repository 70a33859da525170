import { type ReactElement, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { t } from "@/lib/words"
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
        label={t("Delete draft")}
        glyph="trash-2"
        weight="quiet"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t("Delete this draft?")}
          message={t("What you typed and its receipts will be removed from this app.")}
          cancelLabel={t("Keep draft")}
          onCancel={() => setIsAsking(false)}
          answers={[
            {
              label: t("Delete"),
              weight: "danger",
              run: () => deleteDraft(account, id).then(onDeleted),
            },
          ]}
        />
      )}
    </>
  )
}
