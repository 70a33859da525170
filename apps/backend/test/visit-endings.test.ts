import { randomUUID } from "node:crypto"
import { afterAll, describe, expect, test } from "vitest"
import { SITE_CENTRE } from "./support/api"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"
import { arrangeWeek, staffKey, when } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company
const arrange = (details = {}) => arrangeWeek(server, company, details)

const atTheGate = { fix: { ...SITE_CENTRE, accuracyM: 8 } }
const MISSED = ["missed_check_out"]

describe("a forgotten check-out", () => {
  test.each([
    ["Mon 07:05", "Tue 07:00", MISSED],
    ["Mon 17:30", "Tue 07:00", MISSED],
    ["Mon 17:45", "Tue 06:15", []],
    ["Mon 22:00", "Tue 06:00", []],
    ["Mon 06:00", "Mon 19:30", []],
  ])("in %s and out at the gate %s is flagged %j", async (start, end, reviewFlags) => {
    const { wharf, enter, leave } = await arrange()
    const closed = await leave(await enter(wharf, start), end, atTheGate)
    expect(closed.reviewFlags).toEqual(reviewFlags)
  })

  test.each(["stated", "guessed"])("a time that is %s says so", async (source) => {
    const { wharf, enter, leave, records } = await arrange()
    await leave(await enter(wharf, "Mon 07:00"), "Mon 16:00", { source })
    expect(await records()).toMatchObject([
      { endedAt: when("Mon 16:00"), checkOutSource: source, reviewFlags: MISSED },
    ])
  })

  test.each(["Mon 17:30", "Tue 06:50"])(
    "a visit from %s that the next scan ends is marked as a guess, and the scan is declared afresh",
    async (start) => {
      const { wharf, enter, records } = await arrange()
      await enter(wharf, start)
      const { declaration } = await enter(wharf, "Tue 07:00")
      expect(await records()).toMatchObject([
        { endedAt: when("Tue 07:00"), checkOutSource: "guessed", reviewFlags: MISSED },
        { state: "on_site", declarationId: declaration.id, reviewFlags: [] },
      ])
    },
  )

  test("moving between sites with a check-out first raises no flag", async () => {
    const { wharf, yard, enter, leave, records } = await arrange()
    await leave(await enter(wharf, "Mon 07:00"), "Mon 12:00")
    await enter(yard, "Mon 12:00")
    const [morning] = await records()
    expect(morning).toMatchObject({
      checkOutMethod: "manual",
      checkOutSource: "phone",
      reviewFlags: [],
    })
  })
})

describe("the office closes a visit before the phone's check-out arrives", () => {
  test("both times are kept, the phone's counts, and a repeat adds nothing", async () => {
    const { wharf, enter, leave, closeAt, records } = await arrange()
    const visit = await enter(wharf, "Mon 07:00")
    const { checkOutBy } = await closeAt(visit, "Mon 19:00")
    const request = { clientId: randomUUID() }
    expect((await leave(visit, "Mon 15:00", request)).checkOutAt).toBe(when("Mon 15:00"))
    await leave(visit, "Mon 15:00", request)
    const earlier = { endedAt: when("Mon 19:00"), checkOutSource: "entered", checkOutBy }
    expect(checkOutBy).toEqual(expect.any(String))
    expect(await records()).toMatchObject([
      {
        endedAt: when("Mon 15:00"),
        checkOutSource: "phone",
        checkOutBy: null,
        corrections: [{ by: null, earlier }],
      },
    ])
  })

  test.each([
    ["made next morning", "Tue 07:00", {}],
    ["a guess", "Mon 15:00", { source: "guessed" }],
    ["after their next check-in", "Mon 19:45", {}],
  ])("a check-out that is %s is kept, and doesn't count", async (_, time, more) => {
    const { wharf, yard, enter, leave, closeAt, records } = await arrange()
    const visit = await enter(wharf, "Mon 07:00")
    await closeAt(visit, "Mon 19:00")
    await enter(yard, time === "Mon 19:45" ? "Mon 19:30" : "Wed 07:00")
    const request = { clientId: randomUUID(), ...more }
    await leave(visit, time, request)
    await leave(visit, time, request)
    expect((await records())[0]).toMatchObject({
      endedAt: when("Mon 19:00"),
      corrections: [{ earlier: { endedAt: when(time) } }],
    })
  })
})

test("Friday's check-in, sent on Monday after the code was replaced, is kept and flagged", async () => {
  const { wharf, enter, leave, records } = await arrange()
  await atTime(when("Fri 18:00"), () => admin.post(`/admin/sites/${wharf.id}/rotate-qr`))
  await atTime(when("NextMon 07:00"), async () => {
    await leave(await enter(wharf, "Fri 07:00"), "Fri 16:00")
    await expect(enter(wharf, "Sat 07:00")).rejects.toThrow(/wrong_site/)
  })
  expect(await records()).toMatchObject([
    { endedAt: when("Fri 16:00"), reviewFlags: ["access_withdrawn"] },
  ])
})

describe("correcting a closed visit", () => {
  async function closedVisit() {
    const week = await arrange()
    const visit = await week.leave(await week.enter(week.wharf, "Tue 07:00"), "Tue 15:00")
    return { ...week, path: `/admin/attendance/${visit.id}` }
  }

  test("keeps each earlier value, who and why, for the office and the worker", async () => {
    const { worker, wharf, path } = await closedVisit()
    const manager = await staffKey(server, company, "site_manager", [wharf])
    const longer = { endedAt: when("Tue 17:00"), reason: "Stayed for the pour." }
    expect(await manager.patch(path, longer)).toEqual(await manager.patch(path, longer))
    const corrected = await manager.patch(path, { startedAt: when("Tue 06:30"), reason: "=Queue" })

    const corrections = [
      {
        by: "Pat site_manager",
        reason: longer.reason,
        earlier: { endedAt: when("Tue 15:00"), checkOutSource: "phone" },
      },
      { reason: "=Queue", earlier: { startedAt: when("Tue 07:00"), endedAt: longer.endedAt } },
    ]
    expect(corrected).toMatchObject({
      startedAt: when("Tue 06:30"),
      endedAt: longer.endedAt,
      checkInSource: "entered",
      checkOutSource: "entered",
      corrections,
    })
    expect(await admin.get(path)).toEqual(corrected)
    expect((await worker.api.get("/me/export")).attendance).toMatchObject([
      { checkInAt: when("Tue 06:30"), checkOutAt: longer.endedAt, corrections },
    ])
    const csv = String(await admin.get(`/admin/attendance?format=csv&workerId=${worker.id}`))
    expect(csv).toContain("2026-01-13 06:30,2026-01-13 17:00,10.5,admin")
    expect(csv).toContain("2026-01-13 07:00 to 2026-01-13 15:00 was set aside by Pat site_manager")
  })

  test("a check-out with a new time asks for a reason, and then corrects it", async () => {
    const { path } = await closedVisit()
    const checkOutAt = when("Tue 16:00")
    await expect(admin.post(`${path}/check-out`, { checkOutAt })).rejects.toThrow(
      /15:00. Give a reason/,
    )
    expect(await admin.post(`${path}/check-out`)).toMatchObject({ endedAt: when("Tue 15:00") })
    expect(await admin.post(`${path}/check-out`, { checkOutAt, reason: "Late." })).toMatchObject({
      endedAt: checkOutAt,
      corrections: [{ reason: "Late." }],
    })
  })

  test("times that can't be right are refused with their cause, and change nothing", async () => {
    const { wharf, enter, leave, records, path } = await closedVisit()
    await leave(await enter(wharf, "Mon 07:00"), "Mon 15:00")
    const open = await enter(wharf, "Wed 07:00")
    const before = await records()
    const reason = "A slip."
    for (const [times, message] of [
      [{ endedAt: when("Tue 06:00") }, /before the check-in/],
      [{ startedAt: when("Tue 16:00") }, /before the check-in/],
      [{ endedAt: "2999-01-01T00:00:00Z" }, /future/],
      [{ endedAt: when("Wed 08:00") }, /next check-in/],
      [{ startedAt: when("Mon 14:00") }, /previous visit/],
      [{ endedAt: when("Tue 16:00"), reason: " " }, /Enter the reason/],
      [{}, /startedAt, endedAt or both/],
    ] as const) {
      await expect(admin.patch(path, { reason, ...times })).rejects.toThrow(message)
    }
    const earlier = { startedAt: when("Wed 06:00"), reason }
    await expect(admin.patch(`/admin/attendance/${open.id}`, earlier)).rejects.toThrow(/still open/)
    expect(await records()).toEqual(before)
  })
})
