import { hash } from "node:crypto"
import { PDF, PdfArray, PdfDict, PdfName, PdfNumber, PDFPage, type PdfRef } from "@libpdf/core"
import type { Flaw, PdfWorkerReply, Stamp } from "../messages"
import { drawSignaturePage, PAGE } from "./signature-page"

function flawIn(pdf: PDF): Flaw | undefined {
  if (pdf.isEncrypted && !pdf.isAuthenticated) return "locked"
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

/** Adds the signature page to the original or, given none, makes a PDF of that page alone. */
export async function stampPdf(original: Uint8Array | null, stamp: Stamp): Promise<PdfWorkerReply> {
  try {
    const pdf = original ? await PDF.load(original) : PDF.create()
    const flaw = original && flawIn(pdf)
    if (flaw) return { flaw }
    drawSignaturePage(pdf, appendPage(pdf), stamp, original !== null)

    // An incremental update leaves every byte of the original in place. A file whose index had
    // to be rebuilt can't take one, and is written out afresh.
    const extendsOriginal = pdf.canSaveIncrementally() === null
    const whole = await pdf.save({ incremental: extendsOriginal, subsetFonts: true })
    const content = whole.slice(extendsOriginal ? original?.length : 0)
    return { copy: { extendsOriginal, content, sha256: hash("sha256", whole) } }
  } catch {
    return { flaw: "damaged" }
  }
}
