import {
  calendarDateSchema,
  formatDate,
  type Instant,
  londonDate,
  londonTime,
  TIME_ZONE,
} from "@cwc/domain"
import { TZDate } from "@date-fns/tz"
import { addDays, endOfMonth, format, parseISO, startOfISOWeek, startOfMonth } from "date-fns"
import * as z from "zod"

const asDate = (day: Date): string => format(day, "yyyy-MM-dd")

export const ukToday = (): string => londonDate(Date.now())
export const daysAfter = (date: string, days: number): string =>
  asDate(addDays(parseISO(date), days))
export const mondayOf = (date: string): string => asDate(startOfISOWeek(parseISO(date)))
export const monthStartOf = (date: string): string => asDate(startOfMonth(parseISO(date)))
export const monthEndOf = (date: string): string => asDate(endOfMonth(parseISO(date)))

export const formatDay = (date: string): string => formatDate(date, "EEE d MMM")

export function formatDates({ start, end }: { start: string; end: string }): string {
  return `${formatDate(start, "d MMM")} to ${formatDate(end)}`
}

/** An instant as UK clocks showed it, in the form that a datetime-local field holds. */
export const ukClockValue = (instant: Instant): string =>
  `${londonDate(instant)}T${londonTime(instant)}`

/** Reads such a field as a UK time, wherever the browser is. */
export const ukClockSchema = z
  .string()
  .regex(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/, "Enter the date and the time.")
  .transform((typed, context) => {
    const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = typed.split(/\D/).map(Number)
    const instant = new TZDate(year, month - 1, day, hour, minute, TIME_ZONE).getTime()
    if (ukClockValue(instant) !== typed)
      context.addIssue("The clocks went forward, so there was no such time.")
    return new Date(instant).toISOString()
  })

/** A browser set to US English puts the month first in a date field, so its date is also spelt out. */
export function dateInWords(fieldType: string | undefined, value: string): string | undefined {
  const date = fieldType?.startsWith("date")
    ? calendarDateSchema.safeParse(value.split("T")[0]).data
    : undefined
  return date && formatDate(date)
}
