export type InTurn = <T>(task: () => Promise<T>) => Promise<T>

/** Runs the tasks given to it one at a time, in order. One that fails does not stop the next. */
export function createInTurn(): InTurn {
  let last: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
}
