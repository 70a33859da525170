import { hasExpired, type Roll } from "./roll"

const KEY_PREFIX = "roll-call:1:"

export interface RollStore {
  read(): Roll | null
  /** Null forgets the roll. */
  write(roll: Roll | null): void
  /** False while the browser refuses to store it, so that it is held only in memory. */
  survivesReload(): boolean
}

const parse = (text: string | null): Roll | null => JSON.parse(text ?? "null") as Roll | null

/** One link's roll. It is read back each time, so that a second tab can't undo the first's ticks. */
export function openStore(secret: string): RollStore {
  const key = KEY_PREFIX + secret
  let held: Roll | null = null
  let heldText: string | null = null
  let stored = true

  function attempt(work: () => void): void {
    try {
      work()
      stored = true
    } catch {
      stored = false
    }
  }

  // Includes links that are never opened again on this phone.
  attempt(() => {
    for (const other of Object.keys(localStorage).filter((name) => name.startsWith(KEY_PREFIX))) {
      const roll = parse(localStorage.getItem(other))
      if (roll && hasExpired(roll, Date.now())) localStorage.removeItem(other)
    }
  })

  function catchUp(): void {
    const text = localStorage.getItem(key)
    if (text !== heldText) held = parse(text)
    heldText = text
  }

  return {
    read() {
      if (stored) attempt(catchUp)
      return held
    },
    write(roll) {
      held = roll
      heldText = roll && JSON.stringify(roll)
      attempt(() => (heldText ? localStorage.setItem(key, heldText) : localStorage.removeItem(key)))
    },
    survivesReload: () => stored,
  }
}
