import { afterAll, expect, test } from "vitest"
import { certifications } from "../src/db/schema/certifications"
import { documentSignatures } from "../src/db/schema/documents"
import { claims, payPeriods } from "../src/db/schema/pay"
import { apiClient, form } from "./support/api"
import { checkIn } from "./support/check-in"
import {
  certificationRequest,
  claimRequest,
  periodRequest,
  sign,
  stampedCopyUrl,
} from "./support/records"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company
const pdf = await samplePdf(1)

const shared = await company.addWorker({ fullName: "Ann Both" })
const outsider = await company.addWorker({ fullName: "Bob Elsewhere" })
const ownRams = await company.addDocument(pdf, { title: "Wharf RAMS" })
const otherRams = await company.addDocument(pdf, { title: "School RAMS" })
const site = await company.addSite([shared], { ramsDocIds: [ownRams.id] })
const otherSite = await company.addSite([shared, outsider], { ramsDocIds: [otherRams.id] })

const withKey = async (details) =>
  apiClient(server.url, (await admin.post("/admin/keys", details)).key)
const manager = await withKey({ name: "Wharf cabin", role: "site_manager", siteIds: [site.id] })
const payroll = await withKey({ name: "Wages", role: "payroll" })

async function signRams({ id }) {
  const { items } = await shared.api.get("/assignments")
  const signed = await sign(
    shared,
    items.find(({ documentId }) => documentId === id),
  )
  return [signed.signatureUrl, await stampedCopyUrl(shared, signed)]
}
const addCard = async (worker) =>
  worker.api.post("/certifications", await certificationRequest(worker))
const [ownSignOff, otherSignOff] = [await signRams(ownRams), await signRams(otherRams)]
const [card, otherCard] = [await addCard(shared), await addCard(outsider)]
const claim = await shared.api.post("/claims", await claimRequest(shared))
await payroll.post("/admin/pay-periods", periodRequest(shared, site))
const [otherVisit, visit] = [await checkIn(shared, otherSite), await checkIn(shared, site)]

const status = async (api, method, path, body?) => (await api.send(method, path, body)).status

test("a site manager sees their own site's sign-off and their own crew's cards", async () => {
  expect((await manager.get("/admin/assignments")).items).toMatchObject([
    { fullName: "Ann Both", documentId: ownRams.id, state: "signed" },
  ])
  expect((await manager.get(`/admin/documents/${otherRams.id}/register`)).people).toEqual([])
  expect((await manager.get(`/admin/assignments?siteId=${otherSite.id}`)).items).toEqual([])
  expect((await manager.get(`/admin/certifications?siteId=${otherSite.id}`)).items).toEqual([])
  expect((await manager.get("/admin/certifications?hideRenewed=true")).items).toMatchObject([
    { id: card.id },
  ])
  expect(await status(manager, "POST", `/admin/certifications/${card.id}/verify`)).toBe(200)
  expect(await status(manager, "DELETE", `/admin/certifications/${otherCard.id}`)).toBe(404)
})

test("each role opens only the files of records that it can see", async () => {
  const forManager = [...ownSignOff, ownRams.fileUrl, card.photoUrl, visit.declaration.signatureUrl]
  const all = [
    ...forManager,
    ...otherSignOff,
    otherCard.photoUrl,
    otherVisit.declaration.signatureUrl,
    ...claim.receiptUrls,
  ]
  for (const url of all) {
    expect(await status(manager, "GET", url)).toBe(forManager.includes(url) ? 200 : 404)
    expect(await status(payroll, "GET", url)).toBe(claim.receiptUrls.includes(url) ? 200 : 404)
  }
})

test("a site manager issues, revises, assigns and withdraws for their own site alone", async () => {
  const fields = { type: "toolbox_talk", title: "Dust" }
  const { id: documentId, siteId } = await manager.post("/admin/documents", form(fields, pdf))
  expect(siteId).toBe(site.id)
  expect(
    await status(
      manager,
      "POST",
      "/admin/documents",
      form({ ...fields, siteId: otherSite.id }, pdf),
    ),
  ).toBe(404)
  expect(
    await status(manager, "POST", `/admin/documents/${documentId}/versions`, form({}, pdf)),
  ).toBe(200)
  expect(
    await status(manager, "POST", `/admin/documents/${otherRams.id}/versions`, form({}, pdf)),
  ).toBe(403)
  expect((await manager.get(`/admin/documents/${documentId}`)).versions).toMatchObject([
    { version: 2 },
    { version: 1 },
  ])

  const assign = (id, worker) =>
    status(manager, "POST", "/admin/assignments", { documentId: id, workerIds: [worker.id] })
  expect([
    await assign(documentId, shared),
    await assign(documentId, outsider),
    await assign(otherRams.id, shared),
  ]).toEqual([200, 404, 403])
  expect((await manager.post("/admin/assignments/withdraw", { documentId })).withdrawn).toEqual([
    shared.id,
  ])

  const theirs = await company.addDocument(pdf, { ...fields, siteId: otherSite.id })
  await admin.post("/admin/assignments", { documentId: theirs.id, workerIds: [shared.id] })
  expect(await status(manager, "GET", `/admin/documents/${theirs.id}`)).toBe(404)
  expect((await manager.get("/admin/assignments?state=pending")).items).toEqual([])
})

test("pay is closed to site managers, and cards and sign-off to payroll, in the database too", async () => {
  for (const list of ["pay-periods", "claims?format=csv", "pay-drafts"]) {
    expect(await status(manager, "GET", `/admin/${list}`)).toBe(403)
  }
  for (const list of ["certifications", "assignments", "documents"]) {
    expect(await status(payroll, "GET", `/admin/${list}`)).toBe(403)
  }
  const asManager = { role: "site_manager", companyId: company.id, siteIds: [site.id] } as const
  const asPayroll = { role: "payroll", companyId: company.id } as const
  const closed = [
    [asManager, payPeriods],
    [asManager, claims],
    [asPayroll, certifications],
    [asPayroll, documentSignatures],
  ] as const
  for (const [scope, table] of closed) {
    await expect(
      server.database.transact(scope, (db) => db.select().from(table)),
    ).rejects.toMatchObject({ cause: { code: "42501" } })
  }
})

test("the worker's access log shows each list that named them", async () => {
  const reader = await withKey({ name: "Olive Office", role: "owner" })
  for (const list of ["assignments", "certifications", "pay-periods?format=csv", "claims"])
    await reader.get(`/admin/${list}`)
  const { items } = await shared.api.get("/me/access-log")
  const actions = items
    .filter(({ actorName }) => actorName === "Olive Office")
    .map(({ action }) => action)
  expect(actions.sort()).toEqual([
    "certifications.read",
    "claims.read",
    "documents.read",
    "hours.read",
  ])
})
