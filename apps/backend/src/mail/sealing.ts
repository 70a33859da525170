import { hkdfSync } from "node:crypto"
import { EncryptJWT, jwtDecrypt } from "jose"
import type { Mail } from "./mailer"

export interface MailSealer {
  seal(mail: Mail): Promise<string>
  /** Gives nothing if it was sealed under another secret. */
  open(sealed: string): Promise<Mail | undefined>
}

/** Waiting mail holds codes and invite links, which a backup must not give away. */
export function mailSealer(secret: string): MailSealer {
  const key = new Uint8Array(hkdfSync("sha256", secret, "", "mail outbox", 32))
  return {
    seal: ({ to, subject, text }) =>
      new EncryptJWT({ to, subject, text })
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(key),
    open: (sealed) =>
      jwtDecrypt<Mail>(sealed, key).then(
        ({ payload }) => payload,
        () => undefined,
      ),
  }
}
