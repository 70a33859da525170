import type { FilePurpose, FileType } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder } from "drizzle-orm/pg-core"
import { pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { bytes, companyColumns, instant, ownedReference } from "../columns"
import { adminMay, allow, companyRows, ownRows, policies, workerMay } from "../policies"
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
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    primaryKey({ columns: [t.id, t.companyId] }),
    unique().on(t.workerId, t.id),
    unique().on(t.workerId, t.clientId),
    belongsToWorker(t),
    ...policies(
      allow("worker", sql`${companyRows} and (${ownRows} or worker_id is null)`, "select"),
      workerMay("insert"),
      adminMay("select"),
      allow("admin", sql`${companyRows} and worker_id is null`, "insert"),
    ),
  ],
)

export function citesOwnFile(workerId: AnyPgColumn, fileId: AnyPgColumn): ForeignKeyBuilder {
  return ownedReference([workerId, fileId], [files.workerId, files.id])
}
