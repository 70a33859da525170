import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { classes } from "@/lib/classes"
import { AppText } from "./app-text"
import { Glyph, type GlyphName } from "./glyph"
import { type StatusTone, TINT } from "./tone"

export interface FullStateProps {
  glyph: GlyphName
  tone?: StatusTone
  title: string
  sentence: string
  /** The button that moves things on, or a notice. */
  children?: ReactNode
}

/** An empty, permission or error state that fills its page. Put it inside a PageScroll. */
export function FullState({
  glyph,
  tone = "neutral",
  title,
  sentence,
  children,
}: FullStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-6">
      <View
        className={classes("mb-2 size-20 items-center justify-center rounded-full", TINT[tone])}
      >
        <Glyph name={glyph} size={36} tone={tone} />
      </View>
      <AppText role="heading" aria-level={2} look="title" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-full text-center">
        {sentence}
      </AppText>
      {children ? <View className="mt-3 w-full gap-2">{children}</View> : null}
    </View>
  )
}
