import { expect, onTestFinished, test } from "vitest"
import { createSmtpMailer } from "../src/mail/smtp-mailer"
import { startSmtpServer } from "./support/smtp"

// Both use smtp-server's own self-signed certificate, and take a login only over TLS.
const WITH_TLS = [
  ["STARTTLS", { disabledCommands: [], allowInsecureAuth: false }],
  ["smtps", { secure: true, allowInsecureAuth: false }],
] as const

// This address reaches the same test server, but is not a loopback name.
const ELSEWHERE = "0.0.0.0"

async function sendThrough(hostname: string, options = {}, tlsBroken = false) {
  const smtp = await startSmtpServer(options)
  onTestFinished(smtp.stop)
  smtp.state.tlsBroken = tlsBroken
  const url = Object.assign(new URL(smtp.url), { hostname, search: "requireTLS=false" })
  const failure = await createSmtpMailer(
    url,
    { name: "", address: "site@example.com" },
    "example.com",
  )
    .send({ to: "sam@example.com", subject: "", text: "" })
    .catch((error) => error)
  return { failure, ...smtp.state, mails: smtp.received.length }
}

test.each(WITH_TLS)("a relay on this machine may be self-signed: %s", async (_, options) => {
  expect(await sendThrough("127.0.0.1", options)).toMatchObject({ failure: undefined, mails: 1 })
})

test.each(WITH_TLS)("another host needs a valid certificate: %s", async (_, options) => {
  const failure = { message: expect.stringContaining("certificate") }
  expect(await sendThrough(ELSEWHERE, options)).toMatchObject({ failure, logins: 0, mails: 0 })
})

test("another host gets neither login nor mail without TLS", async () => {
  expect(await sendThrough(ELSEWHERE)).toMatchObject({
    failure: { code: "ETLS" },
    connections: 1,
    logins: 0,
    mails: 0,
  })
})

test("a relay whose TLS is broken is still used on this machine, and never elsewhere", async () => {
  const offersTls = { disabledCommands: [], authOptional: true }
  expect(await sendThrough("127.0.0.1", offersTls, true)).toMatchObject({ mails: 1 })
  expect(await sendThrough(ELSEWHERE, offersTls, true)).toMatchObject({ logins: 0, mails: 0 })
})
