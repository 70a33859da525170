import * as z from "zod"
import { phrase } from "./phrase"

export const MEGABYTE = 1024 * 1024

export const uploadPurposeSchema = z.enum(
  ["signature", "receipt", "certification"],
  "The purpose must be signature, receipt or certification.",
)
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>

export type FilePurpose = UploadPurpose | "document"

export const fileTypeSchema = z.enum(["image/png", "image/jpeg", "application/pdf"])
export type FileType = z.infer<typeof fileTypeSchema>

interface FileRule {
  noun: string
  maxBytes: number
  types: readonly FileType[]
}

const IMAGES = ["image/jpeg", "image/png"] as const

export const FILE_RULES: Record<FilePurpose, FileRule> = {
  signature: { noun: "signature", maxBytes: MEGABYTE, types: IMAGES },
  receipt: { noun: "receipt", maxBytes: 10 * MEGABYTE, types: [...IMAGES, "application/pdf"] },
  certification: { noun: "certification photo", maxBytes: 10 * MEGABYTE, types: IMAGES },
  document: { noun: "document", maxBytes: 25 * MEGABYTE, types: ["application/pdf"] },
}

/** The width at which a photo is kept. By area, so that a long till receipt stays legible. */
export function keptWidth(
  { width, height }: { width: number; height: number },
  maxPixels = 4_000_000,
): number {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)))
  return Math.max(1, Math.floor(width * scale))
}

const FORMATS: Record<FileType, { name: string; opensWith: string }> = {
  "image/png": { name: "PNG", opensWith: "\x89PNG\r\n\x1a\n" },
  "image/jpeg": { name: "JPEG", opensWith: "\xff\xd8\xff" },
  "application/pdf": { name: "PDF", opensWith: "%PDF-" },
}

/** "png", "jpeg" or "pdf" */
export function extensionOf(type: FileType): string {
  return FORMATS[type].name.toLowerCase()
}

const asLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes)

/** PDF readers look this far for the opening, past a byte-order mark or a stray line. */
const PDF_OPENING_BYTES = 1024
const PDF_END = "%%EOF"

function opensAs(type: FileType, bytes: Uint8Array): boolean {
  const { opensWith } = FORMATS[type]
  const length = type === "application/pdf" ? PDF_OPENING_BYTES : opensWith.length
  return asLatin1(bytes.subarray(0, length)).includes(opensWith)
}

/** Padding may follow a PDF's last end mark, but not the start of a revision that never ends. */
function reachesItsEnd(pdf: Uint8Array): boolean {
  for (let at = pdf.length; at > 0;) {
    at = pdf.lastIndexOf(PDF_END.charCodeAt(0), at - 1)
    if (asLatin1(pdf.subarray(at, at + PDF_END.length)) === PDF_END) {
      return !/\d\s+\d+\s+obj\b/.test(asLatin1(pdf.subarray(at, at + PDF_OPENING_BYTES)))
    }
  }
  return false
}

export type FileVerdict =
  | { ok: true; type: FileType }
  | { ok: false; cause: "empty" | "too_large" | "wrong_type" | "truncated"; message: string }

/** The size rule alone, for refusing a file before it is read into memory. */
export function oversizeMessage(purpose: FilePurpose, size: number): string | null {
  const { noun, maxBytes } = FILE_RULES[purpose]
  return size > maxBytes
    ? phrase(`That ${noun} is over the {{max}} MB limit.`, { max: maxBytes / MEGABYTE })
    : null
}

/** Judges a file by its content, never its name. The server also decodes what passes. */
export function inspectFile(purpose: FilePurpose, bytes: Uint8Array): FileVerdict {
  const { noun, types } = FILE_RULES[purpose]
  if (bytes.length === 0)
    return { ok: false, cause: "empty", message: phrase(`That ${noun} is empty.`) }
  const oversize = oversizeMessage(purpose, bytes.length)
  if (oversize) return { ok: false, cause: "too_large", message: oversize }

  const type = types.find((allowed) => opensAs(allowed, bytes))
  if (!type) {
    const names = types
      .map((allowed) => FORMATS[allowed].name)
      .join(", ")
      .replace(/, (?=\w+$)/, " or ")
    return {
      ok: false,
      cause: "wrong_type",
      message: phrase(`That ${noun} isn't a ${names} file.`),
    }
  }
  if (type === "application/pdf" && !reachesItsEnd(bytes)) {
    return {
      ok: false,
      cause: "truncated",
      message: phrase("That PDF is cut short. Save it again."),
    }
  }
  return { ok: true, type }
}

/** Always a path on our own server, so that a bearer token can't be led to another origin. */
export const fileUrlSchema = z
  .string()
  .regex(
    /^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    "Give the url that the upload returned.",
  )

export const uploadResultSchema = z.object({ url: fileUrlSchema })
