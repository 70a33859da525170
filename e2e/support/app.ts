import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { test as base, chromium, expect, type Page } from "@playwright/test"
import QRCode from "qrcode"
import sharp from "sharp"
import { SITE_CENTRE } from "../../apps/backend/test/support/api"
import { latestCode } from "../../apps/backend/test/support/sign-in"
import { spawnStandIn } from "../../apps/backend/test/support/stand-in-process"
import { BROWSER_OPTIONS, PHONE } from "./chromium"
import { noteLocale, say } from "./words"

export { expect }

export type Server = Awaited<ReturnType<typeof spawnStandIn>>

/** A camera frame of a poster holding `text`, or of a bare wall. */
async function cameraFrame(text: string | null): Promise<Buffer> {
  const poster =
    text === null
      ? []
      : [{ input: await QRCode.toBuffer(text, { width: text.length > 200 ? 700 : 300 }) }]
  const wall = sharp({ create: { width: 1280, height: 720, channels: 3, background: "#6b7069" } })
  return wall.composite(poster).jpeg({ quality: 92 }).toBuffer()
}

/** A phone-sized Chromium whose camera is a file, at the sample site. A `profile` folder outlives it. */
export async function openPhone(
  serverUrl: string,
  contextOptions = {},
  { profile = "", args = [] as string[] } = {},
) {
  const folder = await mkdtemp(join(tmpdir(), "cwc-camera-"))
  const cameraFile = join(folder, "camera.mjpeg")
  // Chromium reads the file each time the camera starts.
  const pointCameraAt = async (text: string | null) =>
    writeFile(cameraFile, await cameraFrame(text))
  await pointCameraAt(null)
  const camera = [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ]
  const launch = { ...BROWSER_OPTIONS, args: [...BROWSER_OPTIONS.args, ...camera, ...args] }
  const options = {
    ...PHONE,
    baseURL: serverUrl,
    permissions: ["camera", "geolocation"],
    geolocation: { latitude: SITE_CENTRE.lat, longitude: SITE_CENTRE.lng, accuracy: 8 },
    ...contextOptions,
  }
  const browser = profile ? null : await chromium.launch(launch)
  const context = await (browser?.newContext(options) ??
    chromium.launchPersistentContext(profile, { ...launch, ...options }))
  context.setDefaultTimeout(30_000)
  noteLocale(context, options.locale)
  const page = await context.newPage()
  const faults: string[] = []
  page.on("pageerror", (error) => faults.push(`Uncaught: ${error.message}`))
  page.on(
    "console",
    (line) => line.text().includes("Content Security Policy") && faults.push(line.text()),
  )
  context.on("request", (request) => {
    const { protocol, origin } = new URL(request.url())
    if (protocol !== "data:" && origin !== serverUrl)
      faults.push(`Another origin: ${request.url()}`)
  })
  return {
    page,
    context,
    faults,
    pointCameraAt,
    async close() {
      await (browser ?? context).close()
      await rm(folder, { recursive: true })
    },
  }
}

export type Phone = Awaited<ReturnType<typeof openPhone>>

export const test = base.extend<{ phone: Phone }, { server: Server }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await spawnStandIn()
      await provide(server)
      await server.stop()
    },
    { scope: "worker", timeout: 60_000 },
  ],
  async phone({ server }, provide) {
    const phone = await openPhone(server.url)
    await provide(phone)
    await server.setFault("none")
    await phone.close()
    expect(phone.faults).toEqual([])
  },
})

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name: typeof name === "string" ? say(page, name) : name, exact: true })
export const siteStatus = (page: Page) => page.getByTestId("site-status")
export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name: say(page, name) }).tap()
export const shown = (page: Page, words: string | RegExp) =>
  page
    .getByText(typeof words === "string" ? say(page, words) : words, { exact: true })
    .filter({ visible: true })

/** A list row, by the words that it starts with. */
export const row = (page: Page, title: string) => button(page, new RegExp(`^${say(page, title)}`))

/** The signal returns. Chromium raises no event of its own once a signature has been drawn. */
export async function reconnect(page: Page) {
  await page.context().setOffline(false)
  await page.evaluate(() => window.dispatchEvent(new Event("online")))
}

export async function enterMailedCode(
  page: Page,
  server: Server,
  email: string,
  mailsBefore: number,
) {
  await expect.poll(async () => (await server.mailTo(email)).length).toBeGreaterThan(mailsBefore)
  await page.getByLabel("Code", { exact: true }).fill(await latestCode(server, email))
  await button(page, "Sign in").tap()
}

/** The real sign-in, from the first screen to whatever follows it. */
export async function signIn(page: Page, server: Server, email: string, typed = email) {
  const mailsBefore = (await server.mailTo(email)).length
  await page.goto("/")
  await page.getByLabel("E-mail or invite link").fill(typed)
  await button(page, "Continue").tap()
  await enterMailedCode(page, server, email, mailsBefore)
}

export const appIsSaved = (page: Page) =>
  expect
    .poll(() => page.evaluate("!!navigator.serviceWorker.controller"), { timeout: 30_000 })
    .toBe(true)

/** Signs in, and waits until everything that the app needs offline has arrived. */
export async function reachHome(page: Page, server: Server, email: string) {
  const offlineParts = [/\.wasm$/, /pdf\.worker/].map((part) =>
    page.waitForEvent("requestfinished", (request) => part.test(request.url())),
  )
  await signIn(page, server, email)
  await expect(siteStatus(page)).toContainText(/on site/i)
  await Promise.all(offlineParts)
  await appIsSaved(page)
  await page.waitForLoadState("networkidle")
}

/** Draws with a real touch, which would scroll the page if the pad let it. */
export async function drawSignature(page: Page, points = 30) {
  const pad = page.getByTestId("signature-canvas")
  await pad.scrollIntoViewIfNeeded()
  await pad.hover()
  const { x, y, height } = (await pad.boundingBox())!
  const touch = await page.context().newCDPSession(page)
  for (let step = 0; step < points; step++) {
    const point = {
      x: x + 50 + step * 7 + 14 * Math.cos(step),
      y: y + height * 0.42 + 36 * Math.sin(step),
    }
    await touch.send("Input.dispatchTouchEvent", {
      type: step ? "touchMove" : "touchStart",
      touchPoints: [point],
    })
  }
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

export async function scan({ page, pointCameraAt }: Phone, text: string | null) {
  await pointCameraAt(text)
  await button(page, "Scan").or(button(page, "Scan to check in")).tap()
}

export async function confirmEveryItem(page: Page) {
  await page.getByRole("switch", { name: say(page, "PPE") }).tap()
  await page.getByRole("switch", { name: say(page, "RAMS acknowledged") }).tap()
  await page.getByRole("radio", { name: say(page, "Yes") }).tap()
  await page.getByRole("switch", { name: say(page, "Master safety agreement") }).tap()
}

export async function fillDeclaration(phone: Phone, site: { qrToken: string }) {
  await scan(phone, site.qrToken)
  await confirmEveryItem(phone.page)
  await drawSignature(phone.page)
}

export async function checkOutByHand(page: Page) {
  await button(page, "Check out").tap()
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: say(page, "Check out") })
    .tap()
  await expect(siteStatus(page)).toContainText(say(page, "Not on site"))
}

export async function checkInAt(phone: Phone, site: { name: string; qrToken: string }) {
  await fillDeclaration(phone, site)
  await button(phone.page, "Submit").tap()
  await expect(siteStatus(phone.page)).toContainText(`On site at ${site.name} since`)
}
