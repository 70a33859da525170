import { WARDEN_HISTORY_MS } from "./limits"
import { canResumeRollCall, type RollCall } from "./merge"

/** The message of a 401 by which the page tells a newly expired link from a revoked one. */
export const LINK_EXPIRED = "This link has expired."

/** A link's holder could otherwise keep it for ever, by never ending a roll call. */
export const LINK_OVERRUN_MS = WARDEN_HISTORY_MS

/** A link that expires during a roll call lasts for as long as that roll call can be carried on. */
export function outlastsLink(rollCall: RollCall, expiresAt: string, now: number): boolean {
  const expiry = Date.parse(expiresAt)
  return (
    Date.parse(rollCall.startedAt) <= expiry &&
    rollCall.ends.every(({ at }) => Date.parse(at) > expiry) &&
    canResumeRollCall(rollCall, now) &&
    now < expiry + LINK_OVERRUN_MS
  )
}
