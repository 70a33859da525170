import type * as Phone from "./offline-readiness"
import { loadPdfEngine } from "./pdf-engine.web"
import { loadQrDecoder } from "./qr-decoder"

/** Whatever fails here is tried again by the screen that needs it. */
export const prepareForOffline: typeof Phone.prepareForOffline = async () => {
  await Promise.allSettled([loadQrDecoder(), loadPdfEngine()])
}
