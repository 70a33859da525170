import {
  canResumeRollCall,
  inNameOrder,
  isRollCallRunning,
  isTick,
  type ListedPerson,
  type Mark,
  mergeMarks,
  type RollCall,
  SECOND_MS,
  signedAs,
  type Standing,
  standingsAt,
  standingsIn,
  UNLABELLED_WARDEN,
  WARDEN_HISTORY_MS,
} from "@cwc/domain"
import { withEntries } from "./gate-entries"
import type { GateEntry, Saved, UnsentMark } from "./saved"

const RECOUNT_EVERY_MS = 10 * SECOND_MS

/** What the server has said, with all that this phone has yet to tell it. */
export interface View {
  people: ListedPerson[]
  /** The latest roll call, running or not. */
  rollCall: RollCall | undefined
  running: RollCall | undefined
  /** One that lapsed shortly before the running one began, and may have been the same alarm. */
  earlier?: RollCall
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

const peopleOf = rememberLast((list: Saved["list"], entries: GateEntry[], enteredBy: string) =>
  withEntries(list, entries, enteredBy).sort(inNameOrder),
)

const rollCallsNewestFirst = rememberLast((shared: Mark[], unsent: UnsentMark[]) => {
  const own = new Map(unsent.map(({ mark }) => [mark.id, mark]))
  for (const { id } of shared) own.delete(id)
  return mergeMarks([...shared, ...own.values()]).reverse()
})

export const rollCallsIn = ({ shared, unsentMarks }: Saved): RollCall[] =>
  rollCallsNewestFirst(shared.marks, unsentMarks)

const mayBeSameAlarm = (earlier: RollCall, now: number): boolean =>
  earlier.ends.length === 0 && canResumeRollCall(earlier, now) && earlier.marks.some(isTick)

const countedStandings = rememberLast(standingsIn)
const uncountedStandings = rememberLast(standingsAt)

export function viewOf(saved: Saved, now: number): View {
  const people = peopleOf(saved.list, saved.gateEntries, ownName(saved))
  const [latest, earlier] = rollCallsIn(saved)
  if (latest && isRollCallRunning(latest, now)) {
    return {
      people,
      rollCall: latest,
      running: latest,
      earlier: earlier && mayBeSameAlarm(earlier, now) ? earlier : undefined,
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
