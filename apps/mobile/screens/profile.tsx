import type { ReactElement } from "react"
import { RefreshControl, View } from "react-native"
import { Certifications } from "@/components/profile/certifications"
import { Identity } from "@/components/profile/identity"
import { Settings } from "@/components/profile/settings"
import { RecentSignings } from "@/components/profile/signings"
import { NotLoadedRow, SavedCopyLine } from "@/components/records/load-states"
import { RefusedActions } from "@/components/records/refused-actions"
import { ActionButton } from "@/components/ui/action-button"
import { Page, PageScroll } from "@/components/ui/page"
import { useMe } from "@/hooks/use-me"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { useRecords } from "@/hooks/use-records"
import { t } from "@/lib/words"
import type { StackRoutes, TabProps } from "@/navigation/routes"

export function ProfileScreen({ navigation }: TabProps<"Profile">): ReactElement {
  const me = useMe()
  const query = useRecords("me")
  const pull = usePullToRefresh()
  const openFile = (file: StackRoutes["File"]): void => navigation.navigate("File", file)

  return (
    <Page
      title={t("Profile")}
      footer={
        <ActionButton
          label={t("Add certification")}
          glyph="plus"
          onPress={() => navigation.navigate("AddCertification")}
        />
      }
    >
      <PageScroll refreshControl={<RefreshControl {...pull} />} contentContainerClassName="">
        {me && <SavedCopyLine query={query} />}
        <View className="gap-6 px-4 pt-2 pb-4">
          {me ? <Identity me={me} /> : <NotLoadedRow query={query} />}
          <RefusedActions
            kind="addCertification"
            onCorrect={(refusedId) => navigation.navigate("AddCertification", { refusedId })}
          />
          <RefusedActions kind="removeCertification" />
          <Certifications onOpen={(clientId) => navigation.navigate("Card", { clientId })} />
          <RecentSignings
            onOpen={openFile}
            onSeeAll={() => navigation.navigate("SigningHistory")}
          />
          <Settings onOpenYourData={() => navigation.navigate("YourData")} />
        </View>
      </PageScroll>
    </Page>
  )
}
