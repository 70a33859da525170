import { looksForgotten } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { CheckOutDialog } from "@/components/check-out/check-out-dialog"
import { ConfirmDialog, type DialogAnswer } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useDrafts } from "@/hooks/use-drafts"
import { useVisit } from "@/hooks/use-visit"
import { t } from "@/lib/words"
import { checkOutByHand } from "@/services/attendance/attendance"
import { type Visit, whileOnSite } from "@/services/attendance/visit"
import { syncBeforeLeaving } from "@/services/profile/leaving"
import { signOut } from "@/services/session/session"

const checkInUnsent = (): string =>
  t(
    "Your check-in hasn't been sent, so you are not on the fire roll call. If you are staying on site, stay signed in until it has gone.",
  )

function signingOut(label: string, run: DialogAnswer["run"]): DialogAnswer {
  return { label, run, weight: "danger", busyLabel: t("Signing out…") }
}

/** Offers check-out, tries to sync, and warns of whatever is still unsent. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { attendance, queue } = useAccount()
  const { drafts } = useDrafts()
  const [now] = useState(Date.now)
  const [visit] = useState(attendance.openVisit)
  const isCheckInUnsent = whileOnSite(useVisit().visit)?.reported === false
  const [unsent, setUnsent] = useState<string[]>([])
  const [isAskingWhen, setIsAskingWhen] = useState(false)

  async function leave(): Promise<void> {
    const left = await syncBeforeLeaving(queue)
    if (drafts.length > 0) left.push(t("{{count}} draft claims", { count: drafts.length }))
    if (left.length > 0) setUnsent(left)
    else await signOut()
  }

  async function checkOutAndLeave(open: Visit): Promise<void> {
    if (looksForgotten(open.checkInAt, now)) return setIsAskingWhen(true)
    await checkOutByHand(attendance, open)
    await leave()
  }

  const dialog = { cancelLabel: t("Stay signed in"), onCancel: onClose }

  if (unsent.length > 0) {
    return (
      <ConfirmDialog
        {...dialog}
        favoursCancel
        title={t("Not everything has been sent")}
        message={t(
          "This stays on the phone, hidden from anyone else. Your employer won't get it until you sign in here again.",
        )}
        answers={[signingOut(t("Sign out anyway"), signOut)]}
      >
        {isCheckInUnsent && <Notice tone="danger" title={checkInUnsent()} />}
        <Notice
          tone="warning"
          glyph="upload-cloud"
          title={t("Still on this phone")}
          detail={unsent.join("\n")}
        />
      </ConfirmDialog>
    )
  }
  if (visit && isAskingWhen)
    return <CheckOutDialog visit={visit} onDone={leave} onCancel={onClose} />
  if (visit) {
    return (
      <ConfirmDialog
        {...dialog}
        title={t("You are on site at {{siteName}}", { siteName: visit.siteName })}
        message={
          isCheckInUnsent
            ? checkInUnsent()
            : t(
                "Signing out of the app doesn't take you off the fire roll call. If you are leaving, check out first.",
              )
        }
        answers={[
          {
            ...signingOut(t("Check out and sign out"), () => checkOutAndLeave(visit)),
            weight: "main",
          },
          signingOut(t("Sign out only"), leave),
        ]}
      />
    )
  }
  return (
    <ConfirmDialog
      {...dialog}
      title={t("Sign out?")}
      message={t(
        "Your records are removed from this phone. To sign in again you need signal and a code sent to your e-mail.",
      )}
      answers={[signingOut(t("Sign out"), leave)]}
    />
  )
}
