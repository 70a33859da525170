import { SECOND_MS } from "../dates"
import type { RollCall } from "./merge"
import type { ListedPerson, Mark, MarkContent, PersonStatus, Stay } from "./schemas"

/** A clock that is out by less than this goes uncorrected, so closer events have no known order. */
const CLOCK_DOUBT_MS = 30 * SECOND_MS

/** Most urgent first. */
export const PERSON_STATUSES = [
  "missing",
  "toCheck",
  "notSeen",
  "safe",
  "absent",
] as const satisfies PersonStatus[]

export type Tick = Mark & { content: Extract<MarkContent, { type: "tick" }> }
export type TickAnswer = Tick["content"]["answer"]

export const isTick = (mark: Mark): mark is Tick => mark.content.type === "tick"

export const stayKeyOf = (clientId: string): string => clientId.slice(0, 8)

export interface Standing {
  person: ListedPerson
  /** With no ticks, "missing" is everyone on site, and "toCheck" everyone who may be. */
  status: PersonStatus
  /** The stay that puts them on the list. */
  stay: Stay | undefined
  /** The tick that decides their status. */
  tick: Tick | undefined
  /** They were ticked, but a check-in has put that in doubt. */
  tickOverturned: boolean
}

const endOf = ({ left }: Stay): number => (left ? Date.parse(left.at) : Number.MAX_SAFE_INTEGER)

/** The stays that put someone on site between these times, or may. The last to end comes first. */
function staysBetween({ stays }: ListedPerson, from: number, until: number): Stay[] {
  const begun = until === Infinity ? stays : stays.filter(({ since }) => Date.parse(since) <= until)
  return begun
    .filter(({ left }) => !left || Date.parse(left.inDoubtUntil) >= from)
    .sort((a, b) => endOf(b) - endOf(a))
}

const isClearlyAfter = (tick: Tick, time: string): boolean =>
  Date.parse(tick.at) - Date.parse(time) > CLOCK_DOUBT_MS

/** Seeing someone outweighs what came before, known or not. "Not here today" outweighs only the known. */
function outweighs(tick: Tick, stays: Stay[], reportsOfMissing: Tick[]): boolean {
  const { answer, stayKeys } = tick.content
  const wasSeenAfter = (time: string): boolean => answer === "safe" && isClearlyAfter(tick, time)
  return (
    stays.every(
      (stay) => stayKeys.includes(stay.key) || wasSeenAfter(stay.lastInAt ?? stay.since),
    ) && reportsOfMissing.every(({ at }) => wasSeenAfter(at))
  )
}

/** Several ticks are left only where their wardens had not heard from each other. */
function weighTicks(ticks: Tick[], stays: Stay[]): Pick<Standing, "tick" | "tickOverturned"> {
  const current = (answer: TickAnswer): Tick[] =>
    ticks.filter(
      ({ id, content }) =>
        content.answer === answer && !ticks.some((later) => later.content.replaces.includes(id)),
    )
  const missing = current("missing")
  const accounting = [...current("safe"), ...current("absent")]
  const tick = accounting.find((one) => outweighs(one, stays, missing)) ?? missing[0]
  return { tick, tickOverturned: !tick && accounting.length > 0 }
}

function statusByRecords(
  person: ListedPerson,
  stay: Stay | undefined,
  from: number,
): PersonStatus | undefined {
  if (stay) return endOf(stay) > from ? "missing" : "toCheck"
  if (person.kind === "added") return "missing"
  return person.inCrew ? "notSeen" : undefined
}

const UNTICKED = { tick: undefined, tickOverturned: false }

function standingOf(
  person: ListedPerson,
  from: number,
  until: number,
  ticks?: Tick[],
): Standing | undefined {
  const stays = staysBetween(person, from, until)
  const [stay] = stays
  const { tick, tickOverturned } = ticks ? weighTicks(ticks, stays) : UNTICKED
  const answer = tick?.content.answer
  // Undoing every answer for someone who was added by mistake takes them off again.
  if (person.kind === "added" && ticks && !tick) return undefined
  const status = answer && answer !== "undone" ? answer : statusByRecords(person, stay, from)
  return status && { person, status, stay, tick, tickOverturned }
}

const lastCounts = new WeakMap<
  ListedPerson,
  { from: number; until: number; ticks?: Tick[]; standing: Standing | undefined }
>()

/** Every tap counts thousands of people again, and changes one. */
const rememberedStandingOf: typeof standingOf = (person, from, until, ticks) => {
  const last = lastCounts.get(person)
  const isUnchanged =
    last?.from === from &&
    last.until === until &&
    last.ticks?.length === ticks?.length &&
    !ticks?.some((tick, at) => tick !== last.ticks?.[at])
  if (isUnchanged) return last.standing
  const standing = standingOf(person, from, until, ticks)
  lastCounts.set(person, { from, until, ticks, standing })
  return standing
}

const isListed = (standing: Standing | undefined): standing is Standing => standing !== undefined

/** Where everyone would stand if the alarm went now. */
export function standingsAt(people: readonly ListedPerson[], now: number): Standing[] {
  return people.map((person) => standingOf(person, now, Infinity)).filter(isListed)
}

/** The marks that add a person or report one missing, unless taken back or closed by a later End. */
function reasonsToLook(rollCall: RollCall): Mark[] {
  const marks = marksCountedIn(rollCall)
  const endedAt = rollCall.ends[0]?.at ?? ""
  const ticks = marks.filter(isTick)
  const replaced = new Set(ticks.flatMap(({ content }) => content.replaces))
  const open = ticks.filter(({ id, at }) => at > endedAt && !replaced.has(id))
  function isStillListed({ id, at }: Mark): boolean {
    const answers = open.flatMap(({ content }) => (content.personId === id ? content.answer : []))
    return answers.length > 0 ? answers.some((answer) => answer !== "undone") : at > endedAt
  }
  return [
    ...marks.filter((mark) => mark.content.type === "add" && isStillListed(mark)),
    ...open.filter(({ content }) => content.answer === "missing"),
  ]
}

/** Starting again sets aside who was accounted for, but not who has to be looked for. */
export function marksCountedIn({ marks, previous }: RollCall): Mark[] {
  return previous ? [...reasonsToLook(previous), ...marks] : marks
}

/** Counts who was on site at the alarm or came in before `until`. Leaving makes nobody safe. */
export function standingsIn(
  rollCall: RollCall,
  people: readonly ListedPerson[],
  until = Infinity,
): Standing[] {
  const ticksByPerson = new Map<string, Tick[]>()
  const added: ListedPerson[] = []
  for (const mark of marksCountedIn(rollCall)) {
    const { id, content } = mark
    if (isTick(mark)) {
      const { personId } = mark.content
      ticksByPerson.set(personId, [...(ticksByPerson.get(personId) ?? []), mark])
    } else if (content.type === "add") {
      const { fullName } = content
      added.push({ id, kind: "added", fullName, detail: "", inCrew: false, stays: [] })
    }
  }
  const from = Date.parse(rollCall.startedAt)
  return [...added, ...people]
    .map((person) => rememberedStandingOf(person, from, until, ticksByPerson.get(person.id)))
    .filter(isListed)
}

export type StatusCounts = Record<PersonStatus, number>

export function countStatuses(standings: readonly Standing[]): StatusCounts {
  const counts = { missing: 0, toCheck: 0, notSeen: 0, safe: 0, absent: 0 }
  for (const { status } of standings) counts[status]++
  return counts
}
