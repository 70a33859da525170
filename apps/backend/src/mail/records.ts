import { DAY_MS, HOUR_MS, idSchema, instantSchema, type StaffRole } from "@cwc/domain"
import { and, lt, ne, sql } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { MAIL_CAUSES, MAIL_KINDS, MAIL_STATUSES, type MailCause } from "../db/mail-states"
import type { PageWindow } from "../db/paging"
import { mailOutbox } from "../db/schema/jobs"
import { fromNow } from "../jobs/from-now"
import type { Sweep } from "../jobs/sweeps"

const KEPT_MS = 30 * DAY_MS

export const mailRecordSchema = z
  .object({
    id: idSchema,
    kind: z.enum(MAIL_KINDS),
    workerId: idSchema.nullable(),
    to: z
      .string()
      .nullable()
      .describe("Null once sent, for an erasure notice, and for a site manager."),
    status: z.enum(MAIL_STATUSES),
    cause: z.string().nullable().describe("Why the last try failed, as a sentence."),
    queuedAt: instantSchema,
    sentAt: instantSchema.nullable(),
  })
  .meta({ id: "Mail" })
export type MailRecord = z.infer<typeof mailRecordSchema>

const { id, kind, workerId, recipient, status, cause, queuedAt, sentAt } = mailOutbox
const columns = {
  id,
  kind,
  workerId,
  to: sql<string | null>`null`,
  status,
  cause,
  queuedAt,
  sentAt,
}

function inWords(row: MailRecord & { cause: MailCause | null }): MailRecord {
  return { ...row, cause: row.cause && MAIL_CAUSES[row.cause] }
}

export async function readMail(
  db: Db,
  window: PageWindow,
  role: StaffRole | "worker",
): Promise<MailRecord[]> {
  const rows = await db
    .select(role === "owner" ? { ...columns, to: sql<string | null>`${recipient}` } : columns)
    .from(mailOutbox)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  return rows.map(inWords)
}

export const oldMailSweep: Sweep = {
  name: "old mail",
  everyMs: HOUR_MS,
  async run(transact) {
    const isOld = lt(queuedAt, fromNow(-KEPT_MS))
    // An invitation stays, since it shows the office whether its worker was ever reached.
    await transact((db) => db.delete(mailOutbox).where(and(isOld, ne(kind, "invitation"))))
  },
}
