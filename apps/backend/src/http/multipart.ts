import { finished } from "node:stream/promises"
import type { FastifyReply, FastifyRequest } from "fastify"
import pLimit, { type LimitFunction } from "p-limit"
import { Refusal } from "./refusals"
import { Spool } from "./spool"

const FORM_OVERHEAD_BYTES = 16 * 1024

interface Form {
  fields: Map<string, unknown>
  fileField?: string
}

async function readForm(request: FastifyRequest, fileSize: number, spool: Spool): Promise<Form> {
  if (!request.isMultipart()) {
    throw new Refusal("malformed", "Send the file as multipart/form-data.")
  }
  const tooLarge = (): Refusal =>
    new Refusal("too_large", request.routeOptions.config.sizeLimitMessage)
  if (Number(request.headers["content-length"]) > fileSize + FORM_OVERHEAD_BYTES) throw tooLarge()

  const form: Form = { fields: new Map() }
  const limits = { fileSize, files: 1, fields: 16, fieldSize: 2048 }
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === "field") {
        form.fields.set(part.fieldname, part.value)
      } else {
        form.fileField = part.fieldname
        await spool.fill(part.file)
      }
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge()
    // A full disk is our fault, and must not tell the phone to give the file up.
    if (error instanceof Error && "syscall" in error) throw error
    throw new Refusal("malformed", "That form couldn't be read. Send its fields and one file.")
  }
  return form
}

/** Waits for a place under the limit, and keeps it until the request is answered or dropped. */
function holdPlace(limit: LimitFunction, reply: FastifyReply): Promise<void> {
  return new Promise((begin) => {
    void limit(async () => {
      begin()
      await finished(reply.raw).catch(() => {})
    })
  })
}

/**
 * A hook that reads a form of short fields and one file into the request's body, to be validated.
 * Any number of large files may be arriving, however slowly, but one at a time is held in memory.
 */
export function multipartReader(
  maxFileBytes: number,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const largeFiles = pLimit(1)
  return async (request, reply) => {
    const spool = new Spool()
    try {
      const { fields, fileField } = await readForm(request, maxFileBytes, spool)
      if (spool.isOnDisk) {
        await holdPlace(largeFiles, reply)
        if (reply.raw.destroyed) throw new Refusal("malformed", "That upload was abandoned.")
      }
      if (fileField) fields.set(fileField, await spool.read())
      request.body = Object.fromEntries(fields)
    } finally {
      await spool.close()
    }
  }
}
