import { type PhoneClock, type TrueTime, trueTime } from "../clock"

/**
 * The time of an action sent after a check-in, or null if it can only have come before it.
 * The clock may have been changed since the action, so it is also read as it ran at that check-in.
 */
export function trueTimeAfter(
  checkIn: { startedAt: string; clockCorrectionMs: number | null },
  phoneTime: string,
  clock: PhoneClock,
): TrueTime | null {
  const start = Date.parse(checkIn.startedAt)
  const byClockNow = trueTime(phoneTime, clock)
  if (byClockNow.at >= start) return byClockNow
  // That check-in's start is only when it arrived, so it proves nothing about the order.
  if (checkIn.clockCorrectionMs === null) return byClockNow

  const byClockThen = trueTime(phoneTime, { ...clock, correctionMs: checkIn.clockCorrectionMs })
  if (byClockThen.correctionMs === null || byClockThen.at < start) return null
  return { ...byClockThen, doubtful: byClockThen.doubtful || byClockNow.doubtful }
}
