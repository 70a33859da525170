import type { Mail, Mailer } from "./mailer"

const KEPT_MAILS = 1000

export interface MemoryMailer extends Mailer {
  /** Newest first. */
  readonly sent: readonly (Mail & { id: number; sentAt: string })[]
}

/** Keeps mail instead of sending it, for the demo and the stand-in. */
export function createMemoryMailer(): MemoryMailer {
  const sent: MemoryMailer["sent"][number][] = []
  return {
    sent,
    async send(mail) {
      sent.unshift({ ...mail, id: (sent[0]?.id ?? 0) + 1, sentAt: new Date().toISOString() })
      sent.splice(KEPT_MAILS)
    },
  }
}
