import { MEGABYTE } from "@cwc/domain"
import { unzipSync } from "fflate"
import readExcelFile from "read-excel-file/universal"
import { IMPORT_LIMITS } from "../crew-list"
import type { SheetRow } from "./header"
import { HOW_TO_SAVE, Unreadable } from "./unreadable"

export interface Sheet {
  name: string
  rows: SheetRow[]
}

/** Reads only the archive's index. No part is ever unpacked past the size that it declares. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize
      return false
    },
  })
  return total
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (unpackedSize(bytes) > IMPORT_LIMITS.unpackedBytes) {
      throw new Unreadable(
        `That workbook unpacks to over ${IMPORT_LIMITS.unpackedBytes / MEGABYTE} MB. Copy the crew into a new one.`,
        "too_large",
      )
    }
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((row, index) => ({
          line: index + 1,
          cells: row.map((cell) => String(cell ?? "").trim()),
        }))
        .filter(({ cells }) => cells.some(Boolean)),
    }))
  } catch (error) {
    if (error instanceof Unreadable) throw error
    throw new Unreadable(`That file is damaged, or isn't an Excel workbook. ${HOW_TO_SAVE}`)
  }
}
