import { Readable } from "node:stream"
import { stringify } from "csv-stringify/sync"
import { Download } from "./download"

/** Each heading, and how to fill its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>

const FOR_EXCEL = {
  record_delimiter: "windows",
  escape_formulas: true,
  // Some editions of Excel split on semicolons, which would let a formula start mid-name.
  quoted_match: ";",
} as const

/** Written as it is read, so that years of records need no more memory than one batch. */
export function csvDownload<Row>(
  filename: string,
  columns: CsvColumns<Row>,
  batches: AsyncIterable<Row[]>,
): Download {
  const cells = Object.values(columns)
  async function* lines(): AsyncGenerator<string> {
    yield stringify([Object.keys(columns)], { ...FOR_EXCEL, bom: true })
    for await (const batch of batches) {
      const rows = batch.map((row) => cells.map((cell) => cell(row)))
      yield stringify(rows, FOR_EXCEL)
    }
  }
  return new Download("text/csv; charset=utf-8", Readable.from(lines(), { objectMode: false }), {
    "content-disposition": `attachment; filename="${filename}"`,
  })
}
