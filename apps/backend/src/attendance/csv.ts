import {
  describeCorrection,
  describeSource,
  HOUR_MS,
  londonDate,
  londonTime,
  type SiteRecord,
  type StaffRole,
} from "@cwc/domain"
import { type CsvColumns, csvDownload } from "../http/csv"
import type { Download } from "../http/download"

const ukTime = (instant: string | null): string | null =>
  instant && `${londonDate(instant)} ${londonTime(instant)}`

function hoursOnSite({ startedAt, endedAt }: SiteRecord): number | null {
  if (!endedAt) return null
  return Number(((Date.parse(endedAt) - Date.parse(startedAt)) / HOUR_MS).toFixed(2))
}

const TIMES: CsvColumns<SiteRecord> = {
  Worker: (row) => row.fullName,
  Trade: (row) => row.trade,
  Site: (row) => row.siteName,
  "In (UK time)": (row) => ukTime(row.startedAt),
  "Out (UK time)": (row) => ukTime(row.endedAt),
  Hours: hoursOnSite,
  "Check-out method": (row) => row.checkOutMethod,
  Flags: (row) => row.reviewFlags.join(" "),
  "In by the phone's clock": (row) =>
    row.checkInSource === "phone" ? ukTime(row.checkInAt) : null,
  "Out by the phone's clock": (row) =>
    row.checkOutSource === "phone" ? ukTime(row.checkOutAt) : null,
}

const POSITIONS: CsvColumns<SiteRecord> = {
  "In latitude": (row) => row.checkInLat ?? null,
  "In longitude": (row) => row.checkInLng ?? null,
  "In accuracy (m)": (row) => row.checkInAccuracyM ?? null,
  "Out latitude": (row) => row.checkOutLat ?? null,
  "Out longitude": (row) => row.checkOutLng ?? null,
}

const HISTORY: CsvColumns<SiteRecord> = {
  "Worker id": (row) => row.workerId,
  "Attendance id": (row) => row.id,
  "In time from": (row) => describeSource(row.checkInSource, row.checkInBy),
  "Out time from": (row) =>
    row.checkOutSource && describeSource(row.checkOutSource, row.checkOutBy),
  "Reviewed by": (row) => row.reviewedBy,
  Corrections: (row) => row.corrections.map((each) => describeCorrection(each, ukTime)).join("\n"),
}

export function attendanceCsv(role: StaffRole, batches: AsyncIterable<SiteRecord[]>): Download {
  const columns = { ...TIMES, ...(role !== "payroll" && POSITIONS), ...HISTORY }
  return csvDownload("attendance.csv", columns, batches)
}
