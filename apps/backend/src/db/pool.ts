import { setTimeout as sleep } from "node:timers/promises"
import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import pg from "pg"
import { Connection, STATEMENT_LIMIT_MS } from "./connection"
import { isDatabaseError } from "./errors"

/** The smallest hosted databases allow about 20 connections. Two servers and a backup fit in that. */
export const DEFAULT_POOL_SIZE = 8

export const CONNECT_LIMIT_MS = 10 * SECOND_MS
const QUEUE_LIMIT_MS = 30 * SECOND_MS
/** PostgreSQL ends any statement sooner than this, so a longer silence means that it has gone. */
const SILENCE_LIMIT_MS = STATEMENT_LIMIT_MS + SECOND_MS
const PAUSE_WHEN_FULL_MS = 100

class Client extends pg.Client {
  // The pool passes on its own limit, which is for waiting in its queue.
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECT_LIMIT_MS })
    // A dropped connection fails its own query; unheard, its event would end the process.
    this.on("error", () => {})
  }
}

export interface Pool {
  /** Waits for a free connection, which is the caller's alone until `work` ends. */
  withConnection<T>(work: (connection: Connection) => Promise<T>): Promise<T>
  close(): Promise<void>
}

export function openPool(connectionString: string, size: number): Pool {
  const connections = new Map<pg.PoolClient, Connection>()
  const pool = new pg.Pool({
    Client,
    connectionString,
    max: size,
    connectionTimeoutMillis: QUEUE_LIMIT_MS,
    // A check-in on a new connection takes several times as long, so none is closed for being idle.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: MINUTE_MS,
  })
  pool.on("error", () => {}).on("remove", (client) => connections.delete(client))
  const regrowing = setTimeout(() => (pool.options.max = size), MINUTE_MS).unref()

  /** Where the database allows fewer connections than we'd like, callers share those that we have. */
  async function acquire(deadline: number): Promise<pg.PoolClient> {
    try {
      return await pool.connect()
    } catch (error) {
      if (!isDatabaseError(error, "too_many_connections")) throw error
      if (performance.now() > deadline) throw error
      pool.options.max = Math.max(1, pool.totalCount)
      regrowing.refresh()
      await sleep(PAUSE_WHEN_FULL_MS)
      return acquire(deadline)
    }
  }

  async function adopt(client: pg.PoolClient): Promise<Connection> {
    const overdue = setTimeout(() => client.connection.stream.destroy(), CONNECT_LIMIT_MS)
    const connection = await Connection.over(client).finally(() => clearTimeout(overdue))
    connections.set(client, connection)
    return connection
  }

  /** After a failover all are silent, and finding that out one by one would take minutes. */
  function dropSilentConnections(): void {
    const all = [...connections.values()]
    const since = Math.min(...all.map(({ waitingSince }) => waitingSince ?? Infinity))
    if (performance.now() - since < SILENCE_LIMIT_MS) return
    for (const connection of all) {
      if (connection.lastHeardAt < since + SILENCE_LIMIT_MS / 2) connection.destroy()
    }
  }
  const watching = setInterval(dropSilentConnections, SECOND_MS).unref()

  return {
    async withConnection(work) {
      const client = await acquire(performance.now() + QUEUE_LIMIT_MS)
      try {
        return await work(connections.get(client) ?? (await adopt(client)))
      } finally {
        client.release(!connections.has(client))
      }
    },
    async close() {
      await pool.end()
      clearInterval(watching)
    },
  }
}
