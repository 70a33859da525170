import { MINUTE_MS, WARDEN_HISTORY_MS } from "@cwc/domain"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { startTestServer } from "../../backend/test/support/test-server"
import { forgetIfExpired } from "../src/warden/phone/dead-link"
import { pass, siteWith, statusesIn, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

/** Both links have two minutes left. */
async function lastMinutes() {
  const world = await siteWith(server, ["Ann", "Bob"])
  const [north, south] = [await world.addWarden("North"), await world.addWarden("South")]
  vi.setSystemTime(Date.parse(north.link.expiresAt) - 2 * MINUTE_MS)
  await syncAll(north, south)
  /** An open page checks its link every second. */
  function wait(minutes: number) {
    pass(minutes)
    for (const warden of [north, south]) forgetIfExpired(warden.store, warden.now())
  }
  const northLink = `/admin/sites/${world.site.id}/roll-call-links/${north.link.id}`
  return { ...world, north, south, northLink, wait }
}

async function expectShutOut(warden) {
  await warden.sync()
  expect(warden.statuses.at(-1)).toBe(401)
  expect(warden.storedText()).not.toContain("Ann")
}

test("a roll call outlasts its links, through a lapse to its report, and then they stop", async () => {
  const { crew, north, south, wait, reports } = await lastMinutes()
  north.start()
  await syncAll(north, south)
  wait(3)
  north.tick(crew.Ann.id, "safe")
  await syncAll(north, south)
  expect(south.statusByName()).toEqual({ Ann: "safe", Bob: "missing" })
  wait(20)
  south.resume()
  south.end("real")
  wait(2)
  await syncAll(south, north)
  expect((await reports()).map(statusesIn)).toEqual([{ Ann: "safe", Bob: "missing" }])

  wait(30)
  expect(north.storedText()).not.toContain("Ann")
  await expectShutOut(north)
})

test("a warden who hears of the roll call only after their link expires can join it", async () => {
  const { north, south, wait } = await lastMinutes()
  north.start()
  await north.sync()
  wait(3)
  await south.syncList()
  wait(0.05)
  await south.syncMarks()
  expect(south.lines().headline.text).toBe("2 missing")
})

test("a roll call that the server never heard of stays on its phone, and is sent on renewal", async () => {
  const { admin, crew, north, northLink, wait, reports } = await lastMinutes()
  north.start()
  wait(3)
  north.tick(crew.Ann.id, "safe")
  await north.sync()
  expect(north.lines()).toMatchObject({
    headline: { text: "1 missing" },
    wardens: { text: "Ticks not shared: This link has expired.", tone: "danger" },
  })
  north.end("real")
  wait(31)
  await expectShutOut(north)
  await admin.post(`${northLink}/renew`)
  await north.sync()
  expect((await reports()).map(statusesIn)).toMatchObject([{ Ann: "safe", Bob: "missing" }])
})

test.each([1, 3])(
  "revoking a link %i minutes into a roll call wipes it at once",
  async (minutes) => {
    const { admin, north, northLink, wait } = await lastMinutes()
    north.start()
    await north.sync()
    wait(minutes)
    await admin.delete(northLink)
    await expectShutOut(north)
  },
)

test("a roll call that ended before a link expired, or began after, doesn't prolong it", async () => {
  const { admin, north, south, northLink, wait } = await lastMinutes()
  await admin.post(`${northLink}/renew`)
  north.start()
  north.end("drill")
  await syncAll(north, south)
  wait(3)
  expect(south.storedText()).not.toContain("Ann")
  north.start()
  await north.sync()
  await expectShutOut(south)
})

test("a roll call that is kept going doesn't prolong a link for ever", async () => {
  const { north, wait } = await lastMinutes()
  north.start()
  for (let minutes = 0; minutes <= WARDEN_HISTORY_MS / MINUTE_MS; minutes += 100) {
    north.resume()
    await north.sync()
    expect(north.lines().headline.text).toBe("2 missing")
    wait(100)
  }
  await expectShutOut(north)
})
