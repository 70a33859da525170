import type { AnyPgColumn } from "drizzle-orm/pg-core"
import type { Db } from "../db/database"
import { isAnyOf } from "../db/filters"
import { Refusal } from "./refusals"

/** Refuses unless the caller can see a record for every id that their request cites. */
export async function requireIds(
  db: Db,
  noun: string,
  idColumn: AnyPgColumn,
  ids: readonly string[],
  alsoKnown: readonly string[] = [],
): Promise<void> {
  const rows = await db.select({ id: idColumn }).from(idColumn.table).where(isAnyOf(idColumn, ids))
  const known = new Set([...alsoKnown, ...rows.map((row) => row.id)])
  const index = ids.findIndex((id) => !known.has(id))
  if (index < 0) return
  const place = ids.length > 1 ? ` It is number ${index + 1} in the list.` : ""
  throw new Refusal("not_found", `That ${noun} doesn't exist.${place}`)
}
