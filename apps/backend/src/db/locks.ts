import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { Db } from "./database"

/** Locks a record until the transaction ends. Unlike a row lock, it needs no right to update. */
export function recordLock(id: SQLWrapper | string): SQL {
  return sql`pg_advisory_xact_lock(uuid_hash_extended(${id}::uuid, 0))`
}

export async function lockRecord(db: Db, id: string): Promise<void> {
  await db.execute(sql`select ${recordLock(id)}`)
}
