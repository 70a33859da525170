import type { Db } from "./database"

let statementCount = 0

/**
 * Builds a query once, and has each connection plan it once. It is for the quick statements on
 * busy paths: under `autocommit` these share round trips, so a slow one would delay others.
 */
export function prepared<Statement extends object>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `cwc_${++statementCount}`
  const byDriver = new Map<unknown, Statement>()
  return (db) => {
    const { session } = db._
    const built = byDriver.get(session.constructor) ?? build(db).prepare(name)
    byDriver.set(session.constructor, built)
    // Drizzle ties a statement to the client that built it, so each use gets a copy tied to its own.
    return Object.assign(Object.create(built), { client: Reflect.get(session, "client") })
  }
}
