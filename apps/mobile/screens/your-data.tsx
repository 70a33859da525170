import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import type { Choice } from "@/components/ui/choice-chips"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { PillTabs } from "@/components/ui/pill-tabs"
import { SignedInPhones } from "@/components/your-data/phones"
import { WhatIsHeld } from "@/components/your-data/what-is-held"
import { WhoLooked } from "@/components/your-data/who-looked"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { downloadOwnData } from "@/services/profile/own-data"

type Segment = "summary" | "access" | "phones"

const segments = (): Choice<Segment>[] => [
  { value: "summary", label: t("Summary") },
  { value: "access", label: t("Who looked") },
  { value: "phones", label: t("Phones") },
]

export function YourDataScreen({ navigation }: ScreenProps<"YourData">): ReactElement {
  const account = useAccount()
  const [segment, setSegment] = useState<Segment>("summary")
  const downloading = useTask()
  const footer = segment === "summary" && (
    <>
      {downloading.error && <Notice tone="danger" title={downloading.error} />}
      <ActionButton
        label={t("Download my data")}
        glyph="download"
        busyLabel={downloading.busy && t("Downloading…")}
        onPress={() => downloading.run(() => downloadOwnData(account))}
      />
    </>
  )
  return (
    <Page title={t("Your data")} onBack={navigation.goBack} footer={footer}>
      <View className="px-4 pb-2">
        <PillTabs tabs={segments()} chosen={segment} onChoose={setSegment} />
      </View>
      <PageScroll key={segment}>
        {segment === "summary" && <WhatIsHeld />}
        {segment === "access" && <WhoLooked />}
        {segment === "phones" && <SignedInPhones />}
      </PageScroll>
    </Page>
  )
}
