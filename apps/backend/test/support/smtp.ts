import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { simpleParser } from "mailparser"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"

export const SMTP_LOGIN = { username: "site@example.com", password: "p@ss:word/1" }

/** A real mail server on loopback, by default with no TLS, that wants a login and keeps what it is sent. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const received: { to: string; from: string; subject: string; text: string }[] = []
  const state = { refusing: false, connections: 0, logins: 0, tlsBroken: false }
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onConnect(_session, accept) {
      state.connections++
      // What Postfix says when its certificate can't be loaded.
      for (const connection of state.tlsBroken ? smtp.connections : []) {
        connection.handler_STARTTLS = (_command: unknown, next: () => void) => {
          connection.send(454, "TLS not available due to local problem")
          next()
        }
      }
      accept()
    },
    onAuth({ username, password }, _session, done) {
      state.logins++
      const known = username === SMTP_LOGIN.username && password === SMTP_LOGIN.password
      done(known ? null : new Error("Wrong login"), { user: username })
    },
    onRcptTo({ address }, _session, done) {
      done(state.refusing ? new Error(`No mailbox for ${address}`) : undefined)
    },
    async onData(stream, session, done) {
      const { from, subject = "", text = "" } = await simpleParser(stream)
      received.unshift({ to: session.envelope.rcptTo[0]!.address, from: from!.text, subject, text })
      done()
    },
    ...options,
  })
  // A server that is stopped drops its pooled connections.
  smtp.on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  const login = [SMTP_LOGIN.username, SMTP_LOGIN.password].map(encodeURIComponent).join(":")
  return {
    url: `${options.secure ? "smtps" : "smtp"}://${login}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    state,
    received,
    mailTo: async (address: string) => received.filter(({ to }) => to === address),
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  }
}
