import { createHash } from "node:crypto"
import { beforeEach, describe, expect, jest, test } from "@jest/globals"
import { waitFor } from "@testing-library/react-native"
import { phone } from "../doubles/phone"
import { localServer } from "./local-server"

const signIn = () => require("@/services/device/sign-in-browser")

const server = localServer(({ request, body }, response) => {
  const form = new URLSearchParams(String(body))
  if (request.url === "/revoke")
    return response.writeHead(form.get("token") === "busy" ? 503 : 200).end()
  const challenge = createHash("sha256").update(form.get("code_verifier")!).digest("base64url")
  const valid = form.get("code") === challenge
  response.writeHead(valid ? 200 : 400, { "content-type": "application/json" })
  response.end(JSON.stringify(valid ? { access_token: "token" } : { error: "invalid_grant" }))
})

const start = () => ({
  issuer: server.url,
  authorizationEndpoint: `${server.url}/authorize`,
  tokenEndpoint: `${server.url}/token`,
  revocationEndpoint: `${server.url}/revoke`,
  clientId: "app",
  scopes: ["openid"],
  authorizationParams: { login_hint: "ann@example.com" },
})

/** The code is the PKCE challenge, so the server above accepts only the matching verifier. */
function redirectFor(url: string) {
  const asked = new URL(url).searchParams
  return `${asked.get("redirect_uri")}?code=${asked.get("code_challenge")}&state=${asked.get("state")}`
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = `${server.url}/`
  phone.browser = async (url) => redirectFor(url)
})

describe("sign-in", () => {
  test("exchanges the code once, however often the redirect arrives", async () => {
    const redirect = await signIn().beginSignIn(start())
    expect(redirect).toMatch(/^constructionworkercheck:\/\/signed-in\?/)
    expect(phone.browserVisits).toEqual([
      { url: expect.stringContaining("login_hint=ann%40example.com"), ephemeral: true },
    ])
    expect(await Promise.all([redirect, redirect].map(signIn().finishSignIn))).toEqual([
      { token: "token", revocationEndpoint: `${server.url}/revoke`, clientId: "app" },
      null,
    ])
    await phone.kill()
    expect(await signIn().finishSignIn(redirect)).toBeNull()
    expect(server.received).toHaveLength(1)
  })

  test("finishes after a dismissal and a cold start", async () => {
    phone.browser = async () => null
    expect(await signIn().beginSignIn(start())).toBeNull()
    await phone.kill()
    const late = redirectFor(phone.browserVisits[0]!.url)
    expect(await signIn().finishSignIn(late)).toMatchObject({ token: "token" })
  })

  test("other links and a wrong state are ignored, and don't spoil the real redirect", async () => {
    const redirect: string = await signIn().beginSignIn(start())
    const others = ["", "not a url", redirect.replace("signed-in", "signed-in-x"), `${redirect}0`]
    for (const url of others) expect(await signIn().finishSignIn(url)).toBeNull()
    expect(server.received).toEqual([])
    expect(await signIn().finishSignIn(redirect)).toMatchObject({ token: "token" })
  })

  test.each([
    ["a refused code", "code=x"],
    ["a refusal on the page", "error="],
  ])("%s asks the worker to try again", async (_name, replacement) => {
    const redirect: string = await signIn().beginSignIn(start())
    await expect(signIn().finishSignIn(redirect.replace("code=", replacement))).rejects.toThrow(
      "Sign-in didn't finish. Please try again.",
    )
  })

  test("no signal is named as the cause", async () => {
    const redirect = await signIn().beginSignIn(start())
    await phone.setAirplaneMode(true)
    await expect(signIn().finishSignIn(redirect)).rejects.toThrow(/Check your signal/)
  })

  test.each(["authorizationEndpoint", "tokenEndpoint", "revocationEndpoint"])(
    "refuses a %s on another origin before opening anything",
    async (endpoint) => {
      const elsewhere = { ...start(), [endpoint]: `${server.url}@example.com/x` }
      await expect(signIn().beginSignIn(elsewhere)).rejects.toThrow(/led away/)
      expect(phone.browserVisits).toEqual([])
    },
  )

  test("revoking accepts an empty reply, and rejects when it should be tried again", async () => {
    const revoke = (token: string) => signIn().revokeToken({ ...start(), token })
    await revoke("token")
    expect(String(server.received[0]?.body)).toMatch(/^token=token&.*client_id=app$/)
    await expect(revoke("busy")).rejects.toThrow()
    await phone.setAirplaneMode(true)
    await expect(revoke("token")).rejects.toThrow()
  })
})

test("a release build refuses to start with a plain http server", () => {
  const release = jest.replaceProperty(globalThis as any, "__DEV__", false)
  expect(() => require("@/services/device/server-address")).toThrow(/https/)
  release.restore()
})

test("the launch link is delivered once, and later links as they come", async () => {
  phone.entry = () => {}
  await phone.openLink("constructionworkercheck://invite/first")
  const { onLink } = require("@/services/device/links")
  const heard: string[] = []
  const hear = (url: string) => heard.push(url.replace(/.*\//, ""))
  onLink(hear)()
  const stop = onLink(hear)
  await waitFor(() => expect(heard).toEqual(["first"]))
  stop()
  onLink(hear)
  await phone.openLink("constructionworkercheck://invite/second")
  expect(heard).toEqual(["first", "second"])
})

test("network changes are heard until unsubscribed", async () => {
  const heard: boolean[] = []
  const stop = require("@/services/device/network").onNetworkChange((on: boolean) => heard.push(on))
  await phone.setAirplaneMode(true)
  await phone.setAirplaneMode(false)
  stop()
  await phone.setAirplaneMode(true)
  expect(heard).toEqual([false, true])
})
