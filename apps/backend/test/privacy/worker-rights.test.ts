import { randomUUID } from "node:crypto"
import { inviteTokenIn, londonDate, RETENTION_KINDS } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { accessLogSweep } from "../../src/access-log/batches"
import { idempotencyKeySweep } from "../../src/http/idempotency"
import { retentionSweep } from "../../src/retention/sweep"
import { OPERATOR_KEY } from "../support/api"
import { checkInBody, checkOut, hoursAgo, sha256Of } from "../support/check-in"
import { gateEntry, holdDrill, keyFor, linkTo } from "../support/roll-call"
import { beginSignIn, completeSignIn, latestCode, signIn } from "../support/sign-in"
import { addStaff } from "../support/staff"
import { startTestServer } from "../support/test-server"
import { atTime } from "../support/time-travel"
import { runSweep } from "../support/work-history"
import { listAppTables, readEverything, rowsOf, rowsOnlyIn } from "./catalogue"
import { addPerson, type Person } from "./person"
import { dumpOf } from "./stored-data"
import { idsOwnedBy, tracesIn } from "./world"

const server = await startTestServer({ rateLimits: true })
afterAll(server.stop)
const { system } = server.database
const company = await server.addCompany()
const { admin } = company

/** Where each table's rows are in an export, or why they are left out. */
const IN_EXPORT: Record<string, ((data: any) => unknown[]) | string> = {
  access_log_workers: "Grouped into the lines of `accessLog`, which are checked below.",
  attendance_corrections: (data) => data.attendance.flatMap((visit: any) => visit.corrections),
  authorization_codes: "Lasts only while a sign-in is under way, and holds only hashes.",
  file_slices: "The bytes of a large file, which is fetched below.",
  mail_outbox: (data) => data.worker.mail,
  roll_call_marks: (data) => data.rollCallTicks,
  roll_call_people: (data) => data.rollCallListings,
  assignments: (data) => data.assignments,
  attendance: (data) => data.attendance,
  certifications: (data) => [...data.certifications, ...data.removedCertifications],
  claim_decisions: (data) => data.claimDecisions,
  claim_receipts: (data) => data.claims.flatMap((claim: any) => claim.receipts),
  claims: (data) => data.claims,
  declarations: (data) => data.declarations,
  deletion_requests: (data) => data.deletionRequests,
  document_signatures: (data) => data.assignments.flatMap((one: any) => one.signedCopies),
  files: (data) => data.files,
  hours_entries: (data) => data.payPeriods.flatMap((period: any) => period.entries),
  pay_periods: (data) => data.payPeriods,
  period_steps: (data) => data.payPeriodSteps,
  site_workers: (data) => data.sites,
  worker_tokens: (data) => data.devices,
}

test("an export has every row held on the worker, and every file in it can be fetched", async () => {
  const { worker } = await addPerson(company, "Exportson")
  await server.mailTo("")
  const data = await worker.api.get("/me/export")
  const tables = (await listAppTables(system)).filter(({ columns }) =>
    columns.includes("worker_id"),
  )
  expect(tables.map(({ name }) => name).filter((name) => !(name in IN_EXPORT))).toEqual([])

  for (const [table, rowsIn] of Object.entries(IN_EXPORT)) {
    if (typeof rowsIn === "string") continue
    const held = await rowsOf(system, `select from ${table} where worker_id = '${worker.id}'`)
    expect(held, table).not.toEqual([])
    expect(rowsIn(data), table).toHaveLength(held.length)
  }
  for (const { url, type } of data.files) {
    expect((await worker.api.send("GET", url)).headers.get("content-type")).toBe(type)
  }
  const logged = await rowsOf(
    system,
    `select distinct actor_name || action as act from access_log
       join access_log_workers on entry_id = id where worker_id = '${worker.id}'`,
  )
  expect(new Set(data.accessLog.map((line: any) => line.actorName + line.action))).toEqual(
    new Set(logged.map(({ act }) => act)),
  )
  const forAdmin = await admin.get(`/admin/workers/${worker.id}/export`)
  expect({ ...forAdmin, exportedAt: data.exportedAt }).toEqual(data)
  expect(JSON.stringify(data)).not.toContain(sha256Of(Buffer.from(worker.token)))
})

test("an export is not cut off at a page's length", async () => {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  for (let hours = 201; hours > 0; hours--) {
    await worker.api.post("/attendance", checkInBody(site, { checkInAt: hoursAgo(hours) }))
  }
  expect((await worker.api.get("/me/export")).attendance).toHaveLength(201)
})

test("a deletion request stops check-ins until it is cancelled", async () => {
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  await worker.api.post("/me/deletion", { clientId: randomUUID() })
  const { body } = await worker.api.send("POST", "/attendance", checkInBody(site))
  expect(body.error.code).toBe("deletion_requested")
  await admin.post(`/admin/workers/${worker.id}/cancel-deletion`)
  expect((await worker.api.post("/attendance", checkInBody(site))).state).toBe("on_site")
})

test("a worker on site can't be erased, even once deactivated", async () => {
  const worker = await company.addWorker()
  await worker.api.post("/attendance", checkInBody(await company.addSite([worker])))
  await admin.post(`/admin/workers/${worker.id}/deactivate`)
  const before = await readEverything(system)
  const { status, body } = await admin.send("POST", `/admin/workers/${worker.id}/erase`)
  expect([status, body.error.message]).toEqual([
    409,
    expect.stringContaining("Check them out first"),
  ])
  expect(await readEverything(system)).toEqual(before)
})

async function settleUp({ company: { admin }, worker, refs }: Person) {
  await checkOut(worker, { id: refs.attendance })
  for (const id of [refs.period, refs.disputedPeriod, refs.confirmedPeriod]) {
    await admin.post(`/admin/pay-periods/${id}/state`, {
      state: "void",
      adminNote: "Paid by hand.",
    })
  }
  await admin.post(`/admin/claims/${refs.claim}/state`, { state: "paid" })
}

async function erase(person: Person) {
  const { worker } = person
  await settleUp(person)
  await admin.post(`/admin/workers/${worker.id}/deactivate`)
  await admin.post(`/admin/workers/${worker.id}/erase`, {}, { "idempotency-key": randomUUID() })
  await server.mailTo("")
}

test("after erasure a dump holds no trace of the worker", async () => {
  const person = await addPerson(company, "Goneaway")
  const { id, email, api } = person.worker
  await signIn(server, email)
  const unfinished = await beginSignIn(server, { email })
  await completeSignIn(unfinished.authorizationUrl, () => latestCode(server, email))

  // A read of this many workers is logged as one batch.
  await Promise.all(Array.from({ length: 10 }, () => company.inviteWorker()))
  await (await keyFor(server, admin, "payroll")).get("/admin/workers")

  const stampedCopy: Buffer = await api.get(`/files/${person.refs.stampedCopy}`)
  const traces = [
    ...person.traces,
    ...idsOwnedBy(id, await readEverything(system)),
    email,
    stampedCopy.subarray(-400).toString("hex"),
  ]
  expect(tracesIn(await dumpOf(server), traces)).toEqual(traces)
  await erase(person)
  expect(tracesIn(await dumpOf(server), traces)).toEqual([])
  expect((await api.send("GET", "/me")).status).toBe(401)
  expect((await server.anonymous.send("POST", "/auth/invite/resolve", { email })).status).toBe(404)
})

test("erasure leaves another employer's worker at the same address as they were", async () => {
  const email = "two-jobs@example.com"
  const here = await addPerson(company, "Firstjob", email)
  const there = await addPerson(await server.addCompany("Second Example Ltd"), "Secondjob", email)
  await server.mailTo("")
  await runSweep(server, accessLogSweep)
  const before = await readEverything(system)
  await erase(here)

  const after = await readEverything(system)
  // Any stored answer of the company's may name the worker, so all are emptied.
  const gone = rowsOnlyIn(before, after).filter(
    (row) => !row.startsWith(`idempotency_keys (${company.id}`),
  )
  expect(gone.filter((row) => !row.includes(here.worker.id))).toEqual([])
  expect(tracesIn(await dumpOf(server), here.traces)).toEqual([])
  expect((await there.worker.api.get("/me")).id).toBe(there.worker.id)
  expect((await (await signIn(server, email)).get("/me")).id).toBe(there.worker.id)
})

test("no token, key or code is stored as it is presented", async () => {
  const { worker, workplace } = await addPerson(company, "Hashwell")
  const { email } = worker
  const { bearer: token } = await signIn(server, email)
  const unfinished = await beginSignIn(server, { email })
  let dumpWithCode = ""
  let code = ""
  const redirectUrl = await completeSignIn(unfinished.authorizationUrl, async () => {
    dumpWithCode = await dumpOf(server)
    return (code = await latestCode(server, email))
  })
  const authorizationCode = new URL(redirectUrl).searchParams.get("code")!

  const { token: staffToken } = await addStaff(server, company)
  const hashed = [
    token,
    staffToken,
    admin.bearer,
    workplace.gate.bearer,
    inviteTokenIn(worker.inviteUrl),
  ]
  const dump = await dumpOf(server)
  expect(tracesIn(dump, [...hashed, authorizationCode, OPERATOR_KEY])).toEqual([])
  for (const secret of hashed) expect(dump).toContain(sha256Of(Buffer.from(secret)))
  expect(dumpWithCode).not.toMatch(new RegExp(`(?<![\\w.])${code}(?!\\w)`))
})

test("a read of many workers reaches each one's log once, and leaves out anyone erased since", async () => {
  const firm = await server.addCompany()
  const [worker, ...others] = await Promise.all(Array.from({ length: 12 }, () => firm.addWorker()))
  const readAs = async (role: string) =>
    (await keyFor(server, firm.admin, role)).get("/admin/workers")
  const readers = (lines: any[]) =>
    lines.filter(({ kind }) => kind === "read").map(({ role }) => role)

  await readAs("payroll")
  const logs = await Promise.all(others.map(({ api }) => api.get("/me/access-log")))
  expect(logs.map(({ items }) => readers(items))).toEqual(others.map(() => ["payroll"]))
  await readAs("owner")
  expect(readers((await worker.api.get("/me/export")).accessLog)).toEqual(["payroll", "owner"])
  await readAs("owner")
  expect((await firm.admin.get("/admin/access-log")).items[0].hasMoreWorkers).toBe(true)

  await readAs("owner")
  await rowsOf(system, `delete from workers where id = '${worker.id}'`)
  await runSweep(server, accessLogSweep)
  expect(await dumpOf(server)).not.toContain(worker.id)
  expect(readers((await others[0].api.get("/me/access-log")).items)).toHaveLength(4)
})

test("the gate can't start a new record for a worker who was erased with some records kept", async () => {
  const worker = await company.addWorker()
  const { api } = await linkTo(admin, await company.addSite([worker]), { canSignIn: true })
  await admin.post(`/admin/workers/${worker.id}/deactivate`)
  const keep = { records: ["safety"], reason: "Our insurer requires it.", until: "2090-06-30" }
  await admin.post(`/admin/workers/${worker.id}/erase`, { keep })
  const { status } = await api.send(
    "POST",
    "/roll-call/arrivals",
    gateEntry({ workerId: worker.id }),
  )
  expect(status).toBe(404)
  expect((await admin.get(`/admin/workers/${worker.id}/export`)).attendance).toEqual([])
})

test("once every retention period has run out, a dump holds none of those records, and all the rest", async () => {
  const firm = await server.addCompany("Tidy Example Ltd")
  const person = await addPerson(firm, "Longgone")
  const { refs, markers, workplace } = person
  await settleUp(person)
  await workplace.gate.post("/roll-call/departures", gateEntry({ visitorId: refs.visitor }))
  await firm.admin.patch(
    "/admin/retention",
    Object.fromEntries(RETENTION_KINDS.map((kind) => [kind, 30])),
  )
  await rowsOf(
    system,
    `update idempotency_keys set created_at = 'epoch' where company_id = '${firm.id}'`,
  )
  await server.mailTo("")
  await runSweep(server, accessLogSweep)

  const [logLine] = (await firm.admin.get("/admin/access-log")).items
  const visits = [refs.attendance, refs.pastAttendance, refs.newcomersVisit, "Seen later at Tidy"]
  const signatures = [refs.declaration, refs.signatureFile, workplace.traces.signature]
  const expired = [
    visits,
    signatures,
    markers.positions,
    markers.pay,
    markers.visitors,
    refs.rollCall,
    logLine.id,
  ].flat()
  const lasting = [...markers.account, ...markers.cards, ...markers.signOff]
  const all = [...expired, ...lasting]
  expect(tracesIn(await dumpOf(server), all)).toEqual(all)

  const before = await readEverything(system)
  await atTime(hoursAgo(-31 * 24), () => runSweep(server, retentionSweep))
  await runSweep(server, idempotencyKeySweep)
  expect(tracesIn(await dumpOf(server), all)).toEqual(lasting)
  const gone = rowsOnlyIn(before, await readEverything(system))
  expect(gone.filter((row) => !row.includes(firm.id))).toEqual([])
})

test("a visitor's name stays text in a list, a report and a printed pack", async () => {
  const site = await company.addSite([])
  const text = `=1+1 <img src=x alt="Vic"> '; --`
  const { api } = await linkTo(admin, site, { canSignIn: true, label: text })
  const arrival = gateEntry({ visitor: { fullName: text, organisation: text } })
  await api.post("/roll-call/arrivals", arrival)
  const drill = await holdDrill(api, [arrival.clientId])

  const path = `/admin/sites/${site.id}`
  const named = [{ fullName: text }]
  expect((await api.get("/roll-call/list")).visitors).toMatchObject(named)
  expect((await admin.get(`${path}/visitors`)).items).toMatchObject(named)
  expect((await admin.get(`${path}/roll-calls/${drill}`)).report.people).toMatchObject(named)
  const pack = String(await admin.get(`${path}/day-pack?date=${londonDate(arrival.at)}`))
  expect(pack).toContain("&lt;img src=x")
  expect(pack).not.toContain("<img src=x")
})
