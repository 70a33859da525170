import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { HOUR_MS } from "@cwc/domain"
import { apiClient } from "../../apps/backend/test/support/api"
import { spawnServer } from "../../apps/backend/test/support/stand-in-process"
import {
  button,
  confirmEveryItem,
  drawSignature,
  expect,
  fillDeclaration,
  openPhone,
  openTab,
  type Phone,
  reconnect,
  row,
  scan,
  siteStatus,
} from "./app"
import { scrollToEnd } from "./documents"
import { like, say } from "./words"

export type Stop = (name: string, page: Phone["page"]) => Promise<void>

interface Tour extends Phone {
  admin: ReturnType<typeof apiClient>
  /** Waits until this phrase is on the screen, then makes the stop. */
  see(name: string, words: string): Promise<void>
}

async function signInAsAlex({ page, see, context }: Tour, demoPage: Phone["page"]) {
  await page.goto("/")
  await see("sign-in", "E-mail or invite link")
  await page.getByLabel(say(page, "E-mail or invite link")).fill("stranger@example.com")
  await button(page, "Continue").tap()
  await see("no-invitation", "No invitation found. Ask your employer to invite you.")
  await page.getByLabel(say(page, "E-mail or invite link")).fill("alex.demo@example.com")
  await button(page, "Continue").tap()
  await expect(demoPage.locator("#code")).toHaveText(/\d{6}/)
  await see("code", "We sent a 6-digit code to {{address}}")
  await page
    .getByLabel(say(page, "Code"), { exact: true })
    .fill(await demoPage.locator("#code").innerText())
  await button(page, "Sign in").tap()
  await see("location-prompt", "Confirm you're at the site")
  await button(page, "Not now").tap()
  await button(page, "Scan to check in").tap()
  await see("camera-needed", "Camera access is needed")
  await context.grantPermissions(["camera", "geolocation"])
  await page.reload()
}

async function checkInAndOut(tour: Tour) {
  const { page, see, context, admin } = tour
  const { items } = await admin.get("/admin/sites")
  const wharf = items.find(({ name }: { name: string }) => name === "Example Wharf")
  await see("home", "Waiting for your signature")
  await scan(tour, null)
  await see("scan", "Point at the code on the site gate")
  await button(page, "Close").tap()
  await scan(tour, "https://example.com/menu")
  await see("scan-rejected", "This code isn't for a site you're assigned to.")
  await button(page, "Close").tap()

  await scan(tour, wharf.qrToken)
  await see("declaration", "Still needed: {{items}}")
  await page.getByRole("radio", { name: say(page, "No") }).tap()
  await see("declaration-unfit", "Speak to the site manager before entering.")
  await page.getByRole("button", { name: wharf.rams[0].title }).tap()
  await see("rams", "Page {{page}} of {{pageCount}}")
  await button(page, "Back").tap()
  await confirmEveryItem(page)
  await drawSignature(page)
  await see("declaration-signed", "Ready to check in")
  await button(page, "Back").tap()
  await see("declaration-discard", "Keep editing")
  await button(page, "Keep editing").tap()

  await context.setOffline(true)
  await button(page, "Submit").tap()
  await see("home-saved", "Saved on this phone, not on the fire roll call yet")
  await button(page, say(page, "{{count}} queued actions", { count: 1 })).tap()
  await see("sync", "Sync now")
  await button(page, "Close").tap()
  await scan(tour, wharf.qrToken)
  await see("already-on-site-unsent", "Already on site")
  await button(page, "Done").tap()
  await openTab(page, "Profile")
  await row(page, "Sign out").tap()
  await see("sign-out-on-site", "Check out and sign out")
  await button(page, "Sign out only").tap()
  await see("sign-out-unsent", "Not everything has been sent")
  await button(page, "Stay signed in").tap()
  await openTab(page, "Home")
  await reconnect(page)
  await see("home-on-site", "All synced")
  await scan(tour, wharf.qrToken)
  await see("already-on-site", "Already on site")
  await button(page, "Done").tap()
  await button(page, "Check out").tap()
  await see("check-out", "Leaving {{siteName}}?")
  await button(page, "Stay on site").tap()
  await page.clock.setSystemTime(Date.now() + 20 * HOUR_MS)
  await button(page, "Check out").tap()
  await see("check-out-forgotten", "When did you leave {{siteName}}?")
  await button(page, "I left earlier").tap()
  await see("left-earlier", "What time did you leave?")
  await button(page, "Cancel").tap()
  await page.clock.setSystemTime(Date.now())
  await button(page, "Check out").tap()
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: say(page, "Check out") })
    .tap()
  await expect(siteStatus(page)).toContainText(like(page, "{{ending}}, after {{duration}}."))

  await fillDeclaration(tour, wharf)
  await admin.post(`/admin/sites/${wharf.id}/rotate-qr`)
  await button(page, "Submit").tap()
  await see("home-refused", "Your check-in at {{siteName}} was not accepted")
  await button(page, say(page, "{{count}} not accepted", { count: 1 })).tap()
  await see("sync-refused", "Dismiss")
  await button(page, "Dismiss").tap()
  await button(page, "Close").tap()
}

async function signADocument({ page, see }: Tour) {
  await openTab(page, "Documents")
  await see("documents", "To sign")
  await button(page, like(page, "To sign")).first().tap()
  await see("document", "Read and sign")
  await scrollToEnd(page)
  await button(page, "Read and sign").tap()
  await drawSignature(page)
  await see("document-signature", "Continue")
  await button(page, "Continue").tap()
  await see("document-confirm", "Confirm and sign")
  await button(page, "Confirm and sign").tap()
  await see("document-signed", "Stamped copy")
  await button(page, "Stamped copy").tap()
  await see("stamped-copy", "Save or share")
  await button(page, "Back").tap()
  await button(page, "Back").tap()
}

async function reviewPay({ page, see }: Tour) {
  await openTab(page, "Pay")
  await see("hours", "Awaiting")
  await button(page, like(page, "Awaiting")).first().tap()
  await see("period", "Dispute")
  await button(page, "Confirm").tap()
  await see("confirm-hours", "Confirm and lock")
  await button(page, "Cancel").tap()
  await button(page, "Dispute").tap()
  await button(page, "Send dispute").tap()
  await see("dispute", "Enter the reason.")
  await button(page, "Back").tap()
  await button(page, "Back").tap()
  await openTab(page, "Expenses")
  await see("expenses", "Approved")
  await button(page, like(page, "Approved")).first().tap()
  await see("claim", "Submitted")
  await button(page, "Back").tap()
  await button(page, "New claim").tap()
  await see("claim-form", "Category")
  await button(page, "Submit claim").tap()
  await see("claim-form-errors", "Add at least one receipt.")
  await button(page, "Add receipt").tap()
  await see("receipt-source", "Choose a PDF")
  await button(page, "Close").tap()
  await button(page, "Back").tap()
}

async function reviewProfile({ page, see }: Tour) {
  await openTab(page, "Profile")
  await page.getByRole("heading", { name: "Alex Demo", level: 2 }).scrollIntoViewIfNeeded()
  await see("profile", "All signing history")
  for (const [name, opener, words, closer] of [
    ["certification-form", "Add certification", "Save certification", "Back"],
    ["signing-history", "All signing history", "Example Wharf", "Back"],
    ["card", "CSCS", "Correct details", "Back"],
    ["activity-log", "Activity log", "Share the log", "Close"],
    ["deletion", "Request data deletion", "Ask for your data to be deleted?", "Cancel"],
    ["sign-out", "Sign out", "Sign out?", "Stay signed in"],
  ] as const) {
    await row(page, opener).tap()
    await see(name, words)
    await button(page, closer).tap()
  }
  await see("settings", "Language")
  await row(page, "CSCS").tap()
  await button(page, "Remove").tap()
  await see("card-remove", "Remove this card?")
  await button(page, "Keep card").tap()
  await button(page, "Back").tap()
  await row(page, "Your data").tap()
  await see("your-data", "Visitors' names")
  await openTab(page, "Who looked")
  await see("who-looked", "Owner")
  await openTab(page, "Phones")
  await see("phones", "This phone")
}

/** Walks the demo's worker through every screen, calling `stop` at each. */
export async function tourTheApp(stop: Stop, contextOptions = {}): Promise<void> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "cwc-tour-"))
  const demo = await spawnServer("demo", { DATA_DIR })
  const phone = await openPhone(demo.url, { permissions: [], ...contextOptions })
  try {
    const demoPage = await (await phone.context.browser()!.newContext()).newPage()
    await demoPage.goto(`${demo.url}/demo`)
    const tour: Tour = {
      ...phone,
      admin: apiClient(demo.url, await demoPage.locator("#admin-key").innerText()),
      async see(name, words) {
        await phone.page
          .getByText(like(phone.page, words))
          .filter({ visible: true })
          .first()
          .waitFor()
        await stop(name, phone.page)
      },
    }
    await signInAsAlex(tour, demoPage)
    for (const leg of [checkInAndOut, signADocument, reviewPay, reviewProfile]) await leg(tour)
    expect(phone.faults).toEqual([])
  } finally {
    await phone.close()
    await demo.stop()
    await rm(DATA_DIR, { recursive: true })
  }
}
