import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import { OFFICE_SESSION_KEY } from "@cwc/domain"
import type { Locator, Page } from "@playwright/test"
import { checkIn, checkOut, hoursAgo } from "../../apps/backend/test/support/check-in"
import { addStaff } from "../../apps/backend/test/support/staff"
import { test as base, expect, type Server } from "./app"

export { expect }

/** A desk far from the UK, so that any time read by the browser's own zone comes out wrong. */
export const test = base.extend({
  viewport: { width: 1280, height: 800 },
  deviceScaleFactor: 1,
  isMobile: false,
  hasTouch: false,
  timezoneId: "America/Los_Angeles",
  actionTimeout: 15_000,
  baseURL: ({ server }, provide) => provide(server.url),
  async page({ page }, provide) {
    const faults: string[] = []
    page.on("pageerror", (error) => faults.push(error.message))
    page.on("response", (answer) => {
      if (answer.status() === 403 || answer.status() >= 500)
        faults.push(`${answer.status()} ${answer.url()}`)
    })
    await provide(page)
    expect(faults).toEqual([])
  },
})

export const newAddress = () => `${randomUUID()}@example.com`

export const press = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true }).click()
export const follow = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("link", { name, exact: true }).first().click()
export const field = (within: Page | Locator, label: string) =>
  within.getByLabel(label, { exact: true })
export const dialog = (page: Page) => page.getByRole("dialog")
export const rows = (page: Page, table: string) =>
  page.getByRole("table", { name: table, exact: true }).locator("tbody tr")

export async function fill(within: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value)
}

/** Fills in the open dialog, and waits for it to be accepted. */
export async function submit(page: Page, button: string, values: Record<string, string> = {}) {
  await fill(dialog(page), values)
  await press(dialog(page), button)
  await expect(dialog(page)).toBeHidden()
}

export async function signInByCode(page: Page, server: Server, email: string) {
  await press(page, "Mail me a code")
  await expect(field(page, "Code")).toBeVisible()
  const mail = (await server.mailTo(email)).find(({ subject }) => /^\d{6}/.test(subject))
  await field(page, "Code").fill(mail.subject.slice(0, 6))
  await page.keyboard.press("Enter")
}

/** Opens the office as a new member of staff, skipping the sign-in page. */
export async function openOffice(page: Page, server: Server, company: any, details = {}) {
  const member = await addStaff(server, company, details)
  const account = { companyId: company.id, companyName: company.name, token: member.token }
  const session = JSON.stringify({
    email: member.email,
    companyId: company.id,
    accounts: [account],
  })
  await page.goto("/office")
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [OFFICE_SESSION_KEY, session],
  )
  await page.reload()
  return member
}

export async function savedText(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, button)])
  return readFile(await download.path(), "utf8")
}

/** The tab that a button opens, once it has asked the browser to print. */
export async function printedPage(page: Page, button: string) {
  await page.evaluate(() => {
    const open = window.open
    window.open = () => {
      const tab = open()!
      tab.print = () => void (tab.document.body.dataset.printed = "yes")
      return tab
    }
  })
  const [tab] = await Promise.all([page.waitForEvent("popup"), press(page, button)])
  await expect(tab.locator("body")).toHaveAttribute("data-printed", "yes")
  return tab
}

export async function workShift(worker: any, site: any, from: string, to: string, more = {}) {
  const visit = await checkIn(worker, site, { checkInAt: from, ...more })
  await checkOut(worker, visit, { checkOutAt: to })
  return visit
}

/** Two sites with a worker each. Ada was at the wharf on 14 July 2026, and is there now. */
export async function arrangeFirm(server: Server) {
  const company = await server.addCompany()
  const ada = await company.addWorker({ fullName: "Ada Sample" })
  const bo = await company.addWorker({ fullName: "Bo <b>Demo</b>" })
  const wharf = await company.addSite([ada])
  const yard = await company.addSite([bo], { name: "Example Yard" })
  const visit = await workShift(ada, wharf, "2026-07-14T06:30:20Z", "2026-07-14T15:00:00Z")
  await checkIn(ada, wharf, { checkInAt: hoursAgo(0.01) })
  return { company, ada, bo, wharf, yard, visit }
}
