import { TIME_ZONE } from "@cwc/domain"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { isoTime } from "../clock"

/** The instant at which a UK date begins, or the date so many days after it. */
export function startOfUkDay(date: string, daysLater = 0): SQL {
  return sql`((${date}::date + ${daysLater}::int)::timestamp at time zone ${TIME_ZONE}::text)`
}

/** Whether any of a stay falls on a UK date. One with no end has lasted until now. */
export function stayTouches(date: string, start: SQLWrapper, end: SQLWrapper): SQL {
  return sql`(${start} < ${startOfUkDay(date, 1)}
    and coalesce(${end}, ${isoTime(Date.now())}) >= ${startOfUkDay(date)})`
}
