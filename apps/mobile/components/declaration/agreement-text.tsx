import { type ReactElement, useState } from "react"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { t } from "@/lib/words"

export function AgreementText({ text }: { text: string }): ReactElement {
  const [expanded, setExpanded] = useState(false)
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
      >
        <Glyph name="book-open" tone="muted" />
        <AppText className="flex-1 font-medium">{t("Read the full agreement")}</AppText>
        <Glyph name={expanded ? "chevron-up" : "chevron-down"} tone="muted" />
      </Pressable>
      {expanded && <AppText className="px-4 pb-4">{text}</AppText>}
    </View>
  )
}
