import { randomUUID } from "node:crypto"
import { inviteTokenIn } from "@cwc/domain"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { mailOutbox } from "../src/db/schema/jobs"
import { form } from "./support/api"
import { beginSignIn, completeSignIn, latestCode, signIn } from "./support/sign-in"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company

const tryInviting = (email: string) =>
  admin.send("POST", "/admin/workers", { fullName: "Ann Test", trade: "Joiner", email })

test.each([
  "A <a@example.com>; B <b@example.com>",
  "a@example.com, B <b@example.com>",
  "a@example.com\nb@example.com",
  "Ann Test; Bo Test <b@example.com>",
])("several addresses in one invitation are refused: %j", async (email) => {
  const { status, body } = await tryInviting(email)
  expect([status, body.error?.message]).toEqual([
    422,
    "That is more than one e-mail address. Enter one address at a time.",
  ])
})

test("an address that a mail program repeated as its name is one address", async () => {
  expect((await tryInviting("'One@example.com' <one@example.com>;")).body.email).toBe(
    "one@example.com",
  )
})

test("inviting a leaver again gives their id and says to reactivate them", async () => {
  const leaver = await company.inviteWorker()
  await admin.post(`/admin/workers/${leaver.id}/deactivate`)
  const { status, body } = await tryInviting(leaver.email)
  expect([status, body.error.message]).toEqual([
    409,
    expect.stringContaining(`${leaver.id}. Reactivate`),
  ])
  expect(body.error.existingId).toBe(leaver.id)
})

test("correcting an address ends the old link and code, and invites the new address", async () => {
  const worker = await company.inviteWorker()
  const email = `${randomUUID()}@example.com`
  const stranger = await beginSignIn(server, { email: worker.email })
  const withOldCode = completeSignIn(stranger.authorizationUrl, async () => {
    const code = await latestCode(server, worker.email)
    await admin.patch(`/admin/workers/${worker.id}`, { email })
    return code
  })
  await expect(withOldCode).rejects.toThrow(/invitation/)
  const oldLink = { inviteToken: inviteTokenIn(worker.inviteUrl) }
  expect((await server.anonymous.send("POST", "/auth/invite/resolve", oldLink)).status).toBe(404)

  expect(await server.mailTo(email)).toMatchObject([
    { subject: expect.stringContaining("invited") },
  ])
  expect((await (await signIn(server, email)).get("/me")).id).toBe(worker.id)
})

test("an address stays fixed after its worker's phones have all been signed out", async () => {
  const path = `/admin/workers/${(await company.addWorker()).id}`
  await admin.post(`${path}/deactivate`)
  await admin.post(`${path}/reactivate`)
  expect((await admin.send("PATCH", path, { email: "boss@example.com" })).status).toBe(422)
})

test("an address can't be corrected to a colleague's", async () => {
  const [one, other] = [await company.inviteWorker(), await company.inviteWorker()]
  expect(
    (await admin.send("PATCH", `/admin/workers/${one.id}`, { email: other.email })).status,
  ).toBe(409)
})

test("an imported crew is invited once, and each worker shows how far they have got", async () => {
  const office = (await server.addCompany()).admin
  const states = ["not_invited", "mail_waiting", "mail_failed", "invited", "signed_in"]
  const file = Buffer.from(
    `Name,Email\n${states.map((state) => `${state},${state}@example.com`).join("\n")}`,
  )
  const { rows } = await office.post("/admin/workers/import", form({ dryRun: "false" }, file))
  const workerIds = rows.slice(1).map((row: any) => row.workerId)
  const inviteAll = () => office.post("/admin/workers/invitations", { workerIds })

  const twice = await Promise.all([inviteAll(), inviteAll()])
  expect(twice.map(({ invited }) => invited).sort()).toEqual([0, 4])
  const [mail, ...repeats] = await server.mailTo("invited@example.com")
  expect(repeats).toEqual([])
  await server.anonymous.post("/auth/invite/resolve", {
    inviteToken: inviteTokenIn(/http\S+/.exec(mail.text)![0]),
  })
  await signIn(server, "signed_in@example.com")
  for (const [index, status] of (["waiting", "failed"] as const).entries()) {
    await server.database.system
      .update(mailOutbox)
      .set({ status, dueAt: "2999-01-01T00:00:00Z" })
      .where(eq(mailOutbox.workerId, workerIds[index]))
  }

  for (const state of states) {
    const { items } = await office.get(`/admin/workers?invitationState=${state}`)
    expect(items).toMatchObject([{ fullName: state, invitationState: state }])
  }
  expect(await office.get("/admin/workers/counts?signedIn=false")).toEqual({
    total: 4,
    byInvitationState: {
      not_invited: 1,
      mail_waiting: 1,
      mail_failed: 1,
      invited: 1,
      signed_in: 0,
    },
  })
  expect(await inviteAll()).toEqual({ invited: 1, skipped: 3 })
  expect((await admin.send("POST", "/admin/workers/invitations", { workerIds })).status).toBe(404)
})
