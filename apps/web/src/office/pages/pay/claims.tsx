import { type ClaimState, claimSteps, formatDate, formatPence } from "@cwc/domain"
import type { ReactElement } from "react"
import { api, byId, type Schemas } from "../../api/client"
import { saveAnswer } from "../../api/files"
import { readWholeList, useList, useRecord } from "../../api/queries"
import { useChoice, useRecordId } from "../../lib/address"
import { PdfButton, Picture } from "../../ui/attachments"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { LongField } from "../../ui/fields"
import { Facts, Muted, Prose, Row, Screen, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { CLAIM_STANDINGS } from "../../wording"
import { workerCell } from "../people/worker-name"
import { PayrollButtons } from "./mark-paid"
import { noteSchema, PayFilters, PayScreen, StepHistory, usePayFilters } from "./pay-screen"

type NamedClaim = Schemas["NamedClaim"]

const STATES = {
  submitted: "To decide",
  approved: "Approved, to pay",
  rejected: "Rejected",
  paid: "Paid",
}

const categoryOf = ({ category }: NamedClaim): ReactElement => (
  <span className="capitalize">{category}</span>
)

export function ClaimsPage(): ReactElement {
  const query = { ...usePayFilters(), state: useChoice("state", STATES) }
  const list = useList("/admin/claims", { query })
  async function readPayable(): Promise<[string, string][]> {
    const claims = await readWholeList("/admin/claims", { query: { ...query, state: "approved" } })
    return claims.map((claim) => [
      claim.id,
      `${claim.fullName}, ${formatDate(claim.date)}: ${formatPence(claim.amountPence)}`,
    ])
  }
  const saveCsv = (state: typeof query.state): Promise<Blob> =>
    saveAnswer("/admin/claims", { query: { ...query, state, format: "csv" } })
  return (
    <PayScreen
      actions={
        <>
          <TaskButton run={() => saveCsv(query.state)}>Save this list</TaskButton>
          <PayrollButtons
            savePayable={() => saveCsv("approved")}
            route="/admin/claims/mark-paid"
            readPayable={readPayable}
            whenNone="Nothing here is ready to pay. Approve a claim first."
          />
        </>
      }
    >
      <PayFilters state={query.state} states={STATES} />
      <PagedTable
        label="Claims"
        list={list}
        empty={["No claims here", "Workers make claims in the app, with their receipts."]}
        columns={{
          Name: (claim) => workerCell(claim, `/pay/claims/${claim.id}`),
          Date: ({ date }) => formatDate(date),
          For: (claim) => (
            <>
              {claim.description}
              <Muted>{categoryOf(claim)}</Muted>
            </>
          ),
          Amount: ({ amountPence }) => formatPence(amountPence),
          State: ({ state }) => <Pill is={CLAIM_STANDINGS[state]} />,
        }}
      />
    </PayScreen>
  )
}

function ClaimActions({ claim }: { claim: NamedClaim }): ReactElement {
  const canBecome = (state: ClaimState): boolean => Boolean(claimSteps(claim.state, state)?.length)
  const move = (state: ClaimState, adminNote?: string): Promise<unknown> =>
    api.POST("/admin/claims/{id}/state", { ...byId(claim.id), body: { state, adminNote } })
  const amount = formatPence(claim.amountPence)
  return (
    <>
      {canBecome("rejected") && (
        <FormButton
          label="Reject"
          title="Reject this claim?"
          schema={noteSchema}
          values={{ adminNote: "" }}
          submitLabel="Reject"
          destructive
          done="Rejected."
          onSubmit={({ adminNote }) => move("rejected", adminNote)}
        >
          <LongField
            name="adminNote"
            label="Reason"
            hint="The worker reads it, and can send a corrected claim."
          />
        </FormButton>
      )}
      {canBecome("approved") && (
        <ConfirmButton label="Approve" weight="main" done="Approved." run={() => move("approved")}>
          {claim.fullName} will see that {amount} is approved. It can't be rejected afterwards.
        </ConfirmButton>
      )}
      {claim.state === "approved" && (
        <ConfirmButton
          label="Mark as paid"
          weight="main"
          done="Marked as paid."
          run={() => move("paid")}
        >
          {claim.fullName} will see {amount} as paid. It can't be undone.
        </ConfirmButton>
      )}
    </>
  )
}

export function ClaimPage(): ReactElement {
  const id = useRecordId()
  return (
    <Loaded query={useRecord("/admin/claims/{id}", { path: { id } })}>
      {(claim) => (
        <Screen
          title={claim.fullName}
          about={`Claim for ${formatPence(claim.amountPence)}`}
          parent={{ title: "Claims", to: "/pay/claims" }}
          actions={<ClaimActions claim={claim} />}
        >
          <Facts
            facts={{
              State: <Pill is={CLAIM_STANDINGS[claim.state]} />,
              Date: formatDate(claim.date),
              Category: categoryOf(claim),
              For: <Prose>{claim.description}</Prose>,
            }}
          />
          <Section title="Receipts">
            <Row>
              {claim.receipts.map(({ url, type }, index) =>
                type === "application/pdf" ? (
                  <PdfButton key={url} url={url} name={`${claim.fullName} receipt ${index + 1}`}>
                    Save receipt {index + 1} (PDF)
                  </PdfButton>
                ) : (
                  <Picture key={url} url={url} alt={`Receipt ${index + 1}`} />
                ),
              )}
            </Row>
          </Section>
          <StepHistory
            steps={claim.history.map((step) => ({
              ...step,
              what: CLAIM_STANDINGS[step.state][0],
              words: step.adminNote,
            }))}
          />
        </Screen>
      )}
    </Loaded>
  )
}
