import { type SQL, sql } from "drizzle-orm"

/** A time by the database's clock, which is the one clock that all the servers share. */
export function fromNow(ms: number): SQL {
  return sql`now() + ${ms}::float8 * interval '1 millisecond'`
}
