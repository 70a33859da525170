import type { CheckOutMethod, RamsShown, ReviewFlag } from "@cwc/domain"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, ownedReference, workerColumns } from "../columns"
import { ownerMay, allow, policies, wardenSiteRows, workerMay } from "../policies"
import { citesOwnFile } from "./files"
import { siteWorkers } from "./sites"
import { belongsToWorker } from "./workers"

/** Why the server closed a record itself: a newer check-in followed it, or had got here first. */
export type EndGuess = "superseded" | "arrived_late"

/** `checkInAt` and `checkOutAt` are as the phone gave them; `startedAt` and `endedAt` are true time. */
export const attendance = pgTable(
  "attendance",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    siteId: uuid().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    endGuess: text().$type<EndGuess>(),
    /** What was added to the phone's time. Null where that time was impossible and not used. */
    clockCorrectionMs: doublePrecision().default(0),
    checkInAt: instant().notNull(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInAccuracyM: doublePrecision(),
    checkOutClientId: uuid(),
    checkOutAt: instant(),
    checkOutLat: doublePrecision(),
    checkOutLng: doublePrecision(),
    checkOutMethod: text().$type<CheckOutMethod>(),
    /** `signature_pending` is not stored: it holds while there is no declaration row. */
    reviewFlags: text().array().$type<ReviewFlag[]>().notNull(),
    ppe: boolean().notNull(),
    ramsAck: boolean().notNull(),
    fitForWork: boolean().notNull(),
    masterAgreementAccepted: boolean().notNull(),
    agreementVersion: integer().notNull(),
    rams: jsonb().$type<RamsShown>().notNull(),
    signatureSha256: text().notNull(),
    syncedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.workerId, t.id),
    unique().on(t.clientId, t.workerId),
    uniqueIndex("attendance_one_open_per_worker")
      .on(t.workerId)
      .where(sql`check_out_at is null`),
    uniqueIndex()
      .on(t.workerId, t.checkOutClientId)
      .where(sql`check_out_client_id is not null`),
    index().on(t.companyId, t.startedAt),
    index().on(t.siteId, t.startedAt),
    index().on(t.siteId, t.endedAt),
    index()
      .on(t.siteId, t.syncedAt)
      .where(sql`end_guess = 'arrived_late'`),
    check(
      "attendance_ends_after_it_starts",
      sql`check_out_at >= check_in_at and ended_at >= started_at`,
    ),
    check("attendance_ends_on_both_clocks", sql`(check_out_at is null) = (ended_at is null)`),
    belongsToWorker(t),
    // A warden sees people through their assignment, so no record may exist without one.
    ownedReference([t.workerId, t.siteId], [siteWorkers.workerId, siteWorkers.siteId]).onDelete(
      "cascade",
    ),
    ...policies(
      workerMay("select", "insert", "update"),
      ownerMay("select", "update"),
      allow("warden", wardenSiteRows, "select"),
    ),
  ],
)

/** The signature on an attendance's answers. It follows the check-in, which must not wait for it. */
export const declarations = pgTable(
  "declarations",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    attendanceId: uuid().notNull().unique(),
    signatureFileId: uuid().notNull(),
    signedAt: instant().notNull(),
  },
  (t) => [
    unique().on(t.workerId, t.clientId),
    // Erasure checks each file against this table.
    index().on(t.workerId, t.signatureFileId),
    belongsToWorker(t),
    ownedReference([t.workerId, t.attendanceId], [attendance.workerId, attendance.id]),
    citesOwnFile(t.workerId, t.signatureFileId),
    ...policies(workerMay("select", "insert"), ownerMay("select")),
  ],
)
