import { type PgDatabase, PgDialect, type PgQueryResultHKT } from "drizzle-orm/pg-core"
import type { Scope } from "./scope"

export type Db = PgDatabase<PgQueryResultHKT>

export const dialect = new PgDialect({ casing: "snake_case" })

/** Queries name their own tables, so Drizzle is given none. */
export type NoSchema = Record<string, never>

export type Work<T> = (db: Db) => Promise<T>

/** Runs work whose scope is already chosen. */
export type Transact = <T>(work: Work<T>) => Promise<T>

/** These share one pool, so work that awaits another of them can wait on itself for ever. */
export interface Database {
  /** Runs `work` as one transaction, and runs it again if it loses a deadlock. */
  transact<T>(scope: Scope, work: Work<T>): Promise<T>
  /** Commits each of `work`'s statements as it runs, which saves round trips. */
  autocommit<T>(scope: Scope, work: Work<T>): Promise<T>
  /** Sees every company, so it is only for finding out who is calling, sign-in and sweeps. */
  system: Db
  close(): Promise<void>
}

export class MissingRow extends Error {}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new MissingRow()
  return row
}
