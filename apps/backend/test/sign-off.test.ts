import { afterAll, expect, test } from "vitest"
import { form } from "./support/api"
import { giveDocument, sign } from "./support/records"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company
const pdf = await samplePdf(1)

const documentsOf = async (worker) => (await worker.api.get("/assignments")).items
const revise = (id) => admin.post(`/admin/documents/${id}/versions`, form({}, pdf))
const withdraw = (body) => admin.send("POST", "/admin/assignments/withdraw", body)

async function crewWithRams(...names) {
  const crew: any[] = await Promise.all(names.map((fullName) => company.addWorker({ fullName })))
  const rams = await company.addDocument(pdf)
  return { crew, rams, site: await company.addSite(crew, { ramsDocIds: [rams.id] }) }
}

test.each([
  ["the RAMS leaves the site", { ramsDocIds: [] }],
  ["they leave the crew", { assignedWorkerIds: [] }],
  ["the site closes", { active: false }],
])("workers stop being asked to sign when %s, and signatures stay", async (_, change) => {
  const {
    crew: [signer, other],
    rams,
    site,
  } = await crewWithRams("Ann Sample", "Bob Sample")
  await sign(signer, (await documentsOf(signer))[0])
  await admin.patch(`/admin/sites/${site.id}`, change)
  await revise(rams.id)
  expect(await documentsOf(other)).toEqual([])
  expect(await documentsOf(signer)).toMatchObject([
    { state: "signed", withdrawn: true, document: { version: 1 } },
  ])

  const { ramsDocIds, assignedWorkerIds } = site
  await admin.patch(`/admin/sites/${site.id}`, { ramsDocIds, assignedWorkerIds, active: true })
  expect(await documentsOf(signer)).toMatchObject([
    { state: "pending", withdrawn: false, document: { version: 2 } },
  ])
})

test("a RAMS stays pending while another of the worker's sites has it", async () => {
  const { crew, rams, site } = await crewWithRams("Ann Sample")
  await company.addSite(crew, { ramsDocIds: [rams.id] })
  await admin.patch(`/admin/sites/${site.id}`, { ramsDocIds: [] })
  expect((await withdraw({ documentId: rams.id })).body.error.message).toMatch(
    /Take it off the site/,
  )
  expect(await documentsOf(crew[0])).toMatchObject([{ state: "pending" }])
})

test("a document assigned by mistake is withdrawn, and can be assigned again", async () => {
  const [worker, colleague] = [await company.addWorker(), await company.addWorker()]
  const { documentId } = await giveDocument(company, worker, pdf)
  await admin.post("/admin/assignments", { documentId, workerIds: [colleague.id] })
  const mistake = { documentId, workerIds: [worker.id] }
  expect((await withdraw(mistake)).body).toEqual({ withdrawn: [worker.id], stillSiteRams: [] })
  expect(await documentsOf(worker)).toEqual([])
  expect(await documentsOf(colleague)).toHaveLength(1)
  await admin.post("/admin/assignments", mistake)
  expect(await documentsOf(worker)).toMatchObject([{ state: "pending" }])
})

test("a signature made with no signal is kept though the document was withdrawn meanwhile", async () => {
  const worker = await company.addWorker()
  const assignment = await giveDocument(company, worker, pdf)
  await withdraw({ documentId: assignment.documentId })
  await sign(worker, assignment)
  expect(await documentsOf(worker)).toMatchObject([{ state: "signed", withdrawn: true }])
})

test("the list and the register say who has signed which version, and who hasn't", async () => {
  const { crew, rams, site } = await crewWithRams(
    "Ann Current",
    "Bob Earlier",
    "Cy <b>Never</b>",
    "Di Left",
  )
  const [ann, bob, , di] = crew
  await sign(bob, (await documentsOf(bob))[0])
  await revise(rams.id)
  await sign(ann, (await documentsOf(ann))[0], { documentVersion: 2 })
  await admin.post(`/admin/workers/${di.id}/deactivate`)

  const names = async (filters) =>
    (await admin.get(`/admin/assignments?siteId=${site.id}&${filters}`)).items
      .map((row) => row.fullName)
      .sort()
  expect(await names("state=pending&workerActive=true")).toEqual(["Bob Earlier", "Cy <b>Never</b>"])
  expect(await names("state=signed")).toEqual(["Ann Current"])
  expect(await names("search=EARL")).toEqual(["Bob Earlier"])
  expect(await names("type=policy")).toEqual([])

  const path = `/admin/documents/${rams.id}/register?siteId=${site.id}`
  expect((await admin.get(path)).people).toMatchObject([
    { fullName: "Ann Current", state: "signed", signedCopies: [{ documentVersion: 2 }] },
    { fullName: "Bob Earlier", state: "pending", signedCopies: [{ documentVersion: 1 }] },
    { state: "pending", signedCopies: [] },
  ])
  expect(String(await admin.get(`${path}&format=html`))).toMatch(
    /Not signed version 2 \(2\).*Bob Earlier.*Version 1:.*Cy &lt;b&gt;.*Signed version 2 \(1\).*Ann Current/s,
  )
})

test("a signature on a revision is kept when it arrives after the worker has left the crew", async () => {
  const { crew, rams, site } = await crewWithRams("Ann Sample")
  const assignment = await sign(crew[0], (await documentsOf(crew[0]))[0])
  await revise(rams.id)
  await admin.patch(`/admin/sites/${site.id}`, { assignedWorkerIds: [] })
  await expect(sign(crew[0], assignment, { documentVersion: 3 })).rejects.toThrow(/no version 3/)
  expect(await sign(crew[0], assignment, { documentVersion: 2 })).toMatchObject({
    signedCopies: [{ documentVersion: 2 }, { documentVersion: 1 }],
  })
})
