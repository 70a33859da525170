import { formatElapsed, formatRecent, type RollCall } from "@cwc/domain"
import type { ReactElement } from "react"
import { ActionButton } from "../../shared/action-button"
import { Sheet } from "./sheet"

interface SameAlarmSheetProps {
  lapsed: RollCall
  now: number
  onSame: () => void
  onNew: () => void
  onClose: () => void
}

/** Only a warden can know, so neither answer is made to look the likelier. */
export function SameAlarmSheet({
  lapsed,
  now,
  onSame,
  onNew,
  onClose,
}: SameAlarmSheetProps): ReactElement {
  const { startedAt } = lapsed
  return (
    <Sheet title="Is this the same alarm?" closeLabel="Close" onClose={onClose}>
      <p>
        {`A roll call began at ${formatRecent(startedAt, now)}, ${formatElapsed(startedAt, now)} ago. If people have gone back in since then, this is a new alarm.`}
      </p>
      <ActionButton onClick={onSame}>Same alarm: keep its ticks</ActionButton>
      <ActionButton onClick={onNew}>New alarm: count again</ActionButton>
    </Sheet>
  )
}
