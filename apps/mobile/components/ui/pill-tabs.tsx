import { type ReactElement, useEffect, useState } from "react"
import { Animated, Platform, Pressable, View } from "react-native"
import { haptics } from "@/services/device/haptics"
import { AppText } from "./app-text"
import type { Choice } from "./choice-chips"

interface PillTabsProps<Value extends string> {
  tabs: readonly Choice<Value>[]
  chosen: Value
  onChoose: (value: Value) => void
}

const SLIDE_MS = 180
/** Three tabs share a small phone's width, and larger words would break in the middle. */
const LABEL_MAX_SCALE = 1.3

export function PillTabs<Value extends string>(props: PillTabsProps<Value>): ReactElement {
  const { tabs, chosen, onChoose } = props
  const index = tabs.findIndex(({ value }) => value === chosen)
  const [position] = useState(() => new Animated.Value(index))
  const [trackWidth, setTrackWidth] = useState(0)
  const width = trackWidth / tabs.length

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
      {tabs.map(({ value, label }) => (
        <Pressable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          className="min-h-12 flex-1 items-center justify-center py-2 active:opacity-60"
          onPress={() => {
            haptics.tick()
            onChoose(value)
          }}
        >
          <AppText
            look="secondary"
            tone={value === chosen ? "neutral" : "muted"}
            maxFontSizeMultiplier={LABEL_MAX_SCALE}
            className="max-w-full text-center font-semibold web:text-[min(0.875rem,18px)]"
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
}
