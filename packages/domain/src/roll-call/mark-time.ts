import { MINUTE_MS } from "../dates"
import type { SentMark } from "./schemas"

/**
 * When a mark was really made. It is dated twice: by how the phone's clock ran at its last contact
 * before the mark, and by how it runs now. If the clock was changed in between, one of those is
 * wrong. The earlier is taken, since too late a time could make an old tick look new.
 */
export function trueMarkTime(mark: SentMark, correctionMs: number, now: number): string {
  const { at, notBefore, notAfter } = mark
  const earlier = Math.min(
    Date.parse(at) + correctionMs,
    notAfter ? Date.parse(notAfter) : Infinity,
  )
  const floor = notBefore ? Date.parse(notBefore) : 0
  const bothAreWrong = notBefore && earlier > now + MINUTE_MS
  return new Date(Math.min(bothAreWrong ? floor : Math.max(earlier, floor), now)).toISOString()
}
