import {
  attendanceSchema,
  declarationSchema,
  languageSchema,
  ppeListSchema,
  siteRecordSchema,
  statementsSchema,
} from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { correctionsColumn } from "./corrections"
import { declarationIdColumn, flagsOf, stateOf } from "./records"

const answer = z.boolean().nullable()
const { startedAt, endedAt, enteredAt, reviewFlags, reviewedAt, reviewedBy, corrections } =
  siteRecordSchema.shape

export const exportedVisitSchema = attendanceSchema.extend({
  startedAt,
  endedAt,
  enteredAt,
  reviewFlags,
  reviewedAt,
  reviewedBy,
  corrections,
  ppe: answer,
  ramsAck: answer,
  fitForWork: answer,
  masterAgreementAccepted: answer,
  agreementVersion: declarationSchema.shape.agreementVersion.nullable(),
  rams: declarationSchema.shape.rams.nullable(),
  shown: z
    .object({
      language: languageSchema,
      statements: statementsSchema,
      english: statementsSchema.optional(),
      requiredPpe: ppeListSchema,
      ppeNames: z.array(z.string()).optional(),
      fullName: z.string(),
    })
    .nullable(),
})

/** All that is held on one worker's visits, oldest first. */
export async function exportVisits(
  db: Db,
  workerId: string,
): Promise<z.infer<typeof exportedVisitSchema>[]> {
  const rows = await db
    .select({
      visit: attendance,
      declarationId: declarationIdColumn,
      earlierTimes: correctionsColumn,
    })
    .from(attendance)
    .where(eq(attendance.workerId, workerId))
    .orderBy(attendance.startedAt)
  return rows.map(({ visit, declarationId, earlierTimes }) => ({
    state: stateOf(visit.endedAt),
    ...visit,
    reviewFlags: flagsOf(visit.reviewFlags, declarationId),
    corrections: earlierTimes,
  }))
}
