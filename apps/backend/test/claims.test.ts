import { DAY_MS, londonDate } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { claimDecisions, claimReceipts, claims } from "../src/db/schema/pay"
import { fileIdIn } from "../src/files/urls"
import { hoursAgo, slowClock } from "./support/check-in"
import { claimRequest } from "./support/records"
import { photoJpeg } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const [worker, colleague] = [await company.addWorker(), await company.addWorker()]
const photo = await photoJpeg()

const submit = async (who = worker, details = {}, headers = {}) =>
  who.api.post("/claims", await claimRequest(who, details), headers)
const decide = (claim, state, adminNote?) =>
  company.admin.send("POST", `/admin/claims/${claim.id}/state`, { state, adminNote })

test("check 10: £12.50 with a PDF receipt is submitted, and its timeline reaches paid", async () => {
  const owner = await company.addWorker()
  const claim = await submit(owner, { state: "paid" })
  expect(claim).toMatchObject({
    state: "submitted",
    amountPence: 1250,
    currency: "GBP",
    receipts: [{ type: "application/pdf" }],
  })
  await decide(claim, "paid", "In Friday's run")
  expect((await owner.api.get("/claims")).items).toMatchObject([
    {
      state: "paid",
      adminNote: "In Friday's run",
      history: [{ state: "submitted" }, { state: "approved" }, { state: "paid" }],
    },
  ])
})

test("a claim is decided once, and a rejected one is never paid", async () => {
  const claim = await submit()
  const both = await Promise.all([decide(claim, "rejected"), decide(claim, "rejected")])
  expect(both.map(({ status }) => status).sort()).toEqual([200, 409])
  for (const state of ["draft", "submitted", "approved", "paid"]) {
    expect((await decide(claim, state)).status).toBe(409)
  }
})

test("repeats give one claim, with its receipts in order", async () => {
  const receiptUrls = [await worker.upload("receipt", photo), await worker.upload("receipt", photo)]
  const request = await claimRequest(worker, { receiptUrls })
  const answers = await Promise.all([1, 2, 3].map(() => worker.api.post("/claims", request)))
  expect(answers).toEqual(Array(3).fill({ ...answers[0], receiptUrls }))
  const approved = await decide(answers[0], "approved")
  expect(await worker.api.post("/claims", { ...request, amountPence: 9 })).toEqual(approved.body)
})

test("a claim that waited on a phone with a slow clock is dated when it was really made", async () => {
  const claim = await submit(worker, { submittedAt: hoursAgo(5) }, slowClock(2))
  expect((Date.now() - Date.parse(claim.history[0].at)) / 3_600_000).toBeCloseTo(3, 1)
})

test.each([
  [{ amountPence: 0 }, /£0.01 to £10,000.00/],
  [{ amountPence: 1_000_001 }, /£0.01 to £10,000.00/],
  [{ date: londonDate(Date.now() + 2 * DAY_MS) }, /future/],
  [{ receiptUrls: [] }, /at least one/],
  [{ receiptUrls: Array(6).fill(await worker.upload("receipt", photo)) }, /at most 5/],
  [{ receiptUrls: [await colleague.upload("receipt", photo)] }, /Upload the receipt first/],
  [{ receiptUrls: [await worker.upload("signature", photo)] }, /Upload the receipt first/],
])("bad claim %# is refused with its cause, and stores nothing", async (details, message) => {
  const before = await server.database.system.$count(claims)
  const { status, body } = await worker.api.send(
    "POST",
    "/claims",
    await claimRequest(worker, details),
  )
  expect([status, body.error.message]).toEqual([422, expect.stringMatching(message)])
  expect(await server.database.system.$count(claims)).toBe(before)
})

test("the employer lists by worker and state", async () => {
  const owner = await company.addWorker()
  const [waiting, paid] = [await submit(owner), await submit(owner)]
  await decide(paid, "paid")
  const list = async (state) =>
    (await company.admin.get(`/admin/claims?workerId=${owner.id}&state=${state}`)).items
  expect(await list("submitted")).toMatchObject([{ id: waiting.id }])
  expect(await list("paid")).toMatchObject([{ id: paid.id }])
  expect(await list("approved")).toEqual([])
})

test("the database itself stops a worker approving or altering a claim", async () => {
  const claim = await submit()
  const scope = { role: "worker", companyId: company.id, workerId: worker.id } as const
  const row = { ...scope, claimId: claim.id, position: 7 }
  const addReceipt = (url) => (db) =>
    db.insert(claimReceipts).values({ ...row, fileId: fileIdIn(url) })
  const expectError = (code, work) =>
    expect(server.database.transact(scope, work)).rejects.toMatchObject({ cause: { code } })

  await expectError("42501", (db) =>
    db.insert(claimDecisions).values({ ...row, state: "approved", at: hoursAgo(0) }),
  )
  await expectError("42501", (db) => db.update(claims).set({ amountPence: 9999 }))
  await expectError("23503", addReceipt(await colleague.upload("receipt", photo)))
  await decide(claim, "approved")
  await expectError("42501", addReceipt(claim.receiptUrls[0]))
})
