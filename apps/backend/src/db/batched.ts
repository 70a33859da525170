import { setImmediate as letOthersRun } from "node:timers/promises"

/**
 * Serves calls that arrive together with one query, whose result they share. Nothing is
 * remembered, and the query starts after every call that it serves, so no answer is older than its question.
 */
export function batched<Result>(
  query: (keys: string[]) => Promise<Result>,
): (key: string) => Promise<Result> {
  let gathering: { keys: string[]; result: Promise<Result> } | undefined

  async function queryGathered(): Promise<Result> {
    await letOthersRun()
    const keys = gathering?.keys ?? []
    gathering = undefined
    return query(keys)
  }

  return (key) => {
    gathering ??= { keys: [], result: queryGathered() }
    gathering.keys.push(key)
    return gathering.result
  }
}
