import { sql } from "drizzle-orm"
import { afterAll, describe, expect, test } from "vitest"
import type { Db } from "../../src/db/database"
import { DATABASE_ROLES, type Scope } from "../../src/db/scope"
import { beginSignIn, completeSignIn, latestCode } from "../support/sign-in"
import { startTestServer } from "../support/test-server"
import { listAppTables, readEverything, rowsOf, type Table } from "./catalogue"
import { buildWorld, type Caller, tracesIn } from "./world"

const server = await startTestServer({ rateLimits: true })
afterAll(server.stop)
const { system, transact } = server.database
const { owner, callers } = await buildWorld(server)

// A sign-in left half done, so that its tables have rows too.
const { email } = owner.worker
const { authorizationUrl } = await beginSignIn(server, { email })
await completeSignIn(authorizationUrl, () => latestCode(server, email))

const tables = await listAppTables(system)
const contents = await readEverything(system)

const DENIED = "42501"
const WARDEN_READS = ["attendance", "roll_call_links", "site_workers", "sites", "workers"]

/** Runs SQL in a scope and rolls it back. Gives DENIED where the database refuses the right. */
async function attempt<T>(scope: Scope, work: (db: Db) => Promise<T>): Promise<T | typeof DENIED> {
  const outcome = await transact(scope, async (db) =>
    Promise.reject({ result: await work(db) }),
  ).catch((thrown) => thrown)
  if ("result" in outcome) return outcome.result
  if (outcome.cause?.code === DENIED) return DENIED
  throw outcome
}

async function readableColumns({ role }: Scope, { name }: Table): Promise<string[]> {
  const [{ columns }] = await rowsOf(
    system,
    `select array(select attname::text from pg_attribute where attrelid = '${name}'::regclass
       and attnum > 0 and has_column_privilege('${DATABASE_ROLES[role]}', attrelid, attnum, 'select')) as columns`,
  )
  return columns
}

async function visibleRows(scope: Scope, table: Table): Promise<string[]> {
  const columns = (await readableColumns(scope, table)).map((column) => `"${column}"`)
  const rows = await attempt(scope, (db) =>
    rowsOf(db, `select row(${columns.join()})::text as row from ${table.name} order by 1`),
  )
  return rows === DENIED ? [] : rows.map(({ row }) => row)
}

async function rowsAffected(scope: Scope, statement: string): Promise<number> {
  const result: any = await attempt(scope, (db) => db.execute(sql.raw(statement)))
  return result === DENIED ? 0 : (result.rowCount ?? result.affectedRows)
}

function scopeOf({ role, actsFor }: Caller): Scope {
  if (!actsFor) return { role: "operator" }
  const { id: workerId, companyId } = actsFor.worker
  if (role === "worker") return { role, companyId, workerId }
  return role === "warden"
    ? { role, companyId, siteId: actsFor.site.id }
    : { role: "owner", companyId }
}

test("the sample has rows in every table, so the checks below have something to miss", () => {
  // A grant is swapped for a token within one request.
  expect(Object.keys(contents).filter((name) => contents[name]!.length === 0)).toEqual([
    "sign_in_grants",
  ])
})

describe.each(callers.filter(({ role }) => role).map((caller) => [caller.name, caller] as const))(
  "unfiltered SQL as %s",
  (_, caller) => {
    const scope = scopeOf(caller)
    const isOthers = (row: string) => tracesIn(row, caller.mustNotSee).length > 0

    test("reads only their own rows", async () => {
      const readable: string[] = []
      for (const table of tables) {
        const rows = await visibleRows(scope, table)
        expect(rows.filter(isOthers), table.name).toEqual([])
        // Whatever has no owner is the system's alone.
        const ownerId = caller.actsFor?.worker.companyId
        expect(
          rows.filter((row) => !row.includes(ownerId)),
          table.name,
        ).toEqual([])
        if (rows.length > 0) readable.push(table.name)
      }
      if (scope.role === "operator") expect(readable).toEqual([])
      else if (scope.role === "warden") expect(readable).toEqual(WARDEN_READS)
      else expect(readable).toEqual(expect.arrayContaining(["attendance", "claims", "files"]))
      expect(readable.filter((name) => name.startsWith("sign_in"))).toEqual([])
    })

    test("updates and deletes no more than they can read", async () => {
      const companyId = (caller.actsFor ?? owner).worker.companyId
      for (const table of tables) {
        const own = (await visibleRows(scope, table)).length
        // Naming no old value keeps the select policy out of it, so the write policy stands alone.
        const change = table.columns.includes("company_id")
          ? `company_id = '${companyId}'`
          : `${table.columns.at(-1)} = default`
        for (const statement of [
          `update ${table.name} set ${change}`,
          `delete from ${table.name}`,
        ]) {
          expect(await rowsAffected(scope, statement), statement).toBeLessThanOrEqual(own)
        }
      }
    })

    test("can't insert a row for anyone else", async () => {
      // The operator's one job is to add these.
      const mayAdd = scope.role === "operator" ? ["companies", "admin_keys"] : []
      for (const { name } of tables.filter((table) => !mayAdd.includes(table.name))) {
        for (const row of contents[name]!.filter(isOthers)) {
          const copy = sql`insert into ${sql.raw(name)} select (${row}::${sql.raw(name)}).*`
          expect(await attempt(scope, (db) => db.execute(copy)), name).toBe(DENIED)
        }
      }
    })
  },
)

test.each(["worker", "owner", "warden"])(
  "the %s role reads nothing outside a scope",
  async (role) => {
    for (const table of tables) {
      expect(await visibleRows({ role } as Scope, table), table.name).toEqual([])
    }
  },
)

test.each([
  ["worker", "gate_codes", "token"],
  ["warden", "workers", "email"],
  ["warden", "workers", "invite_token_hash"],
  ["warden", "attendance", "check_in_lat"],
  ["warden", "attendance", "check_out_lng"],
  ["warden", "attendance", "review_flags"],
  ["warden", "sites", "boundary"],
])("a %s reads rows of %s, but not their %s", async (role, table, column) => {
  const scope = scopeOf(callers.find((caller) => caller.role === role)!)
  const read = (what: string) => attempt(scope, (db) => rowsOf(db, `select ${what} from ${table}`))
  expect(await read("company_id")).toContainEqual({ company_id: expect.any(String) })
  expect(await read(column)).toBe(DENIED)
})
