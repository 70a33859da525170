import { HOUR_MS } from "@cwc/domain"
import * as z from "zod"
import { Refusal } from "../http/refusals"
import type { Sealer } from "../sealing"

const S256_CHALLENGE = /^[\w-]{43}$/

const parameter = z
  .string()
  .max(1024)
  .regex(/^\P{Cc}*$/u)
  .optional()

export const authorizationQuerySchema = z.object({
  response_type: parameter,
  client_id: parameter,
  redirect_uri: parameter,
  scope: parameter.describe("Scopes other than openid are ignored."),
  state: parameter,
  nonce: parameter,
  code_challenge: parameter,
  code_challenge_method: parameter,
  login_hint: parameter,
  prompt: parameter,
  ui_locales: parameter.describe("The sign-in page's language, in place of the browser's."),
})

/** A request that was accepted. The sign-in page carries it sealed, so nothing is stored for a stranger. */
export interface AuthorizationRequest {
  redirectUri: string
  codeChallenge: string
  state?: string
  nonce?: string
  acceptedAt: number
}

export type OAuthError = Record<"error" | "error_description", string>

export function oauthError(error: string, description: string): OAuthError {
  return { error, error_description: description }
}

/** What is wrong with a request whose client and redirect URI are known to be right. */
export function faultIn(query: z.infer<typeof authorizationQuerySchema>): OAuthError | undefined {
  if (!query.response_type) return oauthError("invalid_request", "response_type is required")
  if (query.response_type !== "code") {
    return oauthError("unsupported_response_type", "response_type must be code")
  }
  if (query.code_challenge_method !== "S256" || !S256_CHALLENGE.test(query.code_challenge ?? "")) {
    return oauthError("invalid_request", "PKCE with S256 is required")
  }
  // No other prompt changes anything.
  if (query.prompt === "none") return oauthError("login_required", "every sign-in needs a code")
  return undefined
}

/** Reads the request back from the sign-in page's query. */
export async function requestIn(
  requests: Sealer<AuthorizationRequest>,
  pageQuery: string,
): Promise<AuthorizationRequest> {
  const request = await requests.open(new URLSearchParams(pageQuery).get("request") ?? "")
  if (!request || Date.now() - request.acceptedAt > HOUR_MS) throw new Refusal("sign_in_expired")
  return request
}
