import type { ReactElement } from "react"
import * as z from "zod"
import { api } from "../../api/client"
import { daysAfter, mondayOf } from "../../lib/uk-calendar"
import { PushButton } from "../../ui/buttons"
import { FormButton } from "../../ui/dialogs"
import { Field } from "../../ui/fields"
import { Row } from "../../ui/layout"
import { onlySiteOf, useSiteNames } from "../sites/site-names"
import { entriesSchema, EntryRows, useEntries } from "./entry-rows"

const hoursSchema = z.object({ entries: entriesSchema })

function Entries({ siteId }: { siteId: string }): ReactElement {
  const { fields, append, remove } = useEntries()
  return (
    <>
      <EntryRows rows={fields} dayField={(name) => <Field name={name} type="date" label="Day" />} />
      <Row>
        <PushButton onClick={() => append({ date: "", siteId, hours: "" })}>Add a day</PushButton>
        {fields.length > 1 && (
          <PushButton onClick={() => remove(fields.length - 1)}>Remove the last day</PushButton>
        )}
      </Row>
    </>
  )
}

/** For work that the gate never saw. It covers whole weeks, as the drafts do. */
export function EnterHours({ workerId }: { workerId: string }): ReactElement {
  const siteId = onlySiteOf(useSiteNames()) ?? ""
  function send({ entries }: z.output<typeof hoursSchema>): Promise<unknown> {
    const mondays = entries.map(({ date }) => mondayOf(date)).sort()
    const [start = ""] = mondays
    const end = daysAfter(mondays.at(-1) ?? start, 6)
    return api.POST("/admin/pay-periods", { body: { workerId, start, end, entries } })
  }
  return (
    <FormButton
      label="Enter hours"
      schema={hoursSchema}
      values={{ entries: [{ date: "", siteId, hours: "" }] }}
      submitLabel="Send to the worker"
      onSubmit={send}
      done="Sent to the worker to confirm."
    >
      <p>
        These become their hours for the whole week, Monday to Sunday. If they also checked in that
        week, send it from Pay instead, then correct it.
      </p>
      <Entries siteId={siteId} />
    </FormButton>
  )
}
