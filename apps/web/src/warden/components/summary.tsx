import type { StatusCounts } from "@cwc/domain"
import clsx from "clsx"
import type { ReactElement } from "react"
import type { Moment } from "../hooks/use-phone"
import { detailLine, headline, type Line, listLine, type Tone, wardensLine } from "../wording"

const HEADLINE_TONES: Record<Tone, string> = {
  plain: "",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
}

function AgeLine({ text, tone }: Line): ReactElement {
  return (
    <p
      className={clsx(
        "one-line -mx-4 px-4 text-sm",
        tone === "plain" && "text-muted-foreground",
        tone === "warning" && "bg-warning-tint font-semibold text-warning",
        // Solid in both themes: it has to be read in sunlight.
        tone === "danger" && "bg-alarm font-semibold text-paper",
      )}
    >
      {text}
    </p>
  )
}

export function Summary({
  state,
  view,
  now,
  counts,
}: Moment & { counts: StatusCounts }): ReactElement {
  const { text, tone } = headline(state, view, counts, now)
  const list = listLine(state, now)
  return (
    <>
      <div role="status">
        <p
          data-testid="headline"
          data-tone={tone}
          className={clsx("text-4xl font-extrabold", HEADLINE_TONES[tone])}
        >
          {text}
        </p>
        <p className="one-line mb-1 text-sm font-semibold">
          {detailLine(counts, Boolean(view.running))}
        </p>
      </div>
      <AgeLine {...list} />
      {view.running && <AgeLine {...wardensLine(state, now)} />}
      <p role="alert" className="sr-only">
        {list.tone === "danger" && "The list is out of date. Later arrivals are not on it."}
      </p>
    </>
  )
}
