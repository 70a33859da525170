import { type SQL, sql } from "drizzle-orm"
import { expect, vi } from "vitest"
import {
  type Contents,
  insertRows,
  listAppTables,
  readTables,
  rowsOf,
  rowsOnlyIn,
  type Table,
} from "./catalogue"
import type { Server } from "./person"

/** These belong to no company, and the server writes them in its own time. */
const UNWATCHED = ["sweep_schedule", "signing_keys"]

/** Tells which rows each request writes or removes, and can put the database back as it is now. */
export async function watchChanges({ database, mailTo }: Server) {
  const { system } = database
  const tables = (await listAppTables(system)).filter(({ name }) => !UNWATCHED.includes(name))
  const names = tables.map(({ name }) => name)
  const versionsOf = (name: string) =>
    `(select sum(hashtext(xmin::text || ctid)) from ${name})::text as ${name}`
  const readVersions = async () => (await rowsOf(system, `select ${names.map(versionsOf)}`))[0]

  const pristine = await readTables(system, names)
  let seen = { contents: pristine, versions: await readVersions() }

  async function changedTables() {
    const versions = await readVersions()
    const changed = names.filter((name) => versions[name] !== seen.versions[name])
    return { versions, changed }
  }

  async function jobsDone() {
    await mailTo("")
    const unstamped = "select from document_signatures where stamped_file_id is null"
    await vi.waitFor(async () => expect(await rowsOf(system, unstamped)).toEqual([]), {
      timeout: 30_000,
      interval: 20,
    })
  }

  /** The rows written, and those written or removed, since this was last asked. */
  async function takeChanges() {
    let now = await changedTables()
    if (now.changed.length === 0) return { written: [], changes: [] }
    if (now.changed.some((name) => ["mail_outbox", "document_signatures"].includes(name))) {
      await jobsDone()
      now = await changedTables()
    }
    const before = Object.fromEntries(now.changed.map((name) => [name, seen.contents[name]!]))
    const after = await readTables(system, now.changed)
    seen = { contents: { ...seen.contents, ...after }, versions: now.versions }
    const written = rowsOnlyIn(after, before)
    return { written, changes: [...written, ...rowsOnlyIn(before, after)] }
  }

  /** One statement for every table with such rows, since foreign keys are checked as it ends. */
  async function forRowsOnlyIn(
    contents: Contents,
    other: Contents,
    step: (table: Table, rows: string[]) => SQL,
  ) {
    const steps = tables.flatMap((table) => {
      const known = new Set(other[table.name])
      const rows = contents[table.name]!.filter((row) => !known.has(row))
      return rows.length > 0 ? sql`${sql.raw(`on_${table.name}`)} as (${step(table, rows)})` : []
    })
    if (steps.length > 0) await system.execute(sql`with ${sql.join(steps, sql`, `)} select`)
  }

  async function restore() {
    // Rows that were only added can simply go. Deleting a changed row would take others with it.
    const onlyAdded = rowsOnlyIn(pristine, seen.contents).length === 0
    const kept = onlyAdded ? pristine : {}
    await forRowsOnlyIn(seen.contents, kept, ({ name }, rows) => {
      const which = onlyAdded ? sql`t::text = any(${sql.param(rows)}::text[])` : sql`true`
      return sql`delete from ${sql.raw(name)} t where ${which}`
    })
    await forRowsOnlyIn(pristine, kept, insertRows)
    seen = { contents: pristine, versions: await readVersions() }
  }

  return { takeChanges, restore }
}
