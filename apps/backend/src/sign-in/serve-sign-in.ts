import type { FastifyInstance } from "fastify"
import type { Db, Transact } from "../db/database"
import type { Route } from "../http/route"
import type { Limiter } from "../rate-limits/limiter"
import { createSealer } from "../sealing"
import { codeRoutes } from "./code-routes"
import type { SignIn } from "./context"
import { discoveryRoutes } from "./discovery-routes"
import { createIdTokens } from "./id-tokens"
import { pageRoutes } from "./pages"
import { startRoutes } from "./start-routes"
import { tokenRoutes } from "./token-routes"

interface SignInOptions {
  system: Db
  transact: Transact
  publicUrl: string
  secret: string
  limiter: Limiter
  mountOn(scope: FastifyInstance, route: Route): void
}

/** A Fastify plugin, so that only sign-in's routes accept form-encoded bodies. */
export async function serveSignIn(app: FastifyInstance, options: SignInOptions): Promise<void> {
  const { system, transact, publicUrl, secret, limiter } = options
  const signIn: SignIn = {
    system,
    transact,
    publicUrl,
    limiter,
    hints: createSealer(secret, "login hint"),
    requests: createSealer(secret, "authorization request"),
    idTokens: createIdTokens(system, publicUrl, secret),
  }

  app.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  )

  const routes = [
    ...discoveryRoutes(signIn),
    ...startRoutes(signIn),
    ...pageRoutes(signIn),
    ...codeRoutes(signIn),
    ...tokenRoutes(signIn),
  ]
  for (const route of routes) options.mountOn(app, route)
}
