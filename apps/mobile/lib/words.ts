import { formatRecent } from "@cwc/domain"

/** "1 queued action", "2 queued actions" */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`
}

/** "a, b and c" */
export function listOf(items: readonly string[]): string {
  return [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ")
}

/** Our services throw errors whose messages are written for the worker. */
export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : "Something went wrong. Please try again."
}

/** "last updated at 07:42", "last updated yesterday 18:30" */
export function lastUpdated(at: number, now: number): string {
  return `last updated ${formatRecent(at, now).replace(/^(?=\d)/, "at ")}`
}
