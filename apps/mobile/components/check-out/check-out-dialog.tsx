import { looksForgotten } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ConfirmDialog, type DialogAnswer } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { formatRecent, t } from "@/lib/words"
import { checkOutByHand } from "@/services/attendance/attendance"
import { mayBeForgotten, type Visit } from "@/services/attendance/visit"
import { haptics } from "@/services/device/haptics"
import { LeftEarlierDialog, TIME_STEP_MS } from "./left-earlier-dialog"

interface CheckOutDialogProps {
  visit: Visit
  /** The other site whose code the worker has just scanned. */
  nextSiteName?: string
  onDone: () => void | Promise<void>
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
    await onDone()
  }

  if (leftEarlier) return <LeftEarlierDialog visit={visit} onDone={onDone} onCancel={onCancel} />

  const leaving: DialogAnswer = {
    label: t("Check out"),
    busyLabel: t("Checking out…"),
    run: checkOut,
  }
  const earlier: DialogAnswer = {
    label: t("I left earlier"),
    run: async () => setLeftEarlier(true),
  }
  // A night shift ends on its own site, not at another's gate.
  if (nextSiteName ? mayBeForgotten(visit, now) : looksForgotten(checkInAt, now)) {
    return (
      <ConfirmDialog
        title={t("When did you leave {{siteName}}?", { siteName })}
        message={t("You have been checked in since {{time}}.", {
          time: formatRecent(checkInAt, now),
        })}
        answers={[earlier, { ...leaving, label: t("I'm leaving now"), weight: "secondary" }]}
        onCancel={onCancel}
      />
    )
  }
  const hasJustArrived = now - Date.parse(checkInAt) < TIME_STEP_MS
  return (
    <ConfirmDialog
      title={t("Leaving {{siteName}}?", { siteName })}
      message={
        nextSiteName
          ? t(
              "To check in at {{nextSiteName}}, first check out of {{siteName}}. That takes you off its fire roll call.",
              { nextSiteName, siteName },
            )
          : t("Checking out takes you off the fire roll call.")
      }
      cancelLabel={t("Stay on site")}
      answers={hasJustArrived ? [leaving] : [leaving, { ...earlier, weight: "secondary" }]}
      onCancel={onCancel}
    />
  )
}
