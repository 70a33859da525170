import { randomUUID } from "node:crypto"
import { DAY_MS } from "@cwc/domain"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { checkOut } from "../../backend/test/support/check-in"
import { startTestServer } from "../../backend/test/support/test-server"
import { pass, siteWith, statusesIn, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

/** North's clock is a day slow throughout, and South's 20 s fast, which goes uncorrected. */
async function twoWardens(inside: string[], unseen: string[] = []) {
  const world = await siteWith(server, inside, unseen)
  return {
    ...world,
    north: await world.addWarden("North", -DAY_MS),
    south: await world.addWarden("South", 20_000),
  }
}

test("two wardens who start with no signal are in one roll call, with each other's ticks", async () => {
  const { crew, north, south, reports } = await twoWardens(["Ann", "Bob", "Cy"])
  north.setName("Nia")
  north.start()
  north.tick(crew.Ann.id, "safe")
  pass(3)
  south.start()
  south.tick(crew.Bob.id, "safe")
  await syncAll(south, north)
  for (const warden of [north, south]) expect(warden.lines().headline.text).toBe("1 missing")
  const { tick } = south.view().standings[0]
  expect(tick.by).toBe("Nia (North)")
  expect((Date.now() - Date.parse(tick.at)) / 60_000).toBeCloseTo(3, 0)
  expect(await reports()).toEqual([])

  south.end("real")
  await syncAll(south, north)
  expect(north.view().running).toBeUndefined()
  expect(await reports()).toMatchObject([
    { kind: "real", startedBy: "Nia (North)", endedBy: "South" },
  ])
})

test("each phone says how long ago it heard from the others, and is green only when in touch", async () => {
  const { crew, north, south } = await twoWardens(["Ann"])
  north.start()
  north.tick(crew.Ann.id, "safe")
  expect(north.lines().headline).toEqual({ text: "0 missing", tone: "warning" })
  pass(0.1)
  await syncAll(north, south, north)
  expect(north.lines()).toMatchObject({
    headline: { tone: "success" },
    wardens: { text: "Heard from 1 other 0 s ago" },
  })
  pass(4.5)
  await north.sync()
  expect(north.lines()).toMatchObject({
    headline: { tone: "warning" },
    wardens: { text: "Last heard 4 min ago: South" },
  })
  expect(south.lines()).toMatchObject({
    headline: { tone: "warning" },
    wardens: { text: "Others last heard 4 min ago" },
  })
})

test("Start on yesterday's list never waits, and a fresh list counts who was on site at the alarm", async () => {
  const { crew, visits, scan, north } = await twoWardens(["Ann", "Bob"], ["Cy", "Di"])
  for (const name of ["Ann", "Bob"]) await checkOut(crew[name], visits[name])
  pass(24 * 60)
  const [, leaver] = [await scan("Cy", 60), await scan("Di", 60)]
  north.start()
  expect(north.lines()).toMatchObject({ headline: { text: "2 missing" }, list: { tone: "danger" } })
  pass(1)
  await checkOut(crew.Di, leaver)
  pass(20)
  north.resume()
  await north.syncList()
  expect(north.statusByName()).toEqual({
    Ann: "notSeen",
    Bob: "notSeen",
    Cy: "missing",
    Di: "missing",
  })
})

test("an earlier check-in that arrives late overturns Not here today, but not Safe", async () => {
  const { crew, scan, north } = await twoWardens([], ["Ann", "Bob"])
  north.start()
  north.tick(crew.Ann.id, "absent")
  north.tick(crew.Bob.id, "safe")
  for (const name of ["Ann", "Bob"]) await scan(name, 90)
  await north.sync()
  expect(north.statusByName()).toEqual({ Ann: "missing", Bob: "safe" })
  north.tick(crew.Ann.id, "absent")
  expect(north.statusByName().Ann).toBe("absent")
})

test("someone who checks in after being ticked is missing again, even if the gate had signed them in", async () => {
  const { crew, scan, north, south } = await twoWardens(["Ann"], ["Bob"])
  north.signIn(randomUUID(), { workerId: crew.Bob.id })
  await syncAll(north, south)
  pass(10)
  south.start()
  for (const name of ["Ann", "Bob"]) south.tick(crew[name].id, "safe")
  pass(0.1)
  for (const name of ["Ann", "Bob"]) await scan(name)
  pass(1)
  await syncAll(south, north)
  expect(north.statusByName()).toEqual({ Ann: "missing", Bob: "missing" })
})

test("undoing a mistake leaves another warden's sighting, but a later report of missing doesn't", async () => {
  const { crew, north, south } = await twoWardens(["Ann", "Bob"], ["Cy"])
  north.start()
  await syncAll(north, south)
  for (const name of ["Ann", "Bob"]) south.tick(crew[name].id, "safe")
  pass(1)
  north.tick(crew.Ann.id, "safe")
  north.tick(crew.Ann.id, "undone")
  for (const name of ["Bob", "Cy"]) north.tick(crew[name].id, "missing")
  expect(north.statusByName().Ann).toBe("missing")
  await syncAll(north, south)
  expect(south.statusByName()).toEqual({ Ann: "safe", Bob: "missing", Cy: "missing" })
})

test("someone who isn't listed is added once, counts for everyone, and can be taken off", async () => {
  const { north, south } = await twoWardens([])
  const id = randomUUID()
  north.start()
  north.add(id, "Crane driver", "missing")
  north.add(id, "Crane driver", "missing")
  await syncAll(north, south)
  expect(south.lines().headline.text).toBe("1 missing")
  south.tick(id, "undone")
  expect(south.statusByName()).toEqual({})
})

test.each(["sent at the time", "sent during the real alarm", "sent with the clock set back"])(
  "an unended drill's ticks never count at a later alarm: %s",
  async (how) => {
    const { crew, north, south, reports } = await twoWardens(["Ann"])
    north.start()
    north.tick(crew.Ann.id, "safe")
    if (how === "sent at the time") await syncAll(north, south)
    pass(3 * 24 * 60)
    if (how === "sent with the clock set back") north.device.clockErrorMs -= 3.01 * DAY_MS
    north.reload()
    expect(north.lines().headline).toEqual({ text: "1 on site", tone: "plain" })
    south.start()
    await syncAll(south, north)
    for (const warden of [north, south]) expect(warden.lines().headline.text).toBe("1 missing")
    expect(await reports()).toMatchObject([
      { kind: null, endedAt: null, report: { counts: { safe: 1 } } },
    ])
  },
)

test("a Start straight after an End is a new roll call, and a mistaken End or a lapse can be taken back", async () => {
  const { crew, north, south } = await twoWardens(["Ann"])
  south.start()
  south.tick(crew.Ann.id, "safe")
  for (const interrupt of [() => south.end("drill"), () => pass(45)]) {
    interrupt()
    await syncAll(south, north)
    expect(north.lines().headline.text).toBe("1 on site")
    north.resume()
    await syncAll(north, south)
    expect(south.lines().headline.text).toBe("0 missing")
  }
  south.end("drill")
  south.start()
  await syncAll(south, north)
  expect(north.lines().headline.text).toBe("1 missing")
})

test("late ticks and late check-ins reach the report, and what happens afterwards doesn't change it", async () => {
  const { admin, site, crew, scan, north, south, reports } = await twoWardens(
    ["Ann", "Bob"],
    ["Cy", "Di"],
  )
  south.start()
  south.tick(crew.Ann.id, "safe")
  pass(1)
  north.start()
  pass(5)
  north.end("drill")
  await north.sync()
  const [{ id }] = await reports()
  pass(10)
  await scan("Ann")
  await scan("Cy", 60)
  await admin.patch(`/admin/workers/${crew.Bob.id}`, { fullName: "Robert" })
  await admin.patch(`/admin/sites/${site.id}`, { assignedWorkerIds: [] })
  pass(5 * 24 * 60)
  await south.sync()
  const finished = await admin.get(`/admin/sites/${site.id}/roll-calls/${id}`)
  expect(statusesIn(finished)).toEqual({
    Ann: "safe",
    Bob: "missing",
    Cy: "missing",
    Di: "notSeen",
  })
  expect(await reports()).toEqual([finished])
})

test("a worker erased during a roll call leaves every phone and the report", async () => {
  const { admin, crew, visits, north, south, reports } = await twoWardens(["Ann", "Erin Erased"])
  const { id } = crew["Erin Erased"]
  north.start()
  north.tick(id, "missing")
  await syncAll(north, south)
  south.tick(id, "safe")
  south.end("drill")
  await checkOut(crew["Erin Erased"], visits["Erin Erased"])
  await admin.post(`/admin/workers/${id}/deactivate`)
  await admin.post(`/admin/workers/${id}/erase`)
  await syncAll(south, north)
  for (const text of [north.storedText(), south.storedText(), JSON.stringify(await reports())]) {
    expect(text).toContain("Ann")
    expect(text).not.toMatch(new RegExp(`Erin|${id}`))
  }
})
