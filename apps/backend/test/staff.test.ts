import { randomUUID } from "node:crypto"
import { eq } from "drizzle-orm"
import { afterAll, beforeAll, expect, test } from "vitest"
import { staffTokens } from "../src/db/schema/staff"
import { apiClient, OPERATOR_KEY } from "./support/api"
import { addStaff, askForStaffCode, signInStaff } from "./support/staff"
import { startTestServer } from "./support/test-server"

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const newAddress = () => `${randomUUID()}@example.com`
const statusOf = async (api, method, path, body?) => (await api.send(method, path, body)).status

test("a company's first owner is mailed the office's address, and signs in with a code", async () => {
  const owner = { fullName: "Olive Example", email: newAddress() }
  const company = await apiClient(server.url, OPERATOR_KEY).post("/operator/companies", {
    name: "Example Builders Ltd",
    owner,
  })

  const [invitation] = await server.mailTo(owner.email)
  expect(invitation.text).toContain(`${server.url}/office#email=`)
  const [{ token }] = await signInStaff(server, owner.email)
  expect(await apiClient(server.url, token).get("/admin/me")).toMatchObject({
    name: "Olive Example",
    role: "owner",
    companyId: company.id,
  })
})

test("a code works once, a wrong one never, and a stranger is sent none", async () => {
  const { email } = await addStaff(server, await server.addCompany())
  const entry = await askForStaffCode(server, email)
  const enter = (code) =>
    statusOf(server.anonymous, "POST", "/auth/staff/sign-in", { ...entry, code })

  expect(await enter(entry.code === "000000" ? "111111" : "000000")).toBe(422)
  expect(await enter(entry.code)).toBe(200)
  expect(await enter(entry.code)).toBe(422)

  const stranger = { email: newAddress(), attemptId: randomUUID() }
  expect(await statusOf(server.anonymous, "POST", "/auth/staff/code", stranger)).toBe(404)
  expect(await server.mailTo(stranger.email)).toEqual([])
})

test("someone on two companies' staff gets a token for each, with that company's role", async () => {
  const [first, second] = [await server.addCompany("A Ltd"), await server.addCompany("B Ltd")]
  const { email } = await addStaff(server, first)
  await addStaff(server, second, { email, role: "payroll" })

  const accounts = await signInStaff(server, email)
  const callers = await Promise.all(
    accounts.map(({ token }) => apiClient(server.url, token).get("/admin/me")),
  )
  expect(callers).toMatchObject([
    { companyName: "A Ltd", role: "owner" },
    { companyName: "B Ltd", role: "payroll" },
  ])
})

test("a person who is both staff and a worker can't use either credential as the other", async () => {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const member = await addStaff(server, company, { email: worker.email })

  expect(await statusOf(member.api, "GET", "/me")).toBe(401)
  expect(await statusOf(worker.api, "GET", "/admin/me")).toBe(401)
})

test("narrowing, removing, signing out and lapsing each hold from the next request", async () => {
  const company = await server.addCompany()
  const site = await company.addSite([])
  const [leaving, lapsing, member] = [
    await addStaff(server, company),
    await addStaff(server, company),
    await addStaff(server, company),
  ]
  expect(await statusOf(member.api, "GET", "/admin/staff")).toBe(200)

  await company.admin.patch(`/admin/staff/${member.id}`, {
    role: "site_manager",
    siteIds: [site.id],
  })
  expect(await statusOf(member.api, "GET", "/admin/staff")).toBe(403)
  await company.admin.patch(`/admin/staff/${member.id}`, { fullName: "Olive Renamed" })
  expect(await member.api.get("/admin/me")).toMatchObject({
    name: "Olive Renamed",
    siteIds: [site.id],
  })

  await company.admin.delete(`/admin/staff/${member.id}`)
  await server.anonymous.post("/auth/staff/sign-out", { token: leaving.token })
  await server.database.system
    .update(staffTokens)
    .set({ expiresAt: "2020-01-01T00:00:00Z" })
    .where(eq(staffTokens.staffId, lapsing.id))
  for (const { api } of [member, leaving, lapsing])
    expect(await statusOf(api, "GET", "/admin/me")).toBe(401)
})

test("the last owner stays, whether a key or a person, and an unused invitation replaces nobody", async () => {
  const company = await server.addCompany()
  const key = await company.admin.get("/admin/me")
  expect(await statusOf(company.admin, "DELETE", `/admin/keys/${key.id}`)).toBe(409)

  await company.admin.post("/admin/staff", {
    fullName: "Mistyped Example",
    email: newAddress(),
    role: "owner",
  })
  expect(await statusOf(company.admin, "DELETE", `/admin/keys/${key.id}`)).toBe(409)

  const owner = await addStaff(server, company)
  expect(await statusOf(owner.api, "DELETE", `/admin/staff/${owner.id}`)).toBe(409)
  expect(await statusOf(owner.api, "PATCH", `/admin/staff/${owner.id}`, { role: "payroll" })).toBe(
    409,
  )

  await owner.api.delete(`/admin/keys/${key.id}`)
  expect(await statusOf(company.admin, "GET", "/admin/me")).toBe(401)
  const replacement = await owner.api.post("/admin/keys", { name: "Platform", role: "owner" })
  expect(await statusOf(apiClient(server.url, replacement.key), "GET", "/admin/staff")).toBe(200)
})

test("two owners who remove each other at once leave one", async () => {
  const company = await server.addCompany()
  const [one, other] = [await addStaff(server, company), await addStaff(server, company)]
  await Promise.all([
    one.api.send("DELETE", `/admin/staff/${other.id}`),
    other.api.send("DELETE", `/admin/staff/${one.id}`),
  ])
  expect((await company.admin.get("/admin/staff")).items).toHaveLength(1)
})

test("sites go with a site manager and nobody else, and must be the company's own", async () => {
  const [company, other] = [await server.addCompany(), await server.addCompany()]
  const [own, foreign] = [await company.addSite([]), await other.addSite([])]
  const ask = (role, siteIds?) =>
    statusOf(company.admin, "POST", "/admin/keys", { name: "Gate", role, siteIds })

  expect(await ask("site_manager")).toBe(422)
  expect(await ask("payroll", [own.id])).toBe(422)
  expect(await ask("site_manager", [foreign.id])).toBe(404)
  expect(await ask("site_manager", [own.id])).toBe(200)
})

test("rotating replaces only the key that asks, and no list shows a secret", async () => {
  const company = await server.addCompany()
  const payroll = await company.admin.post("/admin/keys", { name: "Wages", role: "payroll" })
  const { adminKey } = await company.admin.post("/admin/rotate-key")

  expect(await statusOf(company.admin, "GET", "/admin/me")).toBe(401)
  expect(await statusOf(apiClient(server.url, payroll.key), "GET", "/admin/me")).toBe(200)
  const { items } = await apiClient(server.url, adminKey).get("/admin/keys")
  expect(items.map(({ name }) => name)).toEqual(["Wages", "Company key"])
  expect(Object.keys(items[0]).sort()).toEqual([
    "createdAt",
    "id",
    "issuedBy",
    "name",
    "role",
    "siteIds",
  ])
})
