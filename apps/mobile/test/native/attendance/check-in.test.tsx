import { WORDING } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  button,
  checkInAt,
  eventually,
  fillDeclaration,
  intercept,
  listOn,
  mendWire,
  ON_SITE,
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
  holdFixes,
  leaveAndReturn,
  MINUTE,
  namesOnRollCall,
  SECOND,
  seeNoReminder,
  settle,
  visitsOf,
} from "../support/attendance"

test("check 2: a valid check-in shows On site, and is one record with its location", async () => {
  const seeded = await atTheGate()
  const { worker, site } = seeded
  expect(phone.prompts).toEqual(["location", "backgroundLocation"])
  expect(phone.locationReads).toBe(0)

  await scan(site.qrToken)
  await fillDeclaration()
  expect(phone.locationReads).toBe(1)
  await press("Submit")
  await seeStatus(/^On site at Example Wharf since \d\d:\d\d.*On the fire roll call/)
  await see("All synced")

  const visits = await visitsOf(worker)
  expect(visits).toMatchObject([
    {
      siteId: site.id,
      state: "on_site",
      checkInLat: ON_SITE.lat,
      checkInLng: ON_SITE.lng,
      checkInAccuracyM: 8,
      reviewFlags: [],
    },
  ])
  const declarations = await listOn(worker, "/declarations")
  expect(declarations).toMatchObject([
    {
      attendanceId: visits[0].id,
      ppe: true,
      ramsAck: true,
      fitForWork: true,
      masterAgreementAccepted: true,
    },
  ])
  const signature = await worker.api.send("GET", declarations[0].signatureUrl)
  expect(signature.headers.get("content-type")).toBe("image/png")
  expect(await namesOnRollCall(seeded)).toEqual([worker.fullName])
  expect(phone.locationReads).toBe(1)
  await fenceIsUp()
  await seeNoReminder()
})

test("field case: Submit tapped twice while waiting for a fix is one check-in", async () => {
  const { worker, site } = await atTheGate()
  const releaseFix = holdFixes()
  await scan(site.qrToken)
  await fillDeclaration()
  const submit = button("Submit")
  await fireEvent.press(submit)
  await fireEvent.press(submit)
  releaseFix()

  await seeStatus(/On the fire roll call/)
  await see("All synced")
  expect(await visitsOf(worker)).toHaveLength(1)
  expect(await listOn(worker, "/declarations")).toHaveLength(1)
  expect(phone.locationReads).toBe(1)
})

test("pocketing the phone while Submit waits for a fix saves the check-in at once", async () => {
  const { worker, site } = await atTheGate()
  const releaseFix = holdFixes()
  await scan(site.qrToken)
  await fillDeclaration()
  await fireEvent.press(button("Submit"))
  await phone.background()
  // Had Submit gone on waiting, it would have taken this fix.
  releaseFix()

  await seeStatus(/On the fire roll call/)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", checkInLat: null }])
})

test("going back from a finished declaration asks first", async () => {
  const { site } = await atTheGate()
  await scan(site.qrToken)
  await fillDeclaration()
  await press("Back")
  await press("Keep editing")
  await press("Submit")
  await seeStatus(/On the fire roll call/)
})

test("a fix over 60 s old at Submit is replaced", async () => {
  const { worker, site } = await atTheGate()
  phone.position = outsideBy(10, 30)
  await scan(site.qrToken)
  await fillDeclaration()
  phone.position = ON_SITE
  await phone.passTime(61 * SECOND)
  await press("Submit")

  await seeStatus(/On the fire roll call/)
  expect(await visitsOf(worker)).toMatchObject([{ checkInLat: ON_SITE.lat, checkInAccuracyM: 8 }])
  expect(phone.locationReads).toBe(2)
})

test("Submit waits 2 s for a fix, stores none, and asks for no other afterwards", async () => {
  const { worker, site } = await atTheGate()
  phone.position = "hangs"
  await scan(site.qrToken)
  await fillDeclaration()
  await press("Submit")
  await phone.passTime(2 * SECOND)
  await settle()
  expect(phone.sent).toContainEqual(
    expect.objectContaining({ method: "POST", path: "/attendance" }),
  )
  await seeStatus(/On the fire roll call/)
  await see("All synced")
  expect(await visitsOf(worker)).toMatchObject([{ checkInLat: null, reviewFlags: ["no_fix"] }])

  await phone.passTime(2 * MINUTE)
  await settle()
  expect(phone.locationReads).toBe(1)
})

test("the scanner explains a denied camera, has a torch, and takes each code once", async () => {
  const { company, worker, site } = await atTheGate()
  phone.answers.camera = "deny"
  await press("Scan to check in")
  await see("Camera access is needed")
  await press("Open settings")
  expect(phone.settingsOpened).toBe(1)
  phone.permissions.camera = "granted"
  await leaveAndReturn()

  await press("Turn torch on")
  expect(phone.torchOn).toBe(true)

  const strangers = [
    "x".repeat(4096),
    "WIFI:T:WPA;S:Site office;P:example;;",
    (await company.addSite([])).qrToken,
  ]
  for (const [index, text] of strangers.entries()) {
    await phone.showQr(text)
    await eventually(() => expect(phone.haptics).toHaveLength(index + 1))
    await see(WORDING.wrongSite)
  }

  const newSite = await company.addSite([worker], { name: "Added This Morning" })
  await phone.showQr(newSite.qrToken)
  await see("Added This Morning")
  expect(phone.haptics).toEqual(["error", "error", "error", "success"])
  expect(screen.getAllByText("Safety declaration", { includeHiddenElements: true })).toHaveLength(1)
  expect(phone.torchOn).toBe(false)
  expect(phone.locationReads).toBe(1)
  expect(await visitsOf(worker)).toEqual([])
  expect(JSON.stringify(phone.sent)).not.toContain(site.qrToken)
})

test("a full disk is an error, never saved, and the form can be sent once there is room", async () => {
  const { worker, site } = await atTheGate()
  await scan(site.qrToken)
  await fillDeclaration()
  phone.diskFull = true
  await press("Submit")
  await see(/^Not saved: this phone's storage is full/)
  expect(screen.queryByText(/^On site/, { includeHiddenElements: true })).toBeNull()
  expect(phone.fence).toBeNull()
  expect(await visitsOf(worker)).toEqual([])

  phone.diskFull = false
  await press("Submit")
  await seeStatus(/On the fire roll call/)
  await see("All synced")
  expect(await visitsOf(worker)).toMatchObject([{ reviewFlags: [] }])
})

test("a refused signature leaves the worker on site, and Home asks them to check in again", async () => {
  const seeded = await atTheGate()
  const { worker, site } = seeded
  intercept("POST /declarations", refuse(422, "The signature doesn't match."))
  await checkInAt(site)
  await see(/Your check-in did arrive\. Scan the code and check in again\./)
  await seeStatus(/On the fire roll call/)
  await fenceIsUp()
  expect(await visitsOf(worker)).toMatchObject([
    { state: "on_site", reviewFlags: ["signature_pending"] },
  ])

  mendWire()
  await scan(site.qrToken)
  await press("Check in again")
  await fillDeclaration()
  await press("Submit")
  await eventually(async () => expect(await listOn(worker, "/declarations")).toHaveLength(1))
  expect(await visitsOf(worker)).toMatchObject([
    { state: "on_site", reviewFlags: [] },
    { state: "off_site" },
  ])
  expect(await namesOnRollCall(seeded)).toEqual([worker.fullName])
})

test("a refused check-in says so on Home, even after a restart, and drops the fence", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await fenceIsUp()
  intercept("POST /attendance", refuse(404, WORDING.wrongSite))
  await phone.setAirplaneMode(false)
  await seeStatus(/^Not on site/)
  await fenceIsDown()

  await restart()
  await see(/You are not on the fire roll call\. Tell the site manager now\./)
  expect(await visitsOf(worker)).toEqual([])
})
