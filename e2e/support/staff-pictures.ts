import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { chromium, expect } from "@playwright/test"
import { spawnServer } from "../../apps/backend/test/support/stand-in-process"
import { BROWSER_OPTIONS, PHONE } from "./chromium"
import { headline, press } from "./roll-call"

/** The demo's roll call on a phone and its office on a laptop, each as high as the worker's screens. */
export async function pictureWardenAndOffice() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "cwc-pictures-"))
  const demo = await spawnServer("demo", { DATA_DIR })
  const browser = await chromium.launch(BROWSER_OPTIONS)
  try {
    const context = await browser.newContext({ ...PHONE, isMobile: false })
    const page = await context.newPage()
    await page.goto(`${demo.url}/demo`)
    const [office] = await Promise.all([page.waitForEvent("popup"), press(page, "Open the office")])
    await office.setViewportSize({ width: 1040, height: PHONE.viewport.height })
    await office.getByRole("link", { name: "Claims to decide" }).waitFor()
    await office.waitForLoadState("networkidle")

    const link = page.getByRole("link", { name: "fire warden's roll call" })
    await page.goto(demo.url + (await link.getAttribute("href")))
    await page.getByRole("button", { name: "Start roll call" }).click()
    await page.getByRole("checkbox").first().click({ delay: 1000 })
    await expect(headline(page)).toContainText("missing")
    return [await page.screenshot(), await office.screenshot()]
  } finally {
    await browser.close()
    await demo.stop()
    rmSync(DATA_DIR, { recursive: true })
  }
}
