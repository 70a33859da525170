import Feather from "@expo/vector-icons/Feather"
import type { ReactElement } from "react"
import { withUniwind } from "uniwind"
import { TEXT_COLOUR, type Tone } from "./tone"

const StyledFeather = withUniwind(Feather)

export type GlyphName = keyof typeof Feather.glyphMap

interface GlyphProps {
  name: GlyphName
  size?: number
  tone?: Tone
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Glyph({ name, size = 20, tone = "neutral" }: GlyphProps): ReactElement {
  return <StyledFeather name={name} size={size} className={TEXT_COLOUR[tone]} aria-hidden />
}
