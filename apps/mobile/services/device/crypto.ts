import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto"

export function newId(): string {
  return randomUUID()
}

/** Text is hashed as UTF-8. */
export async function sha256Hex(data: string | Uint8Array): Promise<string> {
  const bytes = typeof data === "string" ? new TextEncoder().encode(data) : new Uint8Array(data)
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("")
}
