import { describe, expect, test } from "@jest/globals"
import { act, screen } from "@testing-library/react-native"
import { skipTime } from "./doubles/clock"
import {
  eventually,
  holdReplies,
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
import { addReceipt, draftsOnDisk, openExpenses, seePayStatus, startClaim } from "./support/pay"

const awaitRefresh = () => act(async () => skipTime(10_000))

async function openPeriod(dates: RegExp, start: string, end: string) {
  const { company, worker, site } = await seed()
  const entries = [start, end].map((date) => ({ date, hours: 7.5, siteId: site.id }))
  const period = await company.admin.post("/admin/pay-periods", {
    workerId: worker.id,
    start,
    end,
    entries,
  })
  await reachHome(worker)
  await openTab("Pay")
  await press(dates)
  return { admin: company.admin, worker, period }
}

describe("hours", () => {
  test("check 9: a dispute needs a real reason; resolved, the period can be confirmed offline", async () => {
    const { admin, worker, period } = await openPeriod(
      /^2 Mar to 8 Mar 2026/,
      "2026-03-02",
      "2026-03-08",
    )
    await press("Dispute")
    await type("Reason", "Wrong")
    await press("Send dispute")
    await see("Say what is wrong in at least 10 characters.")
    await type("Reason", "Sunday was nine hours")
    await press("Send dispute")
    await seePayStatus("Disputed")
    expect(await listOn(worker, "/pay-periods")).toMatchObject([{ state: "disputed" }])

    await admin.post(`/admin/pay-periods/${period.id}/state`, {
      state: "resolved",
      adminNote: "See the gate log.",
    })
    await awaitRefresh()
    await seePayStatus("Awaiting")
    await see("See the gate log.")

    await phone.setAirplaneMode(true)
    await press("Confirm")
    await press("Confirm and lock")
    await seePayStatus("Waiting to send")
    expect(screen.queryByRole("button", { name: "Dispute" })).toBeNull()
    await phone.setAirplaneMode(false)
    await seePayStatus("Confirmed")
    expect(await listOn(worker, "/pay-periods")).toMatchObject([
      { state: "confirmed", revision: 2 },
    ])
  })

  test("a typed reason outlives a kill; a correction shows before and after, with every note", async () => {
    const { admin, period } = await openPeriod(/^2 Mar to/, "2026-03-02", "2026-03-08")
    const path = `/admin/pay-periods/${period.id}`
    await press("Dispute")
    await type("Reason", "Sunday was longer")
    await restart()
    await openTab("Pay")
    await press(/^2 Mar to/)
    await press("Dispute")
    expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("Sunday was longer")
    await press("Send dispute")
    await seePayStatus("Disputed")

    const [monday, sunday] = period.entries
    await admin.patch(path, {
      entries: [monday, { ...sunday, hours: 9 }],
      adminNote: "From the gate log",
    })
    await admin.patch(path, { entries: [monday, { ...sunday, hours: 9.3333 }] })
    await admin.post(`${path}/state`, { state: "resolved", adminNote: "Sorry about that" })
    await awaitRefresh()
    for (const words of [
      "Was 7 h 30 min, now 9 h 20 min",
      "“Sunday was longer”",
      "“From the gate log”",
      "“Sorry about that”",
      "16 h 50 min",
    ])
      await see(words)
    await press("Dispute")
    expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("")
    await press("Back")

    await admin.post(`${path}/state`, { state: "void", adminNote: "Wrong week" })
    await awaitRefresh()
    await seePayStatus("Withdrawn")
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull()
  })

  test.each([
    ["2026-03-29", "2026-03-30", "29 Mar to 30 Mar 2026", ["Sun 29 Mar", "Mon 30 Mar"]],
    ["2026-10-25", "2026-10-26", "25 Oct to 26 Oct 2026", ["Sun 25 Oct", "Mon 26 Oct"]],
  ])(
    "field case: pay-period dates don't move across the clock change of %s",
    async (start, end, dates, days) => {
      await openPeriod(new RegExp(`^${dates}`), start, end)
      for (const words of [dates, "15 hours", ...days]) await see(words)
    },
  )
})

describe("expenses", () => {
  test("check 10: a claim with a PDF shows submitted, and then paid", async () => {
    const { company, worker } = await startClaim()
    await press("Choose date from a calendar")
    await phone.pickDate("2026-03-30")
    await see("Monday 30 March 2026")
    await addReceipt("parking.pdf")
    await press("Submit claim")
    await seePayStatus("Submitted")
    const [claim] = await listOn(worker, "/claims")
    expect(claim).toMatchObject({ amountPence: 1250, date: "2026-03-30", category: "travel" })
    expect(draftsOnDisk()).toEqual([])

    await company.admin.post(`/admin/claims/${claim.id}/state`, { state: "paid" })
    await awaitRefresh()
    await seePayStatus("Paid")
    expect(screen.queryByText("Still to come")).toBeNull()
    await press(/^Receipt 1/)
    await eventually(() => expect(phone.openPdf).toMatchObject({ pageCount: 1 }))
  })

  test("field case: a claim refused with 422 returns to draft, and the certification behind it is sent", async () => {
    const { worker } = await startClaim()
    await addReceipt("till.jpg")
    await addReceipt("parking.pdf")
    await phone.setAirplaneMode(true)
    await press("Submit claim")
    await seePayStatus("Waiting to send")
    const { queue } = await require("@/services/session/session").currentAccount()
    const { newId } = require("@/services/device/crypto")
    const files = [{ id: newId(), type: "image/jpeg", bytes: await sampleFiles().photoJpeg() }]
    const payload = { type: "CSCS", number: "0123 4567", expiresOn: "2099-01-31" }
    await act(() => queue.add({ kind: "addCertification", clientId: newId(), payload, files }))

    // With no screen mounted.
    await phone.kill()
    phone.airplaneMode = false
    intercept("POST /claims", refuse(422, "Say which car park it was."))
    await phone.wakeInBackground()
    expect(await listOn(worker, "/certifications")).toMatchObject([payload])
    expect(await listOn(worker, "/claims")).toEqual([])

    mendWire()
    await restart()
    await openExpenses()
    await press(/^£12\.50.*Not accepted/)
    await see("Say which car park it was.")
    await see("till.jpg")
    await see("parking.pdf")
    await type("Description", "Parking in Example Street")
    await press("Submit claim")
    await seePayStatus("Submitted")
    expect(await listOn(worker, "/claims")).toMatchObject([
      {
        amountPence: 1250,
        description: "Parking in Example Street",
        receipts: [{ type: "image/jpeg" }, { type: "application/pdf" }],
      },
    ])
    expect(draftsOnDisk()).toEqual([])
  })

  test("one bad file in a pick is named, and the good ones are kept", async () => {
    await startClaim()
    const pdf = await sampleFiles().samplePdf(1)
    phone.nextPick = [
      { name: "hotel.pdf", bytes: pdf },
      { name: "half.pdf", bytes: pdf.subarray(0, 200) },
      { name: "train.pdf", bytes: pdf },
    ]
    await press("Add receipt")
    await press("Choose a PDF")
    await see(/^“half.pdf” was not added. That PDF is cut short/)
    await see("hotel.pdf")
    await see("train.pdf")
    await addReceipt("whole.pdf")
    expect(screen.queryByText(/was not added/)).toBeNull()
  })

  test("a receipt opens while its claim is waiting to send", async () => {
    await startClaim()
    await addReceipt("parking.pdf")
    await phone.setAirplaneMode(true)
    await press("Submit claim")
    await seePayStatus("Waiting to send")
    await press(/^Receipt 1/)
    await eventually(() => expect(phone.openPdf).toMatchObject({ pageCount: 1 }))
  })

  test("field case: killed after the first of two receipts uploads, one claim has both", async () => {
    const { worker } = await startClaim()
    await addReceipt("till.jpg")
    await addReceipt("parking.pdf")
    const uploads = holdReplies("POST /uploads")
    await press("Submit claim")
    await eventually(() => expect(uploads.count).toBe(1))
    await phone.kill()
    mendWire()
    await phone.launch()
    await see("All synced")
    expect(await listOn(worker, "/claims")).toMatchObject([
      { receipts: [{ type: "image/jpeg" }, { type: "application/pdf" }] },
    ])
  })

  test("field case: the picker's cache is emptied and the app's folder moves before sync", async () => {
    const { worker } = await startClaim()
    async function updateApp() {
      await phone.kill()
      phone.purgeCache()
      phone.moveAppFolder()
      await phone.launch()
    }
    await addReceipt("till.jpg")
    await phone.setAirplaneMode(true)
    await updateApp()
    await openExpenses()
    await press(/^£12\.50/)
    await press("Submit claim")
    await seePayStatus("Waiting to send")
    await updateApp()
    await phone.setAirplaneMode(false)
    await see("All synced")
    expect(await listOn(worker, "/claims")).toMatchObject([{ receipts: [{ type: "image/jpeg" }] }])
  })
})
