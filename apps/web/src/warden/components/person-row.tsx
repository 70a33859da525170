import type { PersonStatus, Standing } from "@cwc/domain"
import clsx from "clsx"
import { memo, type ReactElement } from "react"
import { aboutPerson } from "../../shared/roll-call-wording"
import { statusLine } from "../wording"

export interface RowControls {
  today: number
  /** Given only during a roll call. */
  onSafe?: (personId: string) => void
  /** Given where there is something to ask about the person. */
  onOpen?: (personId: string) => void
}

const BOXES: Record<PersonStatus, [look: string, glyph: string]> = {
  missing: ["border-danger", ""],
  toCheck: ["border-warning text-warning", "?"],
  notSeen: ["border-outline text-muted-foreground", "?"],
  safe: ["border-success bg-success text-background", "✓"],
  absent: ["border-outline bg-outline text-background", "–"],
}

const MAIN = "flex min-h-20 min-w-0 flex-1 items-center gap-3 py-2 pl-4 text-left"

export const PersonRow = memo(function PersonRow(props: Standing & RowControls): ReactElement {
  const { person, status, stay, tick, tickOverturned, today, onSafe, onOpen } = props
  const [look, glyph] = BOXES[status]
  const about = aboutPerson(person)
  const isWorrying = !tick && (tickOverturned || stay?.overdue)
  const words = (
    <span className="min-w-0 flex-1">
      <span className="block text-xl/[1.2] font-bold">{person.fullName}</span>{" "}
      <span className="block text-sm">{about}</span>{" "}
      <span
        className={clsx(
          "block text-sm",
          onSafe && "one-line",
          isWorrying && "font-semibold text-warning",
          !isWorrying && !tick && "text-muted-foreground",
        )}
      >
        {statusLine(props, today)}
      </span>
    </span>
  )
  const open = (): void => onOpen?.(person.id)

  if (!onSafe) {
    return (
      <div role="listitem" className="flex border-b border-divider">
        {onOpen ? (
          <button type="button" className={clsx(MAIN, "pr-4 active:bg-muted")} onClick={open}>
            {words}
            <span aria-hidden className="text-2xl text-muted-foreground">
              ›
            </span>
          </button>
        ) : (
          <div className={clsx(MAIN, "pr-4")}>{words}</div>
        )}
      </div>
    )
  }

  function tap(): void {
    // A tap on someone who isn't known to be here could mean either answer, so it asks which.
    if (status === "missing") onSafe?.(person.id)
    else if (status !== "safe") open()
  }

  return (
    <div
      role="listitem"
      className={clsx(
        "flex border-b border-divider select-none",
        status === "safe" && "bg-success-tint",
      )}
    >
      <button
        type="button"
        role="checkbox"
        aria-checked={status === "safe"}
        className={clsx(MAIN, "scroll-mt-52 scroll-mb-24 active:bg-muted")}
        onClick={tap}
      >
        <span
          aria-hidden
          className={clsx(
            "size-10 shrink-0 rounded-[10px] border-2 text-center text-[24px]/9 font-bold",
            look,
          )}
        >
          {glyph}
        </span>
        {words}
      </button>
      <button
        type="button"
        aria-label={`Other answers for ${person.fullName}, ${about}`}
        className="w-12 shrink-0 text-[24px] font-bold active:bg-muted"
        onClick={open}
      >
        ⋮
      </button>
    </div>
  )
})
