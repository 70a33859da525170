import type { Ref } from "react"

export interface PdfViewHandle {
  /** Pages count from 1. */
  goToPage(page: number): void
}

export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>
  /** A local file, from `files.uri`. */
  uri: string
  /** At 1, a page fits the width. */
  zoom?: number
  onLoad: (pageCount: number) => void
  onPage: (page: number) => void
  /** Called once for a file, and never after `onError`. */
  onReachEnd: () => void
  onError: () => void
}

export type PdfFault = "locked" | "damaged"

export interface PdfPreviewProps {
  uri: string
  onFault: (fault: PdfFault) => void
}
