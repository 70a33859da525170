import type { ReactNode } from "react"

/** Dates are YYYY-MM-DD. */
export interface DatePickerButtonProps {
  label: string
  value: string | null
  max?: string
  onPick: (date: string) => void
  children: ReactNode
}

export const DATE_BUTTON_CLASSES =
  "size-14 items-center justify-center rounded-card bg-muted active:opacity-60"
