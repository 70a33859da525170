import { devices, type Page, test } from "@playwright/test"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import { latestCode } from "../apps/backend/test/support/sign-in"
import {
  appIsSaved,
  button,
  checkOutByHand,
  confirmEveryItem,
  drawSignature,
  expect,
  fillDeclaration,
  type Phone,
  reconnect,
  scan,
  shown,
  siteStatus,
} from "./support/app"
import { auditScreen } from "./support/audit"
import { deploy } from "./support/deployment"
import { say } from "./support/words"

const ASK_FOR_INVITATION = /If you have no invitation, ask your employer to invite you/
const REJECTION = "This code isn't for a site you're assigned to."
const STORE = { ANDROID_STORE_URL: "https://store.example.com/android" }

let firm: Awaited<ReturnType<typeof deploy>>
const phones: Phone[] = []
test.beforeAll(async () => void (firm = await deploy()))
test.afterAll(() => firm.stop())
test.afterEach(async () => {
  const used = phones.splice(0)
  for (const phone of used) await phone.close()
  firm.setReachable(true)
  expect(used.flatMap((phone) => phone.faults)).toEqual([])
})

async function openBrowser(options = {}) {
  const phone = await firm.openPhone(test.info().testId, options)
  phones.push(phone)
  return phone
}

async function seed() {
  const company = await firm.addCompany()
  const worker = await company.inviteWorker()
  const rams = await company.addDocument(await samplePdf(1))
  const site = await company.addSite([worker], { ramsDocIds: [rams.id] })
  return {
    worker,
    site,
    posterLink: `${firm.url}/gate#${site.qrToken}`,
    declarationOf: (visit: { id: string }) =>
      company.admin.get(`/admin/attendance/${visit.id}/declaration`),
    visits: async () => (await company.admin.get("/admin/attendance")).items,
    rollCall: async () => (await company.admin.get(`/admin/sites/${site.id}/roll-call`)).onSite,
  }
}

async function enterCode(page: Page, email: string) {
  await expect(() => latestCode(firm, email)).toPass()
  await page.getByLabel(say(page, "Code"), { exact: true }).fill(await latestCode(firm, email))
  await button(page, "Sign in").tap()
}

async function signIn(page: Page, email: string) {
  await page.getByLabel(say(page, "E-mail or invite link")).fill(email)
  await button(page, "Continue").tap()
  await enterCode(page, email)
}

async function declare(page: Page) {
  await confirmEveryItem(page)
  await drawSignature(page)
  await button(page, "Submit").tap()
  const place = say(page, "at {{siteName}} since {{time}}", { siteName: "Example Wharf", time: "" })
  await expect(siteStatus(page)).toContainText(`${say(page, "On site")} ${place}`)
}

const comeBackTo = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))

test("in Romanian, from the poster's link to the roll call, then a check-in from a cold start with no signal", async () => {
  const { worker, site, posterLink, visits, rollCall, declarationOf } = await seed()
  const first = await openBrowser({ locale: "ro-RO" })
  await first.page.goto(posterLink)
  await expect(shown(first.page, /^Dacă nu ai invitație/)).toBeVisible()
  await signIn(first.page, worker.email)
  await declare(first.page)
  await expect.poll(rollCall).toMatchObject([{ fullName: "Sam Sample" }])
  await expect(siteStatus(first.page)).toContainText("Ești pe lista de evacuare")
  expect((await firm.mailTo(worker.email))[0]?.subject).toContain("este codul tău")
  expect(await declarationOf((await visits())[0])).toMatchObject({
    language: "ro",
    statementsShown: { ppe: "Port echipamentul de protecție (PPE) obligatoriu." },
    earlierVersion: false,
  })
  await checkOutByHand(first.page)
  await expect(shown(first.page, "All synced")).toBeVisible()
  await appIsSaved(first.page)

  const devTools = await first.context.newCDPSession(first.page)
  const { entries } = await devTools.send("Page.getNavigationHistory")
  const stored = await first.page.evaluate(() => JSON.stringify(localStorage))
  expect(entries.map(({ url }) => url).join() + stored).not.toContain(site.qrToken)
  expect((await devTools.send("Page.getInstallabilityErrors")).installabilityErrors).toEqual([])
  await first.context.close()

  firm.setReachable(false)
  const phone = await openBrowser({ offline: true, locale: "ro-RO" })
  const { page } = phone
  await page.goto("/")
  await expect(siteStatus(page)).toContainText("Nu ești pe șantier")
  await scan(phone, posterLink)
  await button(page, /Working at height/).tap()
  await expect(page.getByRole("region", { name: "Paginile documentului" })).toContainText(
    "Sample page 1",
  )
  await button(page, "Back").tap()
  await declare(page)
  await expect(shown(page, /^Ține aplicația deschisă până se trimite/)).toBeVisible()
  expect(await visits()).toHaveLength(1)

  firm.setReachable(true)
  await reconnect(page)
  await expect(shown(page, "All synced")).toBeVisible()
  expect((await visits()).map(({ state }: any) => state)).toEqual(["on_site", "off_site"])
  expect(await rollCall()).toHaveLength(1)
})

test("an invitation leads to the web app, which says its limits and keeps to its own addresses", async () => {
  const { worker, posterLink } = await seed()
  const phone = await openBrowser()
  const { page } = phone
  await page.addInitScript("navigator.storage.persist = async () => (window.askedToKeep = true)")
  await page.goto(worker.inviteUrl)
  expect(await auditScreen(page)).toEqual([])
  await page.getByRole("link", { name: "Continue in this browser" }).tap()
  await enterCode(page, worker.email)
  await expect(siteStatus(page)).toContainText("Not on site")
  await expect(shown(page, /can't sign you out .* sends only while it is open/)).toBeVisible()
  await expect.poll(() => page.evaluate("window.askedToKeep")).toBe(true)
  await scan(phone, null)
  await expect(page.locator("video")).toBeVisible()
  await expect(button(page, "Use a picture of the code")).toHaveCount(0)

  await appIsSaved(page)
  for (const path of ["/office", "/roll-call", "/demo", "/docs", "/auth/sign-in", "/me"])
    expect([path, (await page.goto(path))!.fromServiceWorker()]).toEqual([path, false])
  firm.setReachable(false)
  await page.goto(posterLink)
  await expect(shown(page, "Safety declaration")).toBeVisible()
  await page.reload()
  await expect(siteStatus(page)).toContainText("Not on site")
  await expect(shown(page, "Safety declaration")).toHaveCount(0)
})

test("a stranger learns nothing, and an iPhone is led to install before it signs in", async () => {
  const { worker, posterLink } = await seed()
  const { page } = await openBrowser({ userAgent: devices["iPhone 15"].userAgent })
  await page.goto(worker.inviteUrl)
  await page.getByRole("link", { name: "Continue in this browser" }).tap()
  await expect(shown(page, "Add this app to your Home Screen first")).toBeVisible()
  expect(await auditScreen(page)).toEqual([])
  await button(page, "Sign in here instead").tap()
  await expect(page.getByLabel("Code", { exact: true })).toBeVisible()

  await page.goto(posterLink)
  await expect(shown(page, ASK_FOR_INVITATION)).toBeVisible()
  await expect(page.locator("body")).not.toContainText(/Example|Sam/)
  expect(page.url()).toBe(`${firm.url}/`)
  await page.goto(`${posterLink}%20damaged`)
  await expect(shown(page, REJECTION)).toBeVisible()
})

test("an update waits for the worker, and keeps their form and their queue", async () => {
  const { worker, site, visits } = await seed()
  const phone = await openBrowser()
  const { page } = phone
  await page.goto("/")
  await signIn(page, worker.email)
  await expect(siteStatus(page)).toContainText("Not on site")
  await appIsSaved(page)
  await fillDeclaration(phone, site)

  await firm.restartWith(STORE)
  await comeBackTo(page)
  await expect(page.getByText("A new version is ready")).toBeAttached()
  firm.setReachable(false)
  await button(page, "Submit").tap()
  await expect(button(page, "Get the phone app")).toHaveCount(0)
  await button(page, "Update now").tap()
  await expect(button(page, "Get the phone app")).toBeVisible()
  await expect(shown(page, "1 queued action")).toBeVisible()

  firm.setReachable(true)
  await reconnect(page)
  await expect(shown(page, "All synced")).toBeVisible()
  expect(await visits()).toHaveLength(1)
})

test("with the web app off, a saved copy goes and the poster leads to the phone app", async () => {
  const { site, posterLink } = await seed()
  const before = await openBrowser()
  await before.page.goto("/")
  await appIsSaved(before.page)
  await firm.restartWith({ ...STORE, WEB_APP: "off" })
  await comeBackTo(before.page)
  const isRetiring = "navigator.serviceWorker.ready.then(({ waiting }) => waiting !== null)"
  await expect.poll(() => before.page.evaluate(isRetiring)).toBe(true)
  await before.context.close()

  const { page } = await openBrowser()
  await page.goto(posterLink)
  await expect(page.getByRole("link", { name: "Open the app" })).toHaveAttribute(
    "href",
    `constructionworkercheck://gate#${site.qrToken}`,
  )
  await expect(page.getByRole("link", { name: "Get the Android app" })).toBeVisible()
  await expect(shown(page, ASK_FOR_INVITATION)).toBeVisible()
  expect(page.url()).toBe(`${firm.url}/gate`)
  expect(await auditScreen(page)).toEqual([])
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([])
  await page.goto("/gate#damaged")
  await expect(shown(page, REJECTION)).toBeVisible()
})
