import { createHmac } from "node:crypto"

export type KeyedHash = (purpose: string, ...parts: string[]) => string

/** An address or a six-digit code could be guessed from a plain hash, but not without the key. */
export function keyedHasher(secret: string): KeyedHash {
  return (...parts) => createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex")
}
