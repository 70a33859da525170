import {
  describeCorrection,
  describeSource,
  formatInstant,
  londonDate,
  londonTime,
  REVIEW_FLAG_NAMES,
  type SiteRecord,
  type TimeSource,
} from "@cwc/domain"
import { html, type Markup } from "../../http/html"
import type { Entry } from "./entries"

function timeOn(date: string, instant: string): string {
  return londonDate(instant) === date ? londonTime(instant) : formatInstant(instant)
}

export function personCell(name: string, detail: string): Markup {
  return html`<td>
    <b>${name}</b>
    <p class="small">${detail}</p>
  </td>`
}

export function timeCell(
  date: string,
  at: string | null,
  source: TimeSource | null,
  by: string | null,
): Markup {
  if (!at) return html`<td>Not checked out</td>`
  const how = source && source !== "phone" ? describeSource(source, by) : ""
  return html`<td>
    <b>${timeOn(date, at)}</b>
    <p class="small">${how}</p>
  </td>`
}

function notesOn(date: string, visit: SiteRecord): string[] {
  const { reviewFlags, corrections, reviewedAt, reviewedBy } = visit
  const notes = reviewFlags.map((flag) => REVIEW_FLAG_NAMES[flag])
  if (visit.declarationId && visit.enteredAt === visit.startedAt) {
    notes.push(`Made the declaration at ${timeOn(date, visit.checkInAt)}`)
  }
  notes.push(...corrections.map((each) => describeCorrection(each, (time) => timeOn(date, time))))
  if (reviewedAt) notes.push(`Reviewed by ${reviewedBy} on ${formatInstant(reviewedAt)}`)
  return notes
}

function signatureCell({ fullName, signature }: Entry, termsNumber: number | null): Markup {
  if (termsNumber === null) return html`<td>Nothing signed</td>`
  return html`<td>
    ${signature ? html`<img src="${signature}" alt="Signature of ${fullName}" />` : "Not yet received"}
    <p class="small">Declaration ${termsNumber}</p>
  </td>`
}

export function registerRow(entry: Entry, date: string, termsNumber: number | null): Markup {
  const { visit } = entry
  return html`<tr>
    ${personCell(entry.fullName, visit.trade)}
    ${timeCell(date, visit.startedAt, visit.checkInSource, visit.checkInBy)}
    ${timeCell(date, visit.endedAt, visit.checkOutSource, visit.checkOutBy)}
    <td class="small">${notesOn(date, visit).map((note) => html`<p>${note}</p>`)}</td>
    ${signatureCell(entry, termsNumber)}
  </tr>`
}
