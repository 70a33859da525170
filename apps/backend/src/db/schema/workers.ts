import type { KeepableRecords, PhoneKind } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder } from "drizzle-orm/pg-core"
import { boolean, date, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { instant, ownedReference, workerColumns } from "../columns"
import {
  ownerMay,
  allow,
  payrollMay,
  policies,
  scopedCompany,
  scopedSite,
  scopedSites,
  scopedWorker,
  workerMay,
} from "../policies"
import { companies } from "./companies"

// Named in plain SQL because that table's module imports this one. Withdrawn assignments stay
// there, so this covers everyone who has ever checked in at the site.
const seenAtWardenSite = sql`company_id = ${scopedCompany}
  and id in (select s.worker_id from site_workers s where s.site_id = ${scopedSite})`

// Someone just taken off a crew stays on its fire list, as their check-in may be yet to arrive.
const inCrewOrVisitedManagedSite = sql`company_id = ${scopedCompany}
  and id in (select s.worker_id from site_workers s where s.site_id = any(${scopedSites})
    and (s.withdrawn_at is null or s.withdrawn_at > now() - interval '2 days' or exists
      (select from attendance a where a.worker_id = s.worker_id and a.site_id = s.site_id)))`

export const workers = pgTable(
  "workers",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    authSubject: text()
      .notNull()
      .unique()
      .default(sql`gen_random_uuid()`),
    email: text().notNull(),
    /** Tells apart two people with one name and trade on a roll call, and gives away no address. */
    emailHint: text().generatedAlwaysAs(
      sql`left(email, 1) || '*' || right(split_part(email, '@', 1), 2) || '@' || left(split_part(email, '@', 2), 1)`,
    ),
    fullName: text().notNull(),
    trade: text().notNull(),
    phoneVerified: boolean().notNull().default(false),
    requiredCertTypes: text().array().notNull().default([]),
    inviteTokenHash: text().notNull().unique(),
    invitedAt: instant(),
    firstSignedInAt: instant(),
    deactivatedAt: instant(),
    /** These four are set where erasure kept some records. The row then only gives those a name. */
    erasedAt: instant(),
    keptRecords: text().array().$type<KeepableRecords[]>(),
    keptReason: text(),
    keptUntil: date(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    unique().on(t.email, t.companyId),
    index().on(t.companyId, t.createdAt, t.id),
    ...policies(
      allow("worker", sql`id = ${scopedWorker}`, "select"),
      ownerMay("select", "insert", "update", "delete"),
      allow("site_manager", inCrewOrVisitedManagedSite, "select"),
      payrollMay("select"),
      allow("warden", seenAtWardenSite, "select"),
    ),
  ],
)

/** Ties a row to its worker and their company. Erasing the worker takes the row with it. */
export function belongsToWorker(
  t: Record<"companyId" | "workerId", AnyPgColumn>,
): ForeignKeyBuilder {
  return ownedReference([t.companyId, t.workerId], [workers.companyId, workers.id]).onDelete(
    "cascade",
  )
}

/** One for each signed-in device. */
export const workerTokens = pgTable(
  "worker_tokens",
  {
    tokenHash: text().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    ...workerColumns,
    kind: text().$type<PhoneKind>().notNull().default("unknown"),
    signedInAt: instant(),
    lastUsedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    belongsToWorker(t),
    index().on(t.workerId),
    ...policies(workerMay("select", "delete"), ownerMay("select", "delete")),
  ],
)

/** Cancelled requests stay, so that a late repeat of one does not ask again. */
export const deletionRequests = pgTable(
  "deletion_requests",
  {
    ...workerColumns,
    clientId: uuid().notNull(),
    requestedAt: instant().notNull(),
    cancelledAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.workerId, t.clientId] }),
    belongsToWorker(t),
    ...policies(workerMay("select", "insert"), ownerMay("select", "update")),
  ],
)
