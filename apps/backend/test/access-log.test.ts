import { randomUUID } from "node:crypto"
import { eq } from "drizzle-orm"
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest"
import { logAccess } from "../src/access-log/log-access"
import { accessLog, accessLogWorkers } from "../src/db/schema/access-log"
import { addStaff } from "./support/staff"
import { startTestServer } from "./support/test-server"

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

const linesOf = async (worker) => (await worker.api.get("/me/access-log")).items

async function companyWithReader() {
  const company = await server.addCompany()
  const actor = { id: randomUUID(), name: "Reader", issuedBy: null }
  const caller = { role: "owner", companyId: company.id, actor } as const
  const transact = (work) => server.database.transact(caller, work)
  const isReaders = eq(accessLog.actorId, actor.id)
  return {
    ...company,
    caller,
    transact,
    log: (action, workers) =>
      transact((db) =>
        logAccess(
          db,
          caller,
          action,
          workers.map(({ id }) => id),
        ),
      ),
    entryCount: () => server.database.system.$count(accessLog, isReaders),
  }
}
const byReader = (lines) => lines.filter(({ actorName }) => actorName === "Reader")

test("a worker sees who opened their record, as one line, and nothing about a colleague", async () => {
  const company = await server.addCompany()
  const [worker, colleague] = [await company.addWorker(), await company.addWorker()]
  const [olive, oscar] = [
    await addStaff(server, company),
    await addStaff(server, company, { fullName: "Oscar Example" }),
  ]
  await Promise.all([1, 2, 3, 4].map(() => olive.api.get(`/admin/workers/${worker.id}`)))
  await olive.api.get("/admin/workers")
  await oscar.api.get(`/admin/workers/${colleague.id}`)
  await company.admin.delete(`/admin/staff/${olive.id}`)

  const lines = await linesOf(worker)
  expect(lines.filter(({ actorName }) => actorName !== "Company key")).toMatchObject([
    { actorName: "Olive Example", role: "owner", action: "profile.read" },
  ])
  expect(JSON.stringify(lines)).not.toContain(colleague.id)
})

test("a repeated read is written once an hour, a new worker at once, and every change", async () => {
  const company = await companyWithReader()
  const [first, second] = [await company.addWorker(), await company.addWorker()]
  // PGlite shares this clock, and the hour must not cross midnight.
  vi.useFakeTimers({ toFake: ["Date"], now: Date.parse("2026-07-01T12:00:00Z") })
  await company.log("roll_call.read", [first])
  await company.log("roll_call.read", [first])
  expect(await company.entryCount()).toBe(1)
  await company.log("roll_call.read", [first, second])
  expect(byReader(await linesOf(second))).toHaveLength(1)
  vi.advanceTimersByTime(3_600_000)
  await company.log("roll_call.read", [first, second])
  expect(await company.entryCount()).toBe(3)

  await company.log("hours.change", [first])
  await company.log("hours.change", [first])
  const actions = byReader(await linesOf(first)).map(({ action }) => action)
  expect(actions.sort()).toEqual(["hours.change", "hours.change", "roll_call.read"])
})

test("a request that leaves a profile as it was is logged as a read, not a change", async () => {
  const company = await server.addCompany()
  const { id, email } = await company.inviteWorker()
  const olive = await addStaff(server, company)
  const path = `/admin/workers/${id}`
  for (const request of [
    () => olive.api.patch(path, { email, trade: "Joiner", requiredCertTypes: ["CSCS"] }),
    () => olive.api.patch(path, { email: `new.${email}` }),
    () => olive.api.post(`${path}/deactivate`),
    () => olive.api.post(`${path}/reactivate`),
  ]) {
    await request()
    await request()
  }

  const { items } = await company.admin.get(`/admin/access-log?workerId=${id}`)
  const kinds = items.filter(({ actorId }) => actorId === olive.id).map(({ kind }) => kind)
  expect(kinds.sort()).toEqual(["change", "change", "change", "change", "read"])
})

test("a read whose transaction failed does not hide the next one", async () => {
  const company = await companyWithReader()
  const worker = await company.addWorker()
  const failing = company.transact(async (db) => {
    await logAccess(db, company.caller, "claims.read", [worker.id])
    throw new Error("Rolled back")
  })
  await expect(failing).rejects.toThrow("Rolled back")
  await company.log("claims.read", [worker])
  expect(byReader(await linesOf(worker))).toHaveLength(1)
})

test("lines split at UK midnight, and pages give each once, newest first", async () => {
  const company = await companyWithReader()
  const worker = await company.addWorker()
  const times = [
    "2026-07-01T08:00:00.000Z",
    "2026-07-01T22:30:00.000Z",
    "2026-07-01T23:30:00.000Z",
    "2026-07-03T08:00:00.000Z",
  ]
  for (const at of times) {
    const id = randomUUID()
    const { companyId, actor } = company.caller
    await server.database.system.insert(accessLog).values({
      id,
      companyId,
      at,
      actorId: actor.id,
      actorName: actor.name,
      role: "owner",
      action: "hours.read",
    })
    await server.database.system
      .insert(accessLogWorkers)
      .values({ companyId, workerId: worker.id, entryId: id })
  }

  const lines = []
  for (let cursor = ""; cursor !== null;) {
    const page = await worker.api.get(`/me/access-log?limit=1&cursor=${cursor}`)
    lines.push(...page.items)
    cursor = page.nextCursor
  }
  expect(byReader(lines).map(({ firstAt, at }) => [firstAt, at])).toEqual([
    [times[3], times[3]],
    [times[2], times[2]],
    [times[0], times[1]],
  ])
})

test("the owner sees whom each line is about, and can ask about one worker", async () => {
  const company = await companyWithReader()
  const crew = await Promise.all(
    [1, 2, 3, 4, 5].map((n) => company.inviteWorker({ fullName: `Sample ${n}` })),
  )
  await company.log("roll_call.read", crew)
  await company.log("claims.read", [crew[0]])

  const lines = byReader((await company.admin.get("/admin/access-log")).items)
  expect(lines.find(({ subject }) => subject === "claims")).toMatchObject({
    workers: [{ fullName: "Sample 1" }],
    hasMoreWorkers: false,
  })
  expect(lines.find(({ subject }) => subject === "roll_call")).toMatchObject({
    workers: { length: 3 },
    hasMoreWorkers: true,
  })
  const aboutOne = byReader(
    (await company.admin.get(`/admin/access-log?workerId=${crew[4].id}`)).items,
  )
  expect(aboutOne.map(({ action }) => action)).toEqual(["roll_call.read"])
})

test("not even the owner's own SQL can edit or empty the log", async () => {
  const company = await companyWithReader()
  await company.log("hours.change", [await company.inviteWorker()])
  const edits = [
    (db) => db.update(accessLog).set({ actorName: "Someone else" }),
    (db) => db.delete(accessLog),
    (db) => db.delete(accessLogWorkers),
  ]
  for (const edit of edits)
    await expect(company.transact(edit)).rejects.toMatchObject({ cause: { code: "42501" } })
})
