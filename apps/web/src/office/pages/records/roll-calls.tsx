import { finishedRollCallSchema, formatElapsed, formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { Link, useParams } from "react-router"
import { RollCallReport } from "../../../shared/roll-call-report"
import { ALARM_KINDS } from "../../../shared/roll-call-wording"
import { useList, useRecord } from "../../api/queries"
import { PushButton } from "../../ui/buttons"
import { Filters, MenuFilter } from "../../ui/filters"
import { Muted, Screen } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Nothing, Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { useSiteFilter, useSiteNames } from "../sites/site-names"
import { RecordsScreen } from "./records-screen"

const NONE = [
  "No roll calls yet",
  "Hold a drill from a warden's link. Its report appears here when it ends.",
] as const

function RollCallTable({ siteId }: { siteId: string }): ReactElement {
  return (
    <PagedTable
      label="Roll calls"
      list={useList("/admin/sites/{id}/roll-calls", { path: { id: siteId }, query: { limit: 10 } })}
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
  const names = useSiteNames()
  const siteId = useSiteFilter() ?? Object.keys(names)[0]
  const sites = useRecord("/admin/site-summaries")
  return (
    <RecordsScreen>
      {siteId && (
        <Filters>
          <MenuFilter name="siteId" label="Site" value={siteId} options={names} />
        </Filters>
      )}
      <Loaded query={sites}>
        {() =>
          siteId ? <RollCallTable siteId={siteId} /> : <Nothing title={NONE[0]}>{NONE[1]}</Nothing>
        }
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
