import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { checkIn, checkInBody, checkOut, hoursAgo } from "./support/check-in"
import { certificationRequest, claimRequest } from "./support/records"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company

async function arrange() {
  const worker = await company.addWorker()
  return { worker, site: await company.addSite([worker]) }
}

test("a JSON content type with no body is no body", async () => {
  const { worker, site } = await arrange()
  const { id } = await checkIn(worker, site)
  const json = { "content-type": "application/json" }
  expect(await admin.post(`/admin/attendance/${id}/check-out`, undefined, json)).toMatchObject({
    state: "off_site",
  })
  expect(await admin.post(`/admin/workers/${worker.id}/deactivate`, undefined, json)).toMatchObject(
    { active: false },
  )
})

test("a blank optional field is one left out", async () => {
  const { worker, site } = await arrange()
  const attendance = await worker.api.post("/attendance", checkInBody(site, { fix: undefined }))
  expect(attendance.reviewFlags).toContain("no_fix")
  const { items } = await admin.get(`/admin/attendance?siteId=${site.id}&from=&to=&cursor=`)
  expect(items).toHaveLength(1)
  await server.anonymous.post("/auth/invite/resolve", { email: worker.email, inviteToken: null })
  const claim = await worker.api.post("/claims", await claimRequest(worker))
  const approved = await admin.post(`/admin/claims/${claim.id}/state`, {
    state: "approved",
    adminNote: "",
  })
  expect(approved.adminNote).toBeNull()
})

test("an edit that would do nothing says so", async () => {
  const { worker, site } = await arrange()
  await expect(admin.patch(`/admin/workers/${worker.id}`, { active: false })).rejects.toThrow(
    /422.*deactivate/,
  )
  await expect(admin.patch(`/admin/sites/${site.id}`, { assignedWorkers: [] })).rejects.toThrow(
    /422.*no field/,
  )
})

test("a space inside an invited address is questioned, not closed up", async () => {
  await expect(company.inviteWorker({ email: "sam sample@example.com" })).rejects.toThrow(
    /Remove the space/,
  )
  const invited = await company.inviteWorker({ email: " Sam Sample <Sam.Sample@example.com> " })
  expect(invited.email).toBe("sam.sample@example.com")
})

test.each(["0000-01-01", "2027-01-01T00:00:00+23:59"])(
  "a cursor at %s is refused",
  async (time) => {
    const cursor = Buffer.from(`${time} ${randomUUID()}`).toString("base64url")
    await expect(admin.get(`/admin/claims?cursor=${cursor}`)).rejects.toThrow(/422.*nextCursor/)
  },
)

test("a wrong clock does not keep a withdrawn code working", async () => {
  const { worker, site } = await arrange()
  await admin.post(`/admin/sites/${site.id}/rotate-qr`)
  for (const checkInAt of [hoursAgo(-1), "1970-01-01T00:05:00Z"]) {
    await expect(checkIn(worker, site, { checkInAt })).rejects.toThrow(/403/)
  }
})

test("a check-out dated a moment before its check-in is a shift of no length", async () => {
  const { worker, site } = await arrange()
  const shift = await checkIn(worker, site, { checkInAt: hoursAgo(8) })
  await checkOut(worker, shift, { checkOutAt: hoursAgo(8.01) })
  const [record] = (await admin.get(`/admin/attendance?siteId=${site.id}`)).items
  expect(record.endedAt).toBe(shift.checkInAt)
})

test("a mistyped card stops counting once an admin removes it", async () => {
  const { worker } = await arrange()
  const card = await worker.api.post(
    "/certifications",
    await certificationRequest(worker, { type: "CSSC", expiresOn: "2020-01-31" }),
  )
  expect((await worker.api.get("/me")).complianceStatus).toBe("noncompliant")
  await admin.delete(`/admin/certifications/${card.id}`)
  expect((await worker.api.get("/me")).complianceStatus).toBe("compliant")
})

test("a receipt cited twice counts once", async () => {
  const { worker } = await arrange()
  const request = await claimRequest(worker)
  const [url] = request.receiptUrls
  expect(
    (await worker.api.post("/claims", { ...request, receiptUrls: [url, url] })).receiptUrls,
  ).toEqual([url])
})
