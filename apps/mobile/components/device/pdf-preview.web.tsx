import type { PDFPageProxy } from "pdfjs-dist"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { openPdf } from "@/services/device/pdf-engine.web"
import { PdfPage } from "./pdf-page.web"
import type { PdfFault, PdfPreviewProps } from "./pdf-view-types"

/** Any other failure, such as pdf.js not loading with no signal, is no verdict on the file. */
const FAULTS: Partial<Record<string, PdfFault>> = {
  PasswordException: "locked",
  InvalidPDFException: "damaged",
}

export function PdfPreview({ uri, onFault }: PdfPreviewProps): ReactElement | null {
  const [page, setPage] = useState<PDFPageProxy | null>(null)
  const reportFault = useEffectEvent(onFault)
  useEffect(() => {
    const opening = openPdf(uri)
    opening
      .then((pdf) => pdf.getPage(1))
      .then(setPage, (error: Error) => {
        const fault = FAULTS[error.name]
        if (fault) reportFault(fault)
      })
    return () => void opening.then((pdf) => pdf.destroy()).catch(() => {})
  }, [uri])
  return page && <PdfPage isNear page={page} width={0} onError={() => setPage(null)} />
}
