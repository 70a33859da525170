import { FILE_RULES, type FilePurpose, type FileType, inspectFile } from "@cwc/domain"
import sharp from "sharp"
import { Refusal } from "../http/refusals"

export const MAX_PHOTO_PIXELS = 64_000_000
export const MAX_SIGNATURE_PIXELS = 4_000_000

// Each image is decoded once, so a cache would only hold people's photos in memory.
sharp.cache(false)

export interface AcceptedFile {
  type: FileType
  content: Buffer
}

/** Decoding proves that the image is whole; encoding it afresh leaves its metadata behind. */
async function reEncode(purpose: FilePurpose, type: FileType, sent: Buffer): Promise<Buffer> {
  const limitInputPixels = purpose === "signature" ? MAX_SIGNATURE_PIXELS : MAX_PHOTO_PIXELS
  const image = sharp(sent, { limitInputPixels, autoOrient: true, failOn: "error" })
  try {
    return await (type === "image/png" ? image.png() : image.jpeg({ quality: 88 })).toBuffer()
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
  return { type, content: type === "application/pdf" ? sent : await reEncode(purpose, type, sent) }
}
