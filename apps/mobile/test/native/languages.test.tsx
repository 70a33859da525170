import { DECLARATION_STATEMENTS } from "@cwc/domain"
import { beforeEach, expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  enteringCodeFor,
  eventually,
  fillDeclaration,
  openTab,
  phone,
  press,
  reachHome,
  restart,
  scan,
  see,
  seed,
  seeStatus,
  type,
} from "./support/app"
import { atTheGate, officeRecords } from "./support/attendance"

// As on Hermes.
beforeEach(() => void Reflect.deleteProperty(Intl, "PluralRules"))

const choose = async (name: string) =>
  fireEvent.press(await eventually(() => screen.getByRole("radio", { name })))

test("the app follows the phone until the worker chooses, and sign-in follows the app", async () => {
  const { worker } = await seed()
  phone.languages = ["uk-UA", "ro-MD", "en-GB"]
  await phone.launch()
  await type("E-mail sau link de invitație", "stranger@example.com")
  await press("Continuă")
  await see(/^Nu am găsit nicio invitație/)

  await choose("Polski")
  await see(/^Nie znaleziono zaproszenia/)
  expect(screen.getByLabelText("E-mail lub link z zaproszenia")).toHaveDisplayValue(
    "stranger@example.com",
  )

  await restart()
  phone.browser = enteringCodeFor(worker)
  await type("E-mail lub link z zaproszenia", worker.email)
  await press("Dalej")
  await see("Potwierdź, że jesteś na budowie")
  expect(phone.browserVisits[0]?.url).toContain("ui_locales=pl")
})

test("a declaration made in Polish with no signal is recorded so, though the language then changes", async () => {
  const { company, worker, site } = await seed({
    site: { requiredPpe: ["gloves"], agreementTranslations: { pl: "Przestrzegaj zasad." } },
  })
  await reachHome(worker)
  await phone.setAirplaneMode(true)
  await openTab("Profile")
  await choose("Polski")
  await see("Ustawienia")
  await openTab("Start(, zakładka)?")
  await press("Skanuj, aby wejść")
  await eventually(() => screen.getByTestId("camera"))
  await phone.showQr(site.qrToken)
  await press("Przeczytaj całą umowę")
  await see("Przestrzegaj zasad.")
  const ppe = "Mam na sobie wymagane środki ochrony (PPE)."
  await see(ppe)
  await see("Rękawice")
  for (const toggle of screen.getAllByRole("switch")) await fireEvent.press(toggle)
  await choose("Tak")
  await phone.drawSignature()
  await press("Wyślij")
  await seeStatus(/^Na budowie/)
  await see("1 wpis do wysłania")
  await see("0 dokumentów do podpisu")

  await openTab("Profil(, zakładka)?")
  await choose("English")
  await openTab("Home")
  await phone.setAirplaneMode(false)
  await see("All synced")
  const [visit] = await officeRecords(company)
  expect(await company.admin.get(`/admin/attendance/${visit.id}/declaration`)).toMatchObject({
    language: "pl",
    statements: DECLARATION_STATEMENTS,
    statementsShown: { ppe },
    ppeNames: ["Rękawice"],
    agreementShown: { language: "pl", text: "Przestrzegaj zasad." },
    earlierVersion: false,
  })
})

test("a refusal that the worker couldn't read is retold once they choose their language", async () => {
  const { company, site } = await atTheGate()
  await scan(site.qrToken)
  await fillDeclaration()
  await company.admin.post(`/admin/sites/${site.id}/rotate-qr`)
  await press("Submit")
  await see(/^This code isn't for a site/)
  await openTab("Profile")
  await choose("Română")
  await see(/^Acest cod nu este .* Nu ești pe lista de evacuare/)
})
