import { WORDING } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { CheckOutDialog } from "@/components/check-out/check-out-dialog"
import { BrowserNotices } from "@/components/device/browser-parts"
import { CheckOutReminder } from "@/components/home/check-out-reminder"
import { LostWorkNotice } from "@/components/home/lost-work-notice"
import { Reminders } from "@/components/home/reminders"
import { StatusCard } from "@/components/home/status-card"
import { DeletionCancelled } from "@/components/profile/deletion"
import { SavedCopyLine } from "@/components/records/load-states"
import { SyncPill } from "@/components/sync/sync-pill"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { useMe } from "@/hooks/use-me"
import { useOfflineCopies } from "@/hooks/use-offline-copies"
import { useActions } from "@/hooks/use-queue"
import { useRecords } from "@/hooks/use-records"
import { useVisit } from "@/hooks/use-visit"
import { t } from "@/lib/words"
import type { TabProps } from "@/navigation/routes"
import { type Visit, whileOnSite } from "@/services/attendance/visit"
import { signInProgress } from "@/services/session/sign-in"

export function HomeScreen({ navigation }: TabProps<"Home">): ReactElement {
  const me = useMe()
  const { visit, query } = useVisit()
  const openVisit = whileOnSite(visit)
  const sites = useRecords("sites").data?.items ?? []
  const assemblyPoint = sites.find(({ id }) => id === openVisit?.siteId)?.assemblyPoint
  const hasUnsent = useActions().some((action) => !action.refused)
  const inviteIgnored = useStore(signInProgress, (progress) => progress.inviteIgnored)
  const [leaving, setLeaving] = useState<Visit | null>(null)
  const closeDialog = (): void => setLeaving(null)
  useOfflineCopies()

  const scan = {
    glyph: "maximize",
    disabled: Boolean(me?.deletionRequestedAt),
    onPress: () => navigation.navigate("Scan"),
  } as const
  const canCheckIn = sites.some((site) => site.active) && !openVisit && !scan.disabled
  const footer = openVisit ? (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton label={t("Scan")} weight="secondary" className="grow" {...scan} />
      <ActionButton
        label={t("Check out")}
        glyph="log-out"
        className="grow-[4]"
        onPress={() => setLeaving(openVisit)}
      />
    </View>
  ) : (
    <ActionButton label={t("Scan to check in")} className="min-h-16" {...scan} />
  )

  return (
    <Page title={me?.fullName ?? t("Home")} subtitle={me?.employerName} footer={footer}>
      <PageScroll contentContainerClassName="gap-3 px-4 pb-2">
        <SyncPill heardAt={query.dataUpdatedAt} />
        <StatusCard visit={visit} heardAt={query.dataUpdatedAt} />
        {visit?.reported !== false && (
          <SavedCopyLine
            query={query}
            reassurance={canCheckIn ? t("You can still check in.") : undefined}
          />
        )}
        {assemblyPoint ? (
          <RowGroup caption={t("Fire assembly point")}>
            <Row glyph="users" title={assemblyPoint} />
          </RowGroup>
        ) : null}
        {openVisit && <CheckOutReminder />}
        {me?.deletionRequestedAt && (
          <Notice
            tone="warning"
            title={t("Deletion requested")}
            detail={t(WORDING.deletionStopsCheckIn)}
          />
        )}
        <DeletionCancelled />
        <LostWorkNotice />
        {inviteIgnored && (
          <Notice
            tone="info"
            title={t("You're already signed in")}
            detail={t(
              "If that invitation was for someone else, or from another employer, sign out in Profile and open it again.",
            )}
          >
            <ActionButton
              label={t("OK")}
              weight="quiet"
              onPress={() => signInProgress.setState({ inviteIgnored: false })}
            />
          </Notice>
        )}
        <Reminders navigation={navigation} />
        <BrowserNotices hasUnsent={hasUnsent} />
      </PageScroll>
      {leaving && <CheckOutDialog visit={leaving} onDone={closeDialog} onCancel={closeDialog} />}
    </Page>
  )
}
