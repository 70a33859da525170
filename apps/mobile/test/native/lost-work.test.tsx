import { randomUUID } from "node:crypto"
import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import {
  eventually,
  intercept,
  openTab,
  press,
  reachHome,
  restart,
  sampleFiles,
  see,
} from "./support/app"
import { seedWithRams, signRams } from "./support/documents"

const NOTICE = "The server no longer has something that you sent"
const LISTS = ["/me", "/assignments", "/certifications", "/pay-periods", "/claims"]

async function reopenAndRead() {
  await restart()
  await see("All synced")
  const { records } = await require("@/services/session/session").currentAccount()
  await records.client.refetchQueries({ type: "active" })
}

test("Home lists what a restored server has lost, until the worker has read it", async () => {
  const { company, worker, site } = await seedWithRams()
  const send = (path: string, body = {}) =>
    worker.api.post(path, { clientId: randomUUID(), ...body })
  const photo = await sampleFiles().photoJpeg()
  const addCard = async (type: string) =>
    send("/certifications", {
      type,
      number: "0123",
      expiresOn: "2099-01-31",
      photoUrl: await worker.upload("certification", photo),
    })
  const date = new Date().toLocaleDateString("en-CA")
  const period = await company.admin.post("/admin/pay-periods", {
    workerId: worker.id,
    start: "2026-03-02",
    end: "2026-03-08",
    entries: [{ date: "2026-03-02", hours: 8, siteId: site.id }],
  })
  const backup = await Promise.all(LISTS.map((path) => worker.api.get(path)))

  await addCard("CSCS")
  await addCard("First aid")
  await send(`/pay-periods/${period.id}/confirm`, { revision: 1 })
  await send("/claims", {
    date,
    category: "travel",
    amountPence: 1250,
    description: "Parking",
    receiptUrls: [await worker.upload("receipt", photo)],
  })
  await send("/me/deletion")
  await reachHome(worker)
  await openTab("Profile")
  await press(/^First aid/)
  await press("Remove")
  await press("Remove card")
  await signRams()
  await reopenAndRead()
  expect(screen.queryByText(NOTICE)).toBeNull()

  LISTS.forEach((path, index) => intercept(`GET ${path}`, async () => Response.json(backup[index])))
  await reopenAndRead()
  await see(NOTICE)
  await reopenAndRead()
  const list = await see(/Sign Working at height/)
  expect(String(list.children[0]).split("\n").slice(1).sort()).toEqual([
    "Add CSCS",
    "Claim £12.50",
    "Confirm hours for 2 Mar to 8 Mar 2026",
    "Request data deletion",
    "Sign Working at height",
  ])

  await press("I understand")
  await eventually(() => expect(screen.queryByText(NOTICE)).toBeNull())
  await reopenAndRead()
  expect(screen.queryByText(NOTICE)).toBeNull()
})
