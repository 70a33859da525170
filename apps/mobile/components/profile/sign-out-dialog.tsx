import { type ReactElement, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useDrafts } from "@/hooks/use-drafts"
import { useTask } from "@/hooks/use-task"
import { countOf } from "@/lib/words"
import { checkOutByHand } from "@/services/attendance/attendance"
import type { Visit } from "@/services/attendance/visit"
import { syncBeforeLeaving } from "@/services/profile/leaving"
import { signOut } from "@/services/session/session"

/** Offers check-out, tries to sync, and warns of whatever is still unsent. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { attendance, queue } = useAccount()
  const { drafts } = useDrafts()
  const [visit] = useState(attendance.openVisit)
  const [unsent, setUnsent] = useState<string[]>([])
  const task = useTask()

  async function leave(visitToEnd: Visit | null): Promise<void> {
    if (visitToEnd) await checkOutByHand(attendance, visitToEnd)
    const left = await syncBeforeLeaving(queue)
    if (drafts.length > 0) left.push(countOf(drafts.length, "draft claim"))
    if (left.length > 0) setUnsent(left)
    else await signOut()
  }

  const dialog = { cancelLabel: "Stay signed in", onCancel: () => task.busy || onClose() }
  const busyLabel = task.busy && "Signing out…"
  const failure = task.error && <Notice tone="danger" title={task.error} />

  if (unsent.length > 0) {
    return (
      <ConfirmDialog
        {...dialog}
        title="Not everything has been sent"
        message="This stays on the phone, hidden from anyone else. Your employer won't get it until you sign in here again."
      >
        <Notice
          tone="warning"
          glyph="upload-cloud"
          title="Still on this phone"
          detail={unsent.join("\n")}
        />
        {failure}
        <ActionButton
          label="Sign out anyway"
          weight="danger"
          busyLabel={busyLabel}
          onPress={() => task.run(signOut)}
        />
      </ConfirmDialog>
    )
  }
  if (visit) {
    return (
      <ConfirmDialog
        {...dialog}
        title={`You are on site at ${visit.siteName}`}
        message="Signing out of the app doesn't take you off the fire roll call. If you are leaving, check out first."
      >
        {failure}
        <ActionButton
          label="Check out and sign out"
          busyLabel={busyLabel}
          onPress={() => task.run(() => leave(visit))}
        />
        <ActionButton
          label="Sign out only"
          weight="danger"
          disabled={task.busy}
          onPress={() => task.run(() => leave(null))}
        />
      </ConfirmDialog>
    )
  }
  return (
    <ConfirmDialog
      {...dialog}
      title="Sign out?"
      message="Your records are removed from this phone. To sign in again you need signal and a code sent to your e-mail."
    >
      {failure}
      <ActionButton
        label="Sign out"
        weight="danger"
        busyLabel={busyLabel}
        onPress={() => task.run(() => leave(null))}
      />
    </ConfirmDialog>
  )
}
