import { isIPv4 } from "node:net"
import { createTransport } from "nodemailer"
import { MAIL_CONNECTIONS, type Mailer } from "./mailer"

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|::1)$/
const SUBMISSION_PORT = 587
const TLS_PORT = 465

export interface Sender {
  name: string
  address: string
}

export interface SmtpMailer extends Mailer {
  /** Connects and logs in, sending nothing. */
  verify(): Promise<unknown>
}

/** Some relays refuse a greeting from a private name. SMTP wants a bare address in brackets. */
function greetingName(publicHost: string): string {
  return isIPv4(publicHost) ? `[${publicHost}]` : publicHost.replace("[", "[IPv6:")
}

/** Reads the URL itself, since nodemailer's own reading would let a query string turn TLS off. */
export function createSmtpMailer(smtpUrl: URL, from: Sender, publicHost: string): SmtpMailer {
  const host = smtpUrl.hostname.replace(/^\[|\]$/g, "")
  const secure = smtpUrl.protocol === "smtps:"
  const staysOnMachine = LOOPBACK_HOST.test(host)
  const transport = createTransport({
    host,
    name: greetingName(publicHost),
    port: Number(smtpUrl.port) || (secure ? TLS_PORT : SUBMISSION_PORT),
    secure,
    requireTLS: !staysOnMachine,
    opportunisticTLS: staysOnMachine,
    // A local relay's certificate is usually self-signed.
    tls: { rejectUnauthorized: !staysOnMachine },
    auth: smtpUrl.username
      ? { user: decodeURIComponent(smtpUrl.username), pass: decodeURIComponent(smtpUrl.password) }
      : undefined,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    maxRequeues: 1,
    dnsTimeout: 5000,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    // Giving up on a server that is only slow to acknowledge would deliver the mail twice.
    socketTimeout: 120_000,
  })
  return {
    verify: () => transport.verify(),
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text })
    },
  }
}
