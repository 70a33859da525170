import type sharp from "sharp"
import type * as SampleFiles from "../../../../backend/test/support/sample-files"

interface Host {
  fetch: typeof fetch
  FormData: typeof FormData
  Blob: typeof Blob
  sharp: typeof sharp
  sampleFiles(): typeof SampleFiles
}

/** The computer that runs the tests. Its `fetch` is for admin calls, and ignores airplane mode. */
export const host: Host = (globalThis as any).host
