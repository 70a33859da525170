import type { PayPeriod } from "@cwc/domain"
import type { ReactElement } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { t } from "@/lib/words"
import { haptics } from "@/services/device/haptics"
import { answerHours, datesOf, seenHoursOf } from "@/services/pay/hours"
import { hoursWorked } from "./wording"

interface ConfirmHoursDialogProps {
  /** As it stood when the dialog opened, so that a later change is refused and not confirmed. */
  period: PayPeriod
  onClose: () => void
}

export function ConfirmHoursDialog({ period, onClose }: ConfirmHoursDialogProps): ReactElement {
  const { queue } = useAccount()

  async function confirm(): Promise<void> {
    await answerHours(queue, seenHoursOf(period))
    haptics.success()
    onClose()
  }

  return (
    <ConfirmDialog
      title={t("Confirm {{hours}}?", { hours: hoursWorked(period.totalHours) })}
      message={t("This locks your hours for {{dates}}. You can't dispute them afterwards.", {
        dates: datesOf(period),
      })}
      answers={[{ label: t("Confirm and lock"), run: confirm }]}
      onCancel={onClose}
    />
  )
}
