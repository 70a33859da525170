import { SECOND_MS, type SignInStart } from "@cwc/domain"
import { AuthRequest, exchangeCodeAsync, TokenError } from "expo-auth-session"
import pLimit from "p-limit"
import * as z from "zod"
import { parseJson } from "@/lib/parse-json"
import { withinTime } from "@/lib/time-limit"
import { appLanguage, t } from "@/lib/words"
import { isTemporary } from "@/services/api/failure"
import { openAuthWindow, REDIRECT_URI } from "./auth-window"
import { newId } from "./crypto"
import { deleteSecret, readSecret, writeSecret } from "./secrets"
import { SERVER_URL } from "./server-address"

export interface SignedIn {
  token: string
  revocationEndpoint: string
  clientId: string
}

const PENDING_KEY = "pending-sign-in"
const EXCHANGE_TIMEOUT_MS = 30 * SECOND_MS
const REVOKE_TIMEOUT_MS = 5 * SECOND_MS

const CANCELLED = "access_denied"
const notFinished = (): string => t("Sign-in didn't finish. Please try again.")
const noSignal = (): string =>
  t("Sign-in couldn't reach the server. Check your signal and try again.")

const pendingSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  clientId: z.string(),
  tokenEndpoint: z.string(),
  revocationEndpoint: z.string(),
})
type Pending = z.infer<typeof pendingSchema>

function requireOurServer(...endpoints: string[]): void {
  if (endpoints.every((endpoint) => endpoint.startsWith(`${SERVER_URL}/`))) return
  throw new Error(
    t("Sign-in was stopped because it led away from {{address}}. Tell your employer.", {
      address: SERVER_URL,
    }),
  )
}

/**
 * Gives the redirect URL, or null if the browser was closed. Null isn't the end: Android reports it
 * when the worker leaves to read their code, and the redirect then arrives as a link.
 */
export async function beginSignIn(start: SignInStart): Promise<string | null> {
  const { authorizationEndpoint, tokenEndpoint, revocationEndpoint, clientId } = start
  requireOurServer(authorizationEndpoint, tokenEndpoint, revocationEndpoint)

  const request = new AuthRequest({
    clientId,
    scopes: start.scopes,
    extraParams: { ...start.authorizationParams, ui_locales: appLanguage() },
    redirectUri: REDIRECT_URI,
    state: newId(),
  })
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint })
  const { state, codeVerifier } = request
  const pending = { state, codeVerifier, clientId, tokenEndpoint, revocationEndpoint }
  await writeSecret(PENDING_KEY, JSON.stringify(pending))

  return openAuthWindow(url).catch((cause: unknown) => {
    throw new Error(t("The sign-in page couldn't open. Check that this phone has a browser."), {
      cause,
    })
  })
}

async function claimPending(state: string | null): Promise<Pending | null> {
  const pending = parseJson(pendingSchema, await readSecret(PENDING_KEY))
  if (pending?.state !== state) return null
  await deleteSecret(PENDING_KEY)
  return pending
}

async function exchange(redirectUrl: string): Promise<SignedIn | null> {
  const answer = new URL(redirectUrl).searchParams
  const pending = await claimPending(answer.get("state")).catch((cause: unknown) => {
    throw new Error(notFinished(), { cause })
  })
  if (!pending || answer.get("error") === CANCELLED) return null
  const code = answer.get("code")
  if (!code) throw new Error(notFinished())

  const { clientId, codeVerifier, tokenEndpoint, revocationEndpoint } = pending
  const exchanging = exchangeCodeAsync(
    { clientId, code, redirectUri: REDIRECT_URI, extraParams: { code_verifier: codeVerifier } },
    { tokenEndpoint },
  )
  const tokens = await withinTime(EXCHANGE_TIMEOUT_MS, exchanging).catch((cause: unknown) => {
    throw new Error(cause instanceof TokenError ? notFinished() : noSignal(), { cause })
  })
  if (!tokens) throw new Error(noSignal())
  if (!tokens.accessToken) throw new Error(notFinished())
  return { token: tokens.accessToken, revocationEndpoint, clientId }
}

const oneAtATime = pLimit(1)

/** Null if the worker cancelled, or the URL isn't the pending sign-in's, as when it arrives twice. */
export async function finishSignIn(redirectUrl: string): Promise<SignedIn | null> {
  if (redirectUrl.replace(/\/?([?#].*)?$/, "") !== REDIRECT_URI) return null
  // One at a time: a code sent twice makes the server withdraw the token that it gave for it.
  return oneAtATime(() => exchange(redirectUrl))
}

/** Rejects when it is worth trying again. The library's own call throws on an empty reply. */
export async function revokeToken({
  token,
  revocationEndpoint,
  clientId,
}: SignedIn): Promise<void> {
  requireOurServer(revocationEndpoint)
  const form = { token, token_type_hint: "access_token", client_id: clientId }
  const { status, headers } = await fetch(revocationEndpoint, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(form).toString(),
    redirect: "error",
    signal: AbortSignal.timeout(REVOKE_TIMEOUT_MS),
  })
  // Our server never answers this with a page. A Wi-Fi login does.
  const isPage = headers.get("content-type")?.includes("text/html")
  if (isPage || isTemporary(status)) {
    throw new Error(t("The server couldn't sign this phone out just now."))
  }
}
