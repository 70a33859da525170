import {
  inNameOrder,
  isRollCallRunning,
  JUST_LEFT_MS,
  type ListedPerson,
  type Mark,
  mergeMarks,
  type PeopleUpdate,
  type RollCall,
  SECOND_MS,
  signedAs,
  type Standing,
  standingsAt,
  standingsIn,
  stayKeyOf,
  UNLABELLED_WARDEN,
  WARDEN_HISTORY_MS,
} from "@cwc/domain"
import { isoTime } from "./clock"
import type { GateEntry, Saved, UnsentMark } from "./saved"

const RECOUNT_EVERY_MS = 10 * SECOND_MS

/** What the server has said, with all that this phone has yet to tell it. */
export interface View {
  people: ListedPerson[]
  /** The latest roll call, running or not. */
  rollCall: RollCall | undefined
  running: RollCall | undefined
  standings: Standing[]
}

/** The view is read every second and at every tap, and may hold thousands of people. */
function rememberLast<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined
  return (...args) => {
    if (!last?.args.every((arg, at) => arg === args[at])) last = { args, result: work(...args) }
    return last.result
  }
}

export function ownName({ holder, list }: Saved): string {
  return signedAs(holder.name, list?.link.label ?? UNLABELLED_WARDEN)
}

export const isSignedIn = ({ stays }: ListedPerson): boolean => stays.some(({ left }) => !left)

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
    stay.left || stay.since > at ? stay : { ...stay, left },
  )
  return { ...person, stays }
}

function newVisitor(entry: GateEntry): ListedPerson | undefined {
  if (entry.path !== "arrivals" || !entry.body.visitor) return undefined
  const { fullName, organisation: detail = "" } = entry.body.visitor
  return { id: entry.body.clientId, kind: "visitor", fullName, detail, inCrew: false, stays: [] }
}

const peopleOf = rememberLast(
  (parts: PeopleUpdate["parts"] | undefined, entries: GateEntry[], enteredBy: string) => {
    const people = new Map(parts?.flatMap((part) => part.people).map((one) => [one.id, one]))
    for (const entry of entries) {
      const person = people.get(personIdOf(entry)) ?? newVisitor(entry)
      if (person) people.set(person.id, afterEntry(person, entry, enteredBy))
    }
    return [...people.values()].sort(inNameOrder)
  },
)

const latestRollCall = rememberLast((shared: Mark[], unsent: UnsentMark[]) => {
  const arrived = new Set(shared.map(({ id }) => id))
  const own = unsent.map(({ mark }) => mark).filter(({ id }) => !arrived.has(id))
  return mergeMarks([...shared, ...own]).pop()
})

const countedStandings = rememberLast(standingsIn)
const uncountedStandings = rememberLast(standingsAt)

export function viewOf(saved: Saved, now: number): View {
  const people = peopleOf(saved.list?.parts, saved.gateEntries, ownName(saved))
  const latest = latestRollCall(saved.shared.marks, saved.unsentMarks)
  if (latest && isRollCallRunning(latest, now)) {
    return {
      people,
      rollCall: latest,
      running: latest,
      standings: countedStandings(latest, people),
    }
  }
  const isRecent = latest && now - Date.parse(latest.startedAt) < WARDEN_HISTORY_MS
  const soon = Math.ceil(now / RECOUNT_EVERY_MS) * RECOUNT_EVERY_MS
  return {
    people,
    rollCall: isRecent ? latest : undefined,
    running: undefined,
    standings: uncountedStandings(people, soon),
  }
}
