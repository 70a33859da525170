import { Directory, File, Paths } from "expo-file-system"
import { t } from "@/lib/words"
import { newId } from "./crypto"
import type { Files } from "./files-types"

const UNFINISHED = ".unfinished"

const fileAt = (name: string): File => new File(Paths.document, name)
const folderAt = (name: string): Directory => new Directory(Paths.document, name)

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

function namesUnder(folder: string): string[] {
  return folderAt(folder)
    .list()
    .flatMap((entry) => {
      const name = `${folder}/${entry.name}`
      return entry instanceof Directory ? namesUnder(name) : [name]
    })
}

export const files: Files = {
  async write(name, bytes) {
    // A successful move repoints its File at the new name, so the clean-up makes its own.
    const unfinishedName = `${name}.${newId()}${UNFINISHED}`
    try {
      const unfinished = fileAt(unfinishedName)
      unfinished.create({ intermediates: true })
      unfinished.write(bytes)
      await unfinished.move(fileAt(name), { overwrite: true })
    } finally {
      deleteIfPresent(fileAt(unfinishedName))
    }
  },
  read: async (name) => fileAt(name).bytes(),
  exists: async (name) => fileAt(name).exists,
  remove: async (name) => deleteIfPresent(fileAt(name)),
  async list(folder) {
    if (!folderAt(folder).exists) return []
    return namesUnder(folder.replace(/\/$/, "")).filter((name) => !name.endsWith(UNFINISHED))
  },
  removeFolder: async (folder) => deleteIfPresent(folderAt(folder)),
  async formPart(name) {
    // Left to fetch, a missing file would look like a network failure and be retried for ever.
    const file = fileAt(name)
    if (!file.exists) throw new Error(t("There is no file named {{name}}.", { name }))
    return file
  },
  uri: async (name) => fileAt(name).uri,
}
