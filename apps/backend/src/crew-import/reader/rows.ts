import { newWorkerSchema } from "@cwc/domain"
import type { ListedWorker } from "../crew-list"
import type { Field, Header, SheetRow } from "./header"

const NO_TRADE = "Not stated"
const LONGEST_ECHO = 300

// "?" and U+FFFD replace letters that a character set lacks. The pairs are UTF-8 once misread as Latin.
const GARBLED = /[?\ufffd]|(?!\s)\p{Cc}|[ÂÃÄÅÈ][\u0080-\u00bf‚„…†‡›™˜]|â€/u
const NO_VALUE = /^(#[A-Z/0]+[!?]?|n\/a|null|none|tbc|unknown|[-–—]+)$/i

function joinName(cell: (field: Field) => string): string {
  const [whole, first, last] = [cell("fullName"), cell("firstName"), cell("lastName")]
  if (first && last) return [first, cell("middleName"), last].filter(Boolean).join(" ")
  // Beside a column for one part of the name, "Name" may hold the other part or the whole.
  const lacks = (part: string): boolean =>
    !` ${whole.toLowerCase().replaceAll(",", " ")} `.includes(` ${part.toLowerCase()} `)
  return [lacks(first) && first, whole, lacks(last) && last].filter(Boolean).join(" ")
}

function faultIn(typed: ListedWorker["values"], row: SheetRow, header: Header): string | undefined {
  if (row.cells.slice(header.cells.length).some(Boolean)) {
    return "This line has more cells than the header. Put quotation marks around any that holds a comma."
  }
  const garbled = [typed.fullName, typed.trade].find((text) => GARBLED.test(text))
  return (
    garbled && `Some letters in "${garbled}" are garbled. Retype it, and save the file as .xlsx.`
  )
}

export function readRow(row: SheetRow, header: Header): ListedWorker {
  function cell(field: Field): string {
    const text = row.cells[header.columns[field] ?? -1] ?? ""
    return NO_VALUE.test(text) ? "" : text.replace(/[\u200b\ufeff]/g, "")
  }
  const typed = {
    fullName: joinName(cell).slice(0, LONGEST_ECHO),
    email: cell("email").slice(0, LONGEST_ECHO),
    trade: cell("trade").slice(0, LONGEST_ECHO) || NO_TRADE,
    requiredCertTypes: cell("requiredCertTypes")
      .split(/[,;\n]/)
      .filter((type) => type.trim()),
  }
  const { data, error } = newWorkerSchema.safeParse(typed)
  const fault = faultIn(typed, row, header) ?? error?.issues[0]?.message ?? null
  return { line: row.line, values: fault ? typed : { ...typed, ...data }, fault }
}
