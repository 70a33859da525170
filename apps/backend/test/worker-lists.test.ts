import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { rowsOf } from "./privacy/catalogue"
import { apiClient } from "./support/api"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"
import { addVisit } from "./support/work-history"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company
const both = await company.addWorker({ fullName: "Łukasz O’Próba", email: "hidden@example.com" })
const elsewhere = await company.addWorker({ fullName: "Ștefan Away", trade: "Roofer" })
const former = await company.addWorker({ fullName: "Fay Former", requiredCertTypes: ["CPCS"] })
const ownRams = await company.addDocument(await samplePdf(1), { title: "Wharf RAMS" })
const otherRams = await company.addDocument(await samplePdf(1), { title: "School RAMS" })
const site = await company.addSite([both, former], { ramsDocIds: [ownRams.id] })
const otherSite = await company.addSite([both, elsewhere], { ramsDocIds: [otherRams.id] })
await addVisit(former, site)
await admin.patch(`/admin/sites/${site.id}`, { assignedWorkerIds: [both.id] })

const keyFor = async (details: object) =>
  apiClient(server.url, (await admin.post("/admin/keys", details)).key)
const manager = await keyFor({ name: "Wharf office", role: "site_manager", siteIds: [site.id] })
const payroll = await keyFor({ name: "Pay office", role: "payroll" })
const NAME_ONLY = ["active", "createdAt", "fullName", "id", "trade"]
const idsFrom = async (api: any, query: string) =>
  (await api.get(`/admin/workers?${query}`)).items.map(({ id }: any) => id)

test("a site manager sees their crew, and nothing from a worker's other sites", async () => {
  expect((await manager.get("/admin/workers")).items).toEqual([
    {
      id: both.id,
      fullName: both.fullName,
      trade: "Joiner",
      active: true,
      createdAt: both.createdAt,
      siteIds: [site.id],
      requiredCertTypes: [],
      invitationState: "signed_in",
      complianceStatus: "noncompliant",
      complianceReasons: ["Wharf RAMS is not signed."],
    },
  ])
  expect((await admin.get(`/admin/workers/${both.id}`)).complianceReasons).toHaveLength(2)
  expect(await idsFrom(manager, `siteId=${otherSite.id}`)).toEqual([])
  expect((await manager.get("/admin/workers/counts")).total).toBe(1)
  expect(Object.keys(await manager.get(`/admin/workers/${former.id}`)).sort()).toEqual(NAME_ONLY)
  const [hidden, absent] = await Promise.all(
    [elsewhere.id, randomUUID()].map((id) => manager.send("GET", `/admin/workers/${id}`)),
  )
  expect([hidden!.status, hidden!.body]).toEqual([404, absent!.body])
})

test("payroll sees everyone's name, and the worker can see that it looked", async () => {
  const { items } = await payroll.get("/admin/workers")
  expect(items.map((worker: any) => Object.keys(worker).sort())).toEqual([
    NAME_ONLY,
    NAME_ONLY,
    NAME_ONLY,
  ])
  expect((await elsewhere.api.get("/me/access-log")).items[0]).toMatchObject({
    actorName: "Pay office",
    action: "profile.read",
  })
})

test.each([
  ["site_manager", manager, 2],
  ["payroll", payroll, 3],
] as const)(
  "%s can't reach an owner's share by filter, route or SQL",
  async (role, api, visible) => {
    expect(await idsFrom(api, "search=hidden@")).toEqual([])
    expect((await api.send("GET", "/admin/workers?deletionRequested=true")).status).toBe(403)
    for (const route of [
      "GET /export",
      "GET /phones",
      "GET /erasure",
      "POST /erase",
      "POST /deactivate",
      "PATCH ",
    ]) {
      const [method, end] = route.split(" ")
      expect((await api.send(method!, `/admin/workers/${both.id}${end}`)).status, route).toBe(403)
    }
    const select = (columns: string) =>
      server.database.transact({ role, companyId: company.id, siteIds: [site.id] }, (db) =>
        rowsOf(db, `select ${columns} from workers`),
      )
    expect(await select("full_name")).toHaveLength(visible)
    await expect(select("email")).rejects.toMatchObject({ cause: { code: "42501" } })
  },
)

test.each([
  ["lukasz o'proba", [both]],
  ["PRÓBA,  Łuk", [both]],
  ["stefan roof", [elsewhere]],
  ["hidden@", [both]],
  ["%", []],
  [" ", [former, elsewhere, both]],
])("a search for %j", async (words, found) => {
  expect(await idsFrom(admin, `search=${encodeURIComponent(words)}`)).toEqual(
    found.map(({ id }) => id),
  )
})

test("a list in order of name pages through namesakes", async () => {
  const firm = await server.addCompany()
  for (const fullName of ["Cy", "bo", "Al", "bo"]) await firm.inviteWorker({ fullName })
  const first = await firm.admin.get("/admin/workers?order=name&limit=2")
  const second = await firm.admin.get(
    `/admin/workers?order=name&limit=2&cursor=${first.nextCursor}`,
  )
  const listed = [...first.items, ...second.items]
  expect(listed.map(({ fullName }) => fullName)).toEqual(["Al", "bo", "bo", "Cy"])
  expect(new Set(listed.map(({ id }) => id)).size).toBe(4)
})
