import { retell, t } from "@/lib/words"
import type { Removal } from "@/services/attendance/roll-call-watch"
import type { Visit } from "@/services/attendance/visit"
import type { Action } from "@/services/queue/action"

export interface AlertWords {
  title: string
  detail: string
}

const notOnTheList = (): string =>
  t(
    "You are not on the fire roll call for that site. If you are still there, scan the gate code again.",
  )

export function removalWords({ siteName, cause }: Removal): AlertWords {
  const title =
    cause === "lost"
      ? t("The server no longer has your check-in at {{siteName}}", { siteName })
      : t("You have been checked out of {{siteName}}", { siteName })
  return { title, detail: notOnTheList() }
}

export function refusalWords(
  action: Action<"checkIn" | "checkOut">,
  openVisit: Visit | null,
): AlertWords {
  const { siteName } = action.payload
  const words = (title: string, advice: string): AlertWords => ({
    title,
    detail: `${retell(action.lastError)} ${advice}`,
  })
  if (action.kind === "checkOut") {
    return words(
      t("Your check-out from {{siteName}} was not accepted", { siteName }),
      t("Tell the site manager that you have left."),
    )
  }
  if (action.stepsDone > 0) {
    return words(
      t("Your signature for {{siteName}} was not accepted", { siteName }),
      openVisit?.clientId === action.clientId
        ? t("Your check-in did arrive. Scan the code and check in again.")
        : t("That check-in is on record without it."),
    )
  }
  const title = t("Your check-in at {{siteName}} was not accepted", { siteName })
  if (!openVisit)
    return words(title, t("You are not on the fire roll call. Tell the site manager now."))
  if (openVisit.siteId === action.payload.siteId)
    return words(title, t("That check-in is not on record."))
  return words(title, t("You are not on the fire roll call for that site. Tell its site manager."))
}
