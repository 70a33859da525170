import { randomUUID } from "node:crypto"
import { arrivalRequestSchema } from "@cwc/domain"
import fc from "fast-check"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { checkOut } from "../../backend/test/support/check-in"
import { gateEntry } from "../../backend/test/support/roll-call"
import { startTestServer } from "../../backend/test/support/test-server"
import { matcherFor } from "../src/warden/search"
import { typedName } from "../src/warden/typed-name"
import { pass, siteWith, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

test("sign-ins made with no signal count at once, outlast a reload and lost answers, and never double", async () => {
  const { crew, addWarden } = await siteWith(server, [], ["Flat Battery"])
  const [gate, other] = [await addWarden("Gate"), await addWarden("North")]
  const visitorId = randomUUID()
  gate.device.signal = () => "none"
  for (const _ of [1, 2]) {
    gate.signIn(visitorId, { visitor: { fullName: "Dee Livery" } })
    gate.signIn(randomUUID(), { workerId: crew["Flat Battery"].id })
  }
  gate.reload()
  expect(gate.lines().headline.text).toBe("2 on site")
  gate.start()
  gate.tick(visitorId, "safe")

  for (const signal of [
    (path) => (path.includes("arrivals") ? "none" : "good"),
    () => "answers lost",
    () => "good",
  ]) {
    gate.device.signal = signal
    await gate.sync()
    expect(gate.lines().headline.text).toBe("1 missing")
  }
  await syncAll(gate, other)
  expect(other.view().standings).toMatchObject([{ status: "safe" }, { status: "missing" }])
  expect(gate.store.read()).toMatchObject({ gateEntries: [], unsentMarks: [] })
})

test("a sign-in that the server refuses is kept to be shown, and holds up nothing", async () => {
  const { admin, site, addWarden } = await siteWith(server, [])
  const gate = await addWarden("Gate")
  await admin.patch(`/admin/sites/${site.id}/roll-call-links/${gate.link.id}`, { canSignIn: false })
  gate.signIn(randomUUID(), { visitor: { fullName: "Dee Livery" } })
  await gate.sync()
  gate.reload()
  expect(gate.store.read()).toMatchObject({
    gateEntries: [],
    refusedEntries: [{ reason: expect.stringContaining("can't sign people in") }],
  })
})

test("a refresh with no change carries nobody, and one check-in carries only part of the list", async () => {
  const names = Array.from({ length: 40 }, (_, n) => `Worker ${n}`)
  const { scan, addWarden } = await siteWith(server, [], names)
  const warden = await addWarden("North")
  const whole = warden.bytesFetched
  const bytesToRefresh = async () => {
    warden.bytesFetched = 0
    await warden.sync()
    return warden.bytesFetched
  }
  expect(await bytesToRefresh()).toBeLessThan(400)
  await scan("Worker 7")
  expect(await bytesToRefresh()).toBeLessThan(whole / 3)
  expect(warden.view().standings).toHaveLength(40)
  expect(warden.lines().headline.text).toBe("1 on site")
})

test("each kind of change reaches a phone at its very next refresh", async () => {
  const { admin, site, crew, visits, scan, addWarden } = await siteWith(server, ["Ann"], ["Bob"])
  const warden = await addWarden("North")
  const path = `/admin/sites/${site.id}`
  const visit = gateEntry({ visitor: { fullName: "Dee Livery" } })
  // All within one minute, since each new minute has the list read afresh anyway.
  vi.setSystemTime(new Date().setSeconds(60, 0))
  for (const change of [
    () => admin.post(`${path}/arrivals`, gateEntry({ workerId: crew.Bob.id })),
    () => scan("Bob"),
    () => checkOut(crew.Ann, visits.Ann),
    () => admin.post(`${path}/arrivals`, visit),
    () => admin.post(`${path}/departures`, gateEntry({ visitorId: visit.clientId })),
    () => admin.patch(`/admin/workers/${crew.Bob.id}`, { fullName: "Robert" }),
    () => admin.post(`/admin/workers/${crew.Ann.id}/deactivate`),
    () => admin.post(`/admin/workers/${crew.Ann.id}/erase`),
  ]) {
    pass(0.05)
    await warden.syncList()
    const before = warden.view().people
    await change()
    await warden.syncList()
    expect(warden.view().people, String(change)).not.toEqual(before)
  }
})

test("when a new list doesn't fit in storage, the phone says so, and the old one doesn't look fresh", async () => {
  const { scan, addWarden } = await siteWith(server, [], ["Ann"])
  const warden = await addWarden("North")
  warden.device.roomFor = 500
  pass(60)
  await scan("Ann")
  await warden.sync()
  expect(warden.lines().headline.text).toBe("1 on site")
  expect(warden.store.read().notSaving).toBe(true)
  warden.reload()
  expect(warden.lines().list.tone).toBe("danger")
})

test("the server accepts every name that the page does", () => {
  const typing = fc.array(
    fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("\ud83d", "\0", "\u200b", " ", "a".repeat(49)),
    ),
  )
  fc.assert(
    fc.property(typing, (pieces) => {
      const fullName = typedName(pieces.join(""))
      return (
        !fullName || arrivalRequestSchema.safeParse(gateEntry({ visitor: { fullName } })).success
      )
    }),
    { seed: 13, numRuns: 500 },
  )
})

test.each([
  ["lukasz zolc", true],
  [" o'brien  ŁUK", true],
  ["joiner", true],
  ["lucas", false],
  ["Иван", false],
])("searching for %j: %s", (search, expected) => {
  expect(matcherFor(search)({ fullName: "Łukasz Żółć-O’Brien", detail: "Joiner" })).toBe(expected)
})
