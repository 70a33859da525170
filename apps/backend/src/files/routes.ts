import { Readable } from "node:stream"
import {
  extensionOf,
  FILE_RULES,
  idSchema,
  STAFF_ROLES,
  uploadPurposeSchema,
  uploadResultSchema,
} from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import * as z from "zod"
import { files } from "../db/schema/files"
import { Download } from "../http/download"
import { Refusal } from "../http/refusals"
import { defineRoute, filePartSchema, idParams } from "../http/route"
import { acceptFile } from "./accept"
import { logOpening } from "./log-opening"
import { openFile } from "./open"
import { storeUpload } from "./store-upload"
import { fileUrl } from "./urls"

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
  async handle(context) {
    const { companyId, workerId } = context.caller
    const { clientId, purpose, file: sent } = context.body

    /** A repeat gets its original, whatever it carries this time. */
    async function originalOr(failure: unknown): Promise<string> {
      const repeated = and(eq(files.workerId, workerId), eq(files.clientId, clientId))
      const [original] = await context.autocommit((db) =>
        db.select({ id: files.id }).from(files).where(repeated),
      )
      if (!original) throw failure
      return original.id
    }

    async function store(): Promise<string> {
      const { type, content } = await acceptFile(purpose, sent)
      if (type === "application/pdf") await context.services.stamping.tryOpening(content)
      const accepted = { companyId, workerId, clientId, purpose, sent, type, content }
      const id = await storeUpload(context, accepted)
      if (!id) throw new Refusal("already_exists")
      return id
    }

    return { url: fileUrl(await store().catch(originalOr)) }
  },
})

const download = defineRoute({
  method: "GET",
  url: "/files/:id",
  callers: ["worker", ...STAFF_ROLES],
  operationId: "downloadFile",
  summary: "A file, for its worker, or for staff who may see the record that it belongs to",
  params: idParams,
  async handle({ caller, params, transact, autocommit }) {
    if (caller.role !== "worker") await transact((db) => logOpening(db, caller, params.id))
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
