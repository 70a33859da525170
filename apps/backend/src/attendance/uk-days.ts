import { TIME_ZONE } from "@cwc/domain"
import { type SQL, sql } from "drizzle-orm"

/** The instant at which a UK date begins, or the date so many days after it. */
export function startOfUkDay(date: string, daysLater = 0): SQL {
  return sql`((${date}::date + ${daysLater}::int)::timestamp at time zone ${TIME_ZONE}::text)`
}
