import type { ClaimCategory, ClaimState, HoursEntry, PayPeriodState } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder, PgPolicy } from "drizzle-orm/pg-core"
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, ownedReference, workerColumns } from "../columns"
import { ownerMay, allow, companyRows, ownRows, payrollMay, policies, workerMay } from "../policies"
import { citesOwnFile } from "./files"
import { belongsToSite } from "./sites"
import { belongsToWorker } from "./workers"

const payOfficeMay: typeof ownerMay = (...commands): PgPolicy[] => [
  ...ownerMay(...commands),
  ...payrollMay(...commands),
]

export const payPeriods = pgTable(
  "pay_periods",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    start: date().notNull(),
    end: date().notNull(),
    /** Paid or void. Repeated from its steps, so that finding open periods skips years of old ones. */
    settled: boolean().notNull().default(false),
  },
  (t) => [
    unique().on(t.workerId, t.id),
    index().on(t.companyId, t.start, t.id),
    index("pay_periods_unsettled")
      .on(t.companyId, t.start, t.id)
      .where(sql`not settled`),
    index().on(t.workerId, t.end),
    belongsToWorker(t),
    ...policies(workerMay("select"), payOfficeMay("select", "insert", "update")),
  ],
)

function partOfPeriod(t: Record<"workerId" | "periodId", AnyPgColumn>): ForeignKeyBuilder {
  return ownedReference([t.workerId, t.periodId], [payPeriods.workerId, payPeriods.id])
}

export const hoursEntries = pgTable(
  "hours_entries",
  {
    ...workerColumns,
    periodId: uuid().notNull(),
    position: integer().notNull(),
    date: date().notNull(),
    hours: doublePrecision().notNull(),
    siteId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.periodId, t.position] }),
    index().on(t.workerId),
    belongsToWorker(t),
    belongsToSite(t),
    partOfPeriod(t),
    ...policies(workerMay("select"), payOfficeMay("select", "insert", "delete")),
  ],
)

const answersTheStepBefore = sql`${ownRows} and state in ('confirmed', 'disputed')
  and admin_note is null and actor_name is null and entries_before is null
  and exists (select from period_steps asked
    where asked.period_id = period_steps.period_id and asked.position = period_steps.position - 1
      and asked.state = 'awaiting' and asked.revision = period_steps.revision)`

const notTheWorkersAnswer = sql`${companyRows} and client_id is null and state <> 'confirmed'`

/** Append-only. A period's state and revision are those of its last step. */
export const periodSteps = pgTable(
  "period_steps",
  {
    ...workerColumns,
    periodId: uuid().notNull(),
    position: integer().notNull(),
    state: text().$type<PayPeriodState>().notNull(),
    revision: integer().notNull(),
    at: instant().notNull(),
    clientId: uuid(),
    disputeReason: text(),
    adminNote: text(),
    actorName: text(),
    /** On a correction, the hours that it replaced. */
    entriesBefore: jsonb().$type<HoursEntry[]>(),
  },
  (t) => [
    primaryKey({ columns: [t.periodId, t.position] }),
    unique().on(t.workerId, t.clientId, t.state),
    belongsToWorker(t),
    partOfPeriod(t),
    ...policies(
      workerMay("select"),
      allow("worker", answersTheStepBefore, "insert"),
      payOfficeMay("select"),
      allow("owner", notTheWorkersAnswer, "insert"),
      allow("payroll", notTheWorkersAnswer, "insert"),
    ),
  ],
)

/** A claim as it was submitted. It has no state that its author could set. */
export const claims = pgTable(
  "claims",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    date: date().notNull(),
    category: text().$type<ClaimCategory>().notNull(),
    amountPence: integer().notNull(),
    description: text().notNull(),
    submittedAt: instant().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.workerId, t.id),
    unique().on(t.workerId, t.clientId),
    index().on(t.companyId, t.createdAt, t.id),
    belongsToWorker(t),
    ...policies(workerMay("select", "insert"), payOfficeMay("select")),
  ],
)

function partOfClaim(t: Record<"workerId" | "claimId", AnyPgColumn>): ForeignKeyBuilder {
  return ownedReference([t.workerId, t.claimId], [claims.workerId, claims.id])
}

const ofUndecidedClaim = sql`${ownRows} and not exists (
  select from claim_decisions decision where decision.claim_id = claim_receipts.claim_id)`

export const claimReceipts = pgTable(
  "claim_receipts",
  {
    ...workerColumns,
    claimId: uuid().notNull(),
    position: integer().notNull(),
    fileId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.claimId, t.position] }),
    index().on(t.workerId),
    belongsToWorker(t),
    partOfClaim(t),
    citesOwnFile(t.workerId, t.fileId),
    ...policies(
      workerMay("select"),
      allow("worker", ofUndecidedClaim, "insert"),
      payOfficeMay("select"),
    ),
  ],
)

/** Append-only, and the employer's alone. A claim with none is in the submitted state. */
export const claimDecisions = pgTable(
  "claim_decisions",
  {
    ...workerColumns,
    claimId: uuid().notNull(),
    position: integer().notNull(),
    state: text().$type<ClaimState>().notNull(),
    at: instant().notNull(),
    adminNote: text(),
    actorName: text(),
  },
  (t) => [
    primaryKey({ columns: [t.claimId, t.position] }),
    index().on(t.workerId),
    belongsToWorker(t),
    partOfClaim(t),
    ...policies(workerMay("select"), payOfficeMay("select", "insert")),
  ],
)
