import { readServerTime } from "./clock"
import { forgetIfExpired } from "./dead-link"
import { openStore } from "./store"
import { type Format1, FORMAT_1_PREFIX, upgradeFormat1 } from "./upgrade"

function tidyLink(secret: string): void {
  const store = openStore(secret, () => localStorage)
  const older = localStorage.getItem(FORMAT_1_PREFIX + secret)
  // Removed first, to make room.
  localStorage.removeItem(FORMAT_1_PREFIX + secret)
  if (older) upgradeFormat1(store, JSON.parse(older) as Format1)
  forgetIfExpired(store, readServerTime(store, Date.now()))
}

/** Upgrades saved lists and wipes expired ones, also for links that are never opened here again. */
export function tidyStorage(): void {
  try {
    const secrets = Object.keys(localStorage).flatMap(
      (key) => /^roll-call:\d:([\w-]+)/.exec(key)?.[1] ?? [],
    )
    for (const secret of new Set(secrets)) tidyLink(secret)
  } catch {
    // Storage is blocked, which the page reports when it first tries to save.
  }
}
