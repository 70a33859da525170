import { Readable } from "node:stream"
import { extensionOf, londonDate, type Translator, translatorFor } from "@cwc/domain"
import { makeZip, predictLength } from "client-zip"
import type { Transact } from "../db/database"
import { openFile } from "../files/open"
import { Download } from "../http/download"
import { exportPage } from "./page"
import { type WorkerExport, workerExportSchema } from "./records"

interface Entry {
  name: string
  size: number
  input: Buffer | AsyncIterable<Buffer>
}

function textEntry(name: string, text: string): Entry {
  const input = Buffer.from(text)
  return { name, size: input.length, input }
}

/** Files are read a slice at a time, as fast as the caller takes them. */
export async function zipExport(
  transact: Transact,
  rows: WorkerExport,
  translator: Translator = translatorFor("en"),
): Promise<Download> {
  // As for any answer, this drops the columns that the schema doesn't declare, such as hashes.
  const data = workerExportSchema.parse(rows)
  const files = data.files.map((file, index) => ({
    ...file,
    path: `files/${file.purpose}-${londonDate(file.createdAt)}-${index + 1}.${extensionOf(file.type)}`,
  }))
  const entries = [
    textEntry(
      "index.html",
      exportPage(data, new Map(files.map(({ url, path }) => [url, path])), translator),
    ),
    textEntry("data.json", JSON.stringify({ ...data, files }, null, 2)),
  ]
  for (const { id, path } of files) {
    const { size, slices } = await openFile(transact, id)
    entries.push({ name: path, size, input: slices })
  }
  return new Download("application/zip", Readable.from(makeZip(entries), { objectMode: false }), {
    "content-disposition": `attachment; filename="worker-data-${londonDate(data.exportedAt)}.zip"`,
    // With a length, a download that is cut short can't pass for a whole one.
    "content-length": String(predictLength(entries.map(({ name, size }) => ({ name, size })))),
  })
}
