/** Sorts rows by key in one pass, and gives a way to look up the rows of any key. */
export function groupBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): (key: string) => Row[] {
  const groups = new Map<string, Row[]>()
  for (const row of rows) {
    const group = groups.get(keyOf(row))
    if (group) group.push(row)
    else groups.set(keyOf(row), [row])
  }
  return (key) => groups.get(key) ?? []
}
