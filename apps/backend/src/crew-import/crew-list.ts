import { MEGABYTE } from "@cwc/domain"

export const IMPORT_LIMITS = {
  fileBytes: 5 * MEGABYTE,
  unpackedBytes: 25 * MEGABYTE,
  rows: 10_000,
  /** The header must be among this many rows from the top. */
  headerWithin: 50,
} as const

export interface ListedWorker {
  line: number
  values: { fullName: string; email: string; trade: string; requiredCertTypes: string[] }
  /** Why the row can't be imported. Its values are then as they were typed. */
  fault: string | null
}

/** What a spreadsheet says, before it is compared with the company's workers. */
export interface CrewList {
  rows: ListedWorker[]
  ignoredColumns: string[]
  ignoredSheets: string[]
}

export interface FileFault {
  code: "bad_file" | "too_large"
  message: string
}

export type ReaderReply = { list: CrewList } | { fault: FileFault }
