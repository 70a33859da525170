import type { Database, Transact } from "../db/database"
import { openFile, SLICE_BYTES } from "../files/open"
import { Refusal } from "../http/refusals"
import type { JobRunner } from "../jobs/runner"
import { claimJob, finishJob, type Job } from "./jobs"
import type { Flaw } from "./messages"
import { createPdfWorker } from "./pdf-worker"
import { readStamp, trialStamp } from "./stamps"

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
  /** Says that there is a new signature, so that it need not wait for the next poll. */
  wake(): void
  close(): Promise<void>
}

function* inSlices(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES)
  }
}

/** Makes the stamped copy of every signature that lacks one, from now until it is closed. */
export function startStamping(jobs: JobRunner, database: Database): Stamping {
  const pdfWorker = createPdfWorker()
  const transact: Transact = (work) => database.transact({ role: "system" }, work)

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

  const queue = jobs.addQueue({
    name: "stamping",
    concurrency: 1,
    claim: () => claimJob(database.system),
    run: makeCopy,
  })

  return {
    async tryOn(pdf) {
      const reply = await pdfWorker.stamp(
        { size: pdf.length, slices: inSlices(pdf) },
        await trialStamp(),
      )
      if ("flaw" in reply) throw new Refusal("bad_file", FLAW_MESSAGES[reply.flaw])
    },
    wake: () => queue.wake(),
    close: () => pdfWorker.close(),
  }
}
