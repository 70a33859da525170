import type { ErrorBody } from "@cwc/domain"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { loggableError } from "../logging"
import { Refusal } from "./refusals"
import { isFromWorker, translatorOf } from "./request-language"

// zod's own wording, used where a schema has none, does not say which field it means.
const UNNAMED_FAULT = /^(Invalid|Too (small|big)|That isn't a valid id|Give )/

function fromValidation(error: FastifyError): Refusal {
  if (error.validationContext === "params") return new Refusal("not_found")
  const { instancePath = "", message = "" } = error.validation?.[0] ?? {}
  const field = instancePath.slice(1).replaceAll("/", ".") || error.validationContext
  return new Refusal("invalid", UNNAMED_FAULT.test(message) ? `${field}: ${message}` : message)
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  if (error.validation) return fromValidation(error)
  if (error.statusCode === 413) {
    return new Refusal("too_large", request.routeOptions.config.sizeLimitMessage)
  }
  return error.statusCode && error.statusCode < 500
    ? new Refusal("malformed", `That request couldn't be read. ${error.message}`)
    : new Refusal("server_error")
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message: english, existingId } = asRefusal(error, request)
  const message = isFromWorker(request) ? translatorOf(request).retell(english) : english
  if (status >= 500) request.log.error({ failure: loggableError(error) }, "request failed")
  if (status === 401) reply.header("www-authenticate", "Bearer")
  reply
    .code(status)
    .type("application/json")
    .send({ error: { code, message, existingId } } satisfies ErrorBody)
}
