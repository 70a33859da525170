import { Readable } from "node:stream"
import { formatInstant, type StaffRole } from "@cwc/domain"
import { logAccess } from "../../access-log/log-access"
import type { Transact } from "../../db/database"
import type { NamedCaller } from "../../http/callers"
import { Download } from "../../http/download"
import { html, type Markup, page, stylesheet, trustedMarkup } from "../../http/html"
import { type CitedTerms, readTerms } from "../declaration-record"
import { readEntries } from "./entries"
import { registerRow } from "./register"
import { termsSection } from "./terms"

const BATCH_SIZE = 50
/** Users' text is escaped, so it can never hold this. */
const GAP = "<!--gap-->"

const style = stylesheet("attendance/pack/pack.css")

interface Pack {
  title: string
  subject: string
  /** Times on any other date are printed with theirs. */
  date: string
  visitIds: string[]
  visitors?: Markup[]
}

/** The page, with one gap for the register's rows and one for the declarations. */
function outline({ title, subject, visitIds, visitors = [] }: Pack, printedBy: string): Markup {
  const total = visitIds.length + visitors.length
  const count = total === 1 ? "1 visit" : `${total} visits`
  return html`<main>
    <header>
      <h1>${title}</h1>
      <p class="subject">${subject}</p>
      <p class="small">
        ${count} recorded. Times are UK time. Printed by ${printedBy} on
        ${formatInstant(Date.now())}.
      </p>
    </header>
    <table class="register">
      <thead>
        <tr>
          <th>Worker</th>
          <th>In</th>
          <th>Out</th>
          <th>Notes</th>
          <th>Signed</th>
        </tr>
      </thead>
      <tbody>
        ${trustedMarkup(GAP)} ${visitors}
      </tbody>
    </table>
    ${trustedMarkup(GAP)}
  </main>`
}

/** A self-contained page, written as it is read, so that only one batch of signatures is in memory. */
export function printVisits(
  transact: Transact,
  caller: NamedCaller & { role: StaffRole },
  pack: Pack,
): Download {
  const { type, content } = page(pack.subject, outline(pack, caller.actor.name), style)
  const [opening = "", middle = "", closing = ""] = (content as string).split(GAP)

  const cited = new Map<string, { number: number; terms: CitedTerms }>()
  function numberOf(terms: CitedTerms): number {
    const key = JSON.stringify(terms)
    const known = cited.get(key) ?? { number: cited.size + 1, terms }
    cited.set(key, known)
    return known.number
  }

  async function* parts(): AsyncGenerator<string> {
    yield opening
    for (let at = 0; at < pack.visitIds.length; at += BATCH_SIZE) {
      const entries = await transact(async (db) => {
        const read = await readEntries(db, caller.role, pack.visitIds.slice(at, at + BATCH_SIZE))
        await logAccess(
          db,
          caller,
          "declarations.read",
          read.map(({ visit }) => visit.workerId),
        )
        return read
      })
      const rows = entries.map((entry) =>
        registerRow(entry, pack.date, entry.terms && numberOf(entry.terms)),
      )
      yield html`${rows}`.source
    }
    yield middle
    for (const { number, terms } of cited.values()) {
      yield termsSection(number, await transact((db) => readTerms(db, terms))).source
    }
    yield closing
  }
  return new Download(type, Readable.from(parts(), { objectMode: false }))
}
