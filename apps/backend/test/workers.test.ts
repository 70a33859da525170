import { randomUUID } from "node:crypto"
import { DEVICE_TIME_HEADER, HOUR_MS, MINUTE_MS } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { apiClient } from "./support/api"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company

test("an admin pages through their workers and edits one", async () => {
  const employer = await server.addCompany()
  const invited = [await employer.inviteWorker(), await employer.inviteWorker()]
  const first = await employer.admin.get("/admin/workers?limit=1")
  const second = await employer.admin.get(`/admin/workers?limit=1&cursor=${first.nextCursor}`)
  expect([first.items[0].id, second.items[0].id].sort()).toEqual(invited.map(({ id }) => id).sort())
  expect(second.nextCursor).toBeNull()

  const path = `/admin/workers/${invited[0].id}`
  await employer.admin.patch(path, { trade: " Site  manager ", requiredCertTypes: ["SMSTS"] })
  expect(await employer.admin.get(path)).toMatchObject({
    fullName: "Sam Sample",
    trade: "Site manager",
    complianceStatus: "noncompliant",
  })
})

test("an admin can send a worker's address back, but not change it once they have signed in", async () => {
  const worker = await company.addWorker()
  const path = `/admin/workers/${worker.id}`
  await admin.patch(path, { email: worker.email.toUpperCase() })
  const answer = await admin.send("PATCH", path, { email: "admin@example.com", trade: "Roofer" })
  expect([answer.status, answer.body.error.message]).toEqual([
    422,
    "A worker's address can't be changed once they have signed in. Invite the new one.",
  ])
  expect(await admin.get(path)).toMatchObject({ email: worker.email, trade: "Joiner" })
})

test("a re-sent invitation mails a new link, unless the worker is deactivated", async () => {
  const worker = await company.inviteWorker()
  const path = `/admin/workers/${worker.id}`
  const { inviteUrl } = await admin.post(`${path}/resend-invitation`)
  expect(inviteUrl).not.toBe(worker.inviteUrl)
  expect((await server.mailTo(worker.email))[0].text).toContain(inviteUrl)

  await admin.post(`${path}/deactivate`)
  expect((await admin.send("POST", `${path}/resend-invitation`)).status).toBe(409)
  expect(await server.mailTo(worker.email)).toHaveLength(2)
})

test("deactivation ends access at once, and reactivation does not revive old tokens", async () => {
  const worker = await company.addWorker()
  expect((await admin.post(`/admin/workers/${worker.id}/deactivate`)).active).toBe(false)
  expect((await worker.api.send("GET", "/me")).status).toBe(401)

  expect((await admin.post(`/admin/workers/${worker.id}/reactivate`)).active).toBe(true)
  expect((await worker.api.send("GET", "/me")).status).toBe(401)
  const { token } = await server.anonymous.post("/stand-in/tokens", { workerId: worker.id })
  expect((await apiClient(server.url, token).get("/me")).id).toBe(worker.id)
})

test("a deletion request is listed until cancelled, and a late repeat does not ask again", async () => {
  const worker = await company.addWorker()
  const pending = async () =>
    (await admin.get("/admin/workers?deletionRequested=true")).items.map(({ id }: any) => id)
  const request = {
    clientId: randomUUID(),
    requestedAt: new Date(Date.now() - HOUR_MS).toISOString(),
  }

  const answers = await Promise.all([1, 2, 3].map(() => worker.api.post("/me/deletion", request)))
  for (const me of answers) expect(me.deletionRequestedAt).toBe(request.requestedAt)
  expect(await pending()).toEqual([worker.id])

  await admin.post(`/admin/workers/${worker.id}/cancel-deletion`)
  expect((await worker.api.post("/me/deletion", request)).deletionRequestedAt).toBeNull()
  expect(await pending()).toEqual([])

  await worker.api.post("/me/deletion", { clientId: randomUUID() })
  expect(await pending()).toEqual([worker.id])
})

test.each([-2, 2])("a deletion request is timed truly from a clock %d hours out", async (hours) => {
  const { api } = await company.addWorker()
  const phoneTime = new Date(Date.now() + hours * HOUR_MS).toISOString()
  const request = { clientId: randomUUID(), requestedAt: phoneTime }
  const me = await api.post("/me/deletion", request, { [DEVICE_TIME_HEADER]: phoneTime })
  expect(Math.abs(Date.parse(me.deletionRequestedAt) - Date.now())).toBeLessThan(5 * MINUTE_MS)
})
