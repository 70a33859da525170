import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import {
  dropRequest,
  eventually,
  intercept,
  listOn,
  openTab,
  phone,
  press,
  reachHome,
  sampleFiles,
  see,
  seed,
  type,
} from "./support/app"

async function addCard(cardType: string, expiry: string) {
  await press("Add certification")
  await type("Type", cardType)
  await type("Card number", "0123 4567")
  await type("Expiry date", expiry)
  phone.nextPick = [{ name: "card.jpg", bytes: await sampleFiles().photoJpeg() }]
  await press("Add photo")
  await press("Choose from photos")
  await see("Card photo")
  await press("Save certification")
}

async function withMistypedCard() {
  const { worker } = await seed({ worker: { requiredCertTypes: ["CSCS"] } })
  await reachHome(worker)
  await openTab("Profile")
  await addCard("CSCS card", "03/2099")
  await see("Valid")
  await see("Compliant")
  const expectOnServer = (cards: Record<string, unknown>[]) =>
    eventually(async () => expect(await listOn(worker, "/certifications")).toMatchObject(cards))
  await expectOnServer([{ expiresOn: "2099-03-31" }])
  return expectOnServer
}

test("a second card of a type asks whether it replaces the first, and then the typo stops counting", async () => {
  const expectOnServer = await withMistypedCard()
  await addCard("cscs", "31/03/2021")
  intercept(/^GET \/certifications/, dropRequest)
  await press("Replace it")
  await see("Expired")
  await see("Non-compliant")
  await expectOnServer([{ expiresOn: "2021-03-31" }])

  await addCard("CSCS", "31/03/2098")
  await press("Keep both")
  await expectOnServer([{ expiresOn: "2098-03-31" }, { expiresOn: "2021-03-31" }])
})

test("with no signal a card is corrected twice, keeping its photo, and then removed", async () => {
  const expectOnServer = await withMistypedCard()
  await phone.setAirplaneMode(true)
  await press(/^CSCS card/)
  await press("Correct details")
  expect(await screen.findByLabelText("Card number")).toHaveDisplayValue("0123 4567")
  await type("Expiry date", "03/21")
  await see("Wednesday 31 March 2021")
  await press("Save certification")
  await see("CSCS card expired on 31 Mar 2021.")
  await press(/^CSCS card/)
  await press("Correct details")
  await type("Expiry date", "03/22")
  await press("Save certification")
  await see("CSCS card expired on 31 Mar 2022.")
  await phone.setAirplaneMode(false)
  await expectOnServer([{ expiresOn: "2022-03-31" }])

  await phone.setAirplaneMode(true)
  await press(/^CSCS card/)
  await press("Remove")
  await press("Remove card")
  await see("CSCS is required but has not been added.")
  await phone.setAirplaneMode(false)
  await expectOnServer([])
})
