import { type ReactElement, useEffect } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { LOCATION_ACCESS_QUERY, useLocationAccess } from "@/hooks/use-location-access"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { markLocationOffered } from "@/services/attendance/location-offer"
import { type LocationShortfall, locationShortfall } from "@/services/attendance/location-shortfall"
import { requestBackgroundLocation, requestForegroundLocation } from "@/services/device/location"
import { openAppSettings } from "@/services/device/settings"

const prompts = (): Record<LocationShortfall["lacks"], { title: string; sentence: string }> => ({
  foreground: {
    title: t("Confirm you're at the site"),
    sentence: t(
      "Location is read only when you check in and check out. You are never tracked, and nobody but your employer sees it.",
    ),
  },
  background: {
    title: t("Sign out automatically"),
    sentence: t(
      "Allow location all the time, and your phone tells the app when you leave the site, even when the app is closed. Without it, you check out yourself.",
    ),
  },
  precision: {
    title: t("Turn on precise location"),
    sentence: t(
      "Approximate location can't tell whether you are inside the site, so you would have to check out yourself.",
    ),
  },
  services: {
    title: t("Switch location on"),
    sentence: t(
      "Location is off on this phone. You can still check in, but you would have to check out yourself.",
    ),
  },
})

export function LocationPromptScreen({
  navigation,
}: ScreenProps<"LocationPrompt">): ReactElement | null {
  const { workerId, records, autoSignOut } = useAccount()
  const access = useLocationAccess()
  const shortfall = access && locationShortfall(access)
  const asking = useTask()

  useEffect(() => () => markLocationOffered(workerId), [workerId])
  useEffect(() => {
    if (shortfall === null) navigation.popTo("Tabs")
  }, [shortfall, navigation])

  if (!shortfall) return null
  const { lacks, canAsk } = shortfall

  async function ask(): Promise<void> {
    await (lacks === "foreground" ? requestForegroundLocation() : requestBackgroundLocation())
    const answered = locationShortfall(await records.client.fetchQuery(LOCATION_ACCESS_QUERY))
    void autoSignOut.restore()
    // A refusal is an answer: check-in works without location.
    if (answered?.lacks === lacks) navigation.popTo("Tabs")
  }

  return (
    <Page
      footer={
        <>
          {canAsk && (
            <ActionButton
              label={lacks === "foreground" ? t("Allow location") : t("Allow all the time")}
              disabled={asking.busy}
              onPress={() => asking.run(ask)}
            />
          )}
          {!canAsk && lacks !== "services" && openAppSettings && (
            <ActionButton label={t("Open settings")} onPress={openAppSettings} />
          )}
          <ActionButton
            label={t("Not now")}
            weight="secondary"
            onPress={() => navigation.popTo("Tabs")}
          />
        </>
      }
    >
      <PageScroll>
        <FullState
          glyph={lacks === "background" ? "log-out" : "map-pin"}
          tone="info"
          {...prompts()[lacks]}
        >
          {access.foreground === "denied" && !openAppSettings && (
            <Notice tone="neutral" title={t("Allow it in your browser's site settings.")} />
          )}
          {lacks === "background" && !canAsk && (
            <Notice
              tone="neutral"
              title={t("In Settings, open Location and allow it all the time.")}
            />
          )}
        </FullState>
      </PageScroll>
    </Page>
  )
}
