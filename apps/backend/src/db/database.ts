import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core"
import type { Scope } from "./scope"

export type Db = PgDatabase<PgQueryResultHKT>

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const

/**
 * Sends a transaction's last statements and its commit in one round trip. They must be `prepared`
 * and executed at once: a statement sent after the commit has no scope, and sees nothing.
 */
export type CommitWith = <T>(lastStatements: () => Promise<T>) => Promise<T>

type Work<T> = (db: Db, commitWith: CommitWith) => Promise<T>

/** Runs a transaction whose scope is already chosen. */
export type Transact = <T>(work: Work<T>) => Promise<T>

export interface Database {
  /**
   * Sees every company, so it is only for finding out who is calling, sign-in and sweeps.
   * Never use it inside `transact`: the embedded database would wait on itself.
   */
  system: Db
  transact<T>(scope: Scope, work: Work<T>): Promise<T>
  close(): Promise<void>
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("Expected a row")
  return row
}
