// Saves this release's backup and answers for upgrade.postgres.test.ts. Run it once, when releasing:
// npm run build -- backend && npx tsx apps/backend/test/releases/record.ts
import { execFileSync } from "node:child_process"
import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { version } from "../../package.json"
import { addPerson } from "../privacy/person"
import { sha256Of } from "../support/check-in"
import { addStaff } from "../support/staff"
import { spawnStandIn } from "../support/stand-in-process"
import { createDatabase, postgresProgram, startTempPostgres } from "../support/temp-postgres"

// These fields change as time passes.
const CHANGING = ["exportedAt", "lastUsedAt", "mail"]

const cluster = await startTempPostgres()
const { url } = await createDatabase(cluster.superuserUrl)
const server = await spawnStandIn({ STAND_IN_DATABASE_URL: url })
try {
  const company = await server.addCompany()
  const { worker, workplace } = await addPerson(company, "Sample")
  const { site, gate } = workplace
  await addStaff(server, company, { role: "site_manager", siteIds: [site.id] })

  const lists = ["staff", "keys", `sites/${site.id}/roll-calls`, `sites/${site.id}/visitors`]
  const adminAnswers = {}
  for (const list of lists)
    adminAnswers[`/admin/${list}`] = await company.admin.get(`/admin/${list}`)

  const exported = await worker.api.get("/me/export")
  const sha256ByFile = {}
  for (const file of exported.files)
    sha256ByFile[file.url] = sha256Of(await worker.api.get(file.url))

  const credentials = {
    adminKey: company.admin.bearer,
    workerToken: worker.token,
    wardenSecret: gate.bearer,
  }
  const name = join(import.meta.dirname, version)
  const answers = { ...credentials, site, sha256ByFile, exported, adminAnswers }
  writeFileSync(
    `${name}.json`,
    JSON.stringify(answers, (key, value) => (CHANGING.includes(key) ? undefined : value), 2),
  )
  const dump = ["--enable-row-security", "--format", "custom", "--file", `${name}.dump`, url]
  execFileSync(postgresProgram("pg_dump"), dump)
} finally {
  await server.stop()
  cluster.stop()
}
