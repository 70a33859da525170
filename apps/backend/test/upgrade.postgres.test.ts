import { execFileSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { DECLARATION_STATEMENTS } from "@cwc/domain"
import { expect, inject, onTestFinished, test } from "vitest"
import { openPostgres } from "../src/db/postgres"
import { apiClient, form } from "./support/api"
import { checkIn, sha256Of } from "./support/check-in"
import { spawnStandIn } from "./support/stand-in-process"
import { createDatabase, postgresProgram, runSql } from "./support/temp-postgres"

// For each release: a backup that it made of one fictional worker, and what its API then answered.
const RELEASES = join(import.meta.dirname, "releases")
const versions = readdirSync(RELEASES).flatMap((name) => /(.+)\.dump$/.exec(name)?.[1] ?? [])

const LINK_SECRET = "w".repeat(43)

async function restore(version) {
  const cluster = inject("superuserUrl")
  // A backup names the roles and does not hold them.
  await (await openPostgres((await createDatabase(cluster)).url)).close()
  const { url } = await createDatabase(cluster)
  const dump = join(RELEASES, `${version}.dump`)
  execFileSync(postgresProgram("pg_restore"), ["--no-owner", "--dbname", url, dump])
  await runSql(url, "update worker_tokens set last_used_at = now()")
  await runSql(url, "update roll_call_links set expires_at = now() + '1 day'")
  return url
}

test.each(versions)("the database of release %s opens whole, and carries on", async (version) => {
  const before = JSON.parse(readFileSync(join(RELEASES, `${version}.json`), "utf8"))
  const STAND_IN_DATABASE_URL = await restore(version)
  if (!before.wardenSecret) {
    // The first two releases' answers lack their link's secret. Both hashed it in this way.
    const hash = `encode(sha256('${LINK_SECRET}'), 'hex')`
    await runSql(STAND_IN_DATABASE_URL, `update roll_call_links set secret_hash = ${hash}`)
  }
  const server = await spawnStandIn({ STAND_IN_DATABASE_URL })
  onTestFinished(() => server.stop())
  const admin = apiClient(server.url, before.adminKey)
  const api = apiClient(server.url, before.workerToken)

  const applied = await runSql(STAND_IN_DATABASE_URL, "select from drizzle.__drizzle_migrations")
  const migrations = readdirSync(join(import.meta.dirname, "../migrations"))
  expect(applied).toHaveLength(migrations.filter((name) => name.endsWith(".sql")).length)

  expect(await api.get("/me/export")).toMatchObject(before.exported)
  for (const [url, sha256] of Object.entries(before.sha256ByFile)) {
    expect(sha256Of(await api.get(url)), url).toBe(sha256)
  }

  for (const [path, answer] of Object.entries<object>(before.adminAnswers ?? {})) {
    expect(await admin.get(path), path).toMatchObject(answer)
  }

  const { invitationState } = await admin.get(`/admin/workers/${before.exported.worker.id}`)
  expect(invitationState).toBe("signed_in")

  const [{ id: oldVisit, siteName, checkOutSource = "phone" }] = before.exported.attendance
  await admin.patch(`/admin/sites/${before.site.id}`, { name: "Renamed" })
  expect(await admin.get(`/admin/attendance/${oldVisit}`)).toMatchObject({
    checkOutSource,
  })
  expect(await admin.get(`/admin/attendance/${oldVisit}/declaration`)).toMatchObject({
    siteName,
    fullName: before.exported.worker.fullName,
    statementsShown: DECLARATION_STATEMENTS,
  })

  const upload = async (purpose, file) =>
    (await api.post("/uploads", form({ clientId: randomUUID(), purpose }, file))).url
  const { id } = await checkIn({ api, upload }, before.site)
  const { onSite } = await admin.get(`/admin/sites/${before.site.id}/roll-call`)
  expect(onSite).toMatchObject([{ attendanceId: id }])
  const wardensList = await apiClient(server.url, before.wardenSecret ?? LINK_SECRET).get(
    "/roll-call/list",
  )
  expect(wardensList.onSite).toMatchObject([{ fullName: before.exported.worker.fullName }])
})

test("an upgrade outlasts the time limit that a hosted database puts on statements", async () => {
  const url = await restore("0.2.0")
  await runSql(
    url,
    `create function be_slow() returns trigger language plpgsql
       as 'begin perform pg_sleep(1.2); return null; end';
     create trigger slow before update on workers execute function be_slow();
     alter database ${new URL(url).pathname.slice(1)} set statement_timeout = '1s'`,
  )
  await (await openPostgres(url)).close()
  expect(await runSql(url, "select from workers where invited_at is null")).toEqual([])
})
