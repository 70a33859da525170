import { afterAll, expect, onTestFinished, test, vi } from "vitest"
import { checkIn, checkOut, hoursAgo, slowClock } from "./support/check-in"
import { gateEntry, holdDrill, linkTo, namesIn } from "./support/roll-call"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

async function openGate() {
  const worker = await company.addWorker({ fullName: "Flat Battery" })
  const site = await company.addSite([worker])
  const { api } = await linkTo(admin, site, { label: "Main gate", canSignIn: true })
  return { worker, site, gate: api, path: `/admin/sites/${site.id}` }
}

test("a visitor sent three times is on both lists once, until they are signed out", async () => {
  const { gate, path } = await openGate()
  const visitor = { fullName: "<b>Dee</b> Livery", organisation: "=Example Haulage" }
  const arrival = gateEntry({ visitor, by: "Gail", at: hoursAgo(4) })
  await Promise.all([1, 2, 3].map(() => gate.post("/roll-call/arrivals", arrival, slowClock(3))))
  const { visitors } = await admin.get(`${path}/roll-call`)
  expect(visitors).toMatchObject([
    { ...visitor, visitorId: arrival.clientId, enteredBy: "Gail (Main gate)" },
  ])
  expect(Date.parse(visitors[0].since) / 60_000).toBeCloseTo(Date.parse(hoursAgo(1)) / 60_000, 0)
  expect((await gate.get("/roll-call/list")).visitors).toEqual(visitors)

  await gate.post("/roll-call/departures", gateEntry({ visitorId: arrival.clientId }))
  await gate.post("/roll-call/arrivals", arrival)
  await admin.post(`${path}/departures`, gateEntry({ visitorId: arrival.clientId }))
  expect((await gate.get("/roll-call/list")).visitors).toEqual([])
  expect((await admin.get(`${path}/visitors`)).items).toMatchObject([{ signedOutBy: "Main gate" }])
})

test("a worker signed in at the gate is listed once when their own check-in arrives, and leaves with it", async () => {
  // Clear of 03:00, when a second sighting would be of a new working day.
  vi.setSystemTime(new Date().setUTCHours(24 + 12))
  onTestFinished(() => void vi.useRealTimers())
  const { worker, site, gate } = await openGate()
  for (const hours of [2, 1.9]) {
    await gate.post("/roll-call/arrivals", gateEntry({ workerId: worker.id, at: hoursAgo(hours) }))
  }
  const onSite = async () => (await gate.get("/roll-call/list")).onSite
  expect(await onSite()).toMatchObject([{ workerId: worker.id, enteredBy: "Main gate" }])
  expect((await admin.get(`/admin/attendance?siteId=${site.id}`)).items).toMatchObject([
    { checkInBy: "Main gate", declarationId: null },
  ])

  const own = await checkIn(worker, site, { checkInAt: hoursAgo(3) })
  expect(await onSite()).toHaveLength(1)
  await checkOut(worker, own)
  expect(await onSite()).toEqual([])
})

test("the office signs a worker in and out", async () => {
  const { worker, path } = await openGate()
  await admin.post(`${path}/arrivals`, gateEntry({ workerId: worker.id }), {
    "idempotency-key": "in",
  })
  expect(namesIn((await admin.get(`${path}/roll-call`)).onSite)).toEqual(["Flat Battery"])
  await admin.post(`${path}/departures`, gateEntry({ workerId: worker.id }))
  expect(await admin.get(`${path}/roll-call`)).toMatchObject({
    onSite: [],
    justLeft: [{ workerId: worker.id }],
  })
})

test("a link made without canSignIn writes no attendance", async () => {
  const { worker, site } = await openGate()
  const { api } = await linkTo(admin, site)
  await checkIn(worker, site)
  for (const [path, who] of [
    ["arrivals", { workerId: worker.id }],
    ["arrivals", { visitor: { fullName: "Dee Livery" } }],
    ["departures", { workerId: worker.id }],
  ]) {
    expect((await api.send("POST", `/roll-call/${path}`, gateEntry(who))).status).toBe(403)
  }
  expect(await api.get("/roll-call/list")).toMatchObject({ onSite: [{}], visitors: [] })
})

test("an arrival names one person, and a blank organisation is none", async () => {
  const { worker, gate } = await openGate()
  const messageFor = async (who) =>
    (await gate.send("POST", "/roll-call/arrivals", gateEntry(who))).body.error?.message
  expect(await messageFor({})).toBe("Name either a workerId or a visitor.")
  expect(await messageFor({ workerId: worker.id, visitor: { fullName: "Dee" } })).toMatch(
    /^Name either/,
  )
  expect(await messageFor({ visitor: { fullName: " " } })).toBe("Enter the visitor's name.")
  expect(await messageFor({ visitor: { fullName: "D".repeat(101) } })).toMatch(/100 characters/)
  for (const organisation of [" ", null, undefined]) {
    expect(await messageFor({ visitor: { fullName: "Dee", organisation } })).toBeUndefined()
  }
  expect((await gate.get("/roll-call/list")).visitors).toMatchObject(
    Array(3).fill({ organisation: null }),
  )
})

test("visitors are listed by each UK day that their visit touches", async () => {
  const { path } = await openGate()
  for (const [fullName, from, to] of [
    ["Evening", "01T22:00", "01T23:50"],
    ["Overnight", "01T23:00", "02T00:30"],
    ["Never Left", "02T00:10"],
  ]) {
    const at = (time: string) => `2026-07-${time}:00+01:00`
    const { visitorId } = await admin.post(
      `${path}/arrivals`,
      gateEntry({ visitor: { fullName }, at: at(from) }),
    )
    if (to) await admin.post(`${path}/departures`, gateEntry({ visitorId, at: at(to) }))
  }
  const on = async (day: string) =>
    namesIn((await admin.get(`${path}/visitors?presentOn=2026-07-${day}`)).items)
  expect(await on("01")).toEqual(["Overnight", "Evening"])
  expect(await on("02")).toEqual(["Never Left", "Overnight"])
  expect((await admin.get(`${path}/roll-call`)).visitors).toMatchObject([
    { fullName: "Never Left", overdue: true },
  ])
})

test("an erased visitor leaves the report, which says that someone has", async () => {
  const { gate, path } = await openGate()
  const { visitorId } = await gate.post(
    "/roll-call/arrivals",
    gateEntry({ visitor: { fullName: "Dee" }, at: hoursAgo(1) }),
  )
  const id = await holdDrill(gate, [visitorId])
  expect((await admin.get(`${path}/roll-calls/${id}`)).report).toMatchObject({
    counts: { safe: 1 },
    erased: 0,
  })
  await admin.delete(`${path}/visitors/${visitorId}`)
  const { report } = await admin.get(`${path}/roll-calls/${id}`)
  expect(report).toMatchObject({ people: [{ fullName: "Flat Battery" }], erased: 1 })
  expect(JSON.stringify(await gate.get("/roll-call/marks"))).not.toContain(visitorId)
})

test("finished roll calls come newest first, a page at a time", async () => {
  const { gate, path } = await openGate()
  const ids = []
  for (const hours of [1, 1.1, 30, 900, 901]) ids.push(await holdDrill(gate, [], hoursAgo(hours)))
  const pages = []
  let cursor = ""
  do {
    const page = await admin.get(`${path}/roll-calls?limit=2&cursor=${cursor}`)
    pages.push(page.items.map(({ id }) => id))
    cursor = page.nextCursor
  } while (cursor)
  expect(pages).toEqual([ids.slice(0, 2), ids.slice(2, 4), ids.slice(4)])
})

test("a day after leaving the crew, a worker can't be signed in here and so out of another site", async () => {
  const { worker, gate, path } = await openGate()
  const elsewhere = await company.addSite([worker])
  await admin.post(`${path}/crew`, { remove: [worker.id] })
  await checkIn(worker, elsewhere)
  const signIn = (details = {}) =>
    gate.send("POST", "/roll-call/arrivals", gateEntry({ workerId: worker.id, ...details }))
  const whileStillListed = hoursAgo(-23)

  await atTime(hoursAgo(-25), async () => {
    expect((await signIn()).status).toBe(404)
    expect((await admin.get(`/admin/sites/${elsewhere.id}/roll-call`)).onSite).toHaveLength(1)
    expect((await signIn({ at: whileStillListed })).status).toBe(200)
    await gate.post("/roll-call/departures", gateEntry({ workerId: worker.id }))
    expect((await gate.get("/roll-call/list")).onSite).toEqual([])
  })
})
