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
