import { formatDate, formatInstant, formatPence } from "@cwc/domain"
import { html, type Markup, page, stylesheet } from "../http/html"
import { fieldList, type Names } from "./fields"
import type { WorkerExport } from "./records"

type Lists = Omit<WorkerExport, "exportedAt" | "worker">
type Items = { [List in keyof Lists]: Lists[List][number] }

/** A heading for every list in an export, and one line for each of its records. */
const SECTIONS: { [List in keyof Items]: [title: string, line: (item: Items[List]) => string] } = {
  sites: ["Sites", (site) => site.name],
  attendance: ["Site visits", (visit) => `${formatInstant(visit.startedAt)}, ${visit.siteName}`],
  declarations: ["Signed declarations", (signed) => formatInstant(signed.signedAt)],
  rollCallTicks: ["Fire roll calls", (tick) => `${formatInstant(tick.at)}, ${tick.answer}`],
  rollCallListings: ["Saved fire lists", ({ person }) => `Listed as ${person.fullName}`],
  assignments: ["Documents", (assignment) => assignment.document.title],
  certifications: ["Certifications", (card) => `${card.type}, ${card.number}`],
  removedCertifications: ["Removed certifications", (card) => `${card.type}, ${card.number}`],
  payPeriods: [
    "Hours",
    (period) => `${formatDate(period.start)} to ${formatDate(period.end)}, ${period.state}`,
  ],
  payPeriodSteps: ["History of hours", (step) => `${formatInstant(step.at)}, ${step.state}`],
  claims: [
    "Expense claims",
    (claim) => `${formatDate(claim.date)}, ${formatPence(claim.amountPence)}, ${claim.state}`,
  ],
  claimDecisions: ["Decisions on claims", (step) => `${formatInstant(step.at)}, ${step.state}`],
  devices: ["Signed-in phones", (phone) => `Last used ${formatInstant(phone.lastUsedAt)}`],
  deletionRequests: ["Deletion requests", (request) => formatInstant(request.requestedAt)],
  accessLog: [
    "Who looked",
    (line) => `${formatInstant(line.at)}, ${line.actorName}, ${line.subject.replace("_", " ")}`,
  ],
  files: ["Files", (file) => `${formatInstant(file.createdAt)}, ${file.purpose.replace("_", " ")}`],
}

const style = stylesheet("export/page.css")

function section<List extends keyof Items>(list: List, items: Items[List][], names: Names): Markup {
  const [title, line] = SECTIONS[list]
  const records = items.map(
    (item) =>
      html`<details>
        <summary>${line(item)}</summary>
        ${fieldList(item, names)}
      </details>`,
  )
  return html`<h2>${title}</h2>
    ${items.length > 0 ? records : html`<p>None.</p>`}`
}

/** A page that opens from the unpacked folder, with no script and no server. */
export function exportPage(data: WorkerExport, filePaths: Names["filePaths"]): string {
  const { worker, exportedAt } = data
  const names = { filePaths, sites: new Map(data.sites.map(({ id, name }) => [id, name])) }
  const title = `What ${worker.employerName} holds on ${worker.fullName}`
  const lists = Object.keys(SECTIONS) as (keyof Items)[]
  const body = html`<h1>${title}</h1>
    <p>
      Copied on ${formatInstant(exportedAt)}. Times are UK times. Open a line to see its details.
      The same records are in data.json, for programs.
    </p>
    <h2>Profile</h2>
    ${fieldList(worker, names)} ${lists.map((list) => section(list, data[list], names))}`
  return String(page(title, body, style).content)
}
