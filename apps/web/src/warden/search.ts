import { type ListedPerson, plainLetters, type Standing } from "@cwc/domain"

const searchable = new WeakMap<ListedPerson, string>()

/** Finds "Łukasz O’Brien" from "obrien luk": any order, with no accents or punctuation. */
export function matcherFor(search: string): (person: ListedPerson) => boolean {
  const words = search.split(/\s+/).map(plainLetters).filter(Boolean)
  return (person) =>
    words.every((word) => {
      const text =
        searchable.get(person) ?? `${plainLetters(person.fullName)} ${plainLetters(person.detail)}`
      searchable.set(person, text)
      return text.includes(word)
    })
}

export function isNameAmong(standings: Standing[], name: string): boolean {
  const matches = matcherFor(name)
  return standings.some(
    ({ person }) => matches(person) && plainLetters(person.fullName) === plainLetters(name),
  )
}
