import { afterAll, expect, test } from "vitest"
import { issueWorkerToken } from "../src/workers/tokens"
import { apiClient } from "./support/api"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()

async function addPhone(worker: any, userAgent: string) {
  const api = apiClient(
    server.url,
    await issueWorkerToken(server.database.system, worker, userAgent),
  )
  return { api, ...(await api.get("/me/phones")).items.find(({ current }: any) => current) }
}

test.each([
  ["okhttp/4.12.0", "android_app"],
  ["WorkerCheck/1 CFNetwork/3826.400.120 Darwin/24.3.0", "iphone_app"],
  ["Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0.0.0", "android_browser"],
  ["Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X)", "iphone_browser"],
  ["curl/8.0", "unknown"],
])("a sign-in from %s is listed as %s", async (userAgent, kind) => {
  expect((await addPhone(await company.inviteWorker(), userAgent)).kind).toBe(kind)
})

test.each(["worker", "owner"])(
  "the %s signs a lost phone out, and the other stays in",
  async (who) => {
    const worker = await company.addWorker()
    const lost = await addPhone(worker, "okhttp/4.12.0")
    const [api, path] =
      who === "worker"
        ? [worker.api, "/me/phones"]
        : [company.admin, `/admin/workers/${worker.id}/phones`]
    expect((await api.get(path)).items).toHaveLength(2)

    for (const _try of [1, 2]) {
      expect((await api.post(`${path}/${lost.id}/sign-out`)).items).toMatchObject([
        { current: who === "worker" },
      ])
    }
    expect((await lost.api.send("GET", "/me")).status).toBe(401)
    const log = (await worker.api.get("/me/access-log")).items
    expect(log.filter(({ action }: any) => action === "phones.change")).toHaveLength(
      who === "owner" ? 1 : 0,
    )
  },
)

test("neither a colleague nor another company can sign a phone out", async () => {
  const worker = await company.inviteWorker()
  const phone = await addPhone(worker, "okhttp/4.12.0")
  await (await company.addWorker()).api.post(`/me/phones/${phone.id}/sign-out`)
  const rival = (await server.addCompany()).admin
  expect(
    (await rival.send("POST", `/admin/workers/${worker.id}/phones/${phone.id}/sign-out`)).status,
  ).toBe(404)
  expect((await phone.api.get("/me")).id).toBe(worker.id)
})
