import { type SQL, sql } from "drizzle-orm"
import type { Database, Db } from "../../src/db/database"

export async function rowsOf(db: Db, query: string): Promise<any[]> {
  const { rows }: any = await db.execute(sql.raw(query))
  return rows
}

export interface Table {
  name: string
  columns: string[]
  forced: boolean
}

/** Everything that holds or shows rows, as the database itself lists it. */
export function listTables(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    `select case when nspname = 'public' then relname::text else nspname || '.' || relname end as name,
       relrowsecurity and relforcerowsecurity
         and exists (select from pg_policy where polrelid = t.oid) as forced,
       array(select attname::text from pg_attribute
         where attrelid = t.oid and attnum > 0 and not attisdropped) as columns
     from pg_class t join pg_namespace n on n.oid = relnamespace
     where relkind in ('r', 'p', 'v', 'm', 'f') and nspname !~ '^(pg_|information_schema)'
     order by 1`,
  )
}

export async function listAppTables(db: Db): Promise<Table[]> {
  return (await listTables(db)).filter(({ name }) => !name.startsWith("drizzle."))
}

export interface ForeignKey {
  name: string
  child: string
  parent: string
  /** From each of the child's columns to the parent's. */
  links: Record<string, string>
  cascades: boolean
}

export function listForeignKeys(db: Db): Promise<ForeignKey[]> {
  return rowsOf(
    db,
    `select conname as name, conrelid::regclass::text as child, confrelid::regclass::text as parent,
       confdeltype = 'c' as cascades,
       (select json_object_agg(c.attname, p.attname) from unnest(conkey, confkey) as k(own, cited)
          join pg_attribute c on (c.attrelid, c.attnum) = (conrelid, own)
          join pg_attribute p on (p.attrelid, p.attnum) = (confrelid, cited)) as links
     from pg_constraint where contype = 'f' order by 1`,
  )
}

export type Contents = Record<string, string[]>

/** Every row of every table, as text, by table. */
export async function readEverything(system: Db): Promise<Contents> {
  const selects = (await listAppTables(system)).map(
    ({ name }) =>
      `select '${name}' as name, array(select t::text from ${name} t order by 1) as rows`,
  )
  const tables = await rowsOf(system, selects.join(" union all "))
  return Object.fromEntries(tables.map(({ name, rows }) => [name, rows]))
}

/** Gives a quick check whose answer differs once any row has been added, changed or removed. */
export async function rowVersionReader(system: Db) {
  const versions = (await listAppTables(system)).map(
    ({ name }) => `array(select xmin::text || ctid from ${name} order by 1)`,
  )
  const query = `select concat(${versions.join()}) as versions`
  return async (): Promise<string> => (await rowsOf(system, query))[0].versions
}

/** The rows in `contents` that `other` lacks, each after its table's name. */
export function rowsOnlyIn(contents: Contents, other: Contents) {
  return Object.entries(contents).flatMap(([table, rows]) =>
    rows.filter((row) => !other[table]!.includes(row)).map((row) => `${table} ${row}`),
  )
}

/** Puts back what `readEverything` read. Foreign keys are checked as each statement ends. */
export function restoreEverything(database: Database, contents: Contents) {
  const atOnce = (step: (table: string) => SQL) => {
    const steps = Object.keys(contents).map(
      (table) => sql`${sql.raw(`on_${table}`)} as (${step(table)})`,
    )
    return sql`with ${sql.join(steps, sql`, `)} select`
  }
  return database.transact({ role: "system" }, async (db) => {
    await db.execute(atOnce((table) => sql.raw(`delete from ${table}`)))
    await db.execute(
      atOnce(
        (table) => sql`insert into ${sql.raw(table)}
          select (saved::${sql.raw(table)}).* from unnest(${sql.param(contents[table])}::text[]) saved`,
      ),
    )
  })
}
