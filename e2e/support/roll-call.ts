import { expect, type Page } from "@playwright/test"
import { checkIn, checkOut, hoursAgo } from "../../apps/backend/test/support/check-in"
import { test as base, type Server } from "./app"

export { expect }

const NAMES = ["Ada Example", "Łukasz Przykład", "<i>Pat</i> Sample", "Rae Mock", "Tom Test"]

/** The first three are on site, Rae has just been signed out, and Tom has not been seen. */
async function seedSite(server: Server) {
  const company = await server.addCompany()
  const crew = await Promise.all(NAMES.map((fullName) => company.addWorker({ fullName })))
  const site = await company.addSite(crew)
  const shifts = await Promise.all(
    [2, 15, 1, 3].map((hours, n) => checkIn(crew[n], site, { checkInAt: hoursAgo(hours) })),
  )
  await checkOut(crew[3], shifts[3], { method: "auto_geofence", checkOutAt: hoursAgo(0.1) })
  const path = `/admin/sites/${site.id}`
  const addLink = (settings = {}) => company.admin.post(`${path}/roll-call-links`, settings)
  return { company, admin: company.admin, crew, site, shifts, path, addLink, link: await addLink() }
}

export const test = base.extend<{ wharf: Awaited<ReturnType<typeof seedSite>> }>({
  wharf: async ({ server }, provide) => provide(await seedSite(server)),
})

export const headline = (page: Page) => page.getByTestId("headline")
export const box = (page: Page, name: string | RegExp) => page.getByRole("checkbox", { name })
export const rowsIn = (page: Page, section: string) =>
  page.getByRole("region", { name: new RegExp(`^${section}`) }).getByRole("listitem")
export const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage))

/** By keyboard, since the page would take two quick taps in one place for a double tap. */
export const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).press("Enter")

export async function openReady(page: Page, link: { url: string }) {
  await page.goto(link.url)
  await expect(page.getByText(/^✓ Ready to work offline/)).toBeVisible()
}
