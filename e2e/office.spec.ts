import { randomUUID } from "node:crypto"
import { DAY_MS, londonDate } from "@cwc/domain"
import type { Page } from "@playwright/test"
import { apiClient, OPERATOR_KEY, SITE_CENTRE } from "../apps/backend/test/support/api"
import { claimRequest } from "../apps/backend/test/support/records"
import { holdDrill, linkTo } from "../apps/backend/test/support/roll-call"
import { samplePdf, signaturePng } from "../apps/backend/test/support/sample-files"
import { addHours } from "../apps/backend/test/support/work-history"
import { checkInAt, signIn } from "./support/app"
import { graveViolations } from "./support/audit"
import {
  arrangeFirm,
  dialog,
  expect,
  field,
  fill,
  follow,
  newAddress,
  openOffice,
  press,
  printedPage,
  rows,
  savedText,
  signInByCode,
  submit,
  test,
  workShift,
} from "./support/office"

async function addCard(worker: any, type: string, daysLeft: number) {
  await worker.api.post("/certifications", {
    clientId: randomUUID(),
    type,
    number: "0001",
    expiresOn: londonDate(Date.now() + daysLeft * DAY_MS),
    photoUrl: await worker.upload("certification", await signaturePng()),
  })
}

test("a new owner gets from the invitation to a worker's first check-in", async ({
  page,
  phone,
  server,
}) => {
  const [email, workerEmail] = [newAddress(), newAddress()]
  const { adminKey } = await apiClient(server.url, OPERATOR_KEY).post("/operator/companies", {
    name: "Example Builders Ltd",
    owner: { fullName: "Olive Example", email },
  })
  const [invitation] = await server.mailTo(email)
  await page.goto(/http\S+/.exec(invitation.text)![0])
  await signInByCode(page, server, email)

  await follow(page, "Add a site")
  await press(page, "Add the site")
  await expect(field(page, "Site name")).toBeFocused()
  await expect(field(page, "Centre of the site")).toHaveAccessibleDescription(/Enter the latitude/)
  await fill(page, { "Site name": "Example Wharf" })
  await page.context().grantPermissions(["geolocation"])
  await page.context().setGeolocation({ latitude: SITE_CENTRE.lat, longitude: SITE_CENTRE.lng })
  await press(page, "Use where I am standing")
  await expect(page.getByRole("figure")).toContainText("201 m by 201 m")
  await press(page, "Add the site")

  await press(page, "Invite a worker")
  await submit(page, "Send the invitation", {
    "Full name": "Ada Sample",
    "E-mail": workerEmail,
    Trade: "Joiner",
  })
  const poster = await printedPage(page, "Print the poster")
  await expect(poster.getByRole("img", { name: "The site's QR code" })).toBeVisible()
  await poster.close()

  const [site] = (await apiClient(server.url, adminKey).get("/admin/sites")).items
  await signIn(phone.page, server, workerEmail)
  await checkInAt(phone, site)
  await expect(async () => {
    await page.reload()
    await expect(rows(page, "Sites")).toContainText("1 workerAda Sample", { timeout: 3000 })
  }).toPass()
  await expect(page.getByRole("region", { name: "First steps" })).toBeHidden()
})

test("an inspector's four questions are each at most four clicks from Today", async ({
  page,
  server,
}) => {
  const { company, ada, bo, wharf, yard } = await arrangeFirm(server)
  await workShift(bo, yard, "2026-07-14T06:00:00Z", "2026-07-14T14:00:00Z")
  const rams = await company.addDocument(await samplePdf())
  await company.admin.patch(`/admin/sites/${yard.id}`, { ramsDocIds: [rams.id] })
  await addCard(ada, "CSCS", 0)
  await addCard(bo, "IPAF", 32)
  await openOffice(page, server, company)

  let clicks = 0
  await page.exposeFunction("countClicks", (more: number) => (clicks += more))
  await page.addInitScript(`
    addEventListener("click", () => countClicks(1))
    // Picking a date or an option takes one click to open the picker and one to choose.
    addEventListener("change", () => countClicks(2))`)
  async function fromToday(answer: () => Promise<void>) {
    await page.goto("/office")
    clicks = 0
    await answer()
    return clicks
  }
  async function openThatDay() {
    await follow(page, wharf.name)
    await field(page, "Date").fill("2026-07-14")
    await expect(rows(page, "Visits")).toHaveText([/Ada Sample.*14 Jul 2026, 07:30.*16:00/])
  }

  expect(await fromToday(openThatDay)).toBe(3)
  expect(
    await fromToday(async () => {
      await openThatDay()
      await follow(page, "Ada Sample")
      await expect(page.getByRole("img", { name: "Ada Sample's signature" })).toBeVisible()
      await expect(page.getByText(wharf.masterAgreementText)).toBeVisible()
    }),
  ).toBe(4)
  expect(
    await fromToday(async () => {
      await follow(page, /^Unsigned RAMS/)
      await expect(rows(page, "Unsigned RAMS")).toHaveText([/Bo <b>Demo<\/b>.*Working at height/])
    }),
  ).toBe(1)
  expect(
    await fromToday(async () => {
      await follow(page, /expiring cards/)
      await field(page, "Show").selectOption("Run out this month")
      await expect(page).toHaveURL(/show=month/)
      await expect(rows(page, "Cards")).toHaveText([/Ada Sample.*CSCS/])
    }),
  ).toBe(3)
})

test("a week goes from the gate to a payroll CSV, through a dispute, with nothing retyped", async ({
  page,
  server,
}) => {
  const { company, ada, bo, yard } = await arrangeFirm(server)
  await workShift(bo, yard, "2026-07-13T06:00:00Z", "2026-07-13T13:20:00Z")
  await workShift(bo, yard, "2026-07-15T06:00:00Z", "2026-07-15T14:00:00Z", { fix: null })
  await openOffice(page, server, company, { role: "payroll" })
  await follow(page, "Pay")
  await field(page, "From").fill("2026-07-13")
  await expect(rows(page, "Draft hours")).toHaveText([
    /Bo.*Held.*No location/,
    /Ada.*8 h 30 min.*Ready/,
  ])
  await press(page, "Decide")
  await submit(page, "Send their hours")
  await press(page, "Send to 1 worker")
  await submit(page, "Send to 1 worker")

  async function answer(worker: any, verb: string, more = {}) {
    const [{ id, revision }] = (await worker.api.get("/pay-periods")).items
    await worker.api.post(`/pay-periods/${id}/${verb}`, {
      clientId: randomUUID(),
      revision,
      ...more,
    })
  }
  await answer(ada, "confirm")
  await answer(bo, "dispute", { reason: "I stayed half an hour to unload on Wednesday." })
  await follow(page, "Today")
  await follow(page, /^Disputed hours/)
  await follow(page, bo.fullName)
  await press(page, "Settle the dispute")
  await fill(page.getByRole("group", { name: "Entry 2" }), { Hours: "8:30" })
  await submit(page, "Send to the worker", { "Your answer": "Agreed." })
  await expect(page.getByText("Wed 15 Jul: 8 h became 8 h 30 min")).toBeVisible()
  await answer(bo, "confirm")

  await follow(page, "Sent hours")
  const csv = await savedText(page, "Save CSV for payroll")
  expect(csv).toMatch(/Ada Sample.*\b8\.50?\b/)
  expect(csv).toMatch(/Bo <b>Demo<\/b>.*\b15\.83\b/)

  // Confirmed after the file was saved, so payroll has not paid it.
  const late = await company.addWorker({ fullName: "Cy Example" })
  await addHours(company, late, yard, "2026-07-14", false)
  await answer(late, "confirm")
  await press(page, "Mark many paid")
  await submit(page, "Mark as paid")
  await expect(rows(page, "Sent hours").filter({ hasText: "Paid" })).toHaveCount(2)
  expect((await savedText(page, "Save CSV for payroll")).match(/Ada|Bo <|Cy/g)).toEqual(["Cy"])
})

test("an import is previewed, adds nobody twice, and mails nobody until asked", async ({
  page,
  server,
}) => {
  const company = await server.addCompany()
  const site = await company.addSite([])
  const email = newAddress()
  const buffer = Buffer.from(
    `Crew list\n\nSurname;First name;E-mail\nPróbka;Łukasz;${email}\nDemo;Bo;none\n`,
  )
  await openOffice(page, server, company)
  async function preview() {
    await field(page, "Spreadsheet").setInputFiles({
      name: "crew.csv",
      mimeType: "text/csv",
      buffer,
    })
    await press(page, "Preview")
  }
  await follow(page, "Import a list")
  await preview()
  await expect(rows(page, "Lines")).toHaveText([
    /Line 5.*Can't be added/,
    /Line 4Łukasz Próbka.*New/,
  ])
  expect((await company.admin.get("/admin/workers")).items).toEqual([])

  await press(page, "Import 1 worker")
  await press(page, "Send invitations")
  expect(await server.mailTo(email)).toEqual([])
  await submit(page, "Send invitations")
  expect(await server.mailTo(email)).toHaveLength(1)
  expect((await company.admin.get(`/admin/sites/${site.id}`)).assignedWorkerIds).toHaveLength(1)

  await press(page, "Choose another file")
  await preview()
  await expect(rows(page, "Lines").last()).toContainText("Already here")
})

async function arrangeEverything(server: any) {
  const firm = await arrangeFirm(server)
  const { company, ada, wharf } = firm
  const rams = await company.addDocument(await samplePdf())
  await company.admin.patch(`/admin/sites/${wharf.id}`, { ramsDocIds: [rams.id] })
  await addCard(ada, "CSCS", 3)
  await addHours(company, ada, wharf, "2026-07-14", false)
  await ada.api.post("/claims", await claimRequest(ada))
  await holdDrill((await linkTo(company.admin, wharf)).api, [ada.id])
  return firm
}

/** Follows links from Today until every kind of page has been seen, and gives their paths. */
async function crawl(page: Page, look: () => Promise<void>) {
  const found = new Map([["", "/office"]])
  for (const address of found.values()) {
    await page.goto(address)
    await expect(page.getByRole("heading", { level: 1 })).not.toHaveText("No such page")
    await expect(page.getByRole("progressbar")).toHaveCount(0)
    await expect(page.getByRole("alert"), address).toHaveCount(0)
    await look()
    const links = await page
      .locator("a[href^='/office/']")
      .evaluateAll((all) => all.map((link: any) => link.href))
    for (const link of links) {
      const path = new URL(link).pathname
        .replace(/^\/office\/?/, "")
        .replaceAll(/[\da-f-]{36}/g, ":id")
      if (!found.has(path)) found.set(path, link)
    }
  }
  return [...found.keys()].sort()
}

const FOR_ALL = ["", "people", "people/:id", "records", "records/visits/:id"]
const FOR_SITES = [
  "people/cards",
  "people/mail",
  "records/roll-calls",
  "records/roll-calls/:id/:id",
  "sites",
  "sites/:id",
  "sites/:id/crew",
  "sites/:id/on-site",
  "sites/:id/wardens",
  "documents",
  "documents/:id",
  "documents/unsigned",
]
const FOR_PAY = ["pay", "pay/hours", "pay/hours/:id", "pay/claims", "pay/claims/:id"]
const FOR_OWNERS = [
  "people/import",
  "sites/new",
  "company",
  "company/keys",
  "company/retention",
  "company/access-log",
]

for (const { role, pages, unseen, closed } of [
  { role: "site_manager", pages: FOR_SITES, unseen: /Example Yard|Bo <b>|£/, closed: "pay" },
  { role: "payroll", pages: FOR_PAY, unseen: /53\.8|CSCS|declaration|@example/, closed: "sites" },
]) {
  test(`${role} is offered only their share, and all of it opens`, async ({ page, server }) => {
    const { company, wharf } = await arrangeEverything(server)
    await openOffice(page, server, company, { role, siteIds: role === "payroll" ? [] : [wharf.id] })
    const seen = await crawl(page, () => expect(page.getByRole("main")).not.toContainText(unseen))
    expect(seen).toEqual([...FOR_ALL, ...pages].sort())
    await page.goto(`/office/${closed}`)
    await expect(page.getByText("There is nothing here for you")).toBeVisible()
  })
}

test("an owner reaches every page; each passes axe, light and dark, and fits a phone", async ({
  page,
  server,
}) => {
  test.slow()
  async function audit() {
    await page.setViewportSize({ width: 1280, height: 800 })
    expect.soft(await graveViolations(page), page.url()).toEqual([])
    await page.setViewportSize({ width: 360, height: 640 })
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), page.url())
      .toBe(360)
  }
  await page.goto("/office")
  await audit()
  await openOffice(page, server, (await arrangeEverything(server)).company)
  expect(await crawl(page, audit)).toEqual(
    [...FOR_ALL, ...FOR_SITES, ...FOR_PAY, ...FOR_OWNERS].sort(),
  )

  await press(page, "Menu")
  await follow(page, "People")
  await press(page, "Invite a worker")
  await press(page, "Send the invitation")
  await expect(dialog(page).getByRole("alert")).toHaveCount(3)
  await audit()
})
