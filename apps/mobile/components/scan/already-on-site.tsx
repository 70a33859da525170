import { formatRecent } from "@cwc/domain"
import type { ReactElement } from "react"
import { NOT_REPORTED } from "@/components/sync/wording"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { useNow } from "@/hooks/use-now"
import type { Visit } from "@/services/attendance/visit"

interface AlreadyOnSiteProps {
  visit: Visit
  onCheckInAgain: () => void
  onDone: () => void
}

export function AlreadyOnSite({ visit, onCheckInAgain, onDone }: AlreadyOnSiteProps): ReactElement {
  const { siteName, checkInAt, reported } = visit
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
          sentence={`You have been checked in at ${siteName} since ${formatRecent(checkInAt, now)}.${reported ? "" : ` ${NOT_REPORTED}.`}`}
        />
      </PageScroll>
    </Page>
  )
}
