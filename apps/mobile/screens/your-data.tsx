import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { PillTabs } from "@/components/ui/pill-tabs"
import { SignedInPhones } from "@/components/your-data/phones"
import { WhatIsHeld } from "@/components/your-data/what-is-held"
import { WhoLooked } from "@/components/your-data/who-looked"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import type { ScreenProps } from "@/navigation/routes"
import { downloadOwnData } from "@/services/profile/own-data"

const SEGMENTS = ["Summary", "Who looked", "Phones"] as const

export function YourDataScreen({ navigation }: ScreenProps<"YourData">): ReactElement {
  const account = useAccount()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("Summary")
  const downloading = useTask()
  const footer = segment === "Summary" && (
    <>
      {downloading.error && <Notice tone="danger" title={downloading.error} />}
      <ActionButton
        label="Download my data"
        glyph="download"
        busyLabel={downloading.busy && "Downloading…"}
        onPress={() => downloading.run(() => downloadOwnData(account))}
      />
    </>
  )
  return (
    <Page title="Your data" onBack={navigation.goBack} footer={footer}>
      <View className="px-4 pb-2">
        <PillTabs labels={SEGMENTS} chosen={segment} onChoose={setSegment} />
      </View>
      <PageScroll key={segment}>
        {segment === "Summary" && <WhatIsHeld />}
        {segment === "Who looked" && <WhoLooked />}
        {segment === "Phones" && <SignedInPhones />}
      </PageScroll>
    </Page>
  )
}
