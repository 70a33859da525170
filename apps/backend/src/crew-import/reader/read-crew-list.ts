import { type CrewList, IMPORT_LIMITS } from "../crew-list"
import { readCsv } from "./csv"
import { findHeader, type Header, refuseRepeatedTitles, type SheetRow } from "./header"
import { readRow } from "./rows"
import { HOW_TO_SAVE, tooManyRows, Unreadable } from "./unreadable"
import { readWorkbook, type Sheet } from "./workbook"

const ZIP_SIGNATURE = "504b0304"
const OLD_OFFICE_SIGNATURE = "d0cf11e0"

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) throw new Unreadable("That file is empty.")
  const signature = bytes.toString("hex", 0, 4)
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw new Unreadable(`That is an old .xls workbook, or has a password. ${HOW_TO_SAVE}`)
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [{ name: "", rows: readCsv(bytes) }]
}

/** A report saved page by page repeats its header. */
function rowsUnder(header: Header, rows: SheetRow[]): SheetRow[] {
  const titles = header.cells.join()
  return rows.filter(({ line, cells }) => line > header.line && cells.join() !== titles)
}

/** Reads the first sheet that lists people. */
export async function readCrewList(bytes: Buffer): Promise<CrewList> {
  const sheets = await readSheets(bytes)
  for (const sheet of sheets) {
    const header = findHeader(sheet.rows)
    if (!header) continue
    refuseRepeatedTitles(header)
    const rows = rowsUnder(header, sheet.rows)
    if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows()
    const used = Object.values(header.columns)
    return {
      rows: rows.map((row) => readRow(row, header)),
      ignoredColumns: header.cells.filter((title, place) => title && !used.includes(place)),
      ignoredSheets: sheets
        .filter((other) => other !== sheet && other.rows.length > 0)
        .map(({ name }) => name),
    }
  }
  throw new Unreadable(
    'No header has both a name column and an address column. Above the people, put a row with "Name" (or "First name" and "Surname") and "Email".',
  )
}
