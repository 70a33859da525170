import { createHash } from "node:crypto"
import { posix } from "node:path"
import { translatorFor } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import release03 from "./released-phone-0.3.json"
import firstRelease from "./released-phone-1.json"
import { openTab, phone, press, sampleFiles, see, seeStatus, server } from "./support/app"
import { seePayStatus } from "./support/pay"

// The fixtures are what phones hold. Never edit one: a new format gets a new file beside them.
function holdWithNoSignal({ storage, keychain, files }: any, pdf?: Uint8Array) {
  phone.storage = new Map(Object.entries(storage))
  phone.keychain.set("credentials", { value: keychain.credentials, readableLocked: true })
  for (const [path, content] of Object.entries(files)) {
    const bytes =
      typeof content === "string"
        ? new Uint8Array(Buffer.from(content, "base64"))
        : new TextEncoder().encode(JSON.stringify(content))
    phone.files.set(path, pdf && path.endsWith(".pdf") ? pdf : bytes)
    for (let folder = posix.dirname(path); folder !== "."; folder = posix.dirname(folder))
      phone.folders.add(folder)
  }
  phone.airplaneMode = true
}

function holdRelease03() {
  holdWithNoSignal(release03)
  phone.clockOffsetMs = Date.parse(release03.takenAt) - Date.now()
}

test("the first release's credentials, caches, draft and card form all open with no signal", async () => {
  // The fixture only marks where its PDF goes, and the claim form opens each one.
  holdWithNoSignal(firstRelease, await sampleFiles().samplePdf(1))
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

test("release 0.3's queue, caches, sent copies, lost work and forms all open with no signal", async () => {
  holdRelease03()
  phone.storage.delete("language")
  await phone.launch()
  await seeStatus(/^On site at Example Wharf.*Saved on this phone/)
  await see("4 queued actions")
  await see("1 pending document")
  await see(/Add IPAF/)

  const { queue, records, rollCall, cache } =
    await require("@/services/session/session").currentAccount()
  const { nextStepOf } = require("@/services/queue/action-kinds")
  expect(queue.state.getState().actions.map(nextStepOf)).toMatchObject(release03.nextRequests)
  for (const name of require("@/services/records/resources").RESOURCE_NAMES)
    expect(records.read(name)).not.toEqual([])
  const [{ action, signature }, ...unsent] = rollCall.state.getState().copies
  expect(unsent).toHaveLength(2)
  expect(createHash("sha256").update(signature, "base64").digest("hex")).toBe(
    action.payload.signatureSha256,
  )
  expect(await require("@/services/records/opened-files").openedFiles(cache)).toHaveLength(1)

  await openTab("Pay")
  await press(/^2 Mar to 8 Mar 2026/)
  await press("Dispute")
  expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("Monday was nine hours")
  await press("Back")
  await press("Back")
  await openTab("Expenses")
  await see(/^£7\.20/)

  await openTab("Profile")
  await see(/^No\. 7654 3210/)
  expect(screen.queryByText("First aid")).toBeNull()
  expect(await require("@/services/profile/card-form").keptCardForm(cache)).toMatchObject({
    expiry: "03/2098",
    replaces: [expect.any(String)],
    photoUrl: expect.stringMatching(/^\/files\//),
  })
})

test("release 0.3's language, ended sign-in and waiting poster link open", async () => {
  holdRelease03()
  const value = release03.keychain["waiting-gate-link"].replace(
    "https://check.example.com",
    server.url,
  )
  phone.keychain = new Map([["waiting-gate-link", { value, readableLocked: true }]])
  await phone.launch()
  await see(/O calificare/)
  await see(translatorFor("ro").t("Sign in to check in"))
})
