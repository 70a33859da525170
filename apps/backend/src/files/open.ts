import type { FileType } from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import type { Transact } from "../db/database"
import { files } from "../db/schema/files"
import { found } from "../http/refusals"

// The driver decodes a value on the main thread: about a millisecond for a slice of this size.
export const SLICE_BYTES = 512 * 1024

export interface OpenFile {
  type: FileType
  size: number
  /** Each is fetched when asked for, so a slow reader holds no connection and little memory. */
  slices: AsyncIterable<Buffer>
}

export async function openFile(transact: Transact, id: string): Promise<OpenFile> {
  const { type, ownSize, baseFileId } = found(
    await transact((db) =>
      db
        .select({
          type: files.type,
          ownSize: sql<number>`octet_length(${files.content})`,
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
      const slice = sql`substr(${files.content}, ${start}, ${SLICE_BYTES})`.mapWith(files.content)
      const rows = await transact((db) => db.select({ slice }).from(files).where(eq(files.id, id)))
      yield found(rows).slice
    }
  }
  return { type, size: ownSize + (base?.size ?? 0), slices: readSlices() }
}
