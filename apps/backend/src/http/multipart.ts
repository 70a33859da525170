import type { FastifyRequest } from "fastify"
import { Refusal } from "./refusals"

const FORM_OVERHEAD_BYTES = 16 * 1024

/** Reads a form of short fields and one file into the request's body, ready to be validated. */
export async function readMultipartBody(
  request: FastifyRequest,
  maxFileBytes: number,
): Promise<void> {
  if (!request.isMultipart()) {
    throw new Refusal("malformed", "Send the file as multipart/form-data.")
  }
  const tooLarge = (): Refusal =>
    new Refusal("too_large", request.routeOptions.config.sizeLimitMessage)
  if (Number(request.headers["content-length"]) > maxFileBytes + FORM_OVERHEAD_BYTES)
    throw tooLarge()

  const fields = new Map<string, unknown>()
  const limits = { fileSize: maxFileBytes, files: 1, fields: 16, fieldSize: 2048 }
  try {
    for await (const part of request.parts({ limits })) {
      fields.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value)
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge()
    throw new Refusal("malformed", "That form couldn't be read. Send its fields and one file.")
  }
  request.body = Object.fromEntries(fields)
}
