import {
  drizzle,
  NodePgDatabase,
  NodePgSession,
  NodePgTransaction,
} from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import pg from "pg"
import type { Connection } from "./connection"
import { type Database, type Db, dialect, type NoSchema, type Work } from "./database"
import { CONNECT_LIMIT_MS, DEFAULT_POOL_SIZE, openPool } from "./pool"
import type { Result, Statement } from "./round-trip"
import { type Scope, scopeValues } from "./scope"
import { setUpDatabase } from "./setup"
import { sharingCommits } from "./shared-commits"
import { runTransaction } from "./transactions"

async function setUp(connectionString: string): Promise<void> {
  const owner = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_LIMIT_MS })
  await owner.on("error", () => {}).connect()
  try {
    await setUpDatabase({
      execute: (sql) => owner.query(sql),
      migrate: (config) => migrate(drizzle(owner), config),
    })
  } finally {
    await owner.end()
  }
}

/** Drizzle's types ask for a whole client, though a statement needs only its `query`. */
function sessionOver(
  send: (statement: Statement) => Promise<Result>,
): NodePgSession<NoSchema, NoSchema> {
  const query = ({ name, text, rowMode, types }: Statement, values: unknown[]): Promise<Result> =>
    send({ name, text, values, rowMode, types })
  return new NodePgSession({ query } as unknown as pg.Client, dialect, undefined)
}

/** The transaction begins in the same round trip as its first statement. */
async function transactOn<T>(connection: Connection, scope: Scope, work: Work<T>): Promise<T> {
  const opening = [{ text: "begin" }, connection.entering(scopeValues(scope))]
  const hasBegun = (): boolean => opening.length === 0
  let hasEnded = false
  const session = sessionOver((statement) => {
    // A branch of the work may outlive it, and must not join the next caller's scope.
    if (hasEnded) throw new Error("This statement's transaction has ended")
    return connection.send(...opening.splice(0), statement)
  })

  try {
    const result = await work(new NodePgTransaction(dialect, session, undefined))
    hasEnded = true
    if (hasBegun() && (await connection.send({ text: "commit" })).command !== "COMMIT") {
      throw new Error("A failed statement rolled the transaction back")
    }
    return result
  } catch (error) {
    hasEnded = true
    if (hasBegun()) await connection.send({ text: "rollback" }).catch(() => connection.destroy())
    throw error
  }
}

export async function openPostgres(
  connectionString: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Database> {
  await setUp(connectionString)
  const pool = openPool(connectionString, poolSize)
  const commitStatement = sharingCommits(pool)

  const transact: Database["transact"] = (scope, work) =>
    pool.withConnection((connection) =>
      runTransaction((attempt) => transactOn(connection, scope, attempt), work),
    )

  function autocommitting(scope: Scope): Db {
    const values = scopeValues(scope)
    const session = sessionOver((statement) => commitStatement(values, statement))
    const db: Db = new NodePgDatabase(dialect, session, undefined)
    // Drizzle's own would send each of a transaction's statements down a different connection.
    db.transaction = (work) => transact(scope, (inner) => inner.transaction(work))
    return db
  }

  return {
    system: autocommitting({ role: "system" }),
    transact,
    autocommit: async (scope, work) => work(autocommitting(scope)),
    close: pool.close,
  }
}
