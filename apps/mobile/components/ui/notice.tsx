import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useAnnouncement } from "@/hooks/use-announcement"
import { classes } from "@/lib/classes"
import { AppText } from "./app-text"
import { Glyph, type GlyphName } from "./glyph"
import { type StatusTone, TINT } from "./tone"

const GLYPHS: Record<StatusTone, GlyphName> = {
  neutral: "info",
  info: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-octagon",
}

interface NoticeProps {
  tone: StatusTone
  title: string
  detail?: string | null
  glyph?: GlyphName
  /** Buttons that deal with it. */
  children?: ReactNode
}

/** Something the worker should know, which a screen reader says when it appears. */
export function Notice({
  tone,
  title,
  detail,
  glyph = GLYPHS[tone],
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(title)
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={classes("gap-3 rounded-card px-4 py-3", TINT[tone])}
    >
      <View className="flex-row gap-3">
        <View className="pt-0.5">
          <Glyph name={glyph} tone={tone} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText look="strong" tone={tone}>
            {title}
          </AppText>
          {detail ? <AppText look="secondary">{detail}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  )
}
