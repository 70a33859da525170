import { expect, test } from "@jest/globals"
import {
  checkInAt,
  checkOut,
  dropRequest,
  intercept,
  listOn,
  phone,
  restart,
  see,
  seeStatus,
} from "../support/app"
import {
  atTheGate,
  fenceIsDown,
  fenceIsUp,
  HOUR,
  namesOnRollCall,
  setClock,
  visitsOf,
} from "../support/attendance"

test("field case: a clock 2 h slow, and set back again mid-shift, keeps order and is flagged", async () => {
  const seeded = await atTheGate()
  const { worker, site } = seeded
  phone.clockOffsetMs = -2 * HOUR
  await checkInAt(site)
  await see("All synced")
  phone.clockOffsetMs = -3 * HOUR
  await checkOut()
  await seeStatus(/after under a minute/)
  const [first] = await visitsOf(worker)
  expect(first.reviewFlags).toContain("clock_skew")
  expect(Date.parse(first.checkOutAt)).toBeGreaterThanOrEqual(Date.parse(first.checkInAt))

  // Put right before it is sent, so that the server takes it for the older of the two.
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await see("All synced")
  expect(await namesOnRollCall(seeded)).toEqual([worker.fullName])
  const { records } = await require("@/services/session/session").currentAccount()
  await records.client.refetchQueries({ queryKey: ["attendance"] })
  await restart()
  await seeStatus(/^On site.*On the fire roll call/)
  await fenceIsUp()
})

test("field case: in at 18:30 and out at 07:10 is one record, and Home says since yesterday", async () => {
  const seeded = await atTheGate()
  await phone.setAirplaneMode(true)
  setClock(2, 18, 30)
  await checkInAt(seeded.site)
  setClock(1, 2, 0)
  await restart()
  await seeStatus(/^On site at Example Wharf since yesterday 18:3\d/)

  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await see("All synced")
  expect(await namesOnRollCall(seeded)).toEqual([seeded.worker.fullName])

  await phone.setAirplaneMode(true)
  setClock(1, 7, 10)
  await checkOut()
  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await see("All synced")
  const visits = await visitsOf(seeded.worker)
  expect(visits).toMatchObject([{ state: "off_site", reviewFlags: [] }])
  const hours = [visits[0].checkInAt, visits[0].checkOutAt].map((at) => new Date(at).getHours())
  expect(hours).toEqual([18, 7])
})

test("field case: Monday left open, the same gate on Tuesday asks for a new declaration", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  phone.clockOffsetMs = -24 * HOUR
  await checkInAt(site)
  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await see("All synced")

  intercept("GET /attendance", dropRequest)
  await checkInAt(site)
  await see("All synced")
  await seeStatus(/^On site at Example Wharf since \d\d:\d\d/)
  expect(await visitsOf(worker)).toMatchObject([
    { state: "on_site", reviewFlags: [] },
    { state: "off_site", reviewFlags: ["missed_check_out"] },
  ])
  expect(await listOn(worker, "/declarations")).toHaveLength(2)

  // No refetch has got through, and Monday's record must not come back.
  await checkOut()
  await see("All synced")
  await seeStatus(/^Not on site/)
  await fenceIsDown()
})

test("field case: a night shift across a clock change shows its true length", async () => {
  const { site } = await atTheGate()
  await phone.setAirplaneMode(true)
  phone.clockOffsetMs += Date.parse("2025-10-25T22:00:00+01:00") - Date.now()
  await restart()
  await checkInAt(site)
  phone.clockOffsetMs += Date.parse("2025-10-26T06:01:00+00:00") - Date.now()
  await checkOut()
  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await seeStatus(/06:01, after 9 h [01] min/)
})
