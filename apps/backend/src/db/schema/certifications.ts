import { sql } from "drizzle-orm"
import { boolean, date, index, pgPolicy, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { instant, workerColumns } from "../columns"
import { ownerMay, allow, managedWorkerRows, ownRows, policies, workerMay } from "../policies"
import { DATABASE_ROLES } from "../scope"
import { citesOwnFile } from "./files"
import { belongsToWorker } from "./workers"

/** A worker corrects a card by replacing it, so one that was verified can't be altered. */
const workerMayOnlyRemove = pgPolicy("worker_update", {
  to: DATABASE_ROLES.worker,
  for: "update",
  using: sql`${ownRows} and removed_at is null`,
  withCheck: sql`${ownRows} and removed_at is not null`,
})

export const certifications = pgTable(
  "certifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...workerColumns,
    clientId: uuid().notNull(),
    type: text().notNull(),
    number: text().notNull(),
    expiresOn: date().notNull(),
    photoFileId: uuid().notNull(),
    verified: boolean().notNull().default(false),
    replaces: uuid().array().notNull().default([]),
    /** The row is kept, or a late repeat of its request would add the card again. */
    removedAt: instant(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.workerId, t.clientId),
    index().on(t.companyId, t.createdAt, t.id),
    belongsToWorker(t),
    citesOwnFile(t.workerId, t.photoFileId),
    ...policies(
      workerMay("select"),
      allow("worker", sql`${ownRows} and not verified`, "insert"),
      [workerMayOnlyRemove],
      ownerMay("select", "update"),
      allow("site_manager", managedWorkerRows, "select", "update"),
    ),
  ],
)
