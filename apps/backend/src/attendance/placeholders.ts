import { type SQL, sql } from "drizzle-orm"

/** Values for a prepared insert or update, each filled from the field of the same name. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}
