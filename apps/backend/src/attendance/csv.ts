import { Readable } from "node:stream"
import { HOUR_MS, londonDate, londonTime } from "@cwc/domain"
import { stringify } from "csv-stringify/sync"
import { Download } from "../http/download"
import type { NamedAttendance } from "./records"

const ukTime = (instant: string | null): string | null =>
  instant && `${londonDate(instant)} ${londonTime(instant)}`

function hoursOnSite({ startedAt, endedAt }: NamedAttendance): number | null {
  if (!endedAt) return null
  return Number(((Date.parse(endedAt) - Date.parse(startedAt)) / HOUR_MS).toFixed(2))
}

const COLUMNS: Record<string, (row: NamedAttendance) => string | number | null> = {
  Worker: (row) => row.fullName,
  Trade: (row) => row.trade,
  Site: (row) => row.siteName,
  "In (UK time)": (row) => ukTime(row.startedAt),
  "Out (UK time)": (row) => ukTime(row.endedAt),
  Hours: hoursOnSite,
  "Check-out method": (row) => row.checkOutMethod,
  Flags: (row) => row.reviewFlags.join(" "),
  "In by the phone's clock": (row) => ukTime(row.checkInAt),
  "Out by the phone's clock": (row) => ukTime(row.checkOutClientId && row.checkOutAt),
  "In latitude": (row) => row.checkInLat,
  "In longitude": (row) => row.checkInLng,
  "In accuracy (m)": (row) => row.checkInAccuracyM,
  "Out latitude": (row) => row.checkOutLat,
  "Out longitude": (row) => row.checkOutLng,
  "Worker id": (row) => row.workerId,
  "Attendance id": (row) => row.id,
}

const FOR_EXCEL = {
  record_delimiter: "windows",
  escape_formulas: true,
  // Some editions of Excel split on semicolons, which would let a formula start mid-name.
  quoted_match: ";",
} as const

/** Written as it is read, so that years of records need no more memory than one batch. */
export function attendanceCsv(batches: AsyncIterable<NamedAttendance[]>): Download {
  const cells = Object.values(COLUMNS)
  async function* lines(): AsyncGenerator<string> {
    yield stringify([Object.keys(COLUMNS)], { ...FOR_EXCEL, bom: true })
    for await (const batch of batches) {
      const rows = batch.map((row) => cells.map((cell) => cell(row)))
      yield stringify(rows, FOR_EXCEL)
    }
  }
  return new Download("text/csv; charset=utf-8", Readable.from(lines(), { objectMode: false }), {
    "content-disposition": 'attachment; filename="attendance.csv"',
  })
}
