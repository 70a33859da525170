import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { sql } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { lockRecord } from "../src/db/locks"
import { prepared } from "../src/db/prepared"
import { deletionRequests, workers } from "../src/db/schema/workers"
import { afterCommit } from "../src/db/transactions"
import { apiClient } from "./support/api"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const crew = await Promise.all(Array.from({ length: 20 }, () => company.addWorker()))
const scopeOf = ({ id }) => ({ role: "worker", companyId: company.id, workerId: id }) as const
const visibleWorkers = prepared((db) => db.select({ id: workers.id }).from(workers))

test("callers who arrive together are each told apart, and a revoked one is refused", async () => {
  const revoked = await company.addWorker()
  await revoked.api.get("/me")
  await company.admin.post(`/admin/workers/${revoked.id}/deactivate`)
  const callers = [revoked.api, apiClient(server.url, randomUUID()), ...crew.map(({ api }) => api)]
  const answers = await Promise.all(callers.map((api) => api.send("GET", "/me")))
  expect(answers.map(({ status, body }) => body.id ?? status)).toEqual([
    401,
    401,
    ...crew.map(({ id }) => id),
  ])
})

const { transact, autocommit } = server.database
const readAs = (worker) => autocommit(scopeOf(worker), (db) => visibleWorkers(db).execute())
const askForDeletion = (db, worker, clientId = randomUUID()) =>
  db
    .insert(deletionRequests)
    .values({ ...scopeOf(worker), clientId, requestedAt: new Date().toISOString() })

test("callers who share the pool with the system each see their own rows alone", async () => {
  const [seen] = await Promise.all([
    Promise.all(crew.map(readAs)),
    ...crew.map(() => server.database.system.select().from(workers)),
  ])
  expect(seen).toEqual(crew.map(({ id }) => [{ id }]))
})

test("a failed statement is reported, and its connection is fit for the next caller", async () => {
  await expect(autocommit(scopeOf(crew[0]), (db) => db.delete(workers))).rejects.toThrow()
  expect(await readAs(crew[1])).toEqual([{ id: crew[1].id }])
})

const insertRequest = prepared((db) =>
  db
    .insert(deletionRequests)
    .values({
      companyId: company.id,
      workerId: sql.placeholder("workerId"),
      clientId: sql`gen_random_uuid()`,
      requestedAt: sql`now()`,
    })
    .returning({ transaction: sql`pg_current_xact_id()` }),
)
const writeAs = (worker, workerId = worker.id) =>
  autocommit(scopeOf(worker), (db) => insertRequest(db).execute({ workerId }))

test("writes that arrive together share a commit, and one that is refused takes no other with it", async () => {
  const writers = crew.slice(10, 15)
  const shared = await Promise.all(writers.map((worker) => writeAs(worker)))
  expect(new Set(shared.map(([row]) => row.transaction)).size).toBe(1)

  // The third writes a row for the second, whose scope came just before its own.
  const outcomes = await Promise.allSettled(
    writers.map((worker, index) => writeAs(worker, writers[index === 2 ? 1 : index].id)),
  )
  expect(outcomes.map(({ status }) => status === "fulfilled")).toEqual([
    true,
    true,
    false,
    true,
    true,
  ])
  const counts = writers.map((worker) =>
    transact(scopeOf(worker), (db) => db.$count(deletionRequests)),
  )
  expect(await Promise.all(counts)).toEqual([2, 2, 1, 2, 2])
})

test("a write that waits for a lock holds up nobody who arrived with it", async () => {
  let blocked
  await transact({ role: "system" }, async (db) => {
    await db.execute(sql`select from workers where id = ${crew[15].id} for update`)
    blocked = writeAs(crew[15])
    await Promise.all(crew.slice(16).map((worker) => writeAs(worker)))
  })
  expect(await blocked).toHaveLength(1)
})

test("a transaction that swallows a failed statement is not reported as stored", async () => {
  const clientId = randomUUID()
  const calls: string[] = []
  const twice = transact(scopeOf(crew[2]), async (db) => {
    afterCommit(db, () => calls.push("rolled back"))
    await askForDeletion(db, crew[2], clientId)
    await askForDeletion(db, crew[2], clientId).catch(() => {})
  })
  await expect(twice).rejects.toThrow()
  expect((await crew[2].api.get("/me")).deletionRequestedAt).toBeNull()

  await transact(scopeOf(crew[2]), async (db) => {
    afterCommit(db, () => calls.push("committed"))
    await askForDeletion(db, crew[2])
    calls.push("written")
  })
  expect(calls).toEqual(["written", "committed"])
})

test("what is left running of a failed transaction can't read as the next caller", async () => {
  let leftOver
  const failing = transact(scopeOf(crew[0]), async (db) => {
    leftOver = db
    throw new Error("refused")
  })
  await expect(failing).rejects.toThrow("refused")
  await transact(scopeOf(crew[1]), async () => {
    await expect(visibleWorkers(leftOver).execute()).rejects.toThrow()
  })
})

test("the loser of a deadlock is run again", async () => {
  const lockBoth = (first, second) =>
    transact({ role: "system" }, async (db) => {
      await lockRecord(db, first.id)
      await sleep(200)
      await lockRecord(db, second.id)
      return "done"
    })
  const both = [lockBoth(crew[0], crew[1]), lockBoth(crew[1], crew[0])]
  expect(await Promise.all(both)).toEqual(["done", "done"])
})
