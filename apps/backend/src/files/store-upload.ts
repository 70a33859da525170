import { createHash } from "node:crypto"
import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises"
import { MEGABYTE, type UploadPurpose } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { Transact } from "../db/database"
import { prepared } from "../db/prepared"
import { fileSlices } from "../db/schema/file-slices"
import { files } from "../db/schema/files"
import { sha256Hex } from "../secrets"
import type { AcceptedFile } from "./accept"
import { SLICE_BYTES } from "./open"

const PAUSE_BETWEEN_SLICES_MS = 5

export interface Upload extends AcceptedFile {
  companyId: string
  workerId: string
  clientId: string
  purpose: UploadPurpose
  /** The bytes as they arrived. */
  sent: Buffer
}

const given = sql.placeholder

const insertFile = prepared((db) =>
  db
    .insert(files)
    .values({
      companyId: given("companyId"),
      workerId: given("workerId"),
      clientId: given("clientId"),
      purpose: given("purpose"),
      type: given("type"),
      sha256: given("sha256"),
      content: given("content"),
      slicedSize: given("slicedSize"),
    })
    .onConflictDoNothing({ target: [files.workerId, files.clientId] })
    .returning({ id: files.id }),
)

async function sha256InSlices(bytes: Buffer): Promise<string> {
  const hash = createHash("sha256")
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    hash.update(bytes.subarray(start, start + SLICE_BYTES))
    await letOthersRun()
  }
  return hash.digest("hex")
}

/** A commit waits for all that was written before it, so a large file is written a little at a time. */
async function storeInSlices(transact: Transact, upload: Upload): Promise<string | undefined> {
  const { companyId, workerId, content } = upload
  const sha256 = await sha256InSlices(upload.sent)
  const row = { ...upload, sha256, content: Buffer.alloc(0), slicedSize: content.length }
  return transact(async (db) => {
    const [file] = await insertFile(db).execute(row)
    if (!file) return undefined
    for (let start = 0; start < content.length; start += SLICE_BYTES) {
      const slice = content.subarray(start, start + SLICE_BYTES)
      await db
        .insert(fileSlices)
        .values({ companyId, workerId, fileId: file.id, start, content: slice })
      await sleep(PAUSE_BETWEEN_SLICES_MS)
    }
    return file.id
  })
}

/** Gives the new file's id, or nothing if its `clientId` has been used. */
export async function storeUpload(
  { transact, autocommit }: Record<"transact" | "autocommit", Transact>,
  upload: Upload,
): Promise<string | undefined> {
  const isLarge = Math.max(upload.sent.length, upload.content.length) > MEGABYTE
  // A day's pack reads its signatures straight from their rows.
  if (isLarge && upload.purpose !== "signature") return storeInSlices(transact, upload)
  const row = { sha256: sha256Hex(upload.sent), slicedSize: null, ...upload }
  const [file] = await autocommit((db) => insertFile(db).execute(row))
  return file?.id
}
