import {
  accessLogLineSchema,
  assignmentSchema,
  certificationSchema,
  claimSchema,
  claimStateSchema,
  declarationSchema,
  fileTypeSchema,
  fileUrlSchema,
  idSchema,
  instantSchema,
  payPeriodSchema,
  payPeriodStateSchema,
  phoneSchema,
} from "@cwc/domain"
import { asc, eq, type SQLWrapper } from "drizzle-orm"
import * as z from "zod"
import type { LogReader } from "../access-log/batches"
import { readLines } from "../access-log/lines"
import { exportedVisitSchema, exportVisits } from "../attendance/export"
import { readDeclarations } from "../attendance/records"
import { readCertifications } from "../certifications/records"
import type { Db } from "../db/database"
import type { PageWindow } from "../db/paging"
import { declarations } from "../db/schema/attendance"
import { certifications } from "../db/schema/certifications"
import { assignments } from "../db/schema/documents"
import { files } from "../db/schema/files"
import { mailOutbox } from "../db/schema/jobs"
import { claimDecisions, claims, payPeriods, periodSteps } from "../db/schema/pay"
import { sites, siteWorkers } from "../db/schema/sites"
import { deletionRequests, workerTokens } from "../db/schema/workers"
import { readAssignments } from "../documents/records"
import { fileUrl } from "../files/urls"
import { mailRecordSchema, readMail } from "../mail/records"
import { readClaims, readPayPeriods } from "../pay/records"
import { readWorker, workerRecordSchema } from "../workers/records"
import { exportedRollCallsSchema, exportRollCalls } from "./roll-calls"

const optionalText = z.string().nullable()

export const workerExportSchema = z
  .object({
    exportedAt: instantSchema,
    worker: workerRecordSchema.extend({ mail: z.array(mailRecordSchema.omit({ to: true })) }),
    devices: z.array(phoneSchema.omit({ current: true })),
    deletionRequests: z.array(
      z.object({ requestedAt: instantSchema, cancelledAt: instantSchema.nullable() }),
    ),
    sites: z.array(
      z.object({ id: idSchema, name: z.string(), withdrawnAt: instantSchema.nullable() }),
    ),
    attendance: z.array(exportedVisitSchema),
    declarations: z.array(declarationSchema),
    ...exportedRollCallsSchema.shape,
    assignments: z.array(assignmentSchema),
    certifications: z.array(certificationSchema),
    removedCertifications: z.array(certificationSchema.extend({ removedAt: instantSchema })),
    payPeriods: z.array(payPeriodSchema),
    // A period or claim shows only its latest reason and note. These two lists have every one.
    payPeriodSteps: z.array(
      z.object({
        periodId: idSchema,
        state: payPeriodStateSchema,
        at: instantSchema,
        disputeReason: optionalText,
        adminNote: optionalText,
        actorName: optionalText,
        entriesBefore: z
          .array(payPeriodSchema.shape.entries.element.omit({ siteName: true }))
          .nullable(),
      }),
    ),
    claims: z.array(claimSchema),
    claimDecisions: z.array(
      z.object({
        claimId: idSchema,
        state: claimStateSchema,
        at: instantSchema,
        adminNote: optionalText,
        actorName: optionalText,
      }),
    ),
    accessLog: z.array(accessLogLineSchema),
    files: z.array(
      z.object({
        id: idSchema,
        url: fileUrlSchema,
        purpose: z.string(),
        type: fileTypeSchema,
        createdAt: instantSchema,
      }),
    ),
  })
  .meta({ id: "WorkerExport" })
export type WorkerExport = z.infer<typeof workerExportSchema>

/** All that is held on one worker, oldest first. Files are only listed. */
export async function exportWorker(
  db: Db,
  reader: LogReader,
  workerId: string,
): Promise<WorkerExport> {
  const worker = await readWorker(db, workerId)
  const theirs = (table: { workerId: SQLWrapper }): PageWindow["where"] =>
    eq(table.workerId, workerId)
  const all = (table: { workerId: SQLWrapper }, time: SQLWrapper): PageWindow => ({
    where: theirs(table),
    orderBy: [asc(time)],
    limit: Number.MAX_SAFE_INTEGER,
  })

  const ownFiles = await db
    .select({ id: files.id, purpose: files.purpose, type: files.type, createdAt: files.createdAt })
    .from(files)
    .where(theirs(files))
    .orderBy(files.createdAt)
  const cards = await readCertifications(db, all(certifications, certifications.createdAt))

  return {
    exportedAt: new Date().toISOString(),
    worker: { ...worker, mail: await readMail(db, all(mailOutbox, mailOutbox.queuedAt), "worker") },
    devices: await db.select().from(workerTokens).where(theirs(workerTokens)),
    deletionRequests: await db
      .select()
      .from(deletionRequests)
      .where(theirs(deletionRequests))
      .orderBy(deletionRequests.requestedAt),
    sites: await db
      .select({ id: sites.id, name: sites.name, withdrawnAt: siteWorkers.withdrawnAt })
      .from(siteWorkers)
      .innerJoin(sites, eq(sites.id, siteWorkers.siteId))
      .where(theirs(siteWorkers))
      .orderBy(sites.createdAt),
    attendance: await exportVisits(db, workerId),
    declarations: await readDeclarations(db, all(declarations, declarations.signedAt)),
    ...(await exportRollCalls(db, workerId)),
    assignments: await readAssignments(db, all(assignments, assignments.createdAt)),
    certifications: cards.filter((card) => !card.removedAt),
    removedCertifications: cards.flatMap(({ removedAt, ...card }) =>
      removedAt ? [{ ...card, removedAt }] : [],
    ),
    payPeriods: await readPayPeriods(db, all(payPeriods, payPeriods.start)),
    payPeriodSteps: await db
      .select()
      .from(periodSteps)
      .where(theirs(periodSteps))
      .orderBy(periodSteps.at, periodSteps.position),
    claims: await readClaims(db, all(claims, claims.createdAt)),
    claimDecisions: await db
      .select()
      .from(claimDecisions)
      .where(theirs(claimDecisions))
      .orderBy(claimDecisions.at, claimDecisions.position),
    accessLog: (
      await readLines(db, reader, { limit: Number.MAX_SAFE_INTEGER - 1 }, workerId)
    ).items.reverse(),
    files: ownFiles.map((file) => ({ ...file, url: fileUrl(file.id) })),
  }
}
