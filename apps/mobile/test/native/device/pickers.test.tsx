import { randomBytes } from "node:crypto"
import { FILE_RULES, inspectFile } from "@cwc/domain"
import { describe, expect, test } from "@jest/globals"
import { Platform } from "react-native"
import { host, phone } from "../doubles/phone"

const pickers = () => require("@/services/device/pickers")
const text = (content: string) => new TextEncoder().encode(content)
const PDF = text("%PDF-1.4\nreceipt\n%%EOF")

const noise = (width: number, height: number) =>
  host.sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
const jpeg = () => noise(64, 48).jpeg().toBuffer()

describe("photos", () => {
  test("lose their GPS tags, and leave no copy in the cache", async () => {
    const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } }
    const tagged = await noise(64, 48).withExif(gps).jpeg().toBuffer()
    expect((await host.sharp(tagged).metadata()).exif).toBeDefined()
    phone.nextPick = [{ name: "IMG_1.JPG", bytes: tagged }]
    const [photo] = (await pickers().pickPhotos(1)).picked
    expect(photo).toMatchObject({ name: "IMG_1.jpg", type: "image/jpeg" })
    expect((await host.sharp(photo.bytes).metadata()).exif).toBeUndefined()
    expect(phone.files.size).toBe(0)
  })

  test("a HEIF and an oversize PNG both become JPEGs within the limit", async () => {
    const heif = await noise(32, 32).heif({ compression: "av1" }).toBuffer()
    const large = await noise(3000, 2000).png({ compressionLevel: 0 }).toBuffer()
    expect(large.length).toBeGreaterThan(FILE_RULES.receipt.maxBytes)
    phone.nextPick = [
      { name: "a.heic", bytes: heif },
      { name: "b.png", bytes: large },
    ]
    const { picked: photos } = await pickers().pickPhotos(5)
    const fits = { ok: true, type: "image/jpeg" }
    expect(photos.map(({ bytes }: any) => inspectFile("receipt", bytes))).toEqual([fits, fits])
    expect((await host.sharp(photos[1].bytes).metadata()).width).toBeLessThan(3000)
  })

  test("a motion photo, with a video after the picture, is not taken for truncated", async () => {
    phone.nextPick = [
      { name: "a.jpg", bytes: Buffer.concat([await jpeg(), Buffer.alloc(5000, 1)]) },
    ]
    expect((await pickers().pickPhotos(1)).picked).toHaveLength(1)
  })

  test.each<[string, RegExp, () => Promise<Uint8Array>]>([
    ["an empty file", /empty/, async () => text("")],
    ["text", /isn't a photo/, async () => text("hello")],
    ["half a JPEG", /cut short/, async () => (await jpeg()).subarray(0, 1200)],
    [
      "half a PNG",
      /cut short/,
      async () => (await noise(64, 48).png().toBuffer()).subarray(0, 4000),
    ],
  ])("%s is refused with its cause", async (_name, message, content) => {
    phone.nextPick = [{ name: "a.jpg", bytes: await content() }]
    await expect(pickers().pickPhotos(5)).rejects.toThrow(message)
    expect(phone.files.size).toBe(0)
  })

  test("bad ones among several are each named, and cost none of the good ones", async () => {
    const bad = [
      { name: "empty.jpg", bytes: text("") },
      { name: "notes.jpg", bytes: text("hello") },
    ]
    const named =
      /^“empty.jpg” was not added. .*empty.*\n“notes.jpg” was not added. .*isn't a photo/
    phone.nextPick = [...bad, { name: "till.jpg", bytes: await jpeg() }]
    expect(await pickers().pickPhotos(5)).toMatchObject({
      picked: [{ name: "till.jpg" }],
      leftOut: expect.stringMatching(named),
    })
    phone.nextPick = bad
    await expect(pickers().pickPhotos(5)).rejects.toThrow(named)
    expect(phone.files.size).toBe(0)
  })

  test("more than the limit is refused, never trimmed in silence", async () => {
    const photo = { name: "a.jpg", bytes: await jpeg() }
    phone.nextPick = [photo, photo, photo]
    await expect(pickers().pickPhotos(2)).rejects.toThrow("Choose 2 at most")
  })

  test.each([{}, { palette: true }])("a see-through PNG %j doesn't turn black", async (options) => {
    const background = { r: 0, g: 0, b: 0, alpha: 0 }
    const clear = host.sharp({ create: { width: 8, height: 8, channels: 4, background } })
    phone.nextPick = [{ name: "a.png", bytes: await clear.png(options).toBuffer() }]
    const [photo] = (await pickers().pickPhotos(1)).picked
    const onPaper = await host.sharp(photo.bytes).flatten({ background: "white" }).raw().toBuffer()
    expect(Math.min(...onPaper)).toBe(255)
  })

  test("a photo chosen while Android killed the app is recovered once", async () => {
    phone.nextPick = [{ name: "a.jpg", bytes: await jpeg() }]
    phone.killedWhilePicking = true
    void pickers().pickPhotos(1)
    await new Promise((resolve) => setImmediate(resolve))
    expect(phone.process.alive).toBe(false)
    await phone.kill()
    expect((await pickers().recoverPickedPhotos()).picked).toHaveLength(
      Platform.OS === "android" ? 1 : 0,
    )
    expect((await pickers().recoverPickedPhotos()).picked).toEqual([])
  })
})

describe("PDFs", () => {
  test("come through unchanged", async () => {
    phone.nextPick = [{ name: "Hotel bill.pdf", bytes: PDF }]
    expect((await pickers().pickPdfs()).picked).toEqual([
      { name: "Hotel bill.pdf", bytes: PDF, type: "application/pdf" },
    ])
    expect(phone.files.size).toBe(0)
  })

  test.each<[string, RegExp, () => Promise<Uint8Array>]>([
    [
      "an oversize file",
      /over the 10 MB/,
      async () => new Uint8Array(FILE_RULES.receipt.maxBytes + 1),
    ],
    ["an empty file", /empty/, async () => text("")],
    ["half a PDF", /cut short/, async () => PDF.subarray(0, 12)],
    ["text", /isn't a .*PDF/, async () => text("hello")],
    ["a renamed photo", /picture, not a PDF/, jpeg],
  ])("%s is refused with its cause", async (_name, message, content) => {
    phone.nextPick = [{ name: "a.pdf", bytes: await content() }]
    await expect(pickers().pickPdfs()).rejects.toThrow(message)
    expect(phone.files.size).toBe(0)
  })
})

test("cancelling gives nothing", async () => {
  const { pickPhotos, pickPdfs } = pickers()
  for (const pick of [pickPhotos, pickPdfs])
    expect(await pick(5)).toEqual({ picked: [], leftOut: null })
})
