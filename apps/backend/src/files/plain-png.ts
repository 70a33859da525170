import { promisify } from "node:util"
import { crc32, type Inflate, inflate, inflateSync } from "node:zlib"

const inflateOffThread = promisify(inflate)

const FIRST_CHUNK_AT = 8
/** A chunk's length, name and checksum. */
const FRAME_BYTES = 12
const HEADER_BYTES = 13
const LAST_ROW_FILTER = 4

// Any number of these may be in hand at once, so each is kept small.
const MAX_FILE_BYTES = 64 * 1024
const MAX_UNPACKED_BYTES = 2 * 1024 * 1024
const MAX_CHUNKS = 64
const MAX_SIDE = 2000
/** Unpacking this little costs the main thread less than handing the work over. */
const QUICK_BYTES = 64 * 1024

/** Bits per pixel, by colour type and bit depth: grey or colour, with or without transparency. */
const PIXEL_BITS: Record<string, number> = {
  "0/1": 1,
  "0/2": 2,
  "0/4": 4,
  "0/8": 8,
  "2/8": 24,
  "4/8": 16,
  "6/8": 32,
}

/** The picture looks the same without these. */
const METADATA = /^(tEXt|zTXt|iTXt|tIME|pHYs|sRGB|gAMA|cHRM|sBIT|bKGD)$/
const PICTURE_ALONE = /^IHDR( IDAT)+ IEND$/

interface Chunk {
  name: string
  data: Buffer
  whole: Buffer
}

/** Stops at the first chunk that is cut short or fails its checksum. */
function soundChunks(png: Buffer): Chunk[] {
  const chunks: Chunk[] = []
  let rest = png.subarray(FIRST_CHUNK_AT)
  while (rest.length >= FRAME_BYTES && chunks.length < MAX_CHUNKS) {
    const size = FRAME_BYTES + rest.readUInt32BE()
    if (size > rest.length) break
    const whole = rest.subarray(0, size)
    if (crc32(whole.subarray(4, -4)) !== whole.readUInt32BE(size - 4)) break
    chunks.push({ name: whole.toString("latin1", 4, 8), data: whole.subarray(8, -4), whole })
    rest = rest.subarray(size)
  }
  return chunks
}

/** Exactly `size` bytes, from a sound stream with nothing hidden after its end. */
async function unpack(packed: Buffer, size: number): Promise<Buffer | undefined> {
  try {
    const options = { info: true, maxOutputLength: size, chunkSize: size + 64 }
    // Node's types leave out the shape that `info` asks for.
    const result: unknown = await (size > QUICK_BYTES ? inflateOffThread : inflateSync)(
      packed,
      options,
    )
    const { buffer, engine } = result as { buffer: Buffer; engine: Inflate }
    return buffer.length === size && engine.bytesWritten === packed.length ? buffer : undefined
  } catch {
    return undefined
  }
}

async function holdsEveryRow(header: Buffer, packed: Buffer): Promise<boolean> {
  if (header.length !== HEADER_BYTES) return false
  const [depth, colourType, ...methods] = header.subarray(8)
  const pixelBits = PIXEL_BITS[`${colourType}/${depth}`]
  const [width, height] = [header.readUInt32BE(0), header.readUInt32BE(4)]
  if (!pixelBits || !width || !height || methods.some(Boolean)) return false
  if (Math.max(width, height) > MAX_SIDE) return false

  const rowBytes = 1 + Math.ceil((width * pixelBits) / 8)
  const rows = rowBytes * height <= MAX_UNPACKED_BYTES && (await unpack(packed, rowBytes * height))
  if (!rows) return false
  for (let at = 0; at < rows.length; at += rowBytes) {
    if (rows.readUInt8(at) > LAST_ROW_FILTER) return false
  }
  return true
}

/**
 * A small, ordinary PNG such as a signature, proved whole and without its metadata, for a small
 * part of the cost of encoding it afresh. It refuses nothing: any other file is for sharp to judge.
 */
export async function plainPng(png: Buffer): Promise<Buffer | undefined> {
  if (png.length > MAX_FILE_BYTES) return undefined
  const chunks = soundChunks(png).filter(({ name }) => !METADATA.test(name))
  if (!PICTURE_ALONE.test(chunks.map(({ name }) => name).join(" "))) return undefined

  const [header, ...others] = chunks.map(({ data }) => data)
  if (!header || others.pop()?.length !== 0) return undefined
  if (!(await holdsEveryRow(header, Buffer.concat(others)))) return undefined
  return Buffer.concat([png.subarray(0, FIRST_CHUNK_AT), ...chunks.map(({ whole }) => whole)])
}
