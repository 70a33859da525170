import { afterAll, expect, test } from "vitest"
import { checkIn, checkOut, hoursAgo } from "./support/check-in"
import { keyFor, linkTo, namesIn } from "./support/roll-call"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

const crewOf = (...names: string[]) =>
  Promise.all(names.map((fullName) => company.addWorker({ fullName })))
const rollCall = (site) => admin.get(`/admin/sites/${site.id}/roll-call`)

test("each person is on one list: on site, just left or not seen", async () => {
  const crew = await crewOf("Zoe In", "Émile Back", "Left 14", "Left 16", "Auto", "Auto Old", "New")
  const [zoe, back, left14, left16, auto, autoOld] = crew
  const site = await company.addSite(crew)
  const shift = async (worker, from: string, to?: string, method = "manual") => {
    const record = await atTime(`2025-07-${from}+01:00`, () => checkIn(worker, site))
    if (to) await atTime(`2025-07-${to}+01:00`, () => checkOut(worker, record, { method }))
  }
  await shift(zoe, "02T07:00")
  await shift(back, "02T07:00", "02T11:50", "auto_geofence")
  await shift(back, "02T11:55")
  await shift(left14, "02T07:00", "02T11:46")
  await shift(left16, "02T07:00", "02T11:44")
  await shift(auto, "01T18:00", "02T00:10", "auto_geofence")
  await shift(autoOld, "01T18:00", "01T23:50", "auto_geofence")

  const list = await atTime("2025-07-02T12:00+01:00", () => rollCall(site))
  expect(list.onSite).toMatchObject([
    { fullName: "Émile Back", since: "2025-07-02T10:55:00.000Z" },
    { workerId: zoe.id, trade: "Joiner", overdue: false, deactivated: false },
  ])
  expect(list.justLeft).toMatchObject([
    { fullName: "Auto", reason: "signed_out_automatically" },
    { fullName: "Left 14", reason: "checked_out" },
  ])
  expect(namesIn(list.notSeen)).toEqual(["Auto Old", "Left 16", "New"])
})

test("field case: in at 18:30 and out at 07:10 is one record, on the roll call at 02:00", async () => {
  const [worker] = await crewOf("Night Shift")
  const site = await company.addSite([worker])
  const shift = await atTime("2026-01-05T18:30Z", () => checkIn(worker, site))
  expect((await atTime("2026-01-06T02:00Z", () => rollCall(site))).onSite).toMatchObject([
    { since: "2026-01-05T18:30:00.000Z", overdue: false },
  ])
  await atTime("2026-01-06T07:10Z", () => checkOut(worker, shift))
  expect((await worker.api.get("/attendance")).items).toMatchObject([
    { checkOutAt: "2026-01-06T07:10:00.000Z", reviewFlags: [] },
  ])
})

test("nobody on site drops off, for the admin or the warden, whatever is withdrawn", async () => {
  const crew = await crewOf("Deactivated", "Overdue", "Unassigned", "Gone", "Never Came")
  const [deactivated, overdue, unassigned, gone] = crew
  const site = await company.addSite(crew)
  await checkIn(deactivated, site)
  await checkIn(overdue, site, { checkInAt: hoursAgo(24 * 40) })
  await checkIn(unassigned, site)
  for (const { id } of [deactivated, gone]) await admin.post(`/admin/workers/${id}/deactivate`)
  const assignedWorkerIds = [deactivated.id, overdue.id, gone.id]
  await admin.patch(`/admin/sites/${site.id}`, { active: false, assignedWorkerIds })

  const { generatedAt: _, ...list } = await rollCall(site)
  expect(list).toMatchObject({
    onSite: [{ deactivated: true }, { overdue: true }, { fullName: "Unassigned" }],
    notSeen: [{ fullName: "Gone" }, { fullName: "Never Came" }],
  })
  expect(list.onSite).toMatchObject(
    (await (await linkTo(admin, site)).api.get("/roll-call/list")).onSite,
  )
})

test("someone unassigned or deactivated stays under not seen for a day, for every role", async () => {
  const crew = await crewOf("Deactivated", "Unassigned")
  const site = await company.addSite(crew)
  await admin.patch(`/admin/sites/${site.id}`, { assignedWorkerIds: [crew[0].id] })
  await admin.post(`/admin/workers/${crew[0].id}/deactivate`)
  const manager = await keyFor(server, admin, "site_manager", [site.id])
  const { api } = await linkTo(admin, site)
  const notSeenAfter = (hours: number) =>
    atTime(hoursAgo(-hours), async () => {
      const lists = [
        rollCall(site),
        manager.get(`/admin/sites/${site.id}/roll-call`),
        api.get("/roll-call/list"),
      ]
      return (await Promise.all(lists)).map(({ notSeen }) => namesIn(notSeen))
    })
  expect(await notSeenAfter(23)).toEqual(Array(3).fill(["Deactivated", "Unassigned"]))
  expect(await notSeenAfter(25)).toEqual([[], [], []])
})

test("after an automatic sign-out, a return and a check-out, the latest record decides", async () => {
  const [worker] = await crewOf("Back And Forth")
  const site = await company.addSite([worker])
  const at = (time: string, work) => atTime(`2026-02-03T${time}Z`, work)
  const morning = await at("07:00", () => checkIn(worker, site))
  await at("09:00", () => checkOut(worker, morning, { method: "auto_geofence" }))
  const afternoon = await at("09:30", () => checkIn(worker, site))
  await at("15:00", () => checkOut(worker, afternoon))
  expect((await at("15:10", () => rollCall(site))).justLeft).toMatchObject([
    { reason: "checked_out" },
  ])
  expect(await at("16:00", () => rollCall(site))).toMatchObject({
    justLeft: [],
    notSeen: [{ workerId: worker.id }],
  })
})

test("namesakes get the least hint that tells them apart, and nobody else gets one", async () => {
  const crew = [
    ["Ann Alone", "Joiner", "ann.alone@example.com"],
    ["Bo Both", "Joiner", "bo.both@example.com"],
    ["Bo Both", "Roofer", "bo.both2@example.com"],
    ["Jo Same", "Joiner", "jo.same@example.com"],
    ["Jó Same", "Joiner", "jo.same82@example.com"],
    ["Max Twin", "Joiner", "max.twin@example.com"],
    ["Max Twin", "Joiner", "max.twin@mail.example.com"],
    ["Pat Pair", "Joiner", "pat.pair@example.com"],
    ["Pat Pair", "Joiner", "p.pair@example.com"],
  ].map(([fullName, trade, email]) => company.inviteWorker({ fullName, trade, email }))
  const site = await company.addSite(await Promise.all(crew))
  const { notSeen } = await (await linkTo(admin, site)).api.get("/roll-call/list")
  expect(notSeen.flatMap(({ hint }) => hint ?? []).sort()).toEqual([
    "e-mail j…82",
    "e-mail j…me",
    "e-mail m…in@e…",
    "e-mail m…in@m…",
    expect.stringMatching(/^ref \w{6}$/),
    expect.stringMatching(/^ref \w{6}$/),
  ])
})
