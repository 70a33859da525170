import { sql } from "drizzle-orm"
import { boolean, date, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { instant, workerColumns } from "../columns"
import { ownerMay, allow, ownRows, policies, workerMay } from "../policies"
import { citesOwnFile } from "./files"
import { belongsToWorker } from "./workers"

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
      ownerMay("select", "update"),
    ),
  ],
)
