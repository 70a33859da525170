import { setTimeout as sleep } from "node:timers/promises"
import { eq } from "drizzle-orm"
import { afterAll, expect, test } from "vitest"
import { documentSignatures } from "../src/db/schema/documents"
import { files } from "../src/db/schema/files"
import { fileIdIn } from "../src/files/urls"
import { finishJob } from "../src/stamping/jobs"
import { TRIES_WITH_ORIGINAL } from "../src/stamping/service"
import { pageTexts } from "./support/poppler"
import { giveDocument, sign, stampedCopyUrl } from "./support/records"
import { startTestServer } from "./support/test-server"

const server = await startTestServer({ logger: false })
afterAll(server.stop)
const { system } = server.database
const company = await server.addCompany()

const jobOf = async (assignment) =>
  (
    await system
      .select()
      .from(documentSignatures)
      .where(eq(documentSignatures.assignmentId, assignment.id))
  )[0]

test("field case: a copy that keeps failing blocks no other, and ends as the record alone", async () => {
  const worker = await company.addWorker()
  const [broken, sound] = [await giveDocument(company, worker), await giveDocument(company, worker)]
  await system
    .update(files)
    .set({ content: Buffer.from("rotted") })
    .where(eq(files.id, fileIdIn(broken.document.fileUrl)))
  await sign(worker, broken)
  await sign(worker, sound)
  await stampedCopyUrl(worker, sound)
  expect((await jobOf(broken)).stampedFileId).toBeNull()

  await system
    .update(documentSignatures)
    .set({ stampAttempts: TRIES_WITH_ORIGINAL, stampDueAt: new Date(0).toISOString() })
    .where(eq(documentSignatures.assignmentId, broken.id))
  const copy = await worker.api.get(await stampedCopyUrl(worker, broken))
  expect(pageTexts(copy)).toEqual([expect.stringMatching(/couldn't be joined.*Sam Sample/)])
})

test("a copy that is finished twice, or after its worker's erasure, is not stored", async () => {
  const worker = await company.addWorker()
  const assignment = await giveDocument(company, worker)
  await sign(worker, assignment)
  await stampedCopyUrl(worker, assignment)
  const job = await jobOf(assignment)
  const copy = { content: Buffer.from("late"), sha256: "" }
  const finishLate = async () => {
    await server.database.transact({ role: "system" }, (db) => finishJob(db, job, null, copy))
    return system.$count(files, eq(files.workerId, worker.id))
  }
  expect(await finishLate()).toBe(2)
  await company.admin.post(`/admin/workers/${worker.id}/deactivate`)
  await company.admin.post(`/admin/workers/${worker.id}/erase`)
  expect(await finishLate()).toBe(0)
})

test("erasing workers as they sign leaves nothing of theirs, and stamping goes on", async () => {
  for (const delay of [0, 20, 40, 80]) {
    const worker = await company.addWorker()
    await sign(worker, await giveDocument(company, worker))
    await sleep(delay)
    await company.admin.post(`/admin/workers/${worker.id}/deactivate`)
    await company.admin.post(`/admin/workers/${worker.id}/erase`)
    const next = await company.addWorker()
    const assignment = await giveDocument(company, next)
    await sign(next, assignment)
    await stampedCopyUrl(next, assignment)
    expect(await system.$count(files, eq(files.workerId, worker.id))).toBe(0)
  }
})
