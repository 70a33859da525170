import { mkdtempSync, rmSync, utimesSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, inject, test } from "vitest"
import { apiClient } from "./support/api"
import { checkInBody } from "./support/check-in"
import { spawnStandIn } from "./support/stand-in-process"
import { createDatabase } from "./support/temp-postgres"

const KILLS = 10
const CLIENTS = 8

const superuserUrl = inject("superuserUrl")
const scratch = mkdtempSync(join(tmpdir(), "cwc-crash-"))
afterAll(() => rmSync(scratch, { recursive: true }))

/** Checks in from every worker at once, and kills the server as the last wanted answer arrives. */
async function loadUntilKilled(server, crew, site, wanted: number) {
  const acknowledged: string[] = []
  let killed: Promise<void> | undefined
  const client = async ({ token }) => {
    while (!killed) {
      const body = checkInBody(site)
      try {
        await apiClient(server.url, token).post("/attendance", body)
      } catch (error) {
        if (killed) return
        throw error
      }
      if (acknowledged.push(body.clientId) === wanted) killed = server.stop("SIGKILL")
    }
  }
  await Promise.all(crew.map(client))
  await killed
  return acknowledged
}

test.concurrent(
  "killing the server mid-load ten times loses no acknowledged check-in",
  { timeout: 400_000 },
  async ({ expect, onTestFinished }) => {
    const folder = join(scratch, "killed")
    const settings = superuserUrl
      ? { STAND_IN_DATABASE_URL: (await createDatabase(superuserUrl)).url }
      : { STAND_IN_DATA_DIR: folder }
    let server = await spawnStandIn(settings)
    onTestFinished(() => server.stop())
    const company = await server.addCompany()
    const crew = await Promise.all(Array.from({ length: CLIENTS }, () => company.addWorker()))
    const site = await company.addSite(crew)

    const acknowledged: string[] = []
    for (let kill = 0; kill < KILLS; kill++) {
      acknowledged.push(...(await loadUntilKilled(server, crew, site, 20 + kill * 3)))
      // Ages the dead holder's lock. Waiting it out has its own test.
      if (!superuserUrl) utimesSync(`${folder}.lock`, 0, 0)
      server = await spawnStandIn(settings)
    }

    const stored: string[] = []
    for (const { token } of crew) {
      const { items } = await apiClient(server.url, token).get("/attendance?limit=200")
      expect(items.filter((record) => record.state === "on_site")).toHaveLength(1)
      stored.push(...items.map((record) => record.clientId))
    }
    expect(acknowledged.length).toBeGreaterThan(20 * KILLS)
    expect(acknowledged.filter((clientId) => !stored.includes(clientId))).toEqual([])
  },
)

// Only the embedded database has a folder.
if (!superuserUrl) {
  test.concurrent(
    "a folder in use is refused to a second server, which gets it once the first is killed",
    { timeout: 200_000 },
    async ({ expect, onTestFinished }) => {
      const settings = { STAND_IN_DATA_DIR: join(scratch, "shared") }
      let server = await spawnStandIn(settings)
      onTestFinished(() => server.stop())
      const company = await server.addCompany()
      const intruder = spawnStandIn(settings).then((second) => second.stop())
      await expect(intruder).rejects.toThrow(/Another server is using/)
      const site = await company.addSite([])

      await server.stop("SIGKILL")
      server = await spawnStandIn(settings)
      const admin = apiClient(server.url, company.admin.bearer)
      expect((await admin.get("/admin/sites")).items).toEqual([site])
    },
  )
}
