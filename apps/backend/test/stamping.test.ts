import { randomBytes } from "node:crypto"
import { PDF } from "@libpdf/core"
import { afterAll, expect, test } from "vitest"
import { sha256Hex } from "../src/secrets"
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

test.each(["王伟", "محمد علي", "דוד לוי", "प्रिया शर्मा", "Adébọ́lá", "Sam 🧱"])(
  "%s gives way to the e-mail address",
  async (fullName) => {
    const { record, worker } = await stamp(pdf, { person: { fullName } })
    expect(record).toContain(`Signed by ${worker.email}`)
  },
)

test("an employer or title that can't be shown is named by its id, with the reason", async () => {
  const employer = await server.addCompany("建筑公司")
  const { record, assignment } = await stamp(pdf, { employer, document: { title: "高空作业" } })
  expect(record).toContain(`${employer.id} (its name uses characters that this page can't show)`)
  expect(record).toContain(`${assignment.documentId} (its title uses`)
})

test("the longest name and title stay on the page", async () => {
  const [fullName, title] = ["W".repeat(120), "Working at height ".repeat(11).trim()]
  const { record } = await stamp(pdf, { person: { fullName }, document: { title } })
  expect(record).toContain(title)
  expect(record?.replaceAll(" ", "")).toContain(fullName)
})

/** Pages that take their size, turn and font from the nodes above them. */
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

test.each([
  ["landscape", await samplePdf(1, { width: 842, height: 595 })],
  ["200-page", await samplePdf(200)],
  ["rotated", await variant((document) => document.getPage(0)?.setRotation(90))],
  ["nested", inheritingPdf({ indexed: true })],
  ["unindexed", inheritingPdf({ indexed: false })],
  ["stream-indexed", await variant((document) => document.setTitle("x"), { useXRefStream: true })],
  ["edit-protected", await variant((document) => document.setProtection({ ownerPassword: "x" }))],
  ["many-slice", await variant((document) => document.addAttachment("a", randomBytes(1_300_000)))],
])("a %s original keeps its pages and gains one", async (_, original) => {
  const { copy, record } = await stamp(original)
  expect(pageTexts(copy).slice(0, -1)).toEqual(pageTexts(original))
  expect(pagePicture(copy, 1).equals(pagePicture(original, 1))).toBe(true)
  expect(record).toContain(sha256Hex(original))

  const added = pagePicture(copy, pageTexts(copy).length)
  expect(added.toString("latin1")).toMatch(/^P5\s298 421\s/)
})
