import { getDocumentAsync } from "expo-document-picker"
import { discardPickerCopy } from "./picker-cache"
import { loadQrDecoder } from "./qr-decoder"
import type * as Phone from "./qr-picture"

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

export const readQrFromPicture: typeof Phone.readQrFromPicture = async () => {
  const [chosen] = (await getDocumentAsync({ type: "image/*", base64: false })).assets ?? []
  return chosen && codeIn(chosen.uri).finally(() => discardPickerCopy(chosen.uri))
}
