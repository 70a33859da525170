import { type SQL, sql, type SQLWrapper } from "drizzle-orm"

/**
 * All of a query's rows as one JSON value, which is read several times faster than thousands of
 * rows. Columns skip their own conversions, so an instant arrives in PostgreSQL's ISO 8601.
 */
export function jsonRows<Row>(fields: Record<keyof Row, SQLWrapper>, order?: SQL): SQL<Row[]> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([key, value]) => sql`${key}::text, ${value}`,
  )
  const ordering = order && sql`order by ${order}`
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)}) ${ordering}), '[]')`
}
