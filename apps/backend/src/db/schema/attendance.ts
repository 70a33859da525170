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
import { adminMay, allow, policies, wardenSiteRows, workerMay } from "../policies"
import { citesOwnFile } from "./files"
import { belongsToSite } from "./sites"
import { belongsToWorker } from "./workers"

export const attendance = pgTable(
  "attendance",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    siteId: uuid().notNull(),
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
    unique().on(t.workerId, t.clientId),
    uniqueIndex("attendance_one_open_per_worker")
      .on(t.workerId)
      .where(sql`check_out_at is null`),
    index().on(t.workerId, t.checkInAt),
    index().on(t.siteId, t.checkInAt),
    index().on(t.siteId, t.checkOutAt),
    check("attendance_ends_after_it_starts", sql`check_out_at >= check_in_at`),
    belongsToWorker(t),
    belongsToSite(t),
    ...policies(
      workerMay("select", "insert", "update"),
      adminMay("select", "update"),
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
    belongsToWorker(t),
    ownedReference([t.workerId, t.attendanceId], [attendance.workerId, attendance.id]),
    citesOwnFile(t.workerId, t.signatureFileId),
    ...policies(workerMay("select", "insert"), adminMay("select")),
  ],
)
