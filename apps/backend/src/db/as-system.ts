import { sql } from "drizzle-orm"
import type { Db } from "./database"
import { DATABASE_ROLES, type Scope } from "./scope"

/**
 * Does one step of a caller's transaction with the system's rights, which cover every company.
 * It is for what no caller's role may ever do, to a record that the caller has already been shown.
 */
export async function asSystem<T>(db: Db, caller: Scope, step: () => Promise<T>): Promise<T> {
  await db.execute(sql.raw(`set local role ${DATABASE_ROLES.system}`))
  const result = await step()
  await db.execute(sql.raw(`set local role ${DATABASE_ROLES[caller.role]}`))
  return result
}
