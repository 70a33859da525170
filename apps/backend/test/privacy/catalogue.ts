import { sql } from "drizzle-orm"
import type { Db } from "../../src/db/database"

export async function rowsOf(db: Db, query: string): Promise<any[]> {
  const { rows }: any = await db.execute(sql.raw(query))
  return rows
}

export interface Table {
  name: string
  columns: string[]
  /** Those that a row is made from, which leaves out generated ones. */
  written: string[]
  forced: boolean
}

/** Everything that holds or shows rows, as the database itself lists it. */
export function listTables(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    `select case when nspname = 'public' then relname::text else nspname || '.' || relname end as name,
       relrowsecurity and relforcerowsecurity
         and exists (select from pg_policy where polrelid = t.oid and polname = 'system_all') as forced,
       array(select attname::text from pg_attribute
         where attrelid = t.oid and attnum > 0 and not attisdropped) as columns,
       array(select quote_ident(attname) from pg_attribute
         where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as written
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

export async function readTables(system: Db, names: string[]): Promise<Contents> {
  const selects = names.map(
    (name) => `select '${name}' as name, array(select t::text from ${name} t order by 1) as rows`,
  )
  const tables = await rowsOf(system, selects.join(" union all "))
  return Object.fromEntries(tables.map(({ name, rows }) => [name, rows]))
}

/** Every row as text, by table. It leaves out the sweeps' timetable, which moves by itself. */
export async function readEverything(system: Db): Promise<Contents> {
  const names = (await listAppTables(system)).map(({ name }) => name)
  return readTables(
    system,
    names.filter((name) => name !== "sweep_schedule"),
  )
}

/** The rows in `contents` that `other` lacks, each after its table's name. */
export function rowsOnlyIn(contents: Contents, other: Contents) {
  return Object.entries(contents).flatMap(([table, rows]) =>
    rows.filter((row) => !other[table]!.includes(row)).map((row) => `${table} ${row}`),
  )
}

/** A statement that adds rows as `readEverything` read them. */
export function insertRows({ name, written }: Table, rows: string[]) {
  const [table, columns] = [sql.raw(name), sql.raw(written.join())]
  return sql`insert into ${table} (${columns})
    select ${columns} from unnest(${sql.param(rows)}::text[]::${table}[])`
}
