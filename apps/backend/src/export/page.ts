import { type Translator } from "@cwc/domain"
import { html, type Markup, page, stylesheet } from "../http/html"
import { fieldList, type Names } from "./fields"
import type { WorkerExport } from "./records"

type Lists = Omit<WorkerExport, "exportedAt" | "worker">
type Items = { [List in keyof Lists]: Lists[List][number] }

type Sections = { [List in keyof Items]: [title: string, line: (item: Items[List]) => string] }

/** A heading for every list in an export, and one line for each of its records. */
const sectionsIn = ({ t, formatDate, formatInstant, formatPence }: Translator): Sections => ({
  sites: [t("Sites"), (site) => site.name],
  attendance: [t("Site visits"), (visit) => `${formatInstant(visit.startedAt)}, ${visit.siteName}`],
  declarations: [t("Signed declarations"), (signed) => formatInstant(signed.signedAt)],
  rollCallTicks: [t("Fire roll calls"), (tick) => `${formatInstant(tick.at)}, ${tick.answer}`],
  rollCallListings: [
    t("Saved fire lists"),
    ({ person }) => t("Listed as {{name}}", { name: person.fullName }),
  ],
  assignments: [t("Documents"), (assignment) => assignment.document.title],
  certifications: [t("Certifications"), (card) => `${card.type}, ${card.number}`],
  removedCertifications: [t("Removed certifications"), (card) => `${card.type}, ${card.number}`],
  payPeriods: [
    t("Hours"),
    (period) =>
      `${t("{{start}} to {{end}}", { start: formatDate(period.start), end: formatDate(period.end) })}, ${period.state}`,
  ],
  payPeriodSteps: [t("History of hours"), (step) => `${formatInstant(step.at)}, ${step.state}`],
  claims: [
    t("Expense claims"),
    (claim) => `${formatDate(claim.date)}, ${formatPence(claim.amountPence)}, ${claim.state}`,
  ],
  claimDecisions: [t("Decisions on claims"), (step) => `${formatInstant(step.at)}, ${step.state}`],
  devices: [
    t("Signed-in phones"),
    (phone) => t("Last used {{date}}", { date: formatInstant(phone.lastUsedAt) }),
  ],
  deletionRequests: [t("Deletion requests"), (request) => formatInstant(request.requestedAt)],
  accessLog: [
    t("Who looked"),
    (line) => `${formatInstant(line.at)}, ${line.actorName}, ${line.subject.replace("_", " ")}`,
  ],
  files: [
    t("Files"),
    (file) => `${formatInstant(file.createdAt)}, ${file.purpose.replace("_", " ")}`,
  ],
})

const style = stylesheet("export/page.css")

function section<List extends keyof Items>(
  list: List,
  items: Items[List][],
  names: Names,
  translator: Translator,
): Markup {
  const { t } = translator
  const [title, line] = sectionsIn(translator)[list]
  const records = items.map(
    (item) =>
      html`<details>
        <summary>${line(item)}</summary>
        ${fieldList(item, names)}
      </details>`,
  )
  return html`<h2>${title}</h2>
    ${items.length > 0 ? records : html`<p>${t("None.")}</p>`}`
}

/** A page that opens from the unpacked folder, with no script and no server. */
export function exportPage(
  data: WorkerExport,
  filePaths: Names["filePaths"],
  translator: Translator,
): string {
  const { t, formatInstant, language } = translator
  const { worker, exportedAt } = data
  const names = { filePaths, sites: new Map(data.sites.map(({ id, name }) => [id, name])) }
  const title = t("What {{employer}} holds on {{name}}", {
    employer: worker.employerName,
    name: worker.fullName,
  })
  const lists = Object.keys(sectionsIn(translator)) as (keyof Items)[]
  const body = html`<h1>${title}</h1>
    <p>
      ${t("Copied on {{date}}. Times are UK times. Open a line to see its details. The same records are in data.json, for programs.", { date: formatInstant(exportedAt) })}
    </p>
    <h2>${t("Profile")}</h2>
    ${fieldList(worker, names)} ${lists.map((list) => section(list, data[list], names, translator))}`
  return String(page(title, body, style, language).content)
}
