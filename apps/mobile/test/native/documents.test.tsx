import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  button,
  checkInAt,
  dropReply,
  dropRequest,
  eventually,
  form,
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
} from "./support/app"
import {
  downloaded,
  openRams,
  RAMS_TITLE,
  readAndDraw,
  seedWithRams,
  signRams,
} from "./support/documents"

test("a RAMS is signed only from its end, a full disk loses nothing, and the stamped copy is shared", async () => {
  const { worker } = await seedWithRams()
  await reachHome(worker)
  await openTab("Documents")
  await fireEvent.press(await screen.findByRole("radio", { name: "Policy" }))
  await see("None of this type")
  await see("This filter hides something that you need to sign")
  await openTab("Home")
  await openTab("Documents")
  await see("To sign")
  await fireEvent.press(screen.getByRole("radio", { name: "RAMS" }))
  await openRams()
  await see("Page 1 of 3")
  await phone.scrollPdf(2)
  expect(button("Read and sign")).toBeDisabled()
  await phone.scrollPdf(1)
  await readAndDraw()
  await press("Cancel")
  await screen.findByLabelText("Your signature")
  await press("Continue")

  phone.diskFull = true
  await press("Confirm and sign")
  await see(/storage is full/)
  expect(await listOn(worker, "/signing-history")).toEqual([])
  phone.diskFull = false
  await press("Confirm and sign")

  await press("Stamped copy")
  await see("Page 1 of 4")
  await press("Save or share")
  await eventually(() => expect(phone.shared).toHaveLength(1))
  expect(phone.shared[0]!.name).toBe(`${RAMS_TITLE} - Stamped copy of version 1.pdf`)
  const [{ stampedCopyUrl }] = await listOn(worker, "/assignments")
  expect(Buffer.from(phone.shared[0]!.bytes).equals(await worker.api.get(stampedCopyUrl))).toBe(
    true,
  )
})

test("a signature made after a cold start with no signal outlives a kill and a lost reply", async () => {
  const { worker, rams } = await seedWithRams()
  await reachHome(worker)
  await downloaded(rams.fileUrl)
  await phone.setAirplaneMode(true)
  await restart()
  await signRams()
  await restart()
  await openTab("Documents")
  await see("Waiting to send")
  await see(/^No connection, last updated/)

  intercept(/^POST .*\/sign$/, dropReply)
  await phone.setAirplaneMode(false)
  await eventually(async () => expect(await listOn(worker, "/signing-history")).toHaveLength(1))
  mendWire()
  await restart()
  await see("All synced")
  await openTab("Documents")
  await see("Stamped")
  expect(await listOn(worker, "/signing-history")).toHaveLength(1)
})

test("a new version must be read afresh, and the copy signed earlier stays available", async () => {
  const { company, worker, rams } = await seedWithRams()
  async function reissue(pages: number) {
    const file = await sampleFiles().samplePdf(pages)
    await company.admin.post(
      `/admin/documents/${rams.id}/versions`,
      form({ type: "rams", title: RAMS_TITLE }, file),
    )
    await phone.setAirplaneMode(true)
    await phone.setAirplaneMode(false)
    await see(`Page 1 of ${pages}`)
    expect(button("Read and sign")).toBeDisabled()
  }
  await reachHome(worker)
  await signRams()
  await eventually(() => button("Stamped copy"))
  await reissue(5)
  await readAndDraw()
  await reissue(6)
  expect(screen.queryByText("Confirm and sign")).toBeNull()
  expect(await listOn(worker, "/signing-history")).toMatchObject([{ version: 1 }])

  await press("Earlier versions")
  await press(/^Version 1/)
  await see("Stamped copy of version 1")
  await see("Page 1 of 4")
})

test("a file that is missing or damaged can't be signed, and a refused signature says why", async () => {
  const { worker, rams } = await seedWithRams()
  intercept(/^GET \/files/, dropRequest)
  await reachHome(worker)
  await openRams()
  await see("Not on this phone yet")
  expect(button("Read and sign")).toBeDisabled()

  mendWire()
  intercept(/^POST .*\/sign$/, refuse(422, "That signature is blank."))
  await press("Try again")
  await readAndDraw()
  await press("Confirm and sign")
  await see("That signature is blank.")
  await phone.setAirplaneMode(true)
  await phone.scrollPdf(1)
  await readAndDraw()
  await press("Confirm and sign")
  await see("Waiting to send")
  await press("Back")
  await see("Signed")
  await eventually(() => expect(screen.queryByText("That signature is blank.")).toBeNull())

  phone.files.set(await downloaded(rams.fileUrl), Buffer.from("%PDF-1.7 damaged"))
  await restart()
  await phone.setAirplaneMode(false)
  await see("1 not accepted")
  await openRams()
  await see("This PDF won't open")
  expect(button("Read and sign")).toBeDisabled()
})

test("a download gives way to a check-in and its signature, then starts again", async () => {
  const { worker, rams, site } = await seedWithRams()
  const download = `GET ${rams.fileUrl}`
  const slow = holdReplies(download)
  await reachHome(worker)
  await eventually(() => expect(slow.count).toBe(1))
  const { signal } = phone.sent.find(({ path }) => path === rams.fileUrl)!
  let gaveWay = false
  mendWire()
  intercept("POST /attendance", (_request, deliver) => {
    gaveWay = signal!.aborted
    return deliver()
  })
  await checkInAt(site)
  await see("All synced")
  expect(gaveWay).toBe(true)

  await downloaded(rams.fileUrl)
  const lines = phone.sent.map(({ method, path }) => `${method} ${path}`)
  expect(lines.filter((line) => line === download || line.startsWith("POST")).slice(-5)).toEqual([
    download,
    "POST /attendance",
    "POST /uploads",
    "POST /declarations",
    download,
  ])
})

test("with no signal, Profile lists what was signed, and a copy opened before a restart still opens", async () => {
  const { worker, site } = await seedWithRams()
  await reachHome(worker)
  intercept(/^GET \/signing-history/, dropRequest)
  await checkInAt(site)
  await signRams()
  await press("Stamped copy")
  await see("Page 1 of 4")
  await restart()
  await see("All synced")
  await openTab("Documents")
  await see("Stamped")
  await phone.setAirplaneMode(true)

  await openTab("Profile")
  await see(/^Declaration · /)
  await press(new RegExp(`^${RAMS_TITLE}`))
  await see("Page 1 of 4")
})

test("past the size limit the files opened longest ago go, and a site's RAMS never does", async () => {
  const { createDownloads } = require("@/services/records/downloads")
  const { cacheFolderOf } = require("@/services/records/cache-folder")
  const large = new Uint8Array(40 * 1024 * 1024).fill(1)
  const downloads = createDownloads(
    async () => large,
    cacheFolderOf("ann", new AbortController().signal),
  )
  await downloads.keepOffline(["/files/rams"])
  for (const id of ["rams", "a", "b", "a", "c"])
    await downloads.fetch({ url: `/files/${id}`, type: "application/pdf" })
  const held = [...phone.files.keys()].flatMap((path) => /files\/(\w+)\.pdf$/.exec(path)?.[1] ?? [])
  expect(held.sort()).toEqual(["a", "c", "rams"])
})
