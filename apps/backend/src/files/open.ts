import type { FileType } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Transact } from "../db/database"
import { prepared } from "../db/prepared"
import { fileSlices } from "../db/schema/file-slices"
import { files } from "../db/schema/files"
import { found } from "../http/refusals"

// The driver decodes a slice on the main thread, so a check-in can wait that long behind one.
export const SLICE_BYTES = 120 * 1024

const sliceAt = prepared((db) => {
  const slice = sql`substr(${files.content}, ${sql.placeholder("start")}, ${SLICE_BYTES})`
  return db
    .select({ slice: slice.mapWith(files.content) })
    .from(files)
    .where(eq(files.id, sql.placeholder("id")))
})

const storedSliceAt = prepared((db) =>
  db
    .select({ slice: fileSlices.content })
    .from(fileSlices)
    .where(
      and(
        eq(fileSlices.workerId, sql.placeholder("workerId")),
        eq(fileSlices.fileId, sql.placeholder("id")),
        eq(fileSlices.start, sql.placeholder("start")),
      ),
    ),
)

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
    for (let start = 1; start <= ownSize; start += SLICE_BYTES) {
      yield found(await transact((db) => sliceAt(db).execute({ id, start }))).slice
    }
    for (let start = 0; start < slicedSize;) {
      const { slice } = found(
        await transact((db) => storedSliceAt(db).execute({ workerId, id, start })),
      )
      yield slice
      start += slice.length
    }
  }
  return { type, size: ownSize + slicedSize + (base?.size ?? 0), slices: readSlices() }
}
