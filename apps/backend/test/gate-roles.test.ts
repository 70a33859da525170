import { randomUUID } from "node:crypto"
import { afterAll, describe, expect, test } from "vitest"
import { SITE_CENTRE } from "./support/api"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"
import { arrangeWeek, staffKey, when } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const rams = await company.addDocument(await samplePdf(1))
const { worker, wharf, yard, enter, leave } = await arrangeWeek(server, company, {
  ramsDocIds: [rams.id],
})

const atWharf = await enter(wharf, "Mon 07:00")
await leave(atWharf, "Mon 15:00", { source: "stated", fix: { ...SITE_CENTRE, accuracyM: 8 } })
const atYard = await enter(yard, "Tue 07:00")
await leave(atYard, "Tue 15:00")
const correction = { endedAt: when("Tue 16:00"), reason: "Stayed on." }
await company.admin.patch(`/admin/attendance/${atYard.id}`, correction)

const manager = await staffKey(server, company, "site_manager", [wharf])
const payroll = await staffKey(server, company, "payroll")

const requestsAbout = (site, visit): [string, string, object?][] => [
  ["GET", `/admin/sites/${site.id}`],
  ["PATCH", `/admin/sites/${site.id}`, { name: "Taken" }],
  ["POST", `/admin/sites/${site.id}/crew`, { remove: [worker.id] }],
  ["POST", `/admin/sites/${site.id}/rotate-qr`],
  ["GET", `/admin/sites/${site.id}/poster`],
  ["GET", `/admin/sites/${site.id}/day-pack?date=2026-01-13`],
  ["GET", `/admin/attendance/${visit.id}/declaration`],
  ["GET", `/admin/attendance/${visit.id}/declaration/print`],
  ["POST", `/admin/attendance/${visit.id}/check-out`],
  ["PATCH", `/admin/attendance/${visit.id}`, correction],
  ["POST", "/admin/attendance/review", { ids: [visit.id] }],
]

async function answersTo(api, requests) {
  const answers = await Promise.all(requests.map((request) => api.send(...request)))
  return answers.map(({ status, body }) => ({ status, body }))
}

const sqlAs = (scope) => (text: string) =>
  server.database
    .transact({ companyId: company.id, ...scope }, (db) => db.execute(text))
    .then(
      (result: any) => result.rows,
      (error) => (error.cause ?? error).message,
    )

describe("a site manager", () => {
  test("sees their own site's records, and none of the same worker's others", async () => {
    expect((await manager.get("/admin/sites")).items).toEqual([wharf])
    expect((await manager.get("/admin/site-summaries")).items).toMatchObject([
      { id: wharf.id, flagged: 1 },
    ])
    const { items } = await manager.get(`/admin/attendance?workerId=${worker.id}`)
    expect(items).toEqual([await company.admin.get(`/admin/attendance/${atWharf.id}`)])
    expect(String(await manager.get("/admin/attendance?format=csv"))).not.toContain(yard.name)

    const path = `/admin/attendance/${atWharf.id}/declaration`
    expect(await manager.get(path)).toEqual(await company.admin.get(path))
    const pack = String(await manager.get(`/admin/sites/${wharf.id}/day-pack?date=2026-01-12`))
    expect(pack).toContain("data:image/png")
  })

  test("is answered about another site exactly as about one that doesn't exist", async () => {
    const requests = (site, visit) => [
      ...requestsAbout(site, visit),
      ["GET", `/admin/attendance?siteId=${site.id}`],
      ["GET", `/admin/attendance/${visit.id}`],
    ]
    const nothing = { id: randomUUID() }
    const answers = await answersTo(manager, requests(yard, atYard))
    expect(answers).toEqual(await answersTo(manager, requests(nothing, nothing)))
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([404]))
  })

  test("gets only their own site's rows from unfiltered SQL", async () => {
    const run = sqlAs({ role: "site_manager", siteIds: [wharf.id] })
    for (const table of ["attendance", "site_workers", "gate_codes", "site_agreements"]) {
      expect(await run(`select site_id from ${table}`), table).toEqual([{ site_id: wharf.id }])
    }
    expect(await run("select id from declarations")).toEqual([{ id: atWharf.declaration.id }])
    expect(await run("select id from attendance_corrections")).toEqual([])
    expect(await run("delete from attendance_corrections")).toMatch(/permission denied/)
    expect(await run(`update attendance set site_id = '${yard.id}'`)).toMatch(/row-level security/)
  })

  test("changes their crew, puts back someone taken off by mistake, and can't add a stranger", async () => {
    const [member, stranger] = [await company.addWorker(), await company.addWorker()]
    const site = await company.addSite([member], { ramsDocIds: [rams.id] })
    const theirs = await staffKey(server, company, "site_manager", [site])
    const change = async (body) =>
      (await theirs.post(`/admin/sites/${site.id}/crew`, body)).assignedWorkerIds
    expect(await change({ remove: [member.id] })).toEqual([])
    expect(await change({ add: [member.id] })).toEqual([member.id])
    await expect(change({ add: [stranger.id] })).rejects.toThrow(/That worker doesn't exist/)
    expect((await theirs.send("POST", "/admin/sites", {})).status).toBe(403)
  })

  test("still reads a leaver's declaration, with a RAMS since taken off the site", async () => {
    const old = await company.addDocument(await samplePdf(1), { title: "Groundworks" })
    const week = await arrangeWeek(server, company, { ramsDocIds: [old.id] })
    const visit = await week.enter(week.wharf, "Mon 07:00")
    const theirs = await staffKey(server, company, "site_manager", [week.wharf])
    await theirs.patch(`/admin/sites/${week.wharf.id}`, { ramsDocIds: [], assignedWorkerIds: [] })
    await company.admin.patch(`/admin/sites/${week.yard.id}`, { ramsDocIds: [old.id] })
    expect((await theirs.get("/admin/attendance")).items).toMatchObject([
      { fullName: "Sam Sample" },
    ])
    expect((await theirs.get(`/admin/attendance/${visit.id}/declaration`)).rams).toMatchObject([
      { title: "Groundworks" },
    ])
  })
})

describe("payroll", () => {
  test("sees names, times and flags, and no position or declaration, in JSON or CSV", async () => {
    const query = `/admin/attendance?workerId=${worker.id}`
    const { items } = await payroll.get(query)
    expect(items).toMatchObject([
      { fullName: worker.fullName, siteName: yard.name, endedAt: correction.endedAt },
      { startedAt: when("Mon 07:00"), reviewFlags: ["missed_check_out"] },
    ])
    expect((await payroll.get(`${query}&attention=flagged&presentOn=2026-01-12`)).items).toEqual([
      await payroll.get(`/admin/attendance/${atWharf.id}`),
    ])
    expect((await payroll.get("/admin/site-summaries")).items).toContainEqual(
      expect.objectContaining({ id: wharf.id, flagged: 1 }),
    )
    const csv = String(await payroll.get(`${query}&format=csv`))
    expect(csv).toContain("2026-01-12 07:00,2026-01-12 15:00,8,manual,missed_check_out")
    expect(csv + JSON.stringify(items)).not.toMatch(/-1\.55|itude|Lat"|Lng|accuracy|declaration/i)
  })

  test("is refused sites, declarations and every change", async () => {
    const answers = await answersTo(payroll, [
      ["GET", "/admin/sites"],
      ...requestsAbout(wharf, atWharf),
    ])
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([403]))
  })

  test.each([
    ...[
      "check_in_lat",
      "check_in_lng",
      "check_in_accuracy_m",
      "check_out_lat",
      "check_out_lng",
      "fit_for_work",
      "shown",
      "rams",
      "signature_sha256",
    ].map((column) => `select ${column} from attendance`),
    "select id from declarations",
    "select boundary from sites",
    "select token from gate_codes",
    "update attendance set ended_at = now()",
  ])("is refused by the database: %s", async (text) => {
    expect(await sqlAs({ role: "payroll" })(text)).toMatch(/permission denied/)
  })
})

test.each([
  ["GET", `/admin/attendance?workerId=${worker.id}`, undefined, "attendance.read"],
  ["GET", "/admin/attendance?format=csv", undefined, "attendance.read"],
  ["GET", `/admin/attendance/${atYard.id}`, undefined, "attendance.read"],
  ["GET", `/admin/attendance/${atYard.id}/declaration`, undefined, "declarations.read"],
  ["GET", `/admin/attendance/${atYard.id}/declaration/print`, undefined, "declarations.read"],
  ["GET", `/admin/sites/${yard.id}/day-pack?date=2026-01-13`, undefined, "declarations.read"],
  ["PATCH", `/admin/attendance/${atYard.id}`, correction, "attendance.change"],
  ["POST", `/admin/attendance/${atYard.id}/check-out`, {}, "attendance.change"],
  ["POST", "/admin/attendance/review", { ids: [atYard.id] }, "attendance.change"],
  ["GET", `/admin/sites/${yard.id}`, undefined, "profile.read"],
])("request %# is in the worker's access log", async (method, path, body, action) => {
  const name = randomUUID()
  const { key } = await company.admin.post("/admin/keys", { name, role: "owner" })
  await server.anonymous.send(method, path, body, { authorization: `Bearer ${key}` })
  const { items } = await worker.api.get("/me/access-log")
  expect(items.filter((line) => line.actorName === name)).toMatchObject([{ action }])
})
