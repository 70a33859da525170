import { formatInstant, KEEPABLE_RECORDS, type KeepableRecords } from "@cwc/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { useNavigate } from "react-router"
import * as z from "zod"
import { api, byId, type Schemas } from "../../api/client"
import { saveAnswer } from "../../api/files"
import { useRecord } from "../../api/queries"
import { counted } from "../../lib/counted"
import { ukToday } from "../../lib/uk-calendar"
import { PushButton, TaskButton } from "../../ui/buttons"
import { ConfirmButton, DialogButton, DialogForm } from "../../ui/dialogs"
import { Field, LongField, TicksField } from "../../ui/fields"
import { Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Notice } from "../../ui/status"

type Preview = Schemas["ErasurePreview"]

const RECORD_NOUNS: Record<Preview["records"][number]["kind"], string> = {
  visits: "visit",
  declarations: "declaration",
  signedDocuments: "signed document",
  certifications: "card",
  payPeriods: "pay period",
  claims: "claim",
  receipts: "receipt",
  positions: "position",
  phones: "phone",
}

const KEEPABLE: Record<KeepableRecords, string> = { safety: "Safety records", pay: "Pay records" }

const keepingSchema = z
  .object({
    records: z.array(z.enum(KEEPABLE_RECORDS)),
    reason: z.string().trim(),
    until: z.string(),
  })
  .refine(({ records, reason }) => records.length === 0 || reason, {
    path: ["reason"],
    error: "Enter the reason for keeping them.",
  })
  .refine(({ records, until }) => records.length === 0 || until > ukToday(), {
    path: ["until"],
    error: "Choose an end date after today.",
  })

function listRecords(records: Preview["records"]): string {
  return records
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => counted(count, RECORD_NOUNS[kind]))
    .join(", ")
}

function Keeping({ records }: Pick<Preview, "records">): ReactElement {
  const chosen: (KeepableRecords | null)[] = useWatch({ name: "records" })
  const going = listRecords(records.filter(({ keptWith }) => !chosen.includes(keptWith)))
  const staying = listRecords(records.filter(({ keptWith }) => chosen.includes(keptWith)))
  return (
    <>
      <p>This erases their account{going && `, with ${going}`}. It can't be undone.</p>
      <TicksField
        name="records"
        label="Keep, where the law requires it"
        options={KEEPABLE}
        hint={staying && `Keeps their name, with ${staying}.`}
      />
      {chosen.length > 0 && (
        <>
          <LongField name="reason" label="Reason for keeping them" hint="The worker is told it." />
          <Field name="until" type="date" label="Keep until" />
        </>
      )}
    </>
  )
}

function Erasure({ id, close }: { id: string; close: () => void }): ReactElement {
  const navigate = useNavigate()
  async function erase(keep: z.output<typeof keepingSchema>): Promise<void> {
    await api.POST("/admin/workers/{id}/erase", {
      ...byId(id),
      body: keep.records.length > 0 ? { keep } : {},
    })
    await navigate("/people", { replace: true, flushSync: true })
  }
  return (
    <Loaded query={useRecord("/admin/workers/{id}/erasure", { path: { id } })}>
      {({ obstacles, records }) =>
        obstacles.length > 0 ? (
          <>
            {obstacles.map(({ code, message }) => (
              <Notice key={code} tone="warning">
                {code === "active" ? "Mark them as a leaver first." : message}
              </Notice>
            ))}
            <PushButton onClick={close}>Close</PushButton>
          </>
        ) : (
          <DialogForm
            close={close}
            schema={keepingSchema}
            values={{ records: [], reason: "", until: "" }}
            submitLabel="Erase for good"
            destructive
            onSubmit={erase}
            done="Erased."
          >
            <Keeping records={records} />
          </DialogForm>
        )
      }
    </Loaded>
  )
}

export function DeletionRequestNotice({
  id,
  requestedAt,
}: {
  id: string
  requestedAt: string
}): ReactElement {
  return (
    <Notice
      tone="warning"
      action={
        <ConfirmButton
          label="Cancel the request"
          done="Request cancelled."
          run={() => api.POST("/admin/workers/{id}/cancel-deletion", byId(id))}
        >
          Do this only if they have changed their mind. They are told by e-mail, and can check in
          again.
        </ConfirmButton>
      }
    >
      On {formatInstant(requestedAt)} they asked for their data to be deleted, so they can't check
      in. Erase is at the foot of this page.
    </Notice>
  )
}

export function WorkerData({
  worker: { id, fullName },
}: {
  worker: Schemas["WorkerView"]
}): ReactElement {
  return (
    <Section
      title="Their data"
      about="Save a copy of all that is held about them, or erase it."
      actions={
        <>
          <TaskButton
            run={() =>
              saveAnswer("/admin/workers/{id}/export", { path: { id }, query: { format: "zip" } })
            }
          >
            Export their data
          </TaskButton>
          <DialogButton label="Erase" title={`Erase ${fullName}?`} weight="danger">
            {(close) => <Erasure id={id} close={close} />}
          </DialogButton>
        </>
      }
    />
  )
}
