import type { ReactElement } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Row, RowGroup } from "@/components/ui/row"
import { formatDate, t } from "@/lib/words"
import type { HeldCard } from "@/services/profile/cards"

interface ReplaceCardDialogProps {
  sameType: HeldCard[]
  /** Given the clientIds of the cards to replace. */
  onAnswer: (replaces: string[]) => Promise<void>
  onCancel: () => void
}

export function ReplaceCardDialog({
  sameType,
  onAnswer,
  onCancel,
}: ReplaceCardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={t("Does this replace your other card?")}
      message={t("If you keep both, the one that expires last is the one that counts.")}
      onCancel={onCancel}
      answers={[
        { label: t("Replace it"), run: () => onAnswer(sameType.map((card) => card.clientId)) },
        { label: t("Keep both"), weight: "secondary", run: () => onAnswer([]) },
      ]}
    >
      <RowGroup>
        {sameType.map(({ clientId, type, number, expiresOn }) => (
          <Row
            key={clientId}
            title={type}
            detail={t("No. {{number}} · Expiry {{date}}", { number, date: formatDate(expiresOn) })}
          />
        ))}
      </RowGroup>
    </ConfirmDialog>
  )
}
