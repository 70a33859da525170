import { randomUUID } from "node:crypto"
import { apiClient, boundaryAround } from "../apps/backend/test/support/api"
import { claimRequest } from "../apps/backend/test/support/records"
import { gateEntry, holdDrill, linkTo } from "../apps/backend/test/support/roll-call"
import { samplePdf, signaturePng } from "../apps/backend/test/support/sample-files"
import { addStaff } from "../apps/backend/test/support/staff"
import { addHours } from "../apps/backend/test/support/work-history"
import {
  arrangeFirm,
  dialog,
  expect,
  field,
  fill,
  follow,
  newAddress,
  openOffice,
  press,
  printedPage,
  rows,
  savedText,
  signInByCode,
  submit,
  test,
} from "./support/office"

const fileOf = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(content),
})

test("a bookmark survives sign-in, and one address can work for two companies", async ({
  page,
  server,
}) => {
  const { company } = await arrangeFirm(server)
  const { email } = await addStaff(server, company)
  await addStaff(server, await server.addCompany("Sample Roofing"), { email })
  await page.goto("/office/people?search=ada")
  await field(page, "Work e-mail").fill(` ${email.toUpperCase()}`)
  await signInByCode(page, server, email)
  await expect(rows(page, "Workers")).toHaveText([/Ada Sample/])
  await field(page, "Search").fill("demo")
  await expect(page).toHaveURL(/\/office\/people\?search=demo$/)
  await expect(rows(page, "Workers")).toHaveText([/Bo <b>Demo/])

  await field(page, "Working for").selectOption("Sample Roofing")
  await expect(page.getByText("Nobody matches")).toBeVisible()
  const { accounts } = JSON.parse(await page.evaluate(() => Object.values(localStorage)[0]))
  await press(page, "Sign out")
  await expect(field(page, "Work e-mail")).toBeVisible()
  for (const { token } of accounts) {
    await expect
      .poll(async () => (await apiClient(server.url, token).send("GET", "/admin/me")).status)
      .toBe(401)
  }
})

test("a form outlives a lost answer, a stray click and a lapsed sign-in, and makes one record", async ({
  page,
  server,
}) => {
  const company = await server.addCompany()
  const { email, token } = await openOffice(page, server, company)
  await follow(page, "Add a site")
  await fill(page, { "Site name": "Example Wharf", "Centre of the site": "53.8° N, 1.55° W" })
  page.once("dialog", (question) => question.dismiss())
  await follow(page, "People")

  await page.route("**/admin/sites", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await press(page, "Add the site")
  await expect(page.getByRole("alert")).toContainText("The server didn't answer")

  await server.anonymous.post("/auth/staff/sign-out", { token })
  await press(page, "Add the site")
  await signInByCode(page, server, email)
  await expect(dialog(page)).toBeHidden()
  await expect(page.getByRole("alert")).toContainText("your sign-in had ended. Try again.")
  await page.getByRole("button", { name: "Add the site" }).dblclick()
  await expect(page.getByRole("status")).toHaveText("Site added.")
  expect((await company.admin.get("/admin/sites")).items).toHaveLength(1)
})

test("a visit is corrected in UK time, printed and saved", async ({ page, server }) => {
  const { company, visit } = await arrangeFirm(server)
  await openOffice(page, server, company)
  await follow(page, "1 worker")
  await follow(page, "Ada Sample")
  await press(page, "Check them out")
  await submit(page, "Check out")
  await expect(page.getByText("Entered by Olive Example")).toBeVisible()

  await page.goto(`/office/records/visits/${visit.id}`)
  await press(page, "Correct the times")
  await submit(page, "Save the correction", {
    "Out (UK time)": "2026-07-14T17:15",
    Reason: "Stayed for the pour",
  })
  expect(await company.admin.get(`/admin/attendance/${visit.id}`)).toMatchObject({
    startedAt: "2026-07-14T06:30:20.000Z",
    endedAt: "2026-07-14T16:15:00.000Z",
  })
  await expect((await printedPage(page, "Print the declaration")).locator("body")).toContainText(
    "Ada Sample",
  )
  await follow(page, "That day's records")
  expect(await savedText(page, "Save CSV")).toContain("17:15")
  await expect((await printedPage(page, "Print the day's pack")).locator("body")).toContainText(
    "Stayed for the pour",
  )
})

test("a roll-call report prints without the office round it", async ({ page, server }) => {
  const { company, wharf, ada } = await arrangeFirm(server)
  await holdDrill((await linkTo(company.admin, wharf)).api, [ada.id])
  await openOffice(page, server, company)
  await page.goto("/office/records/roll-calls")
  await rows(page, "Roll calls").getByRole("link").click()
  await page.emulateMedia({ media: "print" })
  await expect(page.locator("body")).toHaveText(/^Roll call report.*Safe \(1\).*Ada Sample/s, {
    useInnerText: true,
  })
})

test("a site manager sets a boundary, issues and revises a RAMS, and looks after the gate", async ({
  page,
  server,
}) => {
  const { company, wharf } = await arrangeFirm(server)
  await openOffice(page, server, company, { role: "site_manager", siteIds: [wharf.id] })
  await page.goto(`/office/sites/${wharf.id}`)
  await press(page, "Change the boundary")
  await field(dialog(page), "Boundary").selectOption("file")
  await field(page, "GeoJSON file").setInputFiles(fileOf("site.kml", "<kml/>"))
  await press(page, "Save")
  await expect(page.getByRole("alert")).toContainText("That isn't GeoJSON")
  const geometry = boundaryAround({ lat: 51.5, lng: -0.1 })
  await field(page, "GeoJSON file").setInputFiles(
    fileOf("site.geojson", `\ufeff${JSON.stringify({ type: "Feature", geometry })}`),
  )
  await submit(page, "Save")
  await expect(page.getByRole("figure")).toContainText("Centred on 51.50000, -0.10000")
  await press(page, "Edit the agreement")
  await submit(page, "Save", { "Polish (optional)": "Przestrzegaj zasad." })
  await expect(page.getByText("Przestrzegaj zasad.")).toBeVisible()
  await press(page, "Edit the agreement")
  await fill(page, { English: "Follow the rules." })
  await press(page, "Save")
  await expect(page.getByRole("alert")).toContainText("The English has changed")
  await page.getByRole("checkbox", { name: "still say the same" }).check()
  await submit(page, "Save")
  await press(page, "Replace the poster")
  await submit(page, "Replace the poster")
  const changed = await company.admin.get(`/admin/sites/${wharf.id}`)
  expect(changed.agreementTranslations).toEqual({ pl: "Przestrzegaj zasad." })
  expect(changed.qrToken).not.toBe(wharf.qrToken)

  await follow(page, "Warden links")
  await press(page, "Make a warden link")
  await fill(page, { "Whose link is it?": "North gate" })
  await press(page, "Make the link")
  const warden = apiClient(server.url, (await page.getByRole("code").innerText()).split("#")[1])
  expect((await warden.send("GET", "/roll-call/people")).status).toBe(200)
  await submit(page, "Done")
  await press(page, "Revoke")
  await submit(page, "Revoke")
  expect((await warden.send("GET", "/roll-call/people")).status).toBe(401)

  await follow(page, "Set-up")
  await press(page, "Upload a RAMS")
  await field(page, "PDF").setInputFiles(fileOf("rams.pdf", await samplePdf()))
  await submit(page, "Upload", { Title: "Roof work" })
  await follow(page, "Roof work")
  await press(page, "Revise")
  await field(page, "PDF").setInputFiles(fileOf("rams.pdf", await samplePdf()))
  await submit(page, "Issue the new version")
  await expect((await printedPage(page, "Print the register")).locator("body")).toContainText(
    /Not signed version 2 \(1\).*Ada Sample/s,
  )
})

test("an owner changes a crew, and assigns and withdraws a document", async ({ page, server }) => {
  const { company, wharf } = await arrangeFirm(server)
  await openOffice(page, server, company)
  await page.goto(`/office/sites/${wharf.id}/crew`)
  await press(page, "Take off")
  await submit(page, "Take off")
  await press(page, "Add to the crew")
  await page.getByRole("checkbox", { name: "Bo" }).check()
  await submit(page, "Add")
  await expect(rows(page, "Workers")).toHaveText([/^Bo/])

  await follow(page, "Documents")
  await press(page, "Upload a document")
  await field(page, "PDF").setInputFiles(fileOf("talk.pdf", await samplePdf()))
  await field(dialog(page), "Type").selectOption("toolbox_talk")
  await submit(page, "Upload", { Title: "Dust" })
  await press(page, "Assign")
  await press(page, "Choose all that match")
  await expect(dialog(page)).toContainText("2 chosen")
  await submit(page, "Assign")
  await press(rows(page, "Register").filter({ hasText: "Ada" }), "Withdraw")
  await submit(page, "Withdraw")
  await expect(rows(page, "Register")).toHaveText([/^Bo.*Not signed/])
})

test("an owner settles a leaver's affairs, then exports and erases them", async ({
  page,
  server,
}) => {
  const { company, bo, yard } = await arrangeFirm(server)
  const photoUrl = await bo.upload("certification", await signaturePng())
  await bo.api.post("/certifications", {
    clientId: randomUUID(),
    type: "CSCS",
    number: "1",
    expiresOn: "2040-01-01",
    photoUrl,
  })
  await bo.api.post("/claims", await claimRequest(bo))
  const hours = await addHours(company, bo, yard, "2026-07-14", false)
  await bo.api.post("/me/deletion", {
    clientId: randomUUID(),
    requestedAt: new Date().toISOString(),
  })
  await openOffice(page, server, company)
  await follow(page, /^Claims to decide/)
  await follow(page, bo.fullName)
  for (const step of ["Approve", "Mark as paid"]) {
    await press(page, step)
    await submit(page, step)
  }
  await page.goto(`/office/pay/hours/${hours.id}`)
  await press(page, "Void")
  await submit(page, "Void", { Reason: "Sent to the wrong person" })

  await follow(page, "Today")
  await follow(page, /^Deletion requests/)
  await follow(page, bo.fullName)
  await press(page, "Verify")
  await submit(page, "I have checked this card")
  await expect(rows(page, "Cards")).toContainText("Verified")
  await press(page, "Sign it out")
  await submit(page, "Sign it out")
  expect((await bo.api.send("GET", "/me")).status).toBe(401)
  expect(await savedText(page, "Export their data")).toMatch(/^PK/)
  await press(page, "Mark as a leaver")
  await submit(page, "Mark as a leaver")
  await press(page, "Erase")
  await page.getByRole("checkbox", { name: "Pay records" }).check()
  await submit(page, "Erase for good", {
    "Reason for keeping them": "Tax law",
    "Keep until": "2099-01-01",
  })
  await expect(rows(page, "Workers")).toHaveText([/^Ada/])
  await field(page, "Show").selectOption("erased")
  await follow(page, bo.fullName)
  await expect(page.getByText("pay records are kept until 1 Jan 2099")).toBeVisible()
})

test("an owner manages staff, keys and retention, by keyboard too", async ({ page, server }) => {
  const { company } = await arrangeFirm(server)
  await openOffice(page, server, company)
  await follow(page, "Company")
  await press(page, "Remove")
  await press(dialog(page), "Remove")
  await expect(page.getByRole("alert")).toContainText("can't lose its last owner")
  await page.keyboard.press("Escape")

  const invite = page.getByRole("button", { name: "Invite to the office" })
  await invite.press("Enter")
  await expect(field(page, "Full name")).toBeFocused()
  for (const typed of ["Pat Demo", newAddress(), "Payroll", ""]) {
    await page.keyboard.type(typed)
    await page.keyboard.press("Tab")
  }
  await page.keyboard.press("Enter")
  await expect(rows(page, "Staff").first()).toHaveText(/Pat Demo.*Payroll/)
  await expect(invite).toBeFocused()

  await follow(page, "Keys")
  await press(page, "Make a key")
  await fill(page, { Name: "Wages" })
  await field(page, "Role").selectOption("payroll")
  await press(page, "Make the key")
  const program = apiClient(server.url, await page.getByRole("code").innerText())
  await program.get("/admin/attendance")
  await submit(page, "Done")
  await follow(page, "Access log")
  await expect(rows(page, "Access log").first()).toHaveText(/WagesPayroll.*Read visitsAda Sample/)

  await follow(page, "Retention")
  await press(page.getByRole("listitem").filter({ hasText: "Positions" }), "Change")
  await fill(page, { "Days to keep them": "30" })
  await press(page, "See what it deletes")
  await expect(dialog(page)).toContainText("This deletes 1 position")
  expect((await company.admin.get("/admin/retention")).days.positions).toBeNull()
  await submit(page, "Set the period")
  expect((await company.admin.get("/admin/retention")).days.positions).toBe(30)
})

test("Today counts visitors, and warns of a site where no warden has a link", async ({
  page,
  server,
}) => {
  const { company, wharf, yard } = await arrangeFirm(server)
  await linkTo(company.admin, wharf)
  await company.admin.post(
    `/admin/sites/${yard.id}/arrivals`,
    gateEntry({ visitor: { fullName: "Vic Sample" } }),
  )
  await openOffice(page, server, company, { role: "site_manager", siteIds: [wharf.id, yard.id] })
  await expect(rows(page, "Sites")).toHaveText([
    "Example Wharf1 workerAda Sample",
    "Example Yard0 workers and 1 visitor",
  ])
  await expect(page.getByText(/^No fire warden/)).toHaveText([/Example Yard/])
  await expect(page.getByText("Nothing needs attention")).toBeHidden()
  await follow(page, "Give a warden a link")
  await expect(page).toHaveURL(`/office/sites/${yard.id}/wardens`)
})

test("a leaver's last week reaches the payroll file, and is marked paid", async ({
  page,
  server,
}) => {
  const { company, bo, yard } = await arrangeFirm(server)
  await addHours(company, bo, yard, "2026-07-14", false)
  await company.admin.post(`/admin/workers/${bo.id}/deactivate`)
  await openOffice(page, server, company, { role: "payroll" })
  await page.goto("/office/pay/hours")
  expect(await savedText(page, "Save CSV for payroll")).toMatch(/Bo <b>.*,8,awaiting/)
  await follow(page, bo.fullName)
  await press(page, "Mark as paid")
  await submit(page, "Mark as paid")
  expect((await company.admin.get("/admin/pay-periods")).items).toMatchObject([{ state: "paid" }])
})
