import { inviteLookupSchema, signInStartSchema } from "@cwc/domain"
import { Download } from "../http/download"
import { translatorOf } from "../http/request-language"
import { defineRoute, type Route } from "../http/route"
import { networkOf } from "../rate-limits/network"
import { authorizationQuerySchema, faultIn } from "./authorization-request"
import { backToClient, CLIENT_ID, isRedirectUri, SCOPE } from "./client"
import type { SignIn } from "./context"
import { findInvitee } from "./invitees"
import { refusedRequestPage } from "./pages"
import { SIGN_IN_PATHS } from "./paths"

/** The hint goes in the fragment, which browsers don't send, since it may be a plain address. */
function pageUrl(request: string, hint: string | undefined, language: string): string {
  const fragment = hint ? `#${new URLSearchParams({ hint })}` : ""
  return `${SIGN_IN_PATHS.page}?${new URLSearchParams({ request, ui_locales: language })}${fragment}`
}

/** From an address or an invite link as far as the sign-in page. */
export function startRoutes(signIn: SignIn): Route[] {
  const { publicUrl, limiter, hints, requests } = signIn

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
      await limiter.take("lookUpsByAccountOnNetwork", invitee.account, network)
      return {
        issuer: publicUrl,
        authorizationEndpoint: publicUrl + SIGN_IN_PATHS.authorize,
        tokenEndpoint: publicUrl + SIGN_IN_PATHS.token,
        revocationEndpoint: publicUrl + SIGN_IN_PATHS.revoke,
        clientId: CLIENT_ID,
        scopes: [SCOPE],
        authorizationParams: { login_hint: await hints.seal(body) },
      }
    },
  })

  const authorize = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.authorize,
    callers: [],
    operationId: "authorize",
    summary: "Start an authorization-code sign-in with PKCE, in a browser",
    query: authorizationQuerySchema,
    async handle({ query, reply }) {
      const translator = translatorOf(reply.request, query.ui_locales)
      const { redirect_uri: redirectUri, code_challenge: codeChallenge = "", state, nonce } = query
      if (query.client_id !== CLIENT_ID || !isRedirectUri(publicUrl, redirectUri)) {
        reply.code(400)
        return refusedRequestPage(translator)
      }
      const request = { redirectUri, codeChallenge, state, nonce, acceptedAt: Date.now() }
      const fault = faultIn(query)
      const next = fault
        ? backToClient(publicUrl, request, fault)
        : pageUrl(await requests.seal(request), query.login_hint, translator.language)
      reply.code(302).header("location", next)
      return new Download("text/plain", "")
    },
  })

  return [resolveInvite, authorize]
}
