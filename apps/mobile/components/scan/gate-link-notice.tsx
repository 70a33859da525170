import { WORDING } from "@cwc/domain"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/words"
import { holdsGateCode, waitingGateLink } from "@/services/attendance/gate-link"

/** For someone signed out who has opened a poster's link. It is the same for every site. */
export function GateLinkNotice(): ReactElement | null {
  const waiting = useStore(waitingGateLink)
  if (!waiting) return null
  if (!holdsGateCode(waiting.link)) return <Notice tone="danger" title={t(WORDING.wrongSite)} />
  return (
    <Notice
      tone="info"
      title={t("Sign in to check in")}
      detail={t("If you have no invitation, ask your employer to invite you.")}
    />
  )
}
