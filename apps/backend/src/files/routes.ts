import { Readable } from "node:stream"
import {
  extensionOf,
  FILE_RULES,
  idSchema,
  uploadPurposeSchema,
  uploadResultSchema,
} from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { files } from "../db/schema/files"
import { Download } from "../http/download"
import { found } from "../http/refusals"
import { defineRoute, filePartSchema, idParams } from "../http/route"
import { sha256Hex } from "../secrets"
import { acceptFile } from "./accept"
import { openFile } from "./open"
import { fileUrl } from "./urls"

const insertUpload = prepared((db) =>
  db
    .insert(files)
    .values({
      companyId: sql.placeholder("companyId"),
      workerId: sql.placeholder("workerId"),
      clientId: sql.placeholder("clientId"),
      purpose: sql.placeholder("purpose"),
      type: sql.placeholder("type"),
      sha256: sql.placeholder("sha256"),
      content: sql.placeholder("content"),
    })
    .onConflictDoNothing({ target: [files.workerId, files.clientId] })
    .returning({ id: files.id }),
)

const upload = defineRoute({
  method: "POST",
  url: "/uploads",
  callers: ["worker"],
  operationId: "uploadFile",
  summary: "Upload a signature, receipt or certification photo",
  maxFileBytes: Math.max(
    ...uploadPurposeSchema.options.map((purpose) => FILE_RULES[purpose].maxBytes),
  ),
  body: z.object({ clientId: idSchema, purpose: uploadPurposeSchema, file: filePartSchema }),
  response: uploadResultSchema,
  async handle({ caller, body: { clientId, purpose, file }, autocommit }) {
    const findOriginal = (db: Db): Promise<{ id: string }[]> =>
      db
        .select({ id: files.id })
        .from(files)
        .where(and(eq(files.workerId, caller.workerId), eq(files.clientId, clientId)))

    const stored = await acceptFile(purpose, file).then(
      async (accepted) => {
        const row = { clientId, purpose, sha256: sha256Hex(file), ...caller, ...accepted }
        const [inserted] = await autocommit((db) => insertUpload(db).execute(row))
        return inserted ?? found(await autocommit(findOriginal))
      },
      async (refusal: unknown) => {
        // A repeat gets its original, whatever it carries this time.
        const [original] = await autocommit(findOriginal)
        if (!original) throw refusal
        return original
      },
    )
    return { url: fileUrl(stored.id) }
  },
})

const download = defineRoute({
  method: "GET",
  url: "/files/:id",
  callers: ["worker", "owner"],
  operationId: "downloadFile",
  summary: "A file, for its owner or their employer",
  params: idParams,
  async handle({ params, autocommit }) {
    const { type, size, slices } = await openFile(autocommit, params.id)
    return new Download(type, Readable.from(slices, { objectMode: false }), {
      "content-length": String(size),
      "cache-control": "private, no-store",
      "content-disposition": `attachment; filename="${params.id}.${extensionOf(type)}"`,
      "content-security-policy": "sandbox; default-src 'none'",
    })
  },
})

export const fileRoutes = [upload, download]
