import { countStatuses, PERSON_STATUSES, type PersonStatus, type Standing } from "@cwc/domain"
import { memo, type ReactElement, startTransition, useEffect, useState } from "react"
import type { Places } from "../hooks/use-steady-order"
import { sectionTitle } from "../wording"
import { PersonRow, type RowControls } from "./person-row"

const ROWS_PER_BLOCK = 20
const ROWS_PER_STEP = 100
const ROW_HEIGHT_PX = 81

const EXPLANATIONS: Partial<Record<PersonStatus, string>> = {
  toCheck: "Left shortly before, or may have come back.",
  notSeen: "A phone with no signal may not have reported. Ask their crew.",
}

/** Someone who has left the list keeps a blank place, so that the rows below stay put. */
type Row = { id: string; standing: Standing | undefined }
type BlockProps = { rows: Row[] } & RowControls

function looksTheSame({ id, standing: a }: Row, other: Row | undefined): boolean {
  const b = other?.standing
  return (
    id === other?.id &&
    a?.person === b?.person &&
    a?.status === b?.status &&
    a?.stay === b?.stay &&
    a?.tick === b?.tick &&
    a?.tickOverturned === b?.tickOverturned
  )
}

/** Rows come in blocks, so that a tick costs React and the browser one block and not thousands of rows. */
const Block = memo(
  function Block({ rows, ...controls }: BlockProps): ReactElement {
    return (
      <div
        className="lazy-rows"
        style={{ containIntrinsicSize: `0 ${rows.length * ROW_HEIGHT_PX}px` }}
      >
        {rows.map(({ id, standing }) =>
          standing ? (
            <PersonRow key={id} {...standing} {...controls} />
          ) : (
            <div
              key={id}
              role="listitem"
              className="border-b border-divider p-4 text-sm text-muted-foreground"
              style={{ minHeight: ROW_HEIGHT_PX }}
            >
              No longer on the list
            </div>
          ),
        )}
      </div>
    )
  },
  (a, b) =>
    a.today === b.today &&
    a.onSafe === b.onSafe &&
    a.onOpen === b.onOpen &&
    a.rows.length === b.rows.length &&
    a.rows.every((row, at) => looksTheSame(row, b.rows[at])),
)

/** How many rows to draw. The first come at once, and the rest in steps that a tap can interrupt. */
function useRowsDrawn(wanted: number): number {
  const [drawn, setDrawn] = useState(ROWS_PER_BLOCK)
  useEffect(() => {
    if (drawn >= wanted) return undefined
    const timer = setTimeout(() => startTransition(() => setDrawn(drawn + ROWS_PER_STEP)), 20)
    return () => clearTimeout(timer)
  }, [drawn, wanted])
  return drawn
}

interface SectionsProps extends RowControls {
  standings: Standing[]
  /** Where each row is being held. Otherwise it goes by the person's status. */
  places?: Places
}

export const Sections = memo(function Sections({
  standings,
  places,
  ...controls
}: SectionsProps): ReactElement {
  const byId = new Map(standings.map((standing) => [standing.person.id, standing]))
  const rowsIn: Record<PersonStatus, Row[]> = {
    missing: [],
    toCheck: [],
    notSeen: [],
    safe: [],
    absent: [],
  }
  if (places) places.forEach((status, id) => rowsIn[status].push({ id, standing: byId.get(id) }))
  else byId.forEach((standing, id) => rowsIn[standing.status].push({ id, standing }))
  const counts = countStatuses(standings)
  const drawn = useRowsDrawn(Math.max(...Object.values(rowsIn).map((rows) => rows.length)))

  function section(status: PersonStatus): ReactElement {
    const rows = rowsIn[status]
    const title = sectionTitle(status, Boolean(places))
    const blockCount = Math.ceil(Math.min(rows.length, drawn) / ROWS_PER_BLOCK)
    return (
      <section key={status} aria-label={title} className="mt-4">
        <h2 className="text-lg font-bold">{`${title} (${counts[status]})`}</h2>
        {EXPLANATIONS[status] && (
          <p className="text-sm text-muted-foreground">{EXPLANATIONS[status]}</p>
        )}
        <div role="list" className="-mx-4">
          {Array.from({ length: blockCount }, (_, at) => (
            <Block
              key={at}
              rows={rows.slice(at * ROWS_PER_BLOCK, (at + 1) * ROWS_PER_BLOCK)}
              {...controls}
            />
          ))}
        </div>
      </section>
    )
  }

  return <>{PERSON_STATUSES.filter((status) => rowsIn[status].length > 0).map(section)}</>
})
