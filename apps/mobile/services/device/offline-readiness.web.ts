import { loadOnce } from "@/lib/load-once"
import type * as Phone from "./offline-readiness"
import { loadPdfEngine } from "./pdf-engine.web"
import { loadQrDecoder } from "./qr-decoder"

/** Starting the readers is heavy, and must not hold up Home's first frame. */
const AFTER_FIRST_FRAME_MS = 500

/** Otherwise a browser that is short of space may delete the queue. Some ask the worker first. */
const askToKeepStorage = loadOnce(async () => navigator.storage.persist())

/** Whatever fails here is tried again by the screen that needs it. */
export const prepareForOffline: typeof Phone.prepareForOffline = async () => {
  await new Promise((resolve) => setTimeout(resolve, AFTER_FIRST_FRAME_MS))
  await Promise.allSettled([askToKeepStorage(), loadQrDecoder(), loadPdfEngine()])
}
