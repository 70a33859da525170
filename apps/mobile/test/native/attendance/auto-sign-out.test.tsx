import { formatRecent } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { Platform } from "react-native"
import { skipTime } from "../doubles/clock"
import { ON_SITE, eventually, outsideBy, phone, restart, see, seeStatus } from "../support/app"
import {
  fenceIsUp,
  holdFixes,
  HOUR,
  leaveAndReturn,
  MINUTE,
  namesOnRollCall,
  onSite,
  SECOND,
  seeNoReminder,
  seeReminder,
  settle,
  visitsOf,
} from "../support/attendance"

async function exitAt(position: typeof phone.position) {
  phone.position = position
  expect(await phone.leaveGeofence()).toBe(true)
}

test("check 5: leaving closes the record as auto_geofence, with the app killed and the phone locked", async () => {
  const seeded = await onSite()
  await phone.lock()
  await phone.kill()
  await exitAt(outsideBy(200))

  const [visit] = await visitsOf(seeded.worker)
  expect(visit).toMatchObject({ state: "off_site", checkOutMethod: "auto_geofence" })
  expect(visit.checkOutLat).toBeCloseTo(outsideBy(200).lat, 6)
  expect(await namesOnRollCall(seeded)).toEqual([])
  expect(phone.fence).toBeNull()
  expect(phone.locationReads).toBe(2)

  await phone.unlock()
  await phone.launch()
  const when = formatRecent(visit.checkOutAt, Date.now())
  await seeStatus(new RegExp(`^Not on site.*Signed out automatically from Example Wharf, ${when}`))
})

test("check 5: with no signal the sign-out waits on disk, and keeps its own time", async () => {
  const { worker } = await onSite()
  await phone.setAirplaneMode(true)
  await phone.kill()
  await exitAt(outsideBy(1500))
  const leftBy = Date.now()
  expect(phone.fence).toBeNull()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])
  expect([...phone.storage.values()].join()).not.toContain(String(outsideBy(1500).lat))

  await restart()
  await seeStatus(/Signed out automatically from Example Wharf, .*The site hasn't been told yet/)
  await phone.setAirplaneMode(false)
  await see("All synced")
  const [visit] = await visitsOf(worker)
  // Over 1 km away, so the fix was dropped.
  expect(visit).toMatchObject({
    checkOutMethod: "auto_geofence",
    checkOutLat: null,
    checkOutLng: null,
  })
  expect(Date.parse(visit.checkOutAt)).toBeLessThanOrEqual(leftBy)
})

test("field case: an exit 200 m outside is not believed at ±2,500 m, and is at ±15 m", async () => {
  const { worker } = await onSite()
  await phone.passTime(HOUR)
  await exitAt(outsideBy(200, 2500))
  await exitAt({ ...outsideBy(200), accuracyM: null })
  await seeStatus(/^On site/)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])

  await exitAt(outsideBy(200, 15))
  await seeStatus(/Signed out automatically/)
  expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }])
})

test("field case: a ten-minute-old exit fix is not trusted, and a later good one closes the record", async () => {
  const { worker } = await onSite()
  await phone.kill()
  await phone.passTime(HOUR)
  await exitAt({ ...outsideBy(200), ageMs: 10 * MINUTE })
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])

  await phone.kill()
  await exitAt(outsideBy(200))
  expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }])
})

test("a false exit just after check-in signs out nobody who is at the gate, or was on the way to it", async () => {
  const { worker } = await onSite()
  await exitAt({ ...outsideBy(300), ageMs: 55 * SECOND })
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])
  await exitAt(outsideBy(20, 5))
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])

  await phone.passTime(10 * MINUTE)
  await exitAt(outsideBy(20, 5))
  expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }])
})

test("five undecided exits bring the reminder and end the reads, across restarts", async () => {
  const { worker } = await onSite()
  for (const position of [outsideBy(200, 2500), "unavailable", ON_SITE, ON_SITE] as const)
    await exitAt(position)
  await seeNoReminder()
  await phone.kill()
  await exitAt(outsideBy(200, 2500))
  expect(phone.fence).toBeNull()

  await restart()
  await seeReminder()
  await leaveAndReturn()
  await phone.wakeInBackground()
  expect(await phone.leaveGeofence()).toBe(false)
  expect(phone.locationReads).toBe(1 + 5)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])
})

test("false alarms spread over a shift don't switch auto sign-out off", async () => {
  const { worker } = await onSite()
  await phone.kill()
  for (let alarm = 0; alarm < 7; alarm++) {
    await phone.passTime(HOUR)
    await exitAt(ON_SITE)
  }
  await exitAt(outsideBy(200))
  expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }])
})

test.each([10, 40])("a fix that takes %i s still signs the worker out", async (seconds) => {
  const { worker } = await onSite()
  await phone.kill()
  phone.position = outsideBy(200)
  const release = holdFixes()
  const exit = phone.leaveGeofence()
  while (phone.locationReads < 2) await settle()
  skipTime(seconds * SECOND)
  await settle()
  expect(phone.process.backgroundTime.size).toBe(Platform.OS === "ios" ? 1 : 0)
  release()
  await exit
  expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }])
  expect([phone.fence, phone.locationReads]).toEqual([null, 2])
  await eventually(() => expect(phone.process.backgroundTime.size).toBe(0))
})

test("while a fix is awaited the fence goes back within Android's 15 s, so a kill loses nothing", async () => {
  const { worker } = await onSite()
  await phone.kill()
  phone.position = "hangs"
  const exit = phone.leaveGeofence()
  while (phone.locationReads < 2) await settle()
  skipTime(13 * SECOND)
  await settle()
  expect(phone.fence?.spent).toBe(false)
  skipTime(MINUTE)
  await exit
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])
})

test("with a full disk an exit brings the reminder, not an endless run of reads", async () => {
  const { worker } = await onSite()
  phone.diskFull = true
  await exitAt(outsideBy(200))
  await seeReminder()
  expect(await phone.leaveGeofence()).toBe(false)
  expect(phone.locationReads).toBe(1)
  await seeStatus(/^On site/)

  phone.diskFull = false
  await leaveAndReturn()
  await fenceIsUp()
  await exitAt(outsideBy(200))
  await eventually(async () =>
    expect(await visitsOf(worker)).toMatchObject([{ checkOutMethod: "auto_geofence" }]),
  )
})
