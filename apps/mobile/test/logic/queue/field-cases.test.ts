import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { errorReply } from "./support/backend"
import { startRealBackend } from "./support/real-backend"
import { factsOf, heldFor, offline, online, testPhone } from "./support/test-phone"

const server = await startRealBackend()
afterAll(() => server.stop())

const attendanceOf = async ({ worker }: any) => (await worker.api.get("/attendance")).items

async function offlinePhone() {
  const phone = await testPhone(server)
  phone.network = offline
  return phone
}

test("field case: a claim refused with 422 is handed back, and the card behind it is sent", async () => {
  const phone = await offlinePhone()
  const claim = await phone.sample("submitClaim")
  Object.assign(claim.action.payload, { date: "2199-01-01" })
  await phone.queue.add(claim.action)
  const card = await phone.add("addCertification")
  phone.network = online
  await phone.queue.sync()

  const lastError = "The date can't be in the future."
  expect(phone.actions()).toMatchObject([{ kind: "submitClaim", refused: true, lastError }])
  const [[handedBack, fileName]]: any = phone.onRefused.mock.calls
  expect(handedBack).toMatchObject({ payload: claim.action.payload, lastError })
  for (const file of claim.action.files)
    expect(phone.disk.files.get(fileName(claim.action.clientId, file))).toEqual(file.bytes)
  const records = (await phone.worker.facts()).filter((held) => !held.startsWith("file"))
  expect(records).toEqual([card.facts[0]])
})

test.each([500, 429, 408, 401])(
  "field case: a check-in that gets %i stays queued and arrives once",
  async (status) => {
    const phone = await testPhone(server)
    phone.network = () => errorReply(status)
    const visit = await phone.add("checkIn")
    expect(phone.actions()).toMatchObject([{ refused: false }])
    phone.network = online
    if (status === 401) {
      await phone.queue.close()
      await phone.relaunch()
    }
    await phone.queue.sync()
    expect(await heldFor(phone.worker)).toEqual(factsOf(visit))
  },
)

test("field case: on Wi-Fi with no internet the timer retries, and the time is kept", async () => {
  const phone = await testPhone(server)
  phone.network = () => "hang"
  const madeAt = new Date(phone.clock.now()).toISOString()
  await phone.add("checkIn")
  await phone.clock.pass(16 * SECOND_MS)
  phone.network = online
  await phone.clock.pass(4 * SECOND_MS)
  await phone.settle()
  expect(await attendanceOf(phone)).toMatchObject([{ checkInAt: madeAt, reviewFlags: [] }])
})

test("field case: two actions queued before a kill are both sent, in order", async () => {
  const phone = await offlinePhone()
  const visit = await phone.add("checkIn")
  const leaving = await phone.add("checkOut", { visit })
  await phone.relaunch()
  phone.network = online
  phone.requests.length = 0
  await phone.queue.sync()
  expect(phone.routes().slice(0, 2)).toEqual(["/attendance", "/attendance/check-out"])
  expect(await heldFor(phone.worker)).toEqual(factsOf(visit, leaving))
})

test("field case: every reply is lost once, and there is one record and one file", async () => {
  const phone = await testPhone(server)
  phone.network = () => (phone.requests.length % 2 ? "lost reply" : undefined)
  const visit = await phone.add("checkIn")
  for (let tries = 0; tries < 3; tries++) await phone.queue.sync()
  expect(phone.requests).toHaveLength(6)
  expect(await heldFor(phone.worker)).toEqual(factsOf(visit))
  expect(phone.disk.names()).toEqual([])
})

test("field case: killed after the first of two receipts, one claim has both", async () => {
  const phone = await testPhone(server)
  phone.network = () => (phone.requests.length === 2 ? "hang" : undefined)
  const claim = await phone.add("submitClaim")
  await phone.relaunch()
  await phone.queue.sync()
  expect(phone.routes()).toEqual(["/uploads", "/uploads", "/uploads", "/claims"])
  expect(await heldFor(phone.worker)).toEqual(factsOf(claim))
})

test("field case: a receipt is the queue's own copy, named from the app's folder", async () => {
  const phone = await offlinePhone()
  const claim = await phone.add("submitClaim", { receipts: 1 })
  const { clientId, files } = claim.action
  expect([...phone.disk.files.keys()]).toEqual([
    `queue/${phone.worker.id}/${clientId}/${files[0].id}.png`,
  ])
  expect([...phone.disk.rows.values()].join()).not.toMatch(/:\/\//)
  phone.network = online
  await phone.relaunch()
  await phone.queue.sync()
  expect(await heldFor(phone.worker)).toEqual(factsOf(claim))
})

test("field case: Submit tapped twice is one attendance and one declaration", async () => {
  const phone = await offlinePhone()
  const visit = await phone.sample("checkIn")
  const again = await phone.sample("checkIn", { instead: visit })
  await Promise.all([phone.queue.add(visit.action), phone.queue.add(again.action)])
  expect(phone.actions()).toHaveLength(1)
  await phone.settle()
  phone.network = online
  await phone.queue.sync()
  expect(await heldFor(phone.worker)).toEqual(factsOf(visit))
})

test.each([
  ["is 2 h slow", -2 * HOUR_MS, MINUTE_MS / 6],
  ["is set back mid-shift", 0, -2 * HOUR_MS],
])(
  "field case: when the clock %s, order is kept and the skew flagged",
  async (_, before, during) => {
    const phone = await offlinePhone()
    phone.clock.jump(before)
    const visit = await phone.add("checkIn")
    phone.clock.jump(during)
    await phone.add("checkOut", { visit })
    await phone.relaunch()
    phone.network = online
    await phone.queue.sync()
    const [record] = await attendanceOf(phone)
    expect(record).toMatchObject({ state: "off_site", reviewFlags: ["clock_skew"] })
    expect(Date.parse(record.checkOutAt)).toBeGreaterThanOrEqual(Date.parse(record.checkInAt))
  },
)

test("field case: A's signature is neither shown to B nor sent as B, and syncs when A returns", async () => {
  const phone = await offlinePhone()
  const [first, second] = [phone.worker, await server.addWorker()]
  async function changeTo(worker: typeof first) {
    await phone.queue.close()
    phone.worker = worker
    phone.network = online
    await phone.relaunch()
  }
  const signing = await phone.add("signDocument")

  await changeTo(second)
  expect(phone.queue.state.getState()).toMatchObject({ actions: [], unreadableCount: 0 })
  await phone.queue.sync()
  expect([await first.facts(), await second.facts()]).toEqual([[], []])

  await changeTo(first)
  await phone.queue.sync()
  expect(await heldFor(first)).toEqual(factsOf(signing))
})
