/** Colour means status and nothing else, and always comes with a word or an icon. */
export type StatusTone = "neutral" | "success" | "warning" | "info" | "danger"
export type Tone = StatusTone | "muted" | "onPrimary" | "onCamera" | "onPaper"

export const TEXT_COLOUR: Record<Tone, string> = {
  neutral: "text-foreground",
  muted: "text-muted-foreground",
  success: "text-success",
  warning: "text-warning",
  info: "text-info",
  danger: "text-danger",
  onPrimary: "text-primary-foreground",
  onCamera: "text-paper",
  onPaper: "text-pencil",
}

export const TINT: Record<StatusTone, string> = {
  neutral: "bg-muted",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  info: "bg-info-tint",
  danger: "bg-danger-tint",
}
