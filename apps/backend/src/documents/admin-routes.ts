import { randomUUID } from "node:crypto"
import {
  documentSchema,
  documentTypeSchema,
  FILE_RULES,
  idSchema,
  instantSchema,
  lineSchema,
  pageSchema,
} from "@cwc/domain"
import { desc, eq, sql } from "drizzle-orm"
import * as z from "zod"
import { type Db, onlyRow } from "../db/database"
import { eqIfGiven } from "../db/filters"
import { newestFirst, pageQuerySchema, toPage } from "../db/paging"
import { documents, documentVersions } from "../db/schema/documents"
import { files } from "../db/schema/files"
import { sites } from "../db/schema/sites"
import { acceptFile } from "../files/accept"
import { fileUrl } from "../files/urls"
import type { Caller } from "../http/callers"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import { defineRoute, filePartSchema, idParams } from "../http/route"
import { sha256Hex } from "../secrets"
import type { Services } from "../services"
import { type DocumentRecord, readDocument, readDocuments } from "./records"

const officeDocumentSchema = documentSchema
  .extend({ siteId: idSchema.nullable(), createdAt: instantSchema })
  .meta({ id: "OfficeDocument" })

const uploadSchema = z.object({
  type: documentTypeSchema,
  title: lineSchema("the title", 200),
  file: filePartSchema,
})

async function requireStampable({
  body: { file },
  services,
}: {
  body: { file: Buffer }
  services: Services
}): Promise<void> {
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
  // A site manager can't read the file back until a version cites it.
  const fileId = randomUUID()
  await db.insert(files).values({
    id: fileId,
    companyId,
    purpose: "document",
    type: "application/pdf",
    sha256,
    content,
  })
  await db.insert(documentVersions).values({ companyId, documentId: id, version, title, fileId })
  return readDocument(db, id)
}

/** A site manager's document always belongs to one of their sites. */
function owningSite(caller: Caller, named: string | undefined): string | undefined {
  if (named || caller.role !== "site_manager") return named
  if (caller.siteIds.length === 1) return caller.siteIds[0]
  throw new Refusal("invalid", "Say which of your sites the document is for, as siteId.")
}

const addDocument = defineRoute({
  method: "POST",
  url: "/admin/documents",
  callers: ["owner", "site_manager"],
  operationId: "addDocument",
  summary: "Add a PDF for workers to read and sign",
  maxFileBytes: FILE_RULES.document.maxBytes,
  body: uploadSchema.extend({
    siteId: idSchema.optional().describe("The site whose managers may revise it."),
  }),
  response: officeDocumentSchema,
  checkBody: requireStampable,
  async handle({ caller, body: { type, title, file, ...body }, transact }) {
    const siteId = owningSite(caller, body.siteId)
    return transact(async (db) => {
      if (siteId) await requireIds(db, "site", sites.id, [siteId])
      const added = await db
        .insert(documents)
        .values({ companyId: caller.companyId, siteId, type, version: 1 })
        .returning()
      return storeVersion(db, onlyRow(added), title, file)
    })
  },
})

const addVersion = defineRoute({
  method: "POST",
  url: "/admin/documents/:id/versions",
  callers: ["owner", "site_manager"],
  operationId: "addDocumentVersion",
  summary: "Issue a new version, which everyone assigned must sign again",
  maxFileBytes: FILE_RULES.document.maxBytes,
  params: idParams,
  body: uploadSchema.partial({ type: true, title: true }),
  response: officeDocumentSchema,
  checkBody: requireStampable,
  async handle({ params, body: { type, title, file }, transact }) {
    return transact(async (db) => {
      const before = await readDocument(db, params.id)
      const raised = await db
        .update(documents)
        .set({ type, version: sql`${documents.version} + 1` })
        .where(eq(documents.id, params.id))
        .returning()
      if (raised.length === 0) {
        throw new Refusal(
          "forbidden",
          "That document isn't your site's own, so only an owner can revise it.",
        )
      }
      return storeVersion(db, onlyRow(raised), title ?? before.title, file)
    })
  },
})

const listDocuments = defineRoute({
  method: "GET",
  url: "/admin/documents",
  callers: ["owner", "site_manager"],
  operationId: "listDocuments",
  summary: "The company's documents, newest first",
  query: pageQuerySchema.extend({ type: documentTypeSchema.optional() }),
  response: pageSchema(officeDocumentSchema),
  async handle({ query, transact }) {
    const window = newestFirst(
      query,
      [documents.createdAt, documents.id],
      eqIfGiven(documents.type, query.type),
    )
    return toPage(await transact((db) => readDocuments(db, window)), query, (row) => row.createdAt)
  },
})

const getDocument = defineRoute({
  method: "GET",
  url: "/admin/documents/:id",
  callers: ["owner", "site_manager"],
  operationId: "getDocument",
  summary: "A document with all its versions, newest first",
  params: idParams,
  response: officeDocumentSchema.extend({
    versions: z.array(documentSchema.pick({ version: true, title: true, fileUrl: true })),
  }),
  handle: ({ params, transact }) =>
    transact(async (db) => {
      const document = await readDocument(db, params.id)
      const versions = await db
        .select()
        .from(documentVersions)
        .where(eq(documentVersions.documentId, params.id))
        .orderBy(desc(documentVersions.version))
      return {
        ...document,
        versions: versions.map((row) => ({ ...row, fileUrl: fileUrl(row.fileId) })),
      }
    }),
})

export const adminDocumentRoutes = [addDocument, addVersion, listDocuments, getDocument]
