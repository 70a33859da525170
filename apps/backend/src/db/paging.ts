import { calendarDateSchema, idSchema, instantSchema, type Page } from "@cwc/domain"
import { and, desc, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import * as z from "zod"

const MAX_PAGE_SIZE = 200
const DEFAULT_PAGE_SIZE = 100
const CURSOR_HINT = "Give the nextCursor of the page before."

const cursorTimeSchema = z.union([instantSchema.endsWith("Z"), calendarDateSchema], CURSOR_HINT)

const cursorSchema = z
  .string()
  .transform((text): unknown[] => Buffer.from(text, "base64url").toString().split(" "))
  .pipe(z.tuple([cursorTimeSchema, idSchema], CURSOR_HINT))

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

/** What a query adds to fetch one page. It takes one row too many, to learn if more follow. */
export interface PageWindow {
  where: SQL | undefined
  orderBy: SQL[]
  limit: number
}

/** Keyset paging by an instant or date column, so a page costs the same however deep it is. */
export function newestFirst(
  query: PageQuery,
  [time, id]: [time: SQLWrapper, id: SQLWrapper],
  ...filters: (SQL | undefined)[]
): PageWindow {
  const { cursor } = query
  return {
    where: and(...filters, cursor && sql`(${time}, ${id}) < (${cursor[0]}, ${cursor[1]})`),
    orderBy: [desc(time), desc(id)],
    limit: query.limit + 1,
  }
}

export function toPage<Row extends { id: string }>(
  rows: Row[],
  query: PageQuery,
  timeOf: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, query.limit)
  const last = rows.length > query.limit ? items.at(-1) : undefined
  const nextCursor = last ? Buffer.from(`${timeOf(last)} ${last.id}`).toString("base64url") : null
  return { items, nextCursor }
}

/** Lets the query behind a list fetch a single record too. */
export function oneRow(where: SQL | undefined): PageWindow {
  return { where, orderBy: [], limit: 1 }
}
