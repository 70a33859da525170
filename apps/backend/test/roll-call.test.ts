import { DAY_MS } from "@cwc/domain"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { rollCallLinks } from "../src/db/schema/roll-call"
import { apiClient } from "./support/api"
import { checkIn, checkOut, hoursAgo } from "./support/check-in"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

const crewOf = (...names: string[]) =>
  Promise.all(names.map((fullName) => company.addWorker({ fullName })))
const rollCall = (site) => admin.get(`/admin/sites/${site.id}/roll-call`)
const namesIn = (people) => people.map((person) => person.fullName)

async function wardenOf(site) {
  const link = await admin.post(`/admin/sites/${site.id}/roll-call-links`)
  return { link, api: apiClient(server.url, new URL(link.url).hash.slice(1)) }
}

test("each person is on one list: on site, just left or not seen", async () => {
  const crew = await crewOf("Zoe In", "Émile Back", "Left 14", "Left 16", "Auto", "Auto Old", "New")
  const [zoe, back, left14, left16, auto, autoOld] = crew
  const site = await company.addSite(crew)
  const shift = async (worker, from: string, to?: string, method = "manual") => {
    const record = await atTime(`2025-07-${from}+01:00`, () => checkIn(worker, site))
    if (to) await atTime(`2025-07-${to}+01:00`, () => checkOut(worker, record, { method }))
  }
  await shift(zoe, "02T07:00")
  await shift(back, "02T07:00", "02T11:50", "auto_geofence")
  await shift(back, "02T11:55")
  await shift(left14, "02T07:00", "02T11:46")
  await shift(left16, "02T07:00", "02T11:44")
  await shift(auto, "01T18:00", "02T00:10", "auto_geofence")
  await shift(autoOld, "01T18:00", "01T23:50", "auto_geofence")

  const list = await atTime("2025-07-02T12:00+01:00", () => rollCall(site))
  expect(list.onSite).toMatchObject([
    { fullName: "Émile Back", since: "2025-07-02T10:55:00.000Z" },
    { workerId: zoe.id, trade: "Joiner", overdue: false, deactivated: false },
  ])
  expect(list.justLeft).toMatchObject([
    { fullName: "Auto", reason: "signed_out_automatically" },
    { fullName: "Left 14", reason: "checked_out" },
  ])
  expect(namesIn(list.notSeen)).toEqual(["Auto Old", "Left 16", "New"])
})

test("field case: in at 18:30 and out at 07:10 is one record, on the roll call at 02:00", async () => {
  const [worker] = await crewOf("Night Shift")
  const site = await company.addSite([worker])
  const shift = await atTime("2026-01-05T18:30Z", () => checkIn(worker, site))
  expect((await atTime("2026-01-06T02:00Z", () => rollCall(site))).onSite).toMatchObject([
    { since: "2026-01-05T18:30:00.000Z", overdue: false },
  ])
  await atTime("2026-01-06T07:10Z", () => checkOut(worker, shift))
  expect((await worker.api.get("/attendance")).items).toMatchObject([
    { checkOutAt: "2026-01-06T07:10:00.000Z", reviewFlags: [] },
  ])
})

test("nobody on site drops off, for the admin or the warden, whatever is withdrawn", async () => {
  const crew = await crewOf("Deactivated", "Overdue", "Unassigned", "Gone", "Never Came")
  const [deactivated, overdue, unassigned, gone] = crew
  const site = await company.addSite(crew)
  await checkIn(deactivated, site)
  await checkIn(overdue, site, { checkInAt: hoursAgo(24 * 40) })
  await checkIn(unassigned, site)
  for (const { id } of [deactivated, gone]) await admin.post(`/admin/workers/${id}/deactivate`)
  const assignedWorkerIds = [deactivated.id, overdue.id, gone.id]
  await admin.patch(`/admin/sites/${site.id}`, { active: false, assignedWorkerIds })

  const { generatedAt: _, ...list } = await rollCall(site)
  expect(list).toMatchObject({
    onSite: [{ deactivated: true }, { overdue: true }, { fullName: "Unassigned" }],
    notSeen: [],
  })
  expect(list.onSite).toMatchObject(
    (await (await wardenOf(site)).api.get("/roll-call/list")).onSite,
  )
})

test("a link shows one site for 90 days, and is shown only once", async () => {
  const [here, elsewhere] = await crewOf("Here", "Elsewhere")
  const site = await company.addSite([here])
  await checkIn(elsewhere, await company.addSite([elsewhere]))
  const { link, api } = await wardenOf(site)
  const { url, ...listed } = link
  expect(url).toBe(`${server.url}/roll-call#${api.bearer}`)
  expect((Date.parse(link.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90, 1)
  expect((await admin.get(`/admin/sites/${site.id}/roll-call-links`)).items).toEqual([listed])
  expect(await api.get("/roll-call/list")).toEqual({
    siteName: site.name,
    generatedAt: expect.any(String),
    linkExpiresAt: link.expiresAt,
    onSite: [],
    justLeft: [],
    notSeen: [{ workerId: here.id, fullName: "Here", trade: "Joiner" }],
  })
  expect((await api.send("GET", `/admin/sites/${site.id}/roll-call`)).status).toBe(401)
})

test("a revoked or expired link stops at once, and the site's others carry on", async () => {
  const site = await company.addSite([])
  const links = `/admin/sites/${site.id}/roll-call-links`
  const [revoked, expired, kept] = [
    await wardenOf(site),
    await wardenOf(site),
    await wardenOf(site),
  ]
  await admin.delete(`${links}/${revoked.link.id}`)
  await server.database.system
    .update(rollCallLinks)
    .set({ expiresAt: hoursAgo(0.01) })
    .where(eq(rollCallLinks.id, expired.link.id))
  const answers = [revoked, expired, kept].map(({ api }) => api.send("GET", "/roll-call/list"))
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([401, 401, 200])
  expect((await admin.get(links)).items).toMatchObject([{ id: kept.link.id }])
})
