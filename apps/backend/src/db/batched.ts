import { setImmediate as letOthersRun } from "node:timers/promises"
import type { Db, Transact } from "./database"

/**
 * Serves all the calls that arrive while waiting for a connection with one query. Nothing is
 * remembered, and the query starts after every call that it serves, so no answer is older than its question.
 */
export function batched<Result>(
  autocommit: Transact,
  query: (db: Db, keys: string[]) => Promise<Result>,
): (key: string) => Promise<Result> {
  let gathering: { keys: string[]; result: Promise<Result> } | undefined

  async function queryWhenFree(keys: string[]): Promise<Result> {
    function stopGathering(): void {
      if (gathering?.keys === keys) gathering = undefined
    }
    await letOthersRun()
    return autocommit((db) => {
      stopGathering()
      return query(db, keys)
    }).finally(stopGathering)
  }

  return (key) => {
    const keys = gathering?.keys ?? []
    keys.push(key)
    gathering ??= { keys, result: queryWhenFree(keys) }
    return gathering.result
  }
}
