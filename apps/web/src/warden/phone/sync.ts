import {
  isTick,
  type MarksRequest,
  type MarksUpdate,
  MAX_MARKS_PER_REQUEST,
  MINUTE_MS,
  type PeopleUpdate,
  SECOND_MS,
  type SentMark,
  trueMarkTime,
} from "@cwc/domain"
import { type Answer, ANSWER_WITHIN_MS, type Api, Refused } from "./api"
import { readServerTime } from "./clock"
import type { GateEntry, Saved, UnsentMark } from "./saved"
import type { Store } from "./store"
import { type View, viewOf } from "./view"

const REPORT_IN_EVERY_MS = 5 * SECOND_MS

/** Two separate exchanges, so that no tick waits behind a long list. Neither ever fails. */
export interface Sync {
  /** Sends sign-ins and sign-outs, then fetches what has changed in the list. */
  syncList: () => Promise<void>
  /** Sends this phone's marks, then fetches the other wardens'. */
  syncMarks: () => Promise<void>
}

function toSent({
  mark: { id, startId, content, at },
  phoneAt,
  lastHeardAt,
}: UnsentMark): SentMark {
  return { id, startId, content, at: phoneAt, notBefore: lastHeardAt, notAfter: at }
}

/** The server would drop a tick for a visitor of whom it has not yet heard. */
function readyToSend({ unsentMarks, gateEntries }: Saved): SentMark[] {
  const unknown = gateEntries.filter(({ accepted }) => !accepted).map(({ body }) => body.clientId)
  return unsentMarks
    .filter(({ mark }) => !isTick(mark) || !unknown.includes(mark.content.personId))
    .slice(0, MAX_MARKS_PER_REQUEST)
    .map(toSent)
}

const isDeadLink = (error: unknown): boolean =>
  error instanceof Refused && error.code === "unauthorized"

export function openSync(store: Store, api: Api, phoneNow: () => number): Sync {
  const view = (): View => viewOf(store.read(), readServerTime(store, phoneNow()))
  let reportedInAt = 0

  /** Marks made while the clock ran ahead would otherwise make the true time look set back. */
  function bringBackFromFuture(offsetMs: number): void {
    const now = phoneNow() + offsetMs
    if (store.read().unsentMarks.every(({ mark }) => Date.parse(mark.at) < now + MINUTE_MS)) return
    const redated = (unsent: UnsentMark): UnsentMark => ({
      ...unsent,
      mark: { ...unsent.mark, at: trueMarkTime(toSent(unsent), offsetMs, now) },
    })
    store.update("unsentMarks", (all) => all.map(redated))
  }

  function noteContact(answer: Answer<{ now: string }>, heard: Partial<Saved["contact"]>): void {
    const { body, askedAt, answeredAt } = answer
    // A page that slept while it waited can't tell when the answer was written.
    const wasPrompt = Math.abs(answeredAt - askedAt) <= ANSWER_WITHIN_MS
    const clock = { offsetMs: Date.parse(body.now) - answeredAt, guessedOffsetMs: undefined }
    if (wasPrompt) bringBackFromFuture(clock.offsetMs)
    store.update("contact", (contact) => ({ ...contact, ...heard, ...(wasPrompt && clock) }))
  }

  async function sendEntry(entry: GateEntry): Promise<void> {
    const isOther = ({ body }: GateEntry): boolean => body.clientId !== entry.body.clientId
    try {
      await api.post(entry.path, entry.body)
      store.update("gateEntries", (all) =>
        all.map((one) => (isOther(one) ? one : { ...one, accepted: true })),
      )
    } catch (error) {
      if (!(error instanceof Refused) || isDeadLink(error)) throw error
      store.update("refusedEntries", (all) => [...all, { entry, reason: error.message }])
      store.update("gateEntries", (all) => all.filter(isOther))
    }
  }

  async function sendEntries(): Promise<void> {
    for (const entry of store.read().gateEntries) if (!entry.accepted) await sendEntry(entry)
  }

  async function fetchList(): Promise<void> {
    const { list, gateEntries } = store.read()
    const held = list?.parts ?? []
    const accepted = gateEntries.filter((entry) => entry.accepted).map(({ body }) => body.clientId)
    const alarmAt = view().rollCall?.startedAt
    const versions = held.map(({ version }) => version).join(".")
    const answer = await api.get<PeopleUpdate>("people", { alarmAt, held: versions })

    const { now, site, link, parts: changed } = answer.body
    if (
      changed.length > 0 ||
      JSON.stringify([site, link]) !== JSON.stringify([list?.site, list?.link])
    ) {
      const kept = held.filter(({ index }) => !changed.some((part) => part.index === index))
      store.update("list", () => ({ site, link, parts: [...kept, ...changed] }))
      // Saves the phone's id, so that after a reload it isn't taken for another warden.
      store.update("holder", (holder) => holder)
    }
    if (accepted.length > 0) {
      store.update("gateEntries", (all) =>
        all.filter(({ body }) => !accepted.includes(body.clientId)),
      )
    }
    noteContact(answer, { listAt: Date.parse(now), listAlarmAt: alarmAt })
    store.report({ linkDead: false, listUnreachable: false })
  }

  /** Gives the ids of the marks that the server now has. */
  async function sendMarks(): Promise<string[]> {
    const marks = readyToSend(store.read())
    const isDue = view().running && Math.abs(phoneNow() - reportedInAt) >= REPORT_IN_EVERY_MS
    if (marks.length === 0 && !isDue) return []
    try {
      await api.post("marks", { ...store.read().holder, marks } satisfies MarksRequest)
    } catch (error) {
      // They stay on the phone either way, and the other wardens' marks may still get through.
      if (error instanceof Refused) store.report({ marksRefused: error.message })
      return []
    }
    reportedInAt = phoneNow()
    store.report({ marksRefused: undefined })
    return marks.map(({ id }) => id)
  }

  async function fetchMarks(delivered: string[]): Promise<void> {
    const { shared, holder } = store.read()
    const answer = await api.get<MarksUpdate>("marks", {
      cursor: shared.cursor,
      phoneId: holder.phoneId,
      alarmAt: view().running?.startedAt,
    })
    const { now, cursor, complete, marks: sent, others = shared.others } = answer.body
    if (cursor !== shared.cursor) {
      const added = sent.length > 0 ? [...shared.marks, ...sent] : shared.marks
      store.update("shared", () => ({ cursor, marks: complete ? sent : added, others }))
    }
    if (delivered.length > 0) {
      store.update("unsentMarks", (all) => all.filter(({ mark }) => !delivered.includes(mark.id)))
    }
    noteContact(answer, { marksAt: Date.parse(now) })
  }

  return {
    async syncList() {
      // They are tried again next time, and mustn't keep the list from being refreshed.
      await sendEntries().catch(() => {})
      await fetchList().catch((error: unknown) => {
        if (isDeadLink(error)) store.forget()
        else store.report({ listUnreachable: true })
      })
    },
    async syncMarks() {
      if (store.read().linkDead) return
      await fetchMarks(await sendMarks()).catch((error: unknown) => {
        if (isDeadLink(error)) store.forget()
      })
    },
  }
}
