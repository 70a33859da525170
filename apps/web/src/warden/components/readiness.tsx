import { DAY_MS, formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import type { OfflineCopy } from "../hooks/use-offline-copy"
import type { Moment } from "../hooks/use-phone"
import { Notice } from "./notice"

const EXPIRY_NOTICE_MS = 14 * DAY_MS

const SHORTFALLS = {
  kept: undefined,
  waiting: "Not ready to work offline yet. Keep this page open where there is signal.",
  impossible: "Not ready to work offline in this browser. Open the link in Chrome or Safari.",
}
const NOT_SAVING =
  "Not ready to work offline: this browser isn't saving the list. Don't reload the page."

function expiryLine(expiresAt: string, now: number): string {
  if (now < Date.parse(expiresAt)) return `This link stops on ${formatInstant(expiresAt)}.`
  return "This link has expired, and stops after this roll call."
}

export function Readiness({ state, now, copy }: Moment & { copy: OfflineCopy }): ReactElement {
  const shortfall = state.notSaving ? NOT_SAVING : SHORTFALLS[copy]
  const expiresAt = state.list?.link.expiresAt
  return (
    <>
      {shortfall ? (
        <Notice tone="warning">{shortfall}</Notice>
      ) : (
        <p className="text-sm font-semibold">
          <span aria-hidden className="text-success">
            ✓{" "}
          </span>
          Ready to work offline
        </p>
      )}
      {expiresAt && Date.parse(expiresAt) - now < EXPIRY_NOTICE_MS && (
        <Notice tone="warning">{`${expiryLine(expiresAt, now)} Ask the site manager to renew it.`}</Notice>
      )}
    </>
  )
}
