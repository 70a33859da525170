import { HOUR_MS } from "@cwc/domain"
import fc from "fast-check"
import { afterAll, describe, expect, test } from "vitest"
import { checkIn, checkInBody, checkOut, hoursAgo, slowClock } from "./support/check-in"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()

async function arrange() {
  const worker = await company.addWorker()
  const [wharf, yard] = [await company.addSite([worker]), await company.addSite([worker])]
  return {
    worker,
    wharf,
    yard,
    enter: (site, checkInAt: string, headers = {}) => checkIn(worker, site, { checkInAt }, headers),
    leave: (record, checkOutAt: string, headers = {}) =>
      checkOut(worker, record, { checkOutAt }, headers),
    first: async () => (await worker.api.get("/attendance?limit=1")).items[0],
    stored: async ({ id }) =>
      (await company.admin.get(`/admin/attendance?workerId=${worker.id}`)).items.find(
        (record) => record.id === id,
      ),
  }
}

const rollCall = (site) => company.admin.get(`/admin/sites/${site.id}/roll-call`)
const hoursBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / HOUR_MS

describe("with a right clock", () => {
  test("a check-in at a second site closes the first as manual, marked as a guess", async () => {
    const { wharf, yard, enter, stored } = await arrange()
    const morning = await enter(wharf, hoursAgo(4))
    const noon = await enter(yard, hoursAgo(1))
    expect(await stored(morning)).toMatchObject({
      checkOutAt: noon.checkInAt,
      checkOutMethod: "manual",
      checkOutSource: "guessed",
      reviewFlags: ["missed_check_out"],
    })
    expect((await rollCall(wharf)).onSite).toEqual([])
    expect((await rollCall(yard)).onSite).toHaveLength(1)
  })

  test("field case: Monday is left open and the same gate is scanned on Tuesday", async () => {
    const { wharf, enter, stored, first } = await arrange()
    const monday = await enter(wharf, hoursAgo(24))
    const tuesday = await enter(wharf, hoursAgo(0))
    expect(await stored(monday)).toMatchObject({
      state: "off_site",
      reviewFlags: ["missed_check_out"],
    })
    expect(await first()).toMatchObject({ id: tuesday.id, state: "on_site", reviewFlags: [] })
    expect(tuesday.declaration.id).not.toBe(monday.declaration.id)
  })

  test("a check-out made next day, away from the site, is flagged as missed", async () => {
    const { wharf, enter, leave } = await arrange()
    const monday = await enter(wharf, hoursAgo(24))
    expect(await leave(monday, hoursAgo(0))).toMatchObject({ reviewFlags: ["missed_check_out"] })
  })

  test("an old check-in arriving late is stored closed, until its check-out corrects that", async () => {
    const { wharf, yard, enter, leave, first } = await arrange()
    const today = await enter(wharf, hoursAgo(1))
    const old = await enter(yard, hoursAgo(30))
    expect(old).toMatchObject({ checkOutAt: today.checkInAt, reviewFlags: ["missed_check_out"] })
    expect((await rollCall(yard)).justLeft).toMatchObject([{ reason: "unconfirmed" }])

    const checkOutAt = hoursAgo(22)
    expect(await leave(old, checkOutAt)).toMatchObject({ checkOutAt, reviewFlags: [] })
    expect((await rollCall(yard)).justLeft).toEqual([])
    expect(await first()).toMatchObject({ id: today.id, state: "on_site" })
  })

  test("a record closed by the next check-in takes an earlier check-out, not a later one", async () => {
    const { wharf, yard, enter, leave } = await arrange()
    const morning = await enter(wharf, hoursAgo(6))
    const noon = await enter(yard, hoursAgo(2))
    expect((await leave(morning, hoursAgo(1))).checkOutAt).toBe(noon.checkInAt)
    const checkOutAt = hoursAgo(3)
    expect((await leave(morning, checkOutAt)).checkOutAt).toBe(checkOutAt)
  })
})

describe("with a wrong clock", () => {
  test("field case: the phone's clock is 2 h slow", async () => {
    const { wharf, yard, enter, first } = await arrange()
    await enter(wharf, hoursAgo(1))
    const checkInAt = hoursAgo(2)
    await enter(yard, checkInAt, slowClock(2))
    expect(await first()).toMatchObject({ siteId: yard.id, checkInAt, reviewFlags: ["clock_skew"] })
    const { onSite, generatedAt } = await rollCall(yard)
    expect(hoursBetween(onSite[0].since, generatedAt)).toBeCloseTo(0, 1)
  })

  test("field case: the clock is set back mid-shift", async () => {
    const { wharf, enter, leave, stored } = await arrange()
    const shift = await enter(wharf, hoursAgo(1), slowClock(0))
    await leave(shift, hoursAgo(2), slowClock(2))
    const record = await stored(shift)
    expect(record).toMatchObject({ checkOutAt: shift.checkInAt, reviewFlags: ["clock_skew"] })
    expect(hoursBetween(record.startedAt, record.endedAt)).toBeCloseTo(1, 1)
    expect((await rollCall(wharf)).justLeft).toHaveLength(1)
  })

  test("a fast clock doesn't make an old check-in look new", async () => {
    const { wharf, yard, enter, first } = await arrange()
    const current = await enter(wharf, hoursAgo(0.5))
    await enter(yard, hoursAgo(-1), slowClock(-2))
    expect((await first()).id).toBe(current.id)
  })

  test("a clock put right between a check-in and its sending doesn't make it look old", async () => {
    const { wharf, yard, enter, first } = await arrange()
    await enter(wharf, hoursAgo(3 + 1), slowClock(3))
    await enter(yard, hoursAgo(3 + 0.5), slowClock(0))
    expect(await first()).toMatchObject({ siteId: yard.id, reviewFlags: ["clock_skew"] })
  })

  test.each(["2099-01-01T07:00:00.000Z", "1970-01-01T00:05:00.000Z"])(
    "a check-in dated %s is on today's roll call, and gives way to the next",
    async (checkInAt) => {
      const { wharf, yard, enter, first } = await arrange()
      await enter(yard, hoursAgo(3))
      const odd = await enter(wharf, checkInAt, slowClock(0))
      expect(odd).toMatchObject({ checkInAt, state: "on_site", reviewFlags: ["clock_skew"] })
      expect((await rollCall(wharf)).onSite).toMatchObject([{ overdue: false }])
      const next = await enter(yard, hoursAgo(1), slowClock(0))
      expect(await first()).toMatchObject({ id: next.id, state: "on_site" })
    },
  )

  test("with nothing open, even an old-looking check-in is on site, and is listed first", async () => {
    const { worker, wharf, enter, leave } = await arrange()
    const earlier = await enter(wharf, hoursAgo(2))
    await leave(earlier, hoursAgo(1))
    const current = await enter(wharf, hoursAgo(5))
    const page = await worker.api.get("/attendance?limit=1")
    const rest = await worker.api.get(`/attendance?limit=1&cursor=${page.nextCursor}`)
    expect(page.items).toMatchObject([{ id: current.id, state: "on_site" }])
    expect(rest).toMatchObject({ items: [{ id: earlier.id }], nextCursor: null })
    expect((await worker.api.get("/attendance?state=on_site")).items).toEqual(page.items)
  })

  test.each([
    [slowClock(4 / 60), []],
    [slowClock(-0.2), ["clock_skew"]],
    [{ "x-device-time": "teatime" }, []],
  ])("the header %j gives the flags %j", async (headers, flags) => {
    const { wharf, enter } = await arrange()
    expect((await enter(wharf, hoursAgo(1), headers)).reviewFlags).toEqual(flags)
  })

  test("whatever the clock does, a check-in is on its roll call and no shift is negative", async () => {
    const error = fc.constantFrom(0, 0, 0.05, -0.05, 2, -2, 30, -30, 400_000, -400_000)
    const step = fc.record({ atYard: fc.boolean(), leaves: fc.boolean(), made: error, sent: error })
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 3, maxLength: 5 }),
      async (steps) => {
        const { worker, wharf, yard, leave } = await arrange()
        for (const [index, { atYard, leaves, made, sent }] of steps.entries()) {
          const site = atYard ? yard : wharf
          const body = checkInBody(site, { checkInAt: hoursAgo(6 - index + made) })
          const record = await worker.api.post("/attendance", body, slowClock(sent))
          const { onSite, justLeft } = await rollCall(site)
          expect([...onSite, ...justLeft]).toHaveLength(1)
          if (leaves) await leave(record, hoursAgo(5.5 - index + sent), slowClock(made))
        }
        const { items } = await company.admin.get(`/admin/attendance?workerId=${worker.id}`)
        expect(items).toHaveLength(steps.length)
        for (const record of items.filter(({ state }) => state === "off_site")) {
          expect(hoursBetween(record.checkInAt, record.checkOutAt)).toBeGreaterThanOrEqual(0)
          expect(hoursBetween(record.startedAt, record.endedAt)).toBeGreaterThanOrEqual(0)
        }
      },
    )
    await fc.assert(property, { seed: 20_270_106, numRuns: 25 })
  })
})
