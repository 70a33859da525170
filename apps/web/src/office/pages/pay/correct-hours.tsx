import {
  adminNoteSchema,
  daysBetween,
  formatHours,
  type HoursEntry,
  hoursEntrySchema,
} from "@cwc/domain"
import { type ReactElement, useRef } from "react"
import * as z from "zod"
import { answerOf, api, byId, type Schemas } from "../../api/client"
import { readRecord } from "../../api/queries"
import { orBlank } from "../../lib/optional"
import { daysAfter, formatDay } from "../../lib/uk-calendar"
import { PushButton, TaskButton } from "../../ui/buttons"
import { FormButton } from "../../ui/dialogs"
import { LongField, MenuField } from "../../ui/fields"
import { Prose, Row } from "../../ui/layout"
import { Notice } from "../../ui/status"
import { useSiteNames } from "../sites/site-names"
import { entriesSchema, EntryRows, useEntries } from "./entry-rows"

type Period = Schemas["NamedPayPeriod"]

const asTyped = ({ date, siteId, hours }: HoursEntry): z.input<typeof entriesSchema>[number] => ({
  date,
  siteId,
  hours: formatHours(hours),
})

function Entries({ period }: { period: Period }): ReactElement {
  const { start, end, workerId } = period
  const { fields, append, replace } = useEntries()
  const sites = useSiteNames()
  const dates = Array.from({ length: daysBetween(start, end) + 1 }, (_, day) =>
    daysAfter(start, day),
  )
  const days = Object.fromEntries(dates.map((date) => [date, formatDay(date)]))
  const freeDay = dates.find((date) => fields.every((entry) => entry.date !== date)) ?? end
  async function fillFromGate(): Promise<void> {
    const {
      items: [draft],
    } = await answerOf(
      api.GET("/admin/pay-drafts", { params: { query: { start, end, workerId } } }),
    )
    if (!draft) throw new Error("They have no visits on those dates.")
    if (draft.held.length > 0)
      throw new Error(
        "A visit on those dates is in doubt. It needs reviewing under Site records first.",
      )
    replace(draft.entries.map(asTyped))
  }
  return (
    <>
      <EntryRows
        rows={fields}
        dayField={(name) => <MenuField name={name} label="Day" options={days} />}
      />
      <Row>
        <PushButton
          onClick={() =>
            append({
              date: freeDay,
              siteId: fields[0]?.siteId ?? Object.keys(sites)[0] ?? "",
              hours: "0",
            })
          }
        >
          Add a day
        </PushButton>
        <TaskButton run={fillFromGate}>Fill in from the gate</TaskButton>
      </Row>
    </>
  )
}

/** Changes hours that the worker has not confirmed. For a dispute, it also sends them back. */
export function CorrectHours({ period }: { period: Period }): ReactElement {
  const isDisputed = period.state === "disputed"
  const schema = z.object({
    entries: entriesSchema,
    adminNote: isDisputed ? adminNoteSchema : orBlank(adminNoteSchema),
  })
  const valuesOf = ({ entries }: Period): z.input<typeof schema> => ({
    entries: entries.map(asTyped),
    adminNote: "",
  })

  const lastRevision = useRef(period.revision)
  async function reread(): Promise<z.input<typeof schema>> {
    const held = await readRecord("/admin/pay-periods/{id}", { path: { id: period.id } })
    lastRevision.current = held.revision
    return valuesOf(held)
  }

  async function save({ entries: typed, adminNote }: z.output<typeof schema>): Promise<void> {
    // A field shows whole minutes, so an entry that was left alone keeps its exact hours.
    const entries = typed.map(
      (entry) =>
        period.entries.find(
          (sent) => JSON.stringify(asTyped(sent)) === JSON.stringify(asTyped(entry)),
        ) ?? entry,
    )
    if (!isDisputed || JSON.stringify(entries) !== JSON.stringify(period.entries)) {
      const body = {
        entries: entries.map((entry) => hoursEntrySchema.parse(entry)),
        adminNote: isDisputed ? undefined : adminNote,
        expectedRevision: lastRevision.current,
      }
      await api.PATCH("/admin/pay-periods/{id}", { ...byId(period.id), body })
    }
    if (isDisputed)
      await api.POST("/admin/pay-periods/{id}/state", {
        ...byId(period.id),
        body: { state: "resolved", adminNote },
      })
  }

  return (
    <FormButton
      label={isDisputed ? "Settle the dispute" : "Correct the hours"}
      weight="main"
      schema={schema}
      values={valuesOf(period)}
      reread={reread}
      submitLabel="Send to the worker"
      onSubmit={save}
      done="Sent to the worker to confirm."
    >
      {isDisputed && (
        <Notice>
          <Prose>“{period.disputeReason}”</Prose>
        </Notice>
      )}
      <Entries period={period} />
      <LongField
        name="adminNote"
        label={isDisputed ? "Your answer" : "Note to the worker (optional)"}
        rows={2}
      />
    </FormButton>
  )
}
