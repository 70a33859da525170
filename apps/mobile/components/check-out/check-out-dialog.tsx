import { formatRecent } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ConfirmDialog, type DialogAnswer } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { checkOutByHand } from "@/services/attendance/attendance"
import { mayBeForgotten, type Visit } from "@/services/attendance/visit"
import { haptics } from "@/services/device/haptics"
import { LeftEarlierDialog, TIME_STEP_MS } from "./left-earlier-dialog"

interface CheckOutDialogProps {
  visit: Visit
  /** The other site whose code the worker has just scanned. */
  nextSiteName?: string
  onDone: () => void
  onCancel: () => void
}

/** Asks first: neither a stray tap nor a stray scan may take someone off the fire list. */
export function CheckOutDialog(props: CheckOutDialogProps): ReactElement {
  const { visit, nextSiteName, onDone, onCancel } = props
  const { siteName, checkInAt } = visit
  const { attendance } = useAccount()
  const [now] = useState(Date.now)
  const [leftEarlier, setLeftEarlier] = useState(false)

  async function checkOut(): Promise<void> {
    // A position at the next gate says nothing about leaving this site.
    if (nextSiteName) await attendance.checkOut(visit, "manual", null)
    else await checkOutByHand(attendance, visit)
    haptics.success()
    onDone()
  }

  if (leftEarlier) return <LeftEarlierDialog visit={visit} onDone={onDone} onCancel={onCancel} />

  const leaving: DialogAnswer = { label: "Check out", busyLabel: "Checking out…", run: checkOut }
  const earlier: DialogAnswer = { label: "I left earlier", run: async () => setLeftEarlier(true) }
  if (mayBeForgotten(visit, now)) {
    return (
      <ConfirmDialog
        title={`When did you leave ${siteName}?`}
        message={`You have been checked in since ${formatRecent(checkInAt, now)}.`}
        answers={[earlier, { ...leaving, label: "I'm leaving now", weight: "secondary" }]}
        onCancel={onCancel}
      />
    )
  }
  const hasJustArrived = now - Date.parse(checkInAt) < TIME_STEP_MS
  return (
    <ConfirmDialog
      title={`Leaving ${siteName}?`}
      message={
        nextSiteName
          ? `To check in at ${nextSiteName}, first check out of ${siteName}. That takes you off its fire roll call.`
          : "Checking out takes you off the fire roll call."
      }
      cancelLabel="Stay on site"
      answers={hasJustArrived ? [leaving] : [leaving, { ...earlier, weight: "secondary" }]}
      onCancel={onCancel}
    />
  )
}
