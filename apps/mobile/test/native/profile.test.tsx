import { DAY_MS, formatDate, inspectFile, londonDate } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import {
  button,
  checkInAt,
  eventually,
  intercept,
  listOn,
  mendWire,
  openTab,
  phone,
  press,
  reachHome,
  refuse,
  restart,
  sampleFiles,
  see,
  seed,
  type,
} from "./support/app"
import { downloaded, RAMS_TITLE, seedWithRams, signRams } from "./support/documents"

const IN_TEN_DAYS = londonDate(Date.now() + 10 * DAY_MS)

const seeBadge = (words: RegExp) =>
  eventually(() => expect(screen.getByTestId("compliance")).toHaveTextContent(words))

async function typeCard() {
  await press("Add certification")
  await type("Type", "CSCS")
  await type("Card number", "0123 4567")
  await type("Expiry date", formatDate(IN_TEN_DAYS, "d MMM yy"))
}

async function addPhoto(source = "Choose from photos") {
  phone.nextPick = [{ name: "card.jpg", bytes: await sampleFiles().photoJpeg() }]
  await press("Add photo")
  await press(source)
}

async function saveRefusedCard() {
  await typeCard()
  await addPhoto()
  await see("Card photo")
  intercept("POST /certifications", refuse(422, "That number is too short."))
  await press("Save certification")
  await see("That number is too short.")
  mendWire()
}

async function startSigningOut() {
  await openTab("Profile")
  await press(/^Sign out\W*.*@example.com$/)
}

test("a card added with no signal changes the badge at once, and arrives after a kill", async () => {
  const { worker } = await seed({ worker: { requiredCertTypes: ["CSCS"] } })
  await reachHome(worker)
  await openTab("Profile")
  await seeBadge(/^Non-compliantCSCS is required/)
  await see("No certifications yet")
  await phone.setAirplaneMode(true)

  await press("Add certification")
  await press("Save certification")
  await see("Enter the card number.")
  await see("Add a photo of the card.")
  await fireEvent.press(screen.getByRole("radio", { name: "CSCS" }))
  await press("Back")
  await press("Keep editing")
  await type("Card number", "0123 4567")
  await press("Choose expiry date from a calendar")
  await phone.pickDate(IN_TEN_DAYS)
  await addPhoto("Take a photo")
  await press("Take photo")
  await press("Use photo")
  await see("Card photo")
  phone.diskFull = true
  await press("Save certification")
  await see(/storage is full/)
  phone.diskFull = false
  await press("Save certification")
  await seeBadge(/^ExpiringCSCS expires on/)
  await press(/^CSCS.*Waiting to send/s)
  const photo = await screen.findByLabelText("CSCS")
  expect(phone.files.has(photo.props.source.uri.replace(phone.appFolder, ""))).toBe(true)

  await phone.kill()
  phone.airplaneMode = false
  await phone.launch()
  await see("All synced")
  expect(await listOn(worker, "/certifications")).toMatchObject([
    { type: "CSCS", number: "0123 4567", expiresOn: IN_TEN_DAYS },
  ])
  expect([...phone.files.keys()].filter((path) => path.includes("card-form"))).toEqual([])
})

test("the form comes back after the app is killed behind the picker, and a refusal says why", async () => {
  const { worker } = await seed()
  await reachHome(worker)
  await openTab("Profile")
  await typeCard()
  phone.killedWhilePicking = true
  await addPhoto()
  await eventually(() => expect(phone.process.alive).toBe(false))

  await restart()
  expect(await screen.findByLabelText("Card number")).toHaveDisplayValue("0123 4567")
  // Only Android keeps what was picked.
  if (Platform.OS === "ios") await addPhoto()
  await see("Card photo")
  intercept("POST /certifications", refuse(422, "That card is not accepted here."))
  await press("Save certification")
  await see("That card is not accepted here.")
  await seeBadge(/^Compliant/)
})

test("a refused card is corrected without typing it again, even across a kill", async () => {
  const { worker } = await seed()
  await reachHome(worker)
  await openTab("Profile")
  await saveRefusedCard()

  await restart()
  await openTab("Profile")
  await press("Correct and resend")
  expect(await screen.findByLabelText("Card number")).toHaveDisplayValue("0123 4567")
  await see("That number is too short.")
  await type("Card number", "0123 4567 89")
  await press("Remove Card photo")
  phone.killedWhilePicking = true
  await addPhoto()
  await eventually(() => expect(phone.process.alive).toBe(false))
  await restart()
  if (Platform.OS === "ios") await addPhoto()
  await see("Card photo")
  await press("Save certification")
  await openTab("Home")
  await see("All synced")
  expect(await listOn(worker, "/certifications")).toMatchObject([
    { type: "CSCS", number: "0123 4567 89", expiresOn: IN_TEN_DAYS },
  ])
})

test("a refused card can be sent again as it was, with its photo", async () => {
  const { worker } = await seed()
  await reachHome(worker)
  await openTab("Profile")
  await saveRefusedCard()
  await press("Correct and resend")
  await see("Card photo")
  await press("Save certification")
  await see("Renew soon")
  const [card] = await listOn(worker, "/certifications")
  expect(inspectFile("certification", await worker.api.get(card.photoUrl))).toMatchObject({
    ok: true,
  })
  expect(screen.queryByText(/^Not accepted/)).toBeNull()
})

test("field case: A signs a RAMS offline and signs out; B signs in", async () => {
  const { company, worker: a, rams } = await seedWithRams()
  const b = await company.addWorker({ fullName: "Bea Example" })
  await company.addSite([b], { name: "Second Yard", ramsDocIds: [rams.id] })
  await reachHome(a)
  await downloaded(rams.fileUrl)
  await phone.setAirplaneMode(true)
  await signRams()
  await press("Back")
  await startSigningOut()
  await press("Sign out")
  await see(`Sign ${RAMS_TITLE}`)
  await press("Sign out anyway")
  await see("E-mail or invite link")
  await eventually(() =>
    expect([...phone.files.keys()].filter((path) => path.includes("/cache/"))).toEqual([]),
  )

  await phone.setAirplaneMode(false)
  await reachHome(b)
  await see("All synced")
  await see("1 pending document")
  await openTab("Profile")
  await see("Nothing signed yet")
  await seeBadge(/^Non-compliant/)
  expect(screen.queryByText(a.fullName, { includeHiddenElements: true })).toBeNull()
  await startSigningOut()
  await press("Sign out")
  await see("E-mail or invite link")
  expect(await listOn(a, "/signing-history")).toEqual([])

  await reachHome(a)
  await eventually(async () =>
    expect(await listOn(a, "/signing-history")).toMatchObject([{ title: RAMS_TITLE }]),
  )
  expect(await listOn(b, "/signing-history")).toEqual([])
  expect((await b.api.get("/me/export")).files).toEqual([])
})

test("a worker on site sees their history, asks for deletion and checks out as they leave", async () => {
  const { worker, site } = await seed()
  await reachHome(worker)
  await checkInAt(site)
  await see("All synced")
  await eventually(() => expect(phone.fence).not.toBeNull())
  await openTab("Profile")
  await see(/^Declaration · /)

  await press("Request data deletion")
  await press("Request deletion")
  await see(/^Requested \d/)
  expect((await worker.api.get("/me")).deletionRequestedAt).not.toBeNull()
  await openTab("Home")
  expect(button("Scan")).toBeDisabled()

  await startSigningOut()
  await press("Check out and sign out")
  await see("E-mail or invite link")
  expect(await listOn(worker, "/attendance")).toMatchObject([{ state: "off_site" }])
  await eventually(() => expect([phone.fence, phone.keychain.size]).toEqual([null, 0]))
})
