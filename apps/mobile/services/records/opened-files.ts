import { MEGABYTE } from "@cwc/domain"
import * as z from "zod"
import { files } from "@/services/device/files"
import type { CacheFolder } from "./cache-folder"

const LIST_FILE = "opened-files.json"
const MAX_KEPT_BYTES = 100 * MEGABYTE

const listSchema = z.array(z.object({ name: z.string(), size: z.number() }))

/** The downloads that the worker has opened, latest first. */
export async function openedFiles(folder: CacheFolder): Promise<z.infer<typeof listSchema>> {
  return (await folder.readJson(LIST_FILE, listSchema)) ?? []
}

/** Puts a file at the head of the list, and drops from its tail whatever is past the limit. */
export async function noteOpened(folder: CacheFolder, name: string): Promise<void> {
  const earlier = await openedFiles(folder)
  const size = earlier.find((file) => file.name === name)?.size ?? (await files.read(name)).length
  let total = 0
  const kept = [{ name, size }, ...earlier.filter((file) => file.name !== name)].filter(
    (file) => (total += file.size) <= MAX_KEPT_BYTES,
  )
  await folder.writeJson(LIST_FILE, kept)
}
