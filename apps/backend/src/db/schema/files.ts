import type { FilePurpose, FileType } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder } from "drizzle-orm/pg-core"
import { check, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { bytes, companyColumns, instant, ownedReference } from "../columns"
import { ownerMay, allow, companyRows, ownRows, policies } from "../policies"
import { belongsToWorker } from "./workers"

/** A file with no worker is one of the company's documents, which all its workers may read. */
export const files = pgTable(
  "files",
  {
    id: uuid().notNull().defaultRandom(),
    ...companyColumns,
    workerId: uuid(),
    clientId: uuid(),
    purpose: text().$type<FilePurpose | "stamped_copy">().notNull(),
    type: text().$type<FileType>().notNull(),
    /** Of the bytes as they arrived, before any metadata was removed. */
    sha256: text().notNull(),
    content: bytes().notNull(),
    /** A stamped copy is this document's bytes followed by `content`. Read it with `openFile`. */
    baseFileId: uuid(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    primaryKey({ columns: [t.id, t.companyId] }),
    unique().on(t.workerId, t.id),
    unique().on(t.workerId, t.clientId),
    index()
      .on(t.baseFileId)
      .where(sql`base_file_id is not null`),
    check("files_only_copies_have_a_base", sql`base_file_id is null or purpose = 'stamped_copy'`),
    belongsToWorker(t),
    ownedReference([t.companyId, t.baseFileId], [t.companyId, t.id]),
    ...policies(
      allow("worker", sql`${companyRows} and (${ownRows} or worker_id is null)`, "select"),
      allow("worker", sql`${ownRows} and purpose <> 'stamped_copy'`, "insert"),
      ownerMay("select"),
      allow("owner", sql`${companyRows} and worker_id is null`, "insert"),
    ),
  ],
)

export function citesOwnFile(workerId: AnyPgColumn, fileId: AnyPgColumn): ForeignKeyBuilder {
  return ownedReference([workerId, fileId], [files.workerId, files.id])
}
