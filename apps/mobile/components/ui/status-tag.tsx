import type { ReactElement } from "react"
import { View } from "react-native"
import { classes } from "@/lib/classes"
import { AppText } from "./app-text"
import { Glyph, type GlyphName } from "./glyph"
import { type StatusTone, TINT } from "./tone"

export interface StatusTagProps {
  label: string
  tone: StatusTone
  glyph?: GlyphName
}

export function StatusTag({ label, tone, glyph }: StatusTagProps): ReactElement {
  return (
    <View
      className={classes(
        "max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1",
        TINT[tone],
      )}
    >
      {glyph && <Glyph name={glyph} size={14} tone={tone} />}
      <AppText look="secondary" tone={tone} className="shrink font-semibold">
        {label}
      </AppText>
    </View>
  )
}
