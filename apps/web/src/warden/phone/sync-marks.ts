import {
  isTick,
  type MarksRequest,
  type MarksUpdate,
  MAX_MARKS_PER_REQUEST,
  SECOND_MS,
  type SentMark,
  WARDEN_HISTORY_MS,
} from "@cwc/domain"
import { type Api, Refused } from "./api"
import { isoTime } from "./clock"
import { noteContact, toSent } from "./contact"
import type { Saved, UnsentMark } from "./saved"
import type { Store } from "./store"
import { enterAgain } from "./sync-list"
import type { View } from "./view"

const REPORT_IN_EVERY_MS = 5 * SECOND_MS

/** The server would drop a tick for a visitor of whom it has not yet heard. */
function readyToSend({ unsentMarks, gateEntries }: Saved): SentMark[] {
  const unknown = gateEntries.filter(({ accepted }) => !accepted).map(({ body }) => body.clientId)
  return unsentMarks
    .filter(({ mark }) => !isTick(mark) || !unknown.includes(mark.content.personId))
    .slice(0, MAX_MARKS_PER_REQUEST)
    .map(toSent)
}

/** Marks go from the server in a restore or an erasure. It takes back only those lost in a restore. */
function sendLostAgain(store: Store, { marks, now }: MarksUpdate): void {
  const kept = new Set(marks.map(({ id }) => id))
  const oldest = isoTime(Date.parse(now) - WARDEN_HISTORY_MS)
  const lost = store.read().shared.marks.filter(({ id, at }) => !kept.has(id) && at >= oldest)
  if (lost.length === 0) return
  const ticked = lost.filter(isTick).map(({ content }) => content.personId)
  // A visitor may have been lost with their tick, and has to reach the server first.
  enterAgain(store, ({ body }) => ticked.includes(body.clientId))
  const again = lost.map((mark): UnsentMark => ({
    mark,
    phoneAt: mark.at,
    lastHeardAt: mark.at,
    again: true,
  }))
  store.update("unsentMarks", (all) => [...again, ...all])
}

/** Gives a function that sends this phone's marks, then fetches the other wardens'. */
export function openMarksSync(
  store: Store,
  api: Api,
  view: () => View,
  phoneNow: () => number,
): () => Promise<void> {
  let reportedInAt = 0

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
    store.reload(["shared"])
    // Another tab has had an answer meanwhile, which may be the newer.
    if (store.read().shared !== shared) return

    const { now, cursor, complete, marks: sent, others = shared.others } = answer.body
    if (complete) sendLostAgain(store, answer.body)
    if (cursor !== shared.cursor) {
      const added = sent.length > 0 ? [...shared.marks, ...sent] : shared.marks
      store.update("shared", () => ({ cursor, marks: complete ? sent : added, others }))
    }
    if (delivered.length > 0) {
      store.update("unsentMarks", (all) => all.filter(({ mark }) => !delivered.includes(mark.id)))
    }
    noteContact(store, answer, { marksAt: Date.parse(now) })
  }

  return async () => {
    if (!store.read().linkDead) await fetchMarks(await sendMarks())
  }
}
