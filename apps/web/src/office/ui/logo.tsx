import { LOGO_PATH } from "@cwc/domain"
import type { ReactElement } from "react"

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <svg
      viewBox="-12 -12 88 88"
      width={size}
      height={size}
      aria-hidden
      className="shrink-0 rounded-[24%] bg-primary fill-primary-foreground"
    >
      <path d={LOGO_PATH} fillRule="evenodd" />
    </svg>
  )
}
