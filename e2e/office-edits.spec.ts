import { samplePdf } from "../apps/backend/test/support/sample-files"
import { addStaff } from "../apps/backend/test/support/staff"
import { addHours } from "../apps/backend/test/support/work-history"
import {
  arrangeFirm,
  dialog,
  expect,
  field,
  fill,
  openOffice,
  press,
  rows,
  submit,
  test,
} from "./support/office"

test("no form undoes what someone else changed while it was open", async ({ page, server }) => {
  const { company, ada, wharf, yard, visit } = await arrangeFirm(server)
  const { admin } = company
  const sitePath = `/admin/sites/${wharf.id}`
  await openOffice(page, server, company)
  async function saveAfterWarning(button = "Save", warning = "with yours") {
    await press(dialog(page), button)
    await expect(dialog(page).getByRole("alert")).toContainText(warning)
    await submit(page, button)
  }

  const rams = await company.addDocument(await samplePdf())
  await page.goto(`/office/sites/${wharf.id}`)
  await press(page, "Choose RAMS")
  await dialog(page).getByRole("checkbox").check()
  const theirRams = await company.addDocument(await samplePdf())
  await admin.patch(sitePath, { ramsDocIds: [theirRams.id] })
  await saveAfterWarning()
  expect((await admin.get(sitePath)).ramsDocIds.sort()).toEqual([rams.id, theirRams.id].sort())

  await press(page, "Edit the details")
  await fill(page, { "Site name": "Example Quay" })
  await admin.patch(sitePath, { assemblyPoint: "North car park" })
  await saveAfterWarning()
  await press(page, "Edit the agreement")
  await fill(page, { "Polish (optional)": "Zasady." })
  await admin.patch(sitePath, { agreementTranslations: { ro: "Reguli." } })
  await saveAfterWarning()
  expect(await admin.get(sitePath)).toMatchObject({
    name: "Example Quay",
    assemblyPoint: "North car park",
    agreementTranslations: { pl: "Zasady.", ro: "Reguli." },
  })

  const link = await admin.post(`${sitePath}/roll-call-links`, { label: "Gate", canSignIn: true })
  await page.goto(`/office/sites/${wharf.id}/wardens`)
  await press(page, "Edit")
  await fill(page, { "Whose link is it?": "North gate" })
  await admin.patch(`${sitePath}/roll-call-links/${link.id}`, { canSignIn: false })
  await saveAfterWarning()
  expect((await admin.get(`${sitePath}/roll-call-links`)).items).toMatchObject([
    { label: "North gate", canSignIn: false },
  ])

  await addStaff(server, company, {
    fullName: "Pat Demo",
    role: "site_manager",
    siteIds: [wharf.id, yard.id],
  })
  const pat = (await admin.get("/admin/staff")).items.find(({ role }: any) => role !== "owner")
  const patsRow = rows(page, "Staff").filter({ hasText: "Pat" })
  await page.goto("/office/company")
  await press(patsRow, "Edit")
  await fill(page, { "Full name": "Pat Sample" })
  await admin.patch(`/admin/staff/${pat.id}`, { siteIds: [yard.id] })
  await saveAfterWarning()
  await expect(patsRow).toContainText(/Pat Sample.*Example Yard/)
  await expect(patsRow).not.toContainText("Example Quay")

  await page.goto(`/office/people/${ada.id}`)
  await press(page, "Edit")
  await fill(page, { Trade: "Roofer" })
  await admin.patch(`/admin/workers/${ada.id}`, { requiredCertTypes: ["IPAF"] })
  await saveAfterWarning()
  expect(await admin.get(`/admin/workers/${ada.id}`)).toMatchObject({
    trade: "Roofer",
    requiredCertTypes: ["IPAF"],
  })

  const startedAt = "2026-07-14T06:00:00.000Z"
  await page.goto(`/office/records/visits/${visit.id}`)
  await press(page, "Correct the times")
  await fill(page, { "Out (UK time)": "2026-07-14T17:15", Reason: "Stayed for the pour" })
  await admin.patch(`/admin/attendance/${visit.id}`, { startedAt, reason: "Opened the gate" })
  await saveAfterWarning("Save the correction")
  expect(await admin.get(`/admin/attendance/${visit.id}`)).toMatchObject({
    startedAt,
    endedAt: "2026-07-14T16:15:00.000Z",
  })

  const { id } = await addHours(company, ada, wharf, "2026-07-14", false)
  await page.goto(`/office/pay/hours/${id}`)
  await press(page, "Correct the hours")
  await field(page, "Hours").first().fill("9")
  await admin.patch(`/admin/pay-periods/${id}`, {
    entries: [{ date: "2026-07-14", siteId: wharf.id, hours: 4 }],
  })
  await saveAfterWarning("Send to the worker", "replace theirs")
  expect((await admin.get(`/admin/pay-periods/${id}`)).entries[0].hours).toBe(9)
})

test("a new first day of the draft moves its last day too", async ({ page, server }) => {
  await openOffice(page, server, (await arrangeFirm(server)).company)
  await page.goto("/office/pay?start=2026-06-01")
  await press(page, "Week before")
  await field(page, "From").fill("2026-07-13")
  await expect(field(page, "To")).toHaveValue("2026-07-19")
  await expect(rows(page, "Draft hours")).toHaveText([/Ada/])
})

test("payroll enters hours for a worker with no visit", async ({ page, server }) => {
  const { company, bo, yard } = await arrangeFirm(server)
  await openOffice(page, server, company, { role: "payroll" })
  await page.goto(`/office/people/${bo.id}`)
  async function enter() {
    await press(page, "Enter hours")
    await fill(page, { Day: "2026-07-15", Hours: "7:30" })
    await field(page, "Site").selectOption(yard.id)
    await press(page, "Send to the worker")
  }
  await enter()
  await expect(dialog(page)).toBeHidden()
  await enter()
  await expect(dialog(page).getByRole("alert")).toContainText("already has hours")
  expect((await bo.api.get("/pay-periods")).items).toMatchObject([
    {
      start: "2026-07-13",
      end: "2026-07-19",
      entries: [{ date: "2026-07-15", siteId: yard.id, hours: 7.5 }],
    },
  ])
})
