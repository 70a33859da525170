import * as z from "zod"
import type { MailCause } from "../db/mail-states"

export interface MailFailure {
  cause: MailCause
  /** Trying again would not help. A fault in our own settings isn't final: it can be put right. */
  final: boolean
}

const smtpErrorSchema = z
  .object({ code: z.string(), message: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({})

export function failureOf(error: unknown): MailFailure {
  const { code, message = "", command, responseCode } = smtpErrorSchema.parse(error)
  const tlsFailed = code === "ETLS" || (code === "ESOCKET" && /certificate|SSL/.test(message))
  if (tlsFailed) return { cause: "insecure", final: false }
  if (!responseCode) return { cause: "unreachable", final: false }
  if (responseCode < 500) return { cause: "deferred", final: false }
  if (code === "EAUTH" || responseCode === 530) return { cause: "login_refused", final: false }
  if (command === "RCPT TO") return { cause: "address_refused", final: true }
  if (command === "DATA") return { cause: "message_refused", final: true }
  return { cause: "sender_refused", final: false }
}
