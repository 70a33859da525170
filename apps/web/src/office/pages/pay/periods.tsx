import { formatHours } from "@cwc/domain"
import type { ReactElement } from "react"
import { saveAnswer } from "../../api/files"
import { readWholeList, useList } from "../../api/queries"
import { useChoice } from "../../lib/address"
import { formatDates } from "../../lib/uk-calendar"
import { TaskButton } from "../../ui/buttons"
import { Muted } from "../../ui/layout"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { PERIOD_STANDINGS } from "../../wording"
import { workerCell } from "../people/worker-name"
import { PayrollButtons } from "./mark-paid"
import { PayFilters, PayScreen, usePayFilters } from "./pay-screen"

const STATES = {
  awaiting: "With the worker",
  disputed: "Disputed",
  confirmed: "Confirmed, to pay",
  paid: "Paid",
  void: "Void",
}

export function PeriodsPage(): ReactElement {
  const query = { ...usePayFilters(), state: useChoice("state", STATES) }
  const list = useList("/admin/pay-periods", { query })
  const payable = { ...query, state: undefined, payable: "true" }
  async function readPayable(): Promise<[string, string][]> {
    const periods = await readWholeList("/admin/pay-periods", { query: payable })
    return periods.map((period) => [
      period.id,
      `${period.fullName}, ${formatDates(period)}: ${formatHours(period.totalHours)}${period.state === "awaiting" ? " (a leaver, not confirmed)" : ""}`,
    ])
  }
  const saveCsv = (filters: typeof query): Promise<Blob> =>
    saveAnswer("/admin/pay-periods", { query: { ...filters, format: "csv" } })
  return (
    <PayScreen
      actions={
        <>
          <TaskButton run={() => saveCsv(query)}>Save this list</TaskButton>
          <PayrollButtons
            savePayable={() => saveCsv(payable)}
            route="/admin/pay-periods/mark-paid"
            readPayable={readPayable}
            whenNone="Nothing here is ready to pay. Workers confirm their hours first."
          />
        </>
      }
    >
      <PayFilters state={query.state} states={STATES} />
      <PagedTable
        label="Sent hours"
        list={list}
        empty={["No hours here", "Send a week from Draft hours, or try another filter."]}
        columns={{
          Name: (period) => workerCell(period, `/pay/hours/${period.id}`),
          Dates: formatDates,
          Hours: (period) => formatHours(period.totalHours),
          State: ({ state, disputeReason }) => (
            <>
              <Pill is={PERIOD_STANDINGS[state]} />
              {state === "disputed" && <Muted>{disputeReason}</Muted>}
            </>
          ),
        }}
      />
    </PayScreen>
  )
}
