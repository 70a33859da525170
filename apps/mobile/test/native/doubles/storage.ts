import { Platform } from "react-native"
import { native, state } from "./state"

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024
const ANDROID_ROW_BYTES = 2 * 1024 * 1024
const isAndroid = Platform.OS === "android"

const sizeOf = (rows: Map<string, string>) =>
  Array.from(rows).reduce((sum, row) => sum + Buffer.byteLength(row.join("")), 0)

export const asyncStorage = {
  // Android writes an oversize row without complaint, and can never read it back.
  getItem: native((key: string) => {
    const value = state.storage.get(key) ?? null
    if (isAndroid && Buffer.byteLength(value ?? "") > ANDROID_ROW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow")
    }
    return value
  }),
  setItem: native((key: string, value: string) => {
    const overQuota =
      isAndroid && sizeOf(new Map(state.storage).set(key, value)) > ANDROID_TOTAL_BYTES
    if (state.diskFull || overQuota) throw new Error("database or disk is full (SQLITE_FULL)")
    state.storage.set(key, value)
  }),
  removeItem: native((key: string) => void state.storage.delete(key)),
  getAllKeys: native(() => Array.from(state.storage.keys())),
}

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

function unlock(key: string, readableLocked = true) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.")
  if (state.keychainBroken) throw new Error("Could not decrypt the value.")
  if (!isAndroid && state.locked && !readableLocked)
    throw new Error("User interaction is not allowed.")
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync: native((key: string) => {
    const item = state.keychain.get(key)
    unlock(key, item?.readableLocked)
    return item?.value ?? null
  }),
  setItemAsync: native((key: string, value: string, options?: { keychainAccessible?: number }) => {
    const readableLocked = options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    unlock(key, readableLocked)
    state.keychain.set(key, { value, readableLocked })
  }),
  deleteItemAsync: native((key: string) => void state.keychain.delete(key)),
}
