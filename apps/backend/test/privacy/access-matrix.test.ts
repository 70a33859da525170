import { randomUUID } from "node:crypto"
import type { FastifyInstance } from "fastify"
import { afterAll, describe, expect, test, vi } from "vitest"
import { apiClient } from "../support/api"
import { startTestServer } from "../support/test-server"
import { type Entry, MATRIX } from "./access-matrix"
import {
  readEverything,
  restoreEverything,
  rowsOf,
  rowsOnlyIn,
  rowVersionReader,
} from "./catalogue"
import { buildWorld, type Caller, type Refs, SHARED_IN_COMPANY, tracesIn } from "./world"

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
const { owner, outsider, rival, callers } = await buildWorld(server)
const pristine = await readEverything(system)
const readRowVersions = await rowVersionReader(system)
let pristineVersions = await readRowVersions()

const stampingDone = () =>
  vi.waitFor(
    async () =>
      expect(
        await rowsOf(system, "select from document_signatures where stamped_file_id is null"),
      ).toEqual([]),
    { timeout: 30_000, interval: 20 },
  )

/** Says which rows a call wrote or removed, and puts the database back for the next. */
async function undoChanges() {
  if ((await readRowVersions()) === pristineVersions) return { written: [], changes: [] }
  await stampingDone()
  const after = await readEverything(system)
  await restoreEverything(server.database, pristine)
  pristineVersions = await readRowVersions()
  const written = rowsOnlyIn(after, pristine)
  return { written, changes: [...written, ...rowsOnlyIn(pristine, after)] }
}

function requestOf(entry: Entry, refs: Refs) {
  const [method, path] = entry.route.split(" ") as [string, string]
  const filled = path.replace(/:(\w+)/g, (_, name: keyof Refs) => refs[name] ?? name)
  return { method, path: filled.replace("*", "index.css"), body: entry.body?.(refs) }
}

/** The refs that an entry's request cites, in its URL or its body. */
function citedBy(entry: Entry) {
  const cited = new Set<keyof Refs>()
  const get = (refs: Refs, name: keyof Refs) => (name in refs && cited.add(name), refs[name])
  requestOf(entry, new Proxy(owner.refs, { get }))
  return [...cited]
}

function withFields(body: any, fields: Record<string, unknown>) {
  if (!(body instanceof FormData)) return { ...fields, ...body }
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value))
  return body
}

/** Makes one call on the untouched database, and checks that it neither shows nor touches others' data. */
async function call(
  caller: Caller,
  entry: Entry,
  refs: Refs,
  extraFields?: Record<string, unknown>,
) {
  const { method, path, body } = requestOf(entry, refs)
  const sent = extraFields ? withFields(body, extraFields) : body
  const answer = await apiClient(server.url, caller.bearer).send(method, path, sent)
  const { written, changes } = await undoChanges()

  const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body)
  const shown = text + JSON.stringify([...answer.headers])
  expect(tracesIn(shown, caller.mustNotSee), `shown to ${caller.name}`).toEqual([])
  expect(tracesIn(changes.join(), caller.mustNotSee), `changed by ${caller.name}`).toEqual([])
  return { status: answer.status, headers: answer.headers, text, written, changes }
}

const isEntitled = ({ role, actsFor }: Caller, ref: keyof Refs) =>
  actsFor === owner ||
  (role === "worker" &&
    actsFor?.worker.companyId === owner.worker.companyId &&
    SHARED_IN_COMPANY.includes(ref))

/** Rows with what differs from one call to the next blanked: new ids, times, secrets and bytes. */
function comparable(rows: string[]) {
  const known = Object.values(pristine).flat().join()
  return rows
    .map((row) =>
      row
        .replace(/[0-9a-f-]{36,}|cwc-gate-[\w-]+/g, (value) =>
          known.includes(value) ? value : "new",
        )
        .replace(/"\d{4}-\d\d-\d\d \d\d:[^"]+"/g, "time"),
    )
    .sort()
}

test("every route that the server mounts is in the matrix, and nothing else is", () => {
  const shapes = (routes: string[]) =>
    [...new Set(routes.map((route) => route.replace(/\?.*/, "").replace(/:\w+/g, ":")))].sort()
  // These exist only on the stand-in. The tests of `serve` show that they are 404 there.
  const real = mounted.filter((route) => !route.includes(" /stand-in/"))
  expect(shapes(MATRIX.map(({ route }) => route))).toEqual(shapes(real))
})

test("a roll-call link shows who is on site, but not their address or location", async () => {
  const list = JSON.stringify(await apiClient(server.url, owner.linkSecret).get("/roll-call/list"))
  expect(list).toContain(owner.worker.fullName)
  expect(tracesIn(list, [owner.worker.email, String(owner.fix.lat)])).toEqual([])
})

describe.each(MATRIX.map((entry) => [entry.route, entry] as const))("%s", (_, entry) => {
  if (entry.roles.length === 0) {
    test("shows nobody anything private, and writes nothing", async () => {
      const mustNotSee = callers.find(({ name }) => name === "nobody")!.mustNotSee
      for (const caller of callers) {
        const { status, changes } = await call({ ...caller, mustNotSee }, entry, owner.refs)
        expect({ status, changes }, caller.name).toEqual({
          status: entry.status ?? 200,
          changes: [],
        })
      }
    })
    return
  }
  const admitted = callers.filter(({ role }) => role && entry.roles.includes(role))

  test(`turns away all but ${entry.roles.join(" and ")} credentials`, async () => {
    for (const caller of callers.filter((one) => !admitted.includes(one))) {
      const { status, text, changes } = await call(caller, entry, owner.refs)
      expect({ status, changes }, caller.name).toEqual({ status: 401, changes: [] })
      expect(JSON.parse(text).error.code).toBe("unauthorized")
    }
  })

  test("serves each of those with their own records", async () => {
    for (const caller of admitted) {
      const { refs } = caller.actsFor ?? owner
      const { status, text, headers, changes } = await call(caller, entry, refs)
      expect(status, `${caller.name}: ${text.slice(0, 200)}`).toBe(entry.status ?? 200)
      expect(headers.get("cache-control")).toContain("no-store")
      if (entry.shows) expect(text, caller.name).toContain(refs[entry.shows])
      if (entry.route.startsWith("GET")) expect(changes).toEqual([])
    }
  })

  for (const ref of citedBy(entry)) {
    test(`answers for the owner's ${ref} as for one that does not exist`, async () => {
      const strangers = admitted.filter((caller) => !isEntitled(caller, ref))
      expect(strangers).not.toEqual([])
      for (const caller of strangers) {
        const citing = async (value: string) => {
          const { status, text, changes } = await call(caller, entry, {
            ...caller.actsFor!.refs,
            [ref]: value,
          })
          return { status, text, changes }
        }
        const missing = await citing(randomUUID())
        expect(await citing(owner.refs[ref]), caller.name).toEqual({ ...missing, changes: [] })
        // A list filtered by an unknown id may simply be empty.
        if (!entry.route.includes("?")) expect([403, 404, 422]).toContain(missing.status)
      }
    })
  }

  if (!entry.body) return
  test("ignores a workerId, companyId, state or verified that it did not ask for", async () => {
    const caller = admitted[0]!
    const forged = {
      workerId: outsider.worker.id,
      companyId: rival.id,
      state: "paid",
      verified: true,
    }
    const plain = await call(caller, entry, owner.refs)
    const padded = await call(caller, entry, owner.refs, forged)
    expect(plain.written).not.toEqual([])
    expect(padded.status).toBe(plain.status)
    expect(comparable(padded.written)).toEqual(comparable(plain.written))
  })
})
