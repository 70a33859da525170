import { HOURS_IN_A_DAY } from "@cwc/domain"
import * as z from "zod"

const DECIMAL = /^(\d*[.,]?\d+)\s*(?:h|hrs?|hours?)?$/
const HOURS_AND_MINUTES = /^(\d+)\s*(?::(?=\d\d)|h|hrs?|hours?)\s*([0-5]?\d)\s*(?:m|mins?)?$/
const MINUTES = /^(\d+)\s*(?:m|mins?)$/

function hoursIn(typed: string): number {
  const decimal = DECIMAL.exec(typed)?.[1]
  if (decimal) return Number(decimal.replace(",", "."))
  const [, hours = 0, minutes = MINUTES.exec(typed)?.[1]] = HOURS_AND_MINUTES.exec(typed) ?? []
  return Number((Number(hours) + Number(minutes) / 60).toFixed(4))
}

const HINT = `Enter up to ${HOURS_IN_A_DAY} hours, such as 7.5 or 7:30.`

/** Hours as people write them: 7.5, 7:30 or 7 h 30 min. */
export const typedHoursSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform(hoursIn)
  .pipe(z.number(HINT).max(HOURS_IN_A_DAY, HINT))
