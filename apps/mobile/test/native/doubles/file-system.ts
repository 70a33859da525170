import { posix } from "node:path"
import { native, requireAlive, state } from "./state"

const TYPES: Record<string, string> = {
  ".png": "image/png",
  ".jpg": "image/jpeg",
  ".pdf": "application/pdf",
  ".json": "application/json",
}

abstract class Entry {
  protected address: string

  constructor(...parts: (string | Entry)[]) {
    const joined = parts.map((part) => (typeof part === "string" ? part : part.address)).join("/")
    this.address = `file://${posix.normalize(joined.replace("file://", "")).replace(/\/$/, "")}`
  }

  /** A uri kept from before the app's folder moved leads nowhere. */
  protected get path() {
    const inside = this.address.startsWith(state.appFolder)
    return inside ? decodeURI(this.address.slice(state.appFolder.length)) : this.address
  }

  get name() {
    return posix.basename(this.path)
  }

  protected requireParent(intermediates = false) {
    requireAlive()
    const parent = posix.dirname(this.path)
    if (state.folders.has(parent)) return
    if (!intermediates || this.path === this.address) throw new Error(`No such folder: ${parent}`)
    for (let folder = parent; folder !== "."; folder = posix.dirname(folder))
      state.folders.add(folder)
  }
}

/** Like the real one, this has a Blob's methods and is not an instance of Blob. */
export class File extends Entry {
  get uri() {
    return encodeURI(decodeURI(this.address))
  }

  get exists() {
    return state.files.has(this.path)
  }

  get size() {
    return state.files.get(this.path)?.length ?? 0
  }

  get type() {
    return TYPES[posix.extname(this.path)] ?? ""
  }

  create(options: { intermediates?: boolean } = {}) {
    this.requireParent(options.intermediates)
    if (this.exists) throw new Error(`File already exists: ${this.uri}`)
    state.files.set(this.path, new Uint8Array())
  }

  /** A full disk takes part of the content before it fails. */
  write(given: string | Uint8Array, options: { append?: boolean } = {}) {
    const content = Buffer.from(given)
    this.requireParent()
    const held = options.append && this.exists ? [this.bytesSync()] : []
    const added = state.diskFull ? content.subarray(0, content.length >> 1) : content
    state.files.set(this.path, Uint8Array.from(Buffer.concat([...held, added])))
    if (state.diskFull) throw new Error("ENOSPC (No space left on device)")
  }

  bytesSync() {
    const content = state.files.get(this.path)
    if (!content) throw new Error(`No such file: ${this.uri}`)
    return Uint8Array.from(content)
  }

  bytes() {
    return native(() => this.bytesSync())()
  }

  delete() {
    requireAlive()
    if (!state.files.delete(this.path)) throw new Error(`No such file: ${this.uri}`)
  }

  move(place: { uri: string }, options: { overwrite?: boolean } = {}) {
    const to = place instanceof File ? place : new File(place.uri, this.name)
    return native(() => {
      to.requireParent()
      if (to.exists && !options.overwrite) throw new Error(`File already exists: ${to.uri}`)
      state.files.set(to.path, this.bytesSync())
      this.delete()
      this.address = to.address
    })()
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.address}/`
  }

  get exists() {
    return state.folders.has(this.path)
  }

  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`)
    const children = (paths: Iterable<string>) =>
      Array.from(paths).filter((path) => posix.dirname(path) === this.path)
    return [
      ...children(state.folders).map((path) => new Directory(state.appFolder, path)),
      ...children(state.files.keys()).map((path) => new File(state.appFolder, path)),
    ]
  }

  delete() {
    requireAlive()
    for (const entry of this.list()) entry.delete()
    state.folders.delete(this.path)
  }
}

export const Paths = {
  get document() {
    return new Directory(state.appFolder, "Documents")
  },
  get cache() {
    return new Directory(state.appFolder, "Caches")
  },
}
