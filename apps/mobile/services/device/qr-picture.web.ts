import { getDocumentAsync } from "expo-document-picker"
import { discardPickerCopy } from "./picker-cache"
import { loadQrDecoder } from "./qr-decoder"
import type * as Phone from "./qr-picture"
import { serverOffers } from "./web-features.web"

async function codeIn(uri: string): Promise<string | null> {
  await loadQrDecoder()
  const { BarcodeDetector } = await import("barcode-detector")
  const picture = new Image()
  picture.src = uri
  try {
    await picture.decode()
  } catch {
    return null
  }
  const [code] = await new BarcodeDetector({ formats: ["qr_code"] }).detect(picture)
  return code?.rawValue ?? null
}

async function chooseAndRead(): Promise<string | null | undefined> {
  const [chosen] = (await getDocumentAsync({ type: "image/*", base64: false })).assets ?? []
  return chosen && codeIn(chosen.uri).finally(() => discardPickerCopy(chosen.uri))
}

export const readQrFromPicture: typeof Phone.readQrFromPicture = serverOffers("picture-check-in")
  ? chooseAndRead
  : null
