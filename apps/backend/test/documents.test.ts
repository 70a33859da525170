import { randomUUID } from "node:crypto"
import { PDF } from "@libpdf/core"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { assignments } from "../src/db/schema/documents"
import { files } from "../src/db/schema/files"
import { workers } from "../src/db/schema/workers"
import { form } from "./support/api"
import { hoursAgo, slowClock } from "./support/check-in"
import { giveDocument, sign, signRequest, stampedCopyUrl } from "./support/records"
import { photoJpeg, samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company
const pdf = await samplePdf()
const reissue = (assignment, fields = {}) =>
  admin.post(`/admin/documents/${assignment.documentId}/versions`, form(fields, pdf))

test("check 8: a signed document is listed as signed, and its stamped copy follows", async () => {
  const worker = await company.addWorker()
  const assignment = await giveDocument(company, worker, pdf)
  expect((await worker.api.get("/assignments")).items).toMatchObject([
    { state: "pending", signedAt: null, document: { title: "Working at height", version: 1 } },
  ])
  expect(await worker.api.get(assignment.document.fileUrl)).toEqual(pdf)

  const signedAt = "2026-03-02T08:00:00.000Z"
  expect(await sign(worker, assignment, { signedAt })).toMatchObject({ state: "signed", signedAt })
  const url = await stampedCopyUrl(worker, assignment)
  expect((await worker.api.get("/assignments")).items).toMatchObject([{ stampedCopyUrl: url }])
  expect(await admin.get(url)).toEqual(await worker.api.get(url))
  expect((await (await company.addWorker()).api.send("GET", url)).status).toBe(404)
})

test("a new version is pending again, and a late signature of the old one is kept", async () => {
  const worker = await company.addWorker()
  const assignment = await giveDocument(company, worker)
  expect(await reissue(assignment)).toMatchObject({
    version: 2,
    title: "Working at height",
    type: "rams",
  })
  expect(await sign(worker, assignment)).toMatchObject({
    state: "pending",
    signatureUrl: null,
    signedCopies: [{ documentVersion: 1 }],
  })
  expect(await sign(worker, assignment, { documentVersion: 2 })).toMatchObject({
    state: "signed",
    signedCopies: [{ documentVersion: 2 }, { documentVersion: 1 }],
  })
  const renamed = { title: "Ladders", type: "policy" }
  expect(await reissue(assignment, renamed)).toMatchObject({ version: 3, ...renamed })
  expect((await worker.api.get("/signing-history")).items).toMatchObject([
    { title: "Working at height", version: 2 },
    { title: "Working at height", version: 1 },
  ])
})

test("repeats, together or from another phone, leave the first signature", async () => {
  const worker = await company.addWorker()
  const assignment = await giveDocument(company, worker)
  const request = await signRequest(worker)
  const send = (body) => worker.api.post(`/assignments/${assignment.id}/sign`, body)
  const answers = await Promise.all([request, request, request].map(send))
  answers.push(await sign(worker, assignment), await send({ ...request, documentVersion: 9 }))
  for (const answer of answers) {
    expect(answer.signedCopies).toMatchObject([{ signatureUrl: request.signatureUrl }])
  }
})

test("a signature needs the worker's own assignment and upload, and a real version", async () => {
  const [worker, colleague] = [await company.addWorker(), await company.addWorker()]
  const assignment = await giveDocument(company, worker)
  const status = async (who, body) =>
    (await who.api.send("POST", `/assignments/${assignment.id}/sign`, body)).status
  const signatureUrl = await worker.upload("receipt", await photoJpeg())
  expect(await status(colleague, await signRequest(colleague))).toBe(404)
  expect(await status(worker, await signRequest(colleague))).toBe(422)
  expect(await status(worker, await signRequest(worker, { signatureUrl }))).toBe(422)
  expect(await status(worker, await signRequest(worker, { documentVersion: 2 }))).toBe(422)
  expect((await worker.api.get("/assignments")).items).toMatchObject([{ signedCopies: [] }])
})

test("a document goes to 10,000 workers at once, or to none if one is a stranger", async () => {
  const { id: documentId } = await company.addDocument(pdf)
  const workerIds = Array.from({ length: 10_000 }, () => randomUUID())
  for (let from = 0; from < workerIds.length; from += 2000) {
    const rows = workerIds.slice(from, from + 2000).map((id) => ({
      id,
      companyId: company.id,
      email: `${id}@example.com`,
      fullName: "Sam Sample",
      trade: "Joiner",
      inviteTokenHash: id,
    }))
    await server.database.system.insert(workers).values(rows)
  }
  const assign = async (ids) => [
    (await admin.send("POST", "/admin/assignments", { documentId, workerIds: ids })).status,
    await server.database.system.$count(assignments, eq(assignments.documentId, documentId)),
  ]
  const stranger = await (await server.addCompany()).inviteWorker()
  expect(await assign([workerIds[0], stranger.id])).toEqual([404, 0])
  expect(await assign([workerIds[0], workerIds[0]])).toEqual([200, 1])
  expect(await assign(workerIds)).toEqual([200, 10_000])
})

const locked = await PDF.load(pdf)
locked.setProtection({ userPassword: "open sesame" })

test.each([
  ["empty", Buffer.alloc(0), /is empty/],
  ["a photo", await photoJpeg(), /isn't a PDF/],
  ["truncated", pdf.subarray(0, pdf.length / 2), /cut short/],
  ["missing its middle", Buffer.concat([pdf.subarray(0, 350), pdf.subarray(-40)]), /damaged/],
  ["a PDF only at its ends", Buffer.from("%PDF-1.7\nSite rules\n%%EOF"), /damaged/],
  ["locked", await locked.save(), /password/],
  ["without pages", await samplePdf(0), /no pages/],
])("a document that is %s is refused with the cause", async (_, file, message) => {
  const before = await server.database.system.$count(files, eq(files.purpose, "document"))
  const { status, body } = await admin.send(
    "POST",
    "/admin/documents",
    form({ type: "rams", title: "Lifting" }, file),
  )
  expect([status, body.error.message]).toEqual([422, expect.stringMatching(message)])
  expect(await server.database.system.$count(files, eq(files.purpose, "document"))).toBe(before)
})

test("each employer lists and reissues only its own documents", async () => {
  const other = await server.addCompany()
  const { id } = await other.addDocument(pdf)
  expect((await other.admin.get("/admin/documents")).items).toMatchObject([{ id }])
  const answer = await admin.send("POST", `/admin/documents/${id}/versions`, form({}, pdf))
  expect(answer.status).toBe(404)
})

test.each([3, -30, 200_000])(
  "a signature from a clock %i hours slow is dated truly",
  async (hours) => {
    const worker = await company.addWorker()
    const { id } = await giveDocument(company, worker, pdf)
    const request = await signRequest(worker, { signedAt: hoursAgo(hours + 1) })
    const { signedAt } = await worker.api.post(`/assignments/${id}/sign`, request, slowClock(hours))
    expect(Math.abs(Date.parse(signedAt) - Date.parse(hoursAgo(1)))).toBeLessThan(30_000)
  },
)
