import type { PayPeriod } from "@cwc/domain"
import type { ReactElement } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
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
      title={`Confirm ${hoursWorked(period.totalHours)}?`}
      message={`This locks your hours for ${datesOf(period)}. You can't dispute them afterwards.`}
      answers={[{ label: "Confirm and lock", run: confirm }]}
      onCancel={onClose}
    />
  )
}
