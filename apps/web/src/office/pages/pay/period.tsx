import {
  adminCanMovePayPeriod,
  type ChangedDay,
  formatHours,
  type PayPeriodState,
} from "@cwc/domain"
import type { ReactElement } from "react"
import { Link } from "react-router"
import { api, byId, type Schemas } from "../../api/client"
import { useRecord, useWholeList } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { formatDates, formatDay } from "../../lib/uk-calendar"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { LongField } from "../../ui/fields"
import { Facts, Prose, Screen } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Pill } from "../../ui/status"
import { Table } from "../../ui/table"
import { PERIOD_STANDINGS } from "../../wording"
import { CorrectHours } from "./correct-hours"
import { type HistoryStep, noteSchema, StepHistory } from "./pay-screen"

type Period = Schemas["NamedPayPeriod"]

const describeChange = ({ date, before, after }: ChangedDay): string =>
  `${formatDay(date)}: ${formatHours(before)} became ${formatHours(after)}`

function stepsOf({ history }: Period): HistoryStep[] {
  return history.flatMap(({ at, by, state, disputeReason, adminNote, corrections = [] }) => [
    { at, by, what: PERIOD_STANDINGS[state][0], words: disputeReason ?? adminNote },
    ...corrections.map((correction) => ({
      ...correction,
      what: "Corrected",
      words: [...correction.days.map(describeChange), correction.adminNote]
        .filter(Boolean)
        .join("\n"),
    })),
  ])
}

function PeriodActions({ period }: { period: Period }): ReactElement {
  const payable = useWholeList("/admin/pay-periods", {
    query: { workerId: period.workerId, payable: "true" },
  })
  const move = (state: PayPeriodState, adminNote?: string): Promise<unknown> =>
    api.POST("/admin/pay-periods/{id}/state", { ...byId(period.id), body: { state, adminNote } })
  return (
    <>
      {adminCanMovePayPeriod(period.state, "void") && (
        <FormButton
          label="Void"
          title="Void these hours?"
          schema={noteSchema}
          values={{ adminNote: "" }}
          submitLabel="Void"
          destructive
          done="Voided."
          onSubmit={({ adminNote }) => move("void", adminNote)}
        >
          <p>
            They can never be paid. Their dates become free, so that you can send the right hours.
          </p>
          <LongField name="adminNote" label="Reason" hint="The worker can read it." />
        </FormButton>
      )}
      {(period.state === "awaiting" || period.state === "disputed") && (
        <CorrectHours period={period} />
      )}
      {payable.data?.some(({ id }) => id === period.id) && (
        <ConfirmButton
          label="Mark as paid"
          weight="main"
          done="Marked as paid."
          run={() => move("paid")}
        >
          {period.state === "awaiting"
            ? `${period.fullName} has left, so can't confirm these hours.`
            : `${period.fullName} will see these hours as paid.`}{" "}
          It can't be undone.
        </ConfirmButton>
      )}
    </>
  )
}

export function PeriodPage(): ReactElement {
  const id = useRecordId()
  return (
    <Loaded query={useRecord("/admin/pay-periods/{id}", { path: { id } })}>
      {(period) => (
        <Screen
          title={period.fullName}
          about={`Hours for ${formatDates(period)}`}
          parent={{ title: "Sent hours", to: "/pay/hours" }}
          actions={<PeriodActions period={period} />}
        >
          <Facts
            facts={{
              State: <Pill is={PERIOD_STANDINGS[period.state]} />,
              "They say": period.state === "disputed" && <Prose>{period.disputeReason}</Prose>,
              Total: formatHours(period.totalHours),
              "At the gate": (
                <Link
                  to={`/records?workerId=${period.workerId}&date=${period.start}&to=${period.end}`}
                >
                  Their visits on those dates
                </Link>
              ),
            }}
          />
          <Table
            label="Days"
            items={period.entries}
            keyOf={(entry) => period.entries.indexOf(entry)}
            empty={["No days", "Correct the hours to add some."]}
            columns={{
              Day: ({ date }) => formatDay(date),
              Site: ({ siteName }) => siteName,
              Hours: ({ hours }) => formatHours(hours),
            }}
          />
          <StepHistory steps={stepsOf(period)} />
        </Screen>
      )}
    </Loaded>
  )
}
