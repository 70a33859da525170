import { DAY_MS, JUST_LEFT_MS, type ListedPerson, type Stay, stayKeyOf } from "@cwc/domain"
import { isoTime } from "./clock"
import type { GateEntry, Saved } from "./saved"

type PeopleById = Map<string, ListedPerson>

export const peopleIn = (list: Saved["list"]): PeopleById =>
  new Map(list?.parts.flatMap((part) => part.people).map((person) => [person.id, person]))

export const openStayOf = ({ stays }: ListedPerson): Stay | undefined =>
  stays.find(({ left }) => !left)

export const isSignedIn = (person: ListedPerson): boolean => openStayOf(person) !== undefined

export function personIdOf(entry: GateEntry): string {
  const visitorId = entry.path === "departures" ? entry.body.visitorId : undefined
  return entry.body.workerId ?? visitorId ?? entry.body.clientId
}

function afterEntry(person: ListedPerson, entry: GateEntry, enteredBy: string): ListedPerson {
  const { madeAt: at } = entry
  if (entry.path === "arrivals") {
    const key = stayKeyOf(entry.body.clientId)
    if (isSignedIn(person) || person.stays.some((stay) => stay.key === key)) return person
    return { ...person, stays: [...person.stays, { key, since: at, enteredBy }] }
  }
  const inDoubtUntil = isoTime(Date.parse(at) + (person.kind === "worker" ? JUST_LEFT_MS : 0))
  const left = { at, reason: "checked_out" as const, inDoubtUntil }
  const stays = person.stays.map((stay) =>
    stay.left || (stay.lastInAt ?? stay.since) > at ? stay : { ...stay, left },
  )
  return { ...person, stays }
}

function newVisitor(entry: GateEntry): ListedPerson | undefined {
  if (entry.path !== "arrivals" || !entry.body.visitor) return undefined
  const { fullName, organisation: detail = "" } = entry.body.visitor
  return { id: entry.body.clientId, kind: "visitor", fullName, detail, inCrew: false, stays: [] }
}

/** The list as it will be once the server has these entries. */
export function withEntries(
  list: Saved["list"],
  entries: GateEntry[],
  enteredBy: string,
): ListedPerson[] {
  const people = peopleIn(list)
  for (const entry of entries) {
    const person = people.get(personIdOf(entry)) ?? newVisitor(entry)
    if (person) people.set(person.id, afterEntry(person, entry, enteredBy))
  }
  return [...people.values()]
}

/** Whether the server's list shows an entry that it accepted, has moved on from it, or may lack it. */
export function fateOf(
  entry: GateEntry,
  people: PeopleById,
  now: number,
): "shown" | "past" | "lacking" {
  const person = people.get(personIdOf(entry))
  const open = person && openStayOf(person)
  if (entry.path === "arrivals") {
    if (open) return "shown"
    return person?.stays.some(({ left }) => left && left.at >= entry.madeAt) ? "past" : "lacking"
  }
  if (open) return open.key === entry.stayKey ? "lacking" : "past"
  const hasLeftCrew = entry.body.workerId && !person
  return hasLeftCrew || now - Date.parse(entry.madeAt) > DAY_MS ? "past" : "shown"
}

/** Its time is put by the phone's clock as that runs now, which is how the server will read it. */
export function toSendAgain(entry: GateEntry, offsetMs: number): GateEntry {
  const at = isoTime(Date.parse(entry.madeAt) - offsetMs)
  return { ...entry, body: { ...entry.body, at }, accepted: false, again: true }
}
