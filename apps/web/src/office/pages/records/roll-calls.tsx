import { finishedRollCallSchema, formatElapsed, formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { Link, useParams } from "react-router"
import { RollCallReport } from "../../../shared/roll-call-report"
import { ALARM_KINDS } from "../../../shared/roll-call-wording"
import { useList, useRecord } from "../../api/queries"
import { PushButton } from "../../ui/buttons"
import { Filters } from "../../ui/filters"
import { Muted, Screen, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Nothing, Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { SiteFilter, useSiteFilter } from "../sites/site-names"
import { RecordsScreen } from "./records-screen"

const NONE = [
  "No roll calls yet",
  "Hold a drill from a warden's link. Its report appears here when it ends.",
] as const

function RollCallTable({ siteId }: { siteId: string }): ReactElement {
  return (
    <PagedTable
      label="Roll calls"
      list={useList("/admin/sites/{id}/roll-calls", { path: { id: siteId }, query: { limit: 5 } })}
      empty={NONE}
      columns={{
        Started: ({ id, startedAt, startedBy }) => (
          <>
            <Link to={`/records/roll-calls/${siteId}/${id}`}>{formatInstant(startedAt)}</Link>
            <Muted>{startedBy}</Muted>
          </>
        ),
        Alarm: ({ kind }) => (kind ? ALARM_KINDS[kind] : "Not recorded"),
        Took: ({ startedAt, endedAt }) =>
          endedAt ? formatElapsed(startedAt, endedAt) : "Nobody ended it",
        "At the end": ({ report: { counts } }) => (
          <Pill
            is={[
              `${counts.missing} missing, ${counts.safe} safe`,
              counts.missing ? "danger" : "plain",
            ]}
          />
        ),
      }}
    />
  )
}

export function RollCallsPage(): ReactElement {
  const siteId = useSiteFilter()
  const sites = useRecord("/admin/site-summaries")
  return (
    <RecordsScreen>
      <Filters>
        <SiteFilter />
      </Filters>
      <Loaded query={sites}>
        {({ items }) => {
          const shown = items.filter(({ id }) => !siteId || id === siteId)
          if (shown.length === 0) return <Nothing title={NONE[0]}>{NONE[1]}</Nothing>
          return shown.map(({ id, name, active }) => (
            <Section key={id} title={name}>
              {active || siteId ? (
                <RollCallTable siteId={id} />
              ) : (
                <Link to={`?siteId=${id}`}>Show this closed site's roll calls</Link>
              )}
            </Section>
          ))
        }}
      </Loaded>
    </RecordsScreen>
  )
}

export function RollCallPage(): ReactElement {
  const { siteId = "", id = "" } = useParams()
  const report = useRecord("/admin/sites/{id}/roll-calls/{rollCallId}", {
    path: { id: siteId, rollCallId: id },
  })
  return (
    <Screen
      title="Roll call"
      parent={{ title: "Roll calls", to: `/records/roll-calls?siteId=${siteId}` }}
      actions={
        report.data && (
          <PushButton weight="main" onClick={() => print()}>
            Print the report
          </PushButton>
        )
      }
    >
      <Loaded query={report}>
        {(finished) => <RollCallReport finished={finishedRollCallSchema.parse(finished)} />}
      </Loaded>
    </Screen>
  )
}
