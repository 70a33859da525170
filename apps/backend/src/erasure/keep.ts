import { HOUR_MS, londonDate } from "@cwc/domain"
import { and, eq, isNull, lt, type SQL, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { oneRow } from "../db/paging"
import { accessLogWorkers } from "../db/schema/access-log"
import { attendance } from "../db/schema/attendance"
import { certifications } from "../db/schema/certifications"
import { assignments, documentSignatures } from "../db/schema/documents"
import { mailOutbox } from "../db/schema/jobs"
import { claims, payPeriods } from "../db/schema/pay"
import { rollCallMarks, rollCallPeople } from "../db/schema/roll-call"
import { authorizationCodes } from "../db/schema/sign-in"
import { siteWorkers } from "../db/schema/sites"
import { deletionRequests, workers, workerTokens } from "../db/schema/workers"
import { forgetAnswers } from "../http/idempotency"
import type { Sweep } from "../jobs/sweeps"
import {
  removeClaims,
  removePayPeriods,
  removePositions,
  removeUncitedFiles,
  removeVisits,
} from "../retention/removals"
import { NO_INVITE_LINK } from "../workers/invitation"
import { type Kept, readWorkers } from "../workers/records"
import { findObstacles, type WorkerTable } from "./preview"

const NEVER_KEPT = [
  workerTokens,
  authorizationCodes,
  mailOutbox,
  deletionRequests,
  accessLogWorkers,
]
/** Those besides visits. A table comes before any that it cites. */
const SAFETY_RECORDS = [
  rollCallPeople,
  rollCallMarks,
  documentSignatures,
  assignments,
  certifications,
  siteWorkers,
]

/** Erases all but a worker's name and the records to keep. It needs the system's rights. */
export async function eraseAllBut(db: Db, id: string, kept: Kept): Promise<void> {
  const theirs = (table: WorkerTable): SQL => eq(table.workerId, id)

  for (const table of NEVER_KEPT) await db.delete(table).where(theirs(table))
  if (kept.records.includes("safety")) {
    await removePositions(db, theirs(attendance))
    // A saved fire list repeats the trade, and may hold a few letters of the address.
    await db
      .update(rollCallPeople)
      .set({ person: sql`(${rollCallPeople.person} - 'hint') || '{"detail": ""}'` })
      .where(theirs(rollCallPeople))
    await db
      .update(siteWorkers)
      .set({ withdrawnAt: sql`now()` })
      .where(and(theirs(siteWorkers), isNull(siteWorkers.withdrawnAt)))
  } else {
    await removeVisits(db, theirs(attendance))
    for (const table of SAFETY_RECORDS) await db.delete(table).where(theirs(table))
  }
  if (!kept.records.includes("pay")) {
    await removePayPeriods(db, theirs(payPeriods))
    await removeClaims(db, theirs(claims))
  }
  await removeUncitedFiles(db, id)

  await db
    .update(workers)
    .set({
      // No mail can be sent to .invalid, and the real address is free to be invited again.
      email: `${id}@erased.invalid`,
      authSubject: sql`gen_random_uuid()`,
      inviteTokenHash: NO_INVITE_LINK,
      trade: "",
      phoneVerified: false,
      requiredCertTypes: [],
      invitedAt: null,
      firstSignedInAt: null,
      deactivatedAt: sql`coalesce(${workers.deactivatedAt}, now())`,
      erasedAt: sql`coalesce(${workers.erasedAt}, now())`,
      keptRecords: kept.records,
      keptReason: kept.reason,
      keptUntil: kept.until,
    })
    .where(eq(workers.id, id))
}

export const keptRecordsSweep: Sweep = {
  name: "kept records",
  everyMs: HOUR_MS,
  async run(transact) {
    const isDue = lt(workers.keptUntil, londonDate(Date.now()))
    for (const worker of await transact((db) => db.select().from(workers).where(isDue))) {
      await transact(async (db) => {
        const stillDue = and(eq(workers.id, worker.id), isDue)
        const [kept] = await readWorkers(db, oneRow(stillDue))
        // Hours that were being sent just as they were erased may be unsettled.
        if (!kept || (await findObstacles(db, kept)).length > 0) return
        await db.delete(workers).where(stillDue)
        await forgetAnswers(db, worker.companyId)
      })
    }
  },
}
