import { idSchema, KEEPABLE_RECORDS, londonDate, paragraphSchema } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import { unpackBatches } from "../access-log/batches"
import { logAccess } from "../access-log/log-access"
import { asSystem } from "../db/as-system"
import { workers } from "../db/schema/workers"
import { forgetAnswers } from "../http/idempotency"
import { Refusal } from "../http/refusals"
import { defineRoute, idParams } from "../http/route"
import { languagesReadBy } from "../workers/languages-read"
import { keptSchema, readWorker } from "../workers/records"
import { eraseAllBut } from "./keep"
import { erasedMail } from "./mail"
import { erasurePreviewSchema, findObstacles, previewErasure } from "./preview"

const keepSchema = z.object({
  records: keptSchema.shape.records
    .min(1, "Say which records to keep: safety, pay or both.")
    .overwrite((chosen) => KEEPABLE_RECORDS.filter((records) => chosen.includes(records))),
  reason: paragraphSchema("the reason for keeping them", 500).describe("The worker is told it."),
  until: keptSchema.shape.until.refine(
    (date) => date > londonDate(Date.now()),
    "Choose an end date after today.",
  ),
})

const showErasure = defineRoute({
  method: "GET",
  url: "/admin/workers/:id/erasure",
  callers: ["owner"],
  operationId: "previewErasure",
  summary: "What erasing a worker would remove, and what stands in its way",
  params: idParams,
  response: erasurePreviewSchema,
  handle: ({ caller, params: { id }, transact }) =>
    transact(async (db) => {
      const worker = await readWorker(db, id)
      await logAccess(db, caller, "erasure.read", [id])
      return previewErasure(db, worker)
    }),
})

const eraseWorker = defineRoute({
  method: "POST",
  url: "/admin/workers/:id/erase",
  callers: ["owner"],
  operationId: "eraseWorker",
  summary: "Remove a worker's records and files, except any to keep. This can't be undone",
  params: idParams,
  // Strict, since a misspelt `keep` would otherwise erase everything.
  body: z.strictObject({ keep: keepSchema.optional() }),
  response: z.object({ id: idSchema, erased: z.literal(true), kept: keptSchema.optional() }),
  handle: ({ caller, params: { id }, body: { keep }, transact, services }) =>
    transact(async (db) => {
      await unpackBatches(db, caller)
      // The lock waits for a check-in or a claim that is being written, so the next queries see it.
      await db.select({ id: workers.id }).from(workers).where(eq(workers.id, id)).for("update")
      const worker = await readWorker(db, id)
      const obstacles = await findObstacles(db, worker)
      if (obstacles.length > 0) {
        throw new Refusal("wrong_state", obstacles.map(({ message }) => message).join(" "))
      }
      const gone = keep?.records.find((records) => worker.kept?.records.includes(records) === false)
      if (gone) throw new Refusal("wrong_state", `Their ${gone} records have already been erased.`)

      const languages = await languagesReadBy(db, id)
      if (keep) await asSystem(db, caller, () => eraseAllBut(db, id, keep))
      // The entry outlasts the worker, and then says only who erased somebody, and when.
      await logAccess(db, caller, "erasure.change", [id])
      if (!keep) await db.delete(workers).where(eq(workers.id, id))
      await forgetAnswers(db, caller.companyId)
      // An address that nobody ever signed in with may be a stranger's.
      if (worker.firstSignedInAt)
        await services.outbox.queue(db, erasedMail(worker, keep, languages))
      return { id, erased: true as const, kept: keep }
    }),
})

export const erasureRoutes = [showErasure, eraseWorker]
