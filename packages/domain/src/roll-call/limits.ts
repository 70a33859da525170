import { HOUR_MS, MINUTE_MS } from "../dates"

export const ROLL_CALL_PATH = "/roll-call"
/** Beside the page and not under it, because a service worker can't reach above its own folder. */
export const ROLL_CALL_WORKER_PATH = `${ROLL_CALL_PATH}-offline.js`

/** Someone who checked out this recently may still be changing, or fetching their tools. */
export const JUST_LEFT_MS = 15 * MINUTE_MS
/** A roll call with no mark for this long stops counting: the next alarm may be another. */
export const ROLL_CALL_LAPSE_MS = 5 * MINUTE_MS
/** For this long after the last mark, a warden can say that it is still the same alarm. */
export const ROLL_CALL_RESUME_MS = 2 * HOUR_MS
/** For this long, an End can be taken back. */
export const ROLL_CALL_REOPEN_MS = 30 * MINUTE_MS
/** How far back a warden's link can read. */
export const WARDEN_HISTORY_MS = 12 * HOUR_MS

export const MAX_MARKS_PER_REQUEST = 40
export const MAX_CITED_PER_MARK = 10
export const ROLL_CALL_NAME_MAX_LENGTH = 100
