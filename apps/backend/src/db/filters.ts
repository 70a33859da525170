import { eq, type SQL, sql, type SQLWrapper } from "drizzle-orm"

/** The condition for a list's optional filter: none where the caller left it out. */
export function eqIfGiven(column: SQLWrapper, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value)
}

/** One parameter, however many ids: a statement can take only 65,535. */
export function idArray(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`
}

export function isAnyOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${idArray(ids)})`
}
