import { SECOND_MS } from "@cwc/domain"
import pLimit from "p-limit"
import type pg from "pg"
import { onlyRow } from "./database"
import { type Result, roundTrip, type Statement } from "./round-trip"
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

const ENTER_SCOPE = enterScopeSql()
const ENTER_SCOPE_WITH_SETTINGS = enterScopeSql(...settingsSql(true))

/** One connection to PostgreSQL. */
export class Connection {
  readonly #client: pg.PoolClient
  /** A pooler may give each transaction another session, so no plan or setting can be left in one. */
  readonly #isThroughPooler: boolean
  readonly #planned = new Set<string>()
  readonly #oneAtATime = pLimit(1)
  /** When we began to wait for the answer that is now due, if one is. */
  waitingSince: number | undefined
  lastHeardAt = performance.now()

  private constructor(client: pg.PoolClient, isThroughPooler: boolean) {
    this.#client = client
    this.#isThroughPooler = isThroughPooler
  }

  static async over(client: pg.PoolClient): Promise<Connection> {
    const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid")
    // A pooler makes up the process id that it announces.
    const isThroughPooler = onlyRow(rows).pid !== Reflect.get(client, "processID")
    if (!isThroughPooler) {
      // Outside a scope, the connection is a worker with no id, who can see nothing.
      await client.query(
        `set role ${DATABASE_ROLES.worker}; select ${settingsSql(false).join(", ")}`,
      )
    }
    return new Connection(client, isThroughPooler)
  }

  /** The statement that confines those after it to these `scopeValues`, until the next commit. */
  entering(scope: string[]): Statement {
    const text = this.#isThroughPooler ? ENTER_SCOPE_WITH_SETTINGS : ENTER_SCOPE
    return { name: "enter_scope", text, values: scope }
  }

  sendAll(statements: Statement[]): Promise<Result[]> {
    return this.#oneAtATime(async () => {
      this.waitingSince = performance.now()
      try {
        const planned = this.#isThroughPooler ? undefined : this.#planned
        return await roundTrip(this.#client, statements, planned)
      } finally {
        this.waitingSince = undefined
        this.lastHeardAt = performance.now()
      }
    })
  }

  /** Gives the last statement's result. */
  async send(...statements: Statement[]): Promise<Result> {
    return onlyRow((await this.sendAll(statements)).slice(-1))
  }

  /** Fails whatever is waiting on it, without waiting for the other end to agree. */
  destroy(): void {
    this.#client.connection.stream.destroy()
  }
}
