import { randomUUID } from "node:crypto"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { hoursEntries, payPeriods, periodSteps } from "../src/db/schema/pay"
import { hoursAgo } from "./support/check-in"
import { periodRequest } from "./support/records"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company
const worker = await company.addWorker()
const site = await company.addSite([worker])
const other = await server.addCompany()
const otherSite = await other.addSite([])

const reason = "Saturday is missing"
const entry = (date, hours, siteId = site.id) => ({ date, hours, siteId })
let yearsUsed = 0
function addPeriod(who = worker) {
  const year = 2025 - yearsUsed++
  const [start, end] = [`${year}-03-23`, `${year}-03-29`]
  const entries = [entry(start, 7.1), entry(end, 7.2)]
  return admin.post("/admin/pay-periods", { workerId: who.id, start, end, entries })
}
const answer = (period, verb, details = {}) =>
  worker.api.send("POST", `/pay-periods/${period.id}/${verb}`, {
    clientId: randomUUID(),
    revision: period.revision,
    reason,
    ...details,
  })
const move = (period, state, adminNote?) =>
  admin.send("POST", `/admin/pay-periods/${period.id}/state`, { state, adminNote })
const correct = (period) =>
  admin.send("PATCH", `/admin/pay-periods/${period.id}`, { entries: [entry(period.end, 8)] })
const states = (period) => period.history.map((step) => step.state)

test("field case: a pay period across a clock change keeps its dates", async () => {
  const owner = await company.addWorker()
  await admin.post("/admin/pay-periods", periodRequest(owner, site))
  expect((await owner.api.get("/pay-periods")).items).toMatchObject([
    {
      start: "2026-03-23",
      end: "2026-03-29",
      state: "awaiting",
      totalHours: 14.3,
      entries: [{ date: "2026-03-23", siteName: "Example Wharf" }, { date: "2026-03-29" }],
    },
  ])
})

test("check 9: a dispute needs a reason of 10 to 500 characters", async () => {
  const period = await addPeriod()
  for (const bad of ["Wrong", "Wrong      ", "x".repeat(501)]) {
    expect((await answer(period, "dispute", { reason: bad })).status).toBe(422)
  }
  const { body } = await answer(period, "dispute")
  expect(body).toMatchObject({ state: "disputed", disputeReason: reason })
})

test("a dispute is corrected, resolved, confirmed afresh and paid", async () => {
  const period = await addPeriod()
  await answer(period, "dispute")
  expect((await correct(period)).body).toMatchObject({ state: "disputed", totalHours: 8 })
  const resolved = (await move(period, "resolved", "Saturday added")).body
  expect(resolved).toMatchObject({ state: "awaiting", revision: 3, adminNote: "Saturday added" })
  expect((await answer(period, "confirm")).body.error.message).toMatch(/have changed/)
  await answer(resolved, "confirm")
  const paid = (await move(period, "paid")).body
  expect(states(paid)).toEqual([
    "awaiting",
    "disputed",
    "resolved",
    "awaiting",
    "confirmed",
    "paid",
  ])
  expect(paid.adminNote).toBe("Saturday added")
})

test("only the allowed changes are made", async () => {
  const period = await addPeriod()
  for (const state of ["awaiting", "confirmed", "disputed", "resolved", "paid"]) {
    expect((await move(period, state)).status).toBe(409)
  }
  await answer(period, "confirm")
  expect((await answer(period, "dispute")).status).toBe(409)
  expect((await move(period, "resolved")).status).toBe(409)
  expect((await correct(period)).status).toBe(409)
  await move(period, "paid")
  expect((await correct(period)).status).toBe(409)
})

test("a repeat changes nothing, at once or after the dispute is resolved", async () => {
  const [period, clientId] = [await addPeriod(), randomUUID()]
  const repeat = () => answer(period, "dispute", { clientId })
  for (const { body } of await Promise.all([repeat(), repeat(), repeat()])) {
    expect(states(body)).toEqual(["awaiting", "disputed"])
  }
  const resolved = await move(period, "resolved")
  expect((await repeat()).body).toEqual(resolved.body)
})

test("of a confirmation and a correction made together, one is refused", async () => {
  for (let round = 0; round < 10; round++) {
    const period = await addPeriod()
    const results = await Promise.all([answer(period, "confirm"), correct(period)])
    expect(results.map(({ status }) => status).sort()).toEqual([200, 409])
  }
})

test.each([2, -2, -90_000])("history is in order with a phone %i hours behind", async (hours) => {
  const period = await addPeriod()
  await answer(period, "confirm", { answeredAt: hoursAgo(hours) })
  const times = (await move(period, "paid")).body.history.map((step) => step.at)
  const withNow = [...times, new Date().toISOString()]
  expect(withNow).toEqual(withNow.toSorted())
})

test.each([
  [{ end: "2026-03-22" }, 422, /end before it starts/],
  [{ entries: [entry("2026-03-30", 8)] }, 422, /30 Mar 2026 is outside the period/],
  [{ entries: [entry("2026-03-24", 16), entry("2026-03-24", 8.5)] }, 422, /more than 24/],
  [{ entries: [entry("2026-03-24", 8, otherSite.id)] }, 404, /site doesn't exist/],
  [{ workerId: (await other.inviteWorker()).id }, 404, /worker doesn't exist/],
])("impossible period %# is refused, and stores nothing", async (details, status, message) => {
  const before = await admin.get("/admin/pay-periods")
  const sent = await admin.send("POST", "/admin/pay-periods", periodRequest(worker, site, details))
  expect([sent.status, sent.body.error.message]).toEqual([status, expect.stringMatching(message)])
  expect(await admin.get("/admin/pay-periods")).toEqual(before)
})

test("the employer lists by worker and state, a page at a time", async () => {
  const owner = await company.addWorker()
  const periods = [await addPeriod(owner), await addPeriod(owner), await addPeriod(owner)]
  expect((await answer(periods[0], "confirm")).status).toBe(404)
  await owner.api.post(`/pay-periods/${periods[0].id}/confirm`, {
    clientId: randomUUID(),
    revision: 1,
  })
  const path = `/admin/pay-periods?workerId=${owner.id}&state=awaiting&limit=1`
  const first = await admin.get(path)
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`)
  expect([first.items[0].id, second.items[0].id].sort()).toEqual(
    [periods[1].id, periods[2].id].sort(),
  )
  expect(second.nextCursor).toBeNull()
})

test("the database itself lets a worker do no more than answer", async () => {
  const period = await addPeriod()
  const scope = { role: "worker", companyId: company.id, workerId: worker.id } as const
  const step = { ...scope, periodId: period.id, position: 1, revision: 1, at: hoursAgo(0) }
  const insertStep = (change) => (db) =>
    db.insert(periodSteps).values({ ...step, state: "confirmed", ...change })
  const expectDenied = (work) =>
    expect(server.database.transact(scope, work)).rejects.toMatchObject({
      cause: { code: "42501" },
    })

  await expectDenied((db) => db.update(hoursEntries).set({ hours: 24 }))
  await expectDenied((db) =>
    db.insert(hoursEntries).values({ ...step, position: 9, ...entry("2026-03-25", 8) }),
  )
  await expectDenied(insertStep({ state: "paid" }))
  await expectDenied(insertStep({ revision: 2 }))
  await expectDenied(insertStep({ adminNote: "Agreed" }))
  await expectDenied(insertStep({ actorName: "Olive Office" }))
  await server.database.transact(scope, insertStep({}))
  await expectDenied(insertStep({ position: 2, state: "disputed" }))
})

test("the timeline keeps every reason and note, and each changed day's before and after", async () => {
  const period = await addPeriod()
  const { start, end } = period
  const setHours = (entries, adminNote) =>
    admin.patch(`/admin/pay-periods/${period.id}`, { entries, adminNote })
  await answer(period, "dispute")
  await setHours([entry(start, 7.1), entry(end, 9)], "Checked the gate")
  const resolved = (await move(period, "resolved", "Sorry about that")).body
  await answer(resolved, "dispute", { reason: "I was off on Monday" })
  const { history } = await setHours([entry(end, 9)], "Monday taken off")

  const by = expect.any(String)
  expect(history).toMatchObject([
    { state: "awaiting", by },
    {
      disputeReason: reason,
      corrections: [
        { by, adminNote: "Checked the gate", days: [{ date: end, before: 7.2, after: 9 }] },
      ],
    },
    { state: "resolved", by, adminNote: "Sorry about that" },
    { state: "awaiting" },
    {
      disputeReason: "I was off on Monday",
      corrections: [{ days: [{ date: start, before: 7.1, after: 0 }] }],
    },
  ])
})

test("field case: a week posted twice, even at once, is refused and names the other period", async () => {
  const who = await company.addWorker()
  const post = (details = {}) =>
    admin.send("POST", "/admin/pay-periods", periodRequest(who, site, details))
  const answers = await Promise.all([post(), post(), post(), post()])
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409])

  const { id } = (await who.api.get("/pay-periods")).items[0]
  const sharingADay = await post({ start: "2026-03-29", end: "2026-04-04", entries: [] })
  expect(sharingADay.body.error.message).toContain(`23 Mar 2026 to 29 Mar 2026 (period ${id})`)
  expect((await post({ start: "2026-03-30", end: "2026-04-05", entries: [] })).status).toBe(200)
})

test("periods that already overlap can still be read, corrected, confirmed and voided", async () => {
  const [first, second] = [await addPeriod(), await addPeriod()]
  const dates = { start: first.start, end: first.end }
  await server.database.system.update(payPeriods).set(dates).where(eq(payPeriods.id, second.id))
  const { items } = await admin.get(`/admin/pay-periods?from=${first.start}&to=${first.end}`)
  expect(items).toMatchObject([dates, dates])
  expect((await answer((await correct(first)).body, "confirm")).body.state).toBe("confirmed")
  expect((await move(second, "void", "Posted twice")).body.state).toBe("void")
})

test("a void period keeps its reason, can't be paid or answered, and frees its dates", async () => {
  const [period, clientId] = [await addPeriod(), randomUUID()]
  await answer(period, "confirm", { clientId })
  expect((await move(period, "void")).status).toBe(422)
  await move(period, "void", "Wrong worker")
  for (const refused of [
    move(period, "paid"),
    correct(period),
    answer(period, "confirm", { clientId }),
  ]) {
    expect((await refused).status).toBe(409)
  }
  const listed = async (api, path) => (await api.get(path)).items.find(({ id }) => id === period.id)
  expect(await listed(worker.api, "/pay-periods")).toBeUndefined()
  expect(await listed(admin, "/admin/pay-periods")).toBeUndefined()
  const voided = { state: "void", adminNote: "Wrong worker", totalHours: 14.3 }
  expect(await listed(worker.api, "/pay-periods?includeVoid=true")).toMatchObject(voided)
  expect(await listed(admin, "/admin/pay-periods?state=void")).toMatchObject(voided)
  expect((await admin.post("/admin/pay-periods", period)).state).toBe("awaiting")
})

test("many are marked paid together or not at all, and a paid one can't be voided", async () => {
  const periods = [await addPeriod(), await addPeriod()]
  const pay = () =>
    admin.send("POST", "/admin/pay-periods/mark-paid", { ids: periods.map(({ id }) => id) })
  await answer(periods[0], "confirm")
  expect((await pay()).body.error.message).toMatch(/awaiting .* number 2 in the list/)
  await answer(periods[1], "confirm")
  const twice = await Promise.all([pay(), pay()])
  expect(twice.map(({ body }) => body.paid).sort()).toEqual([0, 2])
  expect(states(await admin.get(`/admin/pay-periods/${periods[0].id}`))).toEqual([
    "awaiting",
    "confirmed",
    "paid",
  ])
  expect((await move(periods[0], "void", "Too late")).status).toBe(409)
})

test("a leaver's hours are paid without their confirmation, unless they disputed them", async () => {
  const leaver = await company.addWorker()
  const [one, two, disputed] = [
    await addPeriod(leaver),
    await addPeriod(leaver),
    await addPeriod(leaver),
  ]
  await leaver.api.post(`/pay-periods/${disputed.id}/dispute`, {
    clientId: randomUUID(),
    revision: 1,
    reason,
  })
  const payable = async () =>
    (await admin.get(`/admin/pay-periods?workerId=${leaver.id}&payable=true`)).items
  const payMany = ({ id }) => admin.send("POST", "/admin/pay-periods/mark-paid", { ids: [id] })
  expect(await payable()).toEqual([])
  expect((await move(one, "paid")).status).toBe(409)

  await admin.post(`/admin/workers/${leaver.id}/deactivate`)
  expect(await payable()).toMatchObject([{ id: one.id }, { id: two.id }])
  expect((await move(disputed, "paid")).status).toBe(409)
  expect((await payMany(disputed)).status).toBe(409)
  await move(one, "paid")
  await payMany(two)
  for (const { id } of [one, two])
    expect(states(await admin.get(`/admin/pay-periods/${id}`))).toEqual(["awaiting", "paid"])
  expect(await payable()).toEqual([])
})
