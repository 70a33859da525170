import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import { listOn, phone, press, sampleFiles, see, type } from "./support/app"
import { addReceipt, seePayStatus, startClaim } from "./support/pay"

test("a photo is taken inside the app, can be retaken, and leaves no copy in the cache", async () => {
  await startClaim()
  phone.answers.camera = "deny"
  await press("Add receipt")
  await press("Take a photo")
  await see(/^The camera isn't allowed/)
  phone.permissions.camera = "granted"
  await press("Take a photo")
  await press("Take photo")
  await see(/^The camera couldn't take that photo/)

  phone.nextPick = [{ name: "in view", bytes: await sampleFiles().photoJpeg() }]
  await press("Take photo")
  await press("Retake")
  await press("Take photo")
  await press("Use photo")
  await see("Photo.jpg")
  await press("Submit claim")
  await seePayStatus("Submitted")
  expect([...phone.files.keys()].filter((path) => path.endsWith(".jpg"))).toEqual([])
})

test("closing the sheet while photos are still being added drops none of them", async () => {
  await startClaim()
  const { files } = require("@/services/device/files")
  const { write } = files
  let finish = () => {}
  const slowDisk = new Promise<void>((resolve) => (finish = resolve))
  files.write = (...given: unknown[]) => slowDisk.then(() => write(...given))
  phone.nextPick = [{ name: "till.jpg", bytes: await sampleFiles().photoJpeg() }]
  await press("Add receipt")
  await press("Choose from photos")
  await press("Close")
  await see("Still adding")
  finish()
  await see("till.jpg")
})

test("field case: a PDF with a byte-order mark or padding is kept; a damaged or locked one says why not", async () => {
  const { worker } = await startClaim()
  const pdf = await sampleFiles().samplePdf(1)
  phone.nextPick = [
    { name: "marked.pdf", bytes: Buffer.concat([Buffer.from("\ufeff"), pdf]) },
    { name: "padded.pdf", bytes: Buffer.concat([pdf, Buffer.alloc(80_000)]) },
    { name: "broken.pdf", bytes: Buffer.from("%PDF-1.7\nnothing\n%%EOF") },
    { name: "locked.pdf", bytes: Buffer.from("%PDF-1.7\ntrailer <</Encrypt 1 0 R>>\n%%EOF") },
  ]
  await press("Add receipt")
  await press("Choose a PDF")
  await see(/“broken.pdf” was not added. It is damaged/)
  await see(/“locked.pdf” was not added. It is locked/)
  await type("Date", "2/3/1900")
  await press("Submit claim")
  await see(/Check the year/)
  await type("Date", "2/3/2026")
  await press("Submit claim")
  await seePayStatus("Submitted")
  expect(await listOn(worker, "/claims")).toMatchObject([{ amountPence: 1250, receipts: [{}, {}] }])
})

test("a rejected claim is copied into a new draft, with its receipts", async () => {
  const { company, worker } = await startClaim()
  await addReceipt("till.jpg")
  await press("Submit claim")
  await seePayStatus("Submitted")
  const [{ id }] = await listOn(worker, "/claims")
  await company.admin.post(`/admin/claims/${id}/state`, { state: "rejected" })
  await phone.setAirplaneMode(true)
  await phone.setAirplaneMode(false)
  await press("Copy to a new claim")
  expect(await screen.findByLabelText("Amount (£)")).toHaveDisplayValue("12.50")
  await type("Amount (£)", "10")
  await press("Submit claim")
  await seePayStatus("Submitted")
  expect(await listOn(worker, "/claims")).toMatchObject([
    { amountPence: 1000, description: "Parking at the wharf", receipts: [{ type: "image/jpeg" }] },
    { amountPence: 1250, state: "rejected" },
  ])
})
