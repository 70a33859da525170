import { inviteTokenIn } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { rateLimitCounts } from "../src/db/schema/sign-in"
import { LIMITS } from "../src/rate-limits/limits"
import { networkOf } from "../src/rate-limits/network"
import { sha256Hex } from "../src/secrets"
import { sweepSignIn } from "../src/sign-in/sweep"
import {
  beginSignIn,
  completeSignIn,
  latestCode,
  openSignInPage,
  otherThan,
  signIn,
} from "./support/sign-in"
import { startTestServer } from "./support/test-server"

const server = await startTestServer({ rateLimits: true, trustProxy: "loopback" })
afterAll(server.stop)
const { system } = server.database
const company = await server.addCompany()

let networks = 0
/** What the proxy would say of a caller somewhere new. */
const newNetwork = () => ({ headers: { "x-forwarded-for": `192.0.2.${++networks}` } })
const resolve = (email: string, { headers }: { headers: Record<string, string> }) =>
  server.anonymous.send("POST", "/auth/invite/resolve", { email }, headers)

async function openPage(email: string, network = newNetwork()) {
  return openSignInPage((await beginSignIn(server, { email }, network)).authorizationUrl, network)
}

/** Sends them all at once, and counts those that were not refused for being too many. */
async function countLetThrough(times: number, send: () => Promise<{ status: number }>) {
  const answers = await Promise.all(Array.from({ length: times }, send))
  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  return answers.filter(({ status }) => status !== 429).length
}

test("a network that keeps missing is refused for matches too, until its time is up", async () => {
  const { email } = await company.inviteWorker()
  const network = newNetwork()
  const { tries, minutes } = LIMITS.missesByNetwork
  expect(await countLetThrough(tries + 5, () => resolve("nobody@example.com", network))).toBe(tries)

  const { status, body, headers } = await resolve(email, network)
  expect([status, body.error.code]).toEqual([429, "rate_limited"])
  expect(body.error.message).toMatch(/^Too many tries\. Try again in \d+ minutes\.$/)
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0)
  expect(Number(headers.get("retry-after"))).toBeLessThanOrEqual(minutes * 60)
  expect((await resolve(email, newNetwork())).status).toBe(200)

  await system.update(rateLimitCounts).set({ resetsAt: sql`now() - interval '1 second'` })
  expect((await resolve(email, network)).status).toBe(200)
})

test("an invite link works on a network that has used up its look-ups", async () => {
  const { email, inviteUrl } = await company.inviteWorker()
  const router = newNetwork()
  await countLetThrough(LIMITS.missesByNetwork.tries, () => resolve("nobody@example.com", router))
  expect((await resolve(email, router)).status).toBe(429)

  const flow = await beginSignIn(server, { inviteToken: inviteTokenIn(inviteUrl)! }, router)
  const readCode = () => latestCode(server, email)
  const redirectUrl = await completeSignIn(flow.authorizationUrl, readCode, router)
  expect((await flow.exchange(redirectUrl)).status).toBe(200)
})

test("a stranger runs out of mails and guesses, and the worker's code still works", async () => {
  const { email } = await company.inviteWorker()
  const own = await openPage(email)
  await own.sendCode()
  const code = await latestCode(server, email)

  const stranger = await openPage(email)
  expect(await countLetThrough(40, () => stranger.sendCode(true))).toBe(5)
  expect(await server.mailTo(email)).toHaveLength(7)
  expect(await countLetThrough(70, () => stranger.checkCode(otherThan(code)))).toBe(10)

  expect((await own.checkCode(code)).status).toBe(200)
  expect((await (await signIn(server, email, newNetwork())).get("/me")).email).toBe(email)
})

test("reloading the page uses up no mails", async () => {
  const page = await openPage((await company.inviteWorker()).email)
  await page.sendCode()
  expect(await countLetThrough(20, () => page.sendCode())).toBe(20)
})

test("many networks together are capped too, and the invite link still gets in", async () => {
  const { email, inviteUrl } = await company.inviteWorker()
  let mails = 0
  let guesses = 0
  for (let network = 0; network < 8; network++) {
    const page = await openPage(email)
    guesses += await countLetThrough(10, () => page.checkCode("000000"))
    mails += await countLetThrough(5, () => page.sendCode(true))
  }
  expect([mails, guesses]).toEqual([LIMITS.mailsByAccount.tries, LIMITS.guessesByAccount.tries])

  const flow = await beginSignIn(server, { inviteToken: inviteTokenIn(inviteUrl)! })
  const redirectUrl = await completeSignIn(flow.authorizationUrl, () => latestCode(server, email))
  expect((await flow.exchange(redirectUrl)).status).toBe(200)
})

test("counts name nobody, and are swept once stale", async () => {
  await system.update(rateLimitCounts).set({ resetsAt: sql`now() - interval '1 second'` })
  const { email } = await company.inviteWorker()
  await resolve(email, newNetwork())
  await sweepSignIn(system)
  const keys = (await system.select().from(rateLimitCounts)).map(({ keyHash }) => keyHash)
  expect(keys).toEqual(Array(2).fill(expect.stringMatching(/^[0-9a-f]{64}$/)))
  expect(keys).not.toContain(sha256Hex(email))
})

test.each([
  ["2001:db8:0:7::1", "2001:0DB8:0000:0007:aaaa:bbbb:cccc:dddd", true],
  ["2001:db8::1", "2001:db8:0:0:5::", true],
  ["2001:db8:0:7::1", "2001:db8:0:8::1", false],
  ["::ffff:192.0.2.1", "192.0.2.1", true],
  ["192.0.2.1:50123", "192.0.2.1", true],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2", false],
])("%s and %s count as one network: %s", (one, other, same) => {
  expect(networkOf(one) === networkOf(other)).toBe(same)
})
