import { DAY_MS, londonDate } from "@cwc/domain"
import type { Page } from "@playwright/test"
import { claimRequest } from "../apps/backend/test/support/records"
import { button, expect, openTab, reachHome, reconnect, row, shown, test } from "./support/app"

/** One more than the phone keeps. */
const COUNT = 31

/** A list draws only the rows near the screen. */
async function scrollDownTo(page: Page, words: string) {
  await page.mouse.move(180, 300)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(shown(page, words)).toBeInViewport({ timeout: 300 })
  }).toPass()
}

test("Show older reaches the oldest pay period, says when it can't, and the period can be confirmed", async ({
  phone: { page, context },
  server,
}) => {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  for (let week = 0; week < COUNT; week++) {
    const date = londonDate(Date.parse("2025-01-06T12:00Z") + week * 7 * DAY_MS)
    const entries = [{ date, hours: 8, siteId: site.id }]
    await company.admin.post("/admin/pay-periods", {
      workerId: worker.id,
      start: date,
      end: date,
      entries,
    })
  }
  await reachHome(page, server, worker.email)
  await openTab(page, "Pay")
  await scrollDownTo(page, "13 Jan to 13 Jan 2025")
  await expect(row(page, "6 Jan to")).toBeHidden()

  await context.setOffline(true)
  await button(page, "Show older").tap()
  await expect(shown(page, "No connection to the server.")).toBeVisible()
  await reconnect(page)
  await button(page, "Show older").tap()
  await expect(row(page, "6 Jan to")).toHaveCount(1)
  await expect(button(page, "Show older")).toBeHidden()

  await row(page, "6 Jan to").tap()
  await button(page, "Confirm").tap()
  await button(page, "Confirm and lock").tap()
  await expect(page.getByTestId("pay-status")).toHaveText("Confirmed")
})

test("Show older reaches the oldest claim, which opens", async ({ phone: { page }, server }) => {
  const worker = await (await server.addCompany()).addWorker()
  for (let pounds = 1; pounds <= COUNT; pounds++)
    await worker.api.post("/claims", await claimRequest(worker, { amountPence: pounds * 100 }))
  await reachHome(page, server, worker.email)
  await openTab(page, "Pay")
  await openTab(page, "Expenses")
  await scrollDownTo(page, "£2.00")
  await expect(row(page, "£1.00")).toBeHidden()
  await button(page, "Show older").tap()
  await row(page, "£1.00").tap()
  await expect(page.getByTestId("pay-status")).toHaveText("Submitted")
})
