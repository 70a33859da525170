import { DAY_MS, londonDate } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { certifications } from "../src/db/schema/certifications"
import { certificationRequest } from "./support/records"
import { keyFor } from "./support/roll-call"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()

const inDays = (days) => londonDate(Date.now() + days * DAY_MS)
const addCard = async (worker, details = {}) =>
  worker.api.post("/certifications", await certificationRequest(worker, details))
const cardsOf = async (worker) => (await worker.api.get("/certifications")).items

test("a corrected card replaces a mistyped one, and must be verified afresh", async () => {
  const worker = await company.addWorker()
  const typo = await addCard(worker, { expiresOn: inDays(3660) })
  await company.admin.post(`/admin/certifications/${typo.id}/verify`)
  const { id } = await addCard(worker, {
    expiresOn: inDays(10),
    photoUrl: typo.photoUrl,
    replaces: [typo.clientId],
  })
  await worker.api.post("/certifications", typo)
  expect(await cardsOf(worker)).toMatchObject([{ id, verified: false }])
  expect((await worker.api.get("/me")).complianceStatus).toBe("expiring")
})

test("a worker removes their own card, and can neither alter it nor touch a colleague's", async () => {
  const [worker, colleague] = [await company.addWorker(), await company.addWorker()]
  const { id } = await addCard(worker)
  const remove = (who) => who.api.send("POST", `/certifications/${id}/remove`)
  expect((await remove(colleague)).status).toBe(404)
  await addCard(colleague, { replaces: [id] })
  const scope = { role: "worker", companyId: company.id, workerId: worker.id } as const
  await expect(
    server.database.transact(scope, (db) => db.update(certifications).set({ verified: true })),
  ).rejects.toMatchObject({ cause: { code: "42501" } })
  expect(await cardsOf(worker)).toMatchObject([{ id }])

  const { body } = await remove(worker)
  expect((await remove(worker)).body).toEqual({ ...body, removedAt: expect.any(String) })
  expect(await cardsOf(worker)).toEqual([])
})

test("a removed card's photo is closed to the site manager", async () => {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  const manager = await keyFor(server, company.admin, "site_manager", [site.id])
  const { id, photoUrl } = await addCard(worker)
  expect((await manager.send("GET", photoUrl)).status).toBe(200)
  await worker.api.post(`/certifications/${id}/remove`)
  expect((await manager.send("GET", photoUrl)).status).toBe(404)
})

test('a "CSCS card" meets a requirement for "CSCS"', async () => {
  const worker = await company.addWorker({ requiredCertTypes: ["CSCS"] })
  await addCard(worker, { type: "CSCS card" })
  expect((await worker.api.get("/me")).complianceStatus).toBe("compliant")
})

test("the office finds whose cards run out, and which are unverified", async () => {
  const { admin, addWorker, addSite } = await server.addCompany()
  const [ann, bob] = [
    await addWorker({ fullName: "Ann Lapsing" }),
    await addWorker({ fullName: "Bob Renewed" }),
  ]
  const site = await addSite([ann])
  await admin.post(
    `/admin/certifications/${(await addCard(ann, { expiresOn: "2040-03-31" })).id}/verify`,
  )
  await addCard(bob, { expiresOn: "2040-03-01" })
  await addCard(bob, { type: "cscs", expiresOn: "2045-03-01" })

  const names = async (filters) =>
    (await admin.get(`/admin/certifications?${filters}`)).items.map((card) => card.fullName)
  const march = "expiresFrom=2040-03-01&expiresTo=2040-03-31"
  expect(await names(march)).toEqual(["Bob Renewed", "Ann Lapsing"])
  expect(await names(`${march}&hideRenewed=true`)).toEqual(["Ann Lapsing"])
  expect(await names("verified=false")).toEqual(["Bob Renewed", "Bob Renewed"])
  expect(await names(`siteId=${site.id}`)).toEqual(["Ann Lapsing"])
})
