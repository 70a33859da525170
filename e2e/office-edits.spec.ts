import { randomUUID } from "node:crypto"
import type { Page } from "@playwright/test"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import { addStaff } from "../apps/backend/test/support/staff"
import { addHours } from "../apps/backend/test/support/work-history"
import {
  arrangeFirm,
  dialog,
  expect,
  field,
  fill,
  newAddress,
  openOffice,
  press,
  rows,
  savedText,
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

test.describe("a change that lands while a save is on its way", () => {
  const beforeNextSave = (page: Page, change: () => Promise<unknown>) => {
    let changed: Promise<unknown>
    return page.route("/admin/**", async (route) => {
      if (route.request().method() === "PATCH") await (changed ??= change())
      await route.continue()
    })
  }
  async function refused(page: Page, button: string, warning: string) {
    await press(dialog(page), button)
    await expect(dialog(page)).toContainText(warning)
  }

  test("stays in a site's lists", async ({ page, server }) => {
    const { company, wharf } = await arrangeFirm(server)
    const { admin } = company
    const path = `/admin/sites/${wharf.id}`
    const buffer = Buffer.from(await samplePdf())
    const theirRams = await company.addDocument(buffer)
    await admin.patch(path, { requiredPpe: [] })
    await openOffice(page, server, company)
    await page.goto(`/office/sites/${wharf.id}`)

    await press(page, "Upload a RAMS")
    await fill(page, { Title: "Roofing" })
    await field(page, "PDF").setInputFiles({ name: "a.pdf", mimeType: "application/pdf", buffer })
    await beforeNextSave(page, () => admin.patch(path, { ramsDocIds: [theirRams.id] }))
    await refused(page, "Upload", "just changed")
    await submit(page, "Upload")
    expect((await admin.get(path)).rams).toMatchObject([{ id: theirRams.id }, { title: "Roofing" }])

    await press(page, "Edit the details")
    await field(page, "Hard hat").check()
    await beforeNextSave(page, () => admin.patch(path, { requiredPpe: ["gloves"] }))
    await refused(page, "Save", "just changed")
    await refused(page, "Save", "with yours")
    await submit(page, "Save")
    expect((await admin.get(path)).requiredPpe.sort()).toEqual(["gloves", "hard_hat"])
  })

  test("stays in a worker's hours", async ({ page, server }) => {
    const { company, ada, wharf } = await arrangeFirm(server)
    const { id } = await addHours(company, ada, wharf, "2026-07-14", false)
    const path = `/admin/pay-periods/${id}`
    await openOffice(page, server, company)
    await page.goto(`/office/pay/hours/${id}`)
    await press(page, "Correct the hours")
    await field(page, "Hours").first().fill("9")
    const entries = [{ date: "2026-07-14", siteId: wharf.id, hours: 4 }]
    await beforeNextSave(page, () => company.admin.patch(path, { entries }))
    await refused(page, "Send to the worker", "just changed")
    await refused(page, "Send to the worker", "replace theirs")
    expect((await company.admin.get(path)).entries).toMatchObject(entries)
  })

  test("stays on a worker, a member of staff and a warden's link", async ({ page, server }) => {
    const { company, ada, wharf } = await arrangeFirm(server)
    const { admin } = company
    const links = `/admin/sites/${wharf.id}/roll-call-links`
    const link = await admin.post(links, { label: "Gate", canSignIn: true })
    const pat = await admin.post("/admin/staff", {
      fullName: "Pat Demo",
      email: newAddress(),
      role: "owner",
    })
    await openOffice(page, server, company)

    await page.goto(`/office/people/${ada.id}`)
    await press(page, "Edit")
    const worker = `/admin/workers/${ada.id}`
    await beforeNextSave(page, () => admin.patch(worker, { requiredCertTypes: ["IPAF"] }))
    await submit(page, "Save", { Trade: "Roofer" })

    await page.goto("/office/company")
    await press(rows(page, "Staff").filter({ hasText: "Pat Demo" }), "Edit")
    await beforeNextSave(page, () => admin.patch(`/admin/staff/${pat.id}`, { role: "payroll" }))
    await submit(page, "Save", { "Full name": "Pat Sample" })

    await page.goto(`/office/sites/${wharf.id}/wardens`)
    await press(page, "Edit")
    await beforeNextSave(page, () => admin.patch(`${links}/${link.id}`, { canSignIn: false }))
    await submit(page, "Save", { "Whose link is it?": "North gate" })
    await expect(rows(page, "Warden links")).toContainText(["North gate"])
    await press(page, "Edit")
    await submit(page, "Save")

    expect([
      await admin.get(worker),
      (await admin.get("/admin/staff")).items.find(({ id }: any) => id === pat.id),
      ...(await admin.get(links)).items,
    ]).toMatchObject([
      { trade: "Roofer", requiredCertTypes: ["IPAF"] },
      { fullName: "Pat Sample", role: "payroll" },
      { label: "North gate", canSignIn: false },
    ])
  })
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

test("hours confirmed while the payroll file is being saved are marked paid with it", async ({
  page,
  server,
}) => {
  const { company, ada, bo, wharf } = await arrangeFirm(server)
  async function confirmHours(worker: any) {
    const { id } = await addHours(company, worker, wharf, "2026-07-14", false)
    await worker.api.post(`/pay-periods/${id}/confirm`, { clientId: randomUUID(), revision: 1 })
  }
  await confirmHours(ada)
  await openOffice(page, server, company, { role: "payroll" })
  await page.goto("/office/pay/hours")
  await page.route(/format=csv/, (route) => confirmHours(bo).then(() => route.continue()))
  expect(await savedText(page, "Save CSV for payroll")).toContain(bo.id)
  await press(page, "Mark many paid")
  await submit(page, "Mark as paid")
  expect((await company.admin.get("/admin/pay-periods?payable=true")).items).toEqual([])
})
