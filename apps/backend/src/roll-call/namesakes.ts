import { type ListedPerson, plainLetters } from "@cwc/domain"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { workers } from "../db/schema/workers"

function findNamesakes(people: ListedPerson[]): ListedPerson[][] {
  const alike = new Map<string, ListedPerson[]>()
  for (const person of people) {
    const key = plainLetters(person.kind + person.fullName + person.detail)
    const group = alike.get(key) ?? []
    group.push(person)
    alike.set(key, group)
  }
  return [...alike.values()].filter((group) => group.length > 1)
}

/** The first kind of hint that differs for all of them. Anyone can say their own address. */
function hintsFor(group: ListedPerson[], emailHints: Map<string, string | null>): string[] {
  const masked = group.map(({ id }) => `e-mail ${emailHints.get(id)?.replace("*", "…")}`)
  const kinds = [masked.map((hint) => hint.replace(/@.$/, "")), masked.map((hint) => `${hint}…`)]
  const distinct = kinds.find((hints) => new Set(hints).size === group.length)
  return distinct ?? group.map(({ id }) => `ref ${id.slice(0, 6)}`)
}

/** Gives a hint only to those whose name and trade or organisation are someone else's too. */
export async function tellNamesakesApart<Person extends ListedPerson>(
  db: Db,
  people: Person[],
): Promise<Person[]> {
  const groups = findNamesakes(people)
  if (groups.length === 0) return people
  const ids = groups.flat().map(({ id }) => id)
  const rows = await db
    .select({ id: workers.id, emailHint: workers.emailHint })
    .from(workers)
    .where(isAnyOf(workers.id, ids))
  const emailHints = new Map(rows.map(({ id, emailHint }) => [id, emailHint]))
  const hints = new Map(
    groups.flatMap((group) => hintsFor(group, emailHints).map((hint, at) => [group[at]?.id, hint])),
  )
  return people.map((person) =>
    hints.has(person.id) ? { ...person, hint: hints.get(person.id) } : person,
  )
}
