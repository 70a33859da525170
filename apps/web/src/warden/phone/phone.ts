import { type Actions, openActions } from "./actions"
import { type Device, openApi } from "./api"
import { readServerTime } from "./clock"
import { type OpenStorage, openStore, type Store } from "./store"
import { openSync, type Sync } from "./sync"

/** All that one link does on one phone, with no page and no timers. */
export interface Phone extends Actions, Sync {
  store: Store
  /** By the server's clock. */
  now: () => number
}

export function openPhone(secret: string, device: Device & { storage: OpenStorage }): Phone {
  const store = openStore(secret, device.storage)
  return {
    store,
    now: () => readServerTime(store, device.now()),
    ...openActions(store, device.now),
    ...openSync(store, openApi(secret, device), device.now),
  }
}
