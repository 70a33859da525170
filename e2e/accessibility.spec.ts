import { expect, test } from "@playwright/test"
import { auditScreen } from "./support/audit"
import { tourTheApp } from "./support/tour"

test("every screen passes axe in both themes, has targets of 48, and fits 320 wide at 200% text", async () => {
  test.setTimeout(480_000)
  const faults: string[] = []
  await tourTheApp(async (name, page) => {
    faults.push(...(await auditScreen(page)).map((fault) => `${name}: ${fault}`))
  })
  expect(faults).toEqual([])
})

test("the audit finds each kind of fault", async ({ page }) => {
  await page.setContent(`<!doctype html><html lang="en"><title>Faults</title>
    <meta name="viewport" content="width=device-width">
    <button>Tiny</button><p style="color: #ccc; background: #fff">Faint</p>
    <p style="white-space: nowrap; overflow: hidden">This line fits only while it is small</p>
    <div role="alertdialog" aria-label="Sure?"><button style="margin-top: 200vh; padding: 24px">Yes</button></div>`)
  expect(await auditScreen(page)).toEqual([
    expect.stringMatching(/^light: color-contrast/),
    expect.stringMatching(/^dark: color-contrast/),
    "under 48: Tiny",
    "cut off: This line fits only while it is small",
    "below the fold: Yes",
  ])
})
