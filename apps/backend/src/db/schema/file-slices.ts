import { STAFF_ROLES } from "@cwc/domain"
import { sql } from "drizzle-orm"
import { integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core"
import { bytes, workerColumns } from "../columns"
import { allow, companyRows, policies, workerMay } from "../policies"
import { citesOwnFile } from "./files"
import { belongsToWorker } from "./workers"

const ofVisibleFile = sql`${companyRows} and (select true from files f
  where f.worker_id = file_slices.worker_id and f.id = file_slices.file_id)`

/** The content of a worker's large upload. `start` counts the bytes before each slice. */
export const fileSlices = pgTable(
  "file_slices",
  {
    ...workerColumns,
    fileId: uuid().notNull(),
    start: integer().notNull(),
    content: bytes().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.workerId, t.fileId, t.start] }),
    belongsToWorker(t),
    citesOwnFile(t.workerId, t.fileId).onDelete("cascade"),
    ...policies(
      workerMay("select", "insert"),
      ...STAFF_ROLES.map((role) => allow(role, ofVisibleFile, "select")),
    ),
  ],
)
