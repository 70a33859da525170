import { MINUTE_MS } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { LeftEarlierDialog } from "@/components/check-out/left-earlier-dialog"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { useNow } from "@/hooks/use-now"
import { useVisit } from "@/hooks/use-visit"
import { formatRecent, t } from "@/lib/words"
import { mayBeForgotten, whileOnSite } from "@/services/attendance/visit"

/** Offers to end a forgotten visit at its true time. It holds up nobody who ignores it. */
export function EarlierVisit(): ReactElement | null {
  const visit = whileOnSite(useVisit().visit)
  const now = useNow(MINUTE_MS)
  const [isAsking, setIsAsking] = useState(false)
  if (!visit || !mayBeForgotten(visit, now)) return null
  const close = (): void => setIsAsking(false)
  return (
    <>
      <Notice
        tone="warning"
        glyph="clock"
        title={t("Still checked in since {{time}}", { time: formatRecent(visit.checkInAt, now) })}
        detail={t("This starts a new shift. If you are still on that one, go back.")}
      >
        <ActionButton
          label={t("Say when I left")}
          weight="secondary"
          onPress={() => setIsAsking(true)}
        />
      </Notice>
      {isAsking && <LeftEarlierDialog visit={visit} onDone={close} onCancel={close} />}
    </>
  )
}
