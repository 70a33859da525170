import clsx from "clsx"
import type { ComponentProps, ReactElement } from "react"
import type { Tone } from "../wording"

const TINTS: Record<Tone, string> = {
  plain: "bg-muted",
  success: "bg-success-tint text-success",
  warning: "bg-warning-tint text-warning",
  danger: "bg-danger-tint text-danger",
}

export function Notice({ tone, ...rest }: ComponentProps<"div"> & { tone: Tone }): ReactElement {
  return (
    <div className={clsx("flex flex-col gap-2 rounded-card px-4 py-3", TINTS[tone])} {...rest} />
  )
}
