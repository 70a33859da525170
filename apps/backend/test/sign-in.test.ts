import { inviteTokenIn, WORDING } from "@cwc/domain"
import { eq, sql } from "drizzle-orm"
import * as oidc from "openid-client"
import { afterAll, describe, expect, test } from "vitest"
import { mailOutbox } from "../src/db/schema/jobs"
import * as tables from "../src/db/schema/sign-in"
import { workers, workerTokens } from "../src/db/schema/workers"
import { sha256Hex } from "../src/secrets"
import { sweepSignIn } from "../src/sign-in/sweep"
import { apiClient } from "./support/api"
import {
  APP_REDIRECT,
  beginSignIn,
  completeSignIn,
  latestCode,
  openSignInPage,
  otherThan,
  signIn,
} from "./support/sign-in"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const { system } = server.database
const company = await server.addCompany()
const rival = await server.addCompany("Rival Example Ltd")

const resolve = (lookup: object) => server.anonymous.send("POST", "/auth/invite/resolve", lookup)
const byLink = (worker: { inviteUrl: string }) => ({
  inviteToken: inviteTokenIn(worker.inviteUrl)!,
})
const deactivate = (id: string) =>
  system.update(workers).set({ deactivatedAt: new Date().toISOString() }).where(eq(workers.id, id))

async function storedText() {
  const rows = Object.values(tables).map((table) => system.select().from(table))
  return JSON.stringify(await Promise.all(rows))
}

/** A sign-in as far as the mailed code. */
async function awaitingCode(worker: { email: string }, lookup: any = { email: worker.email }) {
  const flow = await beginSignIn(server, lookup)
  const page = await openSignInPage(flow.authorizationUrl)
  const sent = await page.sendCode()
  return { ...flow, page, sent, code: await latestCode(server, worker.email) }
}

async function awaitingExchange(worker: { email: string }) {
  const flow = await awaitingCode(worker)
  const redirectUrl: string = (await flow.page.checkCode(flow.code)).body.redirectUrl
  return { ...flow, redirectUrl }
}

describe("finding an invitation", () => {
  test("an unmatched or deactivated worker gets 404, and nothing is created", async () => {
    const gone = await company.inviteWorker()
    await deactivate(gone.id)
    const before = await storedText()
    const lookups = [
      { email: "nobody@example.com" },
      { inviteToken: "unknown" },
      { email: gone.email },
    ]
    for (const lookup of [...lookups, byLink(gone)]) {
      expect(await resolve(lookup)).toMatchObject({
        status: 404,
        body: { error: { code: "no_invitation", message: WORDING.noInvitation } },
      })
    }
    expect(await storedText()).toBe(before)
    expect(await server.mailTo("nobody@example.com")).toEqual([])
  })

  test("an address as people type it signs in, in the app or on the page", async () => {
    const worker = await company.inviteWorker({ email: "pat.o'neill@example.com" })
    const variants = [
      " Pat.O’Neill@Example.com ",
      "Pat <pat.o'neill@example.com>",
      "mailto:pat.o'neill@example.com",
      "pat. o'neill@example.com.",
    ]
    for (const typed of variants) {
      const flow = await beginSignIn(server, { email: typed })
      const readCode = () => latestCode(server, worker.email)
      const redirectUrl = await completeSignIn(flow.authorizationUrl, readCode, { address: typed })
      expect((await flow.exchange(redirectUrl)).status).toBe(200)
    }
  })

  test("an invite link never reveals the address, the name or the employer", async () => {
    const worker = await company.inviteWorker({ email: "private.person@example.com" })
    const { start, page, sent } = await awaitingCode(worker, byLink(worker))
    const markup = await (await fetch(page.url)).text()
    expect(sent.body.sentTo).toBe("p•••@example.com")
    expect(JSON.stringify([start, page.url, sent.body, markup])).not.toMatch(
      /private\.person|Sam Sample|Example Builders/,
    )
  })

  test("field case: a mail scanner opens the invite link first", async () => {
    const worker = await company.inviteWorker()
    const { inviteToken } = byLink(worker)
    const landing = await (await fetch(worker.inviteUrl)).text()
    expect(landing).toContain(`href="constructionworkercheck://invite/${inviteToken}"`)
    expect(await server.mailTo(worker.email)).toHaveLength(1)

    const unknown = "x".repeat(32)
    const forStranger = await (await fetch(`${server.url}/invite/${unknown}`)).text()
    expect(forStranger.replace(unknown, inviteToken)).toBe(landing)
    const { page, code } = await awaitingCode(worker, { inviteToken })
    expect((await page.checkCode(code)).status).toBe(200)
  })
})

describe("the mailed code", () => {
  test("is the mail's only six-digit number, is stored hashed, and works once", async () => {
    const worker = await company.inviteWorker()
    const { page, code } = await awaitingCode(worker)
    const [{ subject, text }] = await server.mailTo(worker.email)
    expect(new Set(`${subject} ${text}`.match(/\d{6,}/g))).toEqual(new Set([code]))
    expect(await storedText()).not.toMatch(new RegExp(`\\b${code}\\b|${sha256Hex(code)}`))

    const accepted = await page.checkCode(` ${code.slice(0, 3)} – ${code.slice(3)} `)
    expect(accepted.body.redirectUrl).toMatch(`${APP_REDIRECT}?code=`)
    expect(accepted.headers.get("set-cookie")).toBeNull()
    expect((await page.checkCode(code)).body.error.code).toBe("code_expired")
  })

  test("survives a reload, and still works after another is asked for", async () => {
    const worker = await company.inviteWorker()
    const { page, code } = await awaitingCode(worker)
    await page.sendCode()
    expect(await server.mailTo(worker.email)).toHaveLength(2)
    await page.sendCode(true)
    expect(await server.mailTo(worker.email)).toHaveLength(3)
    expect((await page.checkCode(code)).status).toBe(200)
    const spare = await page.checkCode(await latestCode(server, worker.email))
    expect(spare.body.error.code).toBe("code_expired")
  })

  test("still works if the page closed and the worker had to start again", async () => {
    const worker = await company.inviteWorker()
    const { code } = await awaitingCode(worker)
    await awaitingCode(worker)
    const again = await awaitingCode(worker)
    const { redirectUrl } = (await again.page.checkCode(code)).body
    expect((await again.exchange(redirectUrl)).status).toBe(200)
  })

  test("stands three guesses from other devices, which cost its own device nothing", async () => {
    const worker = await company.inviteWorker()
    const { page, code } = await awaitingCode(worker)
    const { authorizationUrl } = await beginSignIn(server, { email: worker.email })
    const elsewhere = await openSignInPage(authorizationUrl)
    await Promise.all([1, 2, 3].map(() => elsewhere.checkCode(otherThan(code))))
    expect((await elsewhere.checkCode(code)).status).toBe(422)
    for (let tries = 0; tries < 4; tries++) await page.checkCode(otherThan(code))
    const answers = await Promise.all([1, 2, 3].map(() => page.checkCode(code)))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422])
  })

  test("is no use for another worker", async () => {
    const mine = await awaitingCode(await company.inviteWorker())
    const theirs = await awaitingCode(await company.inviteWorker())
    expect((await theirs.page.checkCode(mine.code)).body.error.code).toBe("wrong_code")
  })

  test("dies after five wrong tries, which a short entry is not", async () => {
    const { page, code } = await awaitingCode(await company.inviteWorker())
    expect((await page.checkCode("123")).body.error.message).toMatch("6-digit")
    const refusals = []
    for (let tries = 0; tries < 5; tries++) refusals.push(await page.checkCode(otherThan(code)))
    expect(refusals.map(({ body }) => body.error.code)).toEqual([
      ...Array(4).fill("wrong_code"),
      "code_expired",
    ])
    expect((await page.checkCode(code)).body.error.code).toBe("code_expired")
  })

  test("expires", async () => {
    const { page, code } = await awaitingCode(await company.inviteWorker())
    await system.update(mailOutbox).set({ sentAt: sql`now() - interval '901 seconds'` })
    expect((await page.checkCode(code)).body.error.code).toBe("code_expired")
  })

  test("needs an authorization request that nobody has altered", async () => {
    const { page, code } = await awaitingCode(await company.inviteWorker())
    for (const oauthQuery of [
      "",
      page.attempt.oauthQuery.replace(/\.(?=[^.]+\.[^.]+$)/, ".AAAA"),
    ]) {
      for (const path of ["/auth/code/send", "/auth/code/check"]) {
        const { body } = await server.anonymous.send("POST", path, {
          ...page.attempt,
          oauthQuery,
          code,
        })
        expect(body.error.code).toBe("sign_in_expired")
      }
    }
  })
})

describe("OAuth", () => {
  test("an outside client finds the endpoints, sends no hint, gets an ID token, and can revoke", async () => {
    const worker = await company.inviteWorker()
    const config = await oidc.discovery(
      new URL(server.url),
      "construction-worker-check",
      undefined,
      oidc.None(),
      { execute: [oidc.allowInsecureRequests, oidc.enableNonRepudiationChecks] },
    )
    const pkceCodeVerifier = oidc.randomPKCECodeVerifier()
    const url = oidc.buildAuthorizationUrl(config, {
      redirect_uri: `${server.url}/signed-in`,
      scope: "openid profile email offline_access",
      nonce: "a nonce",
      max_age: "60",
      prompt: "consent",
      code_challenge: await oidc.calculatePKCECodeChallenge(pkceCodeVerifier),
      code_challenge_method: "S256",
    })
    const readCode = () => latestCode(server, worker.email)
    const back = await completeSignIn(url.href, readCode, { address: worker.email })
    const tokens = await oidc.authorizationCodeGrant(config, new URL(back), {
      pkceCodeVerifier,
      expectedNonce: "a nonce",
      maxAge: 60,
    })
    expect(tokens.claims()).toMatchObject({ sub: worker.authSubject, nonce: "a nonce" })
    expect(tokens.scope).toBe("openid")
    expect(tokens.refresh_token).toBeUndefined()

    const api = apiClient(server.url, tokens.access_token)
    const otherDevice = await signIn(server, worker.email)
    expect((await api.get("/me")).id).toBe(worker.id)
    await oidc.tokenRevocation(config, tokens.access_token)
    expect((await api.send("GET", "/me")).status).toBe(401)
    expect((await otherDevice.get("/me")).id).toBe(worker.id)
  })

  test("only the public part of the signing key is published, or readable in the database", async () => {
    const { keys } = await server.anonymous.get("/oauth2/jwks")
    expect(keys.map(Object.keys)).toEqual([["kty", "kid", "alg", "use", "n", "e"]])
    expect(await storedText()).not.toContain(keys[0].n)
  })

  test("an authorization code gives one token, however many ask", async () => {
    const { exchange, redirectUrl } = await awaitingExchange(await company.inviteWorker())
    const answers = await Promise.all([1, 2, 3, 4].map(() => exchange(redirectUrl)))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400])
  })

  test("an authorization code lasts ten minutes", async () => {
    const { exchange, redirectUrl } = await awaitingExchange(await company.inviteWorker())
    await system.update(tables.authorizationCodes).set({ issuedAt: sql`now() - interval '11 min'` })
    expect((await exchange(redirectUrl)).body.error).toBe("invalid_grant")
  })

  test("a replayed code revokes its own token alone, and only with the verifier", async () => {
    const worker = await company.inviteWorker()
    const otherDevice = await signIn(server, worker.email)
    const { exchange, revoke, redirectUrl } = await awaitingExchange(worker)
    const token = (await exchange(redirectUrl)).body.access_token
    const status = async () => (await apiClient(server.url, token).send("GET", "/me")).status

    await exchange(redirectUrl, { code_verifier: "v".repeat(43) })
    expect(await status()).toBe(200)
    expect((await exchange(redirectUrl)).body.error).toBe("invalid_grant")
    expect(await status()).toBe(401)
    expect((await otherDevice.get("/me")).id).toBe(worker.id)
    for (const _repeat of [1, 2])
      expect(await revoke(token)).toMatchObject({ status: 200, body: {} })
  })

  test.each([
    { code_verifier: "v".repeat(43) },
    { code_verifier: "" },
    { redirect_uri: "https://elsewhere.example/signed-in" },
    { client_id: "another-client" },
    { grant_type: "client_credentials" },
  ])("an exchange with %o is refused", async (fields) => {
    const { exchange, redirectUrl } = await awaitingExchange(await company.inviteWorker())
    const { status, body } = await exchange(redirectUrl, fields)
    expect([400, 401]).toContain(status)
    expect(body).toEqual({ error: expect.any(String), error_description: expect.any(String) })
  })

  test.each([
    { redirect_uri: "https://elsewhere.example/signed-in" },
    { redirect_uri: "http://127.0.0.1:9/signed-in" },
    { redirect_uri: `${APP_REDIRECT}/more` },
    { redirect_uri: "" },
    { client_id: "another-client" },
  ])("a request with %o leads nowhere", async (params) => {
    const { email } = await company.inviteWorker()
    const { authorizationUrl } = await beginSignIn(server, { email }, { params })
    const answer = await fetch(authorizationUrl, { redirect: "manual" })
    expect([answer.status, answer.headers.get("location")]).toEqual([400, null])
  })

  test("PKCE is required", async () => {
    const { email } = await company.inviteWorker()
    const params = { code_challenge: "" }
    const { authorizationUrl } = await beginSignIn(server, { email }, { params })
    const answer = await fetch(authorizationUrl, { redirect: "manual" })
    expect(answer.headers.get("location")).toMatch(`${APP_REDIRECT}?error=invalid_request`)
  })

  test("a worker deactivated halfway gets no token", async () => {
    const worker = await company.inviteWorker()
    const { exchange, redirectUrl } = await awaitingExchange(worker)
    await deactivate(worker.id)
    expect((await exchange(redirectUrl)).body.error).toBe("invalid_grant")
  })

  test("a token lapses after 30 idle days, and using it starts the count again", async () => {
    const worker = await company.inviteWorker()
    const api = await signIn(server, worker.email)
    const own = eq(workerTokens.workerId, worker.id)
    const statusAfterIdle = async (days: number) => {
      const lastUsedAt = sql`last_used_at - make_interval(days => ${days})`
      await system.update(workerTokens).set({ lastUsedAt }).where(own)
      return (await api.send("GET", "/me")).status
    }
    expect(await statusAfterIdle(29)).toBe(200)
    expect(await statusAfterIdle(29)).toBe(200)
    expect(await statusAfterIdle(31)).toBe(401)
    await sweepSignIn(system)
    expect(await system.select().from(workerTokens).where(own)).toEqual([])
  })

  test("abandoned sign-ins are swept, and live ones are not", async () => {
    const [abandoned, live] = [await company.inviteWorker(), await company.inviteWorker()]
    await awaitingExchange(abandoned)
    await system.update(tables.authorizationCodes).set({ issuedAt: sql`now() - interval '25 h'` })
    await system.update(mailOutbox).set({ sentAt: sql`now() - interval '16 min'` })
    const { page, code } = await awaitingCode(live)
    await sweepSignIn(system)
    expect(await storedText()).not.toContain(abandoned.id)
    expect(await system.$count(tables.mailedCodes)).toBe(1)
    expect((await page.checkCode(code)).status).toBe(200)
  })
})

describe("one address, two employers", () => {
  async function invitedTwice() {
    const first = await company.inviteWorker()
    return { first, second: await rival.inviteWorker({ email: first.email }), email: first.email }
  }

  test("the worker picks after the code, and each token is one Worker", async () => {
    const { first, second, email } = await invitedTwice()
    const atRival = await (await signIn(server, email, { employer: rival.name })).get("/me")
    const atFirst = await (await signIn(server, email, { employer: company.name })).get("/me")
    expect([atFirst.id, atRival.id]).toEqual([first.id, second.id])
    expect(atFirst.authSubject).not.toBe(atRival.authSubject)
  })

  test("nothing shows before the code is right, and only an inviter can be picked", async () => {
    const { first } = await invitedTwice()
    const { page, code, start, sent } = await awaitingCode(first)
    const wrong = await page.checkCode(otherThan(code))
    expect(JSON.stringify([start, sent.body, wrong.body])).not.toMatch(/Ltd|choice/)

    const { choice } = (await page.checkCode(code)).body
    expect(choice.employers).toEqual([
      { companyId: company.id, employerName: company.name },
      { companyId: rival.id, employerName: rival.name },
    ])
    const stranger = await server.addCompany()
    expect((await page.chooseEmployer(choice.ticket, stranger.id)).status).toBe(404)
    expect((await page.chooseEmployer("madeup", rival.id)).status).toBe(422)
  })

  test("a change of address ends a sign-in, and opens no other employer's worker", async () => {
    const { first } = await invitedTwice()
    const { page, code, exchange } = await awaitingCode(first)
    const { choice, redirectUrl } = (await page.checkCode(code)).body
    const { email } = await rival.inviteWorker()
    await system.update(workers).set({ email }).where(eq(workers.id, first.id))
    expect((await page.chooseEmployer(choice.ticket, rival.id)).status).toBe(422)
    expect((await exchange(redirectUrl)).body.error).toBe("invalid_grant")
  })

  test("an invite link picks its employer and offers no other", async () => {
    const { second } = await invitedTwice()
    const { page, code, exchange } = await awaitingCode(second, byLink(second))
    const { body } = await page.checkCode(code)
    expect(Object.keys(body)).toEqual(["redirectUrl"])
    const api = apiClient(server.url, (await exchange(body.redirectUrl)).body.access_token)
    expect((await api.get("/me")).id).toBe(second.id)
  })

  test("erasing one mid-sign-in leaves nothing of it, and the other still signs in", async () => {
    const empty = await storedText()
    const { first, second, email } = await invitedTwice()
    await awaitingExchange(first)
    await awaitingCode(first, byLink(first))
    await awaitingCode(first)
    expect(await storedText()).toContain(first.id)
    expect(await storedText()).not.toContain(email)

    await system.delete(workers).where(eq(workers.id, first.id))
    expect(await storedText()).toBe(empty)
    expect((await (await signIn(server, email)).get("/me")).id).toBe(second.id)
  })
})
