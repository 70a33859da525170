import { readFile } from "node:fs/promises"
import { DAY_MS, formatDate, londonDate } from "@cwc/domain"
import type { Page } from "@playwright/test"
import { strFromU8, unzipSync } from "fflate"
import { checkIn, checkOut, hoursAgo } from "../apps/backend/test/support/check-in"
import { certificationRequest } from "../apps/backend/test/support/records"
import { photoJpeg, samplePdf } from "../apps/backend/test/support/sample-files"
import {
  button,
  checkInAt,
  expect,
  openTab,
  reachHome,
  reconnect,
  row,
  shown,
  test,
} from "./support/app"
import { readAndSign } from "./support/documents"

const inDays = (days: number) => londonDate(Date.now() + days * DAY_MS)
const badge = (page: Page) => page.getByTestId("compliance")
const field = (page: Page, name: string) => page.getByRole("textbox", { name })
const dialogButton = (page: Page, name: string) =>
  page.getByRole("alertdialog").getByRole("button", { name, exact: true })

async function employ(server, details = {}) {
  const company = await server.addCompany()
  return { company, worker: await company.addWorker(details) }
}

async function finishCard(page: Page, expiresOn: string) {
  await field(page, "Card number").fill(" 0123  4567 ")
  await field(page, "Expiry date").fill(formatDate(expiresOn, "d/M/yy"))
  await button(page, "Add photo").tap()
  const chooser = page.waitForEvent("filechooser")
  await button(page, "Choose from photos").tap()
  await (
    await chooser
  ).setFiles({ name: "card.jpg", mimeType: "image/jpeg", buffer: await photoJpeg() })
  await expect(button(page, "Remove Card photo")).toBeVisible()
  await button(page, "Save certification").tap()
}

/** Every key and value that the browser holds for the app, as text. */
function everythingStored(page: Page) {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => (request.onsuccess = () => done(request.result)))
    const texts = [localStorage, sessionStorage].map((storage) => JSON.stringify(storage))
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!))
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName)
        const [keys, values] = await Promise.all([
          result(store.getAllKeys()),
          result(store.getAll()),
        ])
        texts.push(JSON.stringify(keys), ...values.map((value) => new TextDecoder().decode(value)))
      }
    }
    return texts.join("\n")
  })
}

test("check 11: a certification expiring in 10 days makes the badge read Expiring", async ({
  phone: { page },
  server,
}) => {
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await expect(badge(page).getByText("Compliant", { exact: true })).toBeVisible()
  await button(page, "Add certification").tap()
  await field(page, "Type").fill("CSCS")
  await finishCard(page, inDays(10))

  await expect(badge(page).getByText("Expiring", { exact: true })).toBeVisible()
  await expect(badge(page)).toContainText(`CSCS expires on ${formatDate(inDays(10))}.`)
  await row(page, "CSCS").tap()
  await expect(page.getByRole("img", { name: "CSCS" }).first()).toBeVisible()
  expect((await worker.api.get("/certifications")).items).toMatchObject([
    { type: "CSCS", number: "0123 4567", expiresOn: inDays(10) },
  ])
  expect((await worker.api.get("/me")).complianceStatus).toBe("expiring")
})

test("with no signal, a signature and a renewal put the badge right", async ({
  phone: { page, context },
  server,
}) => {
  const { company, worker } = await employ(server, { requiredCertTypes: ["CSCS"] })
  await company.addSite([worker], {
    ramsDocIds: [(await company.addDocument(await samplePdf())).id],
  })
  await worker.api.post(
    "/certifications",
    await certificationRequest(worker, { expiresOn: inDays(-3) }),
  )
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await expect(row(page, "CSCS")).toContainText("Expired")
  await expect(badge(page)).toContainText(
    ["Non-compliant", ...(await worker.api.get("/me")).complianceReasons].join(""),
  )
  await context.setOffline(true)

  await button(page, "Add certification").tap()
  await page.getByRole("radio", { name: "CSCS" }).tap()
  await finishCard(page, inDays(400))
  await button(page, "Keep both").tap()
  await expect(row(page, "CSCS")).toContainText(["Waiting to send", "Replaced"])
  await expect(badge(page)).toContainText("Non-compliantWorking at height is not signed.")
  await openTab(page, "Documents")
  await row(page, "Working at height").tap()
  await readAndSign(page)
  await button(page, "Back").tap()
  await openTab(page, "Profile")
  await expect(badge(page).getByText("Compliant", { exact: true })).toBeVisible()
  expect((await worker.api.get("/me")).complianceStatus).toBe("noncompliant")

  await reconnect(page)
  await expect(button(page, /^Working at height Version 1/)).toBeVisible()
  await expect(shown(page, "Waiting to send")).toHaveCount(0)
  expect((await worker.api.get("/me")).complianceStatus).toBe("compliant")
})

test("the form names each fault, outlives a reload, and asks before discarding", async ({
  phone: { page },
  server,
}) => {
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await button(page, "Add certification").tap()
  await field(page, "Expiry date").fill("31/02/2030")
  await button(page, "Save certification").tap()
  await expect(page.getByRole("alert")).toHaveText([
    "Enter the type of card.",
    "Enter the card number.",
    "That date doesn't exist. Check the day, month and year.",
    "Add a photo of the card.",
  ])

  await page.reload()
  await openTab(page, "Profile")
  await button(page, "Add certification").tap()
  await expect(field(page, "Expiry date")).toHaveValue("31/02/2030")
  await button(page, "Back").tap()
  await dialogButton(page, "Discard").tap()
  await button(page, "Add certification").tap()
  await expect(field(page, "Expiry date")).toHaveValue("")
})

test("signing history is newest first, in pages, with queued signatures on top", async ({
  phone,
  server,
}) => {
  const { page, context } = phone
  const { company, worker } = await employ(server)
  const yard = await company.addSite([worker], { name: "First Yard" })
  const site = await company.addSite([worker])
  let visit = await checkIn(worker, yard, { checkInAt: hoursAgo(40) })
  for (let hours = 31; hours > 0; hours--)
    visit = await checkIn(worker, site, { checkInAt: hoursAgo(hours) })
  await checkOut(worker, visit)
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await expect(button(page, "All signing history")).toBeVisible()
  await context.setOffline(true)
  await openTab(page, "Home")
  await checkInAt(phone, yard)
  await openTab(page, "Profile")
  await button(page, "All signing history").tap()

  const titles = shown(page, /^(First Yard|Example Wharf)$/)
  await expect(titles.first()).toHaveText("First Yard")
  await expect(shown(page, "Waiting to send")).toBeVisible()
  await button(page, "Show older").tap()
  await expect(shown(page, "No connection to the server.")).toBeVisible()
  await reconnect(page)
  await expect(shown(page, "Waiting to send")).toBeHidden()
  await button(page, "Show older").tap()
  await expect(titles).toHaveText(["First Yard", ...Array(31).fill("Example Wharf"), "First Yard"])
  await expect(button(page, "Show older")).toBeHidden()
})

test("signing out offers check-out, wipes the worker's data and revokes the token", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { company, worker } = await employ(server)
  const site = await company.addSite([worker], {
    ramsDocIds: [(await company.addDocument(await samplePdf())).id],
  })
  const firstCall = page.waitForRequest("**/me")
  await reachHome(page, server, worker.email)
  const authorization = (await firstCall).headers().authorization!
  const tokenStatus = async () =>
    (await server.anonymous.send("GET", "/me", undefined, { authorization })).status
  await checkInAt(phone, site)
  await openTab(page, "Profile")
  await button(page, /^Your data/).tap()
  const download = page.waitForEvent("download")
  await button(page, "Download my data").tap()
  const zip = unzipSync(await readFile(await (await download).path()))
  const exported = JSON.parse(strFromU8(zip["data.json"]!))
  expect(exported).toMatchObject({ worker: { email: worker.email }, sites: [{ name: site.name }] })
  await button(page, "Back").tap()

  const traces = [
    worker.id,
    worker.email,
    worker.fullName,
    site.name,
    "%PDF",
    authorization.slice(7),
  ]
  const tracesLeft = async () => {
    const stored = await everythingStored(page)
    return traces.filter((trace) => stored.includes(trace))
  }
  expect(await tracesLeft()).toEqual(traces)
  expect(await tokenStatus()).toBe(200)
  await button(page, /^Sign out/).tap()
  await dialogButton(page, "Check out and sign out").tap()

  await expect(page.getByLabel("E-mail or invite link")).toBeVisible()
  await expect.poll(tracesLeft).toEqual([])
  expect(await tokenStatus()).toBe(401)
  expect((await worker.api.get("/attendance")).items).toMatchObject([
    { state: "off_site", checkOutMethod: "manual" },
  ])
})

test("a deletion request is confirmed first, then shows as pending and stops check-ins", async ({
  phone: { page },
  server,
}) => {
  const { worker } = await employ(server)
  const requestedAt = async () => (await worker.api.get("/me")).deletionRequestedAt
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await button(page, "Request data deletion").tap()
  await expect(page.getByRole("alertdialog")).toContainText(
    /stops you checking in.*keep some records by law/,
  )
  await dialogButton(page, "Cancel").tap()
  expect(await requestedAt()).toBeNull()

  await button(page, "Request data deletion").tap()
  await dialogButton(page, "Request deletion").tap()
  await expect(shown(page, "Deletion request pending")).toBeInViewport()
  await expect(button(page, "Request data deletion")).toBeHidden()
  await expect.poll(requestedAt).not.toBeNull()
  await openTab(page, "Home")
  await expect(button(page, "Scan to check in")).toBeDisabled()
})

test("a keyboard can't reach a tab that has been left", async ({ phone: { page }, server }) => {
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await expect(row(page, "Sign out")).toBeVisible()
  await openTab(page, "Home")

  const reached: string[] = []
  for (let press = 0; press < 30; press++) {
    await page.keyboard.press("Tab")
    reached.push(await page.evaluate(() => document.querySelector(":focus")?.textContent ?? ""))
  }
  expect(reached.join()).toContain("Scan to check in")
  expect(reached.join()).not.toContain("Sign out")
})
