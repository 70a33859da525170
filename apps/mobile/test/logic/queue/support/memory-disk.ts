import type { Storage } from "@/services/queue/action-store"

/** Stands between the queue and each operation, to delay it, fail it or never come back. */
export type Around = <T>(operation: string, name: string, perform: () => T) => Promise<T>

export function memoryDisk() {
  const rows = new Map<string, string>()
  const files = new Map<string, Uint8Array>()
  const under = (folder: string) =>
    [...files.keys()].filter((name) => name.startsWith(`${folder}/`))

  function read(name: string) {
    const bytes = files.get(name)
    if (!bytes) throw new Error(`There is no file named ${name}.`)
    return new Uint8Array(bytes)
  }

  const storage = (around: Around): Storage => ({
    keyValue: {
      get: (key) => around("get", key, () => rows.get(key) ?? null),
      set: (key, value) => around("set", key, () => void rows.set(key, value)),
      remove: (key) => around("remove", key, () => void rows.delete(key)),
      keys: () => around("keys", "", () => [...rows.keys()].sort()),
    },
    files: {
      write: (name, bytes) => around("write", name, () => void files.set(name, bytes)),
      read: (name) => around("read", name, () => read(name)),
      exists: (name) => around("exists", name, () => files.has(name)),
      remove: (name) => around("remove", name, () => void files.delete(name)),
      list: (folder) => around("list", folder, () => under(folder)),
      removeFolder: (folder) =>
        around("remove", folder, () => under(folder).forEach((name) => files.delete(name))),
      formPart: (name) => around("read", name, () => new Blob([read(name)])),
      uri: async (name) => `memory:///${name}`,
    },
  })

  return { rows, files, storage, names: () => [...rows.keys(), ...files.keys()] }
}
