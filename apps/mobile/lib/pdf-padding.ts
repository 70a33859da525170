/** A phone's viewer looks for a PDF's index near its end, and zeros after that can hide it. */
export function withoutPadding(pdf: Uint8Array): Uint8Array {
  const length = pdf.findLastIndex((byte) => byte !== 0) + 1
  return length === pdf.length ? pdf : pdf.slice(0, length)
}
