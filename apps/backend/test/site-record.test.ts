import { randomUUID } from "node:crypto"
import { DECLARATION_STATEMENTS } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { form } from "./support/api"
import { checkIn, checkInBody, checkOut, hoursAgo, slowClock } from "./support/check-in"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

async function arrange(person = {}, details = {}) {
  const worker = await company.addWorker(person)
  return { worker, site: await company.addSite([worker], details) }
}

const csvLines = async (query: string) =>
  String(await admin.get(`/admin/attendance?format=csv&${query}`)).split("\r\n")

test("from and to are UK dates, both included", async () => {
  const { worker, site } = await arrange()
  const times = ["06-30T22:59", "06-30T23:00", "07-01T22:59", "07-01T23:00"]
  for (const time of times) await atTime(`2025-${time}:00Z`, () => checkIn(worker, site))
  const { items } = await admin.get(
    `/admin/attendance?siteId=${site.id}&from=2025-07-01&to=2025-07-01`,
  )
  expect(items.map((record) => record.checkInAt.slice(5, 16))).toEqual([times[2], times[1]])
  expect(items[1]).toMatchObject({ fullName: "Sam Sample", reviewFlags: ["missed_check_out"] })
})

test.each([
  ["from=2027-02-30", 422],
  ["from=2027-02-02&to=2027-02-01", 422],
  ["format=xlsx", 422],
  [`siteId=${randomUUID()}&format=csv`, 404],
  [`workerId=${randomUUID()}`, 404],
])("?%s is refused", async (query, status) => {
  expect((await admin.send("GET", `/admin/attendance?${query}`)).status).toBe(status)
})

test("field case: a night shift across a clock change shows UK times and true hours", async () => {
  const { worker, site } = await arrange()
  const shift = await atTime("2025-10-25T22:00+01:00", () => checkIn(worker, site))
  await atTime("2025-10-26T06:00Z", () => checkOut(worker, shift))
  const [, line] = await csvLines(`siteId=${site.id}`)
  expect(line).toContain("2025-10-25 22:00,2025-10-26 06:00,9,manual")
})

test("the CSV opens in Excel with names intact, no formulas and numbers as numbers", async () => {
  const { worker, site } = await arrange(
    { fullName: 'Łukasz "Luke" Żółć, Jr', trade: "=HYPERLINK(1)" },
    { name: "-Yard;=2+2" },
  )
  await checkIn(worker, site)
  const [header, line, ...rest] = await csvLines(`workerId=${worker.id}`)
  expect(header).toMatch(/^\uFEFFWorker,Trade,Site,/)
  expect(line).toContain(`"Łukasz ""Luke"" Żółć, Jr",'=HYPERLINK(1),"'-Yard;=2+2",`)
  expect(line).toContain(",53.8,-1.55,8,")
  expect(rest).toEqual([""])
})

test("the CSV holds the whole range, not one page", async () => {
  const { worker, site } = await arrange()
  const checkInAt = hoursAgo(1)
  for (let n = 0; n < 505; n++)
    await worker.api.post("/attendance", checkInBody(site, { checkInAt }))
  const lines = (await csvLines(`siteId=${site.id}&limit=5`)).slice(1, -1)
  expect([lines.length, new Set(lines).size]).toEqual([505, 505])
})

test("a declaration leads back to its signature and the exact words and versions", async () => {
  const rams = await company.addDocument(await samplePdf(1))
  const { worker, site } = await arrange({}, { ramsDocIds: [rams.id] })
  const { id, declaration } = await checkIn(worker, site)
  await admin.patch(`/admin/sites/${site.id}`, { masterAgreementText: "Replaced." })
  await admin.post(`/admin/documents/${rams.id}/versions`, form({ title: "B" }, await samplePdf(2)))

  expect(await admin.get(`/admin/attendance/${id}/declaration`)).toMatchObject({
    ...declaration,
    fullName: worker.fullName,
    statements: DECLARATION_STATEMENTS,
    masterAgreementText: site.masterAgreementText,
    rams: [{ documentId: rams.id, version: 1, title: rams.title, fileUrl: rams.fileUrl }],
  })
  expect((await admin.send("GET", declaration.signatureUrl)).status).toBe(200)

  const unsigned = await worker.api.post("/attendance", checkInBody(site))
  expect(await admin.get(`/admin/attendance/${unsigned.clientId}/declaration`)).toMatchObject({
    ppe: true,
    signatureUrl: null,
  })
})

test("an admin closes an overdue record, at a time that could be right", async () => {
  const { worker, site } = await arrange()
  const open = await checkIn(worker, site, { checkInAt: hoursAgo(22) }, slowClock(2))
  const close = (checkOutAt: string) =>
    admin.post(`/admin/attendance/${open.id}/check-out`, { checkOutAt })
  await expect(close(hoursAgo(21))).rejects.toThrow(/before the check-in/)
  await expect(close(hoursAgo(-1))).rejects.toThrow(/future/)

  const checkOutAt = hoursAgo(12)
  const closed = await close(checkOutAt)
  expect(closed).toMatchObject({
    checkOutAt,
    checkOutMethod: "admin",
    reviewFlags: ["clock_skew", "missed_check_out"],
  })
  expect(await close(checkOutAt)).toEqual(closed)
  expect(closed).toMatchObject(await checkOut(worker, open))
})
