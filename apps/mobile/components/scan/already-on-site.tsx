import { type ReactElement, useEffect, useEffectEvent } from "react"
import { rollCallWords } from "@/components/roll-call/status-words"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useNow } from "@/hooks/use-now"
import { useVisit } from "@/hooks/use-visit"
import { formatRecent, t } from "@/lib/words"
import { type Visit, whileOnSite } from "@/services/attendance/visit"

interface AlreadyOnSiteProps {
  visit: Visit
  onCheckInAgain: () => void
  onDone: () => void
}

export function AlreadyOnSite({
  visit,
  onCheckInAgain,
  onDone,
}: AlreadyOnSiteProps): ReactElement | null {
  const now = useNow()
  const latest = useVisit()
  const open = whileOnSite(latest.visit)
  const stands = open?.clientId === visit.clientId

  // The visit can be refused or ended while this is on the screen. Home says which, and why.
  const leave = useEffectEvent(onDone)
  useEffect(() => {
    if (!stands) leave()
  }, [stands])
  if (!stands) return null

  const { siteName, checkInAt } = open
  const { tone, glyph, note, advice } = rollCallWords(open, latest.query.dataUpdatedAt, now)
  const footer = (
    <>
      <ActionButton label={t("Check in again")} weight="secondary" onPress={onCheckInAgain} />
      <ActionButton label={t("Done")} onPress={onDone} />
    </>
  )
  return (
    <Page title={t("Scan")} onBack={onDone} footer={footer}>
      <PageScroll>
        <FullState
          glyph={glyph}
          tone={tone}
          title={t("Already on site")}
          sentence={t("You have been checked in at {{siteName}} since {{time}}.", {
            siteName,
            time: formatRecent(checkInAt, now),
          })}
        >
          <Notice tone={tone} title={note} detail={advice} />
        </FullState>
      </PageScroll>
    </Page>
  )
}
