import type * as PdfJs from "pdfjs-dist"
import { loadOnce } from "@/lib/load-once"

const FOLDER = "/vendor/pdfjs"

/** The browser loads pdf.js as it is published, outside the bundle, and keeps one worker running. */
export const loadPdfEngine = loadOnce(async (attempt) => {
  // A browser never retries a module whose address has failed once.
  const query = attempt > 1 ? `?attempt=${attempt}` : ""
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ `${FOLDER}/pdf.js${query}`)
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.js${query}`
  const worker = new pdfjs.PDFWorker()
  await worker.promise
  return { pdfjs, worker }
})

/** Call `destroy` on the result to free the document. */
export async function openPdf(uri: string): Promise<PdfJs.PDFDocumentProxy> {
  const { pdfjs, worker } = await loadPdfEngine()
  return pdfjs.getDocument({
    url: uri,
    worker,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    cMapUrl: `${FOLDER}/cmaps/`,
    wasmUrl: `${FOLDER}/wasm/`,
    isEvalSupported: false,
  }).promise
}
