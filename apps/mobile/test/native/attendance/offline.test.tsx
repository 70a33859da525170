import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import {
  checkInAt,
  checkOut,
  dropReply,
  dropRequest,
  eventually,
  fillDeclaration,
  holdReplies,
  intercept,
  listOn,
  mendWire,
  outsideBy,
  phone,
  press,
  refuse,
  restart,
  scan,
  see,
  seeStatus,
} from "../support/app"
import {
  atTheGate,
  fenceIsDown,
  fenceIsUp,
  MINUTE,
  namesOnRollCall,
  onSite,
  settle,
  visitsOf,
} from "../support/attendance"

const posts = () => phone.sent.filter(({ method }) => method === "POST").map(({ path }) => path)

test("check 7: a check-in from a cold start with no signal is queued, then arrives once", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await restart()
  await checkInAt(site)
  await seeStatus(/Saved on this phone, not on the fire roll call yet/)
  await see("1 queued action")
  await fenceIsUp()
  expect(await visitsOf(worker)).toEqual([])

  await phone.setAirplaneMode(false)
  await see("All synced")
  await seeStatus(/On the fire roll call/)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", reviewFlags: [] }])
  expect(await listOn(worker, "/declarations")).toHaveLength(1)
})

test("with no signal Home says that check-in works, and a second scan follows the first being sent", async () => {
  const { site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await restart()
  await see(/^No connection, last updated/)
  await see("You can still check in.")
  await checkInAt(site)
  await scan(site.qrToken)
  await see("Already on site")
  await see(/not on the fire roll call yet/)
  await phone.setAirplaneMode(false)
  await see("On the fire roll call")
  await press("Done")
})

test("Already on site gives way to Home's warning when the waiting check-in is refused", async () => {
  const seeded = await onSite()
  const { company, site } = seeded
  await checkOut()
  await see("All synced")
  await phone.setAirplaneMode(true)
  await company.admin.post(`/admin/sites/${site.id}/rotate-qr`)
  await checkInAt(site)
  await scan(site.qrToken)
  await see("Already on site")

  await phone.setAirplaneMode(false)
  await see(/You are not on the fire roll call/)
  expect(screen.queryByText("On the fire roll call")).toBeNull()
  expect(await namesOnRollCall(seeded)).toEqual([])
})

test("Already on site gives way to Home when an admin has checked the worker out", async () => {
  const { company, worker, site } = await onSite()
  await phone.setAirplaneMode(true)
  const [{ id }] = await visitsOf(worker)
  const checkOutAt = new Date().toISOString()
  await company.admin.post(`/admin/attendance/${id}/check-out`, { checkOutAt })
  await scan(site.qrToken)
  await see("Already on site")

  await phone.setAirplaneMode(false)
  await seeStatus(/Your employer checked you out/)
  expect(screen.queryByText("On the fire roll call")).toBeNull()
})

test("Home doesn't offer a check-in with no signal once the worker's only site is withdrawn", async () => {
  const { company, site } = await onSite()
  await company.admin.send("PATCH", `/admin/sites/${site.id}`, { active: false })
  await restart()
  const { records } = await require("@/services/session/session").currentAccount()
  await eventually(() => expect(records.read("sites")).toMatchObject([{ active: false }]))
  await checkOut()
  await see("All synced")
  await phone.setAirplaneMode(true)
  await restart()
  await see(/^No connection, last updated/)
  expect(screen.queryByText("You can still check in.")).toBeNull()
})

test("Home's refresh waits until the check-in and its signature have gone", async () => {
  const { site } = await atTheGate()
  await scan(site.qrToken)
  await fillDeclaration()
  await phone.passTime(MINUTE / 2)
  phone.sent = []
  await press("Submit")
  const paths = () => phone.sent.map(({ path }) => path).filter((path) => path !== "/sites")
  await eventually(() =>
    expect(paths()).toEqual(expect.arrayContaining(["/assignments", "/declarations"])),
  )
  expect(paths().slice(0, 3)).toEqual(["/attendance", "/uploads", "/declarations"])
})

test("a background wake sends the queue with no screen, from a locked phone", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await phone.lock()
  await phone.kill()
  phone.airplaneMode = false

  expect(await phone.wakeInBackground()).toBe(1)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", reviewFlags: [] }])
  expect(phone.locationReads).toBe(1)
})

test("field case: two actions queued, the app killed and reopened online, are sent in order", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await checkOut()
  await see("2 queued actions")
  await phone.kill()
  phone.airplaneMode = false
  phone.sent = []

  await phone.launch()
  await see("All synced")
  await seeStatus(/^Not on site/)
  const visits = await visitsOf(worker)
  expect(visits).toMatchObject([{ state: "off_site", checkOutMethod: "manual", reviewFlags: [] }])
  expect(posts().slice(0, 2)).toEqual([
    "/attendance",
    `/attendance/${visits[0].clientId}/check-out`,
  ])
})

test("field case: a check-in outlasts dead Wi-Fi, a 500, a 429, a 408 and a lost reply, on the timer alone", async () => {
  const { worker, site } = await atTheGate()
  const tries = () => posts().filter((path) => path === "/attendance").length
  intercept("POST /attendance", dropRequest)
  await checkInAt(site)
  const madeBy = Date.now()

  for (const fault of [refuse(500), refuse(429), refuse(408), dropReply]) {
    const before = tries()
    intercept("POST /attendance", fault)
    await phone.passTime(10 * MINUTE)
    await eventually(() => expect(tries()).toBeGreaterThan(before))
    await see("1 queued action")
    await settle()
  }
  await eventually(async () => expect(await visitsOf(worker)).toHaveLength(1))
  const { queue } = await require("@/services/session/session").currentAccount()
  await eventually(() => expect(queue.state.getState().lanes.attendance.is).toBe("waiting"))
  mendWire()
  await phone.passTime(10 * MINUTE)
  await see("All synced")
  expect(await listOn(worker, "/declarations")).toHaveLength(1)
  const visits = await visitsOf(worker)
  expect(visits).toHaveLength(1)
  expect(Date.parse(visits[0].checkInAt)).toBeLessThanOrEqual(madeBy)
})

test("a refetch that set off before a check-out doesn't undo it", async () => {
  await onSite()
  const { records } = await require("@/services/session/session").currentAccount()
  const refreshed = () => eventually(() => expect(records.client.isFetching()).toBe(0))
  await refreshed()
  const stale = holdReplies("GET /attendance")
  await phone.passTime(MINUTE)
  await eventually(() => expect(stale.count).toBeGreaterThan(0))
  intercept("GET /attendance", dropRequest)
  // With Home covered, no new refetch follows the check-out to push the old one aside.
  await press("Scan")
  phone.position = outsideBy(200)
  await phone.leaveGeofence()
  stale.release()
  await refreshed()
  await press("Close")
  await seeStatus(/^Not on site/)

  await restart()
  await seeStatus(/^Not on site.*Signed out automatically/)
  await fenceIsDown()
})
