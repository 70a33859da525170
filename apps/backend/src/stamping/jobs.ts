import { and, eq, isNull, lte, sql } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { documentSignatures } from "../db/schema/documents"
import { files } from "../db/schema/files"
import { workers } from "../db/schema/workers"
import type { StampedCopy } from "./messages"

/** A signature with no stamped copy yet. There is no other queue, so none can be lost. */
export type Job = typeof documentSignatures.$inferSelect

const { id, stampAttempts, stampDueAt, stampedFileId, receivedAt } = documentSignatures

/**
 * Takes the next job and puts it off, by 10 s at first and doubling up to about 10 minutes. That
 * keeps other servers away, and brings the job round again if this one fails or dies.
 */
export async function claimJob(system: Db): Promise<Job | undefined> {
  const next = system
    .select({ id })
    .from(documentSignatures)
    .where(and(isNull(stampedFileId), lte(stampDueAt, sql`now()`)))
    .orderBy(stampAttempts, receivedAt)
    .limit(1)
    .for("update", { skipLocked: true })
  const [job] = await system
    .update(documentSignatures)
    .set({
      stampAttempts: sql`${stampAttempts} + 1`,
      stampDueAt: sql`now() + interval '10 seconds' * 2 ^ least(${stampAttempts}, 6)`,
    })
    .where(eq(id, next))
    .returning()
  return job
}

/** Stores nothing if the worker has been erased meanwhile, or another server got there first. */
export async function finishJob(
  db: Db,
  job: Job,
  baseFileId: string | null,
  copy: StampedCopy,
): Promise<void> {
  const { companyId, workerId } = job
  // The worker before their signature: erasure locks in that order too.
  await db.select({ id: workers.id }).from(workers).where(eq(workers.id, workerId)).for("key share")
  const [unstamped] = await db
    .select({ id })
    .from(documentSignatures)
    .where(and(eq(id, job.id), isNull(stampedFileId)))
    .for("update")
  if (!unstamped) return

  const file = onlyRow(
    await db
      .insert(files)
      .values({
        companyId,
        workerId,
        purpose: "stamped_copy",
        type: "application/pdf",
        sha256: copy.sha256,
        content: Buffer.from(copy.content),
        baseFileId,
      })
      .returning({ id: files.id }),
  )
  await db.update(documentSignatures).set({ stampedFileId: file.id }).where(eq(id, job.id))
}
