import type { Month } from "date-fns"
import { getDaysInMonth } from "date-fns/getDaysInMonth"
import { parseISO } from "date-fns/parseISO"
import { isRealDate } from "./dates"
import type { Reading } from "./fields"
import { LANGUAGE_FILES } from "./language"
import { phrase } from "./phrase"

const plainLetters = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()

/** In every language, both alone and as in a date: Polish has "marzec" but "25 marca". */
function namesOf(month: Month): string[] {
  return Object.values(LANGUAGE_FILES).flatMap(({ dateLocale }) =>
    (["standalone", "formatting"] as const).map((context) =>
      plainLetters(dateLocale.localize.month(month, { width: "wide", context })),
    ),
  )
}

const MONTHS: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
/** Poles end a date with "r.", for "year". */
const YEAR_MARK = /(\d) ?r\.?$/
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/

function monthNumber(word: string): number {
  if (/^\d+$/.test(word)) return Number(word)
  return word.length < 3
    ? 0
    : MONTHS.findIndex((month) => namesOf(month).some((name) => name.startsWith(word))) + 1
}

function splitDate(typed: string): string[] {
  const text = plainLetters(typed).trim().replace(YEAR_MARK, "$1")
  const unseparated = /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text)
  if (unseparated) return unseparated.slice(1)
  const bare = text.replace(WEEKDAY, "").replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, "$1")
  return bare.match(/\d+|[a-z]+/g) ?? []
}

function inDayMonthYearOrder(
  first: string,
  second: string,
  third: string,
): [string, string, string] {
  if (/^\d{4}$/.test(first)) return [third, second, first]
  return /^[a-z]/.test(first) ? [second, first, third] : [first, second, third]
}

/** Reads a date as people in the UK write it (day first) and gives YYYY-MM-DD. */
export function readTypedDate(typed: string): Reading<string> {
  const [first, second, third, extra] = splitDate(typed)
  if (!first || !second || !third || extra) {
    return { ok: false, message: phrase("Enter the day, month and year, like 25/03/2027.") }
  }
  const [day, monthWord, year] = inDayMonthYearOrder(first, second, third)
  const month = monthNumber(monthWord)
  if (month > 12 && Number(day) <= 12) {
    return {
      ok: false,
      message: phrase("There is no month {{month}}. Put the day first, like 25/03/2027.", {
        month,
      }),
    }
  }
  const fullYear = year.length === 2 ? `20${year}` : year
  const date = `${fullYear}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`
  if (!/^\d{4}-\d\d-\d\d$/.test(date) || !isRealDate(date)) {
    return { ok: false, message: phrase("That date doesn't exist. Check the day, month and year.") }
  }
  return { ok: true, value: date }
}

/** Many cards give only a month, such as 03/2028, and are good until its last day. */
export function readTypedExpiry(typed: string): Reading<string> {
  const parts = splitDate(typed)
  if (parts.length !== 2) return readTypedDate(typed)
  const [month, year] = /^\d{4}$/.test(parts[0] ?? "") ? parts.reverse() : parts
  const first = readTypedDate(`1/${month}/${year}`)
  if (!first.ok)
    return { ok: false, message: phrase("Enter the expiry date, like 25/03/2028 or 03/2028.") }
  return { ok: true, value: `${first.value.slice(0, 8)}${getDaysInMonth(parseISO(first.value))}` }
}
