import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import { unzipSync } from "fflate"
import {
  button,
  eventually,
  openTab,
  phone,
  press,
  reachHome,
  restart,
  sampleFiles,
  see,
  seed,
  seeStatus,
} from "./support/app"

const savedZips = () => [...phone.files.keys()].filter((name) => name.endsWith(".zip"))

test("a worker sees how long data is kept and who looked, saves a copy, and signs a lost phone out", async () => {
  const { company, worker } = await seed()
  await company.admin.patch("/admin/retention", { positions: 90, pay: 2190 })
  const receipt = await worker.upload("receipt", await sampleFiles().samplePdf())
  for (const path of ["", "", "/export"])
    await company.admin.get(`/admin/workers/${worker.id}${path}`)
  await reachHome(worker)
  await openTab("Profile")
  await press(/^Your data/)
  await see("Deleted after 90 days.")
  await see("Deleted after 6 years.")

  await phone.setAirplaneMode(true)
  await press("Download my data")
  await see("No connection to the server.")
  await phone.setAirplaneMode(false)
  phone.diskFull = true
  await press("Download my data")
  await see(/storage is full/)
  expect(savedZips()).toEqual([])
  phone.diskFull = false
  await press("Download my data")
  await eventually(() =>
    expect(phone.shared).toMatchObject([{ name: "my-data.zip", mimeType: "application/zip" }]),
  )
  const zip = unzipSync(phone.shared[0]!.bytes)
  const [{ path }] = JSON.parse(Buffer.from(zip["data.json"]!).toString()).files
  expect((await worker.api.get(receipt)).equals(zip[path])).toBe(true)

  await openTab("Who looked")
  await see("Took a copy of all your data.")
  expect(screen.getAllByText("Saw your name or details.")).toHaveLength(1)
  expect(screen.getAllByText("Owner")).toHaveLength(1)

  await openTab("Phones")
  await see("This phone")
  await press("Sign it out")
  await see("Sign that phone out?")
  await phone.setAirplaneMode(true)
  await press("Sign it out")
  await see("No connection to the server.")
  await phone.setAirplaneMode(false)
  await press("Sign it out")
  await eventually(() => expect(screen.queryAllByText(/^Sign (it|that phone) out/)).toEqual([]))
  expect((await worker.api.send("GET", "/me")).status).toBe(401)
  await see("This phone")
})

test("Home says that a deletion request was cancelled, until the worker taps OK", async () => {
  const { company, worker } = await seed()
  const notice = "Your deletion request was cancelled"
  await worker.api.post("/me/deletion", { clientId: worker.id })
  await reachHome(worker)
  await see("Deletion requested")

  await company.admin.post(`/admin/workers/${worker.id}/cancel-deletion`)
  await restart()
  await see(notice)
  expect(button("Scan to check in")).toBeEnabled()
  await press("OK")
  await eventually(() => expect(screen.queryByText(notice)).toBeNull())
  await restart()
  await seeStatus(/on site/i)
  await see("All synced")
  expect(screen.queryByText(notice)).toBeNull()
})
