import { Column, is, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types"
import { INSTANT_TYPE } from "./columns"

// The driver and Drizzle do work for every column of every row, so the busiest queries ask for one.

type Fields = Record<string, SQLWrapper>

/** An instant in the same ISO 8601 that its column would give. */
export function isoText(instant: SQLWrapper): SQL<string | null> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

function jsonValue(field: SQLWrapper): SQLWrapper {
  return is(field, Column) && field.getSQLType() === INSTANT_TYPE ? isoText(field) : field
}

/** These fields of a row, as one JSON value. */
export function jsonRow<Given extends Fields>(fields: Given): SQL<SelectResultFields<Given>> {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${jsonValue(field)}`,
  )
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`
}

/** These fields of all of a query's rows. They travel column by column, which is quicker to write. */
export function jsonRows<Given extends Fields>(fields: Given): SQL<SelectResultFields<Given>[]> {
  const keys = Object.keys(fields)
  const lists = Object.values(fields).map((field) => sql`json_agg(${jsonValue(field)})`)
  return sql`json_build_array(${sql.join(lists, sql`, `)})`.mapWith(
    (columns: (unknown[] | null)[]) =>
      (columns[0] ?? []).map((_, rowAt) => {
        const row: Record<string, unknown> = {}
        keys.forEach((key, columnAt) => (row[key] = columns[columnAt]?.[rowAt]))
        return row as SelectResultFields<Given>
      }),
  )
}
