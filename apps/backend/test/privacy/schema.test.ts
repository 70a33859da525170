import { afterAll, expect, test } from "vitest"
import { DATABASE_ROLES } from "../../src/db/scope"
import { startTestServer } from "../support/test-server"
import { type ForeignKey, listForeignKeys, listTables, rowsOf } from "./catalogue"

const server = await startTestServer()
afterAll(server.stop)
const { system } = server.database
const tables = await listTables(system)
const foreignKeys = await listForeignKeys(system)
const has = (table: string, column: string) =>
  tables.some(({ name, columns }) => name === table && columns.includes(column))

const WITHOUT_POLICIES = {
  "drizzle.__drizzle_migrations": "Lists the migrations applied. No role of ours can reach it.",
}

const NAMING_ONLY_THE_COMPANY = {
  document_versions_file_id_fk: "Written by an admin, who may read every file of the company's.",
  files_base_file_id_fk: "Only stamped copies have a base, and no request role can write one.",
  roll_call_people_mark_id_fk: "A list is saved with a Start or an End, which is about no worker.",
}

const WITHOUT_FOREIGN_KEY = {
  "access_log.actor_id": "An entry outlasts the person, key or link that it names.",
  "attendance_corrections.site_id": "Copied from its visit, for the site managers' policy.",
  "documents.site_id":
    "No site is ever deleted, and each policy that reads it checks the company too.",
}

test("every table has forced row policies, and no view goes round them", () => {
  const open = tables.filter(({ forced }) => !forced).map(({ name }) => name)
  expect(open).toEqual(Object.keys(WITHOUT_POLICIES))
})

test("no role of ours can bypass the policies, own a table or borrow another's rights", async () => {
  const roles = await rowsOf(
    system,
    `select rolname as name, rolsuper or rolbypassrls or rolcanlogin or rolcreaterole
       or exists (select from pg_auth_members where member = r.oid)
       or exists (select from pg_class where relowner = r.oid)
       or has_schema_privilege(r.oid, 'drizzle', 'usage') as privileged
     from pg_roles r where rolname like 'cwc\\_%' order by 1`,
  )
  const ours = Object.values(DATABASE_ROLES).sort()
  expect(roles).toEqual(ours.map((name) => ({ name, privileged: false })))
  const definers =
    "select proname from pg_proc where prosecdef and pronamespace = 'public'::regnamespace"
  expect(await rowsOf(system, definers)).toEqual([])
})

function namesTheOwner({ child, parent, links }: ForeignKey) {
  // A row with no owner of its own belongs to whoever owns its parent.
  if (!has(child, "company_id")) return true
  if (parent === "companies") return links.company_id === "id"
  if (parent === "workers") return links.worker_id === "id" && links.company_id === "company_id"
  const owner = has(parent, "worker_id") ? "worker_id" : "company_id"
  return links[owner] === owner
}

test("no foreign key can point at another owner's row", () => {
  const loose = foreignKeys.filter((key) => !namesTheOwner(key))
  expect(loose.map(({ name }) => name)).toEqual(Object.keys(NAMING_ONLY_THE_COMPANY))
  for (const { links } of loose) expect(links.company_id).toBe("company_id")
})

test("every column that cites a record is held by a foreign key", () => {
  const unheld = tables
    .filter(({ name }) => has(name, "company_id"))
    .flatMap(({ name, columns }) =>
      columns
        .filter((column) => column.endsWith("_id") && !column.endsWith("client_id"))
        .filter(
          (column) => !foreignKeys.some(({ child, links }) => child === name && links[column]),
        )
        .map((column) => `${name}.${column}`),
    )
  expect(unheld).toEqual(Object.keys(WITHOUT_FOREIGN_KEY))
})

test("every table of a worker's rows is emptied of them when the worker is erased", () => {
  const cascading = foreignKeys.filter((key) => key.parent === "workers" && key.cascades)
  const ofWorkers = tables.filter(({ columns }) => columns.includes("worker_id"))
  expect(cascading.map(({ child }) => child).sort()).toEqual(
    ofWorkers.map(({ name }) => name).sort(),
  )
})
