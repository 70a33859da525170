import { type AccessAction, ACTOR_ROLES } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { date, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { companyColumns, instant, ownedReference, workerColumns } from "../columns"
import { allow, companyRows, ownerMay, policies, staffMay, workerMay } from "../policies"
import { companies } from "./companies"
import { belongsToWorker } from "./workers"

// The worker's own policy on that table limits it to their rows.
const aboutTheWorker = sql`exists (select from access_log_workers w where w.entry_id = id)`

/** No request's role may update or delete here. Only retention and erasure remove anything. */
export const accessLog = pgTable(
  "access_log",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    at: instant()
      .notNull()
      .default(sql`now()`),
    day: date()
      .notNull()
      .generatedAlwaysAs(sql`(at at time zone 'Europe/London')::date`),
    actorId: uuid().notNull(),
    actorName: text().notNull(),
    issuedBy: text(),
    role: text().$type<(typeof ACTOR_ROLES)[number]>().notNull(),
    action: text().$type<AccessAction>().notNull(),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    index().on(t.companyId, t.day),
    ...policies(
      ...ACTOR_ROLES.map((role) =>
        allow(role, sql`${companyRows} and role = '${sql.raw(role)}'`, "insert"),
      ),
      ownerMay("select"),
      allow("worker", aboutTheWorker, "select"),
    ),
  ],
)

/** Whose data each entry is about. */
export const accessLogWorkers = pgTable(
  "access_log_workers",
  { ...workerColumns, entryId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.entryId, t.workerId] }),
    index().on(t.workerId),
    belongsToWorker(t),
    ownedReference([t.companyId, t.entryId], [accessLog.companyId, accessLog.id]).onDelete(
      "cascade",
    ),
    ...policies(
      staffMay("insert"),
      allow("warden", companyRows, "insert"),
      ownerMay("select"),
      workerMay("select"),
    ),
  ],
)

/** A row for each of many workers takes longer than reading them, so their ids first wait here. */
export const accessLogBatches = pgTable(
  "access_log_batches",
  { ...companyColumns, entryId: uuid().notNull(), workerIds: uuid().array().notNull() },
  (t) => [
    primaryKey({ columns: [t.companyId, t.entryId] }),
    ownedReference([t.companyId, t.entryId], [accessLog.companyId, accessLog.id]).onDelete(
      "cascade",
    ),
    ...policies(staffMay("insert"), allow("warden", companyRows, "insert")),
  ],
)
