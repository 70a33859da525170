import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { request } from "node:http"
import { setTimeout as sleep } from "node:timers/promises"
import pg from "pg"
import { expect, inject, onTestFinished, test, vi } from "vitest"
import { apiClient, form } from "./support/api"
import { checkIn, checkInBody } from "./support/check-in"
import { startPgBouncer, startRelay } from "./support/database-faults"
import { signaturePng } from "./support/sample-files"
import { spawnStandIn } from "./support/stand-in-process"
import { createDatabase, runSql, startTempPostgres } from "./support/temp-postgres"

const newDatabase = () => createDatabase(inject("superuserUrl"))

async function startOn(databaseUrl: string) {
  const server = await spawnStandIn({ STAND_IN_DATABASE_URL: databaseUrl })
  onTestFinished(() => server.stop("SIGKILL"))
  return server
}

async function addCrew(server, size: number) {
  const company = await server.addCompany()
  const crew: any[] = []
  while (crew.length < size) crew.push(await company.addWorker())
  const site = await company.addSite(crew)
  const rollCall = () => company.admin.send("GET", `/admin/sites/${site.id}/roll-call`)
  return { company, crew, site, rollCall }
}

const within = (seconds: number, work: Promise<unknown>) =>
  Promise.race([work, sleep(seconds * 1000, "too late", { ref: false })])

test("SIGTERM ends the server within 10 s while a phone trickles an upload", async () => {
  const server = await startOn((await newDatabase()).url)
  const { crew } = await addCrew(server, 1)
  const upload = request(`${server.url}/uploads`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${crew[0].token}`,
      "content-type": "multipart/form-data; boundary=b",
      expect: "100-continue",
    },
  })
  await once(upload, "continue")
  upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n')
  const trickle = setInterval(() => upload.write("x"), 200)
  onTestFinished(() => clearInterval(trickle))
  // A refusal would make the phone give the file up, where a dropped connection makes it retry.
  const outcome = once(
    upload.on("error", () => {}),
    "response",
  ).catch(() => "dropped")

  expect(await within(10, server.stop())).toBeUndefined()
  expect(await outcome).toBe("dropped")
})

test("the roll call is back within 30 s of the connections going silent, and no fault is a 401", async () => {
  const relay = await startRelay((await newDatabase()).url)
  onTestFinished(relay.stop)
  const { crew, site, rollCall } = await addCrew(await startOn(relay.url), 12)
  await Promise.all(crew.map((worker) => checkIn(worker, site)))
  await Promise.all(crew.map(rollCall))

  relay.silence()
  async function askUntilAnswered() {
    const { status, body } = await rollCall()
    return status >= 500 ? askUntilAnswered() : body.onSite.length
  }
  expect(await within(30, askUntilAnswered())).toBe(crew.length)
  const statuses = () =>
    Promise.all(crew.map(async ({ api }) => (await api.send("GET", "/me")).status))
  expect(await within(5, statuses())).toEqual(crew.map(() => 200))

  relay.stop()
  expect(await statuses()).toEqual(crew.map(() => 500))
})

test.each([10, 3])(
  "a crew checks in together on a database that allows %i connections",
  async (limit) => {
    const { url } = await newDatabase()
    await runSql(url, `alter database ${new URL(url).pathname.slice(1)} connection limit ${limit}`)
    const { crew, site, rollCall } = await addCrew(await startOn(url), 60)
    const answers = await Promise.all(
      crew.map(({ api }) => api.send("POST", "/attendance", checkInBody(site))),
    )
    expect(answers.filter(({ status }) => status !== 200).length).toBe(0)
    expect((await rollCall()).body.onSite).toHaveLength(crew.length)
  },
)

test("two servers start together and work through PgBouncer in transaction mode", async () => {
  const pooler = await startPgBouncer((await newDatabase()).url)
  onTestFinished(pooler.stop)
  const [one, two] = await Promise.all([startOn(pooler.url), startOn(pooler.url)])
  const { crew, site, rollCall } = await addCrew(one, 20)
  await Promise.all(
    crew.map(async (worker) => {
      await checkIn(worker, site)
      expect((await apiClient(two.url, worker.token).get("/me")).id).toBe(worker.id)
    }),
  )
  expect((await rollCall()).body.onSite).toHaveLength(crew.length)
  // Whoever shares the pooler must find its sessions as they were.
  const left = "select current_user as role, current_setting('statement_timeout') as timeout"
  expect(await runSql(pooler.url, left)).toEqual([{ role: "cwc", timeout: "0" }])
})

test.each(["directly", "through a pooler"])(
  "a check-in made %s survives a crash of a cluster with synchronous_commit off",
  async (path) => {
    const cluster = await startTempPostgres("-c synchronous_commit=off -c wal_writer_delay=10s")
    onTestFinished(cluster.stop)
    const database = await createDatabase(cluster.superuserUrl)
    const pooler = await startPgBouncer(database.url)
    onTestFinished(pooler.stop)
    const server = await startOn(path === "directly" ? database.url : pooler.url)
    const { crew, site } = await addCrew(server, 1)
    const { id } = await crew[0].api.post("/attendance", checkInBody(site))

    cluster.crashAndRecover()
    expect(await runSql(database.superuserUrl, "select id from attendance")).toEqual([{ id }])
  },
)

test("requests that are in flight as their worker is erased get a plain refusal", async () => {
  const database = await newDatabase()
  const { company, crew, site } = await addCrew(await startOn(database.url), 1)
  const [{ id, api }] = crew
  // Stands for an erasure that has deleted the worker, and has yet to commit.
  const erasure = new pg.Client(database.superuserUrl)
  await erasure.connect()
  onTestFinished(() => erasure.end())
  await erasure.query(`begin; delete from workers where id = '${id}'`)

  const signature = form({ clientId: randomUUID(), purpose: "signature" }, await signaturePng())
  const inFlight = [
    api.send("POST", "/attendance", checkInBody(site)),
    api.send("POST", "/uploads", signature),
    api.send("POST", "/me/deletion", { clientId: randomUUID() }),
    company.admin.send("POST", "/admin/sites", { ...site, name: "Second Yard" }),
  ]
  const blocked = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`
  await vi.waitFor(async () => {
    expect(await runSql(database.superuserUrl, blocked)).toHaveLength(inFlight.length)
  }, 10_000)
  await erasure.query("commit")
  expect((await Promise.all(inFlight)).map(({ status }) => status)).toEqual([401, 401, 401, 409])
})
