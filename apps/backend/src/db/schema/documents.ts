import type { DocumentType } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { companyColumns, instant, ownedReference, workerColumns } from "../columns"
import { ownerMay, allow, ownRows, policies, workersMayRead, workerMay } from "../policies"
import { companies } from "./companies"
import { citesOwnFile, files } from "./files"
import { belongsToWorker } from "./workers"

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    type: text().$type<DocumentType>().notNull(),
    version: integer().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    index().on(t.companyId, t.createdAt, t.id),
    ...policies(workersMayRead(), ownerMay("select", "insert", "update")),
  ],
)

/** Append-only: a signature must always lead back to what was signed. */
export const documentVersions = pgTable(
  "document_versions",
  {
    ...companyColumns,
    documentId: uuid().notNull(),
    version: integer().notNull(),
    title: text().notNull(),
    fileId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.documentId, t.version] }),
    ownedReference([t.companyId, t.documentId], [documents.companyId, documents.id]),
    ownedReference([t.companyId, t.fileId], [files.companyId, files.id]),
    ...policies(workersMayRead(), ownerMay("select", "insert")),
  ],
)

export const assignments = pgTable(
  "assignments",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    documentId: uuid().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.workerId, t.id),
    unique().on(t.workerId, t.documentId),
    index().on(t.documentId, t.createdAt, t.id),
    index().on(t.companyId, t.createdAt, t.id),
    belongsToWorker(t),
    ownedReference([t.companyId, t.documentId], [documents.companyId, documents.id]),
    ...policies(workerMay("select"), ownerMay("select", "insert")),
  ],
)

/** Append-only. An assignment is signed while one of these names its document's current version. */
export const documentSignatures = pgTable(
  "document_signatures",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    assignmentId: uuid().notNull(),
    documentVersion: integer().notNull(),
    signatureFileId: uuid().notNull(),
    signedAt: instant().notNull(),
    receivedAt: instant()
      .notNull()
      .default(sql`now()`),
    stampedFileId: uuid(),
    stampAttempts: integer().notNull().default(0),
    /** Until then, the server that last took up the stamping is left to finish it. */
    stampDueAt: instant()
      .notNull()
      .default(sql`'epoch'`),
  },
  (t) => [
    unique().on(t.workerId, t.clientId),
    unique().on(t.assignmentId, t.documentVersion),
    index("document_signatures_to_stamp")
      .on(t.stampAttempts, t.receivedAt)
      .where(sql`stamped_file_id is null`),
    belongsToWorker(t),
    ownedReference([t.workerId, t.assignmentId], [assignments.workerId, assignments.id]),
    citesOwnFile(t.workerId, t.signatureFileId),
    citesOwnFile(t.workerId, t.stampedFileId),
    ...policies(
      workerMay("select"),
      allow("worker", sql`${ownRows} and stamped_file_id is null`, "insert"),
      ownerMay("select"),
    ),
  ],
)
