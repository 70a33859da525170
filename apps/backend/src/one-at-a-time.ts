export type Line = <T>(work: () => Promise<T>) => Promise<T>

/** A line in which each piece of work starts when the one before has ended, well or badly. */
export function oneAtATime(): Line {
  let last: Promise<unknown> = Promise.resolve()
  return (work) => {
    const result = last.then(work)
    // Keeping neither outcome lets a large result be freed.
    last = result.then(
      () => {},
      () => {},
    )
    return result
  }
}
