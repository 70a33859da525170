import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { expect, onTestFinished, test } from "vitest"
import { assignments } from "../src/db/schema/documents"
import { payPeriods } from "../src/db/schema/pay"
import { giveDocument, periodRequest } from "./support/records"
import { samplePdf } from "./support/sample-files"
import { runSql } from "./support/temp-postgres"
import { startTestServer } from "./support/test-server"

const MIGRATION = new URL(
  "../migrations/0006_mark_hand_assignments_and_settled_periods.sql",
  import.meta.url,
)

test("after an upgrade, what was assigned by hand still stands, and paid periods are settled", async () => {
  const { addCompany, database, postgres, stop } = await startTestServer()
  onTestFinished(stop)
  const company = await addCompany()
  const worker = await company.addWorker()
  const rams = await company.addDocument(await samplePdf(1))
  const site = await company.addSite([worker], { ramsDocIds: [rams.id] })
  const byHand = await giveDocument(company, worker)
  const { id } = await company.admin.post("/admin/pay-periods", periodRequest(worker, site))
  await worker.api.post(`/pay-periods/${id}/confirm`, { clientId: randomUUID(), revision: 1 })
  await company.admin.post(`/admin/pay-periods/${id}/state`, { state: "paid" })

  await database.system.update(assignments).set({ byHand: false })
  await database.system.update(payPeriods).set({ settled: false })
  await runSql((postgres as { url: string }).url, readFileSync(MIGRATION, "utf8"))

  await company.admin.patch(`/admin/sites/${site.id}`, { ramsDocIds: [] })
  expect((await worker.api.get("/assignments")).items).toMatchObject([{ id: byHand.id }])
  expect(await database.system.select().from(payPeriods)).toMatchObject([{ settled: true }])
})
