import { randomUUID } from "node:crypto"
import { STAFF_ROLES } from "@cwc/domain"
import type { FastifyInstance } from "fastify"
import { unzipSync } from "fflate"
import { afterAll, describe, expect, test } from "vitest"
import { apiClient } from "../support/api"
import { keyFor, linkTo } from "../support/roll-call"
import { startTestServer } from "../support/test-server"
import { type Entry, MATRIX } from "./access-matrix"
import { rowsOf } from "./catalogue"
import { watchChanges } from "./changes"
import type { Refs } from "./person"
import { buildWorld, type Caller, type Role, tracesIn } from "./world"

const mounted: string[] = []
const server = await startTestServer({
  async extend(app: FastifyInstance) {
    app.addHook("onRoute", ({ method, url }) => {
      mounted.push(...[method].flat().map((one) => `${one} ${url}`))
    })
  },
})
afterAll(server.stop)
const { system } = server.database
const { subject, outsider, secondSiteRefs, callers, stranger, workerTraces } =
  await buildWorld(server)

/** Otherwise a link's next use would count as a change. */
const markLinksOpened = () =>
  rowsOf(system, "update roll_call_links set last_opened_at = '2999-01-01'")
await markLinksOpened()
await rowsOf(system, "delete from access_log where action <> 'claims.change'")
const { takeChanges, restore } = await watchChanges(server)

const isStaff = (role?: Role) => STAFF_ROLES.some((one) => one === role)
/** A worker is never sent their gate code, but does cite it. */
const closedTo = (caller: Caller) =>
  caller.role === "worker" ? caller.notTheirs : caller.mustNotSee
const isLogRow = (row: string) => row.startsWith("access_log")

function requestOf(entry: Entry, refs: Refs) {
  const [method, path] = entry.route.split(" ") as [string, string]
  const filled = path.replace(/:(\w+)/g, (_, name: keyof Refs) => refs[name] ?? name)
  return { method, path: filled.replace("*", "index.css"), body: entry.body?.(refs) }
}

/** The refs that an entry's request cites, in its URL or its body. */
function citedBy(entry: Entry) {
  const cited = new Set<keyof Refs>()
  const get = (refs: Refs, name: keyof Refs) => (name in refs && cited.add(name), refs[name])
  requestOf(entry, new Proxy(subject.refs, { get }))
  return [...cited]
}

function withFields(body: any, fields: Record<string, unknown>) {
  if (!(body instanceof FormData)) return { ...fields, ...body }
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value))
  return body
}

function textOf({ body, headers }: { body: any; headers: Headers }): string {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body)
  const isZip = headers.get("content-type") === "application/zip"
  return (isZip ? Buffer.concat(Object.values(unzipSync(body))) : body).toString()
}

/** Makes one call on the untouched records, and checks that it neither shows nor touches others' data. */
async function call(
  caller: Caller,
  entry: Entry,
  refs: Refs,
  extraFields?: Record<string, unknown>,
) {
  const { method, path, body } = requestOf(entry, refs)
  const sent = extraFields ? withFields(body, extraFields) : body
  const answer = await apiClient(server.url, caller.bearer).send(method, path, sent)
  const all = await takeChanges()
  const changes = all.changes.filter((row) => !isLogRow(row))
  if (changes.length > 0) await restore()

  const { status, headers } = answer
  const text = textOf(answer)
  const shown = text + JSON.stringify([...headers])
  expect(tracesIn(shown, caller.mustNotSee), `shown to ${caller.name}`).toEqual([])
  expect(tracesIn(all.changes.join(), caller.notTheirs), `changed by ${caller.name}`).toEqual([])
  const written = all.written.filter((row) => !isLogRow(row))
  return { status, headers, text, shown, written, changes, logged: all.written.filter(isLogRow) }
}

/** The same caller with a new key or link, whose reads can't have been logged earlier this hour. */
async function afresh(caller: Caller): Promise<Caller> {
  const { company, workplace } = caller.actsFor!
  const siteIds = caller.role === "site_manager" ? [workplace.site.id] : []
  const { bearer } =
    caller.role === "warden"
      ? (await linkTo(company.admin, workplace.site, { canSignIn: true })).api
      : await keyFor(server, company.admin, caller.role!, siteIds)
  if (caller.role === "warden") await markLinksOpened()
  await takeChanges()
  return { ...caller, bearer }
}

/** Rows with what differs from one call to the next blanked: new ids, times, secrets and bytes. */
function comparable(rows: string[]) {
  const blankIfNew = (value: string) => (stranger.notTheirs.includes(value) ? value : "new")
  return rows
    .map((row) =>
      row
        .replace(/eyJ[\w.-]+|cwc-gate-[\w-]+|[0-9a-f-]{36,}/g, blankIfNew)
        .replace(/"\d{4}-\d\d-\d\d[ T]\d\d:[^"]+"/g, "time"),
    )
    .sort()
}

const shapeOf = (route: string) => route.replace(/\?.*/, "").replace(/:\w+|\{\w+\}/g, ":")

test("every route that the server mounts is in the matrix, and nothing else is", () => {
  const shapes = (routes: string[]) => [...new Set(routes.map(shapeOf))].sort()
  // These exist only on the stand-in. The tests of `serve` show that they are 404 there.
  const real = mounted.filter((route) => !route.includes(" /stand-in/"))
  expect(shapes(MATRIX.map(({ route }) => route))).toEqual(shapes(real))
})

test("so is every format of an answer, and every filter by a worker, site or document", async () => {
  const { paths } = await server.anonymous.get("/openapi.json")
  const wanted = Object.entries<any>(paths).flatMap(([path, { get }]) =>
    (get?.parameters ?? [])
      .filter((parameter: any) => parameter.in === "query")
      .flatMap(({ name, schema }: any) => {
        if (/^(worker|site|document)Id$/.test(name)) return `${name}=:`
        return name === "format" ? schema.enum.map((format: string) => `format=${format}`) : []
      })
      .map((query: string) => ({ shape: shapeOf(`GET ${path}`), query })),
  )
  const isTried = ({ shape, query }: any) =>
    query === "format=json" ||
    MATRIX.some(({ route }) => shapeOf(route) === shape && route.includes(query))
  expect(wanted).toContainEqual({ shape: "GET /me/export", query: "format=zip" })
  expect(wanted.filter((one) => !isTried(one))).toEqual([])
})

test("only an owner's search finds a worker by their address", async () => {
  for (const { role, bearer } of callers.filter(
    (one) => one.actsFor === subject && isStaff(one.role),
  )) {
    const found = await apiClient(server.url, bearer).get(
      `/admin/workers?search=${subject.worker.email}`,
    )
    expect(found.items, role).toHaveLength(role === "owner" ? 1 : 0)
  }
  await takeChanges()
})

describe.each(MATRIX.map((entry) => [entry.route, entry] as const))("%s", (_, entry) => {
  if (entry.roles.length === 0) {
    test("shows nobody anything private, and writes nothing", async () => {
      for (const caller of callers) {
        const { status, changes } = await call({ ...caller, ...stranger }, entry, subject.refs)
        expect([status, changes], caller.name).toEqual([entry.status ?? 200, []])
      }
    })
    return
  }
  const cited = citedBy(entry)
  const admitted = callers.filter(
    (one) => entry.roles.includes(one.role!) && !(entry.signsIn && one.onlyCallsTheRoll),
  )
  const served = admitted.filter((one) =>
    cited.every((ref) => !closedTo(one).includes(one.actsFor!.refs[ref])),
  )

  test(`turns away all but ${entry.roles.join(" and ")} credentials`, async () => {
    const turnAway = async ({ name, role, bearer }: Caller) => {
      const { method, path, body } = requestOf(entry, subject.refs)
      const answer = await apiClient(server.url, bearer).send(method, path, body)
      const isKnown = entry.roles.some((one) => one === role || (isStaff(one) && isStaff(role)))
      expect(answer.status, name).toBe(isKnown ? 403 : 401)
      expect(tracesIn(textOf(answer), stranger.mustNotSee), name).toEqual([])
    }
    await Promise.all(callers.filter((one) => !admitted.includes(one)).map(turnAway))
    expect((await takeChanges()).changes).toEqual([])
  })

  test("serves each of those with their own records", async () => {
    for (const caller of served) {
      const { refs } = caller.actsFor ?? subject
      const sender = entry.needsKey ? await afresh(caller) : caller
      const { status, text, headers, changes } = await call(sender, entry, refs)
      expect(status, `${caller.name}: ${text.slice(0, 200)}`).toBe(200)
      expect(headers.get("cache-control")).toContain("no-store")
      if (entry.shows) expect(text, caller.name).toContain(refs[entry.shows])
      if (entry.route.startsWith("GET")) expect(changes).toEqual([])
    }
  })

  for (const ref of cited) {
    test(`answers for a ${ref} that is closed to the caller as for one that does not exist`, async () => {
      const values = [subject.refs[ref], (secondSiteRefs as Partial<Refs>)[ref]]
      expect.hasAssertions()
      for (const caller of admitted) {
        const closed = closedTo(caller).filter((value) => values.includes(value))
        if (closed.length === 0) continue
        const citing = async (value: string) => {
          const refs = { ...caller.actsFor!.refs, [ref]: value }
          const { status, text, changes } = await call(caller, entry, refs)
          return { status, text: comparable([text]), changes: comparable(changes) }
        }
        const missing = await citing(randomUUID())
        for (const value of new Set(closed))
          expect(await citing(value), caller.name).toEqual(missing)
        if (entry.dropsUnknown) continue
        expect(missing.changes).toEqual([])
        // A list filtered by an unknown id may simply be empty.
        if (!entry.route.includes("?")) expect([403, 404, 422]).toContain(missing.status)
      }
    })
  }

  const named = served.filter(
    (one) => one.actsFor === subject && one.role !== "worker" && !one.onlyCallsTheRoll,
  )
  if (named.length > 0 && !entry.unlogged) {
    test("logs every worker whom it is asked about, shows or changes", async () => {
      for (const caller of named) {
        const { status, shown, written, changes, logged } = await call(
          await afresh(caller),
          entry,
          subject.refs,
        )
        expect(status).toBe(200)
        const exchanged = shown + cited.map((ref) => subject.refs[ref])
        // These two tables hold only copies of what has already been read.
        const changed = changes
          .filter((row) => !/^(roll_call_people|idempotency_keys)/.test(row))
          .join()
        const workersIn = (rows: string[]) =>
          rows.flatMap((row) => /^workers \((.{36})/.exec(row)?.[1] ?? [])
        const changeEntries = logged.flatMap(
          (row) => /^access_log \((.{36}).*\.change/.exec(row)?.[1] ?? [],
        )

        for (const id of new Set([...workerTraces.keys(), ...workersIn(written)])) {
          const theirLog = logged.filter((row) => row.includes(id)).join()
          const isErased = workersIn(changes).includes(id) && !workersIn(written).includes(id)
          if (isErased) {
            expect(changeEntries, `an erasure by ${caller.name}`).not.toEqual([])
          } else if (changed.includes(id)) {
            expect(tracesIn(theirLog, changeEntries), `a change by ${caller.name}`).not.toEqual([])
          } else if (tracesIn(exchanged, workerTraces.get(id)!).length > 0) {
            expect(theirLog, `a read by ${caller.name}`).not.toBe("")
          }
        }
      }
    })
  }

  if (!entry.body) return
  test("ignores or refuses a workerId, companyId, state or verified that it did not ask for", async () => {
    const caller = admitted[0]!
    const forged = {
      workerId: outsider.worker.id,
      companyId: outsider.company.id,
      state: "paid",
      verified: true,
    }
    const plain = await call(caller, entry, subject.refs)
    const padded = await call(caller, entry, subject.refs, forged)
    expect(plain.written).not.toEqual([])
    expect([200, 422]).toContain(padded.status)
    expect(comparable(padded.written)).toEqual(
      padded.status === 200 ? comparable(plain.written) : [],
    )
  })
})
