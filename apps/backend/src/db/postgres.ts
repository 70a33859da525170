import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import pg from "pg"
import { type CommitWith, type Database, type Db, DRIZZLE_OPTIONS } from "./database"
import { DATABASE_ROLES, enterScopeSql } from "./scope"
import { setUpDatabase } from "./setup"

const SETUP_LOCK = 0x637763
const REQUEST_CONNECTIONS = 16
const SYSTEM_CONNECTIONS = 6

async function setUpUnderLock(connectionString: string): Promise<void> {
  const owner = new pg.Client({ connectionString })
  await owner.connect()
  try {
    // Held until the connection ends, so that servers starting together take turns.
    await owner.query("select pg_advisory_lock($1)", [SETUP_LOCK])
    await setUpDatabase({
      execute: (sql) => owner.query(sql),
      migrate: (config) => migrate(drizzle(owner), config),
    })
  } finally {
    await owner.end()
  }
}

function openPool(connectionString: string, role: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // A check-in on a new connection takes several times as long, so none is closed for being idle.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 60_000,
    onConnect: async (client) => {
      // A dropped connection fails its own query; unheard, its event would end the process.
      client.on("error", () => {})
      // Any other style of date would be misread, with its day and month swapped.
      await client.query(`set role ${role}; set datestyle = iso`)
    },
  })
  return pool.on("error", () => {})
}

/** Holds back what is written until the code now running has finished, to send it as one packet. */
function sendTogether({ connection: { stream } }: pg.PoolClient): void {
  stream.cork()
  process.nextTick(() => stream.uncork())
}

/** Fails only once neither is running, so no connection is handed on while still in use. */
async function bothEnded<A, B>(first: Promise<A>, second: Promise<B>): Promise<[A, B]> {
  // A Drizzle query is no true promise, and would run again each time that it was awaited.
  const both = [Promise.resolve(first), Promise.resolve(second)] as const
  await Promise.allSettled(both)
  return Promise.all(both)
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await setUpUnderLock(connectionString)
  const systemPool = openPool(connectionString, DATABASE_ROLES.system, SYSTEM_CONNECTIONS)
  // Outside a scope these connections are a worker with no id, who can see nothing.
  const requestPool = openPool(connectionString, DATABASE_ROLES.worker, REQUEST_CONNECTIONS)
  const dbByClient = new WeakMap<pg.PoolClient, Db>()

  return {
    system: drizzle(systemPool, DRIZZLE_OPTIONS),

    async transact(scope, work) {
      const opening = ["begin", ...enterScopeSql(scope)].join(";")
      const client = await requestPool.connect()
      const db = dbByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS)
      dbByClient.set(client, db)

      let committing: Promise<unknown> | undefined
      const commit = (): Promise<unknown> => (committing ??= client.query("commit"))
      const commitWith: CommitWith = async (lastStatements) => {
        sendTogether(client)
        const [result] = await bothEnded(lastStatements(), commit())
        return result
      }
      try {
        sendTogether(client)
        // If the scope fails, the transaction is aborted and PostgreSQL refuses what follows.
        const [, result] = await bothEnded(client.query(opening), work(db, commitWith))
        await commit()
        client.release()
        return result
      } catch (error) {
        await client.query("rollback").then(
          () => client.release(),
          () => client.release(true),
        )
        throw error
      }
    },

    async close() {
      await Promise.all([systemPool.end(), requestPool.end()])
    },
  }
}
