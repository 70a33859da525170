import {
  type AlarmKind,
  type ArrivalRequest,
  canResumeRollCall,
  isTick,
  type ListedPerson,
  type MarkContent,
  marksCountedIn,
  MAX_CITED_PER_MARK,
  type RollCall,
  type TickAnswer,
} from "@cwc/domain"
import { isoTime, lastHeardAt, readServerTime } from "./clock"
import { openStayOf } from "./gate-entries"
import { newId } from "./ids"
import type { GateRequest } from "./saved"
import type { Store } from "./store"
import { ownName, type View, viewOf } from "./view"

/** Each is saved at once and waits on nothing. Doing one twice is the same as doing it once. */
export interface Actions {
  start: () => void
  resume: () => void
  countEarlierTicks: () => void
  end: (kind: AlarmKind) => void
  tick: (personId: string, answer: TickAnswer) => void
  add: (id: string, fullName: string, answer: TickAnswer) => void
  signIn: (clientId: string, who: Pick<ArrivalRequest, "workerId" | "visitor">) => void
  signOut: (person: ListedPerson) => void
  dismissRefusals: () => void
  setName: (name: string | undefined) => void
}

const idsOf = (marks: { id: string }[]): string[] =>
  marks.slice(-MAX_CITED_PER_MARK).map(({ id }) => id)

export function openActions(store: Store, phoneNow: () => number): Actions {
  const now = (): number => readServerTime(store, phoneNow())
  const view = (): View => viewOf(store.read(), now())

  function record(content: MarkContent, rollCall?: RollCall, id = newId()): void {
    const at = isoTime(now())
    const unsent = {
      mark: { id, startId: rollCall?.startId ?? id, at, by: ownName(store.read()), content },
      phoneAt: isoTime(phoneNow()),
      lastHeardAt: isoTime(lastHeardAt(store.read())),
    }
    store.update("unsentMarks", (marks) => [...marks, unsent])
  }

  function tick(personId: string, answer: TickAnswer): void {
    const { running, standings } = view()
    const standing = standings.find(({ person }) => person.id === personId)
    if (!running || !standing || standing.tick?.content.answer === answer) return
    const earlier = marksCountedIn(running).filter(
      (mark) => isTick(mark) && mark.content.personId === personId,
    )
    const stayKeys = standing.person.stays.slice(-MAX_CITED_PER_MARK).map(({ key }) => key)
    record({ type: "tick", personId, answer, replaces: idsOf(earlier), stayKeys }, running)
  }

  function enter(request: GateRequest, stayKey?: string): void {
    const entry = { ...request, madeAt: isoTime(now()), stayKey }
    store.update("gateEntries", (entries) => [...entries, entry])
  }
  const stamp = (): { at: string; by?: string } => ({
    at: isoTime(phoneNow()),
    by: store.read().holder.name,
  })

  return {
    tick,
    start() {
      const { rollCall, running } = view()
      const known = rollCall ? [rollCall, ...rollCall.ends] : []
      if (!running) record({ type: "start", replaces: idsOf(known) })
    },
    resume() {
      const { rollCall, running } = view()
      if (running || !rollCall || !canResumeRollCall(rollCall, now())) return
      record({ type: "resume", replaces: idsOf(rollCall.ends) }, rollCall)
    },
    countEarlierTicks() {
      const { running, earlier } = view()
      if (!running || !earlier) return
      const starts = running.marks.filter(({ content }) => content.type === "start")
      record({ type: "resume", replaces: idsOf(starts) }, earlier)
    },
    end(kind) {
      const { running } = view()
      if (running) record({ type: "end", kind }, running)
    },
    add(id, fullName, answer) {
      const { running } = view()
      if (!running) return
      if (!running.marks.some((mark) => mark.id === id))
        record({ type: "add", fullName }, running, id)
      tick(id, answer)
    },
    signIn: (clientId, who) => enter({ path: "arrivals", body: { clientId, ...stamp(), ...who } }),
    signOut(person) {
      const { id, kind } = person
      const who = kind === "worker" ? { workerId: id } : { visitorId: id }
      const body = { clientId: newId(), ...stamp(), ...who }
      enter({ path: "departures", body }, openStayOf(person)?.key)
    },
    dismissRefusals: () => store.update("refusedEntries", () => []),
    setName: (name) => store.update("holder", (holder) => ({ ...holder, name })),
  }
}
