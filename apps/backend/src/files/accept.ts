import {
  FILE_RULES,
  type FilePurpose,
  type FileType,
  inspectFile,
  keptWidth,
  phrase,
} from "@cwc/domain"
import pLimit from "p-limit"
import sharp, { type Metadata } from "sharp"
import { Refusal } from "../http/refusals"
import { plainPng } from "./plain-png"

const MAX_PHOTO_PIXELS = 64_000_000
/** A progressive picture can only be decoded whole, at up to eight bytes for each pixel. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000
const MAX_SIGNATURE_PIXELS = 4_000_000

// Each image is decoded once, so a cache would only hold people's photos in memory.
sharp.cache(false)
// A photo must not take every core from check-ins.
sharp.concurrency(1)

// Even a small file can unpack to hundreds of megabytes. Signatures can't, and never wait here.
const onePhotoAtATime = pLimit(1)

export interface AcceptedFile {
  type: FileType
  content: Buffer
}

/** Judged from the header, before any memory is spent on the picture. */
function requireSmallEnough(purpose: FilePurpose, header: Metadata): void {
  const { noun } = FILE_RULES[purpose]
  const pixels = header.width * header.height
  const limit = purpose === "signature" ? MAX_SIGNATURE_PIXELS : MAX_PHOTO_PIXELS
  if (pixels > limit) {
    throw new Refusal(
      "bad_file",
      phrase(`That ${noun} is over the {{max}} megapixel limit.`, { max: limit / 1e6 }),
    )
  }
  if (header.isProgressive && pixels > MAX_PROGRESSIVE_PIXELS) {
    throw new Refusal(
      "bad_file",
      phrase(
        `That ${noun} is progressive (interlaced), and over the {{max}} megapixel limit for those. Save it smaller, or as an ordinary JPEG.`,
        { max: MAX_PROGRESSIVE_PIXELS / 1e6 },
      ),
    )
  }
}

/** Decoding proves that the image is whole; encoding it afresh leaves its metadata behind. */
async function reEncode(purpose: FilePurpose, type: FileType, sent: Buffer): Promise<Buffer> {
  function refuseAsDamaged(): never {
    const { noun } = FILE_RULES[purpose]
    throw new Refusal("bad_file", phrase(`That ${noun} is damaged or cut short.`))
  }
  const image = sharp(sent, { limitInputPixels: false, autoOrient: true, failOn: "error" })
  const header = await image.metadata().catch(refuseAsDamaged)
  requireSmallEnough(purpose, header)
  // As the app does. Every check-in's commit waits behind the bytes that a photo writes.
  image.resize({ width: keptWidth(header.autoOrient), kernel: "linear" })
  // Dark print on a see-through ground would vanish in dark mode.
  if (purpose !== "signature") image.flatten({ background: "white" })
  // Optimised coding would hold the whole picture in memory, to save a few per cent.
  const jpeg = { quality: 80, optimiseCoding: false }
  return (type === "image/png" ? image.png() : image.jpeg(jpeg)).toBuffer().catch(refuseAsDamaged)
}

/** Checks a file by its content and gives what is safe to store, or refuses it with the cause. */
export async function acceptFile(purpose: FilePurpose, sent: Buffer): Promise<AcceptedFile> {
  const verdict = inspectFile(purpose, sent)
  if (!verdict.ok) {
    throw new Refusal(verdict.cause === "too_large" ? "too_large" : "bad_file", verdict.message)
  }
  const { type } = verdict
  if (type === "application/pdf") return { type, content: sent }
  const encode = (): Promise<Buffer> => reEncode(purpose, type, sent)
  if (purpose !== "signature") return { type, content: await onePhotoAtATime(encode) }
  const plain = type === "image/png" ? await plainPng(sent) : undefined
  return { type, content: plain ?? (await encode()) }
}
