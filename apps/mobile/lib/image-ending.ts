const JPEG_START = [0xff, 0xd8]
const JPEG_END = [0xff, 0xd9]
const JPEG_SCAN = 0xda
const PNG_START = [0x89, 0x50, 0x4e, 0x47]
const PNG_END = [0x49, 0x45, 0x4e, 0x44]

function holdsAt(bytes: Uint8Array, mark: number[], at: number): boolean {
  return bytes[at] === mark[0] && mark.every((byte, index) => bytes[at + index] === byte)
}

// Searches, because some cameras append a video or their own data after the picture.
function holdsAfter(bytes: Uint8Array, mark: number[], from: number): boolean {
  for (let at = bytes.length - mark.length; at >= from; at--) {
    if (holdsAt(bytes, mark, at)) return true
  }
  return false
}

/** Skips the headers, whose thumbnail has an end mark of its own. */
function jpegPictureOffset(bytes: Uint8Array): number {
  let at = JPEG_START.length
  while (bytes[at] === 0xff && bytes[at + 1] !== JPEG_SCAN) {
    const isPadding = bytes[at + 1] === 0xff
    at += isPadding ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0)
  }
  return at
}

/** Decoders fill in the missing part of a JPEG or PNG, which would hide half of a receipt. */
export function isImageCutShort(bytes: Uint8Array): boolean {
  if (holdsAt(bytes, JPEG_START, 0)) return !holdsAfter(bytes, JPEG_END, jpegPictureOffset(bytes))
  return holdsAt(bytes, PNG_START, 0) && !holdsAfter(bytes, PNG_END, 0)
}
