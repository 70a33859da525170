import { SECOND_MS } from "@cwc/domain"
import type { FastifyBaseLogger } from "fastify"
import type { Database, Transact } from "../db/database"
import { openFile, SLICE_BYTES } from "../files/open"
import { Refusal } from "../http/refusals"
import { loggableError } from "../logging"
import { claimJob, finishJob, type Job } from "./jobs"
import type { Flaw } from "./messages"
import { createPdfWorker } from "./pdf-worker"
import { readStamp, trialStamp } from "./stamps"

const SWEEP_INTERVAL_MS = 5 * SECOND_MS

/** After this many tries, about five minutes' worth, the worker gets the signature page alone. */
export const TRIES_WITH_ORIGINAL = 5

const FLAW_MESSAGES: Record<Flaw, string> = {
  locked: "That PDF is locked with a password. Save a copy without one.",
  no_pages: "That PDF has no pages.",
  damaged: "That PDF is damaged or cut short. Save it again.",
  too_complex: "That PDF is too complex to stamp. Print it to a new PDF and upload that.",
}

export interface Stamping {
  /** Refuses, with the cause, a PDF that could not be stamped once signed. */
  tryOn(pdf: Buffer): Promise<void>
  /** Says that there is a new signature, so that it need not wait for the next sweep. */
  wake(): void
  close(): Promise<void>
}

function* inSlices(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES)
  }
}

/** Makes the stamped copy of every signature that lacks one, from now until it is closed. */
export function startStamping(database: Database, log: FastifyBaseLogger): Stamping {
  const pdfWorker = createPdfWorker()
  const transact: Transact = (work) => database.transact({ role: "system" }, work)
  let sweeping: Promise<void> | undefined
  let wanted = false
  let closed = false

  function report(error: unknown, signatureId?: string): void {
    if (!closed) log.error({ failure: loggableError(error), signatureId }, "stamping failed")
  }

  async function makeCopy(job: Job): Promise<void> {
    const order = await readStamp(transact, job)
    if (!order) return
    const fileId = order.originalFileId
    const original =
      job.stampAttempts > TRIES_WITH_ORIGINAL
        ? null
        : { fileId, ...(await openFile(transact, fileId)) }
    const reply = await pdfWorker.stamp(original, order.stamp)
    if ("flaw" in reply) throw Object.assign(new Error("Unstampable"), { code: reply.flaw })
    await transact((db) => finishJob(db, job, fileId, reply.copy))
  }

  async function sweep(): Promise<void> {
    while (wanted && !closed) {
      wanted = false
      const job = await claimJob(database.system).catch(report)
      if (!job) continue
      await makeCopy(job).catch((error: unknown) => report(error, job.id))
      wanted = true
    }
    sweeping = undefined
  }

  function wake(): void {
    wanted = true
    sweeping ??= sweep()
  }

  const timer = setInterval(wake, SWEEP_INTERVAL_MS).unref()
  wake()

  return {
    async tryOn(pdf) {
      const reply = await pdfWorker.stamp(
        { size: pdf.length, slices: inSlices(pdf) },
        await trialStamp(),
      )
      if ("flaw" in reply) throw new Refusal("bad_file", FLAW_MESSAGES[reply.flaw])
    },
    wake,
    async close() {
      closed = true
      clearInterval(timer)
      await Promise.all([pdfWorker.close(), sweeping])
    },
  }
}
