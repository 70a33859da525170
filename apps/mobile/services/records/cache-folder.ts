import pLimit from "p-limit"
import { files } from "@/services/device/files"

const ROOT = "cache"

// Shared with the wipe, so that a write under way can't land after it.
const oneAtATime = pLimit(1)

/** Copies of what the server holds on one worker. Nothing here is the only copy. */
export interface CacheFolder {
  pathTo(name: string): string
  /** Does nothing once the worker has signed out. */
  write(name: string, bytes: Uint8Array): Promise<void>
}

export function cacheFolderOf(workerId: string, signedOut: AbortSignal): CacheFolder {
  const pathTo = (name: string): string => `${ROOT}/${workerId}/${name}`
  return {
    pathTo,
    write: (name, bytes) =>
      oneAtATime(async () => {
        if (!signedOut.aborted) await files.write(pathTo(name), bytes)
      }),
  }
}

export function wipeCaches(): Promise<void> {
  return oneAtATime(() => files.removeFolder(ROOT))
}
