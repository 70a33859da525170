import { eq, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { PgTable } from "drizzle-orm/pg-core"
import { type Db, onlyRow } from "../db/database"
import { attendance } from "../db/schema/attendance"
import { visitors } from "../db/schema/roll-call"
import { siteWorkers } from "../db/schema/sites"
import { workers } from "../db/schema/workers"
import { visitorsDuring } from "./people"
import { type ListPeriod, visitsDuring } from "./stays"

/** Changes whenever the rows behind a warden's list do, and costs far less than reading them. */
export async function readListChecksum(
  db: Db,
  siteId: string,
  period: ListPeriod,
): Promise<string> {
  function sumOf(table: PgTable, columns: SQLWrapper[], rows?: SQL): SQLWrapper {
    const sum = sql`sum(hash_record_extended(row(${sql.join(columns, sql`, `)}), 0))`
    return db.select({ sum }).from(table).where(rows)
  }
  const { id, startedAt, endedAt, endGuess, checkOutMethod, enteredAt, checkInAt } = attendance
  const sums = [
    sumOf(
      attendance,
      [id, startedAt, endedAt, endGuess, checkOutMethod, enteredAt, checkInAt],
      visitsDuring(siteId, period),
    ),
    sumOf(visitors, [visitors.id, visitors.leftAt], visitorsDuring(siteId, period)),
    sumOf(
      siteWorkers,
      [siteWorkers.workerId, siteWorkers.withdrawnAt],
      eq(siteWorkers.siteId, siteId),
    ),
    // The warden's row policy keeps this to the site.
    sumOf(workers, [
      workers.id,
      workers.fullName,
      workers.trade,
      workers.deactivatedAt,
      workers.erasedAt,
    ]),
  ]
  const checksum = sql<string>`array[${sql.join(sums, sql`, `)}]::text`
  return onlyRow(await db.select({ checksum }).from(sql`(select) as one_row`)).checksum
}
