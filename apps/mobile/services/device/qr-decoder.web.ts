import { loadOnce } from "@/lib/load-once"
import type * as Phone from "./qr-decoder"

/** expo-camera shares this module, and left alone would fetch its WebAssembly from a CDN. */
export const loadQrDecoder: typeof Phone.loadQrDecoder = loadOnce(async () => {
  const { prepareZXingModule, purgeZXingModule } = await import("barcode-detector")
  // The library remembers a failed load too.
  purgeZXingModule()
  await prepareZXingModule({
    overrides: { locateFile: (name: string) => `/vendor/${name}` },
    fireImmediately: true,
  })
})
