import clsx from "clsx"
import { Inbox } from "lucide-react"
import type { ReactElement, ReactNode } from "react"
import { Muted, Row } from "./layout"

const TONES = {
  plain: "bg-muted text-foreground",
  success: "bg-success-tint text-success",
  warning: "bg-warning-tint text-warning",
  info: "bg-info-tint text-info",
  danger: "bg-danger-tint text-danger",
}
export type Tone = keyof typeof TONES

export type Standing = readonly [words: string, tone: Tone]

export function Pill({ is: [words, tone] }: { is: Standing }): ReactElement {
  return (
    <span
      className={clsx("inline-block rounded-card px-2.5 py-1 text-xs font-semibold", TONES[tone])}
    >
      {words}
    </span>
  )
}

export function Notice({
  tone = "plain",
  action,
  children,
}: {
  tone?: Tone
  action?: ReactNode
  children: ReactNode
}): ReactElement {
  return (
    <div
      role={tone === "danger" ? "alert" : undefined}
      className={clsx(
        "flex flex-wrap items-center justify-between gap-3 rounded-card px-4 py-3",
        TONES[tone],
      )}
    >
      <div className="min-w-0">{children}</div>
      <Row>{action}</Row>
    </div>
  )
}

export function Nothing({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="flex flex-col items-center gap-1 rounded-card border border-dashed border-divider p-6 text-center">
      <span className="mb-2 rounded-full bg-muted p-3">
        <Inbox size={22} />
      </span>
      <p className="font-semibold">{title}</p>
      <Muted>{children}</Muted>
    </div>
  )
}
