import type { FilePurpose, FileType } from "@cwc/domain"
import { type SQL, sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder } from "drizzle-orm/pg-core"
import { check, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { bytes, companyColumns, instant, ownedReference } from "../columns"
import { ownerMay, allow, companyRows, ownRows, policies } from "../policies"
import { belongsToWorker } from "./workers"

// Staff see a file when they can see a record that cites it. Those tables are named in plain SQL
// because their modules import this one. Unlike `exists`, a subquery that gives a value is never
// planned as a read of its whole table.
const citedIn = (table: string, columns: string): SQL =>
  sql.raw(
    `(select true from ${table} c where c.worker_id = files.worker_id and files.id in (${columns}) limit 1)`,
  )

/** A repaired document's id follows from the original's, so servers that race store it once. */
export const repairedFileId = (originalId: SQL | string): SQL =>
  sql`md5('repaired ' || ${originalId}::text)::uuid`

const PHOTO_UNLESS_REMOVED = "case when c.removed_at is null then c.photo_file_id end"

const citedAtManagedSite = sql`${companyRows} and case purpose
  when 'document' then id in (select unnest(array[v.file_id, ${repairedFileId(sql`v.file_id`)}])
    from document_versions v)
  when 'certification' then ${citedIn("certifications", PHOTO_UNLESS_REMOVED)}
  else ${citedIn("document_signatures", "c.signature_file_id, c.stamped_file_id")}
    or ${citedIn("declarations", "c.signature_file_id")} end`

const companyDocument = sql`${companyRows} and worker_id is null`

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
    /** Set for a large receipt or photo, whose bytes are in `file_slices` and not in `content`. */
    slicedSize: integer(),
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
      allow("owner", companyDocument, "insert"),
      allow("site_manager", citedAtManagedSite, "select"),
      allow("site_manager", companyDocument, "insert"),
      allow("payroll", sql`${companyRows} and ${citedIn("claim_receipts", "c.file_id")}`, "select"),
    ),
  ],
)

export function citesOwnFile(workerId: AnyPgColumn, fileId: AnyPgColumn): ForeignKeyBuilder {
  return ownedReference([workerId, fileId], [files.workerId, files.id])
}
