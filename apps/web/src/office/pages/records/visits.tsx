import { calendarDateSchema } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { api } from "../../api/client"
import { printPage, saveAnswer } from "../../api/files"
import { useList } from "../../api/queries"
import { useChoice, useFilter } from "../../lib/address"
import { useShares } from "../../session/caller"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton } from "../../ui/dialogs"
import { DateFilter, Filters, labelsOf, MenuFilter } from "../../ui/filters"
import { Muted } from "../../ui/layout"
import { OneWorkerNotice, useWorkerFilter } from "../people/worker-name"
import { onlySiteOf, SiteFilter, useSiteFilter, useSiteNames } from "../sites/site-names"
import { RecordsScreen } from "./records-screen"
import { type Visit, VisitTable } from "./visit-table"
import { DayVisitors } from "./visitors"

const VIEWS = {
  all: { label: "All visits", query: {} },
  on_site: { label: "On site now", query: { state: "on_site" } },
  flagged: { label: "Flagged, to review", query: { attention: "flagged" } },
  overdue: { label: "Overdue", query: { attention: "overdue" } },
} as const

const MOST_REVIEWED_AT_ONCE = 1000

function ReviewAll({ visits }: { visits: Visit[] }): ReactNode {
  const ids = visits.slice(0, MOST_REVIEWED_AT_ONCE).map(({ id }) => id)
  return (
    ids.length > 0 && (
      <ConfirmButton
        label={`Mark ${ids.length} reviewed`}
        weight="main"
        done="Marked as reviewed."
        run={() => api.POST("/admin/attendance/review", { body: { ids } })}
      >
        Their flags stay on the record, but they stop needing attention, and their hours are no
        longer held from pay.
      </ConfirmButton>
    )
  )
}

export function VisitsPage(): ReactElement {
  const shares = useShares()
  const show = useChoice("show", VIEWS) ?? "all"
  const onlySite = onlySiteOf(useSiteNames())
  const siteId = useSiteFilter()
  const workerId = useWorkerFilter()
  const date = useFilter("date", calendarDateSchema)
  const to = useFilter("to", calendarDateSchema)
  const isOneDay = !to || to === date
  const query = {
    ...VIEWS[show].query,
    siteId,
    workerId,
    ...(isOneDay ? { presentOn: date } : { from: date, to }),
  }
  const list = useList("/admin/attendance", { query })
  const site = siteId ?? onlySite
  const day = shares.sites && site && date && isOneDay ? { siteId: site, date } : undefined
  return (
    <RecordsScreen
      actions={
        <>
          <TaskButton
            run={() => saveAnswer("/admin/attendance", { query: { ...query, format: "csv" } })}
          >
            Save CSV
          </TaskButton>
          {day && (
            <TaskButton
              weight="main"
              run={() =>
                printPage("/admin/sites/{id}/day-pack", {
                  path: { id: day.siteId },
                  query: { date: day.date },
                })
              }
            >
              Print the day's pack
            </TaskButton>
          )}
          {shares.sites && show === "flagged" && <ReviewAll visits={list.data ?? []} />}
        </>
      }
    >
      <Filters>
        <SiteFilter />
        <DateFilter name="date" label="Date" value={date} />
        <DateFilter name="to" label="Until (optional)" value={to} />
        <MenuFilter name="show" label="Show" value={show} options={labelsOf(VIEWS)} />
      </Filters>
      {shares.sites && !day && (
        <Muted>Choose a site and one date to see its visitors and print its pack.</Muted>
      )}
      <OneWorkerNotice />
      <VisitTable list={list} />
      {day && !workerId && show === "all" && <DayVisitors {...day} />}
    </RecordsScreen>
  )
}
