import { sql } from "drizzle-orm"
import type { Db } from "./database"

/** Locks a record until the transaction ends. Unlike a row lock, it needs no right to update. */
export async function lockRecord(db: Db, id: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(uuid_hash_extended(${id}::uuid, 0))`)
}
