import { zlibSync } from "fflate"

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]
const BITS_PER_PIXEL = 2
const PIXELS_PER_BYTE = 8 / BITS_PER_PIXEL

export const DARKEST = 2 ** BITS_PER_PIXEL - 1

const uint32 = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff)

function crc32(bytes: number[]): number {
  let crc = ~0
  for (const byte of bytes) {
    crc ^= byte
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0)
  }
  return ~crc
}

function chunk(name: string, data: number[]): number[] {
  const body = [...Array.from(name, (letter) => letter.charCodeAt(0)), ...data]
  return [...uint32(data.length), ...body, ...uint32(crc32(body))]
}

/** A four-grey PNG. `ink` holds one value per pixel, row by row, from 0 (white) to DARKEST. */
export function greyPng(ink: Uint8Array, width: number, height: number): Uint8Array {
  // Each row opens with a zero byte: "not filtered".
  const rowLength = 1 + Math.ceil(width / PIXELS_PER_BYTE)
  const rows = new Uint8Array(rowLength * height)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * rowLength + 1 + Math.floor(x / PIXELS_PER_BYTE)
      const shift = 8 - BITS_PER_PIXEL * (1 + (x % PIXELS_PER_BYTE))
      rows[at] = (rows[at] ?? 0) | ((DARKEST - (ink[y * width + x] ?? 0)) << shift)
    }
  }
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...chunk("IHDR", [...uint32(width), ...uint32(height), BITS_PER_PIXEL, 0, 0, 0, 0]),
    ...chunk("IDAT", Array.from(zlibSync(rows))),
    ...chunk("IEND", []),
  ])
}
