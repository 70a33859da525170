import { posix } from "node:path"
import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import released from "./released-phone-1.json"
import { openTab, phone, press, sampleFiles, see, seeStatus } from "./support/app"
import { seePayStatus } from "./support/pay"

// The fixture is what phones hold. Never edit it: a new format gets a new file beside it.
test("the first release's credentials, caches, draft and card form all open with no signal", async () => {
  phone.storage = new Map(Object.entries(released.storage))
  phone.keychain.set("credentials", { value: released.keychain.credentials, readableLocked: true })
  for (const [path, content] of Object.entries(released.files)) {
    // The fixture only marks where its PDF goes, and the claim form opens each one.
    const text = new TextEncoder().encode(JSON.stringify(content))
    phone.files.set(path, path.endsWith(".pdf") ? await sampleFiles().samplePdf(1) : text)
    for (let folder = posix.dirname(path); folder !== "."; folder = posix.dirname(folder))
      phone.folders.add(folder)
  }
  phone.airplaneMode = true
  await phone.launch()
  await seeStatus(/^On site at Example Wharf.*Fire roll call last confirmed/)
  await see("Sam Sample")
  await see("1 pending document")

  await openTab("Pay")
  await see("2 Mar to 8 Mar 2026")
  await openTab("Expenses")
  await press(/^£12\.50/)
  await seePayStatus("Submitted")
  await press("Back")
  await press(/^£7\.20.*Draft/)
  await see("bus.pdf")
  await press("Back")

  await openTab("Profile")
  await see(/^No\. 0123 4567/)
  await see(/^Declaration · /)
  await press("Add certification")
  expect(await screen.findByLabelText("Card number")).toHaveDisplayValue("FA 89")
  await see("Card photo")
})
