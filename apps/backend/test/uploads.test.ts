import { randomUUID } from "node:crypto"
import sharp from "sharp"
import { afterAll, expect, test } from "vitest"
import { files } from "../src/db/schema/files"
import { form } from "./support/api"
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
