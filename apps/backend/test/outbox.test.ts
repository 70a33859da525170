import { eq, sql } from "drizzle-orm"
import { afterAll, afterEach, expect, inject, test, vi } from "vitest"
import { openEmbedded } from "../src/db/embedded"
import { openPostgres } from "../src/db/postgres"
import { mailOutbox, sweepSchedule } from "../src/db/schema/jobs"
import { createJobRunner } from "../src/jobs/runner"
import { scheduleSweeps } from "../src/jobs/sweeps"
import { startOutbox } from "../src/mail/outbox"
import { oldMailSweep } from "../src/mail/records"
import { createSmtpMailer } from "../src/mail/smtp-mailer"
import { createServer } from "../src/server"
import { apiClient, OPERATOR_KEY, serverAt } from "./support/api"
import { beginSignIn, latestCode, openSignInPage } from "./support/sign-in"
import { startSmtpServer } from "./support/smtp"
import { createDatabase } from "./support/temp-postgres"

let responseCode
afterEach(() => void (responseCode = undefined))
const smtp = await startSmtpServer({
  onRcptTo: ({ address }, _session, done) =>
    done(responseCode && Object.assign(new Error(`Not ${address}`), { responseCode })),
})

const cluster = inject("superuserUrl")
const database = await (cluster
  ? openPostgres((await createDatabase(cluster)).url)
  : openEmbedded())
const { system } = database
const secret = "auth-secret-for-tests-only-0123456789"
const mailer = createSmtpMailer(
  new URL(smtp.url),
  { name: "", address: "site@example.com" },
  "example.com",
)
const app = await createServer({
  database,
  mailer,
  secret,
  publicUrl: "https://checkin.example.com",
  operatorKey: OPERATOR_KEY,
  rateLimits: false,
  logger: false,
})
const server = serverAt(await app.listen({ host: "127.0.0.1", port: 0 }))
const company = await server.addCompany()

// A second server's jobs, which the tests can drive directly.
const jobs = createJobRunner(app.log)
const outbox = startOutbox({ jobs, system, mailer, secret, log: app.log })
const transact = (work) => database.transact({ role: "system" }, work)
afterAll(async () => {
  await jobs.close()
  await Promise.all([app.close(), smtp.stop()])
})

const mailOf = async (worker) =>
  (await company.admin.get(`/admin/mail?workerId=${worker.id}`)).items
const storedText = async () => JSON.stringify(await system.select().from(mailOutbox))
const notice = (to, kind = "notice") => ({
  kind,
  companyId: company.id,
  to,
  subject: "News",
  text: "Hello",
})

async function retryNow(worker, changes = {}) {
  const theirs = eq(mailOutbox.workerId, worker.id)
  await system
    .update(mailOutbox)
    .set({ dueAt: sql`'epoch'`, ...changes })
    .where(theirs)
  await outbox.drain()
  await vi.waitFor(
    async () => expect((await mailOf(worker)).map(({ status }) => status)).not.toContain("waiting"),
    10_000,
  )
}

test("deferred mail waits encrypted, is retried, and then keeps neither address nor text", async () => {
  responseCode = 451
  const worker = await company.inviteWorker()
  expect(worker.inviteMailed).toBe(false)
  expect(await mailOf(worker)).toMatchObject([
    { status: "waiting", to: worker.email, cause: "The mail server asked us to try again later." },
  ])
  expect(await storedText()).not.toContain(worker.inviteUrl.split("/").at(-1))

  responseCode = undefined
  await retryNow(worker)
  expect(await smtp.mailTo(worker.email)).toMatchObject([
    { text: expect.stringContaining(worker.inviteUrl) },
  ])
  expect(
    await system.select().from(mailOutbox).where(eq(mailOutbox.workerId, worker.id)),
  ).toMatchObject([{ status: "sent", recipient: null, sealedMail: null, cause: null }])
})

test("a refused address fails at once, which only the owner and the worker's manager can see", async () => {
  responseCode = 550
  const [worker, other] = [await company.inviteWorker(), await company.inviteWorker()]
  const site = await company.addSite([worker])
  const keyFor = async (role) =>
    apiClient(
      server.url,
      (await company.admin.post("/admin/keys", { name: "Office", ...role })).key,
    )
  const failedFor = async (api) => (await api.get("/admin/mail?status=failed")).items
  const cause = "The mail server refused this address. Check its spelling."

  expect(await failedFor(company.admin)).toMatchObject([
    { to: other.email, cause },
    { to: worker.email, cause },
  ])
  const manager = { role: "site_manager", siteIds: [site.id] }
  expect(await failedFor(await keyFor(manager))).toMatchObject([
    { workerId: worker.id, to: null, cause },
  ])
  expect(await failedFor((await server.addCompany()).admin)).toEqual([])
  await expect(failedFor(await keyFor({ role: "payroll" }))).rejects.toThrow("403")
  await expect(
    database.transact({ ...manager, companyId: company.id }, (db) =>
      db.select({ to: mailOutbox.recipient }).from(mailOutbox),
    ),
  ).rejects.toMatchObject({ cause: { code: "42501" } })
})

test.each([
  ["has run out of time", { expiresAt: sql`'epoch'` }, /try again later/],
  ["can no longer be decrypted", { sealedMail: "under another secret" }, /secret was changed/],
])("mail that %s fails with its cause", async (_, changes, cause) => {
  responseCode = 451
  const worker = await company.inviteWorker()
  responseCode = undefined
  await retryNow(worker, changes)
  expect(await mailOf(worker)).toMatchObject([
    { status: "failed", cause: expect.stringMatching(cause) },
  ])
  expect(await smtp.mailTo(worker.email)).toEqual([])
})

test("an invitation whose link has been replaced is never sent", async () => {
  responseCode = 451
  const worker = await company.inviteWorker()
  responseCode = undefined
  const { inviteUrl } = await company.admin.post(`/admin/workers/${worker.id}/resend-invitation`)
  await retryNow(worker)
  expect(await smtp.mailTo(worker.email)).toMatchObject([
    { text: expect.stringContaining(inviteUrl) },
  ])
})

test("a code that arrives on a retry has its whole 15 minutes", async () => {
  const worker = await company.inviteWorker()
  const page = await openSignInPage(
    (await beginSignIn(server, { email: worker.email })).authorizationUrl,
  )
  responseCode = 451
  expect((await page.sendCode()).body.error.code).toBe("mail_failed")
  responseCode = undefined
  await retryNow(worker, { queuedAt: sql`now() - interval '20 minutes'` })
  expect((await page.checkCode(await latestCode(smtp, worker.email))).status).toBe(200)
  expect(await mailOf(worker)).toMatchObject([{ kind: "invitation" }])
})

test("mail queued in a transaction that fails is never sent", async () => {
  const failing = transact(async (db) => {
    await outbox.queue(db, notice("rolled.back@example.com"))
    throw new Error("Undone")
  })
  await expect(failing).rejects.toThrow("Undone")
  await outbox.drain()
  expect(await smtp.mailTo("rolled.back@example.com")).toEqual([])
})

test("erasure takes a worker's waiting mail, and an erasure notice names nobody while it waits", async () => {
  responseCode = 451
  const worker = await company.inviteWorker()
  await company.admin.post(`/admin/workers/${worker.id}/deactivate`)
  await company.admin.post(`/admin/workers/${worker.id}/erase`)
  const id = await transact((db) => outbox.queue(db, notice(worker.email, "erasure_notice")))
  expect(await outbox.firstTry(id)).toBe("failed")
  expect(await storedText()).not.toMatch(new RegExp(`${worker.id}|${worker.email}`))

  responseCode = undefined
  await system
    .update(mailOutbox)
    .set({ dueAt: sql`'epoch'` })
    .where(eq(mailOutbox.id, id))
  await outbox.drain()
  await vi.waitFor(async () =>
    expect((await smtp.mailTo(worker.email)).map(({ subject }) => subject)).toContain("News"),
  )
})

test("after 30 days only invitations are remembered", async () => {
  const worker = await company.inviteWorker()
  await transact((db) => outbox.queue(db, { ...notice(worker.email), workerId: worker.id }))
  await system.update(mailOutbox).set({ queuedAt: sql`now() - interval '31 days'` })
  await oldMailSweep.run(transact)
  expect(await mailOf(worker)).toMatchObject([{ kind: "invitation" }])
})

test("one of several servers runs a sweep, and one that fails comes due again sooner", async () => {
  const runs = []
  const sweeps = ["sound", "failing"].map((name) => ({
    name,
    everyMs: 24 * 3_600_000,
    async run() {
      runs.push(name)
      if (name === "failing") throw new Error("Cut short")
    },
  }))
  const queues = []
  const watched = { addQueue: (definition) => queues.push(jobs.addQueue(definition)) }
  await Promise.all([1, 2, 3].map(() => scheduleSweeps(sweeps, { jobs: watched, database })))
  await Promise.all(queues.map((queue) => queue.drain()))
  expect(runs.sort()).toEqual(["failing", "sound"])

  const minutesLeft = (await system.select().from(sweepSchedule)).map(({ name, dueAt }) => [
    name,
    Math.round((Date.parse(dueAt) - Date.now()) / 60_000),
  ])
  expect(Object.fromEntries(minutesLeft)).toMatchObject({ sound: 1440, failing: 10 })
})
