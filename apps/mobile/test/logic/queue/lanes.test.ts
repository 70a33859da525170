import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import { expect, test } from "vitest"
import { errorReply } from "./support/backend"
import { factsOf, heldFor, offline, online, testPhone } from "./support/test-phone"

test("the wait is 5 s, 30 s, 2 min, then 10 min for ever, whatever the clock is set to", async () => {
  const phone = await testPhone()
  phone.network = offline
  await phone.add("checkIn")
  for (const seconds of [5, 30, 120, ...Array(200).fill(600)]) {
    const tries = phone.requests.length
    phone.clock.jump(tries % 2 ? 90 * MINUTE_MS : -90 * MINUTE_MS)
    await phone.clock.pass(seconds * SECOND_MS - 1)
    expect(phone.requests).toHaveLength(tries)
    await phone.clock.pass(1)
    expect(phone.requests).toHaveLength(tries + 1)
  }
  expect(phone.actions()).toMatchObject([{ refused: false, attempts: 204 }])
})

test("a sync cuts the wait short, and the next request starts again at 5 s", async () => {
  const phone = await testPhone()
  phone.network = offline
  await phone.add("checkIn")
  await phone.clock.pass(5 * MINUTE_MS)
  phone.network = (route) => (route === "/uploads" ? "offline" : undefined)
  await phone.queue.sync()
  expect(phone.queue.state.getState().lanes).toMatchObject({
    attendance: { is: "idle" },
    "gate-signature": { is: "waiting", until: phone.clock.now() + 5 * SECOND_MS },
  })
})

test("a receipt in flight gives way to a check-in, at no cost to its claim", async () => {
  const phone = await testPhone()
  phone.network = () => "hang"
  const claim = await phone.add("submitClaim", { receipts: 1 })
  phone.network = online
  const visit = await phone.add("checkIn")
  expect(phone.requests[0].init.signal?.aborted).toBe(true)
  expect(phone.routes()).toEqual([
    "/uploads",
    "/attendance",
    "/uploads",
    "/declarations",
    "/uploads",
    "/claims",
  ])
  expect(await heldFor(phone.worker)).toEqual(factsOf(claim, visit))
})

test("a receipt also gives way to a check-in's retry", async () => {
  const phone = await testPhone()
  phone.network = (route) => (route === "/uploads" ? "hang" : errorReply(503))
  await phone.add("submitClaim")
  await phone.add("checkIn")
  const receipt = phone.requests.at(-1)!
  expect([receipt.route, receipt.init.signal?.aborted]).toEqual(["/uploads", false])
  phone.network = online
  await phone.clock.pass(5 * SECOND_MS)
  await phone.settle()
  expect(receipt.init.signal?.aborted).toBe(true)
  expect(phone.actions()).toEqual([])
})

test.each(["hang", "offline"] as const)(
  "a stuck signature (%s) holds up neither a check-out nor the next check-in",
  async (fault) => {
    const phone = await testPhone()
    phone.network = (route) => (route === "/uploads" ? fault : undefined)
    const visit = await phone.add("checkIn")
    const leaving = await phone.add("checkOut", { visit })
    const next = await phone.add("checkIn")
    expect(await phone.worker.facts()).toEqual([visit, leaving, next].map(({ facts }) => facts[0]))
  },
)

test("a check-in made while an earlier request is backing off goes at once, behind it", async () => {
  const phone = await testPhone()
  const visit = await phone.add("checkIn")
  phone.network = offline
  await phone.add("checkOut", { visit })
  await phone.clock.pass(3 * MINUTE_MS)
  phone.network = online
  await phone.add("checkIn")
  expect(phone.routes().slice(-4, -2)).toEqual(["/attendance/check-out", "/attendance"])
  expect(phone.actions()).toEqual([])
})

test("a check-in made while an earlier request hangs goes when that times out, with no backoff", async () => {
  const phone = await testPhone()
  const visit = await phone.add("checkIn")
  phone.network = () => "hang"
  const leaving = await phone.add("checkOut", { visit })
  phone.network = online
  const next = await phone.add("checkIn")
  await phone.clock.pass(15 * SECOND_MS)
  await phone.settle()
  expect(await heldFor(phone.worker)).toEqual(factsOf(visit, leaving, next))
})

test("closing gives up a request in flight, keeps its action and takes no more", async () => {
  const phone = await testPhone()
  phone.network = () => "hang"
  await phone.add("checkIn")
  await phone.queue.close()
  await expect(phone.add("confirmHours")).rejects.toThrow("Not saved: you have been signed out.")
  await phone.queue.sync()
  expect(phone.clock.fireNext()).toBe(false)
  expect(phone.requests).toHaveLength(1)
  await phone.relaunch()
  expect(phone.actions()).toMatchObject([{ kind: "checkIn", attempts: 0 }])
})
