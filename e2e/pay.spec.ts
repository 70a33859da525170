import { DAY_MS, formatDate, londonDate, MEGABYTE } from "@cwc/domain"
import type { Page } from "@playwright/test"
import { periodRequest } from "../apps/backend/test/support/records"
import { photoJpeg, samplePdf } from "../apps/backend/test/support/sample-files"
import { button, expect, openTab, reachHome, type Server, test } from "./support/app"

const field = (page: Page, name: string) => page.getByRole("textbox", { name })
const status = (page: Page) => page.getByTestId("pay-status")
const alert = (page: Page, text: string) => page.getByRole("alert").filter({ hasText: text })
const timeline = (page: Page) => page.getByRole("listitem")

async function openPay(page: Page, server: Server) {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  const period = await company.admin.post("/admin/pay-periods", periodRequest(worker, site))
  await reachHome(page, server, worker.email)
  await openTab(page, "Pay")
  const held = async (path: string) => (await worker.api.get(path)).items
  return { admin: company.admin, site, period, held }
}

const openPeriod = (page: Page) => button(page, /^23 Mar to 29 Mar 2026/).tap()

async function dispute(page: Page, reason: string) {
  await button(page, "Dispute").tap()
  await field(page, "Reason").fill(reason)
  await button(page, "Send dispute").tap()
}

async function startClaim(page: Page) {
  await openTab(page, "Expenses")
  await button(page, "New claim").tap()
}

async function fillClaim(page: Page, amount: string) {
  await page.getByRole("radio", { name: "Travel" }).tap()
  await field(page, "Amount").fill(amount)
  await field(page, "Description").fill("Parking at the wharf")
}

async function choose(page: Page, source: string, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent("filechooser")
  await button(page, source).tap()
  const mimeType = source.includes("PDF") ? "application/pdf" : "image/jpeg"
  await (
    await chooser
  ).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer })))
}

async function addPdf(page: Page) {
  await button(page, "Add receipt").tap()
  await choose(page, "Choose a PDF", { "parking.pdf": await samplePdf(1) })
  await expect(button(page, "Remove parking.pdf")).toBeVisible()
}

test("check 9: a short reason shows an error, and a valid one disputes the period", async ({
  phone: { page },
  server,
}) => {
  const { held } = await openPay(page, server)
  await openPeriod(page)
  await dispute(page, "Wrong")
  await expect(alert(page, "at least 10 characters")).toBeVisible()
  expect(await held("/pay-periods")).toMatchObject([{ state: "awaiting" }])

  await button(page, "Back").tap()
  await button(page, "Dispute").tap()
  await expect(field(page, "Reason")).toHaveValue("Wrong")

  await field(page, "Reason").fill("Sunday was nine hours")
  await button(page, "Send dispute").tap()
  await expect(status(page)).toHaveText("Disputed")
  await expect(button(page, "Confirm")).toBeHidden()
  expect(await held("/pay-periods")).toMatchObject([
    { state: "disputed", disputeReason: "Sunday was nine hours" },
  ])
})

test("a resolved period returns to awaiting, and confirming locks it", async ({
  phone: { page },
  server,
}) => {
  const { admin, period, held } = await openPay(page, server)
  await openPeriod(page)
  await dispute(page, "Sunday was nine hours")
  await expect(status(page)).toHaveText("Disputed")

  const adminNote = "The gate log shows you left at three."
  await admin.post(`/admin/pay-periods/${period.id}/state`, { state: "resolved", adminNote })
  await expect(status(page)).toHaveText("Awaiting")
  await expect(page.getByText(adminNote, { exact: true })).toBeVisible()
  await expect(timeline(page)).toHaveText([
    /Awaiting/,
    /Disputed/,
    /Resolved/,
    /Awaiting/,
    /Confirmed\s*Still/,
    /Paid\s*Still/,
  ])

  await button(page, "Confirm").tap()
  await button(page, "Confirm and lock").tap()
  await expect(status(page)).toHaveText("Confirmed")
  await expect(button(page, "Dispute")).toBeHidden()
  expect(await held("/pay-periods")).toMatchObject([{ state: "confirmed", revision: 2 }])
  await button(page, "Back").tap()
  await expect(button(page, /^23 Mar/)).toContainText("Confirmed")
})

test("hours changed meanwhile refuse a queued dispute, whose reason is offered again", async ({
  phone: { page, context },
  server,
}) => {
  const { admin, site, period, held } = await openPay(page, server)
  await openPeriod(page)
  await context.setOffline(true)
  await dispute(page, "Sunday was nine hours")
  await expect(status(page)).toContainText("Waiting to send")

  const entries = [{ date: "2026-03-29", hours: 8, siteId: site.id }]
  await admin.patch(`/admin/pay-periods/${period.id}`, { entries })
  await context.setOffline(false)
  await expect(alert(page, "Those hours have changed since you saw them")).toBeVisible()
  await expect(page.getByText("8 hours").last()).toBeVisible()

  await button(page, "Dispute").tap()
  await expect(field(page, "Reason")).toHaveValue("Sunday was nine hours")
  await button(page, "Send dispute").tap()
  await expect(status(page)).toHaveText("Disputed")
  await expect(page.getByRole("alert")).toBeHidden()
  expect(await held("/pay-periods")).toMatchObject([{ state: "disputed", revision: 2 }])
})

test("hours changed while the question is open are not confirmed", async ({
  phone: { page },
  server,
}) => {
  const { admin, site, period, held } = await openPay(page, server)
  await openPeriod(page)
  await button(page, "Confirm").tap()
  const entries = [{ date: "2026-03-29", hours: 2, siteId: site.id }]
  await admin.patch(`/admin/pay-periods/${period.id}`, { entries })
  await expect(page.getByText("2 hours", { exact: true }).last()).toBeVisible()
  await button(page, "Confirm and lock").tap()
  await expect(alert(page, "Those hours have changed since you saw them")).toBeVisible()
  expect(await held("/pay-periods")).toMatchObject([{ state: "awaiting" }])
})

test("check 10: a claim with a PDF shows submitted, and then paid on its timeline", async ({
  phone: { page },
  server,
}) => {
  const { admin, held } = await openPay(page, server)
  await startClaim(page)
  await fillClaim(page, "12.50")
  await addPdf(page)
  await button(page, "Submit claim").tap()
  await expect(status(page)).toHaveText("Submitted")
  await expect(timeline(page).last()).toHaveText(/Paid\s*Still to come/)
  const claims = await held("/claims")
  expect(claims).toMatchObject([
    { amountPence: 1250, state: "submitted", receipts: [{ type: "application/pdf" }] },
  ])

  const adminNote = "In Friday's pay."
  await admin.post(`/admin/claims/${claims[0].id}/state`, { state: "paid", adminNote })
  await expect(timeline(page)).toHaveText([/Submitted\d/, /Approved\d/, /Paid\d/])
  await expect(page.getByText(adminNote, { exact: true })).toBeVisible()

  await button(page, /^Receipt 1/).tap()
  await expect(page.locator("canvas")).toBeVisible()
  await button(page, "Back").tap()
  await button(page, "Back").tap()
  await expect(button(page, /^£12\.50/)).toContainText("Paid")
})

test("field case: amounts and dates as people type them", async ({ phone: { page }, server }) => {
  const { held } = await openPay(page, server)
  await startClaim(page)
  await button(page, "Submit claim").tap()
  await expect(page.getByRole("alert")).toHaveText([
    /Choose a category/,
    /Enter the amount/,
    "Enter a description.",
    "Add at least one receipt.",
  ])

  await fillClaim(page, "1,250")
  await expect(alert(page, "Did you mean 1250.00 or 1.25?")).toBeVisible()
  for (const [typed, shown] of [
    ["0", "The amount must be from £0.01 to £10,000.00."],
    ["12,50", "£12.50"],
    ["10000.01", "The amount must be from £0.01 to £10,000.00."],
    ["12.5", "£12.50"],
    ["£19.99", "£19.99"],
    ["1,250.00", "£1,250.00"],
  ] as const) {
    await field(page, "Amount").fill(typed)
    await expect(page.getByText(shown, { exact: true }).last()).toBeVisible()
  }
  for (const [typed, shown] of [
    [formatDate(londonDate(Date.now() + 2 * DAY_MS)), "The date can't be in the future."],
    ["31/02/2026", "That date doesn't exist."],
    ["03/25/2026", "There is no month 25."],
    ["2nd March 26", "Monday 2 March 2026"],
  ] as const) {
    await field(page, "Date").fill(typed)
    await expect(page.getByText(shown)).toBeVisible()
  }

  await addPdf(page)
  await button(page, "Submit claim").tap()
  await expect(status(page)).toHaveText("Submitted")
  expect(await held("/claims")).toMatchObject([{ amountPence: 125_000, date: "2026-03-02" }])
})

test("a bad receipt names its cause, and the draft is kept", async ({
  phone: { page },
  server,
}) => {
  await openPay(page, server)
  await startClaim(page)
  await fillClaim(page, "8")
  await addPdf(page)
  const [pdf, photo] = await Promise.all([samplePdf(1), photoJpeg()])
  const copies = (count: number) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.pdf`, pdf]))

  await button(page, "Add receipt").tap()
  for (const [files, cause] of [
    [{ "a.pdf": Buffer.alloc(0) }, "That receipt is empty."],
    [{ "a.pdf": Buffer.alloc(10 * MEGABYTE + 1) }, "over the 10 MB limit"],
    [{ "a.pdf": pdf.subarray(0, 200) }, "That PDF is cut short."],
    [{ "a.pdf": Buffer.from("Just some words") }, "isn't a JPEG, PNG or PDF"],
    [{ "a.pdf": photo }, "a picture, not a PDF"],
    [copies(5), "at most 5 receipts"],
  ] as const) {
    await choose(page, "Choose a PDF", files)
    await expect(alert(page, cause)).toBeVisible()
  }
  await choose(page, "Choose from photos", { "a.jpg": photo.subarray(0, 2000) })
  await expect(alert(page, "That photo is cut short.")).toBeVisible()

  await choose(page, "Choose a PDF", copies(4))
  await expect(button(page, /^Remove/)).toHaveCount(5)
  await expect(button(page, "Add receipt")).toBeHidden()
  await expect(field(page, "Amount")).toHaveValue("8")
})

test("a draft survives a reload and can be deleted; an untouched form leaves none", async ({
  phone: { page },
  server,
}) => {
  await openPay(page, server)
  await startClaim(page)
  await button(page, "Back").tap()
  await expect(page.getByText("No claims yet")).toBeVisible()

  await button(page, "New claim").tap()
  await fillClaim(page, "7,2")
  await button(page, "Add receipt").tap()
  await choose(page, "Choose from photos", { "till.jpg": await photoJpeg() })
  await expect(button(page, "Remove till.jpg")).toBeVisible()
  await expect(page.getByText("Draft saved on this phone")).toBeVisible()

  await page.reload()
  await openTab(page, "Pay")
  await openTab(page, "Expenses")
  await button(page, /^£7\.20.*Draft/).tap()
  await expect(field(page, "Amount")).toHaveValue("7,2")
  await expect(field(page, "Description")).toHaveValue("Parking at the wharf")
  await expect(page.getByRole("radio", { name: "Travel" })).toBeChecked()
  await expect(page.locator("img[src^='blob:']")).toHaveJSProperty("naturalWidth", 320)

  await button(page, "Delete draft").tap()
  await button(page, "Delete").tap()
  await expect(page.getByText("No claims yet")).toBeVisible()
})
