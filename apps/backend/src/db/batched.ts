import { setImmediate as endOfTurn } from "node:timers/promises"

/**
 * Answers the look-ups of one turn of the event loop with one query. Nothing is remembered, and the
 * query starts after every look-up that it answers, so no answer is older than its question.
 */
export function batched<Row>(
  read: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | undefined> {
  let gathering: { keys: string[]; rows: Promise<Map<string, Row>> } | undefined

  async function readGathered(): Promise<Map<string, Row>> {
    await endOfTurn()
    const keys = gathering?.keys ?? []
    gathering = undefined
    return read(keys)
  }

  return async (key) => {
    gathering ??= { keys: [], rows: readGathered() }
    gathering.keys.push(key)
    return (await gathering.rows).get(key)
  }
}
