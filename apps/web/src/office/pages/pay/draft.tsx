import {
  calendarDateSchema,
  formatElapsed,
  formatHours,
  formatRecent,
  londonTime,
} from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import * as z from "zod"
import { answerOf, api, type Schemas } from "../../api/client"
import { useRecord } from "../../api/queries"
import { useFilter, useSetFilters } from "../../lib/address"
import { counted } from "../../lib/counted"
import { typedHoursSchema } from "../../lib/typed-hours"
import { daysAfter, formatDates, formatDay, mondayOf, ukToday } from "../../lib/uk-calendar"
import { PushButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { DateFilter, Filters, TypedControl } from "../../ui/filters"
import { Muted, Row } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Notice, Pill, type Standing } from "../../ui/status"
import { Table } from "../../ui/table"
import { DOUBT_NAMES } from "../../wording"
import { workerCell } from "../people/worker-name"
import { HoursField } from "./hours-field"
import { PayScreen } from "./pay-screen"

type Draft = Schemas["HoursDraft"]

interface Dates {
  start: string
  end: string
}

const STATUSES: Record<Draft["status"], Standing> = {
  held: ["Held", "warning"],
  ready: ["Ready", "success"],
  already_sent: ["Sent", "plain"],
  no_hours: ["No hours", "plain"],
}

const decisionsSchema = z.object({
  decisions: z.array(z.object({ attendanceId: z.string(), hours: typedHoursSchema })),
})

async function sendHours(
  body: Dates & { workerIds: string[] } & Partial<z.output<typeof decisionsSchema>>,
): Promise<string> {
  const { sent, skipped } = await answerOf(api.POST("/admin/pay-drafts/send", { body }))
  return `Hours sent to ${counted(sent.length, "worker")}.${skipped.length > 0 ? ` ${skipped.length} not sent: see the list.` : ""}`
}

function Decide({ draft, dates }: { draft: Draft; dates: Dates }): ReactElement {
  // A guessed or overlong time is no starting point, so it has to be typed.
  const decisions = draft.held.map(({ attendanceId, hours, doubts }) => ({
    attendanceId,
    hours:
      hours === null || doubts.includes("too_long") || doubts.includes("missed_check_out")
        ? ""
        : formatHours(hours),
  }))
  return (
    <FormButton
      key={decisions.map(({ attendanceId }) => attendanceId).join()}
      label="Decide"
      title={`Decide ${draft.fullName}'s hours`}
      schema={decisionsSchema}
      values={{ decisions }}
      submitLabel="Send their hours"
      onSubmit={(decided) => sendHours({ ...dates, ...decided, workerIds: [draft.workerId] })}
      done={(outcome) => outcome}
    >
      <p>
        Give the hours to pay for each doubtful visit, or 0 to leave it out. The worker sees what
        you decided.
      </p>
      {draft.held.map(({ attendanceId, date, siteName, startedAt, endedAt, doubts }, index) => (
        <div key={attendanceId}>
          <HoursField name={`decisions.${index}.hours`} label={`${formatDay(date)}, ${siteName}`} />
          <Muted>
            In {londonTime(startedAt)}
            {endedAt &&
              `, out ${formatRecent(endedAt, startedAt)} (${formatElapsed(startedAt, endedAt)})`}
            . {doubts.map((doubt) => DOUBT_NAMES[doubt]).join(". ")}.
          </Muted>
        </div>
      ))}
    </FormButton>
  )
}

function notesCell({ status, held, periods, totalHours: recorded }: Draft): ReactNode {
  const visits = held.map(({ attendanceId, date, doubts }) => (
    <p key={attendanceId} className="py-0.5">
      <Link to={`/records/visits/${attendanceId}`}>{formatDay(date)}</Link>:{" "}
      {doubts.map((doubt) => DOUBT_NAMES[doubt]).join(", ")}
    </p>
  ))
  const sent = periods.map((period) => (
    <p key={period.id} className="py-0.5">
      <Link to={`/pay/hours/${period.id}`}>{formatHours(period.totalHours)} sent</Link>
      {period.totalHours !== recorded && ", which differs from the gate"}
    </p>
  ))
  if (status !== "already_sent") return status === "held" && visits
  return sent.length > 0 ? sent : "Paid. Hours this old are no longer kept."
}

export function DraftPage(): ReactElement {
  const setFilters = useSetFilters()
  const start = useFilter("start", calendarDateSchema) ?? daysAfter(mondayOf(ukToday()), -7)
  const end = useFilter("end", calendarDateSchema) ?? daysAfter(start, 6)
  const dates = { start, end }
  const drafts = useRecord("/admin/pay-drafts", { query: dates })
  const withStatus = (wanted: string): Draft[] =>
    drafts.data?.items.filter(({ status }) => status === wanted) ?? []
  const [ready, held] = [withStatus("ready"), withStatus("held")]
  const move = (days: number): void =>
    setFilters({ start: daysAfter(start, days), end: daysAfter(end, days) })
  return (
    <PayScreen
      actions={
        ready.length > 0 && (
          <ConfirmButton
            label={`Send to ${counted(ready.length, "worker")}`}
            weight="main"
            run={() => sendHours({ ...dates, workerIds: ready.map(({ workerId }) => workerId) })}
            done={(outcome) => outcome}
          >
            Each is asked in the app to confirm their hours for {formatDates(dates)}.
            {end >= ukToday() &&
              " Those dates aren't over, and later visits won't be added by themselves."}
          </ConfirmButton>
        )
      }
    >
      <Filters>
        <TypedControl
          type="date"
          label="From"
          value={start}
          onChange={(typed) => setFilters({ start: typed, end: "" })}
        />
        <DateFilter name="end" label="To" value={end} />
        <Row>
          <PushButton onClick={() => move(-7)}>Week before</PushButton>
          <PushButton onClick={() => move(7)}>Week after</PushButton>
        </Row>
      </Filters>
      <Muted>
        Hours run from check-in to check-out. No break is taken off. For someone with no visits,
        choose Enter hours on their page under People.
      </Muted>
      {held.length > 0 && (
        <Notice tone="warning">
          {counted(held.length, "worker")} held until you decide about a doubtful visit.
        </Notice>
      )}
      <Loaded query={drafts}>
        {() => (
          <Table
            label="Draft hours"
            items={Object.keys(STATUSES).flatMap(withStatus)}
            keyOf={({ workerId }) => workerId}
            empty={["Nobody checked in on those dates", "Choose another week."]}
            columns={{
              Name: (draft) =>
                workerCell(draft, `/records?workerId=${draft.workerId}&date=${start}&to=${end}`),
              Days: (draft) =>
                new Set([...draft.entries, ...draft.held].map(({ date }) => date)).size,
              "At the gate": (draft) => (
                <>
                  {formatHours(draft.totalHours)}
                  {draft.held.length > 0 && (
                    <Muted>and {counted(draft.held.length, "doubtful visit")}</Muted>
                  )}
                </>
              ),
              State: ({ status }) => <Pill is={STATUSES[status]} />,
              Notes: notesCell,
            }}
            actions={(draft) => draft.status === "held" && <Decide draft={draft} dates={dates} />}
          />
        )}
      </Loaded>
    </PayScreen>
  )
}
