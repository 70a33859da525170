import compress from "@fastify/compress"
import multipart from "@fastify/multipart"
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from "fastify"
import { enteredVisitsIn } from "./attendance/entered-visits"
import type { Database, Transact } from "./db/database"
import { healthRoute } from "./health"
import { serveApiDocs } from "./http/api-docs"
import { acceptEmptyJson } from "./http/blanks"
import { callerFinder } from "./http/callers"
import { sendError } from "./http/error-handler"
import { DEFAULT_BODY_LIMIT, mountRoute } from "./http/mount"
import { Refusal } from "./http/refusals"
import type { Route } from "./http/route"
import { enforceSchemas } from "./http/schemas"
import { sendSecurityHeaders } from "./http/security-headers"
import { createJobRunner } from "./jobs/runner"
import { scheduleSweeps } from "./jobs/sweeps"
import { logResponse } from "./logging"
import type { Mailer } from "./mail/mailer"
import { startOutbox } from "./mail/outbox"
import { databaseLimiter, NO_LIMITS, sendRetryAfter } from "./rate-limits/limiter"
import { scopedRoutes } from "./routes"
import { keyedHasher } from "./secrets"
import type { Services } from "./services"
import { createMailedCodes } from "./sign-in/mailed-codes"
import { serveSignIn } from "./sign-in/serve-sign-in"
import { staffSignInRoutes } from "./staff/sign-in-routes"
import { startStamping } from "./stamping/service"
import { sweeps } from "./sweeps"

/** Long enough for the largest upload on a weak signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000
const SILENCE_TIMEOUT_MS = 2 * 60_000

export interface ServerOptions {
  database: Database
  mailer: Mailer
  publicUrl: string
  operatorKey: string
  /** Signs sign-in state. Every server on one database needs the same one. */
  secret: string
  rateLimits: boolean
  logger: FastifyServerOptions["logger"]
  trustProxy?: FastifyServerOptions["trustProxy"]
  /** Adds what only the demo or the stand-in has. Hooks added here see every route. */
  extend?: (app: FastifyInstance, mount: (route: Route) => void) => Promise<void>
}

/** The whole server, not yet listening. Closing it closes its database. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, mailer, publicUrl, secret, rateLimits } = options
  const app = Fastify({
    logger: options.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  })
  app.addHook("onClose", () => database.close())
  // Otherwise closing waits for a proxy to let go of each connection that was busy at the time.
  app.addHook("preClose", async () => {
    app.server.keepAliveTimeout = 1
  })
  app.addHook("onResponse", logResponse)
  app.decorateRequest("caller")
  sendRetryAfter(app)
  acceptEmptyJson(app)
  enforceSchemas(app)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found", "There is nothing at that address.")
  })

  const jobs = createJobRunner(app.log)
  const outbox = startOutbox({ jobs, system: database.system, mailer, secret, log: app.log })
  const stamping = startStamping(jobs, database)
  // These hooks run last to first, so jobs end while the database is still open.
  app.addHook("onClose", () => Promise.all([jobs.close(), stamping.close()]))
  const transact: Transact = (work) => database.transact({ role: "system" }, work)
  const keyedHash = keyedHasher(secret)
  const limiter = rateLimits ? databaseLimiter(database.system, keyedHash) : NO_LIMITS
  const codes = createMailedCodes({ transact, outbox, limiter, keyedHash })
  const services: Services = {
    enteredVisits: enteredVisitsIn(database),
    publicUrl,
    outbox,
    codes,
    limiter,
    stamping,
  }
  await scheduleSweeps(sweeps, { jobs, database, services })
  const findCaller = callerFinder(database.system, options.operatorKey)
  const mountOn = (scope: FastifyInstance, route: Route): void =>
    mountRoute(scope, route, { database, services, findCaller })
  const mount = (route: Route): void => mountOn(app, route)

  await sendSecurityHeaders(app)
  // Text of over 1 KB only. A compressed request could hide a much larger one, so none is unpacked.
  await app.register(compress, { globalDecompression: false })
  await app.register(multipart)
  await options.extend?.(app, mount)
  await serveApiDocs(app, publicUrl)
  mount(healthRoute(database.system))
  await app.register(serveSignIn, {
    system: database.system,
    transact,
    publicUrl,
    secret,
    limiter,
    mountOn,
  })
  staffSignInRoutes(database.system, limiter).forEach(mount)
  scopedRoutes.forEach(mount)
  return app
}
