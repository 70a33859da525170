import { errorBodySchema, MEGABYTE, phrase } from "@cwc/domain"
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify"
import * as z from "zod"
import { MissingRow } from "../db/database"
import { isDatabaseError } from "../db/errors"
import { blankReader } from "./blanks"
import { type Caller, type CallerRole, credentialsFor } from "./callers"
import { Download } from "./download"
import { honoursIdempotencyKey, idempotencyHeaderSchema } from "./idempotency"
import { knownParametersOnly } from "./known-parameters"
import { multipartReader } from "./multipart"
import { Refusal } from "./refusals"
import type { Route } from "./route"
import { type Mounting, runRoute } from "./run-route"

export const DEFAULT_BODY_LIMIT = 64 * 1024

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | undefined
  }
  interface FastifyContextConfig {
    callers?: readonly CallerRole[]
    sizeLimitMessage?: string
  }
}

const DOWNLOAD_RESPONSE = {
  description: "A file or a page",
  content: { "*/*": { schema: z.unknown().meta({ type: "string", format: "binary" }) } },
}

function schemaOf(route: Route): FastifySchema {
  const credentials = credentialsFor(route.callers)
  return {
    operationId: route.operationId,
    summary: route.summary,
    hide: route.hidden,
    tags: [credentials[0] ?? "public"],
    security: credentials.map((credential) => ({ [credential]: [] })),
    ...(route.maxFileBytes && { consumes: ["multipart/form-data"] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(honoursIdempotencyKey(route) && { headers: idempotencyHeaderSchema }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response ?? DOWNLOAD_RESPONSE, "4xx": errorBodySchema },
  }
}

export function mountRoute(app: FastifyInstance, route: Route, mounting: Mounting): void {
  const { callers, maxFileBytes, bodyLimit = DEFAULT_BODY_LIMIT } = route

  // Runs before the body is read, so that a stranger can't make us hold an upload.
  async function authenticate(request: FastifyRequest): Promise<void> {
    request.caller = await mounting.findCaller(callers, request.headers.authorization)
    if (!request.caller) throw new Refusal("unauthorized")
  }

  /** A request can fail in many ways if a record that it has read is erased under it. */
  async function explainFailure(error: unknown, request: FastifyRequest): Promise<never> {
    if (error instanceof Refusal || !request.caller) throw error
    const isLostRecord = isDatabaseError(error, "foreign_key_violation")
    if (!isLostRecord && !(error instanceof MissingRow)) throw error
    await authenticate(request)
    // A phone gives up what is refused, so a worker who still exists is told to try again.
    if (request.caller.role === "worker") throw error
    throw new Refusal("wrong_state", "A record that this needs has just been removed.")
  }

  app.route({
    method: route.method,
    url: route.url,
    schema: schemaOf(route),
    bodyLimit,
    exposeHeadRoute: route.answersHead,
    // A write's answer is short, and check-ins are spared the plugin's hooks.
    compress: route.method === "GET" ? undefined : false,
    // Helmet's headers govern pages, and a browser never shows a JSON answer to a write as one.
    ...(route.method !== "GET" && route.response && callers.length > 0 && { helmet: false }),
    config: {
      callers,
      sizeLimitMessage: maxFileBytes
        ? phrase("That file is over the {{max}} MB limit.", { max: maxFileBytes / MEGABYTE })
        : phrase("That request is over the {{max}} KB limit.", { max: bodyLimit / 1024 }),
    },
    onRequest: callers.length > 0 ? [authenticate] : [],
    // OIDC requires that extra parameters be ignored, and mail programs add their own to links.
    preParsing: callers.length > 0 ? [knownParametersOnly(route)] : [],
    preValidation: [...(maxFileBytes ? [multipartReader(maxFileBytes)] : []), blankReader(route)],
    async handler(request, reply) {
      const result = await runRoute(route, request, reply, mounting).catch((error: unknown) =>
        explainFailure(error, request),
      )
      if (!(result instanceof Download)) return result
      return reply.type(result.type).headers(result.headers).send(result.content)
    },
  })
}
