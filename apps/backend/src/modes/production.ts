import { APP_NAME } from "@cwc/domain"
import type * as z from "zod"
import type { Database } from "../db/database"
import { openPostgres } from "../db/postgres"
import { createSmtpMailer, type SmtpMailer } from "../mail/smtp-mailer"
import { refuseToStart } from "./lifecycle"
import type { serveSettings } from "./serve-settings"

type Settings = z.infer<typeof serveSettings>

/** These faults involve no worker's data, so their cause can be shown in full. */
export function causeOf(error: NodeJS.ErrnoException): string | undefined {
  const cause = error.cause instanceof Error ? error.cause : error
  return cause.message.trim() || error.code
}

export function stopBecause(fault: string): (error: Error) => never {
  return (error) => refuseToStart(`${fault}: ${causeOf(error)}`)
}

export function connectDatabase(settings: Settings): Promise<Database> {
  return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE).catch(
    stopBecause("DATABASE_URL didn't work"),
  )
}

export function connectMail({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): SmtpMailer {
  const sender = MAIL_FROM ?? { name: APP_NAME, address: `no-reply@${PUBLIC_URL.hostname}` }
  return createSmtpMailer(SMTP_URL, sender, PUBLIC_URL.hostname)
}
