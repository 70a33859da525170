import { DOCUMENT_TYPE_LABELS } from "@cwc/domain"
import type { ReactElement } from "react"
import { answerOf, api } from "../../api/client"
import { printPage } from "../../api/files"
import { useRecord } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { counted } from "../../lib/counted"
import { useCaller } from "../../session/caller"
import { PdfButton } from "../../ui/attachments"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Toolbar } from "../../ui/filters"
import { Screen, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Pill } from "../../ui/status"
import { Table } from "../../ui/table"
import { workerCell } from "../people/worker-name"
import { pickedWorkersSchema, WorkerPicker } from "../people/worker-picker"
import { SiteFilter, useSiteFilter } from "../sites/site-names"
import { signedCopiesCell, signOffStanding } from "./cells"
import { ReviseDocument } from "./upload"

function Withdraw({
  documentId,
  person,
}: {
  documentId: string
  person?: { workerId: string; fullName: string }
}): ReactElement {
  async function withdraw(): Promise<string> {
    const body = { documentId, workerIds: person && [person.workerId] }
    const { withdrawn, stillSiteRams } = await answerOf(
      api.POST("/admin/assignments/withdraw", { body }),
    )
    return stillSiteRams.length > 0
      ? `It is still the site's RAMS for ${counted(stillSiteRams.length, "worker")}. Take it off under Sites to stop asking them.`
      : `Withdrawn from ${counted(withdrawn.length, "worker")}.`
  }
  return (
    <ConfirmButton
      label={person ? "Withdraw" : "Withdraw from everyone"}
      title={`Withdraw it from ${person?.fullName ?? "everyone"}?`}
      run={withdraw}
      done={(outcome) => outcome}
    >
      They will no longer be asked to sign it, unless it is their site's RAMS. Signatures already
      given are kept.
    </ConfirmButton>
  )
}

function Register({ id }: { id: string }): ReactElement {
  const siteId = useSiteFilter()
  const register = useRecord("/admin/documents/{id}/register", { path: { id }, query: { siteId } })
  return (
    <Section
      title="Register"
      about="Who signed which version. Those who haven't signed the current one come first."
    >
      <Toolbar
        actions={
          <>
            {register.data?.people.some(({ withdrawn }) => !withdrawn) && !siteId && (
              <Withdraw documentId={id} />
            )}
            <TaskButton
              run={() =>
                printPage("/admin/documents/{id}/register", {
                  path: { id },
                  query: { siteId, format: "html" },
                })
              }
            >
              Print the register
            </TaskButton>
          </>
        }
      >
        <SiteFilter />
      </Toolbar>
      <Loaded query={register}>
        {({ people, document }) => (
          <Table
            label="Register"
            items={[
              ...people.filter(({ state }) => state === "pending"),
              ...people.filter(({ state }) => state === "signed"),
            ]}
            keyOf={({ workerId }) => workerId}
            empty={[
              "Nobody is asked to sign this",
              "Assign it to workers, or make it a site's RAMS under Sites.",
            ]}
            columns={{
              Name: (person) => workerCell(person),
              State: (person) => <Pill is={signOffStanding(person)} />,
              Signed: (person) => signedCopiesCell(person, document.title),
            }}
            actions={(person) => !person.withdrawn && <Withdraw documentId={id} person={person} />}
          />
        )}
      </Loaded>
    </Section>
  )
}

export function DocumentPage(): ReactElement {
  const id = useRecordId()
  const { role, siteIds } = useCaller()
  return (
    <Loaded query={useRecord("/admin/documents/{id}", { path: { id } })}>
      {({ title, type, version, siteId, versions }) => (
        <Screen
          title={title}
          about={`${DOCUMENT_TYPE_LABELS[type]}, version ${version}`}
          parent={{ title: "Documents", to: "/documents" }}
          actions={
            <>
              {(role === "owner" || siteIds.includes(siteId ?? "")) && (
                <ReviseDocument id={id} title={title} />
              )}
              <FormButton
                label="Assign"
                title="Ask workers to sign it"
                weight="main"
                schema={pickedWorkersSchema}
                values={{ workerIds: [] }}
                submitLabel="Assign"
                done="Assigned."
                onSubmit={({ workerIds }) =>
                  api.POST("/admin/assignments", { body: { documentId: id, workerIds } })
                }
              >
                <WorkerPicker />
              </FormButton>
            </>
          }
        >
          <Table
            label="Versions"
            items={versions}
            keyOf={(issued) => issued.version}
            empty={["No versions", "Revise it to add one."]}
            columns={{
              Version: (issued) => `Version ${issued.version}`,
              Title: (issued) => issued.title,
            }}
            actions={(issued) => (
              <PdfButton url={issued.fileUrl} name={`${issued.title} v${issued.version}`}>
                Save PDF
              </PdfButton>
            )}
          />
          <Register id={id} />
        </Screen>
      )}
    </Loaded>
  )
}
