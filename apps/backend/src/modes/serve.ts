import { APP_NAME } from "@cwc/domain"
import pino from "pino"
import { openPostgres } from "../db/postgres"
import { loggableError } from "../logging"
import { createSmtpMailer } from "../mail/smtp-mailer"
import { createServer } from "../server"
import { listenUntilStopped, settlePort } from "./lifecycle"
import { serveSettings } from "./serve-settings"
import { readSettings } from "./settings"

/** Until the server listens no worker's data is in play, so the cause can be shown in full. */
function stopBecause(fault: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const cause = error.cause instanceof Error ? error.cause : error
    console.error(`Can't start:\n  ${fault}: ${cause.message || error.code}`)
    process.exit(1)
  }
}

const settings = readSettings(serveSettings)
const { PUBLIC_URL, HOST } = settings
const sender = settings.MAIL_FROM ?? { name: APP_NAME, address: `no-reply@${PUBLIC_URL.hostname}` }

const app = await createServer({
  database: await openPostgres(settings.DATABASE_URL).catch(
    stopBecause("DATABASE_URL didn't work"),
  ),
  mailer: createSmtpMailer(settings.SMTP_URL, sender),
  publicUrl: PUBLIC_URL.origin,
  operatorKey: settings.OPERATOR_KEY,
  secret: settings.AUTH_SECRET,
  rateLimits: true,
  trustProxy: settings.TRUST_PROXY,
  logger: {
    level: "info",
    // Written off the main thread, and flushed on exit.
    stream: pino.destination({ sync: false }),
    // Fastify's own lines would otherwise carry a URL, a caller's address or an error's message.
    redact: { paths: ["req", "res", "err"], remove: true },
  },
})

const port = await settlePort(settings.PORT)
await listenUntilStopped(app, HOST, port).catch(stopBecause("HOST and PORT didn't work"))
process.on("uncaughtException", (error) => {
  app.log.fatal({ failure: loggableError(error) }, "server crashed")
  process.exit(1)
})
console.log(`${APP_NAME} ready at http://${HOST}:${port}`)
