import { hkdfSync } from "node:crypto"
import { EncryptJWT, jwtDecrypt } from "jose"

export interface Sealer<Value> {
  seal(value: Value): Promise<string>
  /** Gives nothing unless the text was sealed with this secret, for this purpose. */
  open(sealed: string): Promise<Value | undefined>
}

/** Encrypts what must be read back later, but must not be readable in a backup or a URL. */
export function createSealer<Value>(secret: string, purpose: string): Sealer<Value> {
  const key = new Uint8Array(hkdfSync("sha256", secret, "", purpose, 32))
  return {
    seal: (value) =>
      new EncryptJWT({ value }).setProtectedHeader({ alg: "dir", enc: "A256GCM" }).encrypt(key),
    open: (sealed) =>
      jwtDecrypt<{ value: Value }>(sealed, key, { keyManagementAlgorithms: ["dir"] }).then(
        ({ payload }) => payload.value,
        () => undefined,
      ),
  }
}
