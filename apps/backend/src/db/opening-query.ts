import pg from "pg"

/** pg's query, with the methods that its extensions override. Its own types leave those out. */
interface ExtensibleQuery extends pg.Submittable {
  prepare(connection: pg.Connection): void
  requiresPreparation(): boolean
  handleCommandComplete(message: unknown, connection: pg.Connection): void
}
const Query = pg.Query as unknown as new (
  config: pg.QueryConfig,
  callback: (error: Error | null, result: pg.QueryResult) => void,
) => ExtensibleQuery

/** A statement that returns no rows. One with a name must already be prepared on the connection. */
export interface OpeningStatement {
  name?: string
  text: string
  values?: string[]
}

/**
 * A query with the statements that open its transaction in front of it. They travel in one packet
 * and get one answer. Unless one of them is `begin`, PostgreSQL commits them all before it answers.
 */
class OpeningQuery extends Query {
  opening: readonly OpeningStatement[] = []
  #completed = 0

  override requiresPreparation(): boolean {
    return true
  }

  override prepare(connection: pg.Connection): void {
    for (const { name, text, values } of this.opening) {
      if (!name) connection.parse({ name: "", text, types: [] }, true)
      connection.bind({ statement: name, values }, true)
      connection.execute(null, true)
    }
    super.prepare(connection)
  }

  override handleCommandComplete(message: unknown, connection: pg.Connection): void {
    if (++this.#completed > this.opening.length) super.handleCommandComplete(message, connection)
  }
}

export function queryAfter(
  client: pg.ClientBase,
  opening: readonly OpeningStatement[],
  config: pg.QueryConfig,
): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    const query = new OpeningQuery(config, (error, result) =>
      error ? reject(error) : resolve(result),
    )
    query.opening = opening
    client.query(query)
  })
}
