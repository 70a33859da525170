import { expect, test } from "@jest/globals"
import {
  checkInAt,
  checkOut,
  eventually,
  listOn,
  phone,
  press,
  restart,
  see,
  seeStatus,
} from "../support/app"
import { atTheGate, fenceIsUp, leaveAndReturn, onSite, visitsOf } from "../support/attendance"
import { addReceipt, seePayStatus, startClaim } from "../support/pay"

const queuedOnDisk = () => [...phone.storage.keys()].filter((key) => key.startsWith("queue/"))

async function sendWithDiskFull() {
  phone.diskFull = true
  await phone.setAirplaneMode(false)
  await see("All synced")
}

async function restartWithNoSignal() {
  await phone.setAirplaneMode(true)
  await restart()
}

test("a check-in whose answer can't be stored still shows after a restart with no signal", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await sendWithDiskFull()
  await restartWithNoSignal()
  await seeStatus(/^On site/)
  await fenceIsUp()

  phone.diskFull = false
  await phone.setAirplaneMode(false)
  await see("All synced")
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", reviewFlags: [] }])
  expect(await listOn(worker, "/declarations")).toHaveLength(1)
  expect(queuedOnDisk()).toEqual([])
})

test("a check-out whose answer can't be stored is not undone by a restart", async () => {
  await onSite()
  await phone.setAirplaneMode(true)
  await checkOut()
  await sendWithDiskFull()
  await restartWithNoSignal()
  await seeStatus(/^Not on site/)
})

test("a full disk holds nothing back from the roll call, and is caught up once there is space", async () => {
  const { worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  await checkOut()
  await sendWithDiskFull()
  expect(await visitsOf(worker)).toMatchObject([{ state: "off_site", reviewFlags: [] }])
  expect(queuedOnDisk()).toHaveLength(2)

  await phone.setAirplaneMode(true)
  phone.diskFull = false
  await leaveAndReturn()
  await eventually(() => expect(queuedOnDisk()).toEqual([]))
  await restart()
  await seeStatus(/^Not on site.*Checked out of Example Wharf.*after/)
})

test("receipts that fill the disk are removed once sent, which makes room for a check-in", async () => {
  await startClaim()
  await addReceipt("big.pdf")
  await phone.setAirplaneMode(true)
  await press("Submit claim")
  await seePayStatus("Waiting to send")
  const receiptsOnDisk = () => [...phone.files.keys()].filter((name) => name.includes("queue/"))
  expect(receiptsOnDisk()).toHaveLength(1)

  phone.diskFull = true
  await phone.setAirplaneMode(false)
  await eventually(() => expect([...queuedOnDisk(), ...receiptsOnDisk()]).toEqual([]))
})
