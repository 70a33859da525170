import { eq, type SQL, type SQLWrapper } from "drizzle-orm"

/** The condition for a list's optional filter: none where the caller left it out. */
export function eqIfGiven(column: SQLWrapper, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value)
}
