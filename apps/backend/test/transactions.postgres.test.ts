import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { prepared } from "../src/db/prepared"
import { deletionRequests, workers } from "../src/db/schema/workers"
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

const readAndCommit = (worker, statement) =>
  server.database.transact(scopeOf(worker), (db, commitWith) =>
    commitWith(() => statement(db).execute()),
  )

test("a statement sent with its scope and commit sees its own caller's rows alone", async () => {
  const seen = await Promise.all(crew.map((worker) => readAndCommit(worker, visibleWorkers)))
  expect(seen).toEqual(crew.map(({ id }) => [{ id }]))
})

test("a second statement, after that commit, sees nothing", async () => {
  const seen = await server.database.transact(scopeOf(crew[0]), async (db, commitWith) => {
    await commitWith(() => visibleWorkers(db).execute())
    return visibleWorkers(db).execute()
  })
  expect(seen).toEqual([])
})

test("a failed statement is reported, and its connection is fit for the next caller", async () => {
  const forbidden = prepared((db) => db.delete(workers))
  await expect(readAndCommit(crew[0], forbidden)).rejects.toThrow()
  expect(await readAndCommit(crew[1], visibleWorkers)).toEqual([{ id: crew[1].id }])
})

test("statements sent with one commit are stored together or not at all", async () => {
  const scope = scopeOf(crew[2])
  const request = { ...scope, clientId: randomUUID(), requestedAt: new Date().toISOString() }
  const ask = prepared((db) => db.insert(deletionRequests).values(request))
  const twice = server.database.transact(scope, (db, commitWith) =>
    commitWith(() => Promise.all([ask(db).execute(), ask(db).execute()])),
  )
  await expect(twice).rejects.toThrow()
  expect((await crew[2].api.get("/me")).deletionRequestedAt).toBeNull()
})
