import { afterAll, expect, test } from "vitest"
import { apiClient } from "../support/api"
import { gateEntry, linkTo } from "../support/roll-call"
import { addStaff } from "../support/staff"
import { startTestServer } from "../support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const olive = await addStaff(server, company, { fullName: "Olive Owner" })

const newestLine = async (worker: any) => (await worker.api.get("/me/access-log")).items[0]

test("a key named after someone else still leads to who issued it, through further keys too", async () => {
  const worker = await company.addWorker()
  const keyFrom = async (api: any, role: string) =>
    apiClient(server.url, (await api.post("/admin/keys", { name: "Pat Payroll", role })).key)
  await (await keyFrom(await keyFrom(olive.api, "owner"), "payroll")).get("/admin/workers")
  expect(await newestLine(worker)).toMatchObject({
    actorName: "Pat Payroll",
    issuedBy: "Olive Owner",
  })
})

test("so does a link that a site manager labels with someone else's name", async () => {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  const access = { fullName: "Manny Manager", role: "site_manager", siteIds: [site.id] }
  const manager = await addStaff(server, company, access)
  const { api } = await linkTo(manager.api, site, { label: "Olive Owner", canSignIn: true })
  await api.post("/roll-call/arrivals", gateEntry({ workerId: worker.id }))
  expect(await newestLine(worker)).toMatchObject({ role: "warden", issuedBy: "Manny Manager" })
})

test("someone who changes their name is the same person in the owner's log", async () => {
  const worker = await company.addWorker()
  const other = await addStaff(server, company, { fullName: "Oscar Other" })
  await other.api.patch(`/admin/staff/${other.id}`, { fullName: "Olive Owner" })
  await other.api.get(`/admin/workers/${worker.id}`)
  const [line] = (await olive.api.get(`/admin/access-log?workerId=${worker.id}`)).items
  expect(line).toMatchObject({ actorId: other.id, issuedBy: null })
})

test("a worker's invitation can't be redirected to someone on the staff", async () => {
  const { id, email } = await company.inviteWorker()
  const { status } = await olive.api.send("PATCH", `/admin/workers/${id}`, { email: olive.email })
  expect(status).toBe(422)
  expect((await olive.api.get(`/admin/workers/${id}`)).email).toBe(email)
})
