import {
  type FinishedRollCall,
  formatElapsed,
  formatInstant,
  formatRecent,
  PERSON_STATUSES,
  type PersonStatus,
  type ReportLine,
} from "@cwc/domain"
import clsx from "clsx"
import { memo, type ReactElement } from "react"
import { aboutPerson, ALARM_KINDS, STATUS_TITLES } from "./roll-call-wording"

const MEANINGS: Record<PersonStatus, string> = {
  missing: "Recorded or reported as on site, and not accounted for.",
  toCheck: "Recorded as gone before the alarm, but may not have been. Not accounted for.",
  notSeen: "In the crew, with no check-in received. Not accounted for.",
  safe: "Seen by a warden.",
  absent: "A warden answered that they were not on site.",
}

function recordOf({ since, leftAt, tickedAt, tickedBy }: ReportLine, day: string): string[] {
  const visit = [
    since && `In ${formatRecent(since, day)}`,
    leftAt && `out ${formatRecent(leftAt, day)}`,
  ]
  const answer = tickedAt ? `${formatRecent(tickedAt, day)} by ${tickedBy}` : ""
  return [answer, visit.filter(Boolean).join(", ")]
}

function Group(props: { status: PersonStatus; lines: ReportLine[]; day: string }): ReactElement {
  const { status, lines, day } = props
  const title = `${STATUS_TITLES[status]} (${lines.length})`
  return (
    <section aria-label={title} className="mt-6 print:mt-4">
      <h3 className="break-after-avoid text-lg font-bold">{title}</h3>
      <p className="break-after-avoid text-sm text-muted-foreground">{MEANINGS[status]}</p>
      <ul className="print:columns-2">
        {lines.map((line) => {
          const [answer, visit] = recordOf(line, day)
          return (
            <li
              key={line.id}
              className="break-inside-avoid border-b border-divider py-2 print:py-1 print:text-sm"
            >
              <p className="font-semibold">{line.fullName}</p>
              <p className="text-sm text-muted-foreground print:text-xs">
                {[aboutPerson(line), visit].filter(Boolean).join(" · ")}
              </p>
              {answer && (
                <p className="text-sm print:text-xs">{`${STATUS_TITLES[status]}, ${answer}`}</p>
              )}
            </li>
          )
        })}
      </ul>
    </section>
  )
}

/** A finished roll call, for the screen and for paper. */
export const RollCallReport = memo(function RollCallReport(props: { finished: FinishedRollCall }) {
  const { siteName, kind, startedAt, startedBy, endedAt, endedBy, report } = props.finished
  const { counts, erased, people } = report
  const facts = {
    Site: siteName,
    Alarm: kind ? ALARM_KINDS[kind] : "Not recorded",
    Started: `${formatInstant(startedAt)} by ${startedBy}`,
    Ended: endedAt ? `${formatInstant(endedAt)} by ${endedBy}` : "Nobody ended it",
    ...(endedAt && { Took: formatElapsed(startedAt, endedAt) }),
    ...(erased > 0 && { Erased: `${erased} on the list, since erased, and not counted here` }),
  }
  return (
    <article aria-label="Roll call report">
      <h2 className="text-2xl font-bold">Roll call report</h2>
      <dl className="mt-2">
        {Object.entries(facts).map(([term, fact]) => (
          <div key={term} className="flex flex-wrap">
            <dt className="w-[5rem] text-muted-foreground">{term}</dt>
            <dd className="min-w-0 flex-[1_1_10rem]">{fact}</dd>
          </div>
        ))}
      </dl>
      <p className={clsx("mt-4 text-lg font-bold", counts.missing > 0 && "text-danger")}>
        {`Result: ${counts.missing} missing, ${counts.safe} safe`}
      </p>
      {PERSON_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Group
          key={status}
          status={status}
          day={startedAt}
          lines={people.filter((line) => line.status === status)}
        />
      ))}
    </article>
  )
})
