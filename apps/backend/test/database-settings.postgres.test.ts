import { expect, inject, onTestFinished, test } from "vitest"
import { checkIn, checkOut } from "./support/check-in"
import { spawnStandIn } from "./support/stand-in-process"
import { createDatabase, runSql } from "./support/temp-postgres"

test("times are right whatever the database's own time zone and style of date", async () => {
  const { url } = await createDatabase(inject("superuserUrl"))
  const database = `database ${new URL(url).pathname.slice(1)}`
  await runSql(url, `alter ${database} set datestyle = 'SQL, DMY'`)
  await runSql(url, `alter ${database} set timezone = 'Asia/Kathmandu'`)
  const server = await spawnStandIn({ STAND_IN_DATABASE_URL: url })
  onTestFinished(() => server.stop())
  const company = await server.addCompany()
  const worker = await company.addWorker()

  const checkInAt = `${new Date().getFullYear() - 1}-02-03T07:00:00.000Z`
  const checkOutAt = checkInAt.replace("T07", "T16")
  const visit = await checkIn(worker, await company.addSite([worker]), { checkInAt })
  await checkOut(worker, visit, { checkOutAt })
  expect((await worker.api.get("/attendance")).items).toMatchObject([{ checkInAt, checkOutAt }])
})
