import { spawnSync } from "node:child_process"

/** Reads a PDF with Poppler, which shares no code with what wrote it. Any complaint fails. */
function poppler(program: string, pdf: Uint8Array, ...args: string[]) {
  const { stdout, stderr, error } = spawnSync(program, args, { input: pdf, maxBuffer: 2 ** 28 })
  if (error || stderr.length > 0) throw new Error(`${program}: ${error ?? stderr}`)
  return stdout
}

/** The text of each page, on one line. */
export function pageTexts(pdf: Uint8Array) {
  const pages = poppler("pdftotext", pdf, "-layout", "-", "-").toString().split("\f").slice(0, -1)
  return pages.map((text) => text.replace(/\s+/g, " ").trim())
}

/** One page as a greyscale PGM picture. */
export function pagePicture(pdf: Uint8Array, page: number) {
  return poppler("pdftoppm", pdf, "-gray", "-r", "36", "-f", `${page}`, "-l", `${page}`, "-")
}
