import { readFile } from "node:fs/promises"
import { form } from "../apps/backend/test/support/api"
import { pageTexts } from "../apps/backend/test/support/poppler"
import { giveDocument, sign } from "../apps/backend/test/support/records"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import {
  button,
  checkInAt,
  drawSignature,
  expect,
  openTab,
  reachHome,
  reconnect,
  row,
  shown,
  test,
} from "./support/app"
import { drawAndContinue, readAndSign, scrollToEnd } from "./support/documents"

const TITLE = "Working at height"

async function employ(server, pdf?: Buffer) {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const rams = await company.addDocument(pdf ?? (await samplePdf()))
  const site = await company.addSite([worker], { ramsDocIds: [rams.id] })
  const records = async (path: string) => (await worker.api.get(path)).items
  const reissue = async () =>
    company.admin.post(
      `/admin/documents/${rams.id}/versions`,
      form({ type: "rams", title: TITLE }, await samplePdf(4)),
    )
  return { company, worker, rams, site, records, reissue }
}

async function openRams(page) {
  await openTab(page, "Documents")
  await row(page, TITLE).tap()
}

test("check 7: a check-in and a signature made offline are 2 queued actions, and each arrives once", async ({
  phone,
  server,
}) => {
  const { page, context } = phone
  const { worker, site, records } = await employ(server)
  await reachHome(page, server, worker.email)
  await context.setOffline(true)

  await checkInAt(phone, site)
  await openRams(page)
  await readAndSign(page)
  await expect(shown(page, "Waiting to send")).toBeVisible()
  await button(page, "Back").tap()
  await openTab(page, "Home")
  await expect(button(page, "2 queued actions")).toBeVisible()
  expect(await records("/attendance")).toEqual([])
  expect(await records("/signing-history")).toEqual([])

  await reconnect(page)
  await expect(button(page, "All synced")).toBeVisible()
  expect(await records("/attendance")).toMatchObject([{ siteId: site.id, state: "on_site" }])
  expect(await records("/declarations")).toHaveLength(1)
  expect(await records("/assignments")).toMatchObject([
    { state: "signed", signedCopies: [{ documentVersion: 1 }] },
  ])
  expect(
    (await worker.api.get("/me/export")).files.filter(({ purpose }) => purpose === "signature"),
  ).toHaveLength(2)
})

test("check 8: signing waits for the end, then the document is under Signed with its stamped copy", async ({
  phone: { page },
  server,
}) => {
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openRams(page)
  await expect(shown(page, "Page 1 of 3")).toBeVisible()
  await expect(button(page, "Read and sign")).toBeDisabled()
  await button(page, "Next page").tap()
  await expect(shown(page, "Page 2 of 3")).toBeVisible()
  await expect(shown(page, "Read to the end to sign")).toBeVisible()
  await expect(button(page, "Read and sign")).toBeDisabled()

  await scrollToEnd(page)
  await button(page, "Read and sign").tap()
  await expect(button(page, "Continue")).toBeDisabled()
  await drawSignature(page)
  await button(page, "Continue").tap()
  await button(page, "Confirm and sign").tap()
  await button(page, "Stamped copy").tap()
  await expect(shown(page, "Page 1 of 4")).toBeVisible()
  const download = page.waitForEvent("download")
  await button(page, "Save or share").tap()
  expect(pageTexts(await readFile(await (await download).path())).at(-1)).toContain("Sam Sample")

  await button(page, "Back").tap()
  await button(page, "Back").tap()
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Signed"])
  await expect(row(page, TITLE)).toContainText("Stamped")
})

test("the app asks for a stamp only while it is awaited and in view", async ({
  phone: { page },
  server,
}) => {
  const { worker, records } = await employ(server)
  await sign(worker, (await records("/assignments"))[0])
  let isStamped = false
  let reads = 0
  await page.route("**/assignments?*", async (route) => {
    reads++
    const text = await (await route.fetch()).text()
    const body = isStamped
      ? text
      : text.replaceAll(/"stampedCopyUrl":"[^"]+"/g, '"stampedCopyUrl":null')
    await route.fulfill({ contentType: "application/json", body })
  })
  async function expectNoPolling() {
    await page.clock.runFor(1000)
    const before = reads
    await page.clock.runFor(6000)
    await page.evaluate(() => fetch("/health").then(() => {}))
    expect(reads).toBe(before)
  }
  await page.clock.install()
  await reachHome(page, server, worker.email)
  await openTab(page, "Documents")
  await expect(row(page, TITLE)).toContainText("Stamping…")
  await openTab(page, "Home")
  await expectNoPolling()

  await openRams(page)
  await expect(page.getByRole("status").filter({ hasText: "Stamping…" })).toBeVisible()
  isStamped = true
  await expect(button(page, "Stamped copy")).toBeVisible()
  await expectNoPolling()
})

const LANDSCAPE = { width: 842, height: 595 }

for (const [name, pages, size, fitsOnScreen] of [
  ["one-page", 1, undefined, true],
  ["one-page landscape", 1, LANDSCAPE, true],
  ["landscape", 6, LANDSCAPE, false],
  ["200-page", 200, undefined, false],
] as const) {
  test(`a ${name} file can be read to its end and signed`, async ({ phone: { page }, server }) => {
    const { worker, records } = await employ(server, await samplePdf(pages, size))
    await reachHome(page, server, worker.email)
    await openRams(page)
    if (!fitsOnScreen) {
      await expect(shown(page, `Page 1 of ${pages}`)).toBeVisible()
      await expect(button(page, "Read and sign")).toBeDisabled()
    }
    await readAndSign(page)
    await expect(button(page, "Stamped copy")).toBeVisible()
    expect(await records("/assignments")).toMatchObject([{ state: "signed" }])
  })
}

test("a file that won't open can't be signed", async ({ phone: { page }, server }) => {
  const { worker, rams } = await employ(server)
  await page.route(`**${rams.fileUrl}`, (route) =>
    route.fulfill({ contentType: "application/pdf", body: "%PDF-1.7 damaged" }),
  )
  await reachHome(page, server, worker.email)
  await openRams(page)
  await expect(shown(page, "This PDF won't open")).toBeVisible()
  await expect(button(page, "Read and sign")).toBeDisabled()
})

test("a version that arrives mid-signature must be read from the start", async ({
  phone: { page },
  server,
}) => {
  const { worker, records, reissue } = await employ(server)
  await reachHome(page, server, worker.email)
  await openRams(page)
  await scrollToEnd(page)
  await drawAndContinue(page)
  await reissue()
  await reconnect(page)

  await expect(shown(page, /^A new version has just arrived/)).toBeVisible()
  await expect(shown(page, "Page 1 of 4")).toBeVisible()
  await expect(button(page, "Confirm and sign")).toBeHidden()
  await expect(button(page, "Read and sign")).toBeDisabled()
  await readAndSign(page)
  await expect(button(page, "Stamped copy")).toBeVisible()
  expect(await records("/assignments")).toMatchObject([{ signedCopies: [{ documentVersion: 2 }] }])
})

test("a new version is pending again, and the earlier signed copy still opens", async ({
  phone: { page, context },
  server,
}) => {
  const { worker, reissue } = await employ(server)
  await reachHome(page, server, worker.email)
  await context.setOffline(true)
  await openRams(page)
  await readAndSign(page)
  await button(page, "Back").tap()
  await reissue()
  await reconnect(page)

  await expect(row(page, TITLE)).toContainText("New version")
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Pending"])
  await row(page, TITLE).tap()
  await button(page, "Earlier versions").tap()
  await row(page, "Version 1").tap()
  await expect(shown(page, "Stamped copy of version 1")).toBeVisible()
  await expect(page.getByRole("button", { name: "Next page" })).toBeEnabled()
})

test("the list filters by type, and says when it is showing a saved copy", async ({
  phone: { page },
  server,
}) => {
  const { company, worker } = await employ(server)
  await giveDocument(company, worker, undefined, { type: "policy", title: "Drink and drugs" })
  await reachHome(page, server, worker.email)
  await openTab(page, "Documents")
  await page.getByRole("radio", { name: "Policy" }).tap()
  await expect(row(page, "Drink and drugs")).toBeVisible()
  await expect(row(page, TITLE)).toBeHidden()
  await page.getByRole("radio", { name: "Toolbox talk" }).tap()
  await expect(shown(page, "None of this type")).toBeVisible()

  await page.getByRole("radio", { name: "All" }).tap()
  await server.setFault("error")
  await reconnect(page)
  await expect(page.getByRole("status").getByText(/^Couldn't refresh, last updated/)).toBeVisible()
  await expect(row(page, TITLE)).toBeVisible()
})
