import type { ReactElement } from "react"
import { Text, type TextProps } from "react-native"
import { classes } from "@/lib/classes"
import { TEXT_COLOUR, type Tone } from "./tone"

const LOOKS = {
  hero: "text-4xl font-extrabold tracking-tight",
  title: "text-2xl font-bold",
  heading: "text-lg font-bold",
  strong: "text-base font-semibold",
  body: "text-base",
  secondary: "text-sm",
  caption: "text-xs font-bold tracking-wider uppercase",
}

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
  return <Text className={classes(LOOKS[look], TEXT_COLOUR[tone], className)} {...props} />
}
