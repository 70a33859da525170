import { afterAll, expect, test } from "vitest"
import { html } from "../src/http/html"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()

test("health and the OpenAPI document need no credentials", async () => {
  expect(await server.anonymous.get("/health")).toEqual({ status: "ok" })
  const { paths } = await server.anonymous.get("/openapi.json")
  const upload = paths["/uploads"].post.requestBody.content["multipart/form-data"].schema
  expect(upload.properties.file).toMatchObject({ type: "string", format: "binary" })
})

test("a response holds only its declared fields", async () => {
  const worker = await company.addWorker()
  const me = await worker.api.get("/me")
  expect(me).toMatchObject({
    id: worker.id,
    employerName: company.name,
    complianceStatus: "compliant",
    deletionRequestedAt: null,
  })
  expect(me).not.toHaveProperty("inviteTokenHash")
})

test.each([
  [{ email: "sam@example.com", trade: "Joiner" }, 422, "Enter the worker's name."],
  [
    { fullName: "Sam", email: "sam@example.com", trade: "Joiner", phoneVerified: 1 },
    422,
    /^phoneVerified: /,
  ],
  [{ fullName: "x".repeat(70_000) }, 413, "That request is over the 64 KB limit."],
])("bad body %# names its fault", async (body, status, message) => {
  const answer = await company.admin.send("POST", "/admin/workers", body)
  expect(answer.status).toBe(status)
  expect(answer.body.error.message).toMatch(message)
})

test("a rotated admin key stops at once", async () => {
  const { admin } = await server.addCompany()
  await admin.post("/admin/rotate-key")
  expect((await admin.send("POST", "/admin/rotate-key")).status).toBe(401)
})

test("the stand-in's faults hit the worker routes only", async () => {
  const { api } = await company.addWorker()
  for (const [mode, status] of [
    ["unauthorized", 401],
    ["error", 500],
    ["refuse", 422],
  ]) {
    await server.setFault(mode)
    expect((await api.send("POST", "/uploads", {})).status).toBe(status)
  }
  await server.setFault("offline")
  await expect(api.get("/me")).rejects.toThrow("fetch failed")
  await company.inviteWorker()
  await server.setFault("none")
})

test("text stays text in a page", () => {
  expect(html`<p title="${'"'}">${"<b>"}</p>`.source).toBe('<p title="&quot;">&lt;b&gt;</p>')
})

test("an unknown query parameter is refused by name, except where links and OIDC add their own", async () => {
  const mistyped = await company.admin.send("GET", "/admin/assignments?workerID=1")
  expect(mistyped.status).toBe(422)
  expect(mistyped.body.error.message).toMatch(/no query parameter "workerID"\. It takes .*workerId/)
  const { api } = await company.addWorker()
  expect((await api.send("GET", "/me?full=1")).body.error.message).toMatch(/It takes none/)
  for (const path of ["/.well-known/openid-configuration", "/health"]) {
    expect((await server.anonymous.send("GET", `${path}?utm_source=mail`)).status).toBe(200)
  }
})
