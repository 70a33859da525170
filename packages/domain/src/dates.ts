import type { Locale } from "date-fns"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { isValid } from "date-fns/isValid"
import { parseISO } from "date-fns/parseISO"
import { phrase, type Translate } from "./phrase"

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const TIME_ZONE = "Europe/London"

/** An ISO 8601 string, a Date or epoch milliseconds. */
export type Instant = string | Date | number

// Plain `format` is the part of Intl that Hermes has on both platforms without a polyfill.
const londonClock = new Intl.DateTimeFormat("en-GB", {
  timeZone: TIME_ZONE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23",
})

function readLondonClock(instant: Instant): { date: string; time: string } {
  const [day, month, year, hour, minute] = londonClock.format(new Date(instant)).split(/\D+/)
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

/** The UK calendar date at that instant, as YYYY-MM-DD. */
export function londonDate(instant: Instant): string {
  return readLondonClock(instant).date
}

/** "07:42", by UK clocks. */
export function londonTime(instant: Instant): string {
  return readLondonClock(instant).time
}

export function daysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate))
}

export function isRealDate(date: string): boolean {
  return isValid(parseISO(date))
}

/** Formats a YYYY-MM-DD date with a date-fns pattern; "6 Jan 2027" by default. */
export function formatDate(date: string, pattern = "d MMM yyyy", locale?: Locale): string {
  return format(parseISO(date), pattern, { locale })
}

/** "6 Jan 2027, 07:42", by UK clocks. */
export function formatInstant(instant: Instant, locale?: Locale): string {
  const { date, time } = readLondonClock(instant)
  return `${formatDate(date, undefined, locale)}, ${time}`
}

/** "07:42" today, "yesterday 18:30", or "Mon 4 Jan 07:42". */
export function formatRecent(
  instant: Instant,
  now: Instant,
  t: Translate = phrase,
  locale?: Locale,
): string {
  const { date, time } = readLondonClock(instant)
  const daysAgo = daysBetween(date, londonDate(now))
  if (daysAgo === 0) return time
  if (daysAgo === 1) return t("yesterday {{time}}", { time })
  return `${formatDate(date, "EEE d MMM", locale)} ${time}`
}

/** "8 h 5 min" of true elapsed time, whatever the clocks did in between. */
export function formatElapsed(from: Instant, to: Instant, t: Translate = phrase): string {
  const elapsedMs = new Date(to).getTime() - new Date(from).getTime()
  const minutes = Math.floor(elapsedMs / MINUTE_MS)
  if (minutes < 1) return t("under a minute")
  if (minutes < 60) return t("{{minutes}} min", { minutes })
  return t("{{hours}} h {{minutes}} min", {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  })
}
