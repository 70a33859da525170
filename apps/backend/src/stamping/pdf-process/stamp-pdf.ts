import { hash } from "node:crypto"
import { PDF, PdfArray, PdfDict, PdfName, PdfNumber, PDFPage, type PdfRef } from "@libpdf/core"
import type { Flaw, PdfWorkerReply, Stamp } from "../messages"
import { drawSignaturePage, PAGE } from "./signature-page"

const HEADER_WITHIN_BYTES = 1024

function flawIn(pdf: PDF, bytes: Buffer): Flaw | undefined {
  if (pdf.isEncrypted && !pdf.isAuthenticated) return "locked"
  // Rebuilding the index loses the encryption settings, so every page would come out garbled.
  if (pdf.recoveredViaBruteForce && bytes.includes("/Encrypt")) return "damaged"
  const declared = pageTreeOf(pdf).root.getNumber("Count", (ref) => pdf.getObject(ref))?.value
  if (declared !== pdf.getPageCount()) return "damaged"
  return declared === 0 ? "no_pages" : undefined
}

function pageTreeOf(pdf: PDF): { ref: PdfRef; root: PdfDict; kids: PdfArray } {
  const ref = pdf.getCatalog().getRef("Pages")
  const root = ref && pdf.getObject(ref)
  const kids = root instanceof PdfDict && root.getArray("Kids", (kid) => pdf.getObject(kid))
  if (!ref || !kids) throw new Error("The PDF has no page tree")
  return { ref, root, kids }
}

/** The library's `addPage` flattens the page tree, which costs pages the size and fonts they inherit. */
function appendPage(pdf: PDF): PDFPage {
  const { ref, root, kids } = pageTreeOf(pdf)
  const box = (): PdfArray => new PdfArray([0, 0, PAGE.width, PAGE.height].map(PdfNumber.of))
  const page = PdfDict.of({
    Type: PdfName.Page,
    Parent: ref,
    MediaBox: box(),
    CropBox: box(),
    Rotate: PdfNumber.of(0),
    Resources: new PdfDict(),
  })
  const pageRef = pdf.register(page)
  const index = pdf.getPageCount()
  root.set("Kids", new PdfArray([...kids, pageRef]))
  root.set("Count", PdfNumber.of(index + 1))
  return new PDFPage(pageRef, page, index, pdf.context)
}

async function addSignaturePage(
  pdf: PDF,
  stamp: Stamp,
  originalSize: number,
): Promise<PdfWorkerReply> {
  const followsOriginal = originalSize > 0
  drawSignaturePage(pdf, appendPage(pdf), stamp, followsOriginal)
  // An incremental update leaves every byte of the original in place, so only the rest is stored.
  const whole = await pdf.save({ incremental: followsOriginal, subsetFonts: true })
  return { copy: { content: whole.slice(originalSize), sha256: hash("sha256", whole) } }
}

async function load(original: Uint8Array): Promise<{ pdf: PDF; headerAt: number; flaw?: Flaw }> {
  const bytes = Buffer.from(original.buffer, original.byteOffset, original.length)
  // Readers count offsets from the header, whatever comes before it, such as a byte order mark.
  const headerAt = Math.max(bytes.subarray(0, HEADER_WITHIN_BYTES).indexOf("%PDF-"), 0)
  const pdf = await PDF.load(original.subarray(headerAt))
  return { pdf, headerAt, flaw: flawIn(pdf, bytes) }
}

export async function openPdf(original: Uint8Array): Promise<PdfWorkerReply> {
  const { flaw } = await load(original).catch(() => ({ flaw: "damaged" as const }))
  return flaw ? { flaw } : { opened: true }
}

async function stampOriginal(original: Uint8Array, stamp: Stamp): Promise<PdfWorkerReply> {
  const { pdf, headerAt, flaw } = await load(original)
  if (flaw) return { flaw }
  if (headerAt === 0 && pdf.canSaveIncrementally() === null) {
    return addSignaturePage(pdf, stamp, original.length)
  }
  // The library hands back the same bytes unless something has been touched.
  pdf.getCatalog().set("Type", PdfName.of("Catalog"))
  return { repaired: await pdf.save() }
}

/** Adds the signature page to the original or, given none, makes a PDF of that page alone. */
export function stampPdf(original: Uint8Array | null, stamp: Stamp): Promise<PdfWorkerReply> {
  const stamping = original
    ? stampOriginal(original, stamp)
    : addSignaturePage(PDF.create(), stamp, 0)
  return stamping.catch(() => ({ flaw: "damaged" }))
}
