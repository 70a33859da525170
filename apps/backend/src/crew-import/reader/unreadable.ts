import { type FileFault, IMPORT_LIMITS } from "../crew-list"

export const HOW_TO_SAVE = 'Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8", and try again.'

/** A fault of the whole file, as opposed to one of its rows. */
export class Unreadable extends Error {
  readonly code: FileFault["code"]

  constructor(message: string, code: FileFault["code"] = "bad_file") {
    super(message)
    this.code = code
  }
}

export function tooManyRows(): Unreadable {
  const most = IMPORT_LIMITS.rows.toLocaleString("en-GB")
  return new Unreadable(
    `That file has over ${most} rows. Split it, and import each part.`,
    "too_large",
  )
}
