import type { Page } from "@playwright/test"
import { button, drawSignature, expect, shown } from "./app"
import { say } from "./words"

export async function scrollToEnd(page: Page) {
  const pages = page.getByRole("region", { name: say(page, "Document pages") })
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
