import { FILE_RULES, type FilePurpose, type FileType, inspectFile } from "@cwc/domain"
import sharp from "sharp"
import { Refusal } from "../http/refusals"
import { oneAtATime } from "../one-at-a-time"
import { plainPng } from "./plain-png"

const MAX_PHOTO_PIXELS = 64_000_000
const MAX_SIGNATURE_PIXELS = 4_000_000

// Each image is decoded once, so a cache would only hold people's photos in memory.
sharp.cache(false)

// Even a small file can unpack to hundreds of megabytes. Signatures can't, and never wait here.
const photoLine = oneAtATime()

export interface AcceptedFile {
  type: FileType
  content: Buffer
}

/** Decoding proves that the image is whole; encoding it afresh leaves its metadata behind. */
async function reEncode(purpose: FilePurpose, type: FileType, sent: Buffer): Promise<Buffer> {
  const limitInputPixels = purpose === "signature" ? MAX_SIGNATURE_PIXELS : MAX_PHOTO_PIXELS
  const image = sharp(sent, { limitInputPixels, autoOrient: true, failOn: "error" })
  // Optimised coding would hold the whole picture in memory, to save a few per cent.
  const jpeg = { quality: 88, optimiseCoding: false }
  try {
    return await (type === "image/png" ? image.png() : image.jpeg(jpeg)).toBuffer()
  } catch (error) {
    const { noun } = FILE_RULES[purpose]
    throw new Refusal(
      "bad_file",
      String(error).includes("pixel limit")
        ? `That ${noun} is over the ${limitInputPixels / 1e6} megapixel limit.`
        : `That ${noun} is damaged or cut short.`,
    )
  }
}

/** Checks a file by its content and gives what is safe to store, or refuses it with the cause. */
export async function acceptFile(purpose: FilePurpose, sent: Buffer): Promise<AcceptedFile> {
  const verdict = inspectFile(purpose, sent)
  if (!verdict.ok) {
    throw new Refusal(verdict.cause === "too_large" ? "too_large" : "bad_file", verdict.message)
  }
  const { type } = verdict
  if (type === "application/pdf") return { type, content: sent }
  const plain = type === "image/png" ? await plainPng(sent) : undefined
  const encode = (): Promise<Buffer> => reEncode(purpose, type, sent)
  return {
    type,
    content: plain ?? (await (purpose === "signature" ? encode() : photoLine(encode))),
  }
}
