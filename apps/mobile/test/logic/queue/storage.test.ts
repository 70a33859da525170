import { expect, test } from "vitest"
import { errorReply } from "./support/backend"
import { factsOf, heldFor, offline, online, testPhone } from "./support/test-phone"

test.each(["write", "set"])(
  "a full disk (at %s) is an error, and leaves nothing",
  async (failing) => {
    const phone = await testPhone()
    phone.diskFails = (operation) => operation === failing && phone.disk.files.size > 0
    await expect(phone.add("submitClaim")).rejects.toThrow(
      "Not saved: this phone's storage is full.",
    )
    await phone.queue.sync()
    expect([...phone.actions(), ...phone.requests, ...phone.disk.names()]).toEqual([])
  },
)

test.each<[string, (text: string) => string | undefined]>([
  ["is cut short", (text) => text.slice(0, 40)],
  ["is from a later release", (text) => text.replace('"format":1', '"format":2')],
  ["is of an unknown kind", (text) => text.replace("submitClaim", "bookLeave")],
  ["throws when read", () => undefined],
])(
  "an entry that %s is reported and kept with its files, and the rest are sent",
  async (_, damage) => {
    const phone = await testPhone()
    phone.network = offline
    await phone.add("submitClaim")
    const [[key, text]] = phone.disk.rows
    const damaged = damage(text)
    phone.disk.rows.set(key, damaged ?? text)
    const before = structuredClone([phone.disk.rows, phone.disk.files])
    phone.diskFails = (operation, name) => !damaged && operation === "get" && name === key
    await phone.relaunch()
    const visit = await phone.add("checkIn")

    phone.network = online
    await phone.relaunch()
    await phone.queue.sync()
    expect(phone.queue.state.getState()).toMatchObject({ unreadableCount: 1, actions: [] })
    expect([phone.disk.rows, phone.disk.files]).toEqual(before)
    expect(await heldFor(phone.worker)).toEqual(factsOf(visit))
  },
)

test("progress that never reached the disk costs only a repeat", async () => {
  const phone = await testPhone()
  phone.network = offline
  const visit = await phone.add("checkIn")
  phone.diskFails = (operation) => operation === "set"
  phone.network = (route) => (route === "/declarations" ? "lost reply" : undefined)
  await phone.queue.sync()

  phone.network = online
  await phone.relaunch()
  expect(phone.actions()).toMatchObject([{ stepsDone: 0 }])
  await phone.queue.sync()
  expect(await heldFor(phone.worker)).toEqual(factsOf(visit))
  expect(phone.disk.names()).toEqual([])
})

test("a refused check-in is shown even when the disk is full", async () => {
  const phone = await testPhone()
  phone.network = offline
  await phone.add("checkIn")
  phone.diskFails = (operation) => operation === "set"
  phone.network = () => errorReply(403)
  await phone.queue.sync()
  expect(phone.actions()).toMatchObject([{ refused: true }])
})

test("a delivered action that couldn't be removed comes back in its place, and changes nothing", async () => {
  const phone = await testPhone()
  phone.network = offline
  const hours = await phone.add("confirmHours")
  const visit = await phone.add("checkIn")
  phone.network = online
  phone.diskFails = (operation, name) =>
    operation === "remove" && name.endsWith(visit.action.clientId)
  await phone.queue.sync()
  expect(phone.actions()).toEqual([])
  phone.network = offline
  const leaving = await phone.add("checkOut", { visit })

  phone.diskFails = () => false
  phone.network = online
  await phone.relaunch()
  expect(phone.actions().map(({ kind }) => kind)).toEqual(["checkIn", "checkOut"])
  await phone.queue.sync()
  expect(await heldFor(phone.worker)).toEqual(factsOf(hours, visit, leaving))
  expect(phone.disk.names()).toEqual([])
})
