import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import {
  grayscale,
  layoutText,
  measureText,
  ops,
  type PDF,
  PdfDict,
  type PDFPage,
  PdfString,
} from "@libpdf/core"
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

// Glyphs are set one by one from the left, which would garble Arabic and Hebrew.
const NEEDS_NO_SHAPING =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Common}]\p{M}*$/u
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu
const MISSING = "□"

/** The text with a box for each character that can't be shown, and those characters in order. */
function printable(text: string, font: Font): { shown: string; missing: string[] } {
  const missing: string[] = []
  const shown = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => {
    const visible = segment.replace(INVISIBLE, "")
    const canShow = NEEDS_NO_SHAPING.test(visible) && font.canEncode(visible)
    if (!visible || (canShow && !visible.includes(MISSING))) return visible
    missing.push(segment)
    return MISSING
  })
  return { shown: shown.join(""), missing }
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
    const { shown, missing } = printable(text, font)
    for (const line of wrap(shown, font, size)) {
      y -= size * 1.35
      // Searching, copying and screen readers get the real characters in place of the boxes.
      const actual = line.replaceAll(MISSING, () => missing.shift() ?? MISSING)
      const span = PdfDict.of({ ActualText: PdfString.fromString(actual) })
      if (actual !== line) page.drawOperators([ops.beginMarkedContentProps("/Span", span)])
      page.drawText(line, { x: MARGIN, y, size, font, color: grayscale(grey) })
      if (actual !== line) page.drawOperators([ops.endMarkedContent()])
    }
  }
  const label = (text: string): void => write(text, 9, 0.35, 14)
  function field(name: string, value: string): void {
    label(name)
    write(value, 11, 0, 1)
  }
  function typedField(name: string, { text, identifier }: TypedText): void {
    field(name, text)
    if (printable(text, font).missing.length === 0) return
    write(identifier, 11, 0, 1)
    write("Each box stands for a character that this page can't show.", 9, 0.35, 1)
  }

  write("Signature record", 20, 0, 0)
  const scope = followsOriginal
    ? "The worker named here read and signed the document on the pages before this one."
    : "The document's pages couldn't be joined to this record. The SHA-256 below identifies the file that was read and signed."
  write(scope, 10, 0.2, 6)
  typedField("Document", stamp.title)
  field("Version", String(stamp.version))
  typedField("Signed by", stamp.signer)
  typedField("Employer", stamp.employer)
  field("Signed at (UK time, by the worker's phone)", stamp.signedAt)
  field("Received at (UK time, by the server)", stamp.receivedAt)
  field("SHA-256 of the original file", stamp.originalSha256)

  label("Signature")
  const image = pdf.embedImage(stamp.signaturePng)
  const scale = Math.min(SIGNATURE_BOX.width / image.width, SIGNATURE_BOX.height / image.height)
  const [width, height] = [image.width * scale, image.height * scale]
  page.drawImage(image, { x: MARGIN, y: y - 8 - height, width, height })
}
