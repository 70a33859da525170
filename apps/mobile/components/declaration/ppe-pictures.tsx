import { PPE_NAMES, PPE_PICTURES, type PpeItem } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Path, Svg } from "react-native-svg"
import { AppText } from "@/components/ui/app-text"
import { useColour } from "@/hooks/use-colour"
import { t } from "@/lib/words"

export function PpePictures({ items }: { items: readonly PpeItem[] }): ReactElement | null {
  const colour = useColour("foreground")
  if (items.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {items.map((item) => (
        <View
          key={item}
          className="max-w-full flex-row items-center gap-1.5 rounded-card bg-muted py-1.5 pr-2.5 pl-2"
        >
          <Svg aria-hidden width={28} height={28} viewBox="0 0 64 64">
            <Path d={PPE_PICTURES[item]} fill={colour} fillRule="evenodd" />
          </Svg>
          <AppText look="secondary" className="shrink font-medium">
            {t(PPE_NAMES[item])}
          </AppText>
        </View>
      ))}
    </View>
  )
}
