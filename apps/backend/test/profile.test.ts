import { londonDate } from "@cwc/domain"
import { addDays, format, parseISO } from "date-fns"
import { afterAll, expect, test } from "vitest"
import { form } from "./support/api"
import { checkIn, hoursAgo } from "./support/check-in"
import { certificationRequest, giveDocument, sign } from "./support/records"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company

const inDays = (days) => format(addDays(parseISO(londonDate(Date.now())), days), "yyyy-MM-dd")
const addCard = async (worker, days, details = {}) =>
  worker.api.post(
    "/certifications",
    await certificationRequest(worker, { expiresOn: inDays(days), ...details }),
  )
const badge = async (worker) => (await worker.api.get("/me")).complianceStatus

test("check 11: a certification that expires in 10 days makes the worker expiring", async () => {
  const worker = await company.addWorker()
  expect(await badge(worker)).toBe("compliant")
  await addCard(worker, 10)
  expect(await badge(worker)).toBe("expiring")
  await addCard(worker, 400)
  expect(await badge(worker)).toBe("compliant")
})

test("a required card that is missing or expired is noncompliant", async () => {
  const worker = await company.addWorker({ requiredCertTypes: ["CSCS"] })
  expect(await badge(worker)).toBe("noncompliant")
  await addCard(worker, -1)
  expect(await badge(worker)).toBe("noncompliant")
  await addCard(worker, 0, { type: "cscs" })
  expect(await badge(worker)).toBe("expiring")
})

test("a site's RAMS must be signed, and signed again at each new version", async () => {
  const [worker, pdf] = [await company.addWorker(), await samplePdf()]
  const rams = await company.addDocument(pdf)
  await company.addSite([worker], { ramsDocIds: [rams.id] })
  const [assignment] = (await worker.api.get("/assignments")).items
  expect((await worker.api.get("/me")).complianceReasons).toEqual([
    "Working at height is not signed.",
  ])
  await sign(worker, assignment)
  expect(await badge(worker)).toBe("compliant")
  await admin.post(`/admin/documents/${rams.id}/versions`, form({}, pdf))
  expect(await badge(worker)).toBe("noncompliant")
  await sign(worker, assignment, { documentVersion: 2 })
  expect(await badge(worker)).toBe("compliant")
})

test("a certification is stored once, and only its holder's employer verifies it", async () => {
  const worker = await company.addWorker()
  const request = await certificationRequest(worker, { verified: true })
  const [card, twin] = await Promise.all(
    [1, 2].map(() => worker.api.post("/certifications", request)),
  )
  expect(twin).toEqual({ ...card, verified: false })

  const verify = (who) => who.send("POST", `/admin/certifications/${card.id}/verify`)
  expect((await verify((await server.addCompany()).admin)).status).toBe(404)
  await verify(admin)
  const expected = [{ ...card, verified: true }]
  expect((await worker.api.get("/certifications")).items).toEqual(expected)
  expect((await admin.get(`/admin/certifications?workerId=${worker.id}`)).items).toEqual([
    { ...expected[0], fullName: worker.fullName, trade: worker.trade },
  ])

  const colleague = await company.addWorker()
  expect((await colleague.api.send("POST", "/certifications", request)).status).toBe(422)
})

test("a removed certification stays removed when its request arrives again", async () => {
  const worker = await company.addWorker()
  const request = await certificationRequest(worker, { expiresOn: inDays(-1) })
  const card = await worker.api.post("/certifications", request)
  expect(await badge(worker)).toBe("noncompliant")
  const path = `/admin/certifications/${card.id}`
  expect((await admin.send("DELETE", path)).body).toEqual({ id: card.id })

  expect(await worker.api.post("/certifications", request)).toEqual({
    ...card,
    removedAt: expect.any(String),
  })
  expect(await badge(worker)).toBe("compliant")
  expect((await worker.api.get("/certifications")).items).toEqual([])
  expect((await admin.get(`/admin/certifications?workerId=${worker.id}`)).items).toEqual([])
  expect((await admin.send("POST", `${path}/verify`)).status).toBe(404)
  expect((await admin.send("DELETE", path)).status).toBe(404)
  expect(await worker.api.get("/me/export")).toMatchObject({
    certifications: [],
    removedCertifications: [{ ...card, removedAt: expect.any(String) }],
  })
})

test("signing history mixes declarations and documents, newest first, across pages", async () => {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  for (const hours of [8, 4]) await checkIn(worker, site, { checkInAt: hoursAgo(hours) })
  for (const hours of [2, 6]) {
    const assignment = await giveDocument(company, worker, undefined, { title: `Talk ${hours}` })
    await sign(worker, assignment, { signedAt: hoursAgo(hours) })
  }
  const first = await worker.api.get("/signing-history?limit=3")
  const rest = await worker.api.get(`/signing-history?limit=3&cursor=${first.nextCursor}`)
  const declaration = { kind: "declaration", title: "Example Wharf", stampedCopyUrl: null }
  expect([...first.items, ...rest.items]).toMatchObject([
    { kind: "document", title: "Talk 2" },
    declaration,
    { kind: "document", title: "Talk 6" },
    declaration,
  ])
  expect(rest.nextCursor).toBeNull()
})
