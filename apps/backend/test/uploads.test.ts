import { randomBytes, randomUUID } from "node:crypto"
import { request } from "node:http"
import { crc32, deflateSync } from "node:zlib"
import sharp from "sharp"
import { afterAll, expect, test } from "vitest"
import { files } from "../src/db/schema/files"
import { form } from "./support/api"
import { checkIn } from "./support/check-in"
import { photoJpeg, samplePdf, signaturePng } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const worker = await company.addWorker()
const send = (purpose, file, clientId = randomUUID()) =>
  worker.api.send("POST", "/uploads", form({ clientId, purpose }, file))
const fileCount = () => server.database.system.$count(files)

test("a file is served to its owner and employer, and to nobody else", async () => {
  const pdf = await samplePdf()
  const url = await worker.upload("receipt", pdf)
  const own = await worker.api.send("GET", url)
  expect(own.body).toEqual(pdf)
  expect(own.headers.get("cache-control")).toBe("private, no-store")
  expect(own.headers.get("x-content-type-options")).toBe("nosniff")
  expect(await company.admin.get(url)).toEqual(pdf)

  const colleague = await company.addWorker()
  const missing = await colleague.api.send("GET", `/files/${randomUUID()}`)
  for (const stranger of [colleague.api, (await server.addCompany()).admin]) {
    expect(await stranger.send("GET", url)).toMatchObject({ status: 404, body: missing.body })
  }
  expect((await server.anonymous.send("GET", url)).status).toBe(401)
})

test("staff opening a worker's file is logged as a read of its kind of record", async () => {
  const looked = await company.addWorker()
  const { declaration } = await checkIn(looked, await company.addSite([looked]))
  const reads = async () =>
    (await looked.api.get("/me/access-log")).items
      .map(({ action }) => action)
      .filter((action) => /^(claims|declarations)\.read/.test(action))
      .sort()
  const urls = [declaration.signatureUrl, await looked.upload("receipt", await photoJpeg())]
  for (const url of urls) await looked.api.get(url)
  expect(await reads()).toEqual([])
  for (const url of urls) await company.admin.get(url)
  expect(await reads()).toEqual(["claims.read", "declarations.read"])
})

test("a photo loses its metadata", async () => {
  const photo = await photoJpeg()
  expect((await sharp(photo).metadata()).exif).toBeDefined()
  const stored = await worker.api.get(await worker.upload("certification", photo))
  expect(await sharp(stored).metadata()).toMatchObject({ width: 320, height: 240 })
  expect(stored.includes("Example Camera")).toBe(false)
})

test("field case: an upload whose reply is lost is stored once", async () => {
  const [clientId, signature, before] = [randomUUID(), await signaturePng(), await fileCount()]
  await server.setFault("drop-reply")
  await expect(send("signature", signature, clientId)).rejects.toThrow()
  await server.setFault("none")
  expect(await fileCount()).toBe(before + 1)
  const repeat = await send("signature", signature, clientId)
  expect((await send("signature", Buffer.from("changed"), clientId)).body).toEqual(repeat.body)
  expect(await fileCount()).toBe(before + 1)
})

test.each([
  ["signature", Buffer.alloc(0), 422, /is empty/],
  [
    "signature",
    Buffer.from("<svg xmlns='http://www.w3.org/2000/svg'/>"),
    422,
    /isn't a JPEG or PNG/,
  ],
  ["signature", await samplePdf(), 422, /isn't a JPEG or PNG/],
  ["signature", (await signaturePng()).subarray(0, 900), 422, /cut short/],
  ["signature", Buffer.alloc(2 * 2 ** 20), 413, /1 MB limit/],
  [
    "signature",
    await sharp({ create: { width: 3000, height: 3000, channels: 3, background: "#fff" } })
      .png()
      .toBuffer(),
    422,
    /4 megapixel/,
  ],
  ["receipt", (await photoJpeg()).subarray(0, 4000), 422, /cut short/],
  ["receipt", (await samplePdf()).subarray(0, 500), 422, /cut short/],
  ["receipt", Buffer.alloc(10 * 2 ** 20 + 1), 413, /10 MB limit/],
  ["selfie", await photoJpeg(), 422, /purpose must be/],
])(
  "bad upload %# is refused with its cause, and stores nothing",
  async (purpose, file, status, message) => {
    const before = await fileCount()
    const answer = await send(purpose, file)
    expect([answer.status, answer.body.error.message]).toEqual([
      status,
      expect.stringMatching(message),
    ])
    expect(await fileCount()).toBe(before)
  },
)

function chunk(name: string, data: Uint8Array) {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)])
  whole.writeUInt32BE(data.length)
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4)
  return whole
}

/** An 8-bit grey PNG, four pixels square, made of these chunks. */
function greyPng(...chunks: Buffer[]) {
  const header = chunk("IHDR", Buffer.from([0, 0, 0, 4, 0, 0, 0, 4, 8, 0, 0, 0, 0]))
  const opening = Buffer.from("\x89PNG\r\n\x1a\n", "latin1")
  return Buffer.concat([opening, header, ...chunks, chunk("IEND", Buffer.alloc(0))])
}
const packedRows = (count = 4, filter = 0) =>
  deflateSync(Buffer.from(Array(count).fill([filter, 0, 80, 160, 240]).flat()))
const pixels = chunk("IDAT", packedRows())
const NOTE = Buffer.from("Comment\0Taken at home")

test.each([
  ["a text chunk", greyPng(chunk("tEXt", NOTE), pixels)],
  ["a private chunk", greyPng(pixels, chunk("prVt", NOTE))],
  ["the end of the pixels", greyPng(chunk("IDAT", Buffer.concat([packedRows(), NOTE])))],
  ["the end of the file", Buffer.concat([greyPng(pixels), NOTE])],
])("a signature keeps its picture and loses what is in %s", async (_, png) => {
  const stored = await worker.api.get(await worker.upload("signature", png))
  expect(stored.includes("Taken at home")).toBe(false)
  const greys = await sharp(stored).greyscale().raw().toBuffer()
  expect([...greys]).toEqual(Array(4).fill([0, 80, 160, 240]).flat())
})

test.each([
  ["a row missing", greyPng(chunk("IDAT", packedRows(3)))],
  ["an unknown row filter", greyPng(chunk("IDAT", packedRows(4, 9)))],
  ["pixels that don't unpack", greyPng(chunk("IDAT", NOTE))],
  ["no pixels", greyPng()],
])("a signature with %s is refused", async (_, png) => {
  expect((await send("signature", png)).body.error.message).toMatch(/damaged/)
})

test("every kind of PNG is accepted, and looks the same afterwards", async () => {
  const drawn = await signaturePng()
  const kinds = [
    sharp(drawn).png(),
    sharp(drawn).removeAlpha().png(),
    sharp(drawn).toColourspace("b-w").png(),
    sharp(drawn).png({ palette: true }),
    sharp(drawn).png({ progressive: true }),
  ]
  const seen = (png: Buffer) => sharp(png).flatten().greyscale().raw().toBuffer()
  for (const kind of kinds) {
    const png = await kind.toBuffer()
    const stored = await worker.api.get(await worker.upload("signature", png))
    expect((await seen(stored)).equals(await seen(png))).toBe(true)
  }
})

const smallPdf = await samplePdf()
const largePdf = (size: number) =>
  Buffer.concat([smallPdf, Buffer.from(`%${randomBytes(size / 2).toString("hex")}`)])

test("large uploads sent together are each stored whole, past stalled and refused ones", async () => {
  const stalled = request(`${server.url}/uploads`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${worker.token}`,
      "content-type": "multipart/form-data; boundary=b",
    },
  }).on("error", () => {})
  stalled.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n')
  await new Promise((sent) => stalled.write(largePdf(600_000), sent))

  const pdfs = [300_000, 700_000, 1_500_000].map(largePdf)
  const [refused, ...answers] = await Promise.all(
    [randomBytes(400_000), ...pdfs].map((file) => send("receipt", file)),
  )
  stalled.destroy()
  expect(refused.status).toBe(422)
  for (const [index, { body }] of answers.entries()) {
    expect((await worker.api.get(body.url)).equals(pdfs[index])).toBe(true)
  }
})

test("a file is never compressed on its way out, but a long answer is", async () => {
  const encodingOf = async (path: string) =>
    (await worker.api.send("GET", path)).headers.get("content-encoding")
  expect(await encodingOf(await worker.upload("receipt", largePdf(5000)))).toBeNull()
  expect(await encodingOf("/health")).toBeNull()
  expect(await encodingOf("/me/export")).toMatch(/^(gzip|br|zstd)$/)
})
