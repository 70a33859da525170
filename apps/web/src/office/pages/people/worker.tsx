import { formatDate } from "@cwc/domain"
import type { ReactElement } from "react"
import { Link } from "react-router"
import type * as z from "zod"
import { answerOf, api, byId, type Schemas } from "../../api/client"
import { readRecord, useList, useRecord } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { useShares } from "../../session/caller"
import { LinkButton, TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Facts, Muted, Row, Screen, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { COMPLIANCE_STANDINGS, INVITATION_STANDINGS } from "../../wording"
import { documentCell, signedCopiesCell, signOffStanding } from "../documents/cells"
import { EnterHours } from "../pay/enter-hours"
import { VisitTable } from "../records/visit-table"
import { useSiteNames } from "../sites/site-names"
import { CardTable } from "./cards"
import { DeletionRequestNotice, WorkerData } from "./erasure"
import { describeInvitation, WorkerFields, workerFormSchema } from "./invite"
import { WorkerPhones } from "./phones"

type Person = Schemas["WorkerView"]

function valuesOf({
  fullName,
  email = "",
  trade,
  requiredCertTypes = [],
}: Person): z.input<typeof workerFormSchema> {
  return { fullName, email, trade, requiredCertTypes: requiredCertTypes.join(", ") }
}

function EditWorker({ worker }: { worker: Person }): ReactElement {
  const { id, fullName } = worker
  return (
    <FormButton
      label="Edit"
      title={`Edit ${fullName}`}
      schema={workerFormSchema}
      values={valuesOf(worker)}
      reread={() => readRecord("/admin/workers/{id}", { path: { id } }).then(valuesOf)}
      submitLabel="Save"
      refusedField="email"
      done="Saved."
      onSubmit={(_, body) => api.PATCH("/admin/workers/{id}", { ...byId(id), body })}
    >
      <WorkerFields isAddressFixed={worker.invitationState === "signed_in"} />
    </FormButton>
  )
}

function OwnerActions({ worker }: { worker: Person }): ReactElement {
  const { id, fullName, active, invitationState } = worker
  return (
    <>
      <EditWorker worker={worker} />
      {active && invitationState !== "signed_in" && (
        <TaskButton
          run={() => answerOf(api.POST("/admin/workers/{id}/resend-invitation", byId(id)))}
          done={describeInvitation}
        >
          {invitationState === "not_invited" ? "Send the invitation" : "Invite again"}
        </TaskButton>
      )}
      {active ? (
        <ConfirmButton
          label="Mark as a leaver"
          title={`Has ${fullName} left?`}
          done="Marked as a leaver."
          run={() => api.POST("/admin/workers/{id}/deactivate", byId(id))}
        >
          They are signed out of the app and can't check in. Their records stay, and you can
          reactivate them. Their last hours can be paid without their confirmation.
        </ConfirmButton>
      ) : (
        <TaskButton
          done="Reactivated."
          run={() => api.POST("/admin/workers/{id}/reactivate", byId(id))}
        >
          Reactivate
        </TaskButton>
      )}
    </>
  )
}

function Summary({ worker }: { worker: Person }): ReactElement {
  const shares = useShares()
  const siteNames = useSiteNames()
  const { id, siteIds, invitationState, complianceStatus, kept } = worker
  const elsewhere = {
    "All visits": "/records",
    Hours: shares.pay && "/pay/hours",
    Claims: shares.pay && "/pay/claims",
    Mail: shares.company && "/people/mail",
    "Access log": shares.company && "/company/access-log",
  }
  const whileHeld = {
    "E-mail": worker.email,
    App: worker.active ? (
      invitationState && <Pill is={INVITATION_STANDINGS[invitationState]} />
    ) : (
      <Pill is={["Leaver", "plain"]} />
    ),
    Compliance: complianceStatus && (
      <>
        <Pill is={COMPLIANCE_STANDINGS[complianceStatus]} />
        {worker.complianceReasons?.map((reason) => (
          <Muted key={reason}>{reason}</Muted>
        ))}
      </>
    ),
    "Required cards": worker.requiredCertTypes?.join(", "),
    Sites: siteIds && (
      <div className="flex flex-wrap gap-x-4 gap-y-2">
        {siteIds.map(
          (siteId) =>
            siteNames[siteId] && (
              <Link key={siteId} to={`/sites/${siteId}/crew`}>
                {siteNames[siteId]}
              </Link>
            ),
        )}
        {siteIds.length === 0 && <Link to="/sites">Add them to a site's crew</Link>}
      </div>
    ),
  }
  return (
    <Facts
      facts={{
        ...(kept
          ? {
              Erased: `Their ${kept.records.join(" and ")} records are kept until ${formatDate(kept.until)}: ${kept.reason}`,
            }
          : whileHeld),
        Records: (
          <Row>
            {Object.entries(elsewhere).map(
              ([title, to]) =>
                to && (
                  <LinkButton key={title} to={`${to}?workerId=${id}`}>
                    {title}
                  </LinkButton>
                ),
            )}
          </Row>
        ),
      }}
    />
  )
}

function SignOff({ workerId }: { workerId: string }): ReactElement {
  return (
    <PagedTable
      label="Documents"
      list={useList("/admin/assignments", { query: { workerId } })}
      empty={["Nothing to sign", "Assign a document from its page, under Documents."]}
      columns={{
        Document: ({ document }) => documentCell(document),
        State: (assignment) => <Pill is={signOffStanding(assignment)} />,
        Signed: (assignment) => signedCopiesCell(assignment, assignment.document.title),
      }}
    />
  )
}

export function WorkerPage(): ReactElement {
  const id = useRecordId()
  const shares = useShares()
  const record = useRecord("/admin/workers/{id}", { path: { id } })
  const visits = useList("/admin/attendance", { query: { workerId: id, limit: 7 } })
  return (
    <Loaded query={record}>
      {(worker) => (
        <Screen
          title={worker.fullName}
          about={worker.trade}
          parent={{ title: "People", to: "/people" }}
          actions={
            !worker.erasedAt && (
              <>
                {shares.company && <OwnerActions worker={worker} />}
                {shares.pay && <EnterHours workerId={id} />}
              </>
            )
          }
        >
          {worker.deletionRequestedAt && !worker.erasedAt && (
            <DeletionRequestNotice id={id} requestedAt={worker.deletionRequestedAt} />
          )}
          <Summary worker={worker} />
          <Section title="Latest visits">
            <VisitTable list={visits} ofOneWorker />
          </Section>
          {shares.sites && (
            <Section title="Cards">
              <CardTable query={{ workerId: id }} />
            </Section>
          )}
          {shares.sites && (
            <Section title="Documents">
              <SignOff workerId={id} />
            </Section>
          )}
          {shares.company && worker.active && <WorkerPhones id={id} />}
          {shares.company && <WorkerData worker={worker} />}
        </Screen>
      )}
    </Loaded>
  )
}
