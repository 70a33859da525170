import { expect } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import { eventually, openTab, phone, press, reachHome, sampleFiles, see, seed, type } from "./app"

export const seePayStatus = (label: string) =>
  eventually(() => expect(screen.getByTestId("pay-status")).toHaveTextContent(label))

export async function openExpenses() {
  await openTab("Pay")
  await openTab("Expenses")
}

export async function fillClaim() {
  await press("New claim")
  await type("Amount (£)", "12,50")
  await fireEvent.press(screen.getByRole("radio", { name: "Travel" }))
  await type("Description", "Parking at the wharf")
}

/** Signed in, with a new claim filled in but for its receipts. */
export async function startClaim() {
  const seeded = await seed()
  await reachHome(seeded.worker)
  await openExpenses()
  await fillClaim()
  return seeded
}

export async function addReceipt(name: string) {
  const isPdf = name.endsWith(".pdf")
  const { samplePdf, photoJpeg } = sampleFiles()
  phone.nextPick = [{ name, bytes: await (isPdf ? samplePdf(1) : photoJpeg()) }]
  await press("Add receipt")
  await press(isPdf ? "Choose a PDF" : "Choose from photos")
  await see(name)
  await eventually(() => expect(screen.queryByText("Take a photo")).toBeNull())
}

/** Every key and file of any worker's drafts. */
export const draftsOnDisk = () =>
  [...phone.storage.keys(), ...phone.files.keys()].filter((name) => name.includes("drafts/"))
