import { RETENTION_KINDS, type RetentionKind } from "@cwc/domain"
import clsx from "clsx"
import { type ReactElement, useState } from "react"
import * as z from "zod"
import { answerOf, api, type Schemas } from "../../api/client"
import { useRecord } from "../../api/queries"
import { counted } from "../../lib/counted"
import { orBlank } from "../../lib/optional"
import { PushButton } from "../../ui/buttons"
import { DialogButton, DialogForm, noFields } from "../../ui/dialogs"
import { Field } from "../../ui/fields"
import { Form } from "../../ui/form"
import { Muted, PANEL } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Notice } from "../../ui/status"
import { CompanyScreen } from "./company-screen"

const KINDS: Record<RetentionKind, [title: string, countedFrom: string]> = {
  positions: ["Positions at check-in and check-out", "From the end of the visit"],
  attendance: ["Visits, declarations and roll calls", "From the end of the visit or roll call"],
  visitors: ["Visitors", "From when they left"],
  pay: ["Hours and claims", "From when they were paid, voided or rejected"],
  accessLog: ["Access log", "From the time of the entry"],
}

const NOUNS: Record<Schemas["RetentionPreview"]["items"][number]["records"], string> = {
  positions: "position",
  visits: "visit",
  rollCallMarks: "roll-call mark",
  visitors: "visitor",
  payPeriods: "pay period",
  claims: "claim",
  logEntries: "log line",
}

const periodSchema = z.object({
  days: orBlank(
    z
      .string()
      .regex(/^\d+(,\d{3})?$/, "Enter a whole number of days.")
      .transform((typed) => Number(typed.replace(",", ""))),
  ),
})

interface Proposal {
  days: number | null
  /** What it would delete now, in words. */
  losses: string
}

/** Two steps, so that nobody sets a period without seeing what it deletes. */
function ChangePeriod({
  kind,
  days,
  close,
}: {
  kind: RetentionKind
  days?: number | null
  close: () => void
}): ReactElement {
  const [proposal, setProposal] = useState<Proposal>()
  async function preview({ days: asked }: z.output<typeof periodSchema>): Promise<void> {
    if (asked === undefined) return setProposal({ days: null, losses: "" })
    const { items } = await answerOf(
      api.GET("/admin/retention/preview", { params: { query: { [kind]: asked } } }),
    )
    const losses = items
      .filter((item) => item.kind === kind && item.count > 0)
      .map(({ count, records }) => counted(count, NOUNS[records]))
    setProposal({ days: asked, losses: losses.join(" and ") })
  }
  if (!proposal) {
    return (
      <Form
        schema={periodSchema}
        values={{ days: String(days ?? "") }}
        submitLabel="See what it deletes"
        refusedField="days"
        onSubmit={preview}
        cancel={<PushButton onClick={close}>Cancel</PushButton>}
        disposable
      >
        <Field
          name="days"
          label="Days to keep them"
          inputMode="numeric"
          hint="Leave it blank for no limit. Three years is 1,096 days, and six is 2,192."
        />
      </Form>
    )
  }
  return (
    <DialogForm
      close={close}
      schema={noFields}
      values={{}}
      submitLabel="Set the period"
      destructive={proposal.losses !== ""}
      done="Saved."
      onSubmit={() => api.PATCH("/admin/retention", { body: { [kind]: proposal.days } })}
    >
      <p>
        {proposal.days
          ? `From now on they are deleted for good after ${counted(proposal.days, "day")}.`
          : "They will be kept with no limit."}
      </p>
      <Notice tone={proposal.losses ? "warning" : "plain"}>
        {proposal.losses
          ? `This deletes ${proposal.losses} within the hour.`
          : "This deletes nothing today."}
      </Notice>
    </DialogForm>
  )
}

export function RetentionPage(): ReactElement {
  const retention = useRecord("/admin/retention")
  return (
    <CompanyScreen>
      <Muted>
        Nothing is deleted until you choose a period. Workers can see these periods in the app.
      </Muted>
      <Loaded query={retention}>
        {({ days, suggested }) => (
          <ul className={clsx(PANEL, "divide-y divide-divider")}>
            {RETENTION_KINDS.map((kind) => {
              const [title, countedFrom] = KINDS[kind]
              return (
                <li key={kind} className="flex flex-wrap items-center gap-3 py-3">
                  <p className="flex-[1_1_18rem] font-semibold">
                    {title}
                    <Muted>{countedFrom}</Muted>
                  </p>
                  <p className="flex-[1_1_9rem]">
                    {days[kind] ? counted(days[kind], "day") : "No limit"}
                    {suggested[kind] && <Muted>We suggest {counted(suggested[kind], "day")}</Muted>}
                  </p>
                  <DialogButton label="Change" title={title}>
                    {(close) => (
                      <ChangePeriod
                        kind={kind}
                        days={days[kind] ?? suggested[kind]}
                        close={close}
                      />
                    )}
                  </DialogButton>
                </li>
              )
            })}
          </ul>
        )}
      </Loaded>
    </CompanyScreen>
  )
}
