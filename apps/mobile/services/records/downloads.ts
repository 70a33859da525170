import { extensionOf, type FileType } from "@cwc/domain"
import pLimit from "p-limit"
import { withoutPadding } from "@/lib/pdf-padding"
import { files } from "@/services/device/files"
import { diskFull } from "@/services/disk-full"
import type { CacheFolder } from "./cache-folder"
import { noteOpened, openedFiles } from "./opened-files"

interface ServerFile {
  url: string
  type: FileType
}

/** One that the server holds, or one still on this phone, waiting to be sent. */
export type AnyFile = ServerFile | { fileName: string; type: FileType }

export interface Downloads {
  /** The name of the file on this phone, fetching it first if need be. It is kept while there is room. */
  fetch(file: AnyFile): Promise<string>
  /** Fetches these PDFs so that they open with no signal. */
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
  const opening = new Set<ServerFile>()
  const oneAtATime = pLimit(1)
  const tidying = pLimit(1)
  let keptOffline: ServerFile[] | undefined

  async function fetchIfAbsent(file: ServerFile): Promise<string> {
    const name = nameFor(file)
    if (!(await files.exists(folder.pathTo(name)))) {
      const bytes = await download(file.url)
      const content = file.type === "application/pdf" ? withoutPadding(bytes) : bytes
      await folder.write(name, content).catch(diskFull)
    }
    return folder.pathTo(name)
  }

  function fetchOnce(file: ServerFile): Promise<string> {
    const fetching =
      underWay.get(file.url) ?? fetchIfAbsent(file).finally(() => underWay.delete(file.url))
    underWay.set(file.url, fetching)
    return fetching
  }

  /** Nothing goes until it is known what must stay. */
  async function clearOut(): Promise<void> {
    if (!keptOffline) return
    const opened = (await openedFiles(folder)).map((file) => file.name)
    const held = await files.list(folder.pathTo(FOLDER))
    const inUse = [...keptOffline, ...opening].map((file) => folder.pathTo(nameFor(file)))
    const kept = new Set([...inUse, ...opened])
    await Promise.all(held.filter((name) => !kept.has(name)).map((name) => files.remove(name)))
  }

  return {
    async fetch(file) {
      if ("fileName" in file) return file.fileName
      opening.add(file)
      try {
        const name = await fetchOnce(file)
        // A full disk must not stop a file that is already here from opening.
        await tidying(() => noteOpened(folder, name).then(clearOut)).catch(() => {})
        return name
      } finally {
        opening.delete(file)
      }
    },
    keepOffline: (urls) =>
      oneAtATime(async () => {
        keptOffline = urls.map((url) => ({ url, type: "application/pdf" }))
        await tidying(clearOut)
        // One that fails is tried again next time, and must not hold back the rest.
        for (const file of keptOffline) await fetchOnce(file).catch(() => {})
      }),
  }
}
