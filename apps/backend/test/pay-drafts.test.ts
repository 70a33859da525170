import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { apiClient } from "./support/api"
import { checkInBody, checkOut } from "./support/check-in"
import { claimRequest, giveDocument, periodRequest } from "./support/records"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"

const server = await startTestServer()
afterAll(server.stop)

// UK clocks went forward on this Sunday.
const week = { start: "2026-03-23", end: "2026-03-29" }

async function firm(...names) {
  const company = await server.addCompany()
  const crew: any[] = await Promise.all(names.map((fullName) => company.addWorker({ fullName })))
  const site = await company.addSite(crew)
  const { key } = await company.admin.post("/admin/keys", { name: "Wages", role: "payroll" })
  const payroll = apiClient(server.url, key)
  return {
    company,
    admin: company.admin,
    site,
    crew,
    payroll,
    async visit(worker, checkInAt, checkOutAt?, details = {}) {
      const body = checkInBody(site, { checkInAt, ...details })
      const visit = await atTime(
        checkInAt,
        () => worker.api.post("/attendance", body) as Promise<any>,
      )
      if (checkOutAt) await atTime(checkOutAt, () => checkOut(worker, visit, { checkOutAt }))
      return visit
    },
    drafts: async (dates = week) =>
      (await payroll.get(`/admin/pay-drafts?${new URLSearchParams(dates)}`)).items,
    send: (details = {}) => payroll.post("/admin/pay-drafts/send", { ...week, ...details }),
  }
}
const days = ({ entries }) => entries.map(({ date, hours }) => [date, hours])

test("a shift counts on the UK day that it began, for the time that really passed", async () => {
  const {
    crew: [ann],
    visit,
    drafts,
  } = await firm("Ann Sample", "Bob Absent")
  await visit(ann, "2026-03-22T22:00:00Z", "2026-03-23T06:00:00Z")
  await visit(ann, "2026-03-24T07:00:00Z", "2026-03-24T12:00:00Z")
  await visit(ann, "2026-03-24T13:00:00Z", "2026-03-24T15:20:00Z")
  await visit(ann, "2026-03-28T22:00:00Z", "2026-03-29T06:00:00+01:00")
  await visit(ann, "2026-03-30T00:30:00+01:00", "2026-03-30T04:30:00+01:00")
  await visit(ann, "2026-10-24T22:00:00+01:00", "2026-10-25T06:00:00Z")

  expect(await drafts()).toMatchObject([
    { fullName: "Ann Sample", status: "ready", totalHours: 14.33 },
  ])
  expect(days((await drafts())[0])).toEqual([
    ["2026-03-24", 7.3333],
    ["2026-03-28", 7],
  ])
  expect(days((await drafts({ start: "2026-03-30", end: "2026-04-05" }))[0])).toEqual([
    ["2026-03-30", 4],
  ])
  expect(days((await drafts({ start: "2026-10-19", end: "2026-10-25" }))[0])).toEqual([
    ["2026-10-24", 9],
  ])
})

test("doubtful visits hold back their worker until each is decided, and the worker is told", async () => {
  const {
    crew: [ann, bob],
    visit,
    drafts,
    send,
  } = await firm("Ann Sample", "Bob Doubtful")
  await visit(ann, "2026-03-23T07:00:00Z", "2026-03-23T15:00:00Z")
  const doubtful = [
    await visit(bob, "2026-03-23T07:00:00Z"),
    await visit(bob, "2026-03-24T07:00:00Z", "2026-03-24T15:00:00Z", { fix: null }),
    await visit(bob, "2026-03-25T07:00:00Z"),
  ]
  expect((await drafts())[1]).toMatchObject({
    entries: [],
    held: [
      { doubts: expect.arrayContaining(["missed_check_out"]) },
      { doubts: ["no_fix"], hours: 8 },
      { doubts: ["still_on_site"], hours: null },
    ],
  })
  const deciding = (...hours) => ({
    decisions: hours.map((each, index) => ({ attendanceId: doubtful[index].id, hours: each })),
  })
  expect(await send(deciding(8.5))).toMatchObject({
    sent: [{ workerId: ann.id }],
    skipped: [{ fullName: "Bob Doubtful", status: "held" }],
  })
  await send(deciding(8.5, 8, 0))
  const [period] = (await bob.api.get("/pay-periods")).items
  expect(days(period)).toEqual([
    ["2026-03-23", 8.5],
    ["2026-03-24", 8],
  ])
  expect(period.adminNote).toContain(
    "counted 8 h 30 min for your visit to Example Wharf on 23 Mar 2026",
  )
})

test("sending twice at once sends once, and a visit that arrives afterwards shows as a difference", async () => {
  const {
    crew: [ann],
    visit,
    drafts,
    send,
  } = await firm("Ann Sample")
  await visit(ann, "2026-03-23T07:00:00Z", "2026-03-23T15:00:00Z")
  expect((await Promise.all([send(), send(), send()])).flatMap(({ sent }) => sent)).toHaveLength(1)
  await visit(ann, "2026-03-27T07:00:00Z", "2026-03-27T11:00:00Z")
  expect(await drafts()).toMatchObject([
    { status: "already_sent", totalHours: 12, periods: [{ totalHours: 8 }] },
  ])
})

test("a decision that overfills a day sends nobody's hours", async () => {
  const {
    crew: [ann, bob],
    visit,
    drafts,
    send,
  } = await firm("Ann Sample", "Bob Sample")
  await visit(ann, "2026-03-23T07:00:00Z", "2026-03-23T15:00:00Z")
  await visit(bob, "2026-03-23T07:00:00Z", "2026-03-23T15:00:00Z")
  const { id } = await visit(bob, "2026-03-23T16:00:00Z")
  await expect(send({ decisions: [{ attendanceId: id, hours: 17 }] })).rejects.toThrow(
    /Bob Sample .* more than 24/,
  )
  expect(await drafts()).toMatchObject([{ status: "ready" }, { status: "held" }])
  await expect(drafts({ ...week, end: "2026-12-31" })).rejects.toThrow(/at most 35 days/)
})

test("a week goes from the gate to a payroll CSV, in which a name stays text", async () => {
  const { crew, payroll, visit, send } = await firm("=Ann Sample", "Bob Sample", "Cy Unconfirmed")
  for (const worker of crew) await visit(worker, "2026-03-23T07:00:00Z", "2026-03-23T14:20:00Z")
  const { sent } = await send()
  for (const worker of crew.slice(0, 2)) {
    const { id } = sent.find(({ workerId }) => workerId === worker.id)
    await worker.api.post(`/pay-periods/${id}/confirm`, { clientId: randomUUID(), revision: 1 })
  }
  const csv = await payroll.get(
    `/admin/pay-periods?from=${week.start}&to=${week.end}&state=confirmed&format=csv&limit=1`,
  )
  const rows = String(csv)
    .trim()
    .split("\r\n")
    .map((line) => line.split(",").slice(0, 6).join())
  expect(rows.sort()).toEqual([
    "'=Ann Sample,Joiner,2026-03-23,2026-03-29,7.33,confirmed",
    "Bob Sample,Joiner,2026-03-23,2026-03-29,7.33,confirmed",
    "Worker,Trade,From,To,Hours,State",
  ])
})

test("claims are marked paid together, keep every note, and go in a CSV", async () => {
  const {
    crew: [ann],
    payroll,
  } = await firm("Ann Sample")
  const submit = async (details = {}) =>
    (await ann.api.post("/claims", await claimRequest(ann, details))).id
  await expect(submit({ date: "1900-03-02" })).rejects.toThrow(/422.*Check the year/)
  const [approved, submitted, rejected] = [await submit(), await submit(), await submit()]
  await payroll.post(`/admin/claims/${approved}/state`, {
    state: "approved",
    adminNote: "Fine this once",
  })
  await payroll.post(`/admin/claims/${rejected}/state`, { state: "rejected" })
  const pay = (...ids) => payroll.post("/admin/claims/mark-paid", { ids, adminNote: "March run" })
  await expect(pay(approved, rejected)).rejects.toThrow(/409.*rejected/)
  expect(await pay(approved, submitted)).toEqual({ paid: 2, alreadyPaid: 0 })
  expect(await pay(approved, submitted)).toEqual({ paid: 0, alreadyPaid: 2 })

  const notes = async (id) =>
    (await payroll.get(`/admin/claims/${id}`)).history.flatMap((step) => step.adminNote ?? [])
  expect([await notes(approved), await notes(submitted)]).toEqual([
    ["Fine this once", "March run"],
    ["March run"],
  ])
  const csv = String(await payroll.get("/admin/claims?state=paid&format=csv"))
  expect(csv.match(/Ann Sample,2026-03-02,travel,12\.50/g)).toHaveLength(2)
})

test("time that two visits both cover is held, also across the start of the week", async () => {
  const { crew, visit, drafts } = await firm("Ann Twophones")
  await visit(crew[0], "2026-03-23T01:00:00Z", "2026-03-23T06:00:00Z")
  await visit(crew[0], "2026-03-22T22:00:00Z", "2026-03-23T06:00:00Z")
  await visit(crew[0], "2026-03-24T08:00:00Z", "2026-03-24T16:00:00Z")
  await visit(crew[0], "2026-03-24T07:00:00Z", "2026-03-24T16:00:00Z")
  await visit(crew[0], "2026-03-24T16:00:00Z", "2026-03-24T18:00:00Z")
  expect(await drafts()).toMatchObject([
    { totalHours: 2, held: [5, 9, 8].map((hours) => ({ hours, doubts: ["overlaps"] })) },
  ])
})

test("marking a visit reviewed doesn't make a guessed or overlong time payable", async () => {
  const { crew, admin, visit, drafts } = await firm("Ann Forgetful")
  const visits = [
    await visit(crew[0], "2026-03-23T19:00:00Z"),
    await visit(crew[0], "2026-03-24T07:00:00Z", "2026-03-25T06:55:00Z"),
    await visit(crew[0], "2026-03-25T07:00:00Z", "2026-03-25T15:00:00Z", { fix: null }),
  ]
  await admin.post("/admin/attendance/review", { ids: visits.map(({ id }) => id) })
  expect(await drafts()).toMatchObject([
    { totalHours: 8, held: [{ doubts: ["missed_check_out"] }, { doubts: ["too_long"] }] },
  ])
  for (const [index, endedAt] of ["2026-03-23T21:00:00Z", "2026-03-24T15:00:00Z"].entries()) {
    await admin.patch(`/admin/attendance/${visits[index].id}`, { endedAt, reason: "Asked her." })
  }
  expect(await drafts()).toMatchObject([{ totalHours: 18, status: "ready" }])
})

test("a worker erased with records kept gets no new hours, crew or document", async () => {
  const { company, site, crew, admin, visit, drafts } = await firm("Ann Leaver")
  const [ann] = crew
  await visit(ann, "2026-03-23T07:00:00Z", "2026-03-23T15:00:00Z")
  await admin.post(`/admin/workers/${ann.id}/deactivate`)
  const keep = { records: ["safety"], reason: "An open enquiry.", until: "2099-01-01" }
  await admin.post(`/admin/workers/${ann.id}/erase`, { keep })

  expect.soft(await drafts()).toEqual([])
  for (const attempt of [
    () => admin.post("/admin/pay-periods", periodRequest(ann, site)),
    () => admin.post(`/admin/sites/${site.id}/crew`, { add: [ann.id] }),
    () => company.addSite([ann]),
    () => giveDocument(company, ann),
  ]) {
    await expect.soft(attempt()).rejects.toThrow(/409.*erased/)
  }
})
