import type { FastifyReply } from "fastify"
import * as z from "zod"
import { Download } from "../http/download"
import { defineRoute, type Route } from "../http/route"
import { sha256Hex } from "../secrets"
import { exchangeAuthorizationCode, revokeToken } from "./authorization-codes"
import { oauthError } from "./authorization-request"
import { CLIENT_ID, SCOPE } from "./client"
import type { SignIn } from "./context"
import { SIGN_IN_PATHS } from "./paths"

const field = z.string().optional()

const tokensSchema = z
  .object({
    access_token: z.string(),
    id_token: z.string(),
    token_type: z.string(),
    scope: z.string(),
  })
  .meta({ id: "Tokens" })

function refuse(reply: FastifyReply, error: string, description: string): Download {
  reply.code(400)
  return new Download("application/json", JSON.stringify(oauthError(error, description)))
}

/** These take OAuth's form-encoded bodies, and the exchange is refused in OAuth's error format. */
export function tokenRoutes({ system, transact, idTokens }: SignIn): Route[] {
  const exchange = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.token,
    callers: [],
    operationId: "exchangeCode",
    summary: "Swap an authorization code for a worker's token (form-encoded)",
    body: z.object({
      grant_type: field,
      client_id: field,
      redirect_uri: field,
      code: field,
      code_verifier: field,
    }),
    response: tokensSchema,
    async handle({ body, request, reply }) {
      const { code, code_verifier: codeVerifier, redirect_uri: redirectUri } = body
      if (body.grant_type !== "authorization_code") {
        return refuse(reply, "unsupported_grant_type", "grant_type must be authorization_code")
      }
      if (body.client_id !== CLIENT_ID) return refuse(reply, "invalid_client", "unknown client_id")
      if (!code || !codeVerifier || !redirectUri) {
        return refuse(reply, "invalid_request", "code, code_verifier and redirect_uri are required")
      }
      const userAgent = request.headers["user-agent"]
      const granted = await transact((db) =>
        exchangeAuthorizationCode(db, { code, codeVerifier, redirectUri, userAgent }),
      )
      if (!granted) return refuse(reply, "invalid_grant", "the code is wrong, used or expired")
      return {
        access_token: granted.token,
        id_token: await idTokens.issue(granted.identity),
        token_type: "Bearer",
        scope: SCOPE,
      }
    },
  })

  const revoke = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.revoke,
    callers: [],
    operationId: "revokeToken",
    summary: "Sign one device out (form-encoded); an unknown token is a success too",
    body: z.object({ token: z.string() }),
    response: z.object({}),
    async handle({ body }) {
      await revokeToken(system, sha256Hex(body.token))
      return {}
    },
  })

  return [exchange, revoke]
}
