import Papa from "papaparse"
import { IMPORT_LIMITS } from "../crew-list"
import { findHeader, type SheetRow } from "./header"
import { HOW_TO_SAVE, tooManyRows, Unreadable } from "./unreadable"

const SEPARATORS = [",", ";", "\t", "|"]
const MOST_ROWS = IMPORT_LIMITS.headerWithin + IMPORT_LIMITS.rows

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw new Unreadable(`That file isn't UTF-8 text, so names could be misread. ${HOW_TO_SAVE}`)
  }
}

type CsvRow = SheetRow & { misquoted: boolean }

/** Up to `limit` rows that hold something, each with the line that it starts on. */
function split(text: string, delimiter: string, limit: number): CsvRow[] {
  const rows: CsvRow[] = []
  let line = 1
  let offset = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      // A space after the separator makes the parser keep a cell's quotes.
      const cells = data.map((cell) => cell.replace(/^\s+"([^"]*)"\s*$/, "$1").trim())
      if (cells.some(Boolean)) rows.push({ line, cells, misquoted: errors.length > 0 })
      line += text.slice(offset, meta.cursor).split("\n").length - 1
      offset = meta.cursor
      if (rows.length === limit) parser.abort()
    },
  })
  return rows
}

/** Gives no rows where no separator reveals a header. */
export function readCsv(bytes: Uint8Array): SheetRow[] {
  const text = decode(bytes).replace(/\r\n?/g, "\n")
  // The parser's own guess is misled by a title above the header.
  const separator = SEPARATORS.find((candidate) =>
    findHeader(split(text, candidate, IMPORT_LIMITS.headerWithin)),
  )
  const rows = separator ? split(text, separator, MOST_ROWS + 1) : []
  if (rows.length > MOST_ROWS) throw tooManyRows()
  // Such a row swallows the ones after it, so it can't be reported alone.
  const misquoted = rows.find((row) => row.misquoted)
  if (misquoted) {
    throw new Unreadable(
      `Line ${misquoted.line} has a stray quotation mark. Remove it, and try again.`,
    )
  }
  return rows
}
