import { createHmac, hash, randomBytes } from "node:crypto"

/** 192 random bits, safe in a URL, a header and a QR code. */
export function newSecret(prefix = ""): string {
  return prefix + randomBytes(24).toString("base64url")
}

export function sha256Hex(data: string | Uint8Array): string {
  return hash("sha256", data)
}

export type KeyedHash = (purpose: string, ...parts: string[]) => string

/** An address or a six-digit code could be guessed from a plain hash, but not without the key. */
export function keyedHasher(secret: string): KeyedHash {
  return (...parts) => createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex")
}
