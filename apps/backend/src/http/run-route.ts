import type { FastifyReply, FastifyRequest } from "fastify"
import type { Database, Transact } from "../db/database"
import type { Services } from "../services"
import type { Caller, FindCaller } from "./callers"
import { answerOnce, honoursIdempotencyKey } from "./idempotency"
import { Provisional } from "./provisional"
import type { Route } from "./route"

export interface Mounting {
  database: Database
  services: Services
  findCaller: FindCaller
}

function scopeOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new Error("A public route has no scope")
  return caller
}

/** The one place where a handler's queries are tied to its caller's scope. */
export async function runRoute(
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
  { database, services }: Mounting,
): Promise<unknown> {
  const { caller, params, query, body } = request
  const handle = (transact: Transact, autocommit = transact): Promise<unknown> =>
    route.handle({
      // A public route's type gives its handler no caller to use.
      caller: caller as Caller,
      transact,
      autocommit,
      params,
      query,
      body,
      services,
      request,
      reply,
    })
  const transact: Transact = (work) => database.transact(scopeOf(request), work)

  if (route.checkBody) await route.checkBody({ body, services })
  const key = request.headers["idempotency-key"]?.toString()
  if (key && caller && "actor" in caller && route.response && honoursIdempotencyKey(route)) {
    return answerOnce(transact, { key, caller, request, response: route.response }, handle)
  }
  const result = await handle(transact, (work) => database.autocommit(scopeOf(request), work))
  return result instanceof Provisional ? result.settle() : result
}
