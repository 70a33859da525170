import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { grayscale, layoutText, measureText, type PDF, type PDFPage } from "@libpdf/core"
import type { Stamp, TypedText } from "../messages"

type Font = ReturnType<PDF["embedFont"]>

/** A4, in points. */
export const PAGE = { width: 595, height: 842 }
const MARGIN = 56
const TEXT_WIDTH = PAGE.width - 2 * MARGIN
const SIGNATURE_BOX = { width: 280, height: 110 }

const FONT_FILE = readFileSync(
  createRequire(import.meta.url).resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"),
)

// Glyphs are set one by one from the left, which garbles Arabic, Hebrew and stacked accents.
const NEEDS_NO_SHAPING =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Common}]+$/u

function printable({ text, otherwise }: TypedText, font: Font): string {
  const visible = text.replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, "")
  return NEEDS_NO_SHAPING.test(visible) && font.canEncode(visible) ? visible : otherwise
}

/** Wraps at spaces, and inside any word that is wider than the page. */
function wrap(text: string, font: Font, size: number): string[] {
  let word = ""
  const breakable = Array.from(text, (character) => {
    word = character === " " ? "" : word + character
    if (measureText(word, font, size) <= TEXT_WIDTH) return character
    word = character
    return ` ${character}`
  })
  return layoutText(breakable.join(""), font, size, TEXT_WIDTH, size).lines.map((line) => line.text)
}

export function drawSignaturePage(
  pdf: PDF,
  page: PDFPage,
  stamp: Stamp,
  followsOriginal: boolean,
): void {
  const font = pdf.embedFont(FONT_FILE)
  let y = PAGE.height - MARGIN

  function write(text: string, size: number, grey: number, gapAbove: number): void {
    y -= gapAbove
    for (const line of wrap(text, font, size)) {
      y -= size * 1.35
      page.drawText(line, { x: MARGIN, y, size, font, color: grayscale(grey) })
    }
  }
  const label = (text: string): void => write(text, 9, 0.35, 14)
  function field(name: string, value: string): void {
    label(name)
    write(value, 11, 0, 1)
  }

  write("Signature record", 20, 0, 0)
  const scope = followsOriginal
    ? "The worker named here read and signed the document on the pages before this one."
    : "The document's pages couldn't be joined to this record. The SHA-256 below identifies the file that was read and signed."
  write(scope, 10, 0.2, 6)
  field("Document", printable(stamp.title, font))
  field("Version", String(stamp.version))
  field("Signed by", printable(stamp.signer, font))
  field("Employer", printable(stamp.employer, font))
  field("Signed at (UK time, by the worker's phone)", stamp.signedAt)
  field("Received at (UK time, by the server)", stamp.receivedAt)
  field("SHA-256 of the original file", stamp.originalSha256)

  label("Signature")
  const image = pdf.embedImage(stamp.signaturePng)
  const scale = Math.min(SIGNATURE_BOX.width / image.width, SIGNATURE_BOX.height / image.height)
  const [width, height] = [image.width * scale, image.height * scale]
  page.drawImage(image, { x: MARGIN, y: y - 8 - height, width, height })
}
