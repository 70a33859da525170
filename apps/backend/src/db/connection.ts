import { SECOND_MS } from "@cwc/domain"
import { NodePgSession, NodePgTransaction } from "drizzle-orm/node-postgres"
import pLimit from "p-limit"
import type pg from "pg"
import { type Db, dialect, type NoSchema, type Work } from "./database"
import { type OpeningStatement, queryAfter } from "./opening-query"
import { DATABASE_ROLES, enterScopeSql } from "./scope"

export const STATEMENT_LIMIT_MS = 20 * SECOND_MS

/** What we need whatever the cluster's defaults are, as SQL values. */
const SETTINGS = {
  // With "off", a crash loses commits that were acknowledged. Any other choice is kept.
  synchronous_commit: "replace(current_setting('synchronous_commit'), 'off', 'on')",
  // Any other style of date would be misread, with its day and month swapped.
  datestyle: "'iso'",
  statement_timeout: `'${STATEMENT_LIMIT_MS}'`,
  // Frees the locks of a server that was cut off in the middle of a transaction.
  idle_in_transaction_session_timeout: `'${STATEMENT_LIMIT_MS}'`,
  // Row policies inflate a plan's cost, and compiling it then takes longer than running it.
  jit: "'off'",
}

const settingsSql = (isLocal: boolean): string[] =>
  Object.entries(SETTINGS).map(([name, value]) => `set_config('${name}', ${value}, ${isLocal})`)

interface Openings {
  begin: OpeningStatement
  enterScope: OpeningStatement
}

const DIRECT: Openings = {
  begin: { name: "begin", text: "begin" },
  enterScope: { name: "enter_scope", text: enterScopeSql() },
}

/** A pooler may give each transaction another session, so nothing can be left in one. */
const THROUGH_POOLER: Openings = {
  begin: { text: "begin" },
  enterScope: { text: enterScopeSql(...settingsSql(true)) },
}

export type Statement = pg.QueryConfig & { rowMode?: "array" }
export type SendStatement = (statement: Statement, values?: unknown[]) => Promise<pg.QueryResult>

/** Drizzle's types ask for a whole client, though a statement needs only its `query`. */
export function sessionOver(query: SendStatement): NodePgSession<NoSchema, NoSchema> {
  return new NodePgSession({ query } as pg.Client, dialect, undefined)
}

/** One connection to PostgreSQL. Its methods take the `scopeValues` that statements run under. */
export class Connection {
  readonly #client: pg.PoolClient
  readonly #openings: Openings
  readonly #oneAtATime = pLimit(1)
  #dbs: { transaction?: Db; autocommit?: Db } = {}
  #scope: string[] = []
  #transaction: "none" | "wanted" | "open" = "none"
  #unanswered = 0
  #waitingSince = 0
  lastHeardAt = performance.now()

  private constructor(client: pg.PoolClient, openings: Openings) {
    this.#client = client
    this.#openings = openings
  }

  static async over(client: pg.PoolClient): Promise<Connection> {
    // A pooler makes up the process id that it announces.
    const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid")
    if (rows[0]?.pid !== Reflect.get(client, "processID")) {
      return new Connection(client, THROUGH_POOLER)
    }
    const { begin, enterScope } = DIRECT
    await Promise.all([
      // Outside a scope, the connection is a worker with no id, who can see nothing.
      client.query(`set role ${DATABASE_ROLES.worker}; select ${settingsSql(false).join(", ")};
        prepare ${enterScope.name} as ${enterScope.text}`),
      client.query(begin),
      client.query("rollback"),
    ])
    return new Connection(client, DIRECT)
  }

  /** When we began to wait for the answer that is now due, if one is. */
  get waitingSince(): number | undefined {
    return this.#unanswered > 0 ? this.#waitingSince : undefined
  }

  async transact<T>(scope: string[], work: Work<T>): Promise<T> {
    this.#enter(scope, "wanted")
    try {
      const result = await this.#run("transaction", work)
      if (this.#transaction !== "open") return result
      const { command } = await this.#answer(this.#client.query("commit"))
      if (command !== "COMMIT") throw new Error("A failed statement rolled the transaction back")
      return result
    } catch (error) {
      if (this.#transaction === "open") await this.#rollBack()
      throw error
    }
  }

  autocommit<T>(scope: string[], work: Work<T>): Promise<T> {
    this.#enter(scope, "none")
    return this.#run("autocommit", work)
  }

  /** One statement, as a transaction of its own. */
  query(scope: string[], statement: Statement, values?: unknown[]): Promise<pg.QueryResult> {
    this.#enter(scope, "none")
    return this.#send(statement, values)
  }

  /** Fails whatever is waiting on it, without waiting for the other end to agree. */
  destroy(): void {
    this.#client.connection.stream.destroy()
  }

  #enter(scope: string[], transaction: "none" | "wanted"): void {
    this.#scope = scope
    this.#transaction = transaction
  }

  /** A `Db` is kept from one caller to the next, because `prepared` builds its statements on it. */
  async #run<T>(kind: "transaction" | "autocommit", work: Work<T>): Promise<T> {
    const dbs = this.#dbs
    dbs[kind] ??= new NodePgTransaction(
      dialect,
      sessionOver((statement, values) => {
        if (dbs !== this.#dbs) throw new Error("This statement's transaction has failed")
        return this.#send(statement, values)
      }),
      undefined,
    )
    try {
      return await work(dbs[kind])
    } catch (error) {
      // Another branch of the work may still be running, and must not join the next caller's scope.
      this.#dbs = {}
      throw error
    }
  }

  #send({ name, text, rowMode, types }: Statement, values?: unknown[]): Promise<pg.QueryResult> {
    const isDirect = this.#openings === DIRECT
    const config = { name: isDirect ? name : undefined, text, rowMode, types, values }
    const opening = this.#takeOpening()
    const send = (): Promise<pg.QueryResult> => queryAfter(this.#client, opening, config)
    // Older poolers lose track of a transaction that is sent before the last one is answered.
    return this.#answer(isDirect || this.#transaction === "open" ? send() : this.#oneAtATime(send))
  }

  #takeOpening(): OpeningStatement[] {
    if (this.#transaction === "open") return []
    const { name, text } = this.#openings.enterScope
    const enterScope = { name, text, values: this.#scope }
    if (this.#transaction === "none") return [enterScope]
    this.#transaction = "open"
    return [this.#openings.begin, enterScope]
  }

  async #answer<T>(asked: Promise<T>): Promise<T> {
    if (this.#unanswered++ === 0) this.#waitingSince = performance.now()
    try {
      return await asked
    } finally {
      this.#unanswered--
      this.#waitingSince = this.lastHeardAt = performance.now()
    }
  }

  async #rollBack(): Promise<void> {
    await this.#answer(this.#client.query("rollback")).catch(() => this.destroy())
  }
}
