import { hasExpired, type Roll } from "./roll"

const KEY_PREFIX = "roll-call:1:"

export interface RollStore {
  read(): Roll | null
  /** Null forgets the roll. */
  write(roll: Roll | null): void
  /** False while the browser refuses to store it, so that it is held only in memory. */
  survivesReload(): boolean
}

function load(key: string): Roll | null {
  return JSON.parse(localStorage.getItem(key) ?? "null") as Roll | null
}

/** One link's roll. It is read back each time, so that a second tab can't undo the first's ticks. */
export function openStore(secret: string): RollStore {
  const key = KEY_PREFIX + secret
  let held: Roll | null = null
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
      const roll = load(other)
      if (roll && hasExpired(roll, Date.now())) localStorage.removeItem(other)
    }
  })

  return {
    read() {
      if (stored) attempt(() => (held = load(key)))
      return held
    },
    write(roll) {
      held = roll
      attempt(() =>
        roll ? localStorage.setItem(key, JSON.stringify(roll)) : localStorage.removeItem(key),
      )
    },
    survivesReload: () => stored,
  }
}
