import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, expect, onTestFinished, test } from "vitest"
import { checkIn } from "./support/check-in"
import { runDocumented } from "./support/deployment-page"
import { startSmtpServer } from "./support/smtp"
import { spawnServer, spawnStandIn } from "./support/stand-in-process"
import { createDatabase, runSql, startTempPostgres } from "./support/temp-postgres"

// Roles belong to a whole cluster, so these tests have their own.
const cluster = await startTempPostgres()
const folder = mkdtempSync(join(tmpdir(), "cwc-roles-"))
const smtp = await startSmtpServer()
afterAll(async () => {
  await smtp.stop()
  cluster.stop()
  rmSync(folder, { recursive: true })
})

const as = (username: string, url: string) => Object.assign(new URL(url), { username }).href

async function checkInOn(url: string) {
  const server = await spawnStandIn({ STAND_IN_DATABASE_URL: url })
  try {
    const company = await server.addCompany()
    const worker = await company.addWorker()
    await checkIn(worker, await company.addSite([worker]))
  } finally {
    await server.stop()
  }
}

const inUse = await createDatabase(cluster.superuserUrl)
await checkInOn(inUse.url)

test.each([
  ["reader", "grant pg_read_all_data to reader"],
  [
    "cwc_backup",
    `grant usage on schema drizzle to cwc_backup;
     grant select on all tables in schema public, drizzle to cwc_backup;
     grant select on all sequences in schema public, drizzle to cwc_backup`,
  ],
])(
  "a backup by %s, who is shown no rows, fails loudly and says what to do",
  async (role, grants) => {
    await runSql(inUse.superuserUrl, `create role ${role} login; ${grants}`)
    const backUp = () => runDocumented("Back up", folder, { DATABASE_URL: as(role, inUse.url) })
    await expect(backUp()).rejects.toThrow(`alter role ${role} bypassrls`)

    await runSql(inUse.superuserUrl, `alter role ${role} bypassrls`)
    await backUp()
    const restored = await createDatabase(cluster.superuserUrl)
    await runDocumented("Restore", folder, { DATABASE_URL: restored.url })
    expect(await runSql(restored.superuserUrl, "select from declarations")).toHaveLength(1)
  },
)

test.each([
  [
    "the roles belong to someone else",
    "tenant",
    "create role tenant login; alter database NAME owner to tenant",
    /may not make or use the server's roles/,
  ],
  [
    "the schema public isn't writable",
    "cwc",
    "alter schema public owner to postgres; revoke all on schema public from public",
    /may not create tables/,
  ],
])("where %s, one line gives the cause and a cure that works", async (_, role, arrange, cause) => {
  const { url, superuserUrl } = await createDatabase(cluster.superuserUrl)
  await runSql(superuserUrl, arrange.replace("NAME", new URL(url).pathname.slice(1)))
  const output = await spawnServer("serve", {
    DATABASE_URL: as(role, url),
    PUBLIC_URL: "https://checkin.example.com",
    SMTP_URL: smtp.url,
    AUTH_SECRET: "auth-secret-for-tests-only-0123456789",
  }).then(
    (server) => onTestFinished(() => server.stop()),
    (error) => error.message,
  )
  expect(output).toMatch(/Can't start:\n {2}DATABASE_URL .*\n$/)
  expect(output).toMatch(cause)
  await runSql(superuserUrl, output.split("run: ")[1])
  await checkInOn(as(role, url))
})
