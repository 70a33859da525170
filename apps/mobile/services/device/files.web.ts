import { createStore, del, get, keys, set } from "idb-keyval"
import { t } from "@/lib/words"
import type { Files } from "./files-types"

const store = createStore("construction-worker-check", "files")

/** One per file, since each holds the file in memory until it is revoked. */
const objectUrls = new Map<string, string>()

function revokeUrl(name: string): void {
  const url = objectUrls.get(name)
  if (url) URL.revokeObjectURL(url)
  objectUrls.delete(name)
}

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name, store)
  if (!bytes) throw new Error(t("There is no file named {{name}}.", { name }))
  return bytes
}

const names = (): Promise<string[]> => keys<string>(store)

export const files: Files = {
  async write(name, bytes) {
    await set(name, bytes, store)
    revokeUrl(name)
  },
  read,
  exists: async (name) => (await names()).includes(name),
  async remove(name) {
    await del(name, store)
    revokeUrl(name)
  },
  async list(folder) {
    const prefix = folder.replace(/\/?$/, "/")
    return (await names()).filter((name) => name.startsWith(prefix))
  },
  async removeFolder(folder) {
    await Promise.all((await files.list(folder)).map(files.remove))
  },
  formPart: async (name) => new File([await read(name)], name.replace(/.*\//, "")),
  async uri(name) {
    const file = await files.formPart(name)
    const url = objectUrls.get(name) ?? URL.createObjectURL(file)
    objectUrls.set(name, url)
    return url
  },
}
