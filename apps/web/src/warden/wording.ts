import {
  formatElapsed,
  formatRecent,
  MINUTE_MS,
  type PersonStatus,
  SECOND_MS,
  type Standing,
  type StatusCounts,
  type Stay,
} from "@cwc/domain"
import { STATUS_TITLES } from "../shared/roll-call-wording"
import type { PhoneState } from "./phone/store"
import type { View } from "./phone/view"

const LIST_STALE_AFTER_MS = MINUTE_MS
/** In a roll call, the list and the ticks are both fetched several times within this. */
const IN_TOUCH_MS = 15 * SECOND_MS

export type Tone = "plain" | "success" | "warning" | "danger"

export interface Line {
  text: string
  tone: Tone
}

function elapsed(from: number, now: number): string {
  const ms = Math.max(0, now - from)
  return ms < MINUTE_MS ? `${Math.floor(ms / SECOND_MS)} s` : formatElapsed(from, now)
}

export function listLine({ contact, gateEntries, notSaving }: PhoneState, now: number): Line {
  if (contact.guessedOffsetMs !== undefined)
    return { text: "List is old. Clock has changed.", tone: "danger" }
  const age = elapsed(contact.listAt, now)
  const unsent = gateEntries.filter(({ accepted }) => !accepted).length
  const waiting = unsent > 0 ? ` · ${unsent} to send` : ""
  if (now - contact.listAt > LIST_STALE_AFTER_MS)
    return { text: `List is ${age} old${waiting || ": may miss people"}`, tone: "danger" }
  if (notSaving) return { text: `Don't reload: not saved. List is ${age} old`, tone: "warning" }
  return { text: `List updated ${age} ago${waiting}`, tone: unsent > 0 ? "warning" : "plain" }
}

/** How long ago this phone heard from the others, or the one that has been silent longest. */
export function wardensLine(state: PhoneState, now: number): Line {
  const { contact, shared, unsentMarks, marksRefused } = state
  if (marksRefused) return { text: `Ticks not shared: ${marksRefused}`, tone: "danger" }
  const waiting = unsentMarks.length > 0 ? ` · ${unsentMarks.length} to send` : ""
  const ago = `${elapsed(contact.marksAt, now)} ago${waiting}`
  if (contact.marksAt === 0) return { text: `No word from others${waiting}`, tone: "danger" }
  if (now - contact.marksAt > IN_TOUCH_MS)
    return { text: `Others last heard ${ago}`, tone: "danger" }

  const [silent] = shared.others
    .flatMap(({ name, silentSince }) =>
      silentSince ? { name, since: Date.parse(silentSince) } : [],
    )
    .sort((a, b) => a.since - b.since)
  if (silent)
    return { text: `Last heard ${elapsed(silent.since, now)} ago: ${silent.name}`, tone: "warning" }
  const { length } = shared.others
  if (length === 0) return { text: `No other warden, as of ${ago}`, tone: "plain" }
  return { text: `Heard from ${length} ${length === 1 ? "other" : "others"} ${ago}`, tone: "plain" }
}

/** Green only when nobody may still be inside, and every phone and the list are up to date. */
export function headline(
  state: PhoneState,
  { running }: View,
  counts: StatusCounts,
  now: number,
): Line {
  if (!running) return { text: `${counts.missing} on site`, tone: "plain" }
  const text = `${counts.missing} missing`
  if (counts.missing > 0) return { text, tone: "danger" }
  const isConfirmed =
    state.unsentMarks.length === 0 &&
    state.refusedEntries.length === 0 &&
    now - state.contact.listAt <= IN_TOUCH_MS &&
    state.contact.listAlarmAt === running.startedAt &&
    [listLine(state, now), wardensLine(state, now)].every(({ tone }) => tone === "plain")
  return { text, tone: isConfirmed && counts.toCheck === 0 ? "success" : "warning" }
}

export function detailLine(counts: StatusCounts, counting: boolean): string {
  const parts = [
    counts.toCheck > 0 && `${counts.toCheck} more may be on site`,
    counts.notSeen > 0 && `${counts.notSeen} not seen`,
    counting && `${counts.safe} safe`,
  ]
  return parts.filter(Boolean).join(" · ")
}

export function sectionTitle(status: PersonStatus, counting: boolean): string {
  return status === "missing" && !counting ? "On site" : STATUS_TITLES[status]
}

const DEPARTURES = {
  checked_out: "Checked out",
  signed_out_automatically: "Signed out automatically",
  unconfirmed: "No check-out, record closed",
} as const

function stayLine({ since, left, overdue, enteredBy }: Stay, today: number): string {
  if (left) return `${DEPARTURES[left.reason]} ${formatRecent(left.at, today)}`
  const time = formatRecent(since, today)
  if (overdue) return `Overdue: in since ${time}`
  return enteredBy ? `Signed in ${time} by ${enteredBy}` : `In since ${time}`
}

const ANSWERS: Partial<Record<PersonStatus, string>> = {
  safe: "Safe",
  absent: "Not here today",
  missing: "Reported missing",
}

/** The latest that is known of someone. `today` is any instant of the day that it is read on. */
export function statusLine(
  { person, status, stay, tick, tickOverturned }: Standing,
  today: number,
): string {
  if (tick) return `${ANSWERS[status]} · ${formatRecent(tick.at, today)} · ${tick.by}`
  if (!stay) return person.kind === "added" ? "Added by a warden" : "No check-in received"
  const latest = stayLine(stay, today)
  if (tickOverturned) return `New check-in, look again · ${latest}`
  return person.deactivated ? `${latest} · Account deactivated` : latest
}
