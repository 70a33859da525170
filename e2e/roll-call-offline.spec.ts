import { once } from "node:events"
import { readFile } from "node:fs/promises"
import { createServer, request as forward } from "node:http"
import { gzipSync } from "node:zlib"
import { box, expect, headline, openReady, press, rowsIn, stored, test } from "./support/roll-call"

const API = /\/roll-call\/(people|marks)/
const RELEASED = JSON.parse(await readFile("e2e/releases/warden-phone-0.2.0.json", "utf8"))

/** Stands between the phone and the server. Whatever `relay.intercept` answers true to is not passed on. */
async function openRelay(link: { url: string }) {
  const { origin, pathname, hash } = new URL(link.url)
  const listener = createServer((request, response) => {
    if (relay.intercept(request.url, response)) return
    const { method, headers } = request
    const onward = forward(origin + request.url, { method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode!, answer.headers)),
    )
    request.pipe(onward.on("error", () => response.destroy()))
  })
  await once(listener.listen(0, "127.0.0.1"), "listening")
  const relay = {
    url: `http://127.0.0.1:${(listener.address() as { port: number }).port}${pathname}${hash}`,
    intercept: (_path, _response): unknown => false,
    close: () => listener.close().closeAllConnections(),
  }
  return relay
}

test("with a signal that connects but carries nothing, a reload shows the saved list at once", async ({
  page,
  wharf,
}) => {
  const relay = await openRelay(wharf.link)
  await openReady(page, relay)
  await press(page, "Start roll call")
  relay.intercept = () => true
  await box(page, "Ada Example").tap()
  for (let reload = 0; reload < 3; reload++) {
    await page.reload({ timeout: 8000 })
    await expect(box(page, "Ada Example")).toBeChecked({ timeout: 8000 })
  }
  relay.close()
})

test("with no signal the list shows its age, and days later an unended drill counts for nothing", async ({
  page,
  context,
  wharf,
}) => {
  await page.clock.install()
  await openReady(page, wharf.link)
  await context.setOffline(true)
  await press(page, "Start roll call")
  for (const name of ["Pat", "Ada Example", "Łukasz"]) await box(page, name).tap()
  await page.clock.fastForward(3 * 60_000)
  expect((await page.reload())?.fromServiceWorker()).toBe(true)
  await expect(headline(page)).toHaveText("0 missing")
  await expect(page.getByText("List is 3 min old")).toBeInViewport()
  await expect(page.getByText("Others last heard 3 min ago")).toBeInViewport()

  await page.clock.fastForward(3 * 24 * 3_600_000)
  await page.reload()
  await expect(headline(page)).toHaveText("3 on site")
  await press(page, "Start roll call")
  await expect(headline(page)).toHaveText("3 missing")
})

test("a warden who comes back to a quiet roll call, or to its report, sees no old count unasked", async ({
  page,
  context,
  wharf,
}) => {
  await page.clock.install()
  await openReady(page, wharf.link)
  await context.setOffline(true)
  await press(page, "Start roll call")
  await box(page, "Ada Example").tap()
  for (const [answer, count] of [
    ["Same alarm: keep its ticks", "2 missing"],
    ["New alarm: count again", "3 missing"],
  ]) {
    await page.clock.fastForward(6 * 60_000)
    await expect(page.getByRole("dialog", { name: "Is this the same alarm?" })).toBeVisible()
    await expect(page.getByRole("checkbox")).toHaveCount(0)
    await press(page, answer)
    await expect(headline(page)).toHaveText(count)
  }
  await press(page, /^Same alarm as at/)
  await press(page, "Same alarm: keep its ticks")
  await expect(rowsIn(page, "Safe")).toHaveText([/Ada/])

  await press(page, "End roll call")
  await press(page, "End: it was a drill")
  await expect(page.getByText("Result: 2 missing")).toBeVisible()
  await page.clock.fastForward(6 * 60_000)
  await expect(page.getByRole("button", { name: "Start roll call" })).toBeVisible()
})

test("a second tab shares the roll call with no signal, and undoes no tick", async ({
  page,
  context,
  wharf,
}) => {
  await openReady(page, wharf.link)
  await context.setOffline(true)
  const second = await context.newPage()
  await second.goto(`${wharf.link.url}.`)
  await press(second, "Start roll call")
  await box(second, "Ada Example").tap()
  await expect(box(page, "Ada Example")).toBeChecked()
  await box(page, "Łukasz").tap()
  for (const tab of [page, second]) await expect(headline(tab)).toHaveText("1 missing")
})

test("a revoked link wipes the phone's copy; someone else's error page does not", async ({
  page,
  wharf,
}) => {
  await page.clock.install()
  await openReady(page, wharf.link)
  await page.route(API, (route) => route.fulfill({ status: 401, json: { error: "Wi-Fi" } }))
  await page.clock.fastForward(2 * 60_000)
  await expect(page.getByText("List is 2 min old")).toBeVisible()
  expect(await stored(page)).toContain("Ada Example")

  await wharf.admin.delete(`${wharf.path}/roll-call-links/${wharf.link.id}`)
  await page.unrouteAll({ behavior: "wait" })
  await expect(page.getByText(/expired, been revoked/)).toBeVisible()
  expect(await stored(page)).toBe("{}")
  expect(await page.content()).not.toContain("Ada Example")
})

test("an expired link wipes the phone's copy even with no signal", async ({
  page,
  context,
  wharf,
}) => {
  await page.clock.install()
  await openReady(page, wharf.link)
  await context.setOffline(true)
  await page.clock.setSystemTime(Date.parse(wharf.link.expiresAt) + 60_000)
  await expect(page.getByText(/expired, been revoked/)).toBeVisible()
  expect(await stored(page)).toBe("{}")
})

test("a link that expires during a roll call keeps its list, through a reload, until after the End", async ({
  page,
  context,
  wharf,
}) => {
  await page.clock.install()
  await openReady(page, wharf.link)
  await context.setOffline(true)
  await page.clock.setSystemTime(Date.parse(wharf.link.expiresAt) - 2 * 60_000)
  await press(page, "Start roll call")
  await page.clock.fastForward(3 * 60_000)
  await page.reload()
  await expect(headline(page)).toHaveText("3 missing")
  await expect(
    page.getByText("This link has expired, and stops after this roll call."),
  ).toBeVisible()

  await press(page, "End roll call")
  await press(page, "End: it was a drill")
  await expect(page.getByText("Result: 3 missing")).toBeVisible()
  await page.clock.fastForward(31 * 60_000)
  await expect(page.getByText(/expired, been revoked/)).toBeVisible()
  expect(await stored(page)).not.toContain("Ada Example")
})

test("a browser that keeps nothing says that it isn't ready, and still runs a roll call", async ({
  page,
  wharf,
}) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(Navigator.prototype, "serviceWorker")
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Blocked", "SecurityError")
      },
    })
  })
  await page.goto(wharf.link.url)
  await expect(page.getByText(/Not ready to work offline/)).toBeVisible()
  await press(page, "Start roll call")
  await box(page, "Ada Example").tap()
  await expect(headline(page)).toHaveText("2 missing")
})

const NEWER_SCRIPT =
  `AbortSignal.timeout AbortSignal.any structuredClone requestIdleCallback BroadcastChannel
  HTMLDialogElement.prototype.showModal Crypto.prototype.randomUUID Navigator.prototype.locks URL.canParse
  Object.hasOwn Object.groupBy Map.groupBy Promise.withResolvers String.prototype.at Array.prototype.at
  Array.prototype.findLast Array.prototype.findLastIndex Array.prototype.toSorted Array.prototype.toReversed
  Array.prototype.toSpliced Array.prototype.with Set.prototype.union Set.prototype.difference
  Iterator.prototype.toArray`.split(/\s+/)
const NEWER_STYLE =
  /@layer|@container|:has\(|oklch\(|\d[dsl]vh|&|[{;](translate|scale|rotate):|\((width|height)[<>]/

test("the page is small, and needs nothing that Safari 15 or Chrome 90 lacks", async ({
  page,
  server,
  wharf,
}) => {
  const faults: Error[] = []
  page.on("pageerror", (error) => faults.push(error))
  await page.addInitScript(NEWER_SCRIPT.map((name) => `delete globalThis.${name}`).join("\n"))
  await openReady(page, wharf.link)
  await press(page, "Start roll call")
  await box(page, "Ada Example").tap()
  await press(page, "End roll call")
  await press(page, "End: it was a drill")
  await expect
    .poll(async () => (await wharf.admin.get(`${wharf.path}/roll-calls`)).items)
    .toHaveLength(1)
  expect(faults).toEqual([])

  const html = String(await server.anonymous.get("/roll-call"))
  const read = async (files: RegExp) =>
    (await Promise.all(html.match(files)!.map((file) => server.anonymous.get(file)))).join("")
  const script = await read(/\/web\/[\w-]+\.js/g)
  const isCalled = (name: string) =>
    new RegExp(`${name.includes(".") ? "\\." : "\\b"}${name.split(".").pop()}\\(`).test(script)
  expect(NEWER_SCRIPT.filter(isCalled)).toEqual([])
  expect(gzipSync(script).length).toBeLessThan(100_000)
  expect((await read(/\/web\/[\w-]+\.css/g)).match(NEWER_STYLE)?.[0]).toBeUndefined()
})

test("a phone that holds 0.2.0's page moves to this one by itself, with its list and ticks", async ({
  page,
  context,
  wharf,
}) => {
  const relay = await openRelay(wharf.link)
  const released = {
    "/roll-call": [
      "text/html",
      '<script type="module" src="/roll-call/page.js"></script>The old page',
    ],
    "/roll-call/page.js": [
      "text/javascript",
      'navigator.serviceWorker.register("/roll-call-offline.js", { scope: "/roll-call" })',
    ],
    "/roll-call-offline.js": ["text/javascript", RELEASED.serviceWorker],
  }
  relay.intercept = (path, response) =>
    released[path] && response.setHeader("content-type", released[path][0]).end(released[path][1])
  await page.clock.install({ time: RELEASED.saved.fetchedAt + 3 * 60_000 })
  await page.goto(relay.url)
  await page.evaluate(async (saved) => {
    localStorage.setItem(`roll-call:1:${location.hash.slice(1)}`, JSON.stringify(saved))
    await navigator.serviceWorker.ready
  }, RELEASED.saved)

  relay.intercept = (path, response) => API.test(path) && response.destroy()
  await page.reload()
  await expect(headline(page)).toHaveText("1 missing", { timeout: 30_000 })
  await context.setOffline(true)
  await page.reload()
  for (const [section, name] of Object.entries({
    Missing: /Ben/,
    "May be on site": /Rae/,
    "Not seen": /Una/,
    Safe: /Ada.*10:02/,
    "Not here today": /Tom/,
  })) {
    await expect(rowsIn(page, section)).toHaveText([name])
  }
  expect(await stored(page)).not.toContain("roll-call:1:")

  relay.intercept = () => false
  await context.setOffline(false)
  await expect(rowsIn(page, "On site")).toHaveText([/Pat/, /Ada/, /Łukasz/])
  expect(await stored(page)).not.toContain("Ben Sample")
  relay.close()
})
