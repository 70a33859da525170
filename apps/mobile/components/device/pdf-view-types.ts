import type { Ref } from "react"

export interface PdfViewHandle {
  /** Pages count from 1. */
  goToPage(page: number): void
}

export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>
  /** A local file, from `files.uri`. */
  uri: string
  onLoad: (pageCount: number) => void
  onPage: (page: number) => void
  /** Called once for a file, and never after `onError`. */
  onReachEnd: () => void
  onError: () => void
}
