import { DAY_MS, londonDate } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { retentionSweep } from "../src/retention/sweep"
import { readEverything, rowsOnlyIn } from "./privacy/catalogue"
import { dumpOf } from "./privacy/stored-data"
import { tracesIn } from "./privacy/world"
import { gateEntry, holdDrill, linkTo } from "./support/roll-call"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"
import { addClaim, addHours, addVisit, runSweep } from "./support/work-history"

const server = await startTestServer()
afterAll(server.stop)

async function addFirm() {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  return { company, admin: company.admin, worker, site: await company.addSite([worker]) }
}

const daysOn = (days: number) => new Date(Date.now() + days * DAY_MS + 1).toISOString()

/** Gives the rows that the sweep removed or changed. */
async function sweepAt(time: string) {
  await server.mailTo("")
  const before = await readEverything(server.database.system)
  await atTime(time, () => runSweep(server, retentionSweep))
  const gone = rowsOnlyIn(before, await readEverything(server.database.system))
  return gone.filter((row) => !row.startsWith("sweep_schedule"))
}
const inDump = async (traces: string[]) => tracesIn(await dumpOf(server), traces)
const besides = (rows: string[], traces: string[]) =>
  rows.filter((row) => tracesIn(row, traces).length === 0)

/** Checks the preview's count, applies 30 days at `time`, and lifts the limit again. */
async function apply30Days(admin: any, kind: string, time: string, counts: number[]) {
  const preview = await atTime(time, () => admin.get(`/admin/retention/preview?${kind}=30`))
  expect(preview.items.map(({ count }: any) => count)).toEqual(counts)
  await admin.patch("/admin/retention", { [kind]: 30 })
  const gone = await sweepAt(time)
  await admin.patch("/admin/retention", { [kind]: null })
  return gone
}

const bystander = await addFirm()
await addVisit(bystander.worker, bystander.site)
await addClaim(bystander.company, bystander.worker)

test("nothing is deleted until a period is chosen, and the worker sees the choice", async () => {
  const { admin, worker } = await addFirm()
  expect(await admin.get("/admin/retention")).toMatchObject({
    days: { positions: null },
    suggested: { positions: 90 },
  })
  expect(await sweepAt(daysOn(9000))).toEqual([])

  await admin.patch("/admin/retention", { positions: 90, pay: 2190 })
  await admin.patch("/admin/retention", { pay: null, visitors: 30 })
  for (const mistake of [{ pay: 6 }, { pay: "" }, { position: 90 }]) {
    expect((await admin.send("PATCH", "/admin/retention", mistake)).status).toBe(422)
  }
  expect(await worker.api.get("/me/retention")).toEqual({
    positions: 90,
    attendance: null,
    visitors: 30,
    pay: null,
    accessLog: null,
  })
})

test("old positions go and their visits stay", async () => {
  const { admin, worker, site } = await addFirm()
  const old = await addVisit(worker, site)
  const time = daysOn(30)
  const recent = await addVisit(worker, site)

  expect(await apply30Days(admin, "positions", time, [1])).toEqual([
    expect.stringContaining(old.id),
  ])
  expect(await inDump([old.position, recent.position, ...old.traces])).toEqual([
    recent.position,
    ...old.traces,
  ])
})

test("old visits go with their signatures, unless open or behind unsettled pay", async () => {
  const { company, admin, worker, site } = await addFirm()
  const [stayer, unpaid] = [await company.addWorker(), await company.addWorker()]
  const otherSite = await company.addSite([stayer, unpaid])
  const old = await addVisit(worker, site)
  await addVisit(stayer, otherSite, { open: true })
  const evidence = await addVisit(unpaid, otherSite)
  await addHours(company, unpaid, otherSite, londonDate(evidence.checkInAt), false)
  const time = daysOn(30)
  await addVisit(worker, site)

  expect(await inDump(old.traces)).toEqual(old.traces)
  expect(besides(await apply30Days(admin, "attendance", time, [1, 0]), old.traces)).toEqual([])
  expect(await inDump([old.position, ...old.traces])).toEqual([])
})

test("pay goes with its receipts, counting from when it was settled", async () => {
  const { company, admin, worker, site } = await addFirm()
  const settled = [
    await addHours(company, worker, site, "2026-03-02"),
    await addClaim(company, worker),
    await addClaim(company, worker, "rejected"),
  ].flatMap(({ traces }) => traces)
  await addHours(company, worker, site, "2026-03-03", false)
  await addClaim(company, worker, "approved")
  const paidLate = await addClaim(company, worker, "approved")
  const time = daysOn(30)
  await addHours(company, worker, site, "2026-03-04")
  await admin.post(`/admin/claims/${paidLate.id}/state`, { state: "paid" })

  expect(await inDump(settled)).toEqual(settled)
  expect(besides(await apply30Days(admin, "pay", time, [1, 2]), settled)).toEqual([])
  expect(await inDump(settled)).toEqual([])
})

test("a visit that outlives its paid hours can't be paid again", async () => {
  const { company, admin, worker, site } = await addFirm()
  const visit = await addVisit(worker, site)
  const date = londonDate(visit.checkInAt)
  const dates = { start: date, end: date }
  const voided = await addHours(company, worker, site, date, false)
  await admin.post(`/admin/pay-periods/${voided.id}/state`, { state: "void", adminNote: "Wrong." })
  const paid = await addHours(company, worker, site, date)
  await apply30Days(admin, "pay", daysOn(31), [2, 0])

  const decisions = [{ attendanceId: visit.id, hours: 8 }]
  expect(await admin.post("/admin/pay-drafts/send", { ...dates, decisions })).toMatchObject({
    sent: [],
    skipped: [{ status: "already_sent" }],
  })
  const entered = { ...dates, workerId: worker.id, entries: [] }
  expect((await admin.send("POST", "/admin/pay-periods", entered)).status).toBe(409)

  expect((await admin.send("GET", `/admin/pay-periods/${paid.id}`)).status).toBe(404)
  expect((await worker.api.get("/pay-periods?includeVoid=true")).items).toEqual([])
  expect((await worker.api.get("/me/export")).payPeriods).toEqual([])
  await apply30Days(admin, "pay", daysOn(31), [0, 0])
  expect(await inDump([voided.id])).toEqual([])
  const gone = await apply30Days(admin, "attendance", daysOn(31), [1, 0])
  expect(gone.filter((row) => row.includes(paid.id))).toEqual([
    expect.stringMatching(/^pay_periods/),
  ])
  expect(await inDump([paid.id])).toEqual([])
})

test("a visitor who has left goes from roll calls too, and roll calls go with attendance", async () => {
  const { admin, worker, site } = await addFirm()
  const { api: warden } = await linkTo(admin, site, { canSignIn: true })
  const arrival = gateEntry({ visitor: { fullName: "Vic Departed" } })
  await warden.post("/roll-call/arrivals", arrival)
  const drill = await holdDrill(warden, [arrival.clientId, worker.id])
  await warden.post("/roll-call/departures", gateEntry({ visitorId: arrival.clientId }))

  await apply30Days(admin, "visitors", daysOn(31), [1])
  expect(await inDump(["Vic Departed", arrival.clientId, drill])).toEqual([drill])
  await apply30Days(admin, "attendance", daysOn(31), [0, 3])
  expect(await inDump([drill])).toEqual([])
})

test("old entries leave the access log", async () => {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const time = daysOn(30)
  const [old] = (await worker.api.get("/me/access-log")).items
  await company.admin.get(`/admin/workers/${worker.id}/phones`)

  expect(besides(await apply30Days(company.admin, "accessLog", time, [1]), [old.id])).toEqual([])
  expect((await worker.api.get("/me/access-log")).items).toMatchObject([{ action: "phones.read" }])
})

test("a visitor and a position go in time even if nobody ever signed them out", async () => {
  const { admin, worker, site } = await addFirm()
  const { api: warden } = await linkTo(admin, site, { canSignIn: true })
  await warden.post("/roll-call/arrivals", gateEntry({ visitor: { fullName: "Viv Forgotten" } }))
  const { id, position } = await addVisit(worker, site, { open: true })
  await apply30Days(admin, "visitors", daysOn(29), [0])
  await apply30Days(admin, "visitors", daysOn(31), [1])
  await apply30Days(admin, "positions", daysOn(31), [1])
  expect(await inDump(["Viv Forgotten", position, id])).toEqual([id])
})
