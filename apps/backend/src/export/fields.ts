import { formatDate, formatInstant, formatPence } from "@cwc/domain"
import { html, type Markup } from "../http/html"

/** What to show in place of a file's url and a site's id. */
export interface Names {
  filePaths: ReadonlyMap<string, string>
  sites: ReadonlyMap<string, string>
}

/** These mean nothing to a reader. */
const FOR_PROGRAMS = /^(id|authSubject|receiptUrls)$|(?<!^site)Id$|Ids$|Sha256$/

const CODES =
  /^(state|kind|role|type|purpose|subject|reviewFlags|requiredPpe)$|(State|Method|Source)$/

const LABELS: Record<string, string> = {
  ppe: "Wearing PPE",
  rams: "RAMS shown",
  ramsAck: "RAMS acknowledged",
  siteId: "Site",
  url: "File",
  email: "E-mail address",
  amountPence: "Amount",
  actorName: "By",
  adminNote: "Employer's note",
  requiredCertTypes: "Required cards",
  syncedAt: "Received",
  checkInLat: "Check-in latitude",
  checkInLng: "Check-in longitude",
  checkInAccuracyM: "Accuracy in metres",
  checkOutLat: "Check-out latitude",
  checkOutLng: "Check-out longitude",
}

function labelOf(field: string): string {
  const words = field
    .replace(/Url$/, "")
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
  return LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1)
}

function shownText(field: string, text: string, names: Names): Markup | string | undefined {
  if (field === "siteId") return names.sites.get(text)
  if (/^url$|Url$/.test(field)) {
    // The company's own documents are not in the folder, so they get no link.
    const path = names.filePaths.get(text)
    return path && html`<a href="${path}">${path}</a>`
  }
  if (CODES.test(field)) return text.replaceAll("_", " ")
  if (/^(at|since|inDoubtUntil)$|At$/.test(field)) return formatInstant(text)
  return /^(date|start|end|until|expiresOn)$/.test(field)
    ? formatDate(text)
    : text && html`<span>${text}</span>`
}

function shown(field: string, value: unknown, names: Names): Markup | string | undefined {
  if (typeof value === "string") return shownText(field, value, names)
  if (typeof value === "boolean") return value ? "Yes" : "No"
  if (typeof value === "number") return field.endsWith("Pence") ? formatPence(value) : String(value)
  if (!Array.isArray(value)) return value ? fieldList(value, names) : undefined
  const items = value.map((item) => html`<div>${shown(field, item, names) ?? ""}</div>`)
  return items.length > 0 ? html`${items}` : undefined
}

/** Every field of a record that holds something, so that the page can't fall behind the export. */
export function fieldList(record: object, names: Names): Markup {
  const fields = Object.entries(record).flatMap(([field, value]) => {
    if (field === "siteId" && "siteName" in record) return []
    const content = !FOR_PROGRAMS.test(field) && shown(field, value, names)
    return content
      ? html`<dt>${labelOf(field)}</dt>
          <dd>${content}</dd>`
      : []
  })
  return html`<dl>${fields}</dl>`
}
