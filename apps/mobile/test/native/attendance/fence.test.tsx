import { expect, test } from "@jest/globals"
import {
  boundaryAround,
  checkInAt,
  checkOut,
  fillDeclaration,
  ON_SITE,
  outsideBy,
  phone,
  press,
  restart,
  scan,
  see,
  seeStatus,
  SITE_CENTRE,
} from "../support/app"
import {
  atTheGate,
  fenceIsDown,
  fenceIsUp,
  holdFixes,
  HOUR,
  leaveAndReturn,
  MINUTE,
  onSite,
  seeNoReminder,
  seeReminder,
  settle,
  visitsOf,
} from "../support/attendance"

test("check 6: with background location refused, check-in succeeds and Home shows the reminder", async () => {
  phone.answers.backgroundLocation = "deny"
  const { worker, site } = await atTheGate()
  await seeNoReminder()
  await checkInAt(site)
  await see("All synced")
  await seeReminder()
  expect(phone.fence).toBeNull()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", checkInLat: ON_SITE.lat }])

  await checkOut()
  await seeNoReminder()
  await see("All synced")
  expect(await visitsOf(worker)).toMatchObject([
    { checkOutMethod: "manual", checkOutLat: ON_SITE.lat },
  ])
})

test("check 6: the reminder is absent when allowed, and comes and goes with the phone's settings", async () => {
  await onSite()
  await fenceIsUp()
  await seeNoReminder()

  const settings: [string, (isRight: boolean) => void][] = [
    [
      "Location isn't allowed all the time.",
      (isRight) => (phone.permissions.backgroundLocation = isRight ? "granted" : "blocked"),
    ],
    [
      "Location isn't allowed for this app.",
      (isRight) => (phone.permissions.location = isRight ? "granted" : "blocked"),
    ],
    ["Only approximate location is allowed.", (isRight) => (phone.preciseLocation = isRight)],
    ["Location is switched off on this phone.", (isRight) => (phone.locationServicesOn = isRight)],
  ]
  for (const [cause, set] of settings) {
    set(false)
    await leaveAndReturn()
    await seeReminder()
    await see(`Auto sign-out is off. ${cause}`)
    await fenceIsDown()

    set(true)
    await leaveAndReturn()
    await seeNoReminder()
    await fenceIsUp()
  }
  expect(phone.locationReads).toBe(1)
})

test("with location refused altogether, check-in succeeds, flagged, and nothing is read", async () => {
  phone.answers.location = "deny"
  const { worker, site } = await atTheGate()
  await checkInAt(site)
  await see("All synced")
  await seeReminder()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", reviewFlags: ["no_fix"] }])
  expect(phone.locationReads).toBe(0)
})

test("between check-in and check-out, only an exit from the system reads location", async () => {
  const { site } = await onSite()
  await fenceIsUp()
  expect(phone.fence?.latitude).toBeCloseTo(SITE_CENTRE.lat, 6)
  expect(phone.fence?.longitude).toBeCloseTo(SITE_CENTRE.lng, 6)
  // The corners are 111.2 m north or south of the centre, and 65.7 m east or west.
  expect(phone.fence?.radius).toBeCloseTo(Math.hypot(111.2, 65.7) + 50, 0)

  await leaveAndReturn()
  await phone.setAirplaneMode(true)
  await phone.setAirplaneMode(false)
  await phone.passTime(3 * HOUR)
  await scan(site.qrToken)
  await see("Already on site")
  await press("Done")
  await phone.reboot()
  await phone.wakeInBackground()
  expect(phone.fence?.spent).toBe(false)
  await phone.reboot()
  await phone.launch()
  await seeStatus(/^On site/)
  await fenceIsUp()
  phone.fence = null
  await leaveAndReturn()
  await fenceIsUp()
  expect(phone.locationReads).toBe(1)

  await phone.leaveGeofence()
  expect(phone.locationReads).toBe(2)
  await checkOut()
  await fenceIsDown()
  await leaveAndReturn()
  await phone.wakeInBackground()
  expect(phone.fence).toBeNull()
  expect(phone.locationReads).toBe(3)
})

test("an admin's check-out reaches Home and removes the fence", async () => {
  const { company, worker } = await onSite()
  const [visit] = await visitsOf(worker)
  await company.admin.post(`/admin/attendance/${visit.id}/check-out`, {
    checkOutAt: new Date().toISOString(),
  })
  await phone.passTime(MINUTE)
  await seeStatus(/Your employer checked you out of Example Wharf/)
  await fenceIsDown()
  expect(phone.locationReads).toBe(1)
})

test("a second site ends the first visit once the worker agrees, and the fence moves", async () => {
  const { company, worker } = await onSite()
  const centre = { lat: 53.9, lng: -1.55 }
  const second = await company.addSite([worker], {
    name: "Example Yard",
    boundary: boundaryAround(centre),
  })
  phone.position = { ...centre, accuracyM: 8 }
  await scan(second.qrToken)
  await see(/^Leaving /)
  await press("Check out")
  await fillDeclaration()
  await fenceIsDown()
  await press("Submit")
  await seeStatus(/^On site at Example Yard.*On the fire roll call/)
  await fenceIsUp()
  expect(phone.fence?.latitude).toBeCloseTo(centre.lat, 6)
  expect(await visitsOf(worker)).toMatchObject([
    { siteId: second.id, state: "on_site" },
    { checkOutMethod: "manual", checkOutLat: null },
  ])
})

test("an exit still waiting for its fix can't end a visit that began after it", async () => {
  const { worker, site } = await onSite()
  const { attendance, autoSignOut, queue } =
    await require("@/services/session/session").currentAccount()
  const releaseExitFix = holdFixes()
  const exit = autoSignOut.handleExit()
  await settle()
  phone.fixDelay = null
  await scan(site.qrToken)
  await press("Check in again")
  await fillDeclaration()
  const before = attendance.openVisit().clientId
  await press("Submit")
  await seeStatus(/^On site/)
  expect(attendance.openVisit().clientId).not.toBe(before)

  phone.position = outsideBy(200)
  releaseExitFix()
  await exit
  await queue.sync()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }, { checkOutMethod: "manual" }])
  await fenceIsUp()
})

test("a phone left at home doesn't sign out a worker whom someone else signed in", async () => {
  const { company, worker, site } = await atTheGate()
  phone.position = outsideBy(5000)
  const arrival = { clientId: worker.id, at: new Date().toISOString(), workerId: worker.id }
  await company.admin.post(`/admin/sites/${site.id}/arrivals`, arrival)
  await restart()
  await seeReminder()
  expect(await phone.leaveGeofence()).toBe(false)
  expect(phone.locationReads).toBe(0)

  phone.position = ON_SITE
  await checkInAt(site)
  await see("All synced")
  await fenceIsUp()
})
