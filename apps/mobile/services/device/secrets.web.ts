import type * as Phone from "./secrets"

// A browser has no keychain: the origin's own storage is the most private place it offers.
const stored = (key: string): string => `secret.${key}`

export const readSecret: typeof Phone.readSecret = async (key) => localStorage.getItem(stored(key))

export const writeSecret: typeof Phone.writeSecret = async (key, value) =>
  localStorage.setItem(stored(key), value)

export const deleteSecret: typeof Phone.deleteSecret = async (key) =>
  localStorage.removeItem(stored(key))
