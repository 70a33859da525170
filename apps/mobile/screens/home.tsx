import { WORDING } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { CheckOutDialog } from "@/components/home/check-out-dialog"
import { CheckOutReminder } from "@/components/home/check-out-reminder"
import { RefusalNotices } from "@/components/home/refusal-notices"
import { StatusCard } from "@/components/home/status-card"
import { SavedCopyLine } from "@/components/records/load-states"
import { SyncPill } from "@/components/sync/sync-pill"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { useAssignments } from "@/hooks/use-assignments"
import { useLocationAccess } from "@/hooks/use-location-access"
import { useMe } from "@/hooks/use-me"
import { useOfflineCopies } from "@/hooks/use-offline-copies"
import { useRecords } from "@/hooks/use-records"
import { useVisit } from "@/hooks/use-visit"
import { countOf } from "@/lib/words"
import type { TabProps } from "@/navigation/routes"
import { locationShortfall } from "@/services/attendance/location-shortfall"
import { type Visit, whileOnSite } from "@/services/attendance/visit"
import { signInProgress } from "@/services/session/sign-in"

export function HomeScreen({ navigation }: TabProps<"Home">): ReactElement {
  const me = useMe()
  const { visit, query } = useVisit()
  const openVisit = whileOnSite(visit ?? null)
  const pending = useAssignments()?.filter(({ state }) => state === "pending").length
  const knowsASite = useRecords("sites").data?.items.some((site) => site.active)
  const access = useLocationAccess()
  const shortfall = access && locationShortfall(access)
  const inviteIgnored = useStore(signInProgress, (progress) => progress.inviteIgnored)
  const [leaving, setLeaving] = useState<Visit | null>(null)
  useOfflineCopies()

  const scan = {
    glyph: "maximize",
    disabled: Boolean(me?.deletionRequestedAt),
    onPress: () => navigation.navigate("Scan"),
  } as const
  const canCheckIn = knowsASite && !openVisit && !scan.disabled
  const footer = openVisit ? (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton label="Scan" weight="secondary" className="grow" {...scan} />
      <ActionButton
        label="Check out"
        glyph="log-out"
        className="grow-[4]"
        onPress={() => setLeaving(openVisit)}
      />
    </View>
  ) : (
    <ActionButton label="Scan to check in" className="min-h-16" {...scan} />
  )

  return (
    <Page title={me?.fullName ?? "Home"} subtitle={me?.employerName} footer={footer}>
      <PageScroll contentContainerClassName="gap-3 px-4 pb-2">
        <SyncPill />
        <RefusalNotices openVisit={openVisit} />
        <StatusCard visit={visit} />
        {visit?.reported !== false && (
          <SavedCopyLine
            query={query}
            reassurance={canCheckIn ? "You can still check in." : undefined}
          />
        )}
        {openVisit && <CheckOutReminder />}
        {me?.deletionRequestedAt && (
          <Notice tone="warning" title="Deletion requested" detail={WORDING.deletionStopsCheckIn} />
        )}
        {inviteIgnored && (
          <Notice
            tone="info"
            title="You're already signed in"
            detail="If that invitation was for someone else, or from another employer, sign out in Profile and open it again."
          >
            <ActionButton
              label="OK"
              weight="quiet"
              onPress={() => signInProgress.setState({ inviteIgnored: false })}
            />
          </Notice>
        )}
        <RowGroup>
          <Row
            glyph="file-text"
            title={pending === undefined ? "Documents" : countOf(pending, "pending document")}
            detail={pending ? "Waiting for your signature" : null}
            onPress={() => navigation.navigate("Documents")}
          />
          {shortfall && (
            <Row
              glyph="map-pin"
              title="Set up location"
              detail={shortfall.cause}
              onPress={() => navigation.navigate("LocationPrompt")}
            />
          )}
        </RowGroup>
      </PageScroll>
      {leaving && <CheckOutDialog visit={leaving} onClose={() => setLeaving(null)} />}
    </Page>
  )
}
