import { expect, test } from "@jest/globals"
import { act, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import {
  eventually,
  listOn,
  phone,
  press,
  reachHome,
  restart,
  sampleFiles,
  see,
  type,
} from "./support/app"
import { addReceipt, draftsOnDisk, openExpenses, seePayStatus, startClaim } from "./support/pay"

const signOut = () => act(() => require("@/services/session/session").signOut())

test("a kill behind the photo picker keeps what was typed, and on Android the photo", async () => {
  await startClaim()
  phone.nextPick = [{ name: "till.jpg", bytes: await sampleFiles().photoJpeg() }]
  phone.killedWhilePicking = true
  await press("Add receipt")
  await press("Choose from photos")
  await eventually(() => expect(phone.killedWhilePicking).toBe(false))
  await restart()
  await eventually(() => screen.getByDisplayValue("Parking at the wharf"))
  expect(screen.queryAllByText("till.jpg")).toHaveLength(Platform.OS === "android" ? 1 : 0)
  if (Platform.OS === "ios") await see(/^The app closed while you were adding a receipt/)
})

test("a kill between queueing a claim and dropping its draft leaves one claim", async () => {
  const { worker } = await startClaim()
  await addReceipt("parking.pdf")
  const before = {
    storage: new Map(phone.storage),
    files: new Map(phone.files),
    folders: [...phone.folders],
  }
  await phone.setAirplaneMode(true)
  await press("Submit claim")
  await seePayStatus("Waiting to send")
  await phone.kill()
  phone.storage = new Map([...before.storage, ...phone.storage])
  phone.files = new Map([...before.files, ...phone.files])
  for (const folder of before.folders) phone.folders.add(folder)
  expect(draftsOnDisk()).toHaveLength(2)

  phone.airplaneMode = false
  await phone.launch()
  await see("All synced")
  expect(await listOn(worker, "/claims")).toHaveLength(1)
  expect(draftsOnDisk()).toEqual([])
})

test("a full disk is shown, and the claim is sent once there is space", async () => {
  const { worker } = await startClaim()
  await addReceipt("parking.pdf")
  phone.diskFull = true
  await type("Amount (£)", "14")
  await see("Draft not saved")
  await press("Submit claim")
  await eventually(() => screen.getByRole("button", { name: "Submit claim" }))
  await see(/storage is full/)
  phone.diskFull = false
  await press("Submit claim")
  await seePayStatus("Submitted")
  expect(await listOn(worker, "/claims")).toMatchObject([{ amountPence: 1400 }])
})

test("a draft waits for its owner, unseen by the next person, and can be deleted", async () => {
  const { company, worker } = await startClaim()
  await addReceipt("till.jpg")
  await signOut()
  await reachHome(await company.addWorker())
  await openExpenses()
  await see("No claims yet")
  await signOut()

  await reachHome(worker)
  await openExpenses()
  await press(/^£12\.50.*Draft/)
  expect(draftsOnDisk()).toHaveLength(2)
  await press("Remove till.jpg")
  await eventually(() => expect(draftsOnDisk()).toHaveLength(1))
  await press("Delete draft")
  await press("Delete")
  await see("No claims yet")
  expect(draftsOnDisk()).toEqual([])
})

test("a draft that can't be read is reported, and kept with its receipts", async () => {
  await startClaim()
  await addReceipt("parking.pdf")
  await phone.kill()
  const kept = draftsOnDisk()
  phone.storage.set(kept[0]!, '{"format":2}')
  await phone.launch()
  await openExpenses()
  await see("1 draft can't be read")
  expect(draftsOnDisk()).toEqual(kept)
})
