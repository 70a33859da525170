import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { Db } from "./database"

/** Makes transactions about one record take turns. Unlike a row lock, it needs no right to update. */
export function turnOn(id: SQLWrapper | string): SQL {
  return sql`pg_advisory_xact_lock(uuid_hash_extended(${id}::uuid, 0))`
}

export async function takeTurnOn(db: Db, id: string): Promise<void> {
  await db.execute(sql`select ${turnOn(id)}`)
}
