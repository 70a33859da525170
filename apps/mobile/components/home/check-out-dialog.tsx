import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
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
  const task = useTask()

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
      onCancel={() => task.busy || onClose()}
    >
      {task.error && <Notice tone="danger" title={task.error} />}
      <ActionButton
        label="Check out"
        busyLabel={task.busy && "Checking out…"}
        onPress={() => task.run(checkOut)}
      />
    </ConfirmDialog>
  )
}
