import { formatRecent } from "@cwc/domain"
import type { ReactElement } from "react"
import { KEEP_APP_OPEN, NOT_REPORTED, REPORTED } from "@/components/sync/wording"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useNow } from "@/hooks/use-now"
import { useVisit } from "@/hooks/use-visit"
import type { Visit } from "@/services/attendance/visit"

interface AlreadyOnSiteProps {
  visit: Visit
  onCheckInAgain: () => void
  onDone: () => void
}

export function AlreadyOnSite({ visit, onCheckInAgain, onDone }: AlreadyOnSiteProps): ReactElement {
  const { siteName, checkInAt } = visit
  // It may be sent while this is on the screen.
  const { reported } = useVisit().visit ?? visit
  const now = useNow()
  const footer = (
    <>
      <ActionButton label="Check in again" weight="secondary" onPress={onCheckInAgain} />
      <ActionButton label="Done" onPress={onDone} />
    </>
  )
  return (
    <Page title="Scan" onBack={onDone} footer={footer}>
      <PageScroll>
        <FullState
          glyph={reported ? "check-circle" : "cloud-off"}
          tone={reported ? "success" : "warning"}
          title="Already on site"
          sentence={`You have been checked in at ${siteName} since ${formatRecent(checkInAt, now)}.`}
        >
          {reported ? (
            <Notice tone="success" title={REPORTED} />
          ) : (
            <Notice tone="warning" title={NOT_REPORTED} detail={KEEP_APP_OPEN} />
          )}
        </FullState>
      </PageScroll>
    </Page>
  )
}
