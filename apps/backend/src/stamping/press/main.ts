import { constants, getPriority, setPriority } from "node:os"
import type { PressRequest } from "../messages"
import { stampPdf } from "./stamp-pdf"

// This is a process of its own. It holds one original, and ends when the server's channel closes.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))

let original = new Uint8Array()

process.on("message", async (request: PressRequest) => {
  if (request.kind === "begin") original = new Uint8Array(request.size)
  else if (request.kind === "slice") original.set(request.bytes, request.offset)
  else process.send?.(await stampPdf(request.withOriginal ? original : null, request.stamp))
})
