import { execFile, execFileSync } from "node:child_process"
import { createHash, X509Certificate } from "node:crypto"
import { once } from "node:events"
import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { request } from "node:http"
import { createServer } from "node:https"
import type { AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { apiClient, OPERATOR_KEY } from "../../apps/backend/test/support/api"
import { signIn } from "../../apps/backend/test/support/sign-in"
import { startSmtpServer } from "../../apps/backend/test/support/smtp"
import { spawnServer } from "../../apps/backend/test/support/stand-in-process"
import { createDatabase, startTempPostgres } from "../../apps/backend/test/support/temp-postgres"
import { openPhone } from "./app"
import { installRelease } from "./install"

type Settings = Record<string, string>

function makeCertificate(folder: string) {
  const command =
    "req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
  execFileSync("openssl", command.split(" "), { cwd: folder, stdio: "pipe" })
  return {
    key: readFileSync(join(folder, "key.pem")),
    cert: readFileSync(join(folder, "cert.pem")),
  }
}

/** The installed `serve` as a firm runs it, all on loopback: PostgreSQL, a mail server and a TLS proxy in front. */
export async function deploy() {
  const folder = mkdtempSync(join(tmpdir(), "cwc-deployment-"))
  const command = await installRelease(folder)
  const startServe = (settings: Settings) => spawnServer("serve", settings, command)
  const postgres = await startTempPostgres()
  const smtp = await startSmtpServer()
  const tls = makeCertificate(folder)
  const publicKey = new X509Certificate(tls.cert).publicKey.export({ type: "spki", format: "der" })
  const trusted = createHash("sha256").update(publicKey).digest("base64")

  let isReachable = true
  const proxy = createServer(tls, (asked, answer) => {
    if (!isReachable) return answer.destroy()
    const headers = { ...asked.headers, "x-forwarded-for": "198.51.100.7" }
    const passed = request(serve.url, { method: asked.method, path: asked.url, headers }, (reply) =>
      reply.pipe(answer.writeHead(reply.statusCode!, reply.headers)),
    )
    asked.pipe(passed.on("error", () => answer.destroy()))
  })
  await once(proxy.listen(0, "127.0.0.1"), "listening")
  const url = `https://127.0.0.1:${(proxy.address() as AddressInfo).port}`

  const required = {
    DATABASE_URL: (await createDatabase(postgres.superuserUrl)).url,
    PUBLIC_URL: url,
    SMTP_URL: smtp.url,
    MAIL_FROM: "checkin@example.com",
    AUTH_SECRET: "auth-secret-for-tests-only-0123456789",
  }
  let serve = await startServe(required)

  return {
    url,
    mailTo: smtp.mailTo,
    addCompany: () => serve.addCompany(),
    api: (bearer?: string) => apiClient(serve.url, bearer),
    signIn: (email: string) => signIn({ url: serve.url, mailTo: smtp.mailTo }, email),
    run: (...args: string[]) =>
      promisify(execFile)(command, args, { env: { ...process.env, ...required, OPERATOR_KEY } }),
    /** Playwright's offline mode doesn't reach a service worker's own requests. This does. */
    setReachable: (reachable: boolean) => void (isReachable = reachable),
    /** Opening the same name again is the same phone, with its browser restarted. */
    openPhone: (name: string, contextOptions = {}) =>
      openPhone(url, contextOptions, {
        profile: join(folder, name),
        args: [`--ignore-certificate-errors-spki-list=${trusted}`],
      }),
    async restartWith(settings: Settings) {
      await serve.stop()
      serve = await startServe({ ...required, PORT: new URL(serve.url).port, ...settings })
    },
    async stop() {
      proxy.close().closeAllConnections()
      await serve.stop()
      await smtp.stop()
      postgres.stop()
      rmSync(folder, { recursive: true })
    },
  }
}
