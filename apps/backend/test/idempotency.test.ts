import { randomUUID } from "node:crypto"
import { sql } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { idempotencyKeys } from "../src/db/schema/idempotency"
import { idempotencyKeySweep } from "../src/http/idempotency"
import { apiClient, boundaryAround, form } from "./support/api"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const { system } = server.database
const company = await server.addCompany()
const { admin } = company

const newKey = () => ({ "idempotency-key": randomUUID() })
const siteNamed = (name: string) => ({
  name,
  boundary: boundaryAround(),
  masterAgreementText: "Follow the site rules.",
  ramsDocIds: [],
  assignedWorkerIds: [],
})
const countOf = async (path: string, field: string, value: string) =>
  (await admin.get(path)).items.filter((item) => item[field] === value).length
const stored = async () => JSON.stringify(await system.select().from(idempotencyKeys))

test("twenty retries at once make one record, and all get its answer", async () => {
  const key = newKey()
  const send = () => admin.send("POST", "/admin/sites", siteNamed("Once Yard"), key)
  const answers = await Promise.all(Array.from({ length: 20 }, send))
  for (const { status, body } of answers) expect([status, body]).toEqual([200, answers[0].body])
  expect(answers.filter(({ headers }) => !headers.has("idempotent-replayed"))).toHaveLength(1)
  expect(await countOf("/admin/sites", "name", "Once Yard")).toBe(1)
})

test("the same key with other content, or on another route, is a 409", async () => {
  const key = newKey()
  const site = await admin.post("/admin/sites", siteNamed("First Yard"), key)
  const reordered = Object.fromEntries(Object.entries(siteNamed("First Yard")).reverse())
  expect(await admin.post("/admin/sites", reordered, key)).toEqual(site)
  expect((await admin.send("POST", "/admin/sites", siteNamed("Other Yard"), key)).status).toBe(409)
  const links = `/admin/sites/${site.id}/roll-call-links`
  expect((await admin.send("POST", links, {}, key)).status).toBe(409)
  expect(await countOf("/admin/sites", "name", "Other Yard")).toBe(0)
})

test("a refused request leaves its key free", async () => {
  const key = newKey()
  const mistaken = { ...siteNamed("Mended Yard"), assignedWorkerIds: [randomUUID()] }
  expect((await admin.send("POST", "/admin/sites", mistaken, key)).status).toBe(404)
  await admin.post("/admin/sites", siteNamed("Mended Yard"), key)
  expect(await countOf("/admin/sites", "name", "Mended Yard")).toBe(1)
})

test("an upload is known by its fields and its file", async () => {
  const key = newKey()
  const upload = (pdf: Buffer) =>
    admin.send("POST", "/admin/documents", form({ type: "rams", title: "Once" }, pdf), key)
  const pdf = await samplePdf(1)
  const first = await upload(pdf)
  expect(await upload(pdf)).toMatchObject({ status: 200, body: first.body })
  expect((await upload(await samplePdf(2))).status).toBe(409)
  expect(await countOf("/admin/documents", "title", "Once")).toBe(1)
})

test("a secret is shown once, and is not stored for the repeat", async () => {
  const site = await company.addSite([])
  const creates = [
    ["/admin/keys", { name: "Payroll export", role: "payroll" }, "key"],
    [`/admin/sites/${site.id}/roll-call-links`, {}, "url"],
    [
      "/admin/workers",
      { fullName: "Al Sample", email: "al@example.com", trade: "Joiner" },
      "inviteUrl",
    ],
  ] as const
  for (const [path, body, field] of creates) {
    const key = newKey()
    const first = await admin.post(path, body, key)
    expect(await admin.post(path, body, key)).toEqual({ ...first, [field]: "" })
    expect(await stored()).not.toContain(first[field].slice(-24))
  }
})

test("a key belongs to its caller, and its answer to their role and sites", async () => {
  const key = newKey()
  const site = await admin.post("/admin/sites", siteNamed("Own Yard"), key)
  const second = await admin.post("/admin/keys", { name: "Second", role: "owner" })
  for (const other of [apiClient(server.url, second.key), (await server.addCompany()).admin]) {
    expect((await other.post("/admin/sites", siteNamed("Own Yard"), key)).id).not.toBe(site.id)
  }
  for (const role of ["payroll", "site_manager"] as const) {
    const scope = { role, companyId: company.id, siteIds: [site.id] }
    expect(await server.database.transact(scope, (db) => db.$count(idempotencyKeys))).toBe(0)
  }
})

test("erasing a worker leaves no answer that names them, and a late retry doesn't add them again", async () => {
  const key = newKey()
  const details = { fullName: "Gone Sample", email: "gone@example.com", trade: "Joiner" }
  const { id, inviteMailed } = await admin.post("/admin/workers", details, key)
  expect(inviteMailed).toBe(true)
  expect(await stored()).toContain("Gone Sample")
  await admin.post(`/admin/workers/${id}/deactivate`)
  await admin.post(`/admin/workers/${id}/erase`, {}, newKey())
  expect(await stored()).not.toMatch(new RegExp(`Gone Sample|gone@|${id}`))
  expect((await admin.send("POST", "/admin/workers", details, key)).status).toBe(409)
})

test("keys are swept away after a day", async () => {
  await system.update(idempotencyKeys).set({ createdAt: sql`now() - interval '25 hours'` })
  await admin.post("/admin/sites", siteNamed("Recent Yard"), newKey())
  await idempotencyKeySweep.run((work) => server.database.transact({ role: "system" }, work))
  expect(await system.$count(idempotencyKeys)).toBe(1)
})
