import { randomUUID } from "node:crypto"
import { type FileHandle, open, unlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import pLimit from "p-limit"

const IN_MEMORY_BYTES = 256 * 1024

// Large uploads share one pace of about 30 MB a second, which leaves the main thread mostly free.
const oneWriteAtATime = pLimit(1)
const PACE_BYTES_PER_MS = 32 * 1024

function appendAtPace(file: FileHandle, chunk: Buffer): Promise<unknown> {
  return oneWriteAtATime(() =>
    Promise.all([file.appendFile(chunk), sleep(chunk.length / PACE_BYTES_PER_MS)]),
  )
}

/** With no name, no other program can open it, and it goes when closed or when the server dies. */
async function openNamelessFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `cwc-upload-${randomUUID()}`)
  const file = await open(path, "wx+", 0o600)
  await unlink(path)
  return file
}

/** Holds an upload as it arrives: in memory while it is small, and on disk after that. */
export class Spool {
  #chunks: Buffer[] = []
  #size = 0
  #file: FileHandle | undefined

  get isOnDisk(): boolean {
    return this.#file !== undefined
  }

  async fill(source: AsyncIterable<Buffer>): Promise<void> {
    for await (const chunk of source) {
      this.#chunks.push(chunk)
      this.#size += chunk.length
      if (this.#size <= IN_MEMORY_BYTES) continue
      this.#file ??= await openNamelessFile()
      for (const held of this.#chunks.splice(0)) await appendAtPace(this.#file, held)
    }
  }

  async read(): Promise<Buffer> {
    if (!this.#file) return Buffer.concat(this.#chunks)
    const { buffer, bytesRead } = await this.#file.read(Buffer.alloc(this.#size), { position: 0 })
    if (bytesRead !== this.#size) throw new Error("A spooled upload was cut short")
    return buffer
  }

  async close(): Promise<void> {
    await this.#file?.close()
  }
}
