import { randomUUID } from "node:crypto"
import { extname } from "node:path"
import { Platform } from "react-native"
import { File, Paths } from "./file-system"
import { host } from "./host"
import { killProcess, native, state } from "./state"

type SaveOptions = { format?: "jpeg" | "png" | "webp"; compress?: number }

export function cached(bytes: Uint8Array, extension: string) {
  const copy = new File(Paths.cache, `${randomUUID()}${extension}`)
  copy.write(bytes)
  return copy.uri
}

/** Hands over the file as it is, HEIC and GPS tags included, in the cache that the system purges. */
function pick() {
  const chosen = state.nextPick
  state.nextPick = null
  if (!chosen) return { canceled: true, assets: null } as const
  const assets = chosen.map(({ name, bytes }) => ({
    uri: cached(bytes, extname(name)),
    name,
    fileName: name,
    size: bytes.length,
    fileSize: bytes.length,
  }))
  return { canceled: false, assets } as const
}

function pickPhotos() {
  const result = pick()
  if (state.killedWhilePicking) {
    state.killedWhilePicking = false
    if (Platform.OS === "android") state.pendingPick = result
    killProcess()
  }
  return result
}

export const imagePicker = {
  launchImageLibraryAsync: native(pickPhotos),
  getPendingResultAsync: native(() => {
    const result = state.pendingPick
    state.pendingPick = null
    return result
  }),
}

export const documentPicker = { getDocumentAsync: native(pick) }

/** Really decodes and encodes, and like a phone's decoder it fills in a truncated picture. */
function manipulate(uri: unknown) {
  if (typeof uri !== "string") throw new Error("Only files are doubled.")
  let width: number | undefined
  const context = {
    resize(size: { width?: number | null }) {
      width = size.width ?? undefined
      return context
    },
    release() {},
    renderAsync: native(async () => {
      const source = host.sharp(new File(uri).bytesSync(), { failOn: "none" })
      const { data, info } = await source
        .rotate()
        .resize({ width })
        .raw()
        .toBuffer({ resolveWithObject: true })
      const saveAsync = native(async ({ format = "jpeg", compress }: SaveOptions = {}) => {
        const image = host.sharp(data, { raw: info })
        const quality = compress && Math.round(compress * 100)
        const bytes = await image.toFormat(format, { quality }).toBuffer()
        return { uri: cached(bytes, `.${format}`), width: info.width, height: info.height }
      })
      return { width: info.width, height: info.height, saveAsync, release() {} }
    }),
  }
  return context
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" } as const,
}

export const sharing = {
  shareAsync: native((uri: string, options: { mimeType?: string } = {}) => {
    const file = new File(uri)
    state.shared.push({ name: file.name, bytes: file.bytesSync(), mimeType: options.mimeType })
  }),
}
