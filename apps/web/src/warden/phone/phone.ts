import { type Actions, openActions } from "./actions"
import { type Device, openApi } from "./api"
import { readServerTime } from "./clock"
import { forgetIfRefused } from "./dead-link"
import { type OpenStorage, openStore, type Store } from "./store"
import { syncList } from "./sync-list"
import { openMarksSync } from "./sync-marks"
import { type View, viewOf } from "./view"

/** All that one link does on one phone, with no page and no timers. */
export interface Phone extends Actions {
  store: Store
  /** By the server's clock. */
  now: () => number
  view: () => View
  /** These two are separate, so that no tick waits behind a long list. Neither ever fails. */
  syncList: () => Promise<void>
  syncMarks: () => Promise<void>
}

export function openPhone(secret: string, device: Device & { storage: OpenStorage }): Phone {
  const store = openStore(secret, device.storage)
  const api = openApi(secret, device)
  const now = (): number => readServerTime(store, device.now())
  const view = (): View => viewOf(store.read(), now())
  const syncMarks = openMarksSync(store, api, view, device.now)
  const onFailure = (error: unknown): void => forgetIfRefused(store, error, now())
  return {
    store,
    now,
    view,
    syncList: () => syncList(store, api, view).catch(onFailure),
    syncMarks: () => syncMarks().catch(onFailure),
    ...openActions(store, device.now),
  }
}
