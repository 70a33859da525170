import pg from "pg"
import utils from "pg/lib/utils.js"

export interface Statement {
  /** A statement with a name is planned once for each connection. */
  name?: string
  text: string
  values?: unknown[]
  rowMode?: "array"
  /** How to read its rows. A statement without this returns none. */
  types?: pg.CustomTypesConfig
}

export interface Result {
  command: string
  rowCount: number
  rows: unknown[]
}

type Column = [name: string, parse: (text: string) => unknown]

/**
 * Sends statements in one packet, and gets one answer. Unless a transaction is open, or one of them
 * opens it, PostgreSQL commits them all before it answers, or none. pg calls the `handle` methods.
 */
class RoundTrip implements pg.Submittable {
  readonly answered: Promise<Result[]>
  readonly #statements: readonly Statement[]
  readonly #planned: Set<string> | undefined
  readonly #results: Result[] = []
  #resolve!: (results: Result[]) => void
  #reject!: (error: unknown) => void
  #columns: Column[] = []
  #rows: unknown[] = []

  constructor(statements: readonly Statement[], planned: Set<string> | undefined) {
    this.#statements = statements
    this.#planned = planned
    this.answered = new Promise((resolve, reject) => {
      this.#resolve = resolve
      this.#reject = reject
    })
  }

  submit(connection: pg.Connection): unknown {
    let parameters: (string | Buffer | null)[][]
    try {
      parameters = this.#statements.map(({ values = [] }) =>
        values.map((value) => utils.prepareValue(value)),
      )
    } catch (error) {
      return error
    }
    connection.stream.cork()
    this.#statements.forEach((statement, index) => {
      const name = this.#plan(connection, statement)
      connection.bind({ statement: name, values: parameters[index] }, true)
      if (statement.types) connection.describe({ type: "P" }, true)
      connection.execute(null, true)
    })
    connection.sync()
    connection.stream.uncork()
    return undefined
  }

  #plan(connection: pg.Connection, statement: Statement): string {
    const name = (this.#planned && statement.name) ?? ""
    if (this.#planned?.has(name)) return name
    if (name) {
      // It may be left from a round trip that failed. Closing one that doesn't exist is harmless.
      connection.close({ type: "S", name }, true)
      this.#planned?.add(name)
    }
    connection.parse({ name, text: statement.text, types: [] }, true)
    return name
  }

  get #current(): Statement | undefined {
    return this.#statements[this.#results.length]
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    const types = this.#current?.types ?? pg.types
    this.#columns = fields.map(({ name, dataTypeID }) => [name, types.getTypeParser(dataTypeID)])
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const row = this.#columns.map(([, parse], index) => {
      const text = fields[index] ?? null
      return text === null ? null : parse(text)
    })
    this.#rows.push(
      this.#current?.rowMode === "array"
        ? row
        : Object.fromEntries(this.#columns.map(([name], index) => [name, row[index]])),
    )
  }

  /** The tag is like "COMMIT" or "UPDATE 3". */
  handleCommandComplete({ text }: { text: string }): void {
    const [command = "", ...counts] = text.split(" ")
    this.#results.push({ command, rowCount: Number(counts.at(-1)) || 0, rows: this.#rows })
    this.#rows = []
  }

  handleEmptyQuery(): void {
    this.handleCommandComplete({ text: "" })
  }

  handleError(error: unknown): void {
    // PostgreSQL skips what follows an error, so some statements may not have been planned.
    for (const { name = "" } of this.#statements) this.#planned?.delete(name)
    this.#reject(error)
  }

  handleReadyForQuery(): void {
    this.#resolve(this.#results)
  }
}

/** `planned` names the statements that this session already holds. Without it, none is kept. */
export function roundTrip(
  client: pg.ClientBase,
  statements: readonly Statement[],
  planned: Set<string> | undefined,
): Promise<Result[]> {
  return client.query(new RoundTrip(statements, planned)).answered
}
