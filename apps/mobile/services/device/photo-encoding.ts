import { keptWidth } from "@cwc/domain"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { discardPickerCopy, readPickerCopy } from "./picker-cache"

/** At four bytes a pixel, a PNG of this many fits the size limit. */
const MAX_PNG_PIXELS = 2_500_000
const JPEG_QUALITY = 0.7

/** Redraws any photo, which converts HEIC and leaves its GPS tags behind. */
export async function redrawPhoto(
  uri: string,
  type: "image/jpeg" | "image/png",
): Promise<Uint8Array> {
  const isPng = type === "image/png"
  const context = ImageManipulator.manipulate(uri)
  let image = await context.renderAsync()
  const width = isPng ? keptWidth(image, MAX_PNG_PIXELS) : keptWidth(image)
  if (width < image.width) {
    const fullSize = image
    image = await context.resize({ width }).renderAsync()
    fullSize.release()
  }
  const saved = await image.saveAsync(
    isPng ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
  )
  image.release()
  context.release()
  return readPickerCopy(saved.uri).finally(() => discardPickerCopy(saved.uri))
}
