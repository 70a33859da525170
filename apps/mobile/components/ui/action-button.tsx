import { cva } from "class-variance-authority"
import type { ReactElement } from "react"
import { classes } from "@/lib/classes"
import { AppText } from "./app-text"
import { GuardedPressable } from "./double-tap-guard"
import { Glyph, type GlyphName } from "./glyph"
import type { Tone } from "./tone"

const surface = cva(
  "flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-60",
  {
    variants: {
      weight: {
        main: "min-h-14 bg-primary",
        secondary: "min-h-14 border border-outline bg-muted",
        danger: "min-h-14 bg-danger-tint",
        quiet: "min-h-12",
      },
      inactive: { true: "opacity-40" },
    },
  },
)

/** Buttons are pinned, and beyond this they would leave no room for what they act on. */
const LABEL_MAX_SCALE = 2

const TONES = {
  main: "onPrimary",
  secondary: "neutral",
  danger: "danger",
  quiet: "neutral",
} satisfies Record<string, Tone>

export interface ActionButtonProps {
  label: string
  onPress: () => void
  weight?: keyof typeof TONES
  glyph?: GlyphName
  disabled?: boolean
  /** Shown in place of the label while the action is under way. */
  busyLabel?: string | false
  className?: string
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, weight = "main", glyph, disabled, busyLabel, className } = props
  const inactive = Boolean(disabled || busyLabel)
  return (
    <GuardedPressable
      role="button"
      disabled={inactive}
      onPress={onPress}
      className={classes(surface({ weight, inactive }), className)}
    >
      {glyph && <Glyph name={glyph} tone={TONES[weight]} />}
      <AppText
        maxFontSizeMultiplier={LABEL_MAX_SCALE}
        look="strong"
        tone={TONES[weight]}
        className="shrink text-center"
      >
        {busyLabel || label}
      </AppText>
    </GuardedPressable>
  )
}
