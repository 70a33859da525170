import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core"
import type { Scope } from "./scope"

export type Db = PgDatabase<PgQueryResultHKT>

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const

/** One of a database's ways to run a transaction, with its scope already chosen. */
export type Transact = <T>(work: (db: Db) => Promise<T>) => Promise<T>

export interface Database {
  /**
   * Sees every company, so it is only for finding out who is calling, sign-in and sweeps.
   * Never use it inside `transact`: the embedded database would wait on itself.
   */
  system: Db
  transact<T>(scope: Scope, work: (db: Db) => Promise<T>): Promise<T>
  /**
   * The same in one round trip, for work that is a single `prepared` statement, executed at once.
   * The commit follows it unasked, so any later statement would have no scope and see nothing.
   */
  transactOne<T>(scope: Scope, statement: (db: Db) => Promise<T>): Promise<T>
  close(): Promise<void>
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("Expected a row")
  return row
}
