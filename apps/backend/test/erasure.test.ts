import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { keptRecordsSweep } from "../src/erasure/keep"
import { readEverything, rowsOnlyIn } from "./privacy/catalogue"
import { dumpOf } from "./privacy/stored-data"
import { tracesIn } from "./privacy/world"
import { checkOut } from "./support/check-in"
import { certificationRequest, giveDocument, sign, stampedCopyUrl } from "./support/records"
import { holdDrill, linkTo } from "./support/roll-call"
import { photoJpeg } from "./support/sample-files"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"
import { addClaim, addHours, addVisit, runSweep } from "./support/work-history"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const { admin } = company

async function inDump(traces: string[]) {
  await server.mailTo("")
  return tracesIn(await dumpOf(server), traces)
}
const askForDeletion = (worker: any, clientId = randomUUID()) =>
  worker.api.post("/me/deletion", { clientId })

async function addLeaver(surname: string) {
  const worker = await company.addWorker({ fullName: `Sam ${surname}`, trade: randomUUID() })
  const site = await company.addSite([worker])
  const visit = await addVisit(worker, site)
  await holdDrill((await linkTo(admin, site)).api, [worker.id])
  const assignment = await giveDocument(company, worker)
  await sign(worker, assignment)
  const copy = (await stampedCopyUrl(worker, assignment)).slice(-36)
  const card = await worker.api.post("/certifications", await certificationRequest(worker))
  const pay = [await addHours(company, worker, site, "2026-03-02"), await addClaim(company, worker)]
  const stray = await worker.upload("receipt", await photoJpeg())
  const [phone] = (await worker.api.get("/me/phones")).items
  await askForDeletion(worker)
  return {
    worker,
    path: `/admin/workers/${worker.id}`,
    safety: [...visit.traces, assignment.id, copy, card.id, card.photoUrl.slice(-36)],
    pay: pay.flatMap(({ traces }) => traces),
    rest: [
      worker.email,
      worker.trade,
      worker.authSubject,
      visit.position,
      stray.slice(-36),
      phone.id,
    ],
  }
}

test("erasure is refused, changing nothing, until each obstacle in its preview is cleared", async () => {
  const worker = await company.addWorker()
  const path = `/admin/workers/${worker.id}`
  const site = await company.addSite([worker])
  const visit = await addVisit(worker, site, { open: true })
  const hours = await addHours(company, worker, site, "2026-03-02", false)
  const claim = await addClaim(company, worker, "approved")
  expect((await admin.get(`${path}/erasure`)).records).toEqual(
    expect.arrayContaining([
      { kind: "visits", count: 1, keptWith: "safety" },
      { kind: "receipts", count: 1, keptWith: "pay" },
      { kind: "positions", count: 1, keptWith: null },
    ]),
  )

  const cures = {
    active: () => askForDeletion(worker),
    on_site: () => checkOut(worker, visit),
    unsettled_hours: () =>
      admin.post(`/admin/pay-periods/${hours.id}/state`, {
        state: "void",
        adminNote: "Wrong person.",
      }),
    unsettled_claims: () => admin.post(`/admin/claims/${claim.id}/state`, { state: "paid" }),
  }
  for (const [code, cure] of Object.entries(cures)) {
    const [first] = (await admin.get(`${path}/erasure`)).obstacles
    const { status, body } = await admin.send("POST", `${path}/erase`)
    expect([first.code, status, body.error.message]).toEqual([
      code,
      409,
      expect.stringContaining(first.message),
    ])
    await cure()
  }
  expect(await admin.post(`${path}/erase`)).toEqual({ id: worker.id, erased: true })
  expect((await server.mailTo(worker.email))[0].text).toContain("Nothing was kept.")
  expect(await inDump([worker.id, worker.email])).toEqual([])
})

test.each([
  ["safety", "pay"],
  ["pay", "safety"],
] as const)(
  "%s records can be kept to an end date, while %s records and the rest go",
  async (kept, other) => {
    const surname = `Keeps${kept}`
    const leaver = await addLeaver(surname)
    const { worker, path } = leaver
    await addLeaver("Colleague")
    await server.mailTo("")
    const before = await readEverything(server.database.system)
    const everything = [surname, ...leaver[kept], ...leaver[other], ...leaver.rest]
    expect(await inDump(everything)).toEqual(everything)

    const keep = { records: [kept], reason: "Our insurer requires it.", until: "2090-06-30" }
    await admin.post(`${path}/erase`, { keep }, { "idempotency-key": randomUUID() })
    expect(await inDump(everything)).toEqual([surname, ...leaver[kept]])
    const changed = rowsOnlyIn(before, await readEverything(server.database.system))
    expect(
      changed.filter((row) => !row.includes(worker.id) && !/^(idempotency|sweep)/.test(row)),
    ).toEqual([])
    expect((await server.mailTo(worker.email))[0].text).toMatch(
      new RegExp(`30 Jun 2090.*${kept} records.*insurer`, "is"),
    )
    expect((await worker.api.send("GET", "/me")).status).toBe(401)
    expect((await admin.send("POST", `${path}/reactivate`)).status).toBe(409)
    expect((await admin.get(`/admin/workers?search=${surname}`)).items).toEqual([])
    expect((await admin.get("/admin/workers?erased=true")).items).toMatchObject([{ kept: keep }])
    const left = await admin.get(`${path}/export`)
    expect(left.rollCallTicks).toHaveLength(kept === "safety" ? 1 : 0)
    for (const { url } of left.files) await admin.get(url)
    expect((await company.inviteWorker({ email: worker.email })).id).not.toBe(worker.id)

    await atTime("2090-06-30T22:59:00Z", () => runSweep(server, keptRecordsSweep))
    expect(await inDump(leaver[kept])).toEqual(leaver[kept])
    await atTime("2090-06-30T23:01:00Z", () => runSweep(server, keptRecordsSweep))
    expect(await inDump([worker.id, surname, ...leaver[kept]])).toEqual([])
  },
)

test("a faulty request to keep records erases nothing", async () => {
  const path = `/admin/workers/${(await company.inviteWorker()).id}`
  await admin.post(`${path}/deactivate`)
  const keep = { records: ["pay"], reason: "Tax.", until: "2090-01-01" }
  const faults = [{ until: "2020-01-01" }, { reason: " " }, { records: [] }, { records: ["hours"] }]
  for (const body of [
    keep,
    { kept: keep },
    ...faults.map((fault) => ({ keep: { ...keep, ...fault } })),
  ]) {
    expect((await admin.send("POST", `${path}/erase`, body)).status).toBe(422)
  }
  expect((await admin.get(path)).erasedAt).toBeNull()
})

test("erasing again can move the end date, but not keep records that have gone", async () => {
  const path = `/admin/workers/${(await company.inviteWorker()).id}`
  await admin.post(`${path}/deactivate`)
  const keep = { records: ["safety"], reason: "Insurance.", until: "2090-01-01" }
  await admin.post(`${path}/erase`, { keep: { ...keep, until: "2080-01-01" } })
  await admin.post(`${path}/erase`, { keep })

  for (const records of [["pay"], ["safety", "pay"]]) {
    const { status } = await admin.send("POST", `${path}/erase`, { keep: { ...keep, records } })
    expect(status).toBe(409)
  }
  expect((await admin.get(path)).kept).toEqual(keep)
})

test("owners are mailed once about a request, and the worker once about its cancellation", async () => {
  const firm = await server.addCompany()
  await firm.admin.post("/admin/staff", {
    fullName: "Olive Owner",
    email: "olive@example.com",
    role: "owner",
  })
  await firm.admin.post("/admin/staff", {
    fullName: "Pat Payroll",
    email: "pat@example.com",
    role: "payroll",
  })
  const worker = await firm.addWorker()
  const about = async (address: string) =>
    (await server.mailTo(address)).filter(({ subject }: any) => /delet/.test(subject))

  const clientId = randomUUID()
  await Promise.all([clientId, clientId, randomUUID()].map((id) => askForDeletion(worker, id)))
  expect(await about("olive@example.com")).toHaveLength(1)
  expect(await about("pat@example.com")).toEqual([])

  await Promise.all(
    [1, 2].map(() => firm.admin.post(`/admin/workers/${worker.id}/cancel-deletion`)),
  )
  expect(await about(worker.email)).toMatchObject([
    { subject: "Your deletion request was cancelled" },
  ])
  expect((await worker.api.get("/me")).deletionCancelledAt).toEqual(expect.any(String))
  expect((await askForDeletion(worker)).deletionCancelledAt).toBeNull()
})
