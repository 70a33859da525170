import { type FinishedRollCall, formatRecent } from "@cwc/domain"
import type { ReactElement } from "react"
import { ActionButton } from "../../shared/action-button"
import { Notice } from "./notice"

const MAX_NAMES = 5

interface LastRollCallProps {
  finished: FinishedRollCall
  now: number
  onReport: () => void
  /** Given while it can still be taken up again. */
  onResume?: () => void
}

/** It shows no count, so that nobody at a new alarm can mistake the old one's for theirs. */
export function LastRollCall({
  finished,
  now,
  onReport,
  onResume,
}: LastRollCallProps): ReactElement {
  const { startedAt, endedAt, endedBy, report } = finished
  const started = formatRecent(startedAt, now)
  const missing = report.people.filter(({ status }) => status === "missing")
  const names = missing
    .slice(0, MAX_NAMES)
    .map(({ fullName }) => fullName)
    .join(", ")
  const more = missing.length > MAX_NAMES ? ` and ${missing.length - MAX_NAMES} more` : ""
  return (
    <Notice
      tone={missing.length > 0 ? "danger" : "plain"}
      role="region"
      aria-label="Last roll call"
    >
      <p>
        {endedAt
          ? `${endedBy} ended the last roll call at ${formatRecent(endedAt, now)}.`
          : `The roll call started at ${started} was never ended. Its ticks no longer count.`}
      </p>
      {missing.length > 0 && <p className="font-bold">{`Not accounted for: ${names}${more}`}</p>}
      <div className="flex flex-wrap gap-2 *:flex-auto">
        <ActionButton size="small" onClick={onReport}>
          Report
        </ActionButton>
        {onResume && (
          <ActionButton size="small" onClick={onResume}>
            Same alarm: carry on
          </ActionButton>
        )}
      </div>
    </Notice>
  )
}
