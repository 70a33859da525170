import { ROLL_CALL_LAPSE_MS, ROLL_CALL_REOPEN_MS, ROLL_CALL_RESUME_MS } from "./limits"
import type { AlarmKind, Mark } from "./schemas"

/** One alarm, however many wardens pressed Start. Its id is that of its first mark. */
export interface RollCall {
  id: string
  startId: string
  startedAt: string
  startedBy: string
  lastActiveAt: string
  /** The end marks that nobody has taken back, earliest first. */
  ends: Mark[]
  kind: AlarmKind | null
  /** In order of time. */
  marks: Mark[]
  /** The one before, if it could still be carried on when this one began. */
  previous?: RollCall
}

type Marks = [Mark, ...Mark[]]

const timeOf = (mark: Mark): number => Date.parse(mark.at)

/** Times are all written alike, so they sort as text. Ties keep the order that they arrived in. */
const byTime = (a: Mark, b: Mark): number => (a.at < b.at ? -1 : a.at > b.at ? 1 : 0)

const citedBy = (marks: Mark[], type: "start" | "resume"): string[] =>
  marks.flatMap(({ content }) => (content.type === type ? content.replaces : []))

/** What follows a silence may be another alarm, at which the earlier ticks mustn't count. */
function splitAtSilences(marks: Mark[]): Mark[][] {
  const spells: Mark[][] = []
  let previousAt = -Infinity
  for (const mark of marks) {
    const at = timeOf(mark)
    if (at - previousAt > ROLL_CALL_LAPSE_MS) spells.push([mark])
    else spells[spells.length - 1]?.push(mark)
    previousAt = at
  }
  return spells
}

/** A warden who knew of the earlier marks chose to start afresh, and nobody has overruled them. */
function isNewAlarm(earlier: Mark[], later: Mark[]): boolean {
  const earlierIds = new Set(earlier.map(({ id }) => id))
  const overruled = citedBy(later, "resume")
  const starts = later.filter(
    ({ content }) => content.type === "start" && content.replaces.some((id) => earlierIds.has(id)),
  )
  return starts.length > 0 && !starts.some(({ id }) => overruled.includes(id))
}

/** Carrying a roll call on after a silence, or ending it, says that it was all one alarm. */
function joinAcrossSilences(spells: Mark[][]): Mark[][] {
  const joined: Mark[][] = []
  for (const spell of spells) {
    joined.push(spell)
    for (const word of spell) {
      if (word.content.type !== "resume" && word.content.type !== "end") continue
      const isCarriedOn = (marks: Mark[]): boolean =>
        marks.some(({ startId }) => startId === word.startId) &&
        marks.some((mark) => timeOf(word) - timeOf(mark) <= ROLL_CALL_RESUME_MS)
      const before = joined.slice(0, -1)
      const from = before.map(isCarriedOn).lastIndexOf(true)
      const earlier = before[from]
      if (earlier && !isNewAlarm(earlier, joined.slice(from + 1).flat()))
        joined.push(joined.splice(from).flat())
    }
  }
  return joined
}

const endsAmong = (marks: Mark[]): Mark[] => marks.filter(({ content }) => content.type === "end")

function standingEnds(marks: Mark[]): Mark[] {
  return endsAmong(marks).filter(({ id }) => !citedBy(marks, "resume").includes(id))
}

function comesAfter(earlier: Mark[], opening: Mark): boolean {
  const known = citedBy([opening], "start")
  const [end] = standingEnds(earlier)
  return (
    endsAmong(earlier).some(({ id }) => known.includes(id)) ||
    (end !== undefined && end.at < opening.at)
  )
}

/** Each Start joins the roll call before it, unless that had ended. */
function splitAtEnds(spell: Mark[]): Mark[][] {
  const groups: Set<string>[] = []
  const marksOf = (startIds: Set<string>): Mark[] =>
    spell.filter((mark) => startIds.has(mark.startId))
  for (const mark of spell) {
    if (groups.some((startIds) => startIds.has(mark.startId))) continue
    const opening = spell.find(({ id }) => id === mark.startId) ?? mark
    const last = groups[groups.length - 1]
    if (last && !comesAfter(marksOf(last), opening)) last.add(mark.startId)
    else groups.push(new Set([mark.startId]))
  }
  return groups.map(marksOf)
}

function toRollCall(marks: Marks): RollCall {
  const [first] = marks
  const ends = standingEnds(marks)
  const kinds = ends.flatMap(({ content }) => (content.type === "end" ? content.kind : []))
  return {
    id: first.id,
    startId: first.startId,
    startedAt: first.at,
    startedBy: first.by,
    lastActiveAt: (marks[marks.length - 1] ?? first).at,
    ends,
    kind: kinds.includes("real") ? "real" : (kinds[0] ?? null),
    marks,
  }
}

/** One site's roll calls, oldest first. Any two phones that hold the same marks get the same ones. */
export function mergeMarks(marks: readonly Mark[]): RollCall[] {
  const rollCalls = joinAcrossSilences(splitAtSilences([...marks].sort(byTime)))
    .flatMap(splitAtEnds)
    .filter((group): group is Marks => group.length > 0)
    .map(toRollCall)
  rollCalls.forEach((rollCall, at) => {
    const before = rollCalls[at - 1]
    if (before && canResumeRollCall(before, Date.parse(rollCall.startedAt)))
      rollCall.previous = before
  })
  return rollCalls
}

const silenceOf = (rollCall: RollCall, now: number): number =>
  now - Date.parse(rollCall.lastActiveAt)

export function isRollCallRunning(rollCall: RollCall, now: number): boolean {
  return rollCall.ends.length === 0 && silenceOf(rollCall, now) <= ROLL_CALL_LAPSE_MS
}

export function canResumeRollCall(rollCall: RollCall, now: number): boolean {
  const limit = rollCall.ends.length > 0 ? ROLL_CALL_REOPEN_MS : ROLL_CALL_RESUME_MS
  return silenceOf(rollCall, now) < limit
}
