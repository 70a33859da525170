import { afterAll, expect, test } from "vitest"
import { beginSignIn, latestCode, openSignInPage, otherThan } from "./support/sign-in"
import { startTestServer } from "./support/test-server"

const server = await startTestServer({ rateLimits: true })
afterAll(server.stop)
const company = await server.addCompany()

test("200 workers behind one router all sign in, typos and second codes included", async () => {
  const crew = []
  while (crew.length < 200) crew.push(await company.inviteWorker())
  const signInClumsily = async ({ email }: { email: string }) => {
    expect(
      (await server.anonymous.send("POST", "/auth/invite/resolve", { email: `x${email}` })).status,
    ).toBe(404)
    const flow = await beginSignIn(server, { email })
    const page = await openSignInPage(flow.authorizationUrl)
    await page.sendCode()
    expect((await page.sendCode(true)).status).toBe(200)
    const code = await latestCode(server, email)
    expect((await page.checkCode(otherThan(code))).status).toBe(422)
    return (await flow.exchange((await page.checkCode(code)).body.redirectUrl)).status
  }
  const statuses = await Promise.all(crew.map(signInClumsily))
  expect(statuses).toEqual(Array(200).fill(200))
}, 240_000)
