import { inviteLookupSchema, signInStartSchema } from "@cwc/domain"
import * as z from "zod"
import { Download } from "../http/download"
import { defineRoute, type Route } from "../http/route"
import { networkOf } from "../rate-limits/network"
import type { SignIn } from "./context"
import { findInvitee, sealHint } from "./invitees"
import { refusedRequestPage } from "./pages"
import { SIGN_IN_PATHS } from "./paths"
import { CLIENT_ID, REFUSED_PATH, SCOPES } from "./provider"

const names = z.array(z.string())

// better-auth also advertises endpoints that are not mounted; leaving them out here drops them.
const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.string(),
  token_endpoint: z.string(),
  revocation_endpoint: z.string(),
  scopes_supported: names,
  response_types_supported: names,
  response_modes_supported: names,
  grant_types_supported: names,
  subject_types_supported: names,
  token_endpoint_auth_methods_supported: names,
  code_challenge_methods_supported: names,
  authorization_response_iss_parameter_supported: z.boolean(),
})

const parameter = z.string().max(1024).optional()

const authorizationSchema = z.object({
  response_type: parameter,
  client_id: parameter,
  redirect_uri: parameter,
  scope: parameter,
  state: parameter,
  code_challenge: parameter,
  code_challenge_method: parameter,
  login_hint: parameter,
  // Every sign-in asks for a code, so no other prompt changes anything.
  prompt: z.literal("none").optional().catch(undefined),
})

/** Only the parameters that were given, for passing on to better-auth. */
export function asParameters(given: Record<string, string | undefined>): URLSearchParams {
  return new URLSearchParams(
    Object.entries(given).filter((entry): entry is [string, string] => entry[1] !== undefined),
  )
}

/** From an address or an invite link as far as the sign-in page. */
export function startRoutes(signIn: SignIn): Route[] {
  const { publicUrl, provider, limiter } = signIn

  const resolveInvite = defineRoute({
    method: "POST",
    url: "/auth/invite/resolve",
    callers: [],
    operationId: "resolveInvite",
    summary: "Find an invitation, and say how to start signing in",
    body: inviteLookupSchema,
    response: signInStartSchema,
    async handle({ body, request }) {
      const network = networkOf(request.ip)
      const invitee = await findInvitee(signIn, body, network)
      await limiter.take("lookUpsByInviteeOnNetwork", invitee.key, network)
      return {
        issuer: publicUrl,
        authorizationEndpoint: publicUrl + SIGN_IN_PATHS.authorize,
        tokenEndpoint: publicUrl + SIGN_IN_PATHS.token,
        revocationEndpoint: publicUrl + SIGN_IN_PATHS.revoke,
        clientId: CLIENT_ID,
        scopes: SCOPES,
        authorizationParams: { login_hint: await sealHint(signIn, body) },
      }
    },
  })

  const discover = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.discovery,
    callers: [],
    operationId: "getOpenIdConfiguration",
    summary: "OpenID Connect discovery",
    response: discoverySchema,
    handle: async () =>
      discoverySchema.parse(await (await provider.call(SIGN_IN_PATHS.discovery)).json()),
  })

  const authorize = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.authorize,
    callers: [],
    operationId: "authorize",
    summary: "Start an authorization-code sign-in with PKCE, in a browser",
    query: authorizationSchema,
    // The hint goes round better-auth, which would store it with the authorization code.
    async handle({ query: { login_hint: hint, ...query }, reply }) {
      const answer = await provider.call(`${SIGN_IN_PATHS.authorize}?${asParameters(query)}`)
      const { url } = z.object({ url: z.string().default(REFUSED_PATH) }).parse(await answer.json())
      if (url.startsWith(REFUSED_PATH)) {
        reply.code(400)
        return refusedRequestPage()
      }
      const fragment = url.startsWith(SIGN_IN_PATHS.page) && hint && asParameters({ hint })
      reply.code(302).header("location", fragment ? `${url}#${fragment}` : url)
      return new Download("text/plain", "")
    },
  })

  return [resolveInvite, discover, authorize]
}
