import { IMPORT_LIMITS } from "../crew-list"
import { Unreadable } from "./unreadable"

/** Titles without case, spaces or punctuation. Where a sheet has several, the earliest here wins. */
const TITLES = {
  email: [
    /^email(address|addr|id)?$/,
    /^(worker|employee|operative|staff|personal|home|contact)email(address)?$/,
    /^(work|company|business|primary)email(address)?$/,
    /^mail$/,
  ],
  fullName: [
    /^fullname$/,
    /^(worker|employee|operative|staff|person|subcontractor)s?(full)?name$/,
    /^(display|contact)?names?$/,
    /^(worker|employee|operative|person)$/,
  ],
  firstName: [/^(first|fore|given|christian)names?$/, /^first$/],
  middleName: [/^middlenames?$/],
  lastName: [/^(last|sur|family|second)name$/, /^last$/],
  trade: [
    /^trades?$/,
    /^(trade(role|occupation)|occupation)$/,
    /^(job(title|role)?|role|position)$/,
  ],
  requiredCertTypes: [
    /^required(cards|certs|certtypes|certifications)$/,
    /^(cards|certs|certifications)required$/,
  ],
} as const
export type Field = keyof typeof TITLES

export interface SheetRow {
  line: number
  cells: string[]
}

export interface Header extends SheetRow {
  columns: Partial<Record<Field, number>>
}

/** "E-mail address (required)" becomes "emailaddress". */
function plainTitle(title: string): string {
  return title
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\((required|optional|work|personal)\)|[^\p{L}\d]/gu, "")
}

function columnsIn({ cells }: SheetRow): Header["columns"] {
  const titles = cells.map(plainTitle)
  return Object.fromEntries(
    Object.entries(TITLES).flatMap(([field, patterns]) => {
      const places = patterns.map((pattern) => titles.findIndex((title) => pattern.test(title)))
      const place = places.find((index) => index >= 0)
      return place === undefined ? [] : [[field, place]]
    }),
  )
}

function namesPeople({ columns }: Header): boolean {
  const hasName = "fullName" in columns || ("firstName" in columns && "lastName" in columns)
  return hasName && "email" in columns
}

/** The first row that has titles for a name and an address. What is above it is a title or notes. */
export function findHeader(rows: readonly SheetRow[]): Header | undefined {
  return rows
    .slice(0, IMPORT_LIMITS.headerWithin)
    .map((row) => ({ ...row, columns: columnsIn(row) }))
    .find(namesPeople)
}

export function refuseRepeatedTitles({ line, cells, columns }: Header): void {
  const titles = cells.map(plainTitle)
  const repeated = Object.values(columns).find((place) =>
    titles.some((title, other) => other !== place && title === titles[place]),
  )
  if (repeated === undefined) return
  throw new Unreadable(`Line ${line} has two columns called "${cells[repeated]}". Rename one.`)
}
