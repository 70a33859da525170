import { DECLARATION_STATEMENTS, gateLink, WORDING } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  button,
  eventually,
  fillDeclaration,
  form,
  holdReplies,
  listOn,
  ON_SITE,
  phone,
  press,
  reachHome,
  sampleFiles,
  scan,
  see,
  seed,
  seeStatus,
  server,
} from "../support/app"
import {
  atTheGate,
  holdFixes,
  officeRecords,
  SECOND,
  settle,
  visitsOf,
} from "../support/attendance"

const toggle = (name: RegExp) => screen.getByRole("switch", { name })

test("a gate link shows the site's PPE, and the record keeps what was shown through a rename", async () => {
  const { company, worker, site } = await seed({
    site: { requiredPpe: ["hard_hat", "gloves"], assemblyPoint: "North car park" },
  })
  await reachHome(worker)
  expect(screen.queryByText("North car park")).toBeNull()
  await phone.setAirplaneMode(true)
  await scan(gateLink(server.url, site.qrToken))
  await fillDeclaration()
  expect(toggle(/^PPE/)).toHaveTextContent(/Hard hat.*Gloves/)
  await press("Submit")
  await see("North car park")

  await company.admin.patch(`/admin/sites/${site.id}`, {
    name: "Renamed Quay",
    masterAgreementText: "New rules.",
  })
  await phone.setAirplaneMode(false)
  await see("All synced")
  const [record] = await officeRecords(company)
  expect(record).toMatchObject({ siteName: "Example Wharf", reviewFlags: ["earlier_version"] })
  const signed = await company.admin.get(`/admin/attendance/${record.id}/declaration`)
  expect(signed).toMatchObject({ language: "en", requiredPpe: ["hard_hat", "gloves"] })
  expect(JSON.stringify(signed)).toContain(DECLARATION_STATEMENTS.fitForWork)
})

test("the declaration marks a RAMS that the worker has not signed", async () => {
  const { company, worker, site } = await seed()
  const rams = await company.addDocument(await sampleFiles().samplePdf(1))
  await company.admin.patch(`/admin/sites/${site.id}`, { ramsDocIds: [rams.id] })
  await reachHome(worker)
  await scan(site.qrToken)
  await eventually(() =>
    expect(button(/^Working at height/)).toHaveTextContent(/Waiting for your signature/),
  )
})

test("an agreement or RAMS replaced under an open form is shown and asked again, and Submit doesn't wait", async () => {
  const { company, worker, site } = await seed()
  const pdf = await sampleFiles().samplePdf(1)
  const rams = await company.addDocument(pdf)
  await company.admin.patch(`/admin/sites/${site.id}`, { ramsDocIds: [rams.id] })
  await reachHome(worker)
  await scan(site.qrToken)
  await fillDeclaration()

  await company.admin.post(
    `/admin/documents/${rams.id}/versions`,
    form({}, await sampleFiles().samplePdf(2)),
  )
  await company.admin.patch(`/admin/sites/${site.id}`, {
    masterAgreementText: `${site.masterAgreementText} No lone working.`,
  })
  await phone.passTime(5 * SECOND)
  await see(/“Working at height” is now version 2\..*Added: “No lone working\.”$/s)
  await see("Still needed: RAMS, agreement and signature")
  expect(button("Submit")).toBeDisabled()

  const refreshes = holdReplies("GET /sites")
  await phone.passTime(5 * SECOND)
  await eventually(() => expect(refreshes.count).toBeGreaterThan(0))
  await fireEvent.press(toggle(/^RAMS/))
  await fireEvent.press(toggle(/^Master/))
  await phone.drawSignature()
  await press("Submit")
  await seeStatus(/On the fire roll call/)
  await see("All synced")
  expect(await listOn(worker, "/declarations")).toMatchObject([
    { agreementVersion: 2, rams: [{ documentId: rams.id, version: 2 }] },
  ])
  expect(await officeRecords(company)).toMatchObject([{ reviewFlags: [] }])
})

test("a replaced poster gets the rejection and a hint, even if the phone still knew its code", async () => {
  const { company, worker, site } = await atTheGate()
  await company.admin.post(`/admin/sites/${site.id}/rotate-qr`)
  await scan(site.qrToken)
  await see(WORDING.wrongSite)
  await see(/poster may be an old one/)
  expect(button("Submit")).toBeDisabled()

  await press("Back")
  await scan(site.qrToken)
  await see(WORDING.wrongSite)
  await see(/poster may be an old one/)
  await phone.showQr(gateLink("https://other.example", site.qrToken))
  await eventually(() => expect(screen.queryByText(/poster may be/)).toBeNull())
  await see(WORDING.wrongSite)
  expect(await visitsOf(worker)).toEqual([])
})

test("someone who reads for 65 s gets a fix, though a new one takes longer than Submit waits", async () => {
  const { worker, site } = await atTheGate()
  await scan(site.qrToken)
  await fillDeclaration()
  await phone.passTime(40 * SECOND)
  await settle()
  holdFixes()
  await phone.passTime(25 * SECOND)
  await press("Submit")
  await seeStatus(/On the fire roll call/)
  expect(await visitsOf(worker)).toMatchObject([{ checkInLat: ON_SITE.lat }])

  await phone.passTime(60 * SECOND)
  expect(phone.locationReads).toBe(2)
})

test("a swipe across the pad is no signature, and a form that is closed reads no more positions", async () => {
  const { site } = await atTheGate()
  await scan(site.qrToken)
  await see("Safety declaration")
  await phone.drawSignature([[160, 120, 70, 20].map((y) => ({ x: 100, y }))])
  await see("A line isn't a signature. Sign your name.")
  await see(/^Still needed: .* and signature$/)

  await press("Back")
  await seeStatus(/^Not on site/)
  await phone.passTime(60 * SECOND)
  await settle()
  expect(phone.locationReads).toBe(1)
})
