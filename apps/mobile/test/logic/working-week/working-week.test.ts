import { HOUR_MS } from "@cwc/domain"
import { afterAll, expect, test, vi } from "vitest"
import { startTestServer } from "../../../../backend/test/support/test-server"
import { openOffice } from "./office"
import { openPhone, type Wire } from "./phone"
import { liveWeek, MONDAY } from "./week"

const WEEKS = Number(process.env.WEEKS ?? 6)

vi.setSystemTime(MONDAY)
const server = await startTestServer()
afterAll(async () => {
  vi.useRealTimers()
  await server.stop()
})

async function liveWeeks() {
  const met: string[] = []
  for (let seed = 1; seed <= WEEKS; seed++) met.push(...(await liveWeek(server, seed)))
  return [...new Set(met)]
}

async function someWeekFails(wire: Wire, message: string) {
  for (let seed = 1; seed <= WEEKS; seed++) {
    const outcome = await liveWeek(server, seed, wire).catch((error) => error.message)
    if (outcome.includes(message)) return true
  }
  return false
}

test(
  "the app never claims more than the server knows, and every doubtful record is marked",
  { timeout: WEEKS * 20_000 },
  async () => {
    const troubles = [
      "unsent",
      "unconfirmed",
      "checked-out",
      "stated",
      "guessed",
      "entered",
      "earlier_version",
      "access_withdrawn",
    ]
    expect(await liveWeeks()).toEqual(expect.arrayContaining(troubles))
  },
)

test("the week catches an app that takes an old answer for a new one", async () => {
  const repeatingOldAnswers: Wire = (deliver) => {
    const answers = new Map<string, string>()
    return async (url, init) => {
      if (init.method !== "GET") return deliver(url, init)
      await deliver(url, init)
        .then(async (response) => answers.set(url, await response.text()))
        .catch(() => {})
      return new Response(answers.get(url))
    }
  }
  expect(await someWeekFails(repeatingOldAnswers, "Green, and not on the roll call")).toBe(true)
})

test("the week catches an app that passes off a remembered time as one that it saw", async () => {
  const hidingTheSource: Wire = (deliver) => (url, init) =>
    deliver(
      url,
      url.endsWith("/check-out")
        ? { ...init, body: String(init.body).replace(/,"source":"\w+"/, "") }
        : init,
    )
  expect(await someWeekFails(hidingTheSource, "A wrong end is unmarked")).toBe(true)
})

async function checkedInSinceBackup() {
  vi.setSystemTime(MONDAY)
  const office = await openOffice(server)
  const phone = await openPhone(server.url, office.worker)
  const restore = await office.backUp()
  vi.setSystemTime(MONDAY + 7 * HOUR_MS)
  await phone.checkIn(await phone.scan(office.sites[0].qrToken))
  vi.setSystemTime(MONDAY + 9 * HOUR_MS)
  return { office, phone, restore }
}

test("a restored server gets the confirmed check-in again, with its time and signature", async () => {
  const { office, phone, restore } = await checkedInSinceBackup()
  await phone.restart()
  await restore()
  expect(await office.listedAt()).toBeUndefined()

  await phone.poll()
  expect(await office.listedAt()).toBe(office.sites[0].id)
  expect(await office.records()).toMatchObject([
    { startedAt: "2026-03-02T07:00:00.000Z", reviewFlags: [] },
  ])
  expect(phone.shows()).toMatchObject({ isGreen: true, removal: null, refusals: [] })
})

test("a check-out that a restored server can't place is sent again behind its check-in", async () => {
  const { office, phone, restore } = await checkedInSinceBackup()
  await restore()
  await phone.checkOut()
  await phone.poll()
  expect(await office.records()).toMatchObject([
    { endedAt: "2026-03-02T09:00:00.000Z", reviewFlags: [] },
  ])
  expect(phone.shows()).toMatchObject({ visit: null, removal: null, refusals: [] })
})

test("a worker whose lost visit this phone didn't make is told that it has gone", async () => {
  const office = await openOffice(server)
  const restore = await office.backUp()
  await office.signIn(office.sites[0])
  const phone = await openPhone(server.url, office.worker)
  expect(phone.shows().isGreen).toBe(true)
  await restore()
  await phone.poll()
  await phone.restart()
  expect(phone.shows()).toMatchObject({
    visit: null,
    removal: { siteName: "Example Wharf", cause: "lost" },
  })
})
