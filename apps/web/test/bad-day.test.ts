import { randomUUID } from "node:crypto"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { startTestServer } from "../../backend/test/support/test-server"
import { pass, siteWith, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())
afterEach(() => vi.useRealTimers())

const DEE = { visitor: { fullName: "Dee Livery" } }

/** Gives a function that puts these tables back as they are now. */
async function backUp() {
  const tables = ["attendance", "visitors", "roll_call_marks"]
  const run = (statement: string) => server.database.system.execute(statement)
  for (const table of tables) await run(`create temp table old_${table} as table ${table}`)
  return async () => {
    for (const table of tables) {
      await run(`delete from ${table}`)
      await run(`insert into ${table} table old_${table}`)
      await run(`drop table old_${table}`)
    }
  }
}

test("phones send again the ticks, sign-ins and sign-outs that a restored backup lacks", async () => {
  const { crew, scan, addWarden } = await siteWith(server, ["Ann", "Back", "Gone"], ["Flat"])
  const [gate, north] = [await addWarden("Gate"), await addWarden("North")]
  const restore = await backUp()
  const visitorId = randomUUID()
  for (const { person } of gate.view().standings)
    if (/Back|Gone/.test(person.fullName)) gate.signOut(person)
  gate.signIn(visitorId, DEE)
  gate.signIn(randomUUID(), { workerId: crew.Flat.id })
  await gate.sync()
  pass(60)
  await scan("Back")
  north.start()
  north.tick(crew.Ann.id, "safe")
  north.add(randomUUID(), "Crane driver", "missing")
  await syncAll(north, gate)
  gate.tick(visitorId, "safe")
  await gate.sync()
  const timesOn = (warden) => warden.view().standings.map(({ tick }) => tick?.at)
  const tickedAt = timesOn(gate)

  pass(2)
  await restore()
  gate.reload()
  await gate.syncMarks()
  await gate.syncMarks()
  await syncAll(gate)
  const fresh = await addWarden("South")
  expect(fresh.statusByName()).toEqual({
    Ann: "safe",
    Back: "missing",
    "Crane driver": "missing",
    "Dee Livery": "safe",
    Flat: "missing",
    Gone: "notSeen",
  })
  expect(fresh.view().standings.filter(({ status }) => status === "safe")).toMatchObject([
    { tick: { by: "North, via Gate" } },
    { tick: { by: "Gate" } },
  ])
  expect(timesOn(fresh)).toEqual(tickedAt)
  expect(gate.store.read()).toMatchObject({ unsentMarks: [], gateEntries: [], refusedEntries: [] })
})

test.each(["good", "answers lost"])(
  "an erased visitor is not brought back by the gate's phone, whose signal was: %s",
  async (signal) => {
    const { admin, site, addWarden } = await siteWith(server, [])
    const gate = await addWarden("Gate")
    const id = randomUUID()
    gate.signIn(id, DEE)
    gate.device.signal = () => signal
    await gate.sync()
    await admin.delete(`/admin/sites/${site.id}/visitors/${id}`)
    gate.device.signal = () => "good"
    await syncAll(gate)
    expect((await admin.get(`/admin/sites/${site.id}/visitors`)).items).toEqual([])
    expect(gate.view().people).toEqual([])
    expect(gate.storedText()).not.toContain("Dee Livery")
  },
)

test("with storage nearly full, a reload loses neither a visitor nor a report of missing", async () => {
  const { crew, addWarden } = await siteWith(server, ["Ann", "Bob", "Cy"])
  const gate = await addWarden("Gate")
  gate.start()
  for (const { id } of Object.values(crew)) gate.tick(id, "safe")
  await gate.sync()
  gate.device.roomFor = 900
  gate.signIn(randomUUID(), DEE)
  gate.tick(crew.Ann.id, "missing")
  await syncAll(gate)
  const { list } = gate.lines()
  gate.reload()
  expect(gate.statusByName()).toMatchObject({ Ann: "missing", "Dee Livery": "missing" })
  expect(list.text).toContain("Don't reload")
})

test("a slow answer in one tab doesn't undo what another tab has heard since", async () => {
  const { crew, scan, addWarden } = await siteWith(server, ["Ann"], ["Bob", "Cy"])
  const [north, south] = [await addWarden("North"), await addWarden("South")]
  south.start()
  south.tick(crew.Ann.id, "safe")
  await south.sync()
  await scan("Bob")
  const release = []
  const slow = north.secondTab({
    async fetch(path, init) {
      const response = await north.device.fetch(path, init)
      return new Promise((resolve) => release.push(() => resolve(response)))
    },
  })
  const asked = Promise.all([slow.syncList(), slow.syncMarks()])
  await vi.waitFor(() => expect(release).toHaveLength(2), 10_000)
  await scan("Cy")
  await north.sync()
  north.tick(crew.Ann.id, "missing")
  await north.sync()
  for (const answer of release) answer()
  await asked
  north.reload()
  expect(north.statusByName()).toEqual({ Ann: "missing", Bob: "missing", Cy: "missing" })
})

test("0 missing isn't green while the list is failing, or a refused sign-in is unread", async () => {
  const { admin, site, addWarden } = await siteWith(server, [])
  const gate = await addWarden("Gate")
  gate.start()
  await gate.sync()
  expect(gate.lines().headline.tone).toBe("success")
  gate.device.signal = (path) => (path.includes("people") ? "none" : "good")
  pass(0.5)
  await gate.sync()
  expect.soft(gate.lines().headline.tone).toBe("warning")

  gate.device.signal = () => "good"
  await admin.patch(`/admin/sites/${site.id}/roll-call-links/${gate.link.id}`, { canSignIn: false })
  gate.signIn(randomUUID(), DEE)
  await gate.sync()
  expect(gate.lines().headline).toEqual({ text: "0 missing", tone: "warning" })
})

test("an unsent sign-out doesn't hide someone who has scanned in since", async () => {
  const { crew, scan, addWarden } = await siteWith(server, [], ["Ann"])
  const gate = await addWarden("Gate")
  gate.signIn(randomUUID(), { workerId: crew.Ann.id })
  await gate.sync()
  pass(10)
  gate.device.signal = (path) => (path.includes("departures") ? "none" : "good")
  gate.signOut(gate.view().people[0])
  pass(30)
  await scan("Ann")
  await gate.sync()
  expect(gate.lines().headline.text).toBe("1 on site")
})
