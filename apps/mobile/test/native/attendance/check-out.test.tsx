import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  checkInAt,
  checkOut,
  fillDeclaration,
  intercept,
  openTab,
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
  HOUR,
  namesOnRollCall,
  officeRecords,
  onSite,
  setClock,
  settle,
} from "../support/attendance"

/** Checked in two days ago with no signal, so that the server's clock has no say. */
async function checkedInAt(hours: number, minutes: number) {
  const seeded = await atTheGate()
  await phone.setAirplaneMode(true)
  setClock(2, hours, minutes)
  await checkInAt(seeded.site)
  return seeded
}

async function sendToday() {
  phone.clockOffsetMs = 0
  await phone.setAirplaneMode(false)
  await see("All synced")
}

test("the second tap of a double tap answers no dialog", async () => {
  const seeded = await onSite()
  await press("Check out")
  // Nothing is awaited between the taps, so no timer can fire however slow the machine is.
  expect(screen.getByText(/^Leaving /)).toBeOnTheScreen()
  await fireEvent.press(screen.getAllByRole("button", { name: "Check out" }).at(-1)!)
  await settle()
  await press("Stay on site")
  await seeStatus(/^On site/)
  expect(await namesOnRollCall(seeded)).toHaveLength(1)
})

test("Check out the next morning asks when they left, and the record says that it was stated", async () => {
  const { company } = await checkedInAt(7, 5)
  setClock(1, 7, 0)
  await press("Check out")
  await see("When did you leave Example Wharf?")
  await press("I left earlier")
  await press("+ 1 hour")
  await press("− 15 min")
  await see("yesterday 15:45")
  await press("I left at this time")
  await seeStatus(/^Not on site.*15:45/)
  await sendToday()

  const [record] = await officeRecords(company)
  expect(record).toMatchObject({ checkOutSource: "stated", checkOutLat: null })
  expect(new Date(record.endedAt).toTimeString()).toMatch(/^15:45/)
  expect(phone.locationReads).toBe(1)
})

test("a night shift checks out in the same two taps as a day shift, and isn't flagged", async () => {
  const { company } = await checkedInAt(22, 0)
  setClock(1, 6, 0)
  await checkOut()
  await sendToday()
  expect(await officeRecords(company)).toMatchObject([{ checkOutSource: "phone", reviewFlags: [] }])
})

test("a night shift checks out and signs out with no further question", async () => {
  await checkedInAt(22, 0)
  setClock(1, 6, 0)
  await openTab("Profile")
  await press(/^Sign out/)
  await press("Check out and sign out")
  await see(/Check out of Example Wharf/)
})

test("in at 17:30 and Check out at 07:00 asks when they left, and is flagged if they say now", async () => {
  const { company } = await checkedInAt(17, 30)
  setClock(1, 7, 0)
  await press("Check out")
  await see("When did you leave Example Wharf?")
  await press("I'm leaving now")
  await seeStatus(/^Not on site/)
  await sendToday()
  expect(await officeRecords(company)).toMatchObject([{ reviewFlags: ["missed_check_out"] }])
})

test("in at 19:00 and another site's code at 07:00 asks when they left the first", async () => {
  const { company, worker } = await checkedInAt(19, 0)
  const second = await company.addSite([worker], { name: "Second Street" })
  await sendToday()
  setClock(1, 7, 0)
  await scan(second.qrToken)
  await see("When did you leave Example Wharf?")
})

test("in at 17:30 and a scan at 07:00 is a new declaration, and the guessed end is marked", async () => {
  const { company, site } = await checkedInAt(17, 30)
  setClock(1, 7, 0)
  await scan(site.qrToken)
  await see(/^Still checked in since yesterday 17:3\d$/)
  await fillDeclaration()
  await press("Submit")
  await see("2 queued actions")
  await sendToday()
  expect(await officeRecords(company)).toMatchObject([
    { state: "on_site" },
    { checkOutSource: "guessed", reviewFlags: ["missed_check_out"] },
  ])
})

test("a night worker who scans at 02:00 is already on site, and at 07:00 can say when they left", async () => {
  const { company, site } = await checkedInAt(22, 0)
  setClock(1, 2, 0)
  await scan(site.qrToken)
  await see("Already on site")
  await press("Done")

  setClock(1, 7, 0)
  await scan(site.qrToken)
  await press("Say when I left")
  await press("I left at this time")
  await fillDeclaration()
  await press("Submit")
  await see("3 queued actions")
  await sendToday()
  expect(await officeRecords(company)).toMatchObject([
    { state: "on_site" },
    { checkOutSource: "stated" },
  ])
})

test("a check-out made with no signal counts, though the office has since closed the visit", async () => {
  const { company, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  phone.clockOffsetMs = -4 * HOUR
  await checkInAt(site)
  await sendToday()
  await phone.setAirplaneMode(true)
  phone.clockOffsetMs = -4 * HOUR
  await checkOut()
  const [{ id }] = await officeRecords(company)
  await company.admin.post(`/admin/attendance/${id}/check-out`, {})
  await sendToday()

  const [record] = await officeRecords(company)
  expect(record).toMatchObject({ checkOutMethod: "manual", checkOutSource: "phone" })
  expect(Date.parse(record.endedAt)).toBeLessThan(Date.now() - 3 * HOUR)
  expect(screen.queryByText("I understand")).toBeNull()
})

test("another site's code asks before checking out, and going back changes nothing", async () => {
  const seeded = await onSite()
  const { company, worker, site } = seeded
  const second = await company.addSite([worker], { name: "Second Street" })
  await scan(second.qrToken)
  await see(/^To check in at Second Street, first check out of Example Wharf/)
  await press("Stay on site")
  await seeStatus(/^On site at Example Wharf/)
  await see("All synced")
  expect(await namesOnRollCall(seeded)).toEqual([worker.fullName])

  await scan(second.qrToken)
  await see(/^Leaving /)
  await press("Check out")
  await fillDeclaration()
  await press("Submit")
  await seeStatus(/^On site at Second Street.*On the fire roll call/)
  const [now, before] = await officeRecords(company)
  expect(before).toMatchObject({
    siteId: site.id,
    checkOutMethod: "manual",
    checkOutSource: "phone",
  })
  expect(before.checkOutAt < now.checkInAt).toBe(true)
})

test("checking out and signing out the next day asks when they left", async () => {
  const { company } = await checkedInAt(7, 5)
  await sendToday()
  await openTab("Profile")
  await press(/^Sign out/)
  await press("Check out and sign out")
  await press("I left earlier")
  await press("I left at this time")
  await screen.findByLabelText("E-mail or invite link")
  const [record] = await officeRecords(company)
  expect(record.checkOutSource).toBe("stated")
  expect(new Date(record.endedAt).toTimeString()).toMatch(/^15:00/)
})

test("a refused check-out isn't sent again behind the worker's back once they have acknowledged it", async () => {
  await onSite()
  intercept(/check-out$/, refuse(400))
  await press("Check out")
  await see(/^Leaving /)
  await press("Check out")
  await press("I understand")
  await see("All synced")
  await restart()
  const { records, rollCall, queue } = await require("@/services/session/session").currentAccount()
  await records.refresh("attendance")
  await rollCall.settled()
  await queue.sync()
  expect(phone.sent.filter(({ path }) => path.endsWith("/check-out")).length).toBe(1)
})
