import type { Removal } from "@/services/attendance/roll-call-watch"
import type { Visit } from "@/services/attendance/visit"
import type { Action } from "@/services/queue/action"

export interface AlertWords {
  title: string
  detail: string
}

const NOT_ON_THE_LIST =
  "You are not on the fire roll call for that site. If you are still there, scan the gate code again."

export function removalWords({ siteName, cause }: Removal): AlertWords {
  const title =
    cause === "lost"
      ? `The server no longer has your check-in at ${siteName}`
      : `You have been checked out of ${siteName}`
  return { title, detail: NOT_ON_THE_LIST }
}

export function refusalWords(
  action: Action<"checkIn" | "checkOut">,
  openVisit: Visit | null,
): AlertWords {
  const { siteName } = action.payload
  const words = (title: string, advice: string): AlertWords => ({
    title,
    detail: `${action.lastError} ${advice}`,
  })
  if (action.kind === "checkOut") {
    return words(
      `Your check-out from ${siteName} was not accepted`,
      "Tell the site manager that you have left.",
    )
  }
  if (action.stepsDone > 0) {
    return words(
      `Your signature for ${siteName} was not accepted`,
      openVisit?.clientId === action.clientId
        ? "Your check-in did arrive. Scan the code and check in again."
        : "That check-in is on record without it.",
    )
  }
  const title = `Your check-in at ${siteName} was not accepted`
  if (!openVisit)
    return words(title, "You are not on the fire roll call. Tell the site manager now.")
  if (openVisit.siteId === action.payload.siteId)
    return words(title, "That check-in is not on record.")
  return words(title, "You are not on the fire roll call for that site. Tell its site manager.")
}
