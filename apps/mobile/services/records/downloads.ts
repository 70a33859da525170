import { extensionOf, type FileType } from "@cwc/domain"
import pLimit from "p-limit"
import { files } from "@/services/device/files"
import { diskFull } from "@/services/disk-full"
import type { CacheFolder } from "./cache-folder"

interface ServerFile {
  url: string
  type: FileType
}

/** One that the server holds, or one still on this phone, waiting to be sent. */
export type AnyFile = ServerFile | { fileName: string; type: FileType }

export interface Downloads {
  /** The name of the file on this phone, fetching it first if need be. */
  fetch(file: AnyFile): Promise<string>
  /** Fetches these PDFs so that they open with no signal. The first call clears out the rest. */
  keepOffline(urls: readonly string[]): Promise<void>
}

const FOLDER = "files"

// A file's url never changes its content, so a copy is good for ever.
const nameFor = ({ url, type }: ServerFile): string =>
  `${FOLDER}/${url.split("/").at(-1)}.${extensionOf(type)}`

export function createDownloads(
  download: (url: string) => Promise<Uint8Array>,
  folder: CacheFolder,
): Downloads {
  const underWay = new Map<string, Promise<string>>()
  const oneAtATime = pLimit(1)
  let clearedOut = false

  async function fetchIfAbsent(file: ServerFile): Promise<string> {
    const name = nameFor(file)
    if (!(await files.exists(folder.pathTo(name)))) {
      await folder.write(name, await download(file.url)).catch(diskFull)
    }
    return folder.pathTo(name)
  }

  async function fetch(file: AnyFile): Promise<string> {
    if ("fileName" in file) return file.fileName
    const fetching =
      underWay.get(file.url) ?? fetchIfAbsent(file).finally(() => underWay.delete(file.url))
    underWay.set(file.url, fetching)
    return fetching
  }

  async function clearOut(wanted: ServerFile[]): Promise<void> {
    const kept = new Set(wanted.map((file) => folder.pathTo(nameFor(file))))
    const held = await files.list(folder.pathTo(FOLDER))
    await Promise.all(held.filter((name) => !kept.has(name)).map((name) => files.remove(name)))
  }

  return {
    fetch,
    keepOffline: (urls) =>
      oneAtATime(async () => {
        const wanted = urls.map((url): ServerFile => ({ url, type: "application/pdf" }))
        if (!clearedOut) await clearOut(wanted)
        clearedOut = true
        // One that fails is tried again next time, and must not hold back the rest.
        for (const file of wanted) await fetch(file).catch(() => {})
      }),
  }
}
