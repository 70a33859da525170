import {
  correctionReasonSchema,
  describeCorrection,
  describeSource,
  formatDate,
  formatElapsed,
  formatInstant,
  type Instant,
  londonDate,
} from "@cwc/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { api, byId } from "../../api/client"
import { readRecord, useRecord } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { orBlank } from "../../lib/optional"
import { ukClockSchema, ukClockValue } from "../../lib/uk-calendar"
import { useShares } from "../../session/caller"
import { TaskButton } from "../../ui/buttons"
import { FormButton } from "../../ui/dialogs"
import { Field, LongField } from "../../ui/fields"
import { Facts, Muted, Prose, Screen } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { workerCell } from "../people/worker-name"
import { SignedDeclaration } from "./declaration"
import { flagsOf, type Visit } from "./visit-table"

const closingSchema = z.object({
  checkOutAt: orBlank(ukClockSchema),
  reason: orBlank(correctionReasonSchema),
})

const timesSchema = z
  .object({ startedAt: ukClockSchema, endedAt: ukClockSchema, reason: correctionReasonSchema })
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, {
    path: ["endedAt"],
    error: "Out must be after in.",
  })

function CloseVisit({ visit }: { visit: Visit }): ReactElement {
  return (
    <FormButton
      label="Check them out"
      title={`Has ${visit.fullName} left?`}
      schema={closingSchema}
      values={{ checkOutAt: "", reason: "" }}
      submitLabel="Check out"
      destructive
      done="Checked out."
      refusedField="checkOutAt"
      onSubmit={(body) => api.POST("/admin/attendance/{id}/check-out", { ...byId(visit.id), body })}
    >
      <p>This takes them off the fire roll call, so be sure that they have left.</p>
      <Field
        name="checkOutAt"
        type="datetime-local"
        label="Out (UK time)"
        hint="Leave it blank if they have only just gone."
      />
      <LongField name="reason" label="Reason (optional)" />
    </FormButton>
  )
}

/** A field shows no seconds, so a time that was left alone must not be sent as a new one. */
function ifChanged(typed: string, shown: Instant): string | undefined {
  return ukClockValue(typed) === ukClockValue(shown) ? undefined : typed
}

function timesAsTyped(startedAt: Instant, endedAt: Instant): z.input<typeof timesSchema> {
  return { startedAt: ukClockValue(startedAt), endedAt: ukClockValue(endedAt), reason: "" }
}

function CorrectTimes({
  visit: { id, startedAt },
  endedAt,
}: {
  visit: Visit
  endedAt: string
}): ReactElement {
  const schema = timesSchema
    .transform((typed) => ({
      reason: typed.reason,
      startedAt: ifChanged(typed.startedAt, startedAt),
      endedAt: ifChanged(typed.endedAt, endedAt),
    }))
    .refine((changes) => changes.startedAt ?? changes.endedAt, {
      path: ["endedAt"],
      error: "Change at least one of the times.",
    })
  return (
    <FormButton
      label="Correct the times"
      schema={schema}
      values={timesAsTyped(startedAt, endedAt)}
      reread={async () => {
        const held = await readRecord("/admin/attendance/{id}", { path: { id } })
        return timesAsTyped(held.startedAt, held.endedAt ?? endedAt)
      }}
      submitLabel="Save the correction"
      done="Corrected."
      onSubmit={(body) => api.PATCH("/admin/attendance/{id}", { ...byId(id), body })}
    >
      <Field name="startedAt" type="datetime-local" label="In (UK time)" />
      <Field name="endedAt" type="datetime-local" label="Out (UK time)" />
      <LongField
        name="reason"
        label="Reason"
        hint="The record keeps the earlier times, with your name and this reason."
      />
    </FormButton>
  )
}

function VisitActions({ visit }: { visit: Visit }): ReactElement {
  const reviewed = !visit.reviewedAt
  return (
    <>
      {visit.endedAt ? (
        <CorrectTimes visit={visit} endedAt={visit.endedAt} />
      ) : (
        <CloseVisit visit={visit} />
      )}
      {visit.reviewFlags.length > 0 && (
        <TaskButton
          weight={reviewed ? "main" : "secondary"}
          done="Saved."
          run={() => api.POST("/admin/attendance/review", { body: { ids: [visit.id], reviewed } })}
        >
          {reviewed ? "Mark as reviewed" : "Undo the review"}
        </TaskButton>
      )}
    </>
  )
}

function moment(at: string, source: Visit["checkOutSource"], by: string | null): ReactElement {
  return (
    <>
      {formatInstant(at)}
      {source && <Muted>{describeSource(source, by)}</Muted>}
    </>
  )
}

function position(lat?: number | null, lng?: number | null): string | false {
  return typeof lat === "number" && `${lat.toFixed(5)}, ${lng?.toFixed(5)}`
}

export function VisitPage(): ReactElement {
  const id = useRecordId()
  const shares = useShares()
  return (
    <Loaded query={useRecord("/admin/attendance/{id}", { path: { id } })}>
      {(visit) => (
        <Screen
          title={visit.fullName}
          about={`${visit.siteName}, ${formatDate(londonDate(visit.startedAt), "EEEE d MMMM yyyy")}`}
          parent={{
            title: "That day's records",
            to: `/records?siteId=${visit.siteId}&date=${londonDate(visit.startedAt)}`,
          }}
          actions={shares.sites && <VisitActions visit={visit} />}
        >
          <Facts
            facts={{
              Worker: workerCell(visit),
              In: moment(visit.startedAt, visit.checkInSource, visit.checkInBy),
              Out: visit.endedAt
                ? moment(visit.endedAt, visit.checkOutSource, visit.checkOutBy)
                : "Still on site",
              Length: visit.endedAt && formatElapsed(visit.startedAt, visit.endedAt),
              "Position in": position(visit.checkInLat, visit.checkInLng),
              "Position out": position(visit.checkOutLat, visit.checkOutLng),
              Flags: flagsOf(visit),
              Reviewed:
                visit.reviewedAt &&
                [formatInstant(visit.reviewedAt), visit.reviewedBy].filter(Boolean).join(" by "),
              Corrections: visit.corrections.length > 0 && (
                <Prose>
                  {visit.corrections
                    .map((correction) => describeCorrection(correction))
                    .join("\n\n")}
                </Prose>
              ),
            }}
          />
          {shares.sites && !visit.reviewFlags.includes("no_declaration") && (
            <SignedDeclaration visitId={id} />
          )}
        </Screen>
      )}
    </Loaded>
  )
}
