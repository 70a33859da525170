import { adminNoteSchema } from "@cwc/domain"
import { useQuery } from "@tanstack/react-query"
import clsx from "clsx"
import type { ReactElement } from "react"
import * as z from "zod"
import { answerOf, api } from "../../api/client"
import { counted } from "../../lib/counted"
import { orBlank } from "../../lib/optional"
import { PushButton, TaskButton } from "../../ui/buttons"
import { DialogButton, DialogForm } from "../../ui/dialogs"
import { Field, FieldGroup } from "../../ui/fields"
import { PANEL } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Tick, Ticks } from "../../ui/ticks"

const paidSchema = z.object({
  ids: z.array(z.string()).min(1, "Tick at least one."),
  adminNote: orBlank(adminNoteSchema),
})

interface MarkPaidProps {
  route: "/admin/pay-periods/mark-paid" | "/admin/claims/mark-paid"
  /** Everything under the page's filters that is ready to be paid. */
  readPayable: () => Promise<[id: string, description: string][]>
  whenNone: string
}

const ID_IN_LAST_COLUMN = /[\da-f-]{36}(?=\r\n)/g

const savedIdsKey = (route: string): string => `cwc.office.last-payroll-file:${route}`

function Payable({
  route,
  readPayable,
  whenNone,
  close,
}: MarkPaidProps & { close: () => void }): ReactElement {
  // Read once for each opening, so that nothing joins the list after it has been looked over.
  const payable = useQuery({
    queryKey: [route],
    queryFn: readPayable,
    staleTime: "static",
    gcTime: 0,
  })
  // Whoever became payable after the file was saved has not been paid, so starts unticked.
  const inFile = new Set(localStorage.getItem(savedIdsKey(route))?.split(","))
  return (
    <Loaded query={payable}>
      {(options) =>
        options.length === 0 ? (
          <>
            <p>{whenNone}</p>
            <PushButton onClick={close}>Close</PushButton>
          </>
        ) : (
          <DialogForm
            close={close}
            schema={paidSchema}
            values={{
              ids: options.map(([id]) => id).filter((id) => inFile.has(id)),
              adminNote: "",
            }}
            submitLabel="Mark as paid"
            onSubmit={(body) => answerOf(api.POST(route, { body }))}
            done={({ paid }) => `${paid} marked as paid.`}
          >
            <p>Check these against what payroll has paid. It can't be undone.</p>
            <FieldGroup
              name="ids"
              label="Paid"
              hint="Those in the last payroll file saved from this browser start ticked."
            >
              {({ value, onChange }) => (
                <>
                  <Tick
                    checked={value.length === options.length}
                    onChange={(all) => onChange(all ? options.map(([id]) => id) : [])}
                  >
                    All ({value.length} of {options.length} ticked)
                  </Tick>
                  <div className={clsx(PANEL, "max-h-64 overflow-y-auto py-2")}>
                    <Ticks options={options} chosen={value} onChange={onChange} />
                  </div>
                </>
              )}
            </FieldGroup>
            <Field name="adminNote" label="Note to the workers (optional)" />
          </DialogForm>
        )
      }
    </Loaded>
  )
}

export function PayrollButtons({
  savePayable,
  ...props
}: MarkPaidProps & { savePayable: () => Promise<Blob> }): ReactElement {
  async function save(): Promise<number> {
    if ((await props.readPayable()).length === 0) throw new Error(props.whenNone)
    const file = await savePayable()
    // From the file itself, since more can have become payable while it was being fetched.
    const ids = (await file.text()).match(ID_IN_LAST_COLUMN) ?? []
    localStorage.setItem(savedIdsKey(props.route), ids.join())
    return ids.length
  }
  return (
    <>
      <TaskButton run={save} done={(count) => `Saved ${counted(count, "row")} ready to pay.`}>
        Save CSV for payroll
      </TaskButton>
      <DialogButton label="Mark many paid" weight="main">
        {(close) => <Payable close={close} {...props} />}
      </DialogButton>
    </>
  )
}
