import { APP_NAME } from "@cwc/domain"
import pino from "pino"
import { openPostgres } from "../db/postgres"
import { loggableError } from "../logging"
import { createSmtpMailer } from "../mail/smtp-mailer"
import { createServer } from "../server"
import { listenUntilStopped, refuseToStart, settlePort } from "./lifecycle"
import { serveSettings } from "./serve-settings"
import { readSettings } from "./settings"

/** These faults involve no worker's data, so their cause can be shown in full. */
function causeOf(error: NodeJS.ErrnoException): string | undefined {
  const cause = error.cause instanceof Error ? error.cause : error
  return cause.message.trim() || error.code
}

function stopBecause(fault: string): (error: Error) => never {
  return (error) => refuseToStart(`${fault}: ${causeOf(error)}`)
}

const settings = readSettings(serveSettings)
const { PUBLIC_URL, HOST } = settings
const sender = settings.MAIL_FROM ?? { name: APP_NAME, address: `no-reply@${PUBLIC_URL.hostname}` }
const mailer = createSmtpMailer(settings.SMTP_URL, sender, PUBLIC_URL.hostname)

const app = await createServer({
  database: await openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE).catch(
    stopBecause("DATABASE_URL didn't work"),
  ),
  mailer,
  publicUrl: PUBLIC_URL.origin,
  operatorKey: settings.OPERATOR_KEY,
  secret: settings.AUTH_SECRET,
  rateLimits: true,
  trustProxy: settings.TRUST_PROXY,
  logger: {
    level: "info",
    // Written in batches off the main thread, and flushed on exit.
    stream: pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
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

// Only a warning: check-ins and the roll call must carry on while mail is down.
await mailer.verify().catch((error: Error) => {
  console.error(`Nobody can sign in until mail works. SMTP_URL didn't work: ${causeOf(error)}`)
})
