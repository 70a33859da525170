import { randomUUID } from "node:crypto"
import { sql } from "drizzle-orm"
import { afterAll, describe, expect, test } from "vitest"
import { logAccess } from "../../src/access-log/log-access"
import type { Db } from "../../src/db/database"
import { DATABASE_ROLES, type Scope } from "../../src/db/scope"
import { beginSignIn, completeSignIn, latestCode } from "../support/sign-in"
import { askForStaffCode } from "../support/staff"
import { startTestServer } from "../support/test-server"
import { insertRows, listAppTables, readTables, rowsOf, type Table } from "./catalogue"
import { COLUMNS, namesIn, READS, WRITES } from "./role-limits"
import { buildWorld, type Caller, tracesIn } from "./world"

const server = await startTestServer({ rateLimits: true })
afterAll(server.stop)
const { system, transact } = server.database
const { subject, outsider, callers } = await buildWorld(server)

// A sign-in left half done, so that its tables have rows too.
const { email } = subject.worker
const { authorizationUrl } = await beginSignIn(server, { email })
await completeSignIn(authorizationUrl, () => latestCode(server, email))
await server.anonymous.get("/oauth2/jwks")
await askForStaffCode(server, (await subject.company.admin.get("/admin/staff")).items[0].email)
for (const { company } of [subject, outsider])
  await company.admin.patch("/admin/retention", { positions: 90 })
const reader = {
  role: "owner",
  companyId: subject.company.id,
  actor: { id: randomUUID(), name: "A reader", issuedBy: null },
} as const
const manyIds = [subject.worker.id, ...Array.from({ length: 50 }, () => randomUUID())]
await transact(reader, (db) => logAccess(db, reader, "profile.read", manyIds))

const tables = await listAppTables(system)
const contents = await readTables(
  system,
  tables.map(({ name }) => name),
)

const DENIED = "42501"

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
  const siteId = actsFor.refs.site
  if (role === "warden") return { role, companyId, siteId }
  if (role === "site_manager") return { role, companyId, siteIds: [siteId] }
  return { role: role as "owner" | "payroll", companyId }
}

test("the sample has rows in every table, so the checks below have something to miss", () => {
  expect(Object.keys(contents).filter((name) => contents[name]!.length === 0)).toEqual([])
})

describe.each(callers.filter(({ role }) => role).map((caller) => [caller.name, caller] as const))(
  "unfiltered SQL as %s",
  (_, caller) => {
    const scope = scopeOf(caller)
    const isOthers = (row: string) => tracesIn(row, caller.notTheirs).length > 0
    // Whoever acts for a company must be able to log, or mail about, a worker they have just lost sight of.
    // A document's file belongs to no site until a version cites it.
    const mayAddInCompany = ({ name }: Table, row: string) =>
      scope.role !== "worker" &&
      (/^(access_log|mail_outbox)/.test(name) || row.includes(",,,document,")) &&
      row.includes(caller.actsFor?.company.id)

    test("reads only their own rows", async () => {
      const readable: string[] = []
      for (const table of tables) {
        const rows = await visibleRows(scope, table)
        expect(tracesIn(rows.join(), caller.mustNotSee), table.name).toEqual([])
        // Whatever has no owner is the system's alone.
        const ownerId = caller.actsFor?.worker.companyId
        expect(
          rows.filter((row) => !row.includes(ownerId)),
          table.name,
        ).toEqual([])
        if (rows.length > 0) readable.push(table.name)
      }
      expect(readable.sort()).toEqual(namesIn(READS[caller.role!]))
    })

    test("updates and deletes no more than they can read", async () => {
      const companyId = (caller.actsFor ?? subject).worker.companyId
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
      const mayAdd = scope.role === "operator" ? namesIn(WRITES.operator) : []
      for (const table of tables.filter(({ name }) => !mayAdd.includes(name))) {
        const others = contents[table.name]!.filter(isOthers)
        // With no right to the table, one row shows as much as all of them.
        const tried = namesIn(WRITES[caller.role!]).includes(table.name)
          ? others
          : others.slice(0, 1)
        for (const row of tried.filter((one) => !mayAddInCompany(table, one))) {
          const copy = insertRows(table, [row])
          expect(await attempt(scope, (db) => db.execute(copy)), table.name).toBe(DENIED)
        }
      }
    })
  },
)

test.each(Object.keys(READS))("the %s role reads nothing outside a scope", async (role) => {
  for (const table of tables) {
    expect(await visibleRows({ role } as Scope, table), table.name).toEqual([])
  }
})

async function tablesOpenTo(role: string, commands: string) {
  const rows = await rowsOf(
    system,
    `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
       and has_table_privilege('${DATABASE_ROLES[role as Scope["role"]]}', oid, '${commands}')`,
  )
  return rows.map(({ relname }) => relname).sort()
}

test.each(Object.entries(WRITES))(
  "the %s role writes only where its work is, and can't edit the log",
  async (role, expected) => {
    expect(await tablesOpenTo(role, "insert, update")).toEqual(namesIn(expected))
    expect((await tablesOpenTo(role, "update, delete, truncate")).join()).not.toContain(
      "access_log",
    )
  },
)

test.each(COLUMNS)("a %s reads only some columns of %s", async (role, name, expected) => {
  const table = tables.find((one) => one.name === name)!
  expect((await readableColumns({ role } as Scope, table)).sort()).toEqual(namesIn(expected))
})

test.each(["owner", "site_manager", "payroll", "warden"])(
  "the %s role can't log an act as another role's",
  async (role) => {
    const scope = scopeOf(callers.find((caller) => caller.role === role)!)
    const logAs = (claimed: string) =>
      attempt(scope, (db) =>
        logAccess(db, { ...reader, role: claimed as "owner" }, "profile.change", [
          subject.worker.id,
        ]),
      )
    expect(await logAs(role)).toBeUndefined()
    expect(await logAs(role === "owner" ? "payroll" : "owner")).toBe(DENIED)
  },
)
