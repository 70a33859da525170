import type { FinishedRollCall } from "@cwc/domain"
import { type ReactElement, useEffect } from "react"
import { ActionButton } from "../../shared/action-button"
import { RollCallReport } from "../../shared/roll-call-report"
import { BottomBar } from "../components/bottom-bar"
import { Notice } from "../components/notice"
import { Page } from "../components/page"
import type { Moment } from "../hooks/use-phone"
import { wardensLine } from "../wording"

interface ReportScreenProps extends Moment {
  finished: FinishedRollCall
  onClose: () => void
}

export function ReportScreen({ state, now, finished, onClose }: ReportScreenProps): ReactElement {
  useEffect(() => void scrollTo(0, 0), [])
  const isAlone = state.unsentMarks.length > 0 || wardensLine(state, now).tone === "danger"
  return (
    <Page>
      {isAlone && (
        <Notice tone="warning" role="status">
          This is what this phone knows. Open the page where there is signal, so that every warden's
          ticks reach the report.
        </Notice>
      )}
      <div className="py-4">
        <RollCallReport finished={finished} />
      </div>
      <BottomBar>
        <ActionButton onClick={() => print()}>Print</ActionButton>
        <ActionButton weight="main" onClick={onClose}>
          Back to list
        </ActionButton>
      </BottomBar>
    </Page>
  )
}
