import { createHash, randomBytes } from "node:crypto"
import { apiClient } from "./api"

const { fetch } = globalThis

export const APP_REDIRECT = "constructionworkercheck://signed-in"

interface MailReader {
  mailTo(address: string): Promise<{ text: string }[]>
}

export async function latestCode(server: MailReader, address: string): Promise<string> {
  const codes = (await server.mailTo(address)).map(({ text }) => /^.* (\d{6})\r?\n/.exec(text)?.[1])
  const code = codes.find(Boolean)
  if (!code) throw new Error("No code was mailed to that address")
  return code
}

export const otherThan = (code: string) => (code === "000000" ? "000001" : "000000")

interface PageOptions {
  /** The name to pick, where several employers invited the address. */
  employer?: string
  /** What to type, where the client sent no hint. */
  address?: string
  headers?: Record<string, string>
}

/** Follows an authorization URL to the sign-in page, and gives the requests that its script makes. */
export async function openSignInPage(authorizationUrl: string, options: PageOptions = {}) {
  const answer = await fetch(authorizationUrl, { redirect: "manual", headers: options.headers })
  const page = new URL(answer.headers.get("location") ?? "", authorizationUrl)
  if (page.pathname !== "/auth/sign-in") throw new Error(`Not sent to sign in: ${page.href}`)
  const attempt = {
    oauthQuery: page.search.slice(1),
    loginHint: options.address ?? new URLSearchParams(page.hash.slice(1)).get("hint"),
  }
  const post = (path: string, body: object) =>
    apiClient(page.origin).send("POST", path, body, options.headers)
  return {
    url: page.href,
    attempt,
    sendCode: (replace = false) => post("/auth/code/send", { ...attempt, replace }),
    checkCode: (code: string) => post("/auth/code/check", { ...attempt, code }),
    chooseEmployer: (ticket: string, companyId: string) =>
      post("/auth/employer", { ticket, companyId }),
  }
}

function bodyOf({ status, body }: { status: number; body: any }) {
  if (status !== 200) throw new Error(`Sign-in failed: ${status} ${JSON.stringify(body)}`)
  return body
}

/** Does over HTTP what a worker does on the page, and gives the URL that leads back to the client. */
export async function completeSignIn(
  authorizationUrl: string,
  readCode: () => Promise<string>,
  options: PageOptions = {},
): Promise<string> {
  const page = await openSignInPage(authorizationUrl, options)
  bodyOf(await page.sendCode())
  const { redirectUrl, choice } = bodyOf(await page.checkCode(await readCode()))
  if (choice) {
    const picked = choice.employers.find((one: any) => one.employerName === options.employer)
    if (!picked) throw new Error("The page asks which employer: name one of them")
    bodyOf(await page.chooseEmployer(choice.ticket, picked.companyId))
  }
  return redirectUrl
}

/** The app's side: resolves an invitation and builds the request, with a fresh PKCE verifier. */
export async function beginSignIn(
  server: { url: string },
  lookup: { email: string } | { inviteToken: string },
  { headers = {}, params = {} } = {},
) {
  const start = await apiClient(server.url).post("/auth/invite/resolve", lookup, headers)
  const onServer = (endpoint: string) => server.url + new URL(endpoint).pathname
  const verifier = randomBytes(32).toString("base64url")
  const client = { client_id: start.clientId, redirect_uri: APP_REDIRECT }
  const query = new URLSearchParams({
    ...client,
    response_type: "code",
    scope: start.scopes.join(" "),
    state: "state-of-the-test",
    code_challenge: createHash("sha256").update(verifier).digest("base64url"),
    code_challenge_method: "S256",
    ...start.authorizationParams,
    ...params,
  })

  async function postForm(endpoint: string, fields: Record<string, string>) {
    const answer = await fetch(onServer(endpoint), {
      method: "POST",
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: new URLSearchParams(fields).toString(),
    })
    return { status: answer.status, headers: answer.headers, body: (await answer.json()) as any }
  }

  return {
    start,
    authorizationUrl: `${onServer(start.authorizationEndpoint)}?${query}`,
    exchange: (redirectUrl: string, fields = {}) =>
      postForm(start.tokenEndpoint, {
        ...client,
        grant_type: "authorization_code",
        code: new URL(redirectUrl).searchParams.get("code") ?? "",
        code_verifier: verifier,
        ...fields,
      }),
    revoke: (token: string) =>
      postForm(start.revocationEndpoint, { token, client_id: start.clientId }),
  }
}

/** A whole sign-in by address, ending in a client for the worker's API. */
export async function signIn(
  server: MailReader & { url: string },
  email: string,
  options: PageOptions = {},
) {
  const flow = await beginSignIn(server, { email }, options)
  const readCode = () => latestCode(server, email)
  const redirectUrl = await completeSignIn(flow.authorizationUrl, readCode, options)
  return apiClient(server.url, bodyOf(await flow.exchange(redirectUrl)).access_token)
}
