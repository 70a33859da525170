import type { DocumentType } from "@cwc/domain"
import { sql } from "drizzle-orm"
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { companyColumns, instant, ownedReference, workerColumns } from "../columns"
import {
  ownerMay,
  allow,
  companyRows,
  managedSiteRows,
  managedWorkerRows,
  ownRows,
  policies,
  scopedSites,
  workersMayRead,
  workerMay,
} from "../policies"
import { companies } from "./companies"
import { citesOwnFile, files } from "./files"
import { belongsToWorker } from "./workers"

// Tables of sites are named in plain SQL because their module imports this one. Each subquery in a
// policy is itself confined by the policies of the table that it reads.

const sharedOrOfManagedSite = sql`${companyRows} and (site_id is null
  or site_id = any(${scopedSites}) or id in (select r.document_id from site_rams r))`

const ofVisibleDocument = sql`${companyRows} and document_id in (select d.id from documents d)`

const ofManagedDocument = sql`${companyRows}
  and document_id in (select d.id from documents d where d.site_id = any(${scopedSites}))`

const signOffAtManagedSite = sql`${managedWorkerRows} and (
  (by_hand and ${ofVisibleDocument}) or (${ofManagedDocument})
  or (worker_id, document_id) in (select s.worker_id, r.document_id
    from site_workers s join site_rams r using (site_id) where s.site_id = any(${scopedSites})))`

const ofVisibleAssignment = sql`${companyRows}
  and exists (select from assignments a where a.id = document_signatures.assignment_id)`

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    type: text().$type<DocumentType>().notNull(),
    version: integer().notNull(),
    /** The site whose managers may revise it. With none, it is the whole company's. */
    siteId: uuid(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    index().on(t.companyId, t.createdAt, t.id),
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert", "update"),
      allow("site_manager", sharedOrOfManagedSite, "select"),
      allow("site_manager", managedSiteRows, "insert", "update"),
    ),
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
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert"),
      allow("site_manager", ofVisibleDocument, "select"),
      allow("site_manager", ofManagedDocument, "insert"),
    ),
  ],
)

/** One stands while its document is the RAMS of a site of the worker's, or was given by hand. */
export const assignments = pgTable(
  "assignments",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    documentId: uuid().notNull(),
    byHand: boolean().notNull().default(false),
    /** When what was given by hand was taken back. */
    withdrawnAt: instant(),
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
    ...policies(
      workerMay("select"),
      ownerMay("select", "insert", "update"),
      allow("site_manager", signOffAtManagedSite, "select", "insert", "update"),
    ),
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
    /** As the phone gave it, before its clock was allowed for. */
    phoneSignedAt: instant(),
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
      allow("site_manager", ofVisibleAssignment, "select"),
    ),
  ],
)
