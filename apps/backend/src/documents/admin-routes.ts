import {
  assignmentSchema,
  documentSchema,
  documentTypeSchema,
  FILE_RULES,
  idSchema,
  lineSchema,
  pageSchema,
} from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import * as z from "zod"
import { type Db, onlyRow } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { assignments, documents, documentVersions } from "../db/schema/documents"
import { files } from "../db/schema/files"
import { workers } from "../db/schema/workers"
import { acceptFile } from "../files/accept"
import { requireIds } from "../http/require-ids"
import { defineRoute, filePartSchema, idParams } from "../http/route"
import { sha256Hex } from "../secrets"
import type { Services } from "../services"
import { assignDocuments } from "./assign"
import { type DocumentRecord, readAssignments, readDocument, readDocuments } from "./records"

const MAX_WORKERS_AT_ONCE = 10_000

const uploadSchema = z.object({
  type: documentTypeSchema,
  title: lineSchema("the title", 200),
  file: filePartSchema,
})

async function requireStampable(file: Buffer, services: Services): Promise<void> {
  await acceptFile("document", file)
  await services.stamping.tryOn(file)
}

async function storeVersion(
  db: Db,
  { id, companyId, version }: typeof documents.$inferSelect,
  title: string,
  content: Buffer,
): Promise<DocumentRecord> {
  const sha256 = sha256Hex(content)
  const file = onlyRow(
    await db
      .insert(files)
      .values({ companyId, purpose: "document", type: "application/pdf", sha256, content })
      .returning({ id: files.id }),
  )
  await db
    .insert(documentVersions)
    .values({ companyId, documentId: id, version, title, fileId: file.id })
  return readDocument(db, id)
}

const addDocument = defineRoute({
  method: "POST",
  url: "/admin/documents",
  callers: ["owner"],
  operationId: "addDocument",
  summary: "Add a PDF for workers to read and sign",
  maxFileBytes: FILE_RULES.document.maxBytes,
  body: uploadSchema,
  response: documentSchema,
  async handle({ caller: { companyId }, body: { type, title, file }, transact, services }) {
    await requireStampable(file, services)
    return transact(async (db) => {
      const added = await db.insert(documents).values({ companyId, type, version: 1 }).returning()
      return storeVersion(db, onlyRow(added), title, file)
    })
  },
})

const addVersion = defineRoute({
  method: "POST",
  url: "/admin/documents/:id/versions",
  callers: ["owner"],
  operationId: "addDocumentVersion",
  summary: "Issue a new version, which everyone assigned must sign again",
  maxFileBytes: FILE_RULES.document.maxBytes,
  params: idParams,
  body: uploadSchema.partial({ type: true, title: true }),
  response: documentSchema,
  async handle({ params, body: { type, title, file }, transact, services }) {
    const before = await transact((db) => readDocument(db, params.id))
    await requireStampable(file, services)
    return transact(async (db) => {
      const raised = await db
        .update(documents)
        .set({ type, version: sql`${documents.version} + 1` })
        .where(eq(documents.id, params.id))
        .returning()
      return storeVersion(db, onlyRow(raised), title ?? before.title, file)
    })
  },
})

const listDocuments = defineRoute({
  method: "GET",
  url: "/admin/documents",
  callers: ["owner"],
  operationId: "listDocuments",
  summary: "The company's documents, newest first",
  query: pageQuerySchema,
  response: pageSchema(documentSchema),
  async handle({ query, transact }) {
    const window = newestFirst(query, [documents.createdAt, documents.id])
    return toPage(await transact((db) => readDocuments(db, window)), query, (row) => row.createdAt)
  },
})

const assignRequestSchema = z.object({
  documentId: idSchema,
  workerIds: z
    .array(idSchema)
    .min(1, "Name at least one worker.")
    .max(
      MAX_WORKERS_AT_ONCE,
      `Name at most ${MAX_WORKERS_AT_ONCE.toLocaleString("en-GB")} workers at a time.`,
    ),
})

const assignDocument = defineRoute({
  method: "POST",
  url: "/admin/assignments",
  callers: ["owner"],
  operationId: "assignDocument",
  summary: "Assign a document to workers; those who have it already are unaffected",
  bodyLimit: 512 * 1024,
  body: assignRequestSchema,
  response: assignRequestSchema,
  handle: ({ caller, body: { documentId, workerIds }, transact }) =>
    transact(async (db) => {
      await requireIds(db, "document", documents.id, [documentId])
      await requireIds(db, "worker", workers.id, workerIds)
      await assignDocuments(db, caller.companyId, [documentId], workerIds)
      return { documentId, workerIds: [...new Set(workerIds)] }
    }),
})

const listAssignments = defineRoute({
  method: "GET",
  url: "/admin/assignments",
  callers: ["owner"],
  operationId: "listAssignments",
  summary: "Who has been given which document, and who has signed",
  query: pageQuerySchema.extend({ documentId: idSchema.optional(), workerId: idSchema.optional() }),
  response: pageSchema(assignmentSchema),
  async handle({ query, transact }) {
    const window = newestFirst(
      query,
      [assignments.createdAt, assignments.id],
      eqIfGiven(assignments.documentId, query.documentId),
      eqIfGiven(assignments.workerId, query.workerId),
    )
    const rows = await transact((db) => readAssignments(db, window))
    return toPage(rows, query, (row) => row.createdAt)
  },
})

export const adminDocumentRoutes = [
  addDocument,
  addVersion,
  listDocuments,
  assignDocument,
  listAssignments,
]
