import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useMe } from "@/hooks/use-me"
import { useTask } from "@/hooks/use-task"
import type { ScreenProps } from "@/navigation/routes"
import { downloadOwnData } from "@/services/profile/own-data"

function Topic({ title, children }: { title: string; children: string }): ReactElement {
  return (
    <View className="gap-1">
      <AppText role="heading" aria-level={2} look="strong">
        {title}
      </AppText>
      <AppText tone="muted">{children}</AppText>
    </View>
  )
}

export function YourDataScreen({ navigation }: ScreenProps<"YourData">): ReactElement {
  const account = useAccount()
  const employer = useMe()?.employerName ?? "your employer"
  const downloading = useTask()
  const footer = (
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
      <PageScroll>
        <Topic title="What is held">
          Your name, e-mail address and trade. Your check-ins, signatures, certifications, hours,
          expense claims and receipts.
        </Topic>
        <Topic title="Who sees it">
          {`Only you and ${employer}. Its fire wardens see your name and trade, and when you came and went, on their site's roll call. There are no ads and no trackers.`}
        </Topic>
        <Topic title="Your location">
          It is read only at check-in and check-out, which includes when your phone notices that you
          have left the site. You are not tracked in between.
        </Topic>
        <Topic title="Your copy">
          The download is one file of all your records. It lists your photos and PDFs, but doesn't
          contain them.
        </Topic>
      </PageScroll>
    </Page>
  )
}
