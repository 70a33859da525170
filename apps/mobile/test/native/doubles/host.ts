import type sharp from "sharp"

interface Host {
  fetch: typeof fetch
  FormData: typeof FormData
  Blob: typeof Blob
  sharp: typeof sharp
  sampleFiles(): typeof import("../../../../backend/test/support/sample-files")
}

/** The computer that runs the tests. Its `fetch` is for admin calls, and ignores airplane mode. */
export const host: Host = (globalThis as any).host
