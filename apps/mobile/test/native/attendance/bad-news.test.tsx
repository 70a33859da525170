import { WORDING } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import {
  checkInAt,
  dropRequest,
  eventually,
  intercept,
  mendWire,
  openTab,
  phone,
  press,
  refuse,
  restart,
  sampleFiles,
  see,
  seeStatus,
} from "../support/app"
import {
  atTheGate,
  HOUR,
  MINUTE,
  namesOnRollCall,
  onSite,
  SECOND,
  visitsOf,
} from "../support/attendance"

const OFF_THE_LIST = /You are not on the fire roll call/

test("a refused check-in shows on whichever screen is open, until it is acknowledged", async () => {
  const { site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await openTab("Documents")
  intercept("POST /attendance", refuse(403, WORDING.wrongSite))
  await phone.setAirplaneMode(false)
  await see(OFF_THE_LIST)
  await openTab("Profile")
  await press("Add certification")
  await see(OFF_THE_LIST)

  mendWire()
  await press("I understand")
  await eventually(() => expect(screen.queryByText(OFF_THE_LIST)).toBeNull())
  await restart()
  await see("All synced")
  await seeStatus(/^Not on site/)
})

test("old knowledge isn't green, and the office's check-out follows the worker until acknowledged", async () => {
  const { company, worker } = await onSite()
  await phone.setAirplaneMode(true)
  const [{ id }] = await visitsOf(worker)
  await company.admin.post(`/admin/attendance/${id}/check-out`, {})
  await phone.passTime(3 * HOUR)
  await seeStatus(/^On site.*Fire roll call last confirmed (yesterday )?\d\d:\d\d/)
  expect(screen.queryByText("On the fire roll call")).toBeNull()

  await openTab("Pay")
  phone.airplaneMode = false
  await phone.passTime(MINUTE)
  await see("You have been checked out of Example Wharf")
  await see(OFF_THE_LIST)
  await restart()
  await press("I understand")
  await eventually(() => expect(screen.queryByText(OFF_THE_LIST)).toBeNull())
  await seeStatus(/Your employer checked you out/)
})

test("a server that has lost the check-in is sent it from the pocket, and if that fails the worker is told", async () => {
  await onSite()
  await phone.kill()
  intercept("GET /attendance", async () => Response.json({ items: [], nextCursor: null }))
  phone.sent = []
  await phone.wakeInBackground()
  const checkIns = () =>
    phone.sent.filter(({ method, path }) => `${method} ${path}` === "POST /attendance")
  expect(checkIns()).toHaveLength(1)

  await restart()
  await see("The server no longer has your check-in at Example Wharf")
  await see(OFF_THE_LIST)
  await seeStatus(/^Not on site/)
  expect(checkIns()).toHaveLength(1)
})

test("a check-in deep in its backoff goes within seconds of the server's return", async () => {
  const seeded = await atTheGate()
  intercept(/./, dropRequest)
  await checkInAt(seeded.site)
  const { queue } = await require("@/services/session/session").currentAccount()
  for (let tries = 0; tries < 4; tries++) await queue.sync()
  await openTab("Documents")
  await phone.passTime(MINUTE)
  expect(queue.state.getState().lanes.attendance.until).toBeGreaterThan(Date.now() + 8 * MINUTE)

  mendWire()
  await phone.passTime(5 * SECOND)
  await eventually(async () => expect(await namesOnRollCall(seeded)).toHaveLength(1))
})

test("the sign-out dialog says that an unsent check-in is not on the roll call", async () => {
  const { site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await openTab("Profile")
  await press(/^Sign out/)
  await see(/^Your check-in hasn't been sent, so you are not on the fire roll call/)
  await phone.setAirplaneMode(false)
  await see(/^Signing out of the app doesn't take you off the fire roll call/)
})

test("a worker deactivated with work unsent is told what is unsent, and who to tell", async () => {
  const { company, worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await company.admin.post(`/admin/workers/${worker.id}/deactivate`)
  await phone.setAirplaneMode(false)
  await see(OFF_THE_LIST)

  await restart()
  await see(OFF_THE_LIST)
  await see(/Check in at Example Wharf, \d\d:\d\d/)
  await see(/can never be sent\. Tell your site manager or Example Builders Ltd/)
})

test("Home mentions hours to confirm and a card about to expire", async () => {
  const { company, worker, site } = await atTheGate()
  expect(screen.queryByText("Hours to confirm")).toBeNull()
  const date = "2026-03-02"
  await company.admin.post("/admin/pay-periods", {
    workerId: worker.id,
    start: date,
    end: date,
    entries: [{ date, hours: 8, siteId: site.id }],
  })
  await worker.api.post("/certifications", {
    clientId: require("node:crypto").randomUUID(),
    type: "CSCS",
    number: "0123",
    expiresOn: new Date(Date.now() + 240 * HOUR).toISOString().slice(0, 10),
    photoUrl: await worker.upload("certification", await sampleFiles().photoJpeg()),
  })
  await restart()
  await see("Your CSCS expires soon")
  await press(/^Hours to confirm/)
  await see(/2 Mar 2026/)
})
