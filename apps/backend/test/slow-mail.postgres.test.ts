import { setTimeout as sleep } from "node:timers/promises"
import { simpleParser } from "mailparser"
import { inject, test, vi } from "vitest"
import { beginSignIn, latestCode, openSignInPage, signIn } from "./support/sign-in"
import { startSmtpServer } from "./support/smtp"
import { spawnServer } from "./support/stand-in-process"
import { createDatabase, runSql } from "./support/temp-postgres"

const soon = (check) => vi.waitFor(check, 30_000)

/** A mail server that delivers each mail at once, and acknowledges it when `delay` has ended. */
async function deploy({ onTestFinished }, delay) {
  const delivered = []
  const smtp = await startSmtpServer({
    async onData(stream, { envelope, hostNameAppearsAs: greeting }, done) {
      const { subject, text } = await simpleParser(stream)
      delivered.unshift({ to: envelope.rcptTo[0].address, subject, text, greeting })
      await delay(subject.endsWith(" code") ? "code" : "invitation")
      done()
    },
  })
  onTestFinished(smtp.stop)
  const database = await createDatabase(inject("superuserUrl"))
  async function start() {
    const server = await spawnServer("serve", {
      DATABASE_URL: database.url,
      PUBLIC_URL: "https://checkin.example.com",
      SMTP_URL: smtp.url,
      AUTH_SECRET: "auth-secret-for-tests-only-0123456789",
    })
    onTestFinished(() => server.stop("SIGKILL"))
    return server
  }
  const server = await start()
  const mailTo = async (address) => delivered.filter(({ to }) => to === address)
  return {
    server: { ...server, mailTo },
    company: await server.addCompany(),
    delivered,
    database,
    start,
  }
}

function gate() {
  let open
  const opened = new Promise((resolve) => (open = resolve))
  return { open, opened }
}

test.concurrent("a code works although the mail server took 17 s to acknowledge it", async (t) => {
  const acknowledged = gate()
  const { server, company } = await deploy(
    t,
    (kind) => kind === "code" && sleep(17_000).then(acknowledged.open),
  )
  const { email } = await company.inviteWorker()
  const page = await openSignInPage((await beginSignIn(server, { email })).authorizationUrl)
  const sent = await page.sendCode()
  await acknowledged.opened

  t.expect((await page.checkCode(await latestCode(server, email))).status).toBe(200)
  t.expect(sent.status).toBe(200)
  t.expect(await server.mailTo(email)).toHaveLength(2)
})

test.concurrent("200 invitations over stalled mail are all answered, and a code goes first", async (t) => {
  const recovered = gate()
  const { server, company, delivered } = await deploy(
    t,
    (kind) => kind === "invitation" && recovered.opened,
  )
  const invited = []
  for (let count = 0; count < 200; count++) {
    company.inviteWorker().then(
      (worker) => invited.push(worker),
      () => {},
    )
  }
  await soon(() => t.expect(invited).toHaveLength(200))
  t.expect(invited.filter((worker) => worker.inviteMailed)).toEqual([])

  const last = invited.at(-1)
  t.expect((await (await signIn(server, last.email)).get("/me")).id).toBe(last.id)

  recovered.open()
  await soon(async () =>
    t.expect((await company.admin.get("/admin/mail?status=waiting")).items).toEqual([]),
  )
  const expected = [...invited, last].map(({ email }) => email)
  t.expect(delivered.map(({ to }) => to).sort()).toEqual(expected.sort())
})

test.concurrent("the mail server is greeted with the public host name", async (t) => {
  const { company, delivered } = await deploy(t, () => {})
  await company.inviteWorker()
  await soon(() => t.expect(delivered).toHaveLength(1))
  t.expect(delivered[0].greeting).toBe("checkin.example.com")
})

test("a server stops despite stalled mail, and the two that follow send what it left", async (t) => {
  let stalled = true
  const { server, company, delivered, database, start } = await deploy(
    t,
    () => stalled && gate().opened,
  )
  const invited = await Promise.all(Array.from({ length: 12 }, () => company.inviteWorker()))
  await server.stop()

  stalled = false
  delivered.length = 0
  // Spares the test the 30 s for which the mail in hand stays claimed.
  await runSql(database.superuserUrl, "update mail_outbox set due_at = now()")
  await Promise.all([start(), start()])
  const unsent = "select from mail_outbox where status <> 'sent'"
  await soon(async () => t.expect(await runSql(database.superuserUrl, unsent)).toEqual([]))
  t.expect(delivered.map(({ to }) => to).sort()).toEqual(invited.map(({ email }) => email).sort())
})
