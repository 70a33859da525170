import { nothingSaved, type Saved } from "./saved"

const KEY_PREFIX = "roll-call:2:"
const SERVER_COPIES: Partial<Record<keyof Saved, keyof Saved>> = {
  unsentMarks: "shared",
  gateEntries: "list",
}

/** A function, because merely naming localStorage throws where the browser blocks it. */
export type OpenStorage = () => Pick<Storage, "getItem" | "setItem" | "removeItem">

/** What lasts only while the page is open. */
export interface Troubles {
  linkDead?: boolean
  listUnreachable?: boolean
  /** Why the server won't take this phone's marks. */
  marksRefused?: string
  notSaving?: boolean
}

export type PhoneState = Saved & Troubles

export interface Store {
  read: () => PhoneState
  subscribe: (listener: () => void) => () => void
  /** Reads the part back first, so that a second tab can't undo the first's ticks. */
  update<Part extends keyof Saved>(part: Part, change: (value: Saved[Part]) => Saved[Part]): void
  report(troubles: Troubles): void
  /** Takes in what another tab has saved. */
  reload(parts?: (keyof Saved)[]): void
  /** Drops all that came from the server. Unsent work stays, since the link may be renewed. */
  forget(): void
}

export function openStore(secret: string, storage: OpenStorage): Store {
  const empty = nothingSaved()
  const parts = Object.keys(empty) as (keyof Saved)[]
  const keyOf = (part: keyof Saved): string => `${KEY_PREFIX}${secret}:${part}`
  const texts = new Map<keyof Saved, string | null>()
  const onlyInMemory = new Set<keyof Saved>()
  const listeners = new Set<() => void>()
  let state: PhoneState = empty

  function publish(change: Partial<PhoneState>): void {
    const next = { ...state, ...change, notSaving: onlyInMemory.size > 0 }
    const names = Object.keys(next) as (keyof PhoneState)[]
    if (names.every((name) => next[name] === state[name])) return
    state = next
    for (const listener of listeners) listener()
  }

  function latest<Part extends keyof Saved>(part: Part): Saved[Part] {
    if (onlyInMemory.has(part)) return state[part]
    try {
      const text = storage().getItem(keyOf(part))
      if (text === texts.get(part)) return state[part]
      texts.set(part, text)
      return text === null ? empty[part] : (JSON.parse(text) as Saved[Part])
    } catch {
      return state[part]
    }
  }

  /** What has been sent stays in storage for as long as the server's copy of it doesn't fit. */
  function withSent(part: keyof Saved, value: unknown): unknown {
    const copy = SERVER_COPIES[part]
    if (!copy || !onlyInMemory.has(copy)) return value
    const stored = JSON.parse(texts.get(part) ?? "[]") as unknown[]
    return [...new Map(stored.concat(value).map((item) => [JSON.stringify(item), item])).values()]
  }

  function save(part: keyof Saved, value: unknown): void {
    const isEmpty = value === null || (Array.isArray(value) && value.length === 0)
    const text = isEmpty ? null : JSON.stringify(value)
    // If the new list didn't fit, the old one mustn't come back after a reload looking fresh.
    if (part === "contact" && (onlyInMemory.has("list") || onlyInMemory.has("shared"))) {
      onlyInMemory.add(part)
      return
    }
    try {
      if (text === null) storage().removeItem(keyOf(part))
      else storage().setItem(keyOf(part), text)
      texts.set(part, text)
      onlyInMemory.delete(part)
    } catch {
      onlyInMemory.add(part)
    }
  }

  const reload = (wanted = parts): void =>
    publish(Object.fromEntries(wanted.map((part) => [part, latest(part)])))
  reload()

  return {
    read: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    update(part, change) {
      const value = change(latest(part))
      save(part, withSent(part, value))
      publish({ [part]: value })
    },
    report: publish,
    reload,
    forget() {
      const { unsentMarks: _marks, gateEntries: _entries, ...fromServer } = empty
      for (const part of parts.filter((name) => name in fromServer)) save(part, null)
      publish({ ...fromServer, linkDead: true })
    },
  }
}
