import { HOUR_MS, MINUTE_MS } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAccount } from "@/hooks/use-account"
import { useAnnouncement } from "@/hooks/use-announcement"
import { formatElapsed, formatRecent, t } from "@/lib/words"
import type { Visit } from "@/services/attendance/visit"
import { haptics } from "@/services/device/haptics"

export const TIME_STEP_MS = 15 * MINUTE_MS
const USUAL_SHIFT_MS = 8 * HOUR_MS

const steps = (): { earlier: string; later: string; ms: number }[] => [
  { earlier: t("− 1 hour"), later: t("+ 1 hour"), ms: HOUR_MS },
  { earlier: t("− 15 min"), later: t("+ 15 min"), ms: TIME_STEP_MS },
]

interface LeftEarlierDialogProps {
  visit: Visit
  onDone: () => void | Promise<void>
  onCancel: () => void
}

/** Buttons in place of a keyboard: they work in gloves, and can't give an impossible time. */
export function LeftEarlierDialog({
  visit,
  onDone,
  onCancel,
}: LeftEarlierDialogProps): ReactElement {
  const { attendance } = useAccount()
  const [now] = useState(Date.now)
  const start = Date.parse(visit.checkInAt)
  const withinVisit = (at: number): number =>
    Math.max(start, Math.min(now, Math.round(at / TIME_STEP_MS) * TIME_STEP_MS))
  const [leftAt, setLeftAt] = useState(withinVisit(start + USUAL_SHIFT_MS))
  useAnnouncement(formatRecent(leftAt, now))

  async function checkOut(at: number | null): Promise<void> {
    await attendance.checkOutLate(visit, at)
    haptics.success()
    await onDone()
  }

  const stepButton = (label: string, ms: number): ReactElement => (
    <ActionButton
      label={label}
      weight="secondary"
      className="min-h-12 flex-1 px-1"
      disabled={withinVisit(leftAt + ms) === leftAt}
      onPress={() => setLeftAt(withinVisit(leftAt + ms))}
    />
  )

  return (
    <ConfirmDialog
      title={t("What time did you leave?")}
      message={t("Time on site: {{duration}}", { duration: formatElapsed(start, leftAt) })}
      answers={[
        {
          label: t("I left at this time"),
          busyLabel: t("Checking out…"),
          run: () => checkOut(leftAt),
        },
        { label: t("I don't remember"), weight: "secondary", run: () => checkOut(null) },
      ]}
      onCancel={onCancel}
    >
      <AppText role="status" look="title" className="text-center">
        {formatRecent(leftAt, now)}
      </AppText>
      {steps().map(({ earlier, later, ms }) => (
        <View key={ms} className="flex-row gap-2">
          {stepButton(earlier, -ms)}
          {stepButton(later, ms)}
        </View>
      ))}
    </ConfirmDialog>
  )
}
