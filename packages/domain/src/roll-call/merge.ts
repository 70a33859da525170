import { ROLL_CALL_LAPSE_MS, ROLL_CALL_RESUME_MS } from "./limits"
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
}

type Marks = [Mark, ...Mark[]]

const timeOf = (mark: Mark): number => Date.parse(mark.at)

/** Times are all written alike, so they sort as text. Ties keep the order that they arrived in. */
const byTime = (a: Mark, b: Mark): number => (a.at < b.at ? -1 : a.at > b.at ? 1 : 0)

/** Only a warden's word carries a roll call across a long silence, so old ticks never count. */
function splitAtSilences(marks: Mark[]): Marks[] {
  const spells: Marks[] = []
  let previousAt = -Infinity
  for (const mark of marks) {
    const limit = mark.content.type === "resume" ? ROLL_CALL_RESUME_MS : ROLL_CALL_LAPSE_MS
    const at = timeOf(mark)
    if (at - previousAt > limit) spells.push([mark])
    else spells[spells.length - 1]?.push(mark)
    previousAt = at
  }
  return spells
}

function standingEnds(marks: Mark[]): Mark[] {
  const takenBack = marks.flatMap(({ content }) =>
    content.type === "resume" ? content.replaces : [],
  )
  return marks.filter(({ id, content }) => content.type === "end" && !takenBack.includes(id))
}

function comesAfter(earlier: Mark[], opening: Mark): boolean {
  const knownEnds = opening.content.type === "start" ? opening.content.replaces : []
  const [end] = standingEnds(earlier)
  return (
    earlier.some(({ id }) => knownEnds.includes(id)) || (end !== undefined && end.at < opening.at)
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
  return splitAtSilences([...marks].sort(byTime))
    .flatMap(splitAtEnds)
    .filter((group): group is Marks => group.length > 0)
    .map(toRollCall)
}

const silenceOf = (rollCall: RollCall, now: number): number =>
  now - Date.parse(rollCall.lastActiveAt)

export function isRollCallRunning(rollCall: RollCall, now: number): boolean {
  return rollCall.ends.length === 0 && silenceOf(rollCall, now) <= ROLL_CALL_LAPSE_MS
}

export function canResumeRollCall(rollCall: RollCall, now: number): boolean {
  const limit = rollCall.ends.length > 0 ? ROLL_CALL_LAPSE_MS : ROLL_CALL_RESUME_MS
  return silenceOf(rollCall, now) < limit
}
