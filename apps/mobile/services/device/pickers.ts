import { type FileType, inspectFile, MEGABYTE, oversizeMessage } from "@cwc/domain"
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker"
import * as ImagePicker from "expo-image-picker"
import { Platform } from "react-native"
import { isImageCutShort } from "@/lib/image-ending"
import { withoutPadding } from "@/lib/pdf-padding"
import { mayBeTransparent } from "@/lib/transparency"
import { messageOf, t } from "@/lib/words"
import { redrawPhoto } from "./photo-encoding"
import { discardPickerCopy, readPickerCopy } from "./picker-cache"

export interface Picked {
  bytes: Uint8Array
  type: FileType
  name: string
}

export interface Selection {
  picked: Picked[]
  /** Which of several files were left out, and why. If none could be read, the picker rejects. */
  leftOut: string | null
}

const NOTHING: Selection = { picked: [], leftOut: null }

/** Before compression. Decoding more than this could run a cheap phone out of memory. */
const MAX_ORIGINAL_PHOTO_MB = 50

const notAPhoto = (): string => t("That file isn't a photo that can be opened. Choose another.")
const unreadable = (): string =>
  t("That file couldn't be read. Check that the phone has free space and try again.")

const PHOTOS_ONLY: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 }

const failWith =
  (message: string) =>
  (cause: unknown): never => {
    throw new Error(message, { cause })
  }

export async function readPhoto(
  asset: Pick<ImagePicker.ImagePickerAsset, "uri" | "fileName" | "fileSize">,
): Promise<Picked> {
  if ((asset.fileSize ?? 0) > MAX_ORIGINAL_PHOTO_MB * MEGABYTE) {
    throw new Error(
      t("That photo is over {{max}} MB. Choose a smaller one.", { max: MAX_ORIGINAL_PHOTO_MB }),
    )
  }
  const original = await readPickerCopy(asset.uri).catch(failWith(unreadable()))
  if (original.length === 0) throw new Error(t("That photo is empty. Choose another."))
  if (isImageCutShort(original))
    throw new Error(t("That photo is cut short. Take or save it again."))

  // A phone can't put white behind a picture, so that is left to whatever shows it.
  const type = mayBeTransparent(original) ? "image/png" : "image/jpeg"
  const bytes = await redrawPhoto(asset.uri, type).catch(failWith(notAPhoto()))
  const stem = asset.fileName?.replace(/\.\w+$/, "") || t("Photo")
  return { bytes, type, name: `${stem}.${type === "image/png" ? "png" : "jpg"}` }
}

async function readPdf({ uri, size, name }: DocumentPickerAsset): Promise<Picked> {
  const oversize = oversizeMessage("receipt", size ?? 0)
  if (oversize) throw new Error(oversize)
  const bytes = await readPickerCopy(uri).catch(failWith(unreadable()))
  const verdict = inspectFile("receipt", bytes)
  if (!verdict.ok) throw new Error(verdict.message)
  // A photo named ".pdf" would otherwise get past with its GPS tags.
  if (verdict.type !== "application/pdf") {
    throw new Error(t("That file is a picture, not a PDF. Add it from your photos."))
  }
  return { bytes: withoutPadding(bytes), type: verdict.type, name }
}

/** One at a time, to spare memory. The picker's copies go whether or not they could be read. */
async function readEach<Asset extends { uri: string; name?: string; fileName?: string | null }>(
  assets: Asset[] | null,
  read: (asset: Asset) => Promise<Picked>,
  limit = Infinity,
): Promise<Selection> {
  if (!assets) return NOTHING
  try {
    // Browsers and older Android pickers ignore the limit that they are given.
    if (assets.length > limit)
      throw new Error(t("Too many photos. Choose {{limit}} at most.", { limit }))
    const picked: Picked[] = []
    const faults: string[] = []
    for (const [index, asset] of assets.entries()) {
      try {
        picked.push(await read(asset))
      } catch (error) {
        if (assets.length === 1) throw error
        const name = asset.name ?? asset.fileName ?? t("Photo {{number}}", { number: index + 1 })
        faults.push(`${t("“{{name}}” was not added.", { name })} ${messageOf(error)}`)
      }
    }
    const leftOut = faults.join("\n") || null
    if (leftOut && picked.length === 0) throw new Error(leftOut)
    return { picked, leftOut }
  } finally {
    for (const { uri } of assets) discardPickerCopy(uri)
  }
}

/** Save the form first: Android may kill the app while a picker is open. */
export async function pickPhotos(limit: number): Promise<Selection> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    ...PHOTOS_ONLY,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(failWith(notAPhoto()))
  return readEach(assets, readPhoto, limit)
}

export async function pickPdfs(): Promise<Selection> {
  const { assets } = await getDocumentAsync({
    type: "application/pdf",
    multiple: true,
    base64: false,
  }).catch(failWith(unreadable()))
  return readEach(assets, readPdf)
}

/** The photos chosen just before Android killed the app, handed over once. */
export async function recoverPickedPhotos(): Promise<Selection> {
  if (Platform.OS !== "android") return NOTHING
  const result = await ImagePicker.getPendingResultAsync()
  if (result && "code" in result) throw new Error(t("That photo was lost. Please add it again."))
  return readEach(result?.assets ?? null, readPhoto)
}
