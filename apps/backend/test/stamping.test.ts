import { randomBytes } from "node:crypto"
import { PDF } from "@libpdf/core"
import { eq, sql } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { files } from "../src/db/schema/files"
import { sha256Hex } from "../src/secrets"
import { apiClient } from "./support/api"
import { pagePicture, pageTexts } from "./support/poppler"
import { giveDocument, sign, stampedCopyUrl } from "./support/records"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const pdf = await samplePdf(2)

async function stamp(
  original: Uint8Array,
  { employer = company, person = {}, document = {} } = {},
) {
  const worker = await employer.addWorker(person)
  const assignment = await giveDocument(employer, worker, original, document)
  await sign(worker, assignment, { signedAt: "2026-07-01T06:42:00Z" })
  const copy: Buffer = await worker.api.get(await stampedCopyUrl(worker, assignment))
  return { copy, worker, assignment, record: pageTexts(copy).at(-1) }
}

test("field case: Łukasz Żółć signs, and the added page says who, what and when", async () => {
  const { copy, record } = await stamp(pdf, { person: { fullName: "Łukasz Żółć" } })
  expect(copy.subarray(0, pdf.length)).toEqual(pdf)
  expect(record).toContain("Document Working at height Version 1 Signed by Łukasz Żółć")
  for (const fact of ["Example Builders Ltd", "1 Jul 2026, 07:42", sha256Hex(pdf)]) {
    expect(record).toContain(fact)
  }
})

test.each(["Γιώργος Παπαδόπουλος", "Олексій Ґудзь", "Nguyễn Thị Hằng", "Siân O’Brien (Jr) \\ <b>"])(
  "%s is printed as it is written",
  async (fullName) => {
    expect((await stamp(pdf, { person: { fullName } })).record).toContain(fullName)
  },
)

test.each(["王伟", "محمد علي", "דוד לוי", "प्रिया शर्मा"])(
  "%s can be copied from the page, which shows the e-mail address too",
  async (fullName) => {
    const { record, worker } = await stamp(pdf, { person: { fullName } })
    expect([...record]).toEqual(expect.arrayContaining([...fullName]))
    expect(record).toContain(`E-mail address: ${worker.email}`)
  },
)

test("an emoji or another script costs a name or title none of its other words", async () => {
  const employer = await server.addCompany("建筑 Example Ltd")
  const [fullName, title] = ["Sam 👷🏽‍♀️ Sample", "🔥 Hot works 高空 permit"]
  const { record, assignment } = await stamp(pdf, {
    employer,
    person: { fullName },
    document: { title },
  })
  for (const text of [fullName, title, employer.name, employer.id, assignment.documentId]) {
    expect(record).toContain(text)
  }
  expect(record).toContain("Each box stands for a character that this page can't show.")
})

test("the longest name and title stay on the page", async () => {
  const [fullName, title] = ["W".repeat(120), "Working at height ".repeat(11).trim()]
  const { record } = await stamp(pdf, { person: { fullName }, document: { title } })
  expect(record).toContain(title)
  expect(record?.replaceAll(" ", "")).toContain(fullName)
})

/** Pages that take their size, rotation and font from the nodes above them. */
function inheritingPdf({ indexed }: { indexed: boolean }) {
  const drawing = "BT /F1 24 Tf 40 200 Td (Inherited) Tj ET"
  const font = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>"
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 /Rotate 90 /CropBox [0 0 300 300] >>",
    `<< /Type /Pages /Parent 2 0 R /Kids [4 0 R] /Count 1 /MediaBox [0 0 400 300] /Resources << /Font << /F1 ${font} >> >> >>`,
    "<< /Type /Page /Parent 3 0 R /Contents 5 0 R >>",
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
  ]
  let body = "%PDF-1.4\n"
  let index = "xref\n0 6\n0000000000 65535 f \n"
  for (const [number, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, "0")} 00000 n \n`
    body += `${number + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Root 1 0 R /Size 6 >>\nstartxref\n${indexed ? body.length : 0}\n%%EOF`
  return Buffer.from(body + (indexed ? index : "") + trailer)
}

async function variant(change: (document: PDF) => void, options = {}) {
  const document = await PDF.load(pdf)
  change(document)
  return Buffer.from(await document.save(options))
}

const withBom = (bytes: Buffer) => Buffer.concat([Buffer.from("\uFEFF"), bytes])
const withZeros = (bytes: Buffer) => Buffer.concat([bytes, Buffer.alloc(80_000)])
const misindexed = (bytes: Buffer) =>
  Buffer.from(bytes.toString("latin1").replace(/startxref\s+\d+/, "startxref\n7"), "latin1")
const editProtected = await variant((document) => document.setProtection({ ownerPassword: "x" }))
const large = await variant((document) => document.addAttachment("a", randomBytes(1_300_000)))

test.each([
  ["byte-order-marked", withBom(pdf)],
  ["byte-order-marked, edit-protected", withBom(editProtected)],
  ["zero-padded", withZeros(pdf)],
  ["landscape", await samplePdf(1, { width: 842, height: 595 })],
  ["200-page", await samplePdf(200)],
  ["rotated", await variant((document) => document.getPage(0)?.setRotation(90))],
  ["nested", inheritingPdf({ indexed: true })],
  ["unindexed", inheritingPdf({ indexed: false })],
  ["stream-indexed", await variant((document) => document.setTitle("x"), { useXRefStream: true })],
  ["edit-protected", editProtected],
  ["many-slice", large],
])("a %s original keeps its pages and gains one", async (_, original) => {
  const { copy, record } = await stamp(original)
  expect(pageTexts(copy).slice(0, -1)).toEqual(pageTexts(original))
  expect(pagePicture(copy, 1).equals(pagePicture(original, 1))).toBe(true)
  expect(record).toContain(sha256Hex(original))

  const added = pagePicture(copy, pageTexts(copy).length)
  expect(added.toString("latin1")).toMatch(/^P5\s298 421\s/)
})

test.each([
  ["a wrong startxref", misindexed],
  ["a byte order mark", withBom],
  ["trailing zeros", withZeros],
])("each further signature on a PDF with %s takes little storage", async (_, spoil) => {
  const employer = await server.addCompany()
  const { assignment, copy: firstCopy } = await stamp(spoil(large), { employer })
  async function storedBytes() {
    const [{ total }] = await server.database.system
      .select({ total: sql`sum(octet_length(${files.content}))`.mapWith(Number) })
      .from(files)
      .where(eq(files.companyId, employer.id))
    return total
  }
  for (const fullName of ["Ada Example", "Bo Example", "Cy Example"]) {
    const before = await storedBytes()
    const worker = await employer.addWorker({ fullName })
    await employer.admin.post("/admin/assignments", {
      documentId: assignment.documentId,
      workerIds: [worker.id],
    })
    const [own] = (await worker.api.get("/assignments")).items
    await sign(worker, own)
    const texts = pageTexts(await worker.api.get(await stampedCopyUrl(worker, own)))
    expect(texts).toEqual([...pageTexts(firstCopy).slice(0, -1), expect.stringContaining(fullName)])
    expect((await storedBytes()) - before).toBeLessThan(100_000)
  }
})

test("an edit-protected PDF with a wrong startxref is refused, since its pages would be lost", async () => {
  await expect(company.addDocument(misindexed(editProtected))).rejects.toThrow("damaged")
})

test("a site manager can open the stamped copy of a PDF that had to be repaired", async () => {
  const { copy, worker, assignment } = await stamp(misindexed(pdf))
  const site = await company.addSite([worker], { ramsDocIds: [assignment.documentId] })
  const { key } = await company.admin.post("/admin/keys", {
    name: "Manager",
    role: "site_manager",
    siteIds: [site.id],
  })
  const opened = await apiClient(server.url, key).get(await stampedCopyUrl(worker, assignment))
  expect(opened.equals(copy)).toBe(true)
})
