import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { RowGroup } from "@/components/ui/row"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { useAnnouncement } from "@/hooks/use-announcement"

interface SummaryProps {
  figure: string
  tag: StatusTagProps
  sentence?: string
}

/** The head of a detail screen: its one figure, and where it stands. */
export function Summary({ figure, tag, sentence }: SummaryProps): ReactElement {
  useAnnouncement(tag.label)
  // With large text, "£10,000.00" would split in the middle of the number.
  const mightBreak = /\S{8}/.test(figure)
  return (
    <View className="items-center gap-2">
      <AppText look={mightBreak ? "title" : "hero"} className="max-w-full text-center">
        {figure}
      </AppText>
      <View role="status" testID="pay-status" className="max-w-full">
        <StatusTag {...tag} />
      </View>
      {sentence ? (
        <AppText look="secondary" tone="muted" className="max-w-full text-center">
          {sentence}
        </AppText>
      ) : null}
    </View>
  )
}

/** Somebody's own words, where there are any. */
export function Remark({
  caption,
  text,
}: {
  caption: string
  text: string | null
}): ReactElement | null {
  if (!text) return null
  return (
    <RowGroup caption={caption}>
      <AppText className="px-4 py-3">{text}</AppText>
    </RowGroup>
  )
}
