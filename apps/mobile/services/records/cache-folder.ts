import pLimit from "p-limit"
import type * as z from "zod"
import { parseJson } from "@/lib/parse-json"
import { files } from "@/services/device/files"

const ROOT = "cache"

// Shared with the wipe, so that a write under way can't land after it.
const oneAtATime = pLimit(1)

/** Copies of what the server holds on one worker. Nothing here is the only copy. */
export interface CacheFolder {
  pathTo(name: string): string
  /** Does nothing once the worker has signed out. */
  write(name: string, bytes: Uint8Array): Promise<void>
  writeJson(name: string, value: unknown): Promise<void>
  /** Null if the file is missing, or doesn't fit the schema. */
  readJson<T>(name: string, schema: z.ZodType<T>): Promise<T | null>
}

export function cacheFolderOf(workerId: string, signedOut: AbortSignal): CacheFolder {
  const pathTo = (name: string): string => `${ROOT}/${workerId}/${name}`
  const write: CacheFolder["write"] = (name, bytes) =>
    oneAtATime(async () => {
      if (!signedOut.aborted) await files.write(pathTo(name), bytes)
    })
  return {
    pathTo,
    write,
    writeJson: (name, value) => write(name, new TextEncoder().encode(JSON.stringify(value))),
    async readJson(name, schema) {
      const bytes = await files.read(pathTo(name)).catch(() => undefined)
      return parseJson(schema, new TextDecoder().decode(bytes))
    },
  }
}

export function wipeCaches(): Promise<void> {
  return oneAtATime(() => files.removeFolder(ROOT))
}
