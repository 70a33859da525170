import type { Page } from "@playwright/test"
import { button, drawSignature, expect } from "./app"

export const shown = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true })

/** A list row, by the words that it starts with. */
export const row = (page: Page, title: string) => button(page, new RegExp(`^${title}`))

export async function scrollToEnd(page: Page) {
  const pages = page.getByRole("region", { name: "Document pages" })
  await expect(pages.locator("canvas").first()).toBeVisible()
  await pages.evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight))
}

export async function drawAndContinue(page: Page) {
  await button(page, "Read and sign").tap()
  await drawSignature(page)
  await button(page, "Continue").tap()
}

/** From an open, pending document. */
export async function readAndSign(page: Page) {
  await scrollToEnd(page)
  await drawAndContinue(page)
  await button(page, "Confirm and sign").tap()
  await expect(shown(page, /^Signed \d/)).toBeVisible()
}

/** The signal returns. Chromium raises no event of its own once a signature has been drawn. */
export async function reconnect(page: Page) {
  await page.context().setOffline(false)
  await page.evaluate(() => window.dispatchEvent(new Event("online")))
}
