import type { ReactElement } from "react"
import { Pressable } from "react-native"
import { classes } from "@/lib/classes"
import { Glyph, type GlyphName } from "./glyph"
import type { Tone } from "./tone"

interface RoundButtonProps {
  label: string
  glyph: GlyphName
  onPress: () => void
  tone?: Tone
  disabled?: boolean
  className?: string
}

export function RoundButton({
  label,
  glyph,
  onPress,
  tone,
  disabled,
  className,
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        "size-12 items-center justify-center rounded-full active:opacity-60",
        disabled && "opacity-40",
        className,
      )}
    >
      <Glyph name={glyph} size={24} tone={tone} />
    </Pressable>
  )
}
