import { errorBodySchema, MEGABYTE } from "@cwc/domain"
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify"
import type { Database } from "../db/database"
import type { Services } from "../services"
import { blankReader } from "./blanks"
import { type Caller, type CallerRole, credentialsFor, type FindCaller } from "./callers"
import { Download } from "./download"
import { multipartReader } from "./multipart"
import { Refusal } from "./refusals"
import type { Route } from "./route"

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

interface Mounting {
  database: Database
  services: Services
  findCaller: FindCaller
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
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), "4xx": errorBodySchema },
  }
}

function scopeOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new Error("A public route has no scope")
  return caller
}

/** The one place where a request is tied to its caller, and its queries to the caller's scope. */
export function mountRoute(app: FastifyInstance, route: Route, mounting: Mounting): void {
  const { callers, maxFileBytes, bodyLimit = DEFAULT_BODY_LIMIT } = route

  // Runs before the body is read, so that a stranger can't make us hold an upload.
  async function authenticate(request: FastifyRequest): Promise<void> {
    request.caller = await mounting.findCaller(callers, request.headers.authorization)
    if (!request.caller) throw new Refusal("unauthorized")
  }

  app.route({
    method: route.method,
    url: route.url,
    schema: schemaOf(route),
    bodyLimit,
    exposeHeadRoute: route.answersHead,
    // A write's answer is short, and check-ins are spared the plugin's hooks.
    compress: route.method === "GET" ? undefined : false,
    config: {
      callers,
      sizeLimitMessage: maxFileBytes
        ? `That file is over the ${maxFileBytes / MEGABYTE} MB limit.`
        : `That request is over the ${bodyLimit / 1024} KB limit.`,
    },
    onRequest: callers.length > 0 ? [authenticate] : [],
    preValidation: [...(maxFileBytes ? [multipartReader(maxFileBytes)] : []), blankReader(route)],
    async handler(request, reply) {
      const { caller, params, query, body } = request
      const result = await route.handle({
        // A public route's type gives its handler no caller to use.
        caller: caller as Caller,
        transact: (work) => mounting.database.transact(scopeOf(request), work),
        params,
        query,
        body,
        services: mounting.services,
        request,
        reply,
      })
      if (!(result instanceof Download)) return result
      return reply.type(result.type).headers(result.headers).send(result.content)
    },
  })
}
