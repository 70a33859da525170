import type { ReactElement } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { checkOutByHand } from "@/services/attendance/attendance"
import type { Visit } from "@/services/attendance/visit"
import { haptics } from "@/services/device/haptics"

/** Asks first: one stray tap in a pocket must not take someone off the fire list. */
export function CheckOutDialog({
  visit,
  onClose,
}: {
  visit: Visit
  onClose: () => void
}): ReactElement {
  const { attendance } = useAccount()

  async function checkOut(): Promise<void> {
    await checkOutByHand(attendance, visit)
    haptics.success()
    onClose()
  }

  return (
    <ConfirmDialog
      title={`Leaving ${visit.siteName}?`}
      message="Checking out takes you off the fire roll call."
      cancelLabel="Stay on site"
      answers={[{ label: "Check out", busyLabel: "Checking out…", run: checkOut }]}
      onCancel={onClose}
    />
  )
}
