import { MINUTE_MS, ROLL_CALL_RESUME_MS } from "@cwc/domain"
import type { Saved } from "./saved"
import type { Store } from "./store"

export const isoTime = (epochMs: number): string => new Date(epochMs).toISOString()

export const lastHeardAt = ({ contact }: Saved): number => Math.max(contact.listAt, contact.marksAt)

/** It can't be earlier than this. */
function latestKnownTime(saved: Saved): number {
  const lastMark = saved.unsentMarks[saved.unsentMarks.length - 1]?.mark
  return Math.max(lastHeardAt(saved), lastMark ? Date.parse(lastMark.at) : 0)
}

/** The time by the server's clock, however wrong this phone's is. It never runs backwards. */
export function readServerTime(store: Store, phoneNow: number): number {
  const { offsetMs, guessedOffsetMs = offsetMs } = store.read().contact
  const latest = latestKnownTime(store.read())
  const believable = [offsetMs, guessedOffsetMs].find((ms) => phoneNow + ms > latest - MINUTE_MS)
  if (believable !== undefined) return Math.max(phoneNow + believable, latest)

  // The clock was set back, so any time may have passed. Assume enough that old ticks can't count.
  const guess = latest + ROLL_CALL_RESUME_MS + MINUTE_MS
  store.update("contact", (contact) => ({ ...contact, guessedOffsetMs: guess - phoneNow }))
  return guess
}
