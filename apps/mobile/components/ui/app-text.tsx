import type { ReactElement } from "react"
import { Text, type TextProps } from "react-native"
import { classes } from "@/lib/classes"
import { TEXT_COLOUR, type Tone } from "./tone"

const LOOKS = {
  hero: "text-4xl font-extrabold tracking-tight web:text-[min(2.25rem,54px)]",
  title: "text-2xl font-bold web:text-[min(1.5rem,42px)]",
  heading: "text-lg font-bold",
  strong: "text-base font-semibold",
  body: "text-base",
  secondary: "text-sm",
  caption: "text-xs font-bold tracking-wider uppercase",
}

/** Beyond these, one long word is wider than a small phone. */
const MAX_SCALES: Partial<Record<keyof typeof LOOKS, number>> = { hero: 1.5, title: 1.75 }

interface AppTextProps extends TextProps {
  look?: keyof typeof LOOKS
  tone?: Tone
}

export function AppText({
  look = "body",
  tone = "neutral",
  className,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[look]}
      className={classes(LOOKS[look], TEXT_COLOUR[tone], className)}
      {...props}
    />
  )
}
