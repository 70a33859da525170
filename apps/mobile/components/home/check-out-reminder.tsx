import type { ReactElement } from "react"
import { useStore } from "zustand"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useLocationAccess } from "@/hooks/use-location-access"
import { t } from "@/lib/words"
import { locationShortfall } from "@/services/attendance/location-shortfall"

/** Shown whenever the worker is on site and nothing will sign them out when they leave. */
export function CheckOutReminder(): ReactElement | null {
  const watch = useStore(useAccount().autoSignOut.watch)
  const access = useLocationAccess()
  if (watch !== "manual") return null
  const cause =
    access?.background === "unsupported"
      ? t("Auto sign-out works only in the phone app.")
      : `${t("Auto sign-out is off.")} ${(access && locationShortfall(access)?.cause) ?? t("This phone can't tell when you leave.")}`
  return (
    <Notice
      tone="info"
      glyph="bell"
      title={t("Remember to check out when you leave")}
      detail={cause}
    />
  )
}
