import { createHash } from "node:crypto"
import type { ListedPerson, PeopleUpdate } from "@cwc/domain"

const PART_COUNT = 32
const VERSION_LENGTH = 8

/**
 * Splits the list by id, and gives the parts whose versions the phone lacks. A version is a hash of
 * its part, so any server can answer, and a removal is noticed like any other change.
 */
export function changedParts(people: ListedPerson[], held: string[]): PeopleUpdate["parts"] {
  const parts = Array.from({ length: PART_COUNT }, (): ListedPerson[] => [])
  for (const person of people) parts[parseInt(person.id.slice(-2), 16) % PART_COUNT]?.push(person)
  return parts
    .map((part, index) => {
      const hash = createHash("sha256").update(JSON.stringify([index, part]))
      return { index, version: hash.digest("base64url").slice(0, VERSION_LENGTH), people: part }
    })
    .filter(({ version }) => !held.includes(version))
}
