import { and, eq, notExists, type SQL, sql } from "drizzle-orm"
import type { AnyPgColumn } from "drizzle-orm/pg-core"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { attendance, declarations } from "../db/schema/attendance"
import { certifications } from "../db/schema/certifications"
import { documentSignatures } from "../db/schema/documents"
import { files } from "../db/schema/files"
import {
  claimDecisions,
  claimReceipts,
  claims,
  hoursEntries,
  payPeriods,
  periodSteps,
} from "../db/schema/pay"

// Retention and erasure both remove records through these, which need the system's rights.

const FILE_CITATIONS = [
  [declarations, declarations.signatureFileId],
  [documentSignatures, documentSignatures.signatureFileId],
  [documentSignatures, documentSignatures.stampedFileId],
  [certifications, certifications.photoFileId],
  [claimReceipts, claimReceipts.fileId],
] as const

export const hasPosition = sql`(${attendance.checkInLat} is not null or ${attendance.checkOutLat} is not null)`

export async function removePositions(db: Db, which: SQL): Promise<void> {
  await db
    .update(attendance)
    .set({
      checkInLat: null,
      checkInLng: null,
      checkInAccuracyM: null,
      checkOutLat: null,
      checkOutLng: null,
    })
    .where(which)
}

/** Gives the ids of the signatures that they cited. */
export async function removeVisits(db: Db, which: SQL): Promise<string[]> {
  const ids = await idsOf(db, attendance.id, which)
  const signed = await db
    .delete(declarations)
    .where(isAnyOf(declarations.attendanceId, ids))
    .returning({ fileId: declarations.signatureFileId })
  await db.delete(attendance).where(isAnyOf(attendance.id, ids))
  return signed.map(({ fileId }) => fileId)
}

/** Leaves only whose they were, and their dates. Gives their ids. */
export async function emptyPayPeriods(db: Db, which: SQL): Promise<string[]> {
  const ids = await idsOf(db, payPeriods.id, which)
  await db.delete(hoursEntries).where(isAnyOf(hoursEntries.periodId, ids))
  await db.delete(periodSteps).where(isAnyOf(periodSteps.periodId, ids))
  return ids
}

export async function removePayPeriods(db: Db, which: SQL): Promise<void> {
  const ids = await emptyPayPeriods(db, which)
  await db.delete(payPeriods).where(isAnyOf(payPeriods.id, ids))
}

/** Gives the ids of the receipts that they cited. */
export async function removeClaims(db: Db, which: SQL): Promise<string[]> {
  const ids = await idsOf(db, claims.id, which)
  const receipts = await db
    .delete(claimReceipts)
    .where(isAnyOf(claimReceipts.claimId, ids))
    .returning({ fileId: claimReceipts.fileId })
  await db.delete(claimDecisions).where(isAnyOf(claimDecisions.claimId, ids))
  await db.delete(claims).where(isAnyOf(claims.id, ids))
  return receipts.map(({ fileId }) => fileId)
}

/** A file that some record still cites stays. */
export async function removeUncitedFiles(db: Db, workerId: string, which?: SQL): Promise<void> {
  const uncited = FILE_CITATIONS.map(([table, fileId]) =>
    notExists(
      db
        .select({ fileId })
        .from(table)
        .where(and(eq(table.workerId, workerId), eq(fileId, files.id))),
    ),
  )
  await db.delete(files).where(and(eq(files.workerId, workerId), which, ...uncited))
}

/** Read once, since a condition may depend on the very rows that are about to go. */
async function idsOf(
  db: Db,
  id: AnyPgColumn<{ data: string; notNull: true }>,
  which: SQL,
): Promise<string[]> {
  return (await db.select({ id }).from(id.table).where(which)).map((row) => row.id)
}
