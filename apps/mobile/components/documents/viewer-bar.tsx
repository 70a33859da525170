import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { RoundButton } from "@/components/ui/round-button"
import { t } from "@/lib/words"

const MAX_ZOOM = 3

interface ViewerBarProps {
  zoom: number
  onZoom: (zoom: number) => void
  /** Shown between the two zoom buttons. */
  children?: ReactNode
}

/** Under the page and never over it. Buttons, because a pinch is hard in gloves. */
export function ViewerBar({ zoom, onZoom, children }: ViewerBarProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between border-t border-divider bg-background px-1">
      <RoundButton
        label={t("Zoom out")}
        glyph="zoom-out"
        disabled={zoom <= 1}
        onPress={() => onZoom(zoom - 1)}
      />
      <View className="shrink flex-row items-center">{children}</View>
      <RoundButton
        label={t("Zoom in")}
        glyph="zoom-in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom + 1)}
      />
    </View>
  )
}
