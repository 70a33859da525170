import { constants, getPriority, setPriority } from "node:os"
import type { PdfWorkerRequest } from "../messages"
import { openPdf, stampPdf } from "./stamp-pdf"

// This is a process of its own. It holds one original, and ends when the server's channel closes.
process.title = "cwc-stamping"
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))

let original = new Uint8Array()

process.on("message", async (request: PdfWorkerRequest) => {
  if (request.kind === "slice") return original.set(request.bytes, request.offset)
  if (request.kind === "begin") original = new Uint8Array(request.size)
  else if (request.kind === "open") process.send?.(await openPdf(original))
  else process.send?.(await stampPdf(request.withOriginal ? original : null, request.stamp))
  // Each copy discards two buffers the size of the original, which would otherwise pile up.
  globalThis.gc?.()
})
