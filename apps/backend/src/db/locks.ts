import { sql } from "drizzle-orm"
import type { Db } from "./database"

/** Makes transactions about one record take turns. Unlike a row lock, it needs no right to update. */
export async function takeTurnOn(db: Db, id: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`)
}
