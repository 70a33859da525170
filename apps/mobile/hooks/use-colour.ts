import { useCSSVariable } from "uniwind"

type Token =
  | "background"
  | "foreground"
  | "muted-foreground"
  | "primary-foreground"
  | "divider"
  | "danger"

/** A colour from the theme, for the few things that take no class name. */
export function useColour(token: Token): string {
  return String(useCSSVariable(`--color-${token}`) ?? "transparent")
}
