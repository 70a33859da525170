import { attendanceSchema, declarationSchema, instantSchema } from "@cwc/domain"
import { asc, eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { readAttendance } from "./records"

const answer = z.boolean().nullable()

export const exportedVisitSchema = attendanceSchema.extend({
  startedAt: instantSchema.describe("checkInAt, corrected for the phone's clock."),
  endedAt: instantSchema.nullable(),
  ppe: answer,
  ramsAck: answer,
  fitForWork: answer,
  masterAgreementAccepted: answer,
  agreementVersion: declarationSchema.shape.agreementVersion.nullable(),
  rams: declarationSchema.shape.rams.nullable(),
})

/** All that is held on one worker's visits, oldest first. */
export function exportVisits(
  db: Db,
  workerId: string,
): Promise<z.infer<typeof exportedVisitSchema>[]> {
  return readAttendance(db, {
    where: eq(attendance.workerId, workerId),
    orderBy: [asc(attendance.startedAt)],
    limit: Number.MAX_SAFE_INTEGER,
  })
}
