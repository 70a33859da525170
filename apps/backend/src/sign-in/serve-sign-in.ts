import type { FastifyInstance } from "fastify"
import type { Db } from "../db/database"
import type { Route } from "../http/route"
import { loggableError } from "../logging"
import { databaseLimiter, NO_LIMITS, TooManyTries } from "../rate-limits/limiter"
import { keyedHasher } from "../secrets"
import { codeRoutes } from "./code-routes"
import type { SignIn } from "./context"
import { inviteLandingRoute, pageRoutes } from "./pages"
import { createProvider } from "./provider"
import { startRoutes } from "./start-routes"
import { sweepSignIn } from "./sweep"
import { tokenRoutes } from "./token-routes"

const SWEEP_EVERY_MS = 10 * 60_000

interface SignInOptions {
  system: Db
  publicUrl: string
  secret: string
  rateLimits: boolean
  mountOn(scope: FastifyInstance, route: Route): void
}

/** A Fastify plugin, so that only sign-in's routes accept form-encoded bodies. */
export async function serveSignIn(app: FastifyInstance, options: SignInOptions): Promise<void> {
  const { system, publicUrl, secret } = options
  const keyedHash = keyedHasher(secret)
  const signIn: SignIn = {
    system,
    publicUrl,
    secret,
    keyedHash,
    limiter: options.rateLimits ? databaseLimiter(system, keyedHash) : NO_LIMITS,
    provider: await createProvider({ system, publicUrl, secret, log: app.log }),
  }

  app.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  )
  app.addHook("onError", async (_request, reply, error) => {
    if (error instanceof TooManyTries) reply.header("retry-after", error.retryAfterSeconds)
  })

  const sweeper = setInterval(() => {
    sweepSignIn(system).catch((error: unknown) =>
      app.log.error({ failure: loggableError(error) }, "sign-in sweep failed"),
    )
  }, SWEEP_EVERY_MS).unref()
  app.addHook("onClose", async () => clearInterval(sweeper))

  const webAppTakesInvites = app.hasRoute({ method: "GET", url: inviteLandingRoute.url })
  const routes = [
    ...startRoutes(signIn),
    ...pageRoutes(publicUrl),
    ...codeRoutes(signIn),
    ...tokenRoutes(signIn),
    ...(webAppTakesInvites ? [] : [inviteLandingRoute]),
  ]
  for (const route of routes) options.mountOn(app, route)
}
