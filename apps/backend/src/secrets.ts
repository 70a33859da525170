import { hash, randomBytes } from "node:crypto"

/** 192 random bits, safe in a URL, a header and a QR code. */
export function newSecret(prefix = ""): string {
  return prefix + randomBytes(24).toString("base64url")
}

export function sha256Hex(data: string | Uint8Array): string {
  return hash("sha256", data)
}
