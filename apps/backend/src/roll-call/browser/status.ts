import { formatInstant } from "@cwc/domain"
import { element, setText, showText } from "../../http/browser/dom"
import { isStale, type Roll } from "./roll"
import { ageLine, STALE_WARNING, summaryOf, warningsOf } from "./wording"

/** Everything that changes as time passes. */
export function showStatus(roll: Roll, now: number, survivesReload: boolean): void {
  const { headline, detail, tone } = summaryOf(roll, now)
  const stale = isStale(roll, now)
  const warnings = warningsOf(roll, now)
  if (!survivesReload) warnings.push("This browser isn't saving the list. Don't reload the page.")

  showText("problem", "")
  element("roll").hidden = element("actions").hidden = false
  showText("site", roll.siteName)
  showText("headline", headline)
  element("headline").dataset.tone = tone
  showText("detail", detail)
  showText("confirm-summary", `${headline}.`)
  showText("age", ageLine(roll, now))
  element("age").classList.toggle("stale", stale)
  setText(element("stale"), stale ? `The list is out of date. ${STALE_WARNING}` : "")
  showText("warnings", warnings.join("\n"))
  showText("printed", `List as at ${formatInstant(roll.generatedAt)}. ${STALE_WARNING}`)
  showText("expiry", `This link works until ${formatInstant(roll.linkExpiresAt)}.`)
}

/** Replaces the whole roll with a message. */
export function showProblem(message: string): void {
  element<HTMLDialogElement>("confirm-end").close()
  element("roll").hidden = element("actions").hidden = true
  showText("site", "")
  showText("problem", message)
  element("problem").classList.add("danger")
}
