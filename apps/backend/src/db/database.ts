import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core"
import type { Scope } from "./scope"

export type Db = PgDatabase<PgQueryResultHKT>

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const

export interface Database {
  /**
   * Sees every company, so it is only for finding out who is calling, sign-in and sweeps.
   * Never use it inside `transact`: the embedded database would wait on itself.
   */
  system: Db
  transact<T>(scope: Scope, work: (db: Db) => Promise<T>): Promise<T>
  close(): Promise<void>
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("Expected a row")
  return row
}
