import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { hoursEntries, periodSteps } from "../src/db/schema/pay"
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
const addPeriod = (who = worker) => admin.post("/admin/pay-periods", periodRequest(who, site))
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
  admin.send("PATCH", `/admin/pay-periods/${period.id}`, { entries: [entry("2026-03-28", 8)] })
const states = (period) => period.history.map((step) => step.state)

test("field case: a pay period across a clock change keeps its dates", async () => {
  const owner = await company.addWorker()
  await addPeriod(owner)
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
  await server.database.transact(scope, insertStep({}))
  await expectDenied(insertStep({ position: 2, state: "disputed" }))
})
