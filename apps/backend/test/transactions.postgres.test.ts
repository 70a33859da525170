import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { prepared } from "../src/db/prepared"
import { workers } from "../src/db/schema/workers"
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

test("a statement sent with its scope and commit sees its own caller's rows alone", async () => {
  const seen = await Promise.all(
    crew.map((worker) =>
      server.database.transactOne(scopeOf(worker), (db) => visibleWorkers(db).execute()),
    ),
  )
  expect(seen).toEqual(crew.map(({ id }) => [{ id }]))
})

test("a second statement, after that commit, sees nothing", async () => {
  const seen = await server.database.transactOne(scopeOf(crew[0]), async (db) => {
    await visibleWorkers(db).execute()
    return visibleWorkers(db).execute()
  })
  expect(seen).toEqual([])
})

test("a failed statement is reported, and its connection is fit for the next caller", async () => {
  const forbidden = prepared((db) => db.delete(workers))
  const { transactOne } = server.database
  await expect(transactOne(scopeOf(crew[0]), (db) => forbidden(db).execute())).rejects.toThrow()
  const seen = await transactOne(scopeOf(crew[1]), (db) => visibleWorkers(db).execute())
  expect(seen).toEqual([{ id: crew[1].id }])
})
