import type { FileType } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Db, Transact } from "../db/database"
import { fileSlices } from "../db/schema/file-slices"
import { files } from "../db/schema/files"
import { found } from "../http/refusals"

// The driver decodes a slice on the main thread, so a check-in can wait that long behind one.
export const SLICE_BYTES = 120 * 1024

type SliceRows = Promise<{ slice: Buffer }[]>

function cutSlice(db: Db, id: string, start: number): SliceRows {
  const slice = sql`substr(${files.content}, ${start + 1}, ${SLICE_BYTES})`.mapWith(files.content)
  return db.select({ slice }).from(files).where(eq(files.id, id))
}

function storedSlice(db: Db, workerId: string, id: string, start: number): SliceRows {
  const ofFile = and(eq(fileSlices.workerId, workerId), eq(fileSlices.fileId, id))
  return db
    .select({ slice: fileSlices.content })
    .from(fileSlices)
    .where(and(ofFile, eq(fileSlices.start, start)))
}

export interface OpenFile {
  type: FileType
  size: number
  /** Each is fetched when asked for, so a slow reader holds no connection and little memory. */
  slices: AsyncIterable<Buffer>
}

export async function openFile(transact: Transact, id: string): Promise<OpenFile> {
  const { type, workerId, ownSize, slicedSize, baseFileId } = found(
    await transact((db) =>
      db
        .select({
          type: files.type,
          ownSize: sql<number>`octet_length(${files.content})`,
          workerId: files.workerId,
          slicedSize: sql<number>`coalesce(${files.slicedSize}, 0)`,
          baseFileId: files.baseFileId,
        })
        .from(files)
        .where(eq(files.id, id)),
    ),
  )
  const base = baseFileId ? await openFile(transact, baseFileId) : undefined

  async function* readSlices(): AsyncGenerator<Buffer> {
    if (base) yield* base.slices
    for (let start = 0; start < ownSize; start += SLICE_BYTES) {
      yield found(await transact((db) => cutSlice(db, id, start))).slice
    }
    for (let start = 0; workerId && start < slicedSize;) {
      const { slice } = found(await transact((db) => storedSlice(db, workerId, id, start)))
      yield slice
      start += slice.length
    }
  }
  return { type, size: ownSize + slicedSize + (base?.size ?? 0), slices: readSlices() }
}
