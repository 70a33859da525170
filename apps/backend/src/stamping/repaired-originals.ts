import { eq } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { files, repairedFileId } from "../db/schema/files"
import { sha256Hex } from "../secrets"

// Nothing can be appended to a PDF whose index is wrong. It is written out afresh once, and all
// its stamped copies begin with that one file. The original is kept as it was uploaded.

const selectRepaired = (system: Db, originalId: string): Promise<{ id: string }[]> =>
  system
    .select({ id: files.id })
    .from(files)
    .where(eq(files.id, repairedFileId(originalId)))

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
      id: repairedFileId(originalId),
      companyId,
      purpose: "document",
      type: "application/pdf",
      sha256: sha256Hex(pdf),
      content: Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length),
    })
    .onConflictDoNothing()
  return onlyRow(await selectRepaired(system, originalId)).id
}
