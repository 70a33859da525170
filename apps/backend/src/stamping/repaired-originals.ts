import { eq, type SQL, sql } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { files } from "../db/schema/files"
import { sha256Hex } from "../secrets"

// Nothing can be appended to a PDF whose index is wrong. It is written out afresh once, and all
// its stamped copies begin with that one file. The original is kept as it was uploaded.

/** The id follows from the original's, so servers that repair a file together store it once. */
const repairedId = (originalId: string): SQL => sql`md5(${`repaired ${originalId}`}::text)::uuid`

const selectRepaired = (system: Db, originalId: string): Promise<{ id: string }[]> =>
  system
    .select({ id: files.id })
    .from(files)
    .where(eq(files.id, repairedId(originalId)))

export async function findRepaired(system: Db, originalId: string): Promise<string | undefined> {
  const [repaired] = await selectRepaired(system, originalId)
  return repaired?.id
}

export async function storeRepaired(
  system: Db,
  companyId: string,
  originalId: string,
  pdf: Uint8Array,
): Promise<string> {
  await system
    .insert(files)
    .values({
      id: repairedId(originalId),
      companyId,
      purpose: "stamped_copy",
      type: "application/pdf",
      sha256: sha256Hex(pdf),
      content: Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length),
    })
    .onConflictDoNothing()
  return onlyRow(await selectRepaired(system, originalId)).id
}
