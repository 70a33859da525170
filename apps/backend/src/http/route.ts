import { idSchema } from "@cwc/domain"
import type { FastifyReply, FastifyRequest } from "fastify"
import * as z from "zod"
import type { Transact } from "../db/database"
import type { Services } from "../services"
import type { Caller, CallerRole } from "./callers"
import type { Download } from "./download"
import type { Provisional } from "./provisional"

/** What a handler is given. Its two ways to the database are already confined to the caller. */
export interface RouteContext<Role extends CallerRole, Params, Query, Body> {
  caller: Caller & { role: Role }
  transact: Transact
  /** Commits each statement as it runs, which saves round trips. */
  autocommit: Transact
  params: Params
  query: Query
  body: Body
  services: Services
  request: FastifyRequest
  reply: FastifyReply
}

interface RouteDefinition<
  Role extends CallerRole,
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends z.ZodType,
> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  url: string
  /** Who may call it. An empty list means anyone, with no caller and no database. */
  callers: readonly Role[]
  /** The method's name in a generated client. Every route that isn't hidden has one. */
  operationId?: string
  summary: string
  params?: Params
  query?: Query
  body?: Body
  /** The most bytes in a JSON body, where the default is too small. */
  bodyLimit?: number
  /** Makes the body multipart, with one `file` part of at most this many bytes. */
  maxFileBytes?: number
  /** Only the fields declared here are sent. Leave it out where the answer is always a Download. */
  response?: Response
  /** For monitors that ask with HEAD. */
  answersHead?: boolean
  /** Leaves a page or script out of the OpenAPI document. */
  hidden?: boolean
  /** For a staff POST that creates nothing, and whose handler needs a second connection. */
  ignoresIdempotencyKey?: boolean
  /** Slow checks go here, because with an Idempotency-Key all of `handle` is one transaction. */
  checkBody?(context: { body: z.output<Body>; services: Services }): Promise<void>
  handle(
    context: RouteContext<Role, z.output<Params>, z.output<Query>, z.output<Body>>,
  ): Promise<z.output<Response> | Provisional<z.output<Response>> | Download>
}

export type Route = RouteDefinition<CallerRole, z.ZodType, z.ZodType, z.ZodType, z.ZodType>

export function defineRoute<
  Role extends CallerRole,
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends z.ZodType = z.ZodNever,
>(definition: RouteDefinition<Role, Params, Query, Body, Response>): Route {
  return definition
}

export const idParams = z.object({ id: idSchema })

/** The `file` field of a multipart body. */
export const filePartSchema = z
  .custom<Buffer>((part) => Buffer.isBuffer(part), "Attach the file as the part named file.")
  .meta({ type: "string", format: "binary" })
