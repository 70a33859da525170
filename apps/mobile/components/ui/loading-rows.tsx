import type { ReactElement } from "react"
import { View } from "react-native"
import { t } from "@/lib/words"

export function LoadingRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t("Loading")}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-2 px-4 py-4">
          <View className="h-4 w-2/3 rounded-full bg-muted" />
          <View className="h-3 w-1/3 rounded-full bg-muted" />
        </View>
      ))}
    </View>
  )
}
