import { randomUUID } from "node:crypto"
import { DAY_MS } from "@cwc/domain"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { rollCallLinks, rollCallMarks, rollCallPhones, visitors } from "../src/db/schema/roll-call"
import { checkIn, hoursAgo } from "./support/check-in"
import { gateEntry, holdDrill, keyFor, linkTo } from "./support/roll-call"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

test("a link shows one site for 90 days, and is shown only once", async () => {
  const [here, elsewhere] = await Promise.all(
    ["Here", "Elsewhere"].map((fullName) => company.addWorker({ fullName })),
  )
  const site = await company.addSite([here])
  await checkIn(elsewhere, await company.addSite([elsewhere]))
  const { link, api } = await linkTo(admin, site)
  const { url, ...listed } = link
  expect(url).toBe(`${server.url}/roll-call#${api.bearer}`)
  expect((Date.parse(link.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90, 1)
  expect((await admin.get(`/admin/sites/${site.id}/roll-call-links`)).items).toEqual([listed])
  expect(await api.get("/roll-call/list")).toEqual({
    siteName: site.name,
    generatedAt: expect.any(String),
    linkExpiresAt: link.expiresAt,
    onSite: [],
    visitors: [],
    justLeft: [],
    notSeen: [{ workerId: here.id, fullName: "Here", trade: "Joiner" }],
  })
  expect((await api.send("GET", `/admin/sites/${site.id}/roll-call`)).status).toBe(401)
})

test("a revoked or expired link stops at once, and the site's others carry on", async () => {
  const site = await company.addSite([])
  const links = `/admin/sites/${site.id}/roll-call-links`
  const [revoked, expired, kept] = [
    await linkTo(admin, site),
    await linkTo(admin, site),
    await linkTo(admin, site),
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

test("a link has a label, says when it was last opened, and is renewed at the same address", async () => {
  const site = await company.addSite([])
  const { link, api } = await linkTo(admin, site, { label: " North  gate " })
  const links = `/admin/sites/${site.id}/roll-call-links`
  expect(link).toMatchObject({ label: "North gate", canSignIn: false, lastOpenedAt: null })
  await api.get("/roll-call/people")
  const changed = await admin.patch(`${links}/${link.id}`, { label: "South gate", canSignIn: true })
  expect(Date.now() - Date.parse(changed.lastOpenedAt)).toBeLessThan(60_000)
  expect((await admin.send("PATCH", `${links}/${link.id}`, {})).status).toBe(422)

  await server.database.system
    .update(rollCallLinks)
    .set({ expiresAt: hoursAgo(1) })
    .where(eq(rollCallLinks.id, link.id))
  expect((await admin.get(`${links}?includeExpired=true`)).items).toMatchObject([{ id: link.id }])
  const { expiresAt } = await admin.post(`${links}/${link.id}/renew`)
  expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90, 1)
  expect((await api.get("/roll-call/people")).link).toEqual({
    label: "South gate",
    canSignIn: true,
    expiresAt,
  })
})

async function siteWithRecords() {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  const { link, api } = await linkTo(admin, site, { label: "Yard gate", canSignIn: true })
  const { visitorId } = await api.post(
    "/roll-call/arrivals",
    gateEntry({ visitor: { fullName: "Vi Sitor" } }),
  )
  const rollCallId = await holdDrill(api, [worker.id])
  return { worker, site, link, visitorId, rollCallId }
}

test("a link reads and writes nothing of another site's, in the API or the database", async () => {
  const other = await siteWithRecords()
  const site = await company.addSite([])
  const { api } = await linkTo(admin, site, { canSignIn: true })
  for (const [path, who] of [
    ["arrivals", { workerId: other.worker.id }],
    ["departures", { workerId: other.worker.id }],
    ["departures", { visitorId: other.visitorId }],
  ]) {
    expect((await api.send("POST", `/roll-call/${path}`, gateEntry(who))).status).toBe(404)
  }
  const scope = { role: "warden", companyId: company.id, siteId: site.id } as const
  for (const table of [visitors, rollCallMarks, rollCallPhones]) {
    expect(await server.database.transact(scope, (db) => db.select().from(table))).toEqual([])
  }

  await holdDrill(api, [other.worker.id, other.visitorId, randomUUID()])
  const { marks } = await api.get("/roll-call/marks")
  expect(marks.map(({ content }) => content.type)).toEqual(["start", "end"])
  expect((await api.get("/roll-call/people")).parts.flatMap(({ people }) => people)).toEqual([])
})

test("a site manager has their own sites' roll calls; payroll and other companies have none", async () => {
  const { site, link, visitorId, rollCallId } = await siteWithRecords()
  const elsewhere = await company.addSite([])
  const requests = [
    ["GET", "roll-call"],
    ["GET", "roll-calls"],
    ["GET", `roll-calls/${rollCallId}`],
    ["GET", "visitors"],
    ["POST", "arrivals", gateEntry({ visitor: { fullName: "Dee Livery" } })],
    ["POST", "departures", gateEntry({ visitorId })],
    ["GET", "roll-call-links"],
    ["POST", "roll-call-links"],
    ["PATCH", `roll-call-links/${link.id}`, { label: "Mine" }],
    ["POST", `roll-call-links/${link.id}/renew`],
    ["DELETE", `roll-call-links/${link.id}`],
  ]
  for (const [caller, expected] of [
    [await keyFor(server, admin, "payroll"), 403],
    [await keyFor(server, admin, "site_manager", [elsewhere.id]), 404],
    [(await server.addCompany()).admin, 404],
    [await keyFor(server, admin, "site_manager", [site.id]), 200],
  ]) {
    for (const [method, path, body] of requests) {
      const { status } = await caller.send(method, `/admin/sites/${site.id}/${path}`, body)
      expect(status, `${method} ${path}`).toBe(expected)
    }
  }
})

test("a worker's access log names the link that read and ticked them", async () => {
  const { worker, site } = await siteWithRecords()
  await (await linkTo(admin, site)).api.get("/roll-call/people")
  await admin.get(`/admin/sites/${site.id}/roll-calls`)
  const { items } = await worker.api.get("/me/access-log")
  expect(items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        role: "warden",
        actorName: "Yard gate",
        action: "roll_call.change",
      }),
      expect.objectContaining({
        role: "warden",
        actorName: "Fire warden",
        action: "roll_call.read",
      }),
      expect.objectContaining({ role: "owner", action: "roll_call.read" }),
    ]),
  )
})
