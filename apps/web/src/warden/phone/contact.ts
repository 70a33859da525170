import { MINUTE_MS, type SentMark, trueMarkTime } from "@cwc/domain"
import { type Answer, ANSWER_WITHIN_MS } from "./api"
import type { Saved, UnsentMark } from "./saved"
import type { Store } from "./store"

export function toSent({ mark, phoneAt, lastHeardAt, again }: UnsentMark): SentMark {
  return { ...mark, at: phoneAt, notBefore: lastHeardAt, notAfter: mark.at, by: again && mark.by }
}

/** Marks made while the clock ran ahead would otherwise make the true time look set back. */
function bringBackFromFuture(store: Store, offsetMs: number, now: number): void {
  if (store.read().unsentMarks.every(({ mark }) => Date.parse(mark.at) < now + MINUTE_MS)) return
  const redated = (unsent: UnsentMark): UnsentMark => ({
    ...unsent,
    mark: { ...unsent.mark, at: trueMarkTime(toSent(unsent), offsetMs, now) },
  })
  store.update("unsentMarks", (all) => all.map(redated))
}

/** Records that the server was heard, and how far this phone's clock is from the server's. */
export function noteContact(
  store: Store,
  answer: Answer<{ now: string }>,
  heard: Partial<Saved["contact"]>,
): void {
  const { body, askedAt, answeredAt, readAt } = answer
  // A page that slept while it waited can't tell when the answer was written.
  const wasPrompt = Math.abs(answeredAt - askedAt) <= ANSWER_WITHIN_MS
  const clock = { offsetMs: Date.parse(body.now) - answeredAt, guessedOffsetMs: undefined }
  if (wasPrompt) bringBackFromFuture(store, clock.offsetMs, readAt + clock.offsetMs)
  store.update("contact", (contact) => ({ ...contact, ...heard, ...(wasPrompt && clock) }))
}
