const PNG_COLOUR_TYPE_AT = 25
const PNG_ALPHA_BIT = 4
/** A PNG's palette and colour profile come before its picture, and fit in this. */
const HEADER_BYTES = 16 * 1024

/** Whether a picture's format allows it see-through parts, which a JPEG would turn black. */
export function mayBeTransparent(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES))
  if (!header.startsWith("\x89PNG")) return header.startsWith("GIF") || header.startsWith("WEBP", 8)
  return Boolean((bytes[PNG_COLOUR_TYPE_AT] ?? 0) & PNG_ALPHA_BIT) || header.includes("tRNS")
}
