import type { Db } from "./database"

let statementCount = 0

/** Builds and plans a query once per connection, for the paths that every check-in takes. */
export function prepared<Statement>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `cwc_${++statementCount}`
  const byConnection = new WeakMap<Db, Statement>()
  return (db) => {
    const statement = byConnection.get(db) ?? build(db).prepare(name)
    byConnection.set(db, statement)
    return statement
  }
}
