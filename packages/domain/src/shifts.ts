import { HOUR_MS, type Instant, londonDate } from "./dates"

export const OVERDUE_AFTER_MS = 14 * HOUR_MS
/** Twelve hours, and time to change at each end. */
const LONGEST_NIGHT_SHIFT_MS = 13 * HOUR_MS
/** By 03:00 late work has ended, and early work has not begun. */
const WORKING_DAY_STARTS_MS = 3 * HOUR_MS

const epochMs = (instant: Instant): number => new Date(instant).getTime()
const workingDay = (at: Instant): string => londonDate(epochMs(at) - WORKING_DAY_STARTS_MS)

/** Longer than any shift: the worker has probably gone without checking out. */
export function isOverdue(checkInAt: Instant, now: Instant): boolean {
  return epochMs(now) - epochMs(checkInAt) > OVERDUE_AFTER_MS
}

/** A visit still open now is a night shift or a forgotten check-out. Only the worker knows which. */
export function isNewWorkingDay(checkInAt: Instant, now: Instant): boolean {
  return workingDay(now) > workingDay(checkInAt)
}

/** Too long for one shift, so a check-out at this time is probably not when the worker left. */
export function looksForgotten(checkInAt: Instant, checkOutAt: Instant): boolean {
  if (epochMs(checkOutAt) - epochMs(checkInAt) <= LONGEST_NIGHT_SHIFT_MS) return false
  return isOverdue(checkInAt, checkOutAt) || isNewWorkingDay(checkInAt, checkOutAt)
}

/** Whether a second sighting at the gate, before or after a visit's start, is of the same shift. */
export function isSameShift(startedAt: Instant, sightedAt: Instant): boolean {
  if (epochMs(sightedAt) <= epochMs(startedAt)) return !looksForgotten(sightedAt, startedAt)
  return !isNewWorkingDay(startedAt, sightedAt) && !isOverdue(startedAt, sightedAt)
}
