import pg from "pg"
import { afterAll, expect, test } from "vitest"
import { checkIn } from "./support/check-in"
import { holdDrill, linkTo } from "./support/roll-call"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(() => server.stop())

test("wardens get the list and share ticks while the log can't be written, and are logged once it can", async () => {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  await checkIn(worker, site)
  const { api } = await linkTo(company.admin, site)
  const blocker = new pg.Client(server.postgres.superuserUrl)
  await blocker.connect()
  await blocker.query("begin; lock access_log; select from roll_call_links for update")
  let heard
  const alarm = (async () => {
    const { parts } = await api.get("/roll-call/people")
    await holdDrill(api, [worker.id])
    const { marks } = await api.get("/roll-call/marks")
    heard = { people: parts.flatMap(({ people }) => people).length, marks: marks.length }
  })()
  try {
    await expect.poll(() => heard, { timeout: 8000 }).toEqual({ people: 1, marks: 3 })
  } finally {
    await blocker.end()
    await alarm
  }

  const logged = async () => (await worker.api.get("/me/access-log")).items.map((one) => one.action)
  await expect
    .poll(logged, { timeout: 8000 })
    .toEqual(expect.arrayContaining(["roll_call.read", "roll_call.change"]))
})
