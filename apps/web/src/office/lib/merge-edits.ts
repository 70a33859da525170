import type { FieldValues } from "react-hook-form"

export const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other)

const isTickList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === "string")

const isGroup = (value: unknown): value is FieldValues =>
  typeof value === "object" && value !== null && !Array.isArray(value)

/** Joins two people's edits of the same starting values. Where they clash, mine is kept. */
export function mergeEdits<Values extends FieldValues>(
  start: FieldValues,
  mine: Values,
  theirs: Values,
): { merged: Values; hasClash: boolean } {
  const taken: FieldValues = {}
  let hasClash = false
  for (const name of Object.keys(theirs)) {
    const [was, my, their] = [start[name], mine[name], theirs[name]]
    if (isSame(their, was) || isSame(their, my)) continue
    if (isSame(my, was)) taken[name] = their
    else if (isTickList(my) && isTickList(their)) {
      taken[name] = [...new Set([...their, ...my])].filter(
        (tick) => !was.includes(tick) || (my.includes(tick) && their.includes(tick)),
      )
    } else if (isGroup(their)) {
      const group = mergeEdits(was, my, their)
      taken[name] = group.merged
      hasClash ||= group.hasClash
    } else hasClash = true
  }
  return { merged: { ...mine, ...taken }, hasClash }
}
