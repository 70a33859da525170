import { randomBytes, randomUUID } from "node:crypto"
import { PDF } from "@libpdf/core"
import sharp, { type Sharp } from "sharp"
import { afterAll, expect, test } from "vitest"
import { form } from "./support/api"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const worker = await company.addWorker()
const sendReceipt = (file) =>
  worker.api.send("POST", "/uploads", form({ clientId: randomUUID(), purpose: "receipt" }, file))

const pdf = await samplePdf()
const joined = (...parts: (string | Buffer)[]) => Buffer.concat(parts.map((p) => Buffer.from(p)))
const ZEROS = Buffer.alloc(80_000)

async function protectedPdf(protection) {
  const document = await PDF.load(pdf)
  document.setProtection(protection)
  return Buffer.from(await document.save())
}

test.each([
  ["a byte-order mark before it", joined("\uFEFF", pdf)],
  ["blank lines before it", joined("\r\n\r\n", pdf)],
  ["80,000 zero bytes after it", joined(pdf, ZEROS)],
  ["a web page after it", joined(pdf, "<p>Thank you for your order.</p>\n".repeat(200))],
  ["editing forbidden", await protectedPdf({ ownerPassword: "owner" })],
])("field case: a sound PDF with %s is kept whole, as a receipt or a document", async (_, file) => {
  const urls = [await worker.upload("receipt", file), (await company.addDocument(file)).fileUrl]
  for (const url of urls) expect((await worker.api.get(url)).equals(file)).toBe(true)
})

test.each([
  ["cut short and padded with zeros", joined(pdf.subarray(0, -200), ZEROS), /cut short/],
  ["cut short in a later revision", joined(pdf, "\n90 0 obj\n<</Length 99>>stream\n"), /cut short/],
  [
    "noise between a PDF's first and last lines",
    joined("%PDF-1.4\n", randomBytes(4000), "%%EOF"),
    /damaged/,
  ],
  ["locked", await protectedPdf({ userPassword: "open sesame" }), /locked with a password/],
])("a PDF receipt that is %s is refused with the cause", async (_, file, cause) => {
  expect(await sendReceipt(file)).toMatchObject({
    status: 422,
    body: { error: { message: expect.stringMatching(cause) } },
  })
})

const picture = (width: number, height: number, background = "#888") =>
  sharp({ create: { width, height, channels: 4, background } })

test("a 48-megapixel progressive JPEG is refused from its header, and a small one is accepted", async () => {
  const jpeg = await picture(64, 48).jpeg({ progressive: true }).toBuffer()
  expect((await sendReceipt(jpeg)).status).toBe(200)

  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc2]))
  jpeg.writeUInt16BE(6000, frameHeader + 5)
  jpeg.writeUInt16BE(8000, frameHeader + 7)
  expect((await sendReceipt(jpeg)).body.error?.message).toMatch(/progressive.* 25 megapixel/)
})

test("a large photo is kept upright at four megapixels, and a long receipt keeps its width", async () => {
  const keptSize = async (sent: Sharp) => {
    const url = await worker.upload("receipt", await sent.jpeg().toBuffer())
    const { width, height } = await sharp(await worker.api.get(url)).metadata()
    return [width, height]
  }
  expect(await keptSize(picture(4000, 3000).withMetadata({ orientation: 6 }))).toEqual([1732, 2309])
  expect(await keptSize(picture(600, 6000))).toEqual([600, 6000])
})

test("a see-through picture is put on white, so that it shows on any background", async () => {
  const url = await worker.upload("receipt", await picture(2, 1, "#0000").png().toBuffer())
  const pixels = await sharp(await worker.api.get(url))
    .raw()
    .toBuffer()
  expect([...pixels]).toEqual(Array(6).fill(255))
})
