import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { brotliCompressSync } from "node:zlib"
import { afterAll, expect, test } from "vitest"
import { phoneAppSettings } from "../src/phone-app/settings"
import { startTestServer } from "./support/test-server"

const FINGERPRINT = Array(32).fill("AB").join(":")
const SCRIPT = "_expo/static/js/web/index-abc.js"
const BUILD = {
  "index.html": "<head></head>",
  "service-worker.js": "revision-%FEATURES%",
  [SCRIPT]: "plain",
  [`${SCRIPT}.br`]: brotliCompressSync("packed ahead"),
  "vendor/reader.wasm": "reader",
}

const webBuild = mkdtempSync(join(tmpdir(), "cwc-web-build-"))
for (const [name, content] of Object.entries(BUILD)) {
  mkdirSync(dirname(join(webBuild, name)), { recursive: true })
  writeFileSync(join(webBuild, name), content)
}
const settings = phoneAppSettings.parse({
  APP_ID: "com.example.checkin",
  APPLE_TEAM_ID: " abcde12345 ",
  ANDROID_CERT_SHA256: `SHA256: ${FINGERPRINT}, ${"cd".repeat(32)}`,
  ANDROID_STORE_URL: 'https://store.example.com/?id=app&from="mail"',
})
const server = await startTestServer({ phoneApp: { settings, webBuild } })
afterAll(async () => {
  await server.stop()
  rmSync(webBuild, { recursive: true })
})
const get = (path: string, headers = {}) => fetch(`${server.url}/${path}`, { headers })

test("both systems are told which app may open the server's links", async () => {
  const [android] = await server.anonymous.get("/.well-known/assetlinks.json")
  expect(android).toEqual({
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: "com.example.checkin",
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT.replaceAll("AB", "CD")],
    },
  })
  const ios = await get(".well-known/apple-app-site-association")
  expect(ios.headers.get("content-type")).toMatch(/^application\/json/)
  expect((await ios.json()).applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.com.example.checkin"],
      components: [{ "/": "/gate" }, { "/": "/invite/*" }],
    },
  ])
})

test("an invitation offers the app, the stores that are set, and the browser", async () => {
  const token = "t".repeat(32)
  const page = await (await get(`invite/${token}`)).text()
  expect(Array.from(page.matchAll(/<a [^>]*href="([^"]*)"/g), ([, href]) => href)).toEqual([
    `constructionworkercheck://invite/${token}`,
    "https://store.example.com/?id=app&amp;from=&quot;mail&quot;",
    `/#/invite/${token}`,
  ])
})

test("scripts come compressed and last a year, and nothing unversioned is kept unasked", async () => {
  const script = await get(SCRIPT, { "accept-encoding": "br" })
  expect(await script.text()).toBe("packed ahead")
  expect(script.headers.get("cache-control")).toBe("public, max-age=31536000, immutable")
  expect(script.headers.get("vary")).toBe("accept-encoding")
  expect(await (await get(SCRIPT, { "accept-encoding": "gzip" })).text()).toBe("plain")
  expect((await get("vendor/reader.wasm")).headers.get("cache-control")).toBe("no-cache")

  const page = await get("gate")
  expect(page.headers.get("cache-control")).toBe("no-store")
  expect(page.headers.get("content-security-policy")).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  )
  expect(await page.text()).toContain('content="store-links"')
  expect(await (await get("service-worker.js")).text()).toBe("revision-store-links")
})

test.each([
  ["WEB_APP", { WEB_APP: "sometimes" }],
  ["IOS_STORE_URL", { IOS_STORE_URL: "javascript:alert(1)" }],
  ["APP_ID", { APPLE_TEAM_ID: "ABCDE12345" }],
  ["APPLE_TEAM_ID", { APP_ID: "com.example.checkin", APPLE_TEAM_ID: "Example Ltd" }],
  ["ANDROID_CERT_SHA256", { APP_ID: "com.example.checkin", ANDROID_CERT_SHA256: "AB:".repeat(20) }],
])("a wrong or missing %s is named", (name, given) => {
  expect(phoneAppSettings.safeParse(given).error?.issues).toMatchObject([{ path: [name] }])
})
