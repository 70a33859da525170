import { expect, type Page, test } from "@playwright/test"
import { checkIn, checkOut, hoursAgo } from "../apps/backend/test/support/check-in"
import { spawnStandIn } from "../apps/backend/test/support/stand-in-process"
import { auditScreen } from "./support/audit"

let server: Awaited<ReturnType<typeof spawnStandIn>>
test.beforeAll(async () => {
  server = await spawnStandIn()
})
test.afterAll(() => server.stop())

const NAMES = ["Ada Example", "Łukasz Przykład", "<i>Pat</i> Sample", "Rae Mock", "Tom Test"]

/** The first three are on site, Rae has just been signed out, and Tom has not been seen. */
async function openRollCall(page: Page) {
  const company = await server.addCompany()
  const crew = await Promise.all(NAMES.map((fullName) => company.addWorker({ fullName })))
  const site = await company.addSite(crew)
  const shifts = await Promise.all(
    [2, 15, 1, 3].map((hours, n) => checkIn(crew[n], site, { checkInAt: hoursAgo(hours) })),
  )
  await checkOut(crew[3], shifts[3], { method: "auto_geofence" })
  const links = `/admin/sites/${site.id}/roll-call-links`
  const link = await company.admin.post(links)
  await page.clock.install()
  await page.goto(link.url)
  await expect(headline(page)).toHaveText("3 on site")
  return { crew, site, shifts, link, revoke: () => company.admin.delete(`${links}/${link.id}`) }
}

const press = (page: Page, name: string) => page.getByRole("button", { name }).tap()
const box = (page: Page, name: string) => page.getByRole("checkbox", { name })
const headline = (page: Page) => page.locator("#headline")
const onSite = (page: Page) => page.getByRole("region", { name: /^On site/ }).getByRole("listitem")
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage))

test("the list refreshes itself, then freezes: leavers stay and arrivals are added", async ({
  page,
}) => {
  const requested: string[] = []
  page.on("request", (request) => requested.push(request.url()))
  const { crew, site, shifts } = await openRollCall(page)
  await expect(onSite(page)).toHaveText([/<i>Pat<\/i>/, /Ada.*Joiner · since/, /Łukasz.*Overdue/])
  await expect(page.getByText(/This link works until/)).toBeVisible()

  await checkOut(crew[2], shifts[2])
  await page.clock.fastForward(10_000)
  await expect(headline(page)).toHaveText("2 on site")

  await press(page, "Start roll call")
  await checkOut(crew[0], shifts[0], { method: "auto_geofence" })
  await checkIn(crew[4], site)
  await page.clock.fastForward(10_000)
  await expect(onSite(page)).toHaveText([/Ada.*Signed out/, /Łukasz/, /Tom.*Added during/])
  await expect(headline(page)).toHaveText("3 missing")

  await page.getByRole("searchbox").fill("lukasz")
  await expect(page.getByRole("listitem")).toHaveText([/Łukasz/])
  await page.getByText("Łukasz Przykład").tap()
  await expect(headline(page)).toHaveText("2 missing")
  await page.emulateMedia({ media: "print" })
  await expect(page.getByRole("listitem")).toHaveCount(5)
  await expect(page.getByRole("button")).toHaveCount(0)
  expect(requested.filter((url) => !url.startsWith(server.url))).toEqual([])
})

test("ticks survive lost signal and a reload with none, until the end is confirmed", async ({
  page,
  context,
}) => {
  await openRollCall(page)
  await page.evaluate(() => navigator.serviceWorker.ready)
  await context.setOffline(true)
  await press(page, "Start roll call")
  await box(page, "Ada Example").tap()
  await page.clock.fastForward(5 * 60_000)
  expect((await page.reload())?.fromServiceWorker()).toBe(true)

  await expect(headline(page)).toHaveText("2 missing")
  await expect(box(page, "Ada Example")).toBeChecked()
  await box(page, "Łukasz").tap()
  await expect(page.getByText("List is 5 min old")).toBeInViewport()

  await context.setOffline(false)
  await expect(page.getByText(/List updated/)).toBeVisible()
  await press(page, "End roll call")
  await expect(page.getByRole("dialog")).toContainText("1 missing")
  await press(page, "Keep going")
  await expect(headline(page)).toHaveText("1 missing")
  await press(page, "End roll call")
  await press(page, "End and clear ticks")
  await press(page, "Start roll call")
  await expect(headline(page)).toHaveText("3 missing")
})

test("no double tap ticks off the wrong person", async ({ page }) => {
  await openRollCall(page)
  await page.getByRole("button", { name: "Start roll call" }).dblclick()
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0)

  await box(page, "Pat").tap()
  await press(page, "Hide ticked")
  await expect(onSite(page)).toHaveText([/Ada/, /Łukasz/])
  await box(page, "Ada Example").dblclick()
  await expect(headline(page)).toHaveText("2 missing")
  await press(page, "Show ticked")
  await expect(onSite(page)).toHaveCount(3)
})

test("far down a long list, the search is at hand and the next name replaces the last", async ({
  page,
}) => {
  const company = await server.addCompany()
  const names = Array.from({ length: 40 }, (_, n) => `Worker ${n + 10}`)
  const site = await company.addSite(
    await Promise.all(names.map((fullName) => company.inviteWorker({ fullName }))),
  )
  await page.goto((await company.admin.post(`/admin/sites/${site.id}/roll-call-links`)).url)
  await press(page, "Start roll call")
  await expect(page.getByRole("button", { name: "End roll call" })).toBeInViewport()
  await box(page, "Worker 45").tap()
  await expect(page.getByRole("searchbox")).toBeInViewport({ ratio: 1 })

  for (const typed of ["12", "37"]) {
    await page.getByRole("searchbox").tap()
    await page.keyboard.type(typed)
    await expect(page.getByRole("listitem")).toHaveText([new RegExp(`Worker ${typed}`)])
    await box(page, `Worker ${typed}`).tap()
  }
})

test("a second tab shares the roll call and undoes no tick", async ({ page, context }) => {
  const { link } = await openRollCall(page)
  const second = await context.newPage()
  await second.goto(`${link.url}.`)
  await press(second, "Start roll call")
  await box(second, "Ada Example").tap()
  await box(page, "Łukasz").tap()
  for (const tab of [page, second]) await expect(headline(tab)).toHaveText("1 missing")
})

test("a revoked link wipes the phone's copy; someone else's error page does not", async ({
  page,
}) => {
  const { revoke } = await openRollCall(page)
  await page.route("**/list", (route) => route.fulfill({ status: 401, json: { error: "Wi-Fi" } }))
  await page.clock.fastForward(2 * 60_000)
  await expect(page.getByText("List is 2 min old")).toBeVisible()
  expect(await stored(page)).toContain("Ada Example")

  await revoke()
  await page.unrouteAll({ behavior: "wait" })
  await page.clock.fastForward(10_000)
  await expect(page.getByText(/expired, been revoked/)).toBeVisible()
  expect(await stored(page)).toBe("{}")
  expect(await page.content()).not.toContain("Ada Example")
})

test("an expired link wipes the phone's copy even with no signal", async ({ page, context }) => {
  const { link } = await openRollCall(page)
  await context.setOffline(true)
  await page.clock.setSystemTime(Date.parse(link.expiresAt) + 60_000)
  await expect(page.getByText(/expired, been revoked/)).toBeVisible()
  expect(await stored(page)).toBe("{}")
})

test("the page passes the accessibility audit in each state", async ({ page, context }) => {
  const audit = async () => expect(await auditScreen(page)).toEqual([])
  await openRollCall(page)
  await audit()
  await press(page, "Start roll call")
  await box(page, "Łukasz").tap()
  await context.setOffline(true)
  await page.clock.fastForward(3 * 3_600_000)
  await expect(page.getByText(/For a new alarm/)).toBeVisible()
  await audit()
  await press(page, "End roll call")
  await audit()
})
