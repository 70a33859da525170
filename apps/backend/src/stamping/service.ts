import type { Database, Transact } from "../db/database"
import { openFile, SLICE_BYTES } from "../files/open"
import { Refusal } from "../http/refusals"
import type { JobRunner } from "../jobs/runner"
import { claimJob, finishJob, type Job } from "./jobs"
import type { Flaw, PdfWorkerReply, Stamp } from "./messages"
import { createPdfWorker } from "./pdf-worker"
import { findRepaired, storeRepaired } from "./repaired-originals"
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
  /** Refuses, with the cause, a PDF that is locked or damaged. */
  tryOpening(pdf: Buffer): Promise<void>
  /** Refuses, with the cause, a PDF that could not be stamped once signed. */
  tryOn(pdf: Buffer): Promise<void>
  /** Says that there is a new signature, so that it need not wait for the next poll. */
  wake(): void
  close(): Promise<void>
}

function* inSlices(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES)
  }
}

/** A file that still asks for repair after one is past repairing. */
const flawOf = (reply: PdfWorkerReply): Flaw => ("flaw" in reply ? reply.flaw : "damaged")

/** Makes the stamped copy of every signature that lacks one, from now until it is closed. */
export function startStamping(jobs: JobRunner, database: Database): Stamping {
  const pdfWorker = createPdfWorker()
  const transact: Transact = (work) => database.transact({ role: "system" }, work)

  async function stampFile(fileId: string | null, stamp: Stamp): Promise<PdfWorkerReply> {
    return pdfWorker.stamp(fileId ? { fileId, ...(await openFile(transact, fileId)) } : null, stamp)
  }

  async function trial(pdf: Uint8Array): Promise<PdfWorkerReply> {
    return pdfWorker.stamp({ size: pdf.length, slices: inSlices(pdf) }, await trialStamp())
  }

  async function makeCopy(job: Job): Promise<void> {
    const order = await readStamp(transact, job)
    if (!order) return
    const { stamp, originalFileId } = order
    let baseFileId =
      job.stampAttempts > TRIES_WITH_ORIGINAL
        ? null
        : ((await findRepaired(database.system, originalFileId)) ?? originalFileId)
    let reply = await stampFile(baseFileId, stamp)
    if ("repaired" in reply) {
      baseFileId = await storeRepaired(
        database.system,
        job.companyId,
        originalFileId,
        reply.repaired,
      )
      reply = await stampFile(baseFileId, stamp)
    }
    if (!("copy" in reply)) throw Object.assign(new Error("Unstampable"), { code: flawOf(reply) })
    const { copy } = reply
    await transact((db) => finishJob(db, job, baseFileId, copy))
  }

  const queue = jobs.addQueue({
    name: "stamping",
    concurrency: 1,
    claim: () => claimJob(database.system),
    run: makeCopy,
  })

  return {
    async tryOpening(pdf) {
      const reply = await pdfWorker.open({ size: pdf.length, slices: inSlices(pdf) })
      if ("flaw" in reply) throw new Refusal("bad_file", FLAW_MESSAGES[reply.flaw])
    },
    async tryOn(pdf) {
      let reply = await trial(pdf)
      if ("repaired" in reply) reply = await trial(reply.repaired)
      if (!("copy" in reply)) throw new Refusal("bad_file", FLAW_MESSAGES[flawOf(reply)])
    },
    wake: () => queue.wake(),
    close: () => pdfWorker.close(),
  }
}
