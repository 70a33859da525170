import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, readdirSync, rmSync } from "node:fs"
import { get } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { expect, type Page, test } from "@playwright/test"
import { apiClient } from "../apps/backend/test/support/api"
import { COMMAND, spawnServer } from "../apps/backend/test/support/stand-in-process"
import { button, confirmEveryItem, drawSignature, siteStatus } from "./support/app"

test.describe.configure({ mode: "serial" })

let DATA_DIR: string
let demo: Awaited<ReturnType<typeof spawnServer>>

test.beforeAll(() => {
  DATA_DIR = mkdtempSync(join(tmpdir(), "cwc-demo-test-"))
})
test.afterAll(async () => {
  await demo?.stop()
  rmSync(DATA_DIR, { recursive: true })
})

async function adminFrom(page: Page) {
  await page.goto(`${demo.url}/demo`)
  return apiClient(demo.url, await page.locator("#admin-key").innerText())
}

test("a start that is killed while seeding does no harm to the next", async ({ page }) => {
  test.slow()
  const killed = spawn(process.execPath, [COMMAND], {
    env: { ...process.env, PORT: "0", DATA_DIR },
  })
  await expect
    .poll(() => readdirSync(DATA_DIR, { recursive: true }).join(), { timeout: 60_000 })
    .toContain("PG_VERSION")
  killed.kill("SIGKILL")
  await once(killed, "exit")
  expect(readdirSync(DATA_DIR)).toEqual([expect.stringContaining("unfinished")])

  demo = await spawnServer("demo", { DATA_DIR })
  expect(readdirSync(DATA_DIR)).toEqual(["cwc-demo"])
  expect((await (await adminFrom(page)).get("/admin/workers")).items).toHaveLength(10)
})

test("the office opens signed in, as each role", async ({ page }) => {
  await page.goto(`${demo.url}/demo`)
  for (const [name, matter] of Object.entries({
    "Open the office": "Claims to decide",
    "As a site manager": "Unsigned RAMS",
    "As payroll": "Disputed hours",
  })) {
    const [office] = await Promise.all([page.waitForEvent("popup"), button(page, name).click()])
    await expect(office.getByRole("link", { name: matter })).toBeVisible()
    await office.close()
  }
})

test("the main worker has something real for every screen", async ({ page }) => {
  const admin = await adminFrom(page)
  const { items } = await admin.get("/admin/workers")
  const { id } = items.find(({ fullName }: any) => fullName === "Alex Demo")
  const data = await admin.get(`/admin/workers/${id}/export`)
  const states = (records: any[]) => [...new Set(records.map(({ state }) => state))].sort()

  expect(states(data.assignments)).toEqual(["pending", "signed"])
  expect(states(data.attendance)).toEqual(["off_site"])
  expect(states(data.payPeriods)).toEqual(["awaiting", "confirmed", "disputed", "paid"])
  expect(states(data.claims)).toEqual(["approved", "paid", "rejected", "submitted"])
  expect(data.attendance.flatMap(({ reviewFlags }: any) => reviewFlags)).toEqual([])
  expect(data.certifications).toHaveLength(3)
})

test("the page's steps lead to On site, with no camera and no location", async ({
  page,
  context,
}) => {
  await page.goto(`${demo.url}/demo`)
  const [app] = await Promise.all([
    context.waitForEvent("page"),
    page.getByRole("link", { name: "Open the app" }).click(),
  ])
  await expect(page.locator("#code")).toHaveText(/^\d{6}$/)
  await app.getByLabel("Code", { exact: true }).fill(await page.locator("#code").innerText())
  await button(app, "Sign in").click()
  await button(app, "Not now").click()

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("link", { name: "Download the code" }).first().click(),
  ])
  const picture = test.info().outputPath(download.suggestedFilename())
  await download.saveAs(picture)
  await button(app, "Scan to check in").click()
  const [chooser] = await Promise.all([
    app.waitForEvent("filechooser"),
    button(app, "Use a picture of the code").click(),
  ])
  await chooser.setFiles(picture)
  await confirmEveryItem(app)
  await drawSignature(app)
  await button(app, "Submit").click()
  await expect(siteStatus(app)).toContainText("On site at Example Wharf")

  const [rollCall] = await Promise.all([
    context.waitForEvent("page"),
    page.getByRole("link", { name: "fire warden's roll call" }).click(),
  ])
  await expect(rollCall.getByRole("region", { name: "On site", exact: true })).toContainText(
    "Alex Demo",
  )
})

test("the demo answers only to a loopback name, and has no stand-in routes", async () => {
  const [answer] = await once(
    get(`${demo.url}/demo`, { headers: { host: "example.com" } }),
    "response",
  )
  expect(answer.resume().statusCode).toBe(400)
  expect((await demo.anonymous.send("GET", "/stand-in/mail")).status).toBe(404)
})

test("a port that is taken is named, with what to do", async () => {
  const PORT = new URL(demo.url).port
  await expect(spawnServer("demo", { DATA_DIR, PORT })).rejects.toThrow(`Port ${PORT} is in use`)
})

test("a restart on another port keeps changes, and the page's links still work", async ({
  page,
}) => {
  const admin = await adminFrom(page)
  const { items } = await admin.get("/admin/sites")
  const wharf = items.find(({ name }: any) => name === "Example Wharf")
  await admin.patch(`/admin/sites/${wharf.id}`, { name: "Renamed <Wharf>" })
  await demo.stop()
  demo = await spawnServer("demo", { DATA_DIR })

  await page.goto(`${demo.url}/demo`)
  await expect(page.getByRole("heading", { name: "Renamed <Wharf>" })).toBeVisible()
  const [poster, rollCall] = await Promise.all(
    ["Poster", "Roll call"].map((name) =>
      page.getByRole("link", { name }).first().getAttribute("href"),
    ),
  )
  await page.goto(demo.url + poster)
  await expect(page.getByRole("img", { name: "The site's QR code" })).toBeVisible()
  await page.goto(demo.url + rollCall)
  await expect(page.getByRole("region", { name: "On site", exact: true })).toContainText(
    "Priya Sample",
  )
})
