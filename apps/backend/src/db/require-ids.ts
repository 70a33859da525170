import { sql } from "drizzle-orm"
import type { AnyPgColumn } from "drizzle-orm/pg-core"
import { Refusal } from "../http/refusals"
import type { Db } from "./database"

/** Refuses unless the caller can see a record for every id that their request cites. */
export async function requireIds(
  db: Db,
  noun: string,
  idColumn: AnyPgColumn,
  ids: readonly string[],
): Promise<void> {
  const rows = await db
    .select({ id: idColumn })
    .from(idColumn.table)
    .where(sql`${idColumn} = any(${sql.param(ids)}::uuid[])`)
  const known = new Set(rows.map((row) => row.id))
  if (!ids.every((id) => known.has(id)))
    throw new Refusal("not_found", `That ${noun} doesn't exist.`)
}
