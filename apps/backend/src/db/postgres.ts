import { drizzle, NodePgDatabase } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import pg from "pg"
import { sessionOver } from "./connection"
import { type Database, type Db, dialect } from "./database"
import { CONNECT_LIMIT_MS, DEFAULT_POOL_SIZE, openPool } from "./pool"
import { scopeValues } from "./scope"
import { setUpDatabase } from "./setup"
import { runTransaction } from "./transactions"

const SYSTEM = scopeValues({ role: "system" })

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

export async function openPostgres(
  connectionString: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Database> {
  await setUp(connectionString)
  const { withConnection, close } = openPool(connectionString, poolSize)

  const transact: Database["transact"] = (scope, work) =>
    withConnection((connection) =>
      runTransaction((attempt) => connection.transact(scopeValues(scope), attempt), work),
    )

  const asSystem = sessionOver((statement, values) =>
    withConnection((connection) => connection.query(SYSTEM, statement, values)),
  )
  const system: Db = new NodePgDatabase(dialect, asSystem, undefined)
  // Drizzle's own would send each of a transaction's statements down a different connection.
  system.transaction = (work) => transact({ role: "system" }, (db) => db.transaction(work))

  return {
    system,
    transact,
    autocommit: (scope, work) =>
      withConnection((connection) => connection.autocommit(scopeValues(scope), work)),
    close,
  }
}
