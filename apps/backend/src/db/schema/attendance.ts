import type {
  CheckOutMethod,
  Language,
  PpeItem,
  RamsShown,
  ReviewFlag,
  Statements,
  TimeSource,
} from "@cwc/domain"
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
import {
  allow,
  companyRows,
  managedSiteRows,
  ownerMay,
  payrollMay,
  policies,
  wardenSiteRows,
  workerMay,
} from "../policies"
import { citesOwnFile } from "./files"
import { siteWorkers } from "./sites"
import { belongsToWorker } from "./workers"

/** Why the server closed a record itself: a newer check-in followed it, or had got here first. */
export type EndGuess = "superseded" | "arrived_late"

/** The words on the screen that the worker signed. */
export interface WordsShown {
  language: Language
  statements: Statements
  /** Kept beside a translation, since the English may be reworded too. */
  english?: Statements
  requiredPpe: PpeItem[]
  ppeNames?: string[]
  fullName: string
}

// A query must say these exactly as their indexes do, or it won't use them.
export const UNREVIEWED = sql`review_flags <> '{}' and reviewed_at is null`
export const LASTED_OVER_A_DAY = sql`ended_at - started_at > interval '24 hours'`

/** `checkInAt` and `checkOutAt` are as the phone gave them; `startedAt` and `endedAt` are true time. */
export const attendance = pgTable(
  "attendance",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** As it was shown at check-in. */
    siteName: text().notNull().default(""),
    startedAt: instant().notNull(),
    endedAt: instant(),
    endGuess: text().$type<EndGuess>(),
    /** What was added to the phone's time. Null where that time was impossible and not used. */
    clockCorrectionMs: doublePrecision().default(0),
    checkInAt: instant().notNull(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInAccuracyM: doublePrecision(),
    checkInSource: text().$type<TimeSource>().notNull().default("phone"),
    checkInBy: text(),
    /** The request and time with which someone on the gate signed the worker in. */
    entryClientId: uuid(),
    enteredAt: instant(),
    checkOutSource: text().$type<TimeSource>(),
    checkOutBy: text(),
    /** Set once the worker's own check-out has arrived, whether or not its time counts. */
    checkOutClientId: uuid(),
    checkOutAt: instant(),
    checkOutLat: doublePrecision(),
    checkOutLng: doublePrecision(),
    checkOutMethod: text().$type<CheckOutMethod>(),
    /** `signature_pending` is not stored: it holds while there is no declaration row. */
    reviewFlags: text().array().$type<ReviewFlag[]>().notNull(),
    reviewedAt: instant(),
    reviewedBy: text(),
    // These eight are null while the visit has only been entered by someone else.
    ppe: boolean(),
    ramsAck: boolean(),
    fitForWork: boolean(),
    masterAgreementAccepted: boolean(),
    agreementVersion: integer(),
    rams: jsonb().$type<RamsShown>(),
    shown: jsonb().$type<WordsShown>(),
    signatureSha256: text(),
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
    uniqueIndex()
      .on(t.workerId, t.entryClientId)
      .where(sql`entry_client_id is not null`),
    index("attendance_to_review").on(t.companyId, t.startedAt).where(UNREVIEWED),
    index("attendance_over_a_day").on(t.companyId).where(LASTED_OVER_A_DAY),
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
      allow("site_manager", managedSiteRows, "select", "update"),
      payrollMay("select"),
      allow("warden", wardenSiteRows, "select"),
    ),
  ],
)

/** Append-only: times that a visit once had, or was given, and that don't count. */
export const attendanceCorrections = pgTable(
  "attendance_corrections",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    siteId: uuid().notNull(),
    attendanceId: uuid().notNull(),
    at: instant().notNull(),
    /** Null where the worker's own phone made the change. */
    by: text(),
    reason: text().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    checkInSource: text().$type<TimeSource>().notNull(),
    checkOutSource: text().$type<TimeSource>(),
    checkInBy: text(),
    checkOutBy: text(),
  },
  (t) => [
    index().on(t.workerId, t.attendanceId),
    belongsToWorker(t),
    ownedReference([t.workerId, t.attendanceId], [attendance.workerId, attendance.id]).onDelete(
      "cascade",
    ),
    ...policies(
      workerMay("select", "insert"),
      ownerMay("select", "insert"),
      allow("site_manager", managedSiteRows, "select", "insert"),
      payrollMay("select"),
    ),
  ],
)

// The attendance table's own policy keeps this to the manager's sites.
const ofVisibleAttendance = sql`${companyRows}
  and (select true from attendance a where a.id = declarations.attendance_id)`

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
    ...policies(
      workerMay("select", "insert"),
      ownerMay("select"),
      allow("site_manager", ofVisibleAttendance, "select"),
    ),
  ],
)
