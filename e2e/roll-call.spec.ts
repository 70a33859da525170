import { checkIn, checkOut } from "../apps/backend/test/support/check-in"
import { auditScreen } from "./support/audit"
import { PHONE } from "./support/chromium"
import { box, expect, headline, openReady, press, rowsIn, stored, test } from "./support/roll-call"

test("three wardens, one with no signal for a while, end with the same missing person", async ({
  browser,
  wharf,
}) => {
  const VISITOR = '<img src=x onerror="document.title=1"> Dee'
  async function warden(label: string, canSignIn = false) {
    const page = await (await browser.newContext(PHONE)).newPage()
    await openReady(page, await wharf.addLink({ label, canSignIn }))
    return page
  }
  const phones = await Promise.all([warden("Gate", true), warden("North"), warden("South")])
  const [gate, north, south] = phones

  await gate.context().setOffline(true)
  await press(gate, "Sign someone in")
  await gate.getByLabel("Name", { exact: true }).fill(VISITOR)
  await gate.getByRole("button", { name: "Sign in as a visitor" }).dblclick()
  await press(gate, "Sign someone in")
  await gate.getByLabel("Name", { exact: true }).fill("tom")
  await press(gate, "Sign in Tom Test")
  await gate.reload()
  await expect(headline(gate)).toHaveText("5 on site")

  await press(north, "Add your name")
  await north.getByLabel("Your name").fill("Nia")
  await press(north, "Save")
  await Promise.all([gate, north].map((phone) => press(phone, "Start roll call")))
  await box(north, "Ada Example").tap()
  await expect(box(south, "Ada Example")).toContainText(/Safe · \d\d:\d\d · Nia \(North\)/)
  await expect(async () => {
    await box(south, "Pat").tap()
    expect(await box(south, "Pat").isChecked()).toBe(true)
  }).toPass()
  await box(south, "Rae Mock").press("Enter")
  await press(south, "Not here today")
  for (const name of ["Dee", "Tom Test"]) await box(gate, name).press("Enter")
  await expect(headline(gate)).toHaveText("3 missing")

  await gate.context().setOffline(false)
  for (const phone of phones) {
    await expect(phone.getByRole("checkbox", { checked: true })).toHaveCount(4)
    await expect(headline(phone)).toHaveText("1 missing")
    await expect(phone.getByText(/Heard from 2 others \d+ s ago/)).toBeVisible()
    await press(phone, "Missing first")
    await expect(rowsIn(phone, "Missing")).toHaveText([/Łukasz/])
  }

  await press(south, "End roll call")
  await press(south, "End: it was a drill")
  for (const phone of [gate, north]) await press(phone, "Report")
  for (const phone of phones) {
    await expect(rowsIn(phone, "Missing")).toHaveText([/Łukasz/])
    await expect(rowsIn(phone, "Safe")).toHaveText([
      /Pat.*by South/,
      /<img.*Dee.*by Gate/,
      /Ada/,
      /Tom/,
    ])
    await expect(rowsIn(phone, "Not here today")).toHaveText([/Rae Mock/])
    await expect(phone.locator("img")).toHaveCount(0)
    await phone.context().close()
  }
  const { items } = await wharf.admin.get(`${wharf.path}/roll-calls`)
  expect(items).toMatchObject([
    { kind: "drill", report: { counts: { missing: 1, safe: 4, absent: 1 } } },
  ])
  expect(items[0].report.people[0]).toMatchObject({
    fullName: "Łukasz Przykład",
    status: "missing",
  })
})

test("the list refreshes itself; during a roll call leavers stay and arrivals are added", async ({
  page,
  server,
  wharf,
}) => {
  const { crew, site, shifts } = wharf
  const requested: string[] = []
  page.on("request", (request) => requested.push(request.url()))
  await page.clock.install()
  await openReady(page, wharf.link)
  await expect(rowsIn(page, "On site")).toHaveText([
    /<i>Pat<\/i>/,
    /Ada.*In since/,
    /Łukasz.*Overdue/,
  ])

  await checkOut(crew[2], shifts[2], { checkOutAt: new Date(Date.now() - 60_000).toISOString() })
  await page.clock.fastForward(9_000)
  await expect(headline(page)).toHaveText("2 on site")

  await press(page, "Start roll call")
  await checkOut(crew[0], shifts[0], { method: "auto_geofence" })
  await checkIn(crew[4], site)
  await expect(headline(page)).toHaveText("3 missing")
  await expect(rowsIn(page, "Missing")).toHaveText([/Ada.*Signed out/, /Łukasz/, /Tom/])

  await page.getByRole("searchbox").fill("lukasz")
  await expect(page.getByRole("listitem")).toHaveText([/Łukasz/])
  await page.emulateMedia({ media: "print" })
  await expect(page.getByRole("listitem")).toHaveCount(5)
  await expect(page.getByRole("button")).toHaveCount(0)
  expect(requested.filter((url) => !url.startsWith(server.url))).toEqual([])
})

test("quick ticks move no row, and a second tap neither unticks nor ticks someone else", async ({
  page,
  wharf,
}) => {
  await openReady(page, wharf.link)
  await page
    .getByRole("button", { name: "Start roll call" })
    .dblclick({ position: { x: 20, y: 20 } })
  await expect(headline(page)).toHaveText("3 missing")
  await expect(page.getByRole("dialog")).toHaveCount(0)

  const places = () =>
    page
      .getByRole("checkbox")
      .evaluateAll((rows) =>
        rows.map((row) => [
          row.textContent?.match(/\w{3}/)?.[0],
          row.getBoundingClientRect().y + scrollY,
        ]),
      )
  const before = await places()
  await box(page, "Pat").dblclick()
  await box(page, "Ada Example").tap()
  await box(page, "Pat").tap()
  await expect(headline(page)).toHaveText("1 missing")
  expect(await places()).toEqual(before)

  await press(page, "Other answers for Ada Example")
  await press(page, "Undo: ticked by mistake")
  await expect(headline(page)).toHaveText("2 missing")
})

test("a tap that lands just as another warden's Start brings up the rows ticks nobody", async ({
  page,
  browser,
  wharf,
}) => {
  const other = await (await browser.newContext(PHONE)).newPage()
  for (const phone of [page, other]) await openReady(phone, wharf.link)
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      const row = document.querySelector<HTMLElement>("[role=checkbox]")
      if (row) observer.disconnect()
      row?.click()
    }).observe(document.body, { subtree: true, childList: true }),
  )
  await press(other, "Start roll call")
  await expect(headline(page)).toContainText("missing")
  expect(await headline(page).textContent()).toBe("3 missing")
  await other.context().close()
})

test("far down a long list the search is at hand, and namesakes can be told apart", async ({
  page,
  wharf: { company },
}) => {
  const crew = [
    ...Array.from({ length: 30 }, (_, n) => ({ fullName: `Worker ${n + 10}` })),
    ...["jo.same", "jo.same82"].map((name) => ({
      fullName: "Jo Same",
      email: `${name}@example.com`,
    })),
  ]
  const site = await company.addSite(
    await Promise.all(crew.map((one) => company.inviteWorker(one))),
  )
  await page.goto((await company.admin.post(`/admin/sites/${site.id}/roll-call-links`)).url)
  await press(page, "Start roll call")
  await box(page, "Worker 35").scrollIntoViewIfNeeded()
  await expect(page.getByRole("searchbox")).toBeInViewport({ ratio: 1 })

  for (const [typed, rows] of [
    ["12", [/Worker 12/]],
    ["same", [/e-mail j…/, /e-mail j…/]],
  ] as const) {
    await page.getByRole("searchbox").tap()
    await page.keyboard.type(typed)
    await expect(page.getByRole("listitem")).toHaveText(rows)
  }
  await box(page, "j…82").tap()
  await page.goBack()
  await expect(page.getByRole("dialog")).toHaveCount(0)
  await box(page, "j…82").press("Enter")
  await press(page, "Safe: I have seen them")
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/j…82/])
})

test("an erased worker's name leaves the page and its storage", async ({ page, wharf }) => {
  await openReady(page, wharf.link)
  await press(page, "Start roll call")
  await box(page, "Ada Example").tap()
  await checkOut(wharf.crew[0], wharf.shifts[0])
  for (const step of ["deactivate", "erase"])
    await wharf.admin.post(`/admin/workers/${wharf.crew[0].id}/${step}`)
  await expect
    .poll(async () => (await page.content()) + (await stored(page)))
    .not.toContain("Ada Example")
})

test("every screen passes the accessibility audit", async ({ page, context, wharf }) => {
  test.slow()
  const audit = async () => expect(await auditScreen(page)).toEqual([])
  await page.clock.install()
  await openReady(page, await wharf.addLink({ canSignIn: true }))
  await audit()
  await press(page, "Sign someone in")
  await page.getByLabel("Name", { exact: true }).fill("t")
  await audit()
  await press(page, "Cancel")
  await press(page, "Start roll call")
  await box(page, "Łukasz").tap()
  await context.setOffline(true)
  await page.clock.fastForward(2 * 60_000)
  await audit()
  for (const [opener, closer] of [
    ["Other answers for Łukasz", "Cancel"],
    ["Add person", "Cancel"],
    ["End roll call", "End: it was a real alarm"],
  ]) {
    await press(page, opener)
    await audit()
    await press(page, closer)
  }
  await audit()
  await press(page, "Back to list")
  await audit()
})
