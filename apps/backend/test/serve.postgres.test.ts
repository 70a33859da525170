import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { request } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { build } from "esbuild"
import * as oidc from "openid-client"
import { afterAll, expect, inject, onTestFinished, test, vi } from "vitest"
import { apiClient, form, OPERATOR_KEY } from "./support/api"
import { checkInBody, sha256Of } from "./support/check-in"
import { runDocumented } from "./support/deployment-page"
import { samplePdf, signaturePng } from "./support/sample-files"
import { APP_REDIRECT, beginSignIn, latestCode, openSignInPage } from "./support/sign-in"
import { SMTP_LOGIN, startSmtpServer } from "./support/smtp"
import { spawnServer } from "./support/stand-in-process"
import { createDatabase, runSql, startTempPostgres } from "./support/temp-postgres"

// These tests are one story, in order: each builds on the records of those before it.

const PUBLIC_URL = "https://checkin.example.com"
const EMAIL = "sam@example.com"
const CALLER = "198.51.100.7"

const folder = mkdtempSync(join(tmpdir(), "cwc-serve-"))
const smtp = await startSmtpServer()
const database = await createDatabase(inject("superuserUrl"))
const settings = {
  DATABASE_URL: database.url,
  PUBLIC_URL,
  SMTP_URL: smtp.url,
  AUTH_SECRET: "auth-secret-for-tests-only-0123456789",
  RATE_LIMITS: "off",
}
const [one, two] = await Promise.all([1, 2].map(() => spawnServer("serve", settings)))
afterAll(async () => {
  await Promise.all([one.stop(), two.stop()])
  await smtp.stop()
  rmSync(folder, { recursive: true })
})

const viaProxy = (caller = CALLER) => ({ headers: { "x-forwarded-for": caller } })
const held = { adminKey: "", token: "", code: "", qrToken: "", signatureUrl: "" }
const signature = await signaturePng()

test("the docs' commands make a company, a worker, a site, a poster, a RAMS and hours", async () => {
  writeFileSync(join(folder, "rams.pdf"), await samplePdf())
  const blocks = ["First company", "Give the site a RAMS", "Log hours", "Save the site record"]
  const output = await runDocumented(blocks, folder, { PUBLIC_URL: one.url, OPERATOR_KEY })
  held.adminKey = /Admin key: (\S+)/.exec(output)![1]
  expect(output).toMatch(/mailed: true\n.*\/roll-call#.*Working at height.*awaiting/s)
  expect(readFileSync(join(folder, "site-record.csv"), "utf8")).toContain("Worker")
  expect(readFileSync(join(folder, "poster.html"), "utf8")).toContain("Example Wharf")
  expect(await smtp.mailTo(EMAIL)).toMatchObject([
    {
      from: '"Construction Worker Check" <no-reply@checkin.example.com>',
      text: expect.stringContaining(`${PUBLIC_URL}/invite/`),
    },
  ])
})

test("an outside client signs in, each step on the other server", async () => {
  let turn = 0
  const behindProxy = (url: string) => url.replace(PUBLIC_URL, [one, two][turn++ % 2].url)
  const config = await oidc.discovery(
    new URL(PUBLIC_URL),
    "construction-worker-check",
    undefined,
    oidc.None(),
    {
      execute: [oidc.enableNonRepudiationChecks],
      [oidc.customFetch]: (url, init) => fetch(behindProxy(url), init),
    },
  )
  const checks = { pkceCodeVerifier: oidc.randomPKCECodeVerifier(), expectedState: "a state" }
  const url = oidc.buildAuthorizationUrl(config, {
    redirect_uri: APP_REDIRECT,
    scope: "openid",
    state: checks.expectedState,
    login_hint: EMAIL,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
    code_challenge_method: "S256",
  })
  const { attempt } = await openSignInPage(behindProxy(url.href), viaProxy())
  const post = (path: string, body: object) =>
    apiClient(behindProxy(PUBLIC_URL)).post(path, body, { origin: PUBLIC_URL })
  await post("/auth/code/send", attempt)
  held.code = await latestCode(smtp, EMAIL)
  const { redirectUrl } = await post("/auth/code/check", { ...attempt, code: held.code })
  held.token = (
    await oidc.authorizationCodeGrant(config, new URL(redirectUrl), checks)
  ).access_token

  for (const { url: origin } of [one, two]) {
    expect((await apiClient(origin, held.token).get("/me")).email).toBe(EMAIL)
  }
})

test("a check-in spread over both servers is stored once", async () => {
  const [first, second] = [one, two].map(({ url }) => apiClient(url, held.token))
  const admin = apiClient(two.url, held.adminKey)
  const [site] = (await admin.get("/admin/sites")).items
  held.qrToken = site.qrToken
  const body = checkInBody(site, { declaration: { signatureSha256: sha256Of(signature) } })
  const [attendance, repeat] = await Promise.all(
    [first, second].map((api) => api.post("/attendance", body)),
  )
  expect(repeat.id).toBe(attendance.id)

  const upload = form({ clientId: randomUUID(), purpose: "signature" }, signature)
  held.signatureUrl = (await second.post("/uploads", upload)).url
  await first.post("/declarations", {
    clientId: randomUUID(),
    attendanceId: attendance.id,
    signatureUrl: held.signatureUrl,
    signedAt: attendance.checkInAt,
  })
  expect((await second.get("/attendance")).items).toMatchObject([
    { state: "on_site", reviewFlags: [] },
  ])
  expect((await admin.get(`/admin/sites/${site.id}/roll-call`)).onSite).toMatchObject([
    { fullName: "Sam Sample" },
  ])
})

test("demo and stand-in routes are 404, and their code is never imported", async () => {
  const requests = ["GET /demo", "GET /stand-in/mail", "POST /stand-in/tokens"]
  for (const [method, path] of [...requests, "PUT /stand-in/faults"].map((r) => r.split(" "))) {
    expect((await one.anonymous.send(method, path)).status).toBe(404)
  }
  const { metafile } = await build({
    entryPoints: [fileURLToPath(new URL("../src/modes/serve.ts", import.meta.url))],
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    metafile: true,
    write: false,
  })
  const imported = Object.keys(metafile.inputs).join(" ")
  expect(imported).toContain("smtp-mailer")
  expect(imported).not.toMatch(/demo|stand-in|memory-mailer|embedded/)
})

test("limits hold across servers, for the caller that the proxy names, with RATE_LIMITS off", async () => {
  const lookUp = async (server: typeof one, caller: string) => {
    const { headers } = viaProxy(caller)
    return (await server.anonymous.send("POST", "/auth/invite/resolve", { email: EMAIL }, headers))
      .status
  }
  for (let tries = 0; tries < 30; tries++) {
    // The caller can write the start of the header; only the proxy's last entry counts.
    expect(await lookUp([one, two][tries % 2], `192.0.2.${tries}, 203.0.113.1`)).toBe(200)
  }
  expect(await lookUp(one, "203.0.113.1")).toBe(429)
  expect(await lookUp(one, "203.0.113.2")).toBe(200)
})

test("a dump restored onto a new cluster serves the same records and files", async () => {
  const cluster = await startTempPostgres()
  onTestFinished(cluster.stop)
  const { url: DATABASE_URL } = await createDatabase(cluster.superuserUrl)
  await runDocumented("Back up", folder, { DATABASE_URL: database.url })
  await expect(runDocumented("Restore", folder, { DATABASE_URL })).rejects.toThrow(/role "cwc_/)
  await runDocumented("Create the roles", folder, { DATABASE_URL })
  await runDocumented("Restore", folder, { DATABASE_URL })

  const restored = await spawnServer("serve", { ...settings, DATABASE_URL })
  onTestFinished(() => restored.stop())
  const readAll = ({ url }: typeof one) =>
    Promise.all([
      ...[held.signatureUrl, "/me", "/sites", "/attendance", "/declarations"].map((path) =>
        apiClient(url, held.token).get(path),
      ),
      apiClient(url, held.adminKey).get("/admin/sites"),
    ])
  const records = await readAll(restored)
  expect(records).toEqual(await readAll(one))
  expect(records[0].subarray(1, 4).toString()).toBe("PNG")

  const { admin } = await restored.addCompany("Rival Example Ltd")
  expect((await admin.send("GET", held.signatureUrl)).status).toBe(404)
}, 180_000)

test("redirect URIs follow a change of public address", async () => {
  const moved = await spawnServer("serve", { ...settings, PUBLIC_URL: "https://new.example.com" })
  onTestFinished(() => moved.stop())
  const statusFor = async (origin: string) => {
    const params = { redirect_uri: `${origin}/signed-in` }
    const { authorizationUrl } = await beginSignIn(moved, { email: EMAIL }, { params })
    return (await fetch(authorizationUrl, { redirect: "manual" })).status
  }
  expect([await statusFor("https://new.example.com"), await statusFor(PUBLIC_URL)]).toEqual([
    302, 400,
  ])
})

test("a failed mail is reported to the worker, and a reload then sends one", async () => {
  const flow = await beginSignIn(one, { email: EMAIL }, viaProxy())
  const page = await openSignInPage(flow.authorizationUrl, viaProxy())
  smtp.state.refusing = true
  expect(await page.sendCode()).toMatchObject({
    status: 503,
    body: { error: { code: "mail_failed" } },
  })
  smtp.state.refusing = false
  await page.sendCode()
  expect((await page.checkCode(await latestCode(smtp, EMAIL))).status).toBe(200)
})

test("logs name nobody, even when the mail server or the database fails", async () => {
  const inviteUrl = /https:\S+/.exec((await smtp.mailTo(EMAIL)).at(-1)!.text)![0]
  await fetch(inviteUrl.replace(PUBLIC_URL, one.url))
  const flow = await beginSignIn(one, { email: EMAIL }, viaProxy())
  const page = await openSignInPage(flow.authorizationUrl, viaProxy())
  await page.sendCode()
  const code = await latestCode(smtp, EMAIL)

  // PostgreSQL's complaint about a constraint quotes the whole row.
  for (const table of ["workers", "authorization_codes"]) {
    await runSql(database.url, `alter table ${table} add constraint fails check (false) not valid`)
  }
  const newcomer = { fullName: "Łukasz Żółć", email: "lukasz@example.com", trade: "Roofer" }
  const admin = apiClient(one.url, held.adminKey)
  expect((await admin.send("POST", "/admin/workers", newcomer)).status).toBe(500)
  expect((await page.checkCode(code)).status).toBe(500)

  await vi.waitFor(() => expect(one.output()).toMatch(/"\/auth\/code\/check","status":500/))
  const logs = one.output() + two.output()
  expect(logs).toContain("mail not sent")
  expect(logs).toContain('"code":"23514"')
  const inviteToken = inviteUrl.split("/").at(-1)!
  const { adminKey, token, qrToken } = held
  const secrets = [adminKey, token, qrToken, inviteToken, OPERATOR_KEY, settings.AUTH_SECRET]
  const personal = ["@example.com", "Sam Sample", "Łukasz", "53.8", "-1.55", CALLER]
  for (const text of [...secrets, ...personal, SMTP_LOGIN.password]) {
    expect(logs).not.toContain(text)
  }
  expect(logs.replace(/"pid":\d+/g, "")).not.toMatch(new RegExp(`\\b(${code}|${held.code})\\b`))
})

test("a mail login that fails is explained at the start, and stops nothing else", async () => {
  const SMTP_URL = Object.assign(new URL(smtp.url), { password: "mistyped" }).href
  const server = await spawnServer("serve", { ...settings, SMTP_URL })
  onTestFinished(() => server.stop())
  await vi.waitFor(
    () => expect(server.output()).toMatch(/SMTP_URL didn't work.*Wrong login/),
    10_000,
  )
  expect(server.output()).not.toContain("mistyped")
  expect((await server.anonymous.send("GET", "/health")).status).toBe(200)
})

test("SIGTERM lets a request in hand finish, even if it comes twice", async () => {
  const slow = request(`${two.url}/auth/invite/resolve`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  })
  await once(slow, "continue")
  const stopped = two.stop()
  await vi.waitFor(() => expect(fetch(`${two.url}/health`)).rejects.toThrow(), 10_000)
  process.kill(two.pid!)
  const [answer] = await once(slow.end(JSON.stringify({ email: EMAIL })), "response")
  expect(answer.resume().statusCode).toBe(200)
  await stopped
})

test("it won't start without its settings or its database, and says why", async () => {
  const unset = { DATABASE_URL: "", SMTP_URL: "", AUTH_SECRET: "", OPERATOR_KEY: "short" }
  await expect(spawnServer("serve", { ...unset, PUBLIC_URL: one.url })).rejects.toThrow(
    /DATABASE_URL must.*\n.*PUBLIC_URL must.*\n.*SMTP_URL must.*\n.*OPERATOR_KEY must.*\n.*AUTH_SECRET must/,
  )
  await expect(
    spawnServer("serve", { ...settings, DATABASE_URL: `${database.url}_typo` }),
  ).rejects.toThrow(/DATABASE_URL didn't work: database ".*_typo" does not exist/)
})
