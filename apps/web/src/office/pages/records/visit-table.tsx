import {
  describeSource,
  formatElapsed,
  formatInstant,
  formatRecent,
  londonDate,
  REVIEW_FLAG_NAMES,
} from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import type { Schemas } from "../../api/client"
import type { PagedList } from "../../api/queries"
import { formatDay } from "../../lib/uk-calendar"
import { Muted, Row } from "../../ui/layout"
import { Pill, type Standing } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { workerCell } from "../people/worker-name"

export type Visit = Schemas["SiteRecord"]

export function flagsOf({ overdue, reviewFlags, reviewedAt, corrections }: Visit): ReactNode {
  const flags = reviewFlags.map((flag): Standing => [
    REVIEW_FLAG_NAMES[flag],
    reviewedAt ? "plain" : "warning",
  ])
  if (overdue) flags.unshift(["Overdue", "danger"])
  if (corrections.length > 0) flags.push(["Corrected", "info"])
  if (reviewedAt) flags.push(["Reviewed", "success"])
  return (
    flags.length > 0 && (
      <Row>
        {flags.map((flag) => (
          <Pill key={flag[0]} is={flag} />
        ))}
      </Row>
    )
  )
}

function timeCell(time: string, source: Visit["checkOutSource"], by: string | null): ReactElement {
  return (
    <>
      {time}
      {source && source !== "phone" && <Muted>{describeSource(source, by)}</Muted>}
    </>
  )
}

export function VisitTable({
  list,
  ofOneWorker,
}: {
  list: PagedList<Visit>
  ofOneWorker?: boolean
}): ReactElement {
  return (
    <PagedTable
      label="Visits"
      list={list}
      empty={[
        "No visits here",
        "A visit is recorded each time a worker checks in. Try another site or date.",
      ]}
      columns={{
        Day:
          Boolean(ofOneWorker) &&
          (({ id, startedAt }) => (
            <Link to={`/records/visits/${id}`}>{formatDay(londonDate(startedAt))}</Link>
          )),
        Name: !ofOneWorker && ((visit) => workerCell(visit, `/records/visits/${visit.id}`)),
        Site: ({ siteName }) => siteName,
        In: (visit) =>
          timeCell(formatInstant(visit.startedAt), visit.checkInSource, visit.checkInBy),
        Out: ({ startedAt, endedAt, checkOutSource, checkOutBy }) =>
          endedAt ? (
            timeCell(formatRecent(endedAt, startedAt), checkOutSource, checkOutBy)
          ) : (
            <Pill is={["On site", "success"]} />
          ),
        Length: ({ startedAt, endedAt }) => endedAt && formatElapsed(startedAt, endedAt),
        Flags: flagsOf,
      }}
    />
  )
}
