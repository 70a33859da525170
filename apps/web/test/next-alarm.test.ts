import { randomUUID } from "node:crypto"
import { MINUTE_MS, ROLL_CALL_LAPSE_MS } from "@cwc/domain"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { startTestServer } from "../../backend/test/support/test-server"
import { pass, siteWith, statusesIn, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

/** North has ticked Ann, and South has heard this much of it. Then all is quiet for ten minutes. */
async function quietRollCall(southHeard: "nothing" | "the start" | "everything") {
  const world = await siteWith(server, ["Ann", "Bob"])
  const [north, south] = [await world.addWarden("North"), await world.addWarden("South")]
  north.start()
  if (southHeard === "the start") await syncAll(north, south)
  pass(1)
  north.tick(world.crew.Ann.id, "safe")
  await north.sync()
  if (southHeard === "everything") await south.sync()
  pass(10)
  return { ...world, north, south }
}

test.each(["nothing", "the start", "everything"] as const)(
  "an alarm soon after an unended drill counts none of its ticks, on a phone that heard %s",
  async (heard) => {
    const { crew, north, south } = await quietRollCall(heard)
    expect(north.lines().headline.text).toBe("2 on site")
    south.start()
    south.tick(crew.Bob.id, "safe")
    await syncAll(south, north)
    for (const warden of [north, south])
      expect(warden.statusByName()).toEqual({ Ann: "missing", Bob: "safe" })
  },
)

test.each(["first", "second"])(
  "when wardens disagree, the one who says that it is a new alarm wins, speaking %s",
  async (turn) => {
    const { north, south } = await quietRollCall("everything")
    const answers = [south.start, north.resume]
    for (const answer of turn === "first" ? answers : answers.toReversed()) {
      answer()
      pass(1)
    }
    await syncAll(north, south)
    for (const warden of [north, south]) expect(warden.statusByName().Ann).toBe("missing")

    north.countEarlierTicks()
    await syncAll(north, south)
    expect(south.statusByName().Ann).toBe("safe")
  },
)

test("a warden who starts late with no signal is in the one report", async () => {
  const { crew, north, south, reports } = await quietRollCall("nothing")
  south.start()
  south.tick(crew.Bob.id, "safe")
  pass(10)
  north.resume()
  north.end("real")
  await syncAll(north, south)
  expect((await reports()).map(statusesIn)).toEqual([{ Ann: "safe", Bob: "safe" }])
})

/** Nobody here has checked in, so only North's word puts them in the count. */
async function reportedByNorth() {
  const world = await siteWith(server, [], ["Cy", "Found"])
  const [north, south] = [await world.addWarden("North"), await world.addWarden("South")]
  const [driverId, mistakeId] = [randomUUID(), randomUUID()]
  north.start()
  for (const name of ["Cy", "Found"]) north.tick(world.crew[name].id, "missing")
  north.tick(world.crew.Found.id, "absent")
  north.add(driverId, "Driver", "missing")
  north.add(randomUUID(), "Surveyor", "safe")
  north.add(mistakeId, "Mistake", "missing")
  north.tick(mistakeId, "undone")
  await north.sync()
  return { ...world, north, south, driverId }
}

test("people added or reported missing stay in the count after later Starts, until answered for", async () => {
  const { crew, north, south, driverId, reports } = await reportedByNorth()
  const sought = { Cy: "missing", Driver: "missing", Surveyor: "missing", Found: "notSeen" }
  for (const starter of [south, north]) {
    pass(10)
    starter.start()
    await syncAll(south, north)
    for (const warden of [north, south]) expect(warden.statusByName()).toEqual(sought)
  }
  south.tick(crew.Cy.id, "absent")
  south.tick(driverId, "safe")
  south.end("real")
  await south.sync()
  expect((await reports()).map(statusesIn)).toEqual([
    { ...sought, Cy: "absent", Driver: "safe" },
    sought,
    { ...sought, Surveyor: "safe", Found: "absent" },
  ])
})

test.each(["was ended", "is hours old"])(
  "nobody is carried over from a roll call that %s",
  async (state) => {
    const { north, south } = await reportedByNorth()
    if (state === "was ended") north.end("drill")
    pass(state === "was ended" ? 10 : 121)
    south.start()
    await syncAll(north, south)
    expect(south.statusByName()).toEqual({ Cy: "notSeen", Found: "notSeen" })
  },
)

test("a report of missing from a phone that never heard the End counts in the next roll call", async () => {
  const { crew, addWarden } = await siteWith(server, [], ["Cy"])
  const [north, south] = [await addWarden("North"), await addWarden("South")]
  north.start()
  await syncAll(north, south)
  north.end("drill")
  pass(1)
  north.start()
  pass(1)
  south.tick(crew.Cy.id, "missing")
  south.add(randomUUID(), "Driver", "missing")
  await syncAll(north, south)
  for (const warden of [north, south])
    expect(warden.statusByName()).toEqual({ Cy: "missing", Driver: "missing" })
})

test("a Start on a phone that has only lost its signal wipes nobody's ticks", async () => {
  const { crew, addWarden } = await siteWith(server, ["Ann"])
  const [north, south] = [await addWarden("North"), await addWarden("South")]
  north.start()
  await syncAll(north, south)
  pass(4)
  north.tick(crew.Ann.id, "safe")
  pass(4)
  south.start()
  await syncAll(north, south)
  expect(south.statusByName()).toEqual({ Ann: "safe" })
})

test("erasing the only person ticked in a quiet stretch leaves the report whole", async () => {
  const { admin, crew, addWarden, reports } = await siteWith(server, ["Ann"], ["Erin"])
  const north = await addWarden("North")
  north.start()
  for (const name of ["Ann", "Erin"]) {
    north.tick(crew[name].id, "safe")
    pass((ROLL_CALL_LAPSE_MS - 1) / MINUTE_MS)
  }
  north.end("real")
  await north.sync()
  for (const step of ["deactivate", "erase"])
    await admin.post(`/admin/workers/${crew.Erin.id}/${step}`)
  expect((await reports()).map(statusesIn)).toEqual([{ Ann: "safe" }])
})
