import { type ReactElement, useState } from "react"
import { Link } from "react-router"
import * as z from "zod"
import { answerOf, api, byId, type Schemas } from "../../api/client"
import { counted } from "../../lib/counted"
import { PushButton } from "../../ui/buttons"
import { FileField, MenuField } from "../../ui/fields"
import { Form } from "../../ui/form"
import { Muted, Row, Screen, Section } from "../../ui/layout"
import { Notice, Pill, type Standing } from "../../ui/status"
import { Table } from "../../ui/table"
import { onlySiteOf, useSiteNames } from "../sites/site-names"
import { InvitationProgress } from "./invitation-progress"
import { NO_CREW } from "./invite"

type Report = Schemas["WorkerImport"]

const OUTCOMES: Record<Schemas["ImportedRow"]["outcome"], Standing> = {
  added: ["New", "success"],
  exists: ["Already here", "plain"],
  deactivated: ["Leaver", "warning"],
  duplicate: ["Repeated", "warning"],
  invalid: ["Can't be added", "danger"],
}

const fileSchema = z.object({ file: z.instanceof(File, { error: "Choose a file." }) })
const crewSchema = z.object({ siteId: z.string() })

const sendFile = (file: File, dryRun: boolean): Promise<Report> =>
  answerOf(api.POST("/admin/workers/import", { body: { dryRun: String(dryRun), file } }))

const isSound = ({ outcome }: Schemas["ImportedRow"]): boolean =>
  outcome === "added" || outcome === "exists"

function Outcomes({ report }: { report: Report }): ReactElement {
  const unread = [
    ...report.ignoredColumns.map((name) => `column “${name}”`),
    ...report.ignoredSheets.map((name) => `sheet “${name}”`),
  ]
  return (
    <Section
      title={report.dryRun ? "Preview" : "Result"}
      about="Lines that need a look come first."
    >
      <Row>
        {Object.entries(OUTCOMES).map(
          ([outcome, [words, tone]]) =>
            Boolean(report.counts[outcome]) && (
              <Pill key={outcome} is={[`${words}: ${report.counts[outcome]}`, tone]} />
            ),
        )}
      </Row>
      {unread.length > 0 && <Muted>Not read: {unread.join(", ")}.</Muted>}
      <Table
        label="Lines"
        items={[...report.rows.filter((row) => !isSound(row)), ...report.rows.filter(isSound)]}
        keyOf={({ line }) => line}
        empty={["Nobody is listed", "Put one worker on each line below the header."]}
        columns={{
          Line: ({ line }) => <span className="whitespace-nowrap">Line {line}</span>,
          Name: ({ values, workerId }) =>
            workerId ? <Link to={`/people/${workerId}`}>{values.fullName}</Link> : values.fullName,
          "E-mail": ({ values }) => values.email,
          Trade: ({ values }) => values.trade,
          Outcome: ({ outcome, message }) => (
            <>
              <Pill is={OUTCOMES[outcome]} />
              <Muted>{message}</Muted>
            </>
          ),
        }}
      />
    </Section>
  )
}

export function ImportPage(): ReactElement {
  const sites = useSiteNames({ openOnly: true })
  const [read, setRead] = useState<{ file: File; report: Report }>()
  const startAgain = <PushButton onClick={() => setRead(undefined)}>Choose another file</PushButton>

  async function preview(chosen: { file: File }): Promise<void> {
    // A copy, so that what is imported is what was previewed even if the file is saved again.
    const file = new File([await chosen.file.arrayBuffer()], chosen.file.name)
    setRead({ file, report: await sendFile(file, true) })
  }
  async function importFile(file: File, siteId: string): Promise<void> {
    const report = await sendFile(file, false)
    const add = report.rows.filter(isSound).flatMap(({ workerId }) => workerId ?? [])
    if (siteId && add.length > 0)
      await api.POST("/admin/sites/{id}/crew", { ...byId(siteId), body: { add } })
    setRead({ file, report })
  }

  const added = counted(read?.report.counts.added ?? 0, "worker")
  return (
    <Screen
      title="Import a list"
      parent={{ title: "People", to: "/people" }}
      about="You see what will happen first. Nobody is mailed until you say so."
    >
      {!read && (
        <Form
          schema={fileSchema}
          values={{}}
          submitLabel="Preview"
          refusedField="file"
          onSubmit={preview}
          disposable
        >
          <FileField
            name="file"
            label="Spreadsheet"
            accept=".csv,.tsv,.txt,.xlsx"
            hint="Excel (.xlsx) or CSV, with up to 10,000 rows. It needs columns headed Name and Email, in any order. Trade and Required cards are optional."
          />
        </Form>
      )}
      {read?.report.dryRun && (
        <Form
          schema={crewSchema}
          values={{ siteId: onlySiteOf(sites) ?? "" }}
          submitLabel={`Import ${added}`}
          cancel={startAgain}
          onSubmit={({ siteId }) => importFile(read.file, siteId)}
          disposable
        >
          <MenuField
            name="siteId"
            label="Site"
            options={{ ...NO_CREW, ...sites }}
            hint="Everyone who is new or already here joins its crew."
          />
        </Form>
      )}
      {read?.report.dryRun === false && (
        <>
          <Notice tone="success" action={startAgain}>
            Imported {added}.
          </Notice>
          <InvitationProgress />
        </>
      )}
      {read && <Outcomes report={read.report} />}
    </Screen>
  )
}
