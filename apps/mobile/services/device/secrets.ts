import * as SecureStore from "expo-secure-store"
import { keyValue } from "./key-value"

// The default can't be read while an iPhone is locked, which is when auto sign-out runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

// The iOS keychain outlives an uninstall and this mark doesn't, so a new install starts signed out.
const markFor = (key: string): string => `secret-written.${key}`

/** Null means that there is none. A secret that can't be read just now throws. */
export async function readSecret(key: string): Promise<string | null> {
  if ((await keyValue.get(markFor(key))) === null) return null
  return SecureStore.getItemAsync(key, OPTIONS)
}

export async function writeSecret(key: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(key, value, OPTIONS)
  await keyValue.set(markFor(key), "yes")
}

export async function deleteSecret(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(key, OPTIONS)
  await keyValue.remove(markFor(key))
}
