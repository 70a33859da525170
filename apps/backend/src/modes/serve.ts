import { APP_NAME } from "@cwc/domain"
import pino from "pino"
import { holdsWebBuild } from "../http/web-app"
import { loggableError } from "../logging"
import { builtFolder } from "../paths"
import { offerPhoneApp } from "../phone-app/offer-phone-app"
import { phoneAppSettings } from "../phone-app/settings"
import { createServer } from "../server"
import { listenUntilStopped, settlePort } from "./lifecycle"
import { causeOf, connectDatabase, connectMail, stopBecause } from "./production"
import { serveSettings } from "./serve-settings"
import { readSettings } from "./settings"

const settings = readSettings(serveSettings.and(phoneAppSettings))
const webBuild = builtFolder("mobile")
if (settings.WEB_APP && !holdsWebBuild(webBuild))
  console.error("The web app is not offered, because it hasn't been built. Run npm run build.")
const { PUBLIC_URL, HOST } = settings
const mailer = connectMail(settings)

const app = await createServer({
  database: await connectDatabase(settings),
  mailer,
  publicUrl: PUBLIC_URL.origin,
  operatorKey: settings.OPERATOR_KEY,
  secret: settings.AUTH_SECRET,
  rateLimits: true,
  trustProxy: settings.TRUST_PROXY,
  extend: (server, mount) => offerPhoneApp(server, mount, { settings, webBuild }),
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
