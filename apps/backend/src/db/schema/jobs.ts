import { sql } from "drizzle-orm"
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import type { MailCause, MailKind, MailStatus } from "../mail-states"
import { allow, companyRows, managedWorkerRows, ownRows, policies, staffMay } from "../policies"
import { companies } from "./companies"
import { belongsToWorker } from "./workers"

// A code may be for another employer of the same address, so only its failure is shown.
const isNotAWorkingCode = sql`(kind <> 'sign_in_code' or cause is not null)`

export const mailOutbox = pgTable(
  "mail_outbox",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: "cascade" }),
    workerId: uuid(),
    kind: text().$type<MailKind>().notNull(),
    /** Null once sent, and always for an erasure notice. */
    recipient: text(),
    /** The encrypted address, subject and text. Null once the mail is no longer waiting. */
    sealedMail: text(),
    status: text().$type<MailStatus>().notNull().default("waiting"),
    cause: text().$type<MailCause>(),
    attempts: integer().notNull().default(0),
    dueAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    expiresAt: instant().notNull(),
    queuedAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    sentAt: instant(),
  },
  (t) => [
    belongsToWorker(t),
    index().on(t.workerId, t.queuedAt),
    index().on(t.companyId, t.queuedAt, t.id),
    index("mail_outbox_waiting")
      .on(t.dueAt, t.queuedAt)
      .where(sql`status = 'waiting'`),
    ...policies(
      staffMay("insert"),
      allow("worker", sql`${companyRows} and (${ownRows} or worker_id is null)`, "insert"),
      allow("worker", sql`${ownRows} and ${isNotAWorkingCode}`, "select"),
      allow("operator", sql`worker_id is null`, "insert"),
      allow("owner", sql`${companyRows} and ${isNotAWorkingCode}`, "select"),
      allow("site_manager", sql`${managedWorkerRows} and kind = 'invitation'`, "select"),
    ),
  ],
)

export const sweepSchedule = pgTable(
  "sweep_schedule",
  {
    name: text().primaryKey(),
    dueAt: instant()
      .notNull()
      .default(sql`'epoch'`),
  },
  () => policies(),
)
