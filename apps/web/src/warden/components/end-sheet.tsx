import type { AlarmKind, StatusCounts } from "@cwc/domain"
import clsx from "clsx"
import type { ReactElement } from "react"
import { ActionButton } from "../../shared/action-button"
import { detailLine } from "../wording"
import { Sheet } from "./sheet"

interface EndSheetProps {
  counts: StatusCounts
  onEnd: (kind: AlarmKind) => void
  onClose: () => void
}

export function EndSheet({ counts, onEnd, onClose }: EndSheetProps): ReactElement {
  const weight = counts.missing > 0 ? "danger" : "secondary"
  return (
    <Sheet title="End the roll call?" closeLabel="Keep going" onClose={onClose}>
      <p className={clsx("font-bold", counts.missing > 0 && "text-danger")}>
        {`${counts.missing} missing · ${detailLine(counts, true)}`}
      </p>
      <p>This ends it for every warden, and leaves a report.</p>
      <ActionButton weight={weight} onClick={() => onEnd("drill")}>
        End: it was a drill
      </ActionButton>
      <ActionButton weight={weight} onClick={() => onEnd("real")}>
        End: it was a real alarm
      </ActionButton>
    </Sheet>
  )
}
