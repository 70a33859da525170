import { type ReactElement, useEffect, useState } from "react"
import { Animated, Platform, Pressable, View } from "react-native"
import { haptics } from "@/services/device/haptics"
import { AppText } from "./app-text"

interface PillTabsProps<Label extends string> {
  labels: readonly Label[]
  chosen: Label
  onChoose: (label: Label) => void
}

const SLIDE_MS = 180

export function PillTabs<Label extends string>(props: PillTabsProps<Label>): ReactElement {
  const { labels, chosen, onChoose } = props
  const index = labels.indexOf(chosen)
  const [position] = useState(() => new Animated.Value(index))
  const [trackWidth, setTrackWidth] = useState(0)
  const width = trackWidth / labels.length

  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web"
    Animated.timing(position, { toValue: index, duration: SLIDE_MS, useNativeDriver }).start()
  }, [position, index])

  return (
    <View
      role="tablist"
      className="flex-row rounded-full bg-muted"
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <Animated.View
        style={{
          position: "absolute",
          top: 0,
          bottom: 0,
          width,
          transform: [{ translateX: Animated.multiply(position, width) }],
        }}
      >
        <View className="m-1 flex-1 rounded-full border border-outline bg-background" />
      </Animated.View>
      {labels.map((label) => (
        <Pressable
          key={label}
          role="tab"
          aria-selected={label === chosen}
          className="min-h-12 flex-1 items-center justify-center py-2 active:opacity-60"
          onPress={() => {
            haptics.tick()
            onChoose(label)
          }}
        >
          <AppText
            look="secondary"
            tone={label === chosen ? "neutral" : "muted"}
            className="max-w-full text-center font-semibold"
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
}
