import { afterAll, expect, test } from "vitest"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const document = await server.anonymous.get("/openapi.json")
const operations = Object.entries<any>(document.paths).flatMap(([path, methods]) =>
  Object.entries<any>(methods).map(([method, operation]) => ({ path, method, ...operation })),
)
const named = (list) => list.map(({ method, path }) => `${method} ${path}`)

test("every operation has an id of its own", () => {
  const ids = operations.map(({ operationId }) => operationId)
  const faulty = operations.filter(
    ({ operationId = "" }, index) =>
      !/^[a-z][A-Za-z]+$/.test(operationId) || ids.indexOf(operationId) !== index,
  )
  expect(operations.length).toBeGreaterThan(67)
  expect(named(faulty)).toEqual([])
})

test("it says where the server is", () => {
  expect(document.servers).toEqual([{ url: server.url }])
})

test("records are named schemas, and each named schema is used", () => {
  const cited = JSON.stringify(document).match(/(?<="#\/components\/schemas\/)[^"]+/g)
  const names = Object.keys(document.components.schemas).sort()
  expect([...new Set(cited)].sort()).toEqual(names)
  expect(names).toEqual(expect.arrayContaining(["Attendance", "Site", "WorkerRecord", "ErrorBody"]))
})

test("a file is described as bytes, and a create as taking an Idempotency-Key", () => {
  expect(document.paths["/files/{id}"].get.responses[200].content).toEqual({
    "*/*": { schema: { type: "string", format: "binary" } },
  })
  expect(document.paths["/admin/sites"].post.parameters).toMatchObject([
    { in: "header", name: "idempotency-key", required: false },
  ])
})
